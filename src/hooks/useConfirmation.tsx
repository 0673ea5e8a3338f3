import { type ReactElement, useState } from 'react';

import { ConfirmationDialog, type ConfirmationRequest } from '@/components/ui/ConfirmationDialog';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export interface Confirmation {
  /** Resolves after the dialog has closed, so the caller can present another modal or a picker. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Render this in the calling component, so that a relock unmounts it. */
  confirmationDialog: ReactElement | null;
}

export function useConfirmation(): Confirmation {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  return {
    requestConfirmation: (request) => new Promise((resolve) => setPending({ request, resolve })),
    confirmationDialog: pending && (
      <ConfirmationDialog
        key={pending.request.title}
        request={pending.request}
        onResult={(isConfirmed) => {
          setPending(null);
          pending.resolve(isConfirmed);
        }}
      />
    ),
  };
}

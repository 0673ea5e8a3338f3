import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface ConfirmationRequest {
  title: string;
  /** Names what will be lost. */
  message?: string;
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  /** Called once the dialog has left the screen. */
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ request, onResult }: ConfirmationDialogProps): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  return (
    <Dialog
      title={request.title}
      isVisible={isConfirmed === null}
      onClose={() => setIsConfirmed(false)}
      onClosed={() => onResult(isConfirmed === true)}
      actions={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructiveFilled' : 'primary'}
            onPress={() => setIsConfirmed(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => setIsConfirmed(false)}
          />
        </>
      }
    >
      {request.message !== undefined && <AppText color="onSurfaceVariant">{request.message}</AppText>}
      {request.details}
    </Dialog>
  );
}

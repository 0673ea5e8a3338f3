import type { ReactElement } from 'react';

import { getUserMessage } from '@/domain/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={{ name: 'error-outline', hue: 'orange' }}
      title={title}
      message={getUserMessage(
        error,
        'Nothing has been changed or lost. Try again, or close and reopen Fieldkeep.',
      )}
    >
      <Button label="Retry" icon="refresh" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

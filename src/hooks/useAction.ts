import { useEffect, useRef, useState } from 'react';

import { getUserMessage, TaskCancelledError } from '@/domain/errors';
import type { TaskControl } from '@/services/task';
import { showSnackbar } from '@/stores/snackbarStore';

export interface Action {
  isPending: boolean;
  /** From 0 to 1; null until the operation reports progress. */
  progress: number | null;
  /**
   * Starts `operation` unless one is pending, so a double tap acts once. On failure a snackbar displays
   * the error's user message, or `failureMessage` for an unexpected error. A cancellation displays nothing.
   */
  run: (operation: (control: TaskControl) => Promise<unknown>, failureMessage: string) => void;
  cancel: () => void;
}

/** Runs a user action. Unmounting cancels an operation that observes its `TaskControl`. */
export function useAction(): Action {
  const controllerRef = useRef<AbortController | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runOperation = async (...[operation, failureMessage]: Parameters<Action['run']>): Promise<void> => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setIsPending(true);
    try {
      await operation({
        signal: controllerRef.current.signal,
        // Whole percentages limit an operation to 100 renders.
        onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) {
        showSnackbar({ text: getUserMessage(error, failureMessage), tone: 'error' });
      }
    } finally {
      controllerRef.current = null;
      setIsPending(false);
      setProgress(null);
    }
  };

  return {
    isPending,
    progress,
    run: (operation, failureMessage) => void runOperation(operation, failureMessage),
    cancel: () => controllerRef.current?.abort(),
  };
}

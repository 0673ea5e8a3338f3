import { TaskCancelledError } from '@/domain/errors';

/** Progress and cancellation for long work. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports progress, and throws `TaskCancelledError` if the task was cancelled. */
export function reportProgress(control: TaskControl, completedCount: number, totalCount: number): void {
  if (control.signal?.aborted) throw new TaskCancelledError();
  control.onProgress?.(totalCount === 0 ? 1 : Math.min(1, completedCount / totalCount));
}

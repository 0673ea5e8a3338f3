import { TaskCancelledError } from '@/domain/errors';
import { createTimeSlicer } from '@/platform/timeSlicer';

import type { ServiceContext } from './context';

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

/** Adds completed work and reports it. It also lets the interface run once in each time slice. */
export type ProgressCounter = (completedCount: number) => Promise<void>;

export function createProgressCounter(
  { platform }: ServiceContext,
  control: TaskControl,
  totalCount: number,
): ProgressCounter {
  const yieldIfDue = createTimeSlicer(platform.clock);
  let runningCount = 0;
  return async (completedCount) => {
    await yieldIfDue();
    runningCount += completedCount;
    reportProgress(control, runningCount, totalCount);
  };
}

/** Returns the control of one phase of a task, whose progress fills the range from `start` to `end`. */
export function getPhaseControl(control: TaskControl, start: number, end: number): TaskControl {
  return { ...control, onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)) };
}

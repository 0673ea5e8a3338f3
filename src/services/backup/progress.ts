import type { ServiceContext } from '../context';
import { reportProgress, type TaskControl } from '../task';

const TIME_SLICE_MS = 50;

/** Adds completed work. It throws if the task was cancelled, and lets the interface run once in each time slice. */
export type ProgressCounter = (completedCount: number) => Promise<void>;

export function createProgressCounter(
  { platform: { clock } }: ServiceContext,
  control: TaskControl,
  totalCount: number,
): ProgressCounter {
  let runningCount = 0;
  let sliceStartMs = clock.getMonotonicTimeMs();
  return async (completedCount) => {
    if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicTimeMs();
    }
    runningCount += completedCount;
    reportProgress(control, runningCount, totalCount);
  };
}

/** Returns the control of one phase of a task, whose progress fills the range from `start` to `end`. */
export function getPhaseControl(control: TaskControl, start: number, end: number): TaskControl {
  return { ...control, onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)) };
}

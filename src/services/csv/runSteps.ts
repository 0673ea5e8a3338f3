import type { Steps } from '@/domain/csv/steps';

import type { ServiceContext } from '../context';
import { reportProgress, type TaskControl } from '../task';

const SLICE_DURATION_MS = 40;

/** Runs `steps` to the end in slices, between which the interface renders and the task can be cancelled. */
export async function runSteps<Result>(
  { platform: { clock } }: ServiceContext,
  steps: Steps<Result>,
  control: TaskControl,
): Promise<Result> {
  let fraction = 0;
  for (;;) {
    reportProgress(control, fraction, 1);
    const sliceEndMs = clock.getMonotonicTimeMs() + SLICE_DURATION_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
      fraction = step.value ?? fraction;
    } while (clock.getMonotonicTimeMs() < sliceEndMs);
    await clock.yieldToEventLoop();
  }
}

/** Returns a control whose progress fills the part of `control` from `start` to `end`. */
export function narrowProgress(control: TaskControl, start: number, end: number): TaskControl {
  return { ...control, onProgress: (fraction) => control.onProgress?.(start + fraction * (end - start)) };
}

import type { Steps } from '@/domain/csv/steps';
import { createTimeSlicer } from '@/platform/timeSlicer';

import type { ServiceContext } from '../context';
import { reportProgress, type TaskControl } from '../task';

/** Runs `steps` to the end. Between two steps the interface can render and the task can be cancelled. */
export async function runSteps<Result>(
  { platform }: ServiceContext,
  steps: Steps<Result>,
  control: TaskControl,
): Promise<Result> {
  const yieldIfDue = createTimeSlicer(platform.clock);
  let fraction = 0;
  for (;;) {
    reportProgress(control, fraction, 1);
    const step = steps.next();
    if (step.done) return step.value;
    fraction = step.value ?? fraction;
    await yieldIfDue();
  }
}

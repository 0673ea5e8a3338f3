import { createTimeSlicer } from '@/platform/timeSlicer';

import { createFakeClock } from '../fakes/fakeClock';

test.each([
  { elapsedMs: 5, yieldCount: 0 },
  { elapsedMs: 50, yieldCount: 1 },
])('yields $yieldCount times in two calls after $elapsedMs ms', async ({ elapsedMs, yieldCount }) => {
  const clock = createFakeClock();
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');
  const yieldIfDue = createTimeSlicer(clock);
  clock.advance(elapsedMs);

  await yieldIfDue();
  await yieldIfDue();

  expect(yieldToEventLoop).toHaveBeenCalledTimes(yieldCount);
});

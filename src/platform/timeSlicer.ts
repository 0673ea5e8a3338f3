import type { Clock } from './system';

const SLICE_DURATION_MS = 30;

/** Returns a function that yields to the event loop once a slice has elapsed, since each yield can cost a frame. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicTimeMs();
  return async () => {
    if (clock.getMonotonicTimeMs() - sliceStartMs < SLICE_DURATION_MS) return;
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicTimeMs();
  };
}

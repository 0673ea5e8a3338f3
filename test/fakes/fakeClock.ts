const INITIAL_TIME = '2026-03-15T12:00:00.000Z';

/** Time moves only when a test moves it. It is independent of Jest's fake timers, which drive animations. */
export function createFakeClock() {
  let wallMs = Date.parse(INITIAL_TIME);
  let monotonicMs = 0;
  const timers = new Set<{ callback: () => void; dueMs: number }>();

  function findDueTimer(endMs: number) {
    return [...timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  function moveTo(targetMs: number) {
    wallMs += targetMs - monotonicMs;
    monotonicMs = targetMs;
  }

  return {
    getTimeMs: () => wallMs,
    getMonotonicTimeMs: () => monotonicMs,
    yieldToEventLoop: () => Promise.resolve(),
    startTimer(callback: () => void, delayMs: number) {
      const timer = { callback, dueMs: monotonicMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Moves both clocks, and fires the timers that become due. */
    advance(durationMs: number) {
      const endMs = monotonicMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        moveTo(timer.dueMs);
        timers.delete(timer);
        timer.callback();
      }
      moveTo(endMs);
    },
    /** Moves only the wall clock, as deep sleep or the date setting does. No timer fires. */
    shiftWallClock(durationMs: number) {
      wallMs += durationMs;
    },
  };
}

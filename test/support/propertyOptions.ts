const DEFAULT_SEED = 20260315;

/** Returns fast-check options. `TEST_SEED` and `TEST_RUNS` override the defaults, for longer runs. */
export function getPropertyOptions(defaultRunCount: number) {
  return {
    seed: Number(process.env.TEST_SEED ?? DEFAULT_SEED),
    numRuns: Number(process.env.TEST_RUNS ?? defaultRunCount),
  };
}

/**
 * A long computation that pauses after each short step, so that its caller can keep the interface responsive.
 * A step may yield the completed fraction, from 0 to 1.
 */
export type Steps<Result> = Generator<number | undefined, Result, void>;

/** The number of rows or cells that one step processes. */
export const STEP_SIZE = 500;

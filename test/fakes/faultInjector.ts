export interface IoCall {
  kind: 'database' | 'file';
  /** The SQL text, or the file operation and its path. */
  description: string;
}

export const DISK_FULL_ERROR = new Error('database or disk is full');

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Every call of the fake database and the fake file system passes through here. */
export function createFaultInjector() {
  let interceptCall: ((call: IoCall) => Promise<void> | void) | null = null;

  return {
    async runCall<Result>(kind: IoCall['kind'], description: string, operation: () => Result) {
      await interceptCall?.({ kind, description });
      return operation();
    },
    /** `interceptor` runs before each call. It can throw to fail the call, or return a promise to delay it. */
    intercept(interceptor: typeof interceptCall) {
      interceptCall = interceptor;
    },
    failMatching(pattern: RegExp, error = DISK_FULL_ERROR) {
      interceptCall = ({ description }) => {
        if (pattern.test(description)) throw error;
      };
    },
    clear() {
      interceptCall = null;
    },
  };
}

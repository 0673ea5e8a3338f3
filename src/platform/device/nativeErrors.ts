/** Expo derives an error's `code` from the name of its Swift or Kotlin class, so codes differ by platform. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

/** For calls that nothing awaits, where a rejection would be unhandled. */
export async function ignoreRejection(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}

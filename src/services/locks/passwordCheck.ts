import { UserFacingError } from '@/domain/errors';
import { addFailedAttempt, getRetryDelayMs, MAX_FAILED_ATTEMPTS } from '@/domain/lockState';
import type { Bytes } from '@/platform/fileSystem';
import type { Library } from '@/types/library';
import { formatCount } from '@/utils/phrases';

import type { ServiceContext } from '../context';
import { getLockState, readClocks, setLockState } from './lockSession';
import { deriveLock } from './passwordHash';

/** The password is wrong, or was not checked because of a lockout. */
export class PasswordRejectedError extends UserFacingError {
  constructor(
    message: string,
    readonly isLockout: boolean,
  ) {
    super(message);
  }
}

export function getLockoutMessage(retryDelayMs: number): string {
  return `Too many wrong tries. Try again in ${formatCount(Math.ceil(retryDelayMs / 1000), 'second')}.`;
}

function assertNoLockout(context: ServiceContext, libraryId: string): void {
  const retryDelayMs = getRetryDelayMs(getLockState(context, libraryId), readClocks(context));
  if (retryDelayMs > 0) throw new PasswordRejectedError(getLockoutMessage(retryDelayMs), true);
}

/**
 * Checks `password` against a library's lock, on the phone or in a backup, and returns the backup key.
 * Every prompt for a library id shares one failure counter. It does not unlock the library.
 */
export async function verifyPassword(
  context: ServiceContext,
  { id, lockHash, lockSalt }: Pick<Library, 'id' | 'lockHash' | 'lockSalt'>,
  password: string,
): Promise<Bytes> {
  if (lockSalt === null) throw new Error(`Library has no password: libraryId=${id}`);
  assertNoLockout(context, id);
  const derivedLock = await deriveLock(context.platform, password, lockSalt);
  // A concurrent attempt may have started a lockout during the derivation.
  assertNoLockout(context, id);
  if (derivedLock.lockHash === lockHash) return derivedLock.backupKey;

  const lockState = addFailedAttempt(getLockState(context, id), readClocks(context));
  setLockState(context, id, lockState);
  assertNoLockout(context, id);
  const triesLeft = formatCount(MAX_FAILED_ATTEMPTS - lockState.failedAttempts, 'try', 'tries');
  throw new PasswordRejectedError(`Wrong password. ${triesLeft} left before a short wait.`, false);
}

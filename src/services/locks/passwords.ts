import { assertValid } from '@/domain/libraryValidation';
import { passwordSchema } from '@/domain/password';

import { writeLibrary } from '../access';
import type { ServiceContext } from '../context';
import { getLibrary } from '../libraries';
import { startUnlockSession } from './lockSession';
import { verifyPassword } from './passwordCheck';
import { type DerivedLock, deriveLock, generateLockSalt } from './passwordHash';

/**
 * Replaces the lock whose hash is `expectedLockHash`; a null `newLock` removes it.
 * `updatedAt` stays the same: a merge uses it to choose the fields, never the lock.
 */
function replaceLock(
  context: ServiceContext,
  libraryId: string,
  expectedLockHash: string | null,
  newLock: DerivedLock | null,
): Promise<void> {
  return writeLibrary(context, libraryId, async (tables, { library }) => {
    if (library.lockHash !== expectedLockHash) throw new Error(`Unexpected lockHash: libraryId=${libraryId}`);
    await tables.libraries.update({
      ...library,
      lockHash: newLock?.lockHash ?? null,
      lockSalt: newLock?.lockSalt ?? null,
    });
    if (!newLock) return tables.backupKeys.delete(libraryId);
    await tables.backupKeys.save(libraryId, context.platform.base64.encode(newLock.backupKey));
    // Starting the session before the commit keeps the open screens from seeing a locked library in between.
    startUnlockSession(context, libraryId);
  });
}

function createLock({ platform }: ServiceContext, password: string): Promise<DerivedLock> {
  assertValid(passwordSchema, password);
  return deriveLock(platform, password, generateLockSalt(platform));
}

/** Sets the first password. The library stays unlocked for the usual duration. */
export async function setPassword(
  context: ServiceContext,
  libraryId: string,
  password: string,
): Promise<void> {
  await replaceLock(context, libraryId, null, await createLock(context, password));
}

export async function changePassword(
  context: ServiceContext,
  libraryId: string,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const library = await getLibrary(context, libraryId);
  await verifyPassword(context, library, currentPassword);
  await replaceLock(context, libraryId, library.lockHash, await createLock(context, newPassword));
}

export async function removePassword(
  context: ServiceContext,
  libraryId: string,
  currentPassword: string,
): Promise<void> {
  const library = await getLibrary(context, libraryId);
  await verifyPassword(context, library, currentPassword);
  await replaceLock(context, libraryId, library.lockHash, null);
}

import type { Bytes } from '@/platform/fileSystem';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';
import { verifyPassword } from '../locks/passwordCheck';
import { deriveLock } from '../locks/passwordHash';
import type { TaskControl } from '../task';
import { decryptLibrary } from './decryptLibrary';
import { restorePendingContents } from './pendingContents';
import type { StagedLibrary } from './stagedRecords';
import { runStaging } from './stagingWriter';

/** A library that exists on both sides with a lock on either, and the keys of the passwords entered so far. */
export interface PasswordRequest {
  phoneLibrary: Library;
  stagedLibrary: StagedLibrary;
  phoneKey?: Bytes;
  fileKey?: Bytes;
}

/** Permission to merge one library, with the file's contents in plain form. */
export interface MergeGrant {
  /** The grant is void if the phone's lock has changed since. */
  phoneLockHash: string | null;
  stagedLibrary: StagedLibrary;
  fileKey?: Bytes;
}

/** Returns the side whose password to ask for next, or null when `request` is complete. */
export function getMissingPasswordSide(request: PasswordRequest): 'phone' | 'file' | null {
  if (hasPassword(request.phoneLibrary) && !request.phoneKey) return 'phone';
  return hasPassword(request.stagedLibrary.library) && !request.fileKey ? 'file' : null;
}

/** Verifies the next missing password. The phone's password also opens the file's copy when they are the same. */
export async function addMergePassword(
  context: ServiceContext,
  request: PasswordRequest,
  password: string,
): Promise<PasswordRequest> {
  const fileLibrary = request.stagedLibrary.library;
  if (getMissingPasswordSide(request) === 'file') {
    return { ...request, fileKey: await verifyPassword(context, fileLibrary, password) };
  }
  const phoneKey = await verifyPassword(context, request.phoneLibrary, password);
  if (fileLibrary.lockSalt === null) return { ...request, phoneKey };
  // The password was right for the prompt, so a mismatch here is not a failed attempt.
  const { lockHash, backupKey } = await deriveLock(context.platform, password, fileLibrary.lockSalt);
  return { ...request, phoneKey, fileKey: lockHash === fileLibrary.lockHash ? backupKey : undefined };
}

/** Decrypts whichever side of a complete request is still encrypted. It does not unlock the library. */
export async function grantMerge(
  context: ServiceContext,
  request: PasswordRequest,
  control: TaskControl = {},
): Promise<MergeGrant> {
  const { phoneLibrary, stagedLibrary, phoneKey, fileKey } = request;
  const missingSide = getMissingPasswordSide(request);
  if (missingSide)
    throw new Error(`Password not verified: libraryId=${phoneLibrary.id}, side=${missingSide}`);

  if (phoneKey) await restorePendingContents(context, phoneLibrary.id, phoneKey, control);
  if (!fileKey) return { phoneLockHash: phoneLibrary.lockHash, stagedLibrary };

  const decryptedLibrary = await runStaging(context, stagedLibrary.stagingKey, async (tables, writer) => {
    const chunks = await tables.staging.listChunks(stagedLibrary);
    const encryptedLibrary = { library: stagedLibrary.library, chunks, backupKey: fileKey };
    return decryptLibrary(context, tables, writer, encryptedLibrary, control);
  });
  return { phoneLockHash: phoneLibrary.lockHash, stagedLibrary: decryptedLibrary, fileKey };
}

import { restorePendingContents } from '../backup/pendingContents';
import type { ServiceContext } from '../context';
import { getLibrary } from '../libraries';
import type { TaskControl } from '../task';
import { startUnlockSession } from './lockSession';
import { verifyPassword } from './passwordCheck';

/** The first unlock after a restore also decrypts the library's contents, which `control` can follow and cancel. */
export async function unlockLibrary(
  context: ServiceContext,
  libraryId: string,
  password: string,
  control: TaskControl = {},
): Promise<void> {
  const backupKey = await verifyPassword(context, await getLibrary(context, libraryId), password);
  await restorePendingContents(context, libraryId, backupKey, control);
  startUnlockSession(context, libraryId);
}

import type { ServiceContext } from '../context';
import { getLibrary } from '../libraries';
import type { TaskControl } from '../task';
import { startUnlockSession } from './lockSession';
import { verifyPassword } from './passwordCheck';

export async function unlockLibrary(
  context: ServiceContext,
  libraryId: string,
  password: string,
  _control: TaskControl = {},
): Promise<void> {
  await verifyPassword(context, await getLibrary(context, libraryId), password);
  startUnlockSession(context, libraryId);
}

import { InvalidBackupError } from '@/domain/backup/format';
import { UserFacingError } from '@/domain/errors';
import type { Bytes } from '@/platform/fileSystem';
import type { Tables } from '@/repositories/tables';

import { loadLibrary } from '../access';
import type { ServiceContext } from '../context';
import { createProgressCounter, getPhaseControl, type TaskControl } from '../task';
import { decryptLibrary } from './decryptLibrary';
import { insertPlainContents } from './insertLibrary';
import { runStaging, type StagingWriter } from './stagingWriter';

const STAGING_PROGRESS_SHARE = 0.7;

async function commitPendingChunks(
  context: ServiceContext,
  tables: Tables,
  writer: StagingWriter,
  { libraryId, backupKey }: { libraryId: string; backupKey: Bytes },
  control: TaskControl,
): Promise<void> {
  const chunks = await tables.pendingChunks.list(libraryId);
  // A concurrent unlock has already committed them.
  if (chunks.length === 0) return;

  const { library } = await loadLibrary(tables, libraryId);
  const stagingControl = getPhaseControl(control, 0, STAGING_PROGRESS_SHARE);
  const stagedLibrary = await decryptLibrary(
    context,
    tables,
    writer,
    { library, chunks, backupKey },
    stagingControl,
  );
  if (await tables.staging.hasOwnerConflict(stagedLibrary)) {
    throw new UserFacingError(
      'This library can’t be opened, because part of it also belongs to another library. Restore its backup with Replace.',
    );
  }

  const insertionControl = getPhaseControl(control, STAGING_PROGRESS_SHARE, 1);
  const addProgress = createProgressCounter(context, insertionControl, stagedLibrary.recordCount);
  await insertPlainContents(tables, stagedLibrary, addProgress);
  await tables.backupKeys.save(libraryId, context.platform.base64.encode(backupKey));
  await tables.pendingChunks.delete(libraryId);
}

/**
 * Decrypts, validates and commits the chunks of a restored library in one transaction, and stores its key.
 * After a failure the chunks are still pending. It writes nothing when the library has none.
 */
export async function restorePendingContents(
  context: ServiceContext,
  libraryId: string,
  backupKey: Bytes,
  control: TaskControl,
): Promise<void> {
  const chunks = await context.repository.read((tables) => tables.pendingChunks.list(libraryId));
  if (chunks.length === 0) return;
  try {
    await runStaging(context, null, async (tables, writer) => {
      await commitPendingChunks(context, tables, writer, { libraryId, backupKey }, control);
      await tables.staging.delete(writer.stagingKey);
    });
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error;
    throw new UserFacingError(
      'This library was damaged or edited in its backup, so it can’t be opened. Delete it, then restore another backup.',
    );
  }
}

import { INVALID_BACKUP_REASONS, InvalidBackupError } from '@/domain/backup/format';
import { createJsonSplitter } from '@/domain/backup/jsonSplitter';
import type { Bytes } from '@/platform/fileSystem';
import type { Tables } from '@/repositories/tables';
import type { StoredChunk } from '@/types/backup';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { getPhotoPath } from '../photoFiles';
import { createProgressCounter, getPhaseControl, type TaskControl } from '../task';
import { createChunkCipher } from './chunkCipher';
import type { StagedLibrary } from './stagedRecords';
import { validateStaging } from './stagingValidation';
import type { StagingWriter } from './stagingWriter';

const DECRYPTION_PROGRESS_SHARE = 0.8;

interface EncryptedLibrary {
  library: Library;
  chunks: StoredChunk[];
  backupKey: Bytes;
}

/** Decrypts a library's chunks into an empty staging area, and validates them like any other contents. */
export async function decryptLibrary(
  context: ServiceContext,
  tables: Tables,
  writer: StagingWriter,
  { library, chunks, backupKey }: EncryptedLibrary,
  control: TaskControl,
): Promise<StagedLibrary> {
  const { platform } = context;
  const cipher = await createChunkCipher(platform, backupKey);
  const decryptionControl = getPhaseControl(control, 0, DECRYPTION_PROGRESS_SHARE);
  const addProgress = createProgressCounter(context, decryptionControl, chunks.length);
  for (const chunk of chunks) {
    const plaintext = await cipher.decrypt(
      chunk,
      await platform.files.read(getPhotoPath(context, chunk.fileName)),
    );
    const splitter = createJsonSplitter();
    await writer.stageParts([...splitter.split(plaintext), ...splitter.split(new Uint8Array())]);
    await addProgress(1);
  }

  const [stagedLibrary] = await validateStaging(
    context,
    tables,
    writer,
    { libraries: [library], isEncrypted: () => false },
    getPhaseControl(control, DECRYPTION_PROGRESS_SHARE, 1),
  );
  if (!stagedLibrary) throw new InvalidBackupError(INVALID_BACKUP_REASONS.damagedChunk);
  return stagedLibrary;
}

import { BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/format';
import { toDateTimeValue } from '@/domain/values/dates';
import type { FilePath } from '@/platform/fileSystem';
import type { Tables } from '@/repositories/tables';
import type { Attachment } from '@/types/record';

import { getTimestamp, type ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';
import { createProgressCounter, reportProgress, type TaskControl } from '../task';
import { createTemporaryPath, deleteTemporaryFile } from '../temporaryFiles';
import { encodeBase64Pieces } from './base64Pieces';
import { exportEncryptedLibrary } from './encryptedExport';
import { createJsonWriter, type JsonWriter } from './jsonWriter';
import { type BackupExport, exportRecords, FILE_PROGRESS_WEIGHT, readPhotoBytes } from './libraryExport';

export interface CreatedBackup {
  path: FilePath;
  createdAt: string;
  byteCount: number;
  /** Photos that were left out because their files no longer exist. */
  missingPhotoCount: number;
}

/** Returns a name such as `fieldkeep-backup-2027-01-03-0941.json`, in local time. */
function getBackupFileName(timeMs: number): string {
  const dayAndTime = toDateTimeValue(timeMs).replace(/T(\d\d):(\d\d).*/, '-$1$2');
  return `fieldkeep-backup-${dayAndTime}.json`;
}

async function writeArrays(backupExport: BackupExport, writer: JsonWriter): Promise<void> {
  const { base64 } = backupExport.context.platform;
  const storedLibraries = await backupExport.tables.libraries.list();
  const plainLibraries = storedLibraries.filter(({ library }) => !hasPassword(library));
  const protectedLibraries = storedLibraries.filter(({ library }) => hasPassword(library));

  writer.startArray('libraries');
  await writer.appendElements(storedLibraries.map(({ library }) => library));

  writer.startArray('fields');
  await writer.appendElements(plainLibraries.flatMap(({ fields }) => fields));

  writer.startArray('records');
  const attachmentLists: Attachment[][] = [];
  for (const storedLibrary of plainLibraries) {
    attachmentLists.push(
      await exportRecords(backupExport, storedLibrary, (records) => writer.appendElements(records)),
    );
  }

  writer.startArray('attachments');
  for (const attachment of attachmentLists.flat()) {
    const bytes = await readPhotoBytes(backupExport, attachment);
    await writer.appendElementWithText(attachment, 'data', encodeBase64Pieces(base64, bytes));
  }

  writer.startArray('encryptedChunks');
  for (const storedLibrary of protectedLibraries) {
    await exportEncryptedLibrary(backupExport, storedLibrary, (chunk, ciphertext) =>
      writer.appendElementWithText(chunk, 'ciphertext', encodeBase64Pieces(base64, ciphertext)),
    );
  }
}

async function writeSnapshot(
  context: ServiceContext,
  tables: Tables,
  path: FilePath,
  control: TaskControl,
): Promise<CreatedBackup> {
  const { files } = context.platform;
  const createdAt = getTimestamp(context);
  const summaries = await tables.libraries.listWithCounts();
  const expectedRecordCount = summaries.reduce((sum, { recordCount }) => sum + recordCount, 0);
  const fileCount = (await files.list(context.photoDirectory)).length;
  const totalWork = expectedRecordCount + fileCount * FILE_PROGRESS_WEIGHT;
  const addProgress = createProgressCounter(context, control, totalWork);
  const backupExport = { context, tables, addProgress, recordCount: 0, missingPhotoCount: 0 };

  const file = await files.openWriter(path);
  let byteCount: number;
  try {
    const writer = createJsonWriter(file, { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
    await writeArrays(backupExport, writer);
    byteCount = await writer.finish();
  } finally {
    await file.close();
  }

  const { recordCount, missingPhotoCount } = backupExport;
  const fileSize = await files.getSize(path);
  if (fileSize !== byteCount || recordCount !== expectedRecordCount) {
    throw new Error(
      `Incomplete backup: fileSize=${String(fileSize)}, byteCount=${byteCount}, ` +
        `recordCount=${recordCount}, expectedRecordCount=${expectedRecordCount}`,
    );
  }
  await addProgress(totalWork);
  return { path, createdAt, byteCount, missingPhotoCount };
}

/** Streams a consistent snapshot of every library to a temporary file. Protected libraries are always encrypted. */
export async function createBackup(
  context: ServiceContext,
  control: TaskControl = {},
): Promise<CreatedBackup> {
  const { clock } = context.platform;
  const path = createTemporaryPath(context, getBackupFileName(clock.getTimeMs()));
  try {
    reportProgress(control, 0, 1);
    return await context.repository.read((tables) => writeSnapshot(context, tables, path, control));
  } catch (error) {
    await deleteTemporaryFile(context, path);
    throw error;
  }
}

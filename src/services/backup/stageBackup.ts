import { addHeaderMember, type BackupHeader, validateHeader } from '@/domain/backup/header';
import { createJsonSplitter } from '@/domain/backup/jsonSplitter';
import type { Bytes, FilePath } from '@/platform/fileSystem';
import type { PickedDocument } from '@/platform/pickers';
import type { Tables } from '@/repositories/tables';
import type { Library } from '@/types/library';

import { runWrite } from '../access';
import type { ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';
import {
  createProgressCounter,
  getPhaseControl,
  type ProgressCounter,
  reportProgress,
  type TaskControl,
} from '../task';
import { createTemporaryPath, deleteTemporaryFile } from '../temporaryFiles';
import { countStagedAttachments, countStagedRecords, type StagedLibrary } from './stagedRecords';
import { validateStaging } from './stagingValidation';
import { runStaging, type StagingWriter } from './stagingWriter';

const READ_BYTE_COUNT = 64 * 1024;
const READING_PROGRESS_SHARE = 0.8;

/** The contents of locked libraries are not counted. */
export interface BackupCounts {
  libraryCount: number;
  lockedLibraryCount: number;
  recordCount: number;
  attachmentCount: number;
}

/** A validated backup. It holds storage until it is restored or discarded, or until the next launch. */
export interface StagedBackup {
  stagingKey: number;
  createdAt: string;
  byteCount: number;
  counts: BackupCounts;
  /** In sort order. */
  libraries: StagedLibrary[];
}

/** Streams the file into the staging area, and returns its `createdAt`. */
async function stageFileContents(
  context: ServiceContext,
  path: FilePath,
  writer: StagingWriter,
  addProgress: ProgressCounter,
): Promise<string> {
  const splitter = createJsonSplitter();
  const header: BackupHeader = new Map();

  // In the loop itself, these variables would keep each photo in memory until the next one has been read.
  function stageBytes(bytes: Bytes): Promise<void> {
    const parts = splitter.split(bytes);
    for (const { kind, key, value } of parts) if (kind === 'member') addHeaderMember(header, key, value);
    return writer.stageParts(parts);
  }

  const file = await context.platform.files.openReader(path);
  try {
    let bytes: Bytes;
    do {
      bytes = await file.read(READ_BYTE_COUNT);
      await stageBytes(bytes);
      await addProgress(bytes.length);
    } while (bytes.length > 0);
  } finally {
    await file.close();
  }
  return validateHeader(header);
}

function hasLockData({ lockHash, lockSalt }: Library): boolean {
  return lockHash !== null || lockSalt !== null;
}

/** Reads and validates a whole backup without changing any library. Rejects with `InvalidBackupError`. */
export async function stageBackupFile(
  context: ServiceContext,
  path: FilePath,
  control: TaskControl = {},
): Promise<StagedBackup> {
  const byteCount = (await context.platform.files.getSize(path)) ?? 0;
  return runStaging(context, null, async (tables, writer) => {
    const readingControl = getPhaseControl(control, 0, READING_PROGRESS_SHARE);
    const addProgress = createProgressCounter(context, readingControl, byteCount);
    const createdAt = await stageFileContents(context, path, writer, addProgress);

    const sortedLibraries = [...writer.libraries].sort((first, second) => first.sortOrder - second.sortOrder);
    const libraries = await validateStaging(
      context,
      tables,
      writer,
      { libraries: sortedLibraries, isEncrypted: hasLockData },
      getPhaseControl(control, READING_PROGRESS_SHARE, 1),
    );
    const counts = {
      libraryCount: libraries.length,
      lockedLibraryCount: sortedLibraries.filter(hasPassword).length,
      recordCount: countStagedRecords(libraries),
      attachmentCount: countStagedAttachments(libraries),
    };
    return { stagingKey: writer.stagingKey, createdAt, byteCount, counts, libraries };
  });
}

/** Runs `stageBackupFile` on a temporary copy of a picked document. */
export async function stageBackup(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  control: TaskControl = {},
): Promise<StagedBackup> {
  const path = createTemporaryPath(context, 'restore.json');
  try {
    reportProgress(control, 0, 1);
    await pickedDocument.copyTo(path);
    return await stageBackupFile(context, path, control);
  } finally {
    await deleteTemporaryFile(context, path);
  }
}

/** Frees a staged backup. Never rejects: the next launch deletes whatever remains. */
export async function discardBackup(context: ServiceContext, { stagingKey }: StagedBackup): Promise<void> {
  await runWrite(context, (tables) => tables.staging.delete(stagingKey)).catch(() => undefined);
}

/** Guards against restoring a discarded or already restored backup, whose libraries would be empty. */
export async function assertStaged(tables: Tables, { stagingKey }: StagedBackup): Promise<void> {
  if (!(await tables.staging.exists(stagingKey))) {
    throw new Error(`Backup is no longer staged: stagingKey=${stagingKey}`);
  }
}

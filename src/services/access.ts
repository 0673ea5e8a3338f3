import { LibraryLockedError, LibraryNotFoundError } from '@/domain/errors';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';

import { getTimestamp, type ServiceContext } from './context';
import { isLibraryLocked } from './locks/lockSession';
import { deletePhotoFiles } from './photoFiles';

type LibraryOperation<Result> = (tables: Tables, storedLibrary: StoredLibrary) => Promise<Result>;

/** Loads a library without checking its lock. */
export async function loadLibrary(tables: Tables, libraryId: string): Promise<StoredLibrary> {
  const storedLibrary = await tables.libraries.get(libraryId);
  if (!storedLibrary) throw new LibraryNotFoundError(libraryId);
  return storedLibrary;
}

export async function loadUnlockedLibrary(
  context: ServiceContext,
  tables: Tables,
  libraryId: string,
): Promise<StoredLibrary> {
  const storedLibrary = await loadLibrary(tables, libraryId);
  if (isLibraryLocked(context, storedLibrary.library)) throw new LibraryLockedError(libraryId);
  return storedLibrary;
}

/** Runs one transaction, then deletes the photo files that it left unreferenced. It checks no lock. */
export async function runWrite<Result>(
  context: ServiceContext,
  operation: (tables: Tables) => Promise<Result>,
  onCommit?: () => void,
): Promise<Result> {
  const { result, releasedFiles } = await context.repository.write(async (tables) => ({
    result: await operation(tables),
    releasedFiles: await tables.attachments.takeReleasedFiles(),
  }));
  onCommit?.();
  await deletePhotoFiles(context, releasedFiles);
  return result;
}

/** Runs `runWrite` for a change to backed-up data, and notifies subscribers. It checks no lock. */
export function commitChange<Result>(
  context: ServiceContext,
  libraryId: string | null,
  operation: (tables: Tables) => Promise<Result>,
): Promise<Result> {
  return runWrite(
    context,
    async (tables) => {
      await tables.settings.update({ lastChangeAt: getTimestamp(context) });
      return operation(tables);
    },
    () => context.changes.emit(libraryId),
  );
}

/** Reads a library's contents. Rejects with `LibraryLockedError` while it is locked. */
export function readLibrary<Result>(
  context: ServiceContext,
  libraryId: string,
  operation: LibraryOperation<Result>,
): Promise<Result> {
  return context.repository.read(async (tables) =>
    operation(tables, await loadUnlockedLibrary(context, tables, libraryId)),
  );
}

/** Changes a library's contents in one transaction. Rejects with `LibraryLockedError` while it is locked. */
export function writeLibrary<Result>(
  context: ServiceContext,
  libraryId: string,
  operation: LibraryOperation<Result>,
): Promise<Result> {
  return commitChange(context, libraryId, async (tables) =>
    operation(tables, await loadUnlockedLibrary(context, tables, libraryId)),
  );
}

import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';
import { createProgressCounter, type TaskControl } from '../task';
import { commitRestore } from './commitRestore';
import { insertStagedLibrary } from './insertLibrary';
import type { StagedBackup } from './stageBackup';

export interface ReplacePreview {
  deletedLibraries: Library[];
  /** Libraries on the phone that return under another lock than they have now. */
  relockedLibraries: Library[];
  /** Protected libraries on the phone that return without a lock. */
  unprotectedLibraries: Library[];
}

export async function previewReplace(context: ServiceContext, backup: StagedBackup): Promise<ReplacePreview> {
  const storedLibraries = await context.repository.read((tables) => tables.libraries.list());
  const fileLibraries = new Map(backup.libraries.map(({ library }) => [library.id, library]));
  const preview: ReplacePreview = { deletedLibraries: [], relockedLibraries: [], unprotectedLibraries: [] };
  for (const { library } of storedLibraries) {
    preview.deletedLibraries.push(library);
    const fileLibrary = fileLibraries.get(library.id);
    if (!fileLibrary || fileLibrary.lockHash === library.lockHash) continue;
    (hasPassword(fileLibrary) ? preview.relockedLibraries : preview.unprotectedLibraries).push(library);
  }
  return preview;
}

/** Deletes every library, with its key, drafts, view state and deleted records, and inserts those of `backup`. */
export function replaceWithBackup(
  context: ServiceContext,
  backup: StagedBackup,
  control: TaskControl = {},
): Promise<void> {
  const { libraryCount, recordCount } = backup.counts;
  const addProgress = createProgressCounter(context, control, libraryCount + recordCount);
  return commitRestore(context, backup, async (tables) => {
    await addProgress(0);
    for (const { library } of await tables.libraries.list()) await tables.libraries.delete(library.id);
    for (const [sortOrder, stagedLibrary] of backup.libraries.entries()) {
      await insertStagedLibrary(tables, stagedLibrary, sortOrder, addProgress);
      await addProgress(1);
    }
  });
}

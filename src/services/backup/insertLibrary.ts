import { normalizeLibraryViews } from '@/domain/viewState';
import type { Tables } from '@/repositories/tables';

import { hasPassword } from '../locks/lockSession';
import type { ProgressCounter } from '../task';
import { forEachStagedBatch, type StagedLibrary } from './stagedRecords';

/** Saves a library that has no records on the phone, with its staged fields, records and attachments. */
export async function insertPlainContents(
  tables: Tables,
  stagedLibrary: StagedLibrary,
  addProgress: ProgressCounter,
): Promise<void> {
  const { library, fields } = stagedLibrary;
  const storedLibrary = await tables.libraries.save(normalizeLibraryViews(library, fields), fields);
  await forEachStagedBatch(tables, stagedLibrary, async (records, attachments) => {
    await tables.records.save(storedLibrary, records);
    await tables.attachments.insert(attachments);
    await addProgress(records.length);
  });
}

/** Appends a library of the backup. A locked one keeps its chunks until its first unlock. */
export async function insertStagedLibrary(
  tables: Tables,
  stagedLibrary: StagedLibrary,
  sortOrder: number,
  addProgress: ProgressCounter,
): Promise<void> {
  const library = { ...stagedLibrary.library, sortOrder };
  if (!hasPassword(library)) return insertPlainContents(tables, { ...stagedLibrary, library }, addProgress);
  await tables.libraries.save(library, []);
  await tables.pendingChunks.insert(await tables.staging.listChunks(stagedLibrary));
}

import { ALL_RECORDS } from '@/domain/filters';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { StoredRecord } from '@/types/record';

import { reportProgress, type TaskControl } from './task';

/** Visits every record, including soft-deleted ones, with a progress report and a cancellation check per batch. */
export async function visitRecordBatches(
  tables: Tables,
  storedLibrary: StoredLibrary,
  control: TaskControl,
  visitBatch: (records: StoredRecord[]) => Promise<void> | void,
): Promise<void> {
  const deletedKeys = await tables.records.listDeletedKeys(storedLibrary);
  const totalCount = deletedKeys.length + (await tables.recordQueries.count(storedLibrary, ALL_RECORDS));
  let completedCount = 0;
  reportProgress(control, completedCount, totalCount);
  await tables.records.forEachBatch(storedLibrary, async (records) => {
    await visitBatch(records);
    completedCount += records.length;
    reportProgress(control, completedCount, totalCount);
  });
}

import { ALL_RECORDS } from '@/domain/filters';
import { splitIntoKeyBatches } from '@/repositories/recordTable';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { RecordKey, StoredRecord } from '@/types/record';

import type { ServiceContext } from './context';
import { createProgressCounter, type TaskControl } from './task';

/** Visits every record, including soft-deleted ones, with a progress report and a cancellation check per batch. */
export async function forEachRecordBatch(
  context: ServiceContext,
  tables: Tables,
  storedLibrary: StoredLibrary,
  control: TaskControl,
  visitBatch: (records: StoredRecord[]) => Promise<void> | void,
): Promise<void> {
  const deletedKeys = await tables.records.listDeletedKeys(storedLibrary);
  const totalCount = deletedKeys.length + (await tables.recordQueries.count(storedLibrary, ALL_RECORDS));
  const addProgress = createProgressCounter(context, control, totalCount);
  await addProgress(0);
  await tables.records.forEachBatch(storedLibrary, async (records) => {
    await visitBatch(records);
    await addProgress(records.length);
  });
}

/** Like `forEachRecordBatch`, for `keys` only. It visits them in insertion order, which is their order on disk. */
export async function forEachSelectedBatch(
  context: ServiceContext,
  tables: Tables,
  storedLibrary: StoredLibrary,
  keys: readonly RecordKey[],
  control: TaskControl,
  visitBatch: (records: StoredRecord[]) => Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(context, control, keys.length);
  await addProgress(0);
  for (const batchKeys of splitIntoKeyBatches(keys)) {
    await visitBatch(await tables.records.getByKeys(storedLibrary, batchKeys));
    await addProgress(batchKeys.length);
  }
}

import { ALL_RECORDS } from '@/domain/filters';
import { RECORD_BATCH_SIZE } from '@/repositories/sql';
import { discardBackup } from '@/services/backup/stageBackup';
import { deleteRecords, purgeRecords } from '@/services/deletedRecords';
import { deleteLibrary } from '@/services/libraries';
import { listRecordKeys } from '@/services/recordQueries';

import { createBackupText, stageContents } from '../support/backups';
import { createTestContext, createTestLibrary, type TestContext } from '../support/builders';

const RECORD_COUNT = RECORD_BATCH_SIZE + 1;

async function createLargeLibrary() {
  const context = await createTestContext();
  const records = Array.from({ length: RECORD_COUNT }, () => ({ Name: 'A' }));
  const { id } = await createTestLibrary(context, { fields: { Name: 'text' }, records });
  const keys = await listRecordKeys(context, id, { ...ALL_RECORDS, sortFieldId: null, sortDir: 'asc' });
  return { context, id, keys };
}

/** Returns the distinct counts of `rowSource` that are seen between the database calls of `operation`. */
async function traceRowCounts(context: TestContext, rowSource: string, operation: () => Promise<void>) {
  const [{ database }] = context.platform.database.databases.values();
  const rowCounts = new Set<unknown>();
  context.platform.faults.intercept(() => {
    rowCounts.add(database.get(`SELECT count(*) AS rowCount FROM ${rowSource}`)?.rowCount);
  });
  await operation();
  return [...rowCounts];
}

test('deleting a library removes one batch of records a statement', async () => {
  const { context, id } = await createLargeLibrary();

  const rowCounts = await traceRowCounts(context, 'records', () => deleteLibrary(context, id));

  expect(rowCounts).toEqual([RECORD_COUNT, 1, 0]);
});

test('soft deletion updates one batch of records a statement', async () => {
  const { context, id, keys } = await createLargeLibrary();

  const rowCounts = await traceRowCounts(context, 'records WHERE deleted_at IS NULL', () =>
    deleteRecords(context, id, keys),
  );

  expect(rowCounts).toEqual([RECORD_COUNT, 1, 0]);
});

test('purging removes one batch of records a statement', async () => {
  const { context, id, keys } = await createLargeLibrary();
  await deleteRecords(context, id, keys);

  const rowCounts = await traceRowCounts(context, 'records', () => purgeRecords(context, id, keys));

  expect(rowCounts).toEqual([RECORD_COUNT, 1, 0]);
});

test('discarding a backup removes one batch of staged records a statement', async () => {
  const { context } = await createLargeLibrary();
  const backup = await stageContents(context, await createBackupText(context));

  const rowCounts = await traceRowCounts(context, 'staged_records', () => discardBackup(context, backup));

  expect(rowCounts).toEqual([RECORD_COUNT, 1, 0]);
});

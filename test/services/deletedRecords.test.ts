import { getRetentionDaysLeft } from '@/domain/retention';
import { MS_PER_DAY } from '@/domain/values/dates';
import {
  deleteRecords,
  listDeletedRecordKeys,
  purgeRecords,
  restoreRecords,
} from '@/services/deletedRecords';
import { listLibraries } from '@/services/libraries';

import { createTestContext, createTestLibrary, listLabelledValues, listRecords } from '../support/builders';

const VALUES = { Name: 'Lamp', Photos: ['lamp photo'] };

async function createDeletedRecord() {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: 'text', Photos: 'image' },
    records: [VALUES],
  });
  const keys = (await listRecords(context, library.id)).map((record) => record.key);
  await deleteRecords(context, library.id, keys);
  return { context, libraryId: library.id, keys };
}

test('a deleted record is absent from the count', async () => {
  const { context } = await createDeletedRecord();

  expect(await listLibraries(context)).toMatchObject([{ recordCount: 0 }]);
});

test('a restored record has its values and photos', async () => {
  const { context, libraryId, keys } = await createDeletedRecord();

  await restoreRecords(context, libraryId, keys);

  expect(await listLabelledValues(context, libraryId)).toEqual([VALUES]);
});

test('purging a record deletes its photo files', async () => {
  const { context, libraryId, keys } = await createDeletedRecord();

  await purgeRecords(context, libraryId, keys);

  expect(await context.platform.files.list(context.photoDirectory)).toEqual([]);
});

test.each([
  [30 * MS_PER_DAY, 1],
  [30 * MS_PER_DAY + 1, 0],
])('%d ms after a deletion, without a restart, %d records are listed', async (elapsedMs, expectedCount) => {
  const { context, libraryId } = await createDeletedRecord();

  context.platform.clock.advance(elapsedMs);

  expect(await listDeletedRecordKeys(context, libraryId)).toHaveLength(expectedCount);
});

test.each([
  [0, 30],
  [1.5, 29],
  [30, 1],
  [-5, 30],
])('getRetentionDaysLeft after %d days is %d', (elapsedDays, expected) => {
  expect(getRetentionDaysLeft(new Date(0).toISOString(), elapsedDays * MS_PER_DAY)).toBe(expected);
});

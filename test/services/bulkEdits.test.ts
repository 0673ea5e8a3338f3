import { TaskCancelledError } from '@/domain/errors';
import { RECORD_BATCH_SIZE } from '@/repositories/sql';
import { duplicateRecords, setFieldValue } from '@/services/bulkEdits';
import { deleteRecords, purgeRecords } from '@/services/deletedRecords';

import {
  createTestContext,
  createTestLibrary,
  type LabelledValues,
  listLabelledValues,
  listRecords,
} from '../support/builders';

async function createSelection(records: LabelledValues[]) {
  const context = await createTestContext();
  const fields = { Name: { required: true }, Shelf: 'text', Photos: 'image' } as const;
  const library = await createTestLibrary(context, { fields, records });
  const keys = (await listRecords(context, library.id)).map(({ key }) => key);
  const assignValue = (label: string, value?: string) => ({ fieldId: library.getField(label).id, value });
  return { context, id: library.id, keys, assignValue };
}

test('setFieldValue changes the selected records only', async () => {
  const { context, id, keys, assignValue } = await createSelection([{ Name: 'A' }, { Name: 'B' }]);

  await setFieldValue(context, id, [keys[0]], assignValue('Shelf', 'Top'));

  expect(await listLabelledValues(context, id)).toEqual([{ Name: 'B', Shelf: 'Top' }, { Name: 'A' }]);
});

test('setFieldValue updates the search text', async () => {
  const { context, id, keys, assignValue } = await createSelection([{ Name: 'A' }]);

  await setFieldValue(context, id, keys, assignValue('Shelf', 'Top'));

  expect(await listRecords(context, id, { searchText: 'top' })).toHaveLength(1);
});

test('setFieldValue refuses to clear a required field', async () => {
  const { context, id, keys, assignValue } = await createSelection([{ Name: 'A' }]);

  await expect(setFieldValue(context, id, keys, assignValue('Name'))).rejects.toThrow('Name is required');
});

test('setFieldValue keeps updatedAt when the value is unchanged', async () => {
  const { context, id, keys, assignValue } = await createSelection([{ Name: 'A' }]);

  await setFieldValue(context, id, keys, assignValue('Name', 'A'));

  const [record] = await listRecords(context, id);
  expect(record.updatedAt).toBe(record.createdAt);
});

test('cancelling setFieldValue after the first batch changes nothing', async () => {
  const records = Array.from({ length: RECORD_BATCH_SIZE + 1 }, () => ({ Name: 'A' }));
  const { context, id, keys, assignValue } = await createSelection(records);
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(setFieldValue(context, id, keys, assignValue('Name', 'B'), control)).rejects.toThrow(
    TaskCancelledError,
  );

  expect(await listLabelledValues(context, id)).toEqual(records);
});

test('duplicateRecords keeps the order of the originals', async () => {
  const { context, id, keys } = await createSelection([{ Name: 'A' }, { Name: 'B' }]);

  await duplicateRecords(context, id, keys);

  expect((await listLabelledValues(context, id)).map(({ Name }) => Name)).toEqual(['B', 'A', 'B', 'A']);
});

test('a duplicate keeps its photo after the original is purged', async () => {
  const { context, id, keys } = await createSelection([{ Name: 'A', Photos: ['pixels'] }]);
  await duplicateRecords(context, id, keys);

  await deleteRecords(context, id, keys);
  await purgeRecords(context, id, keys);

  expect(await listLabelledValues(context, id)).toEqual([{ Name: 'A', Photos: ['pixels'] }]);
});

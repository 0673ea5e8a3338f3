import { LibraryLockedError, TaskCancelledError } from '@/domain/errors';
import { deleteRecords, listDeletedRecordKeys } from '@/services/deletedRecords';
import { duplicateLibrary, getCopyName } from '@/services/duplicateLibrary';
import { deleteLibrary, getLibrarySchema, listLibraries, updateLibraryViews } from '@/services/libraries';
import { unlockLibrary } from '@/services/locks/unlock';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../support/allFieldTypes';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  type TestContext,
} from '../support/builders';

const FULL_COPY = { name: 'Copy', includesRecords: true };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const createAllTypeLibrary = () =>
  createTestLibrary(context, { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES, { Name: 'Newest' }] });
const listNames = async () => (await listLibraries(context)).map(({ library }) => library.name);

test('copies the values of all 14 types, in the same record order', async () => {
  const original = await createAllTypeLibrary();

  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  expect(await listLabelledValues(context, copy.id)).toEqual([{ Name: 'Newest' }, ALL_TYPE_VALUES]);
});

test('shares photo files instead of copying them', async () => {
  const original = await createAllTypeLibrary();

  await duplicateLibrary(context, original.id, FULL_COPY);

  expect(await context.platform.files.list(context.photoDirectory)).toHaveLength(
    ALL_TYPE_VALUES.Photos.length,
  );
});

test('the copy keeps its photos when the original is deleted', async () => {
  const original = await createAllTypeLibrary();
  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  await deleteLibrary(context, original.id);

  expect(await listLabelledValues(context, copy.id)).toContainEqual(ALL_TYPE_VALUES);
});

test('copies no record when includesRecords is false', async () => {
  const original = await createAllTypeLibrary();

  const copy = await duplicateLibrary(context, original.id, { name: 'Copy', includesRecords: false });

  expect(await listRecords(context, copy.id)).toEqual([]);
});

test('skips soft-deleted records', async () => {
  const original = await createTestLibrary(context, { records: [{ Name: 'Deleted' }] });
  const [record] = await listRecords(context, original.id);
  await deleteRecords(context, original.id, [record!.key]);

  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  expect(await listRecords(context, copy.id)).toEqual([]);
  expect(await listDeletedRecordKeys(context, copy.id)).toEqual([]);
});

test('points the view settings at the copied fields', async () => {
  const original = await createTestLibrary(context, { fields: { Start: 'date', End: 'date' } });
  await updateLibraryViews(context, original.id, { calendarFieldId: original.getField('End').id });

  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  const { library, fields } = await getLibrarySchema(context, copy.id);
  expect(library.calendarFieldId).toBe(fields[1]?.id);
});

test('lists the copy after its original', async () => {
  const original = await createTestLibrary(context, { name: 'First' });
  await createTestLibrary(context, { name: 'Last' });

  await duplicateLibrary(context, original.id, FULL_COPY);

  expect(await listNames()).toEqual(['First', 'Copy', 'Last']);
});

test('a protected copy starts locked', async () => {
  const original = await createTestLibrary(context, { password: 'abcd' });
  await unlockLibrary(context, original.id, 'abcd');

  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  await expect(listRecords(context, copy.id)).rejects.toThrow(LibraryLockedError);
});

test('a protected copy opens with the password of its original', async () => {
  const original = await createTestLibrary(context, { records: [{ Name: 'Key' }], password: 'abcd' });
  await unlockLibrary(context, original.id, 'abcd');
  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  await unlockLibrary(context, copy.id, 'abcd');

  expect(await listLabelledValues(context, copy.id)).toEqual([{ Name: 'Key' }]);
});

test('a protected copy has the backup key of its original', async () => {
  const original = await createTestLibrary(context, { password: 'abcd' });
  await unlockLibrary(context, original.id, 'abcd');

  const copy = await duplicateLibrary(context, original.id, FULL_COPY);

  const getBackupKey = (libraryId: string) =>
    context.repository.read((tables) => tables.backupKeys.get(libraryId));
  expect(await getBackupKey(copy.id)).toBe(await getBackupKey(original.id));
});

test('rejects a locked library', async () => {
  const original = await createTestLibrary(context, { password: 'abcd' });

  await expect(duplicateLibrary(context, original.id, FULL_COPY)).rejects.toThrow(LibraryLockedError);
});

test('cancelling leaves no copy', async () => {
  const original = await createAllTypeLibrary();
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(duplicateLibrary(context, original.id, FULL_COPY, control)).rejects.toThrow(
    TaskCancelledError,
  );
  expect(await listNames()).toEqual(['Items']);
});

test('getCopyName stays within 60 code points', () => {
  expect(getCopyName('🐈'.repeat(60))).toBe(`${'🐈'.repeat(55)} copy`);
});

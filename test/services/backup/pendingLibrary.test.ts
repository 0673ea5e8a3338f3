import { LibraryLockedError } from '@/domain/errors';
import { duplicateLibrary } from '@/services/duplicateLibrary';
import { deleteLibrary, listLibraries, renameLibrary } from '@/services/libraries';
import { changePassword, removePassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';
import { searchLibraries } from '@/services/search';

import { createBackupText, restoreOnNewPhone } from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  type TestContext,
} from '../../support/builders';

const RECORDS = [{ Name: 'Passport', Scan: ['first page'] }];

/** A phone that has restored a protected library, and has not unlocked it yet. */
let context: TestContext;
let libraryId: string;

beforeEach(async () => {
  const oldPhone = await createTestContext();
  const library = await createTestLibrary(oldPhone, {
    fields: { Name: 'text', Scan: 'image' },
    records: RECORDS,
    password: 'abcd',
  });
  libraryId = library.id;
  context = await restoreOnNewPhone(await createBackupText(oldPhone));
});

test.each<[string, () => Promise<unknown>]>([
  ['changePassword', () => changePassword(context, libraryId, 'abcd', 'wxyz')],
  ['removePassword', () => removePassword(context, libraryId, 'abcd')],
  ['duplicateLibrary', () => duplicateLibrary(context, libraryId, { name: 'Copy', includesRecords: true })],
])('%s rejects before the first unlock', async (_name, runAction) => {
  await expect(runAction()).rejects.toThrow(LibraryLockedError);
});

test('search returns no group before the first unlock', async () => {
  expect((await searchLibraries(context, 'passport')).groups).toEqual([]);
});

test('the first unlock keeps a name that was changed before it', async () => {
  await renameLibrary(context, libraryId, 'Documents');

  await unlockLibrary(context, libraryId, 'abcd');

  expect(await listLibraries(context)).toMatchObject([{ library: { name: 'Documents' }, recordCount: 1 }]);
});

test('a restart before the first unlock keeps the contents', async () => {
  const restartedContext = await createTestContext(context.platform);

  await unlockLibrary(restartedContext, libraryId, 'abcd');

  expect(await listLabelledValues(restartedContext, libraryId)).toEqual(RECORDS);
});

test('deleting the library before the first unlock deletes its chunk files', async () => {
  await deleteLibrary(context, libraryId);

  expect(await context.platform.files.list(context.photoDirectory)).toEqual([]);
});

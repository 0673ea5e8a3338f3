import { LibraryLockedError } from '@/domain/errors';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { previewReplace, replaceWithBackup } from '@/services/backup/replace';
import { deleteLibrary, listLibraries, reorderLibraries } from '@/services/libraries';
import { changePassword, setPassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';
import { saveViewState } from '@/services/viewStates';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../../support/allFieldTypes';
import {
  createBackupFile,
  createBackupText,
  readStorage,
  replaceWithContents,
  restoreOnNewPhone,
  stageContents,
} from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  type TestContext,
} from '../../support/builders';

const ALL_TYPES = { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] };
const PHOTOS = { fields: { Photos: 'image' as const }, records: [{ Photos: ['first', 'second'] }] };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('replaceWithBackup', () => {
  test('restores a value of every field type', async () => {
    const library = await createTestLibrary(context, ALL_TYPES);

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    expect(await listLabelledValues(newPhone, library.id)).toEqual([ALL_TYPE_VALUES]);
  });

  test('restores NUL, astral and unpaired surrogate characters', async () => {
    const records = [{ Name: 'a\0b 😀 \ud800 "}]\\' }];
    const library = await createTestLibrary(context, { records });

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    expect(await listLabelledValues(newPhone, library.id)).toEqual(records);
  });

  test('keeps the order of records with equal timestamps across batches', async () => {
    const records = Array.from({ length: 1100 }, (_item, index) => ({ Name: `Record ${index}` }));
    const library = await createTestLibrary(context, { records });

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    expect(await listLabelledValues(newPhone, library.id)).toEqual(records.reverse());
  });

  test('keeps the order of libraries', async () => {
    const first = await createTestLibrary(context, { name: 'First' });
    const second = await createTestLibrary(context, { name: 'Second' });
    await reorderLibraries(context, [second.id, first.id]);

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    expect((await listLibraries(newPhone)).map(({ library }) => library.name)).toEqual(['Second', 'First']);
  });

  test('deletes the keys, view state, records and photos of the current libraries', async () => {
    const emptyStorage = readStorage(context);
    const emptyBackup = await createBackupText(context);
    const library = await createTestLibrary(context, PHOTOS);
    await saveViewState(context, library.id, DEFAULT_VIEW_STATE);
    await setPassword(context, library.id, 'abcd');

    await replaceWithContents(context, emptyBackup);

    expect(readStorage(context)).toEqual(emptyStorage);
  });

  test('refuses a backup that was already restored', async () => {
    await createTestLibrary(context, ALL_TYPES);
    const backup = await stageContents(context, await createBackupText(context));
    await replaceWithBackup(context, backup);

    await expect(replaceWithBackup(context, backup)).rejects.toThrow('no longer staged');
  });

  test('previews a library that returns under its previous password', async () => {
    const library = await createTestLibrary(context, { password: 'abcd' });
    const backup = await stageContents(context, await createBackupText(context));
    await unlockLibrary(context, library.id, 'abcd');
    await changePassword(context, library.id, 'abcd', 'efgh');

    expect((await previewReplace(context, backup)).relockedLibraries).toMatchObject([{ id: library.id }]);
  });

  test('previews a protected library that returns without a password', async () => {
    const library = await createTestLibrary(context);
    const backup = await stageContents(context, await createBackupText(context));
    await setPassword(context, library.id, 'abcd');

    expect((await previewReplace(context, backup)).unprotectedLibraries).toMatchObject([{ id: library.id }]);
  });
});

describe('a locked library', () => {
  test('is locked after Replace, even if it was unlocked before', async () => {
    const library = await createTestLibrary(context, { password: 'abcd' });
    await unlockLibrary(context, library.id, 'abcd');

    await replaceWithContents(context, await createBackupText(context));

    await expect(listRecords(context, library.id)).rejects.toThrow(LibraryLockedError);
  });

  test('is identical after backup, Replace, backup before any unlock, Replace and unlock', async () => {
    const library = await createTestLibrary(context, { ...ALL_TYPES, password: 'abcd' });
    const secondPhone = await restoreOnNewPhone(await createBackupText(context));

    const thirdPhone = await restoreOnNewPhone(await createBackupText(secondPhone));
    await unlockLibrary(thirdPhone, library.id, 'abcd');

    expect(await listLabelledValues(thirdPhone, library.id)).toEqual([ALL_TYPE_VALUES]);
  });

  test('has its pending chunks copied unchanged', async () => {
    await createTestLibrary(context, { ...ALL_TYPES, password: 'abcd' });
    const firstFile = await createBackupFile(context);

    const secondFile = await createBackupFile(await restoreOnNewPhone(firstFile));

    expect(secondFile.encryptedChunks).toEqual(firstFile.encryptedChunks);
  });

  test('is backed up under its stored key after the first unlock', async () => {
    const library = await createTestLibrary(context, { ...ALL_TYPES, password: 'abcd' });
    await replaceWithContents(context, await createBackupText(context));
    await unlockLibrary(context, library.id, 'abcd');

    const newPhone = await restoreOnNewPhone(await createBackupText(context));
    await unlockLibrary(newPhone, library.id, 'abcd');

    expect(await listLabelledValues(newPhone, library.id)).toEqual([ALL_TYPE_VALUES]);
  });

  test('keeps its pending chunks across a launch', async () => {
    const library = await createTestLibrary(context, { ...ALL_TYPES, password: 'abcd' });
    const { platform } = await restoreOnNewPhone(await createBackupText(context));

    const relaunchedPhone = await createTestContext(platform);
    await unlockLibrary(relaunchedPhone, library.id, 'abcd');

    expect(await listLabelledValues(relaunchedPhone, library.id)).toEqual([ALL_TYPE_VALUES]);
  });

  test('has its chunk files deleted with it', async () => {
    const library = await createTestLibrary(context, { ...ALL_TYPES, password: 'abcd' });
    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    await deleteLibrary(newPhone, library.id);

    expect(newPhone.platform.files.contents.size).toBe(0);
  });

  test('has records with long values split over several chunks', async () => {
    const records = Array.from({ length: 30 }, () => ({ Name: 'x'.repeat(100_000) }));
    await createTestLibrary(context, { records, password: 'abcd' });

    const { encryptedChunks } = await createBackupFile(context);

    expect(encryptedChunks.map((chunk) => chunk.chunkIndex)).toEqual([0, 1, 2]);
  });
});

import { LibraryLockedError, TaskCancelledError } from '@/domain/errors';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { createBackup } from '@/services/backup/createBackup';
import { previewReplace, replaceWithBackup } from '@/services/backup/replace';
import { discardBackup } from '@/services/backup/stageBackup';
import { deleteRecords } from '@/services/deletedRecords';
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
  saveTestRecord,
  type TestContext,
} from '../../support/builders';

const ALL_TYPES = { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] };
const PHOTOS = { fields: { Photos: 'image' as const }, records: [{ Photos: ['first', 'second'] }] };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function deletePhotoFile(contents: string) {
  const files = context.platform.files.contents;
  for (const [path, bytes] of files) if (Buffer.from(bytes).toString() === contents) files.delete(path);
}

describe('createBackup', () => {
  test('omits soft-deleted records and their photos', async () => {
    const library = await createTestLibrary(context, PHOTOS);
    const keys = (await listRecords(context, library.id)).map((record) => record.key);
    await deleteRecords(context, library.id, keys);

    expect(await createBackupFile(context)).toMatchObject({ records: [], attachments: [] });
  });

  test('counts a photo whose file is missing', async () => {
    await createTestLibrary(context, PHOTOS);
    deletePhotoFile('first');

    expect(await createBackup(context)).toMatchObject({ missingPhotoCount: 1 });
  });

  test('removes the id of a missing photo, so that the backup restores', async () => {
    const library = await createTestLibrary(context, PHOTOS);
    deletePhotoFile('first');

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    expect(await listLabelledValues(newPhone, library.id)).toEqual([{ Photos: ['second'] }]);
  });

  test('excludes a save that starts while the backup is written', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'Before' }] });

    const [file] = await Promise.all([
      createBackupFile(context),
      saveTestRecord(context, library, { Name: 'During' }),
    ]);

    expect(file.records).toHaveLength(1);
  });

  test('rejects when the file is shorter than the bytes written', async () => {
    await createTestLibrary(context);
    context.platform.faults.intercept(({ description }) => {
      if (description.startsWith('close '))
        context.platform.files.contents.set(description.slice(6), new Uint8Array(1));
    });

    await expect(createBackup(context)).rejects.toThrow('Incomplete backup');
  });

  test('leaves no file after a cancellation', async () => {
    await createTestLibrary(context, { records: [{ Name: 'Kept' }] });
    const controller = new AbortController();

    const creation = createBackup(context, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(creation).rejects.toThrow(TaskCancelledError);
    expect(context.platform.files.contents.size).toBe(0);
  });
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

describe('a staged backup', () => {
  async function stageWithPhotosAndChunks() {
    await createTestLibrary(context, PHOTOS);
    await createTestLibrary(context, { ...PHOTOS, password: 'abcd' });
    const storage = readStorage(context);
    return { storage, backup: await stageContents(context, await createBackupText(context)) };
  }

  test('counts no contents of locked libraries', async () => {
    const { backup } = await stageWithPhotosAndChunks();

    expect(backup.counts).toEqual({
      libraryCount: 2,
      lockedLibraryCount: 1,
      recordCount: 1,
      attachmentCount: 2,
    });
  });

  test('leaves no row or file when it is discarded', async () => {
    const { storage, backup } = await stageWithPhotosAndChunks();

    await discardBackup(context, backup);

    expect(readStorage(context)).toEqual(storage);
  });

  test('leaves no row or file after the next launch', async () => {
    const { storage } = await stageWithPhotosAndChunks();

    expect(readStorage(await createTestContext(context.platform))).toEqual(storage);
  });
});

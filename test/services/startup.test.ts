import { MS_PER_DAY } from '@/domain/values/dates';
import { deleteRecords, listDeletedRecordKeys } from '@/services/deletedRecords';
import { listLibraries } from '@/services/libraries';
import { getPhotoPath } from '@/services/photoFiles';
import { openStorage } from '@/services/startup';

import { createFakePlatform } from '../fakes/fakePlatform';
import {
  createTestContext,
  createTestLibrary,
  createTestPhoto,
  listLabelledValues,
  listRecords,
} from '../support/builders';

async function createInstallation() {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Photo: 'image' },
    records: [{ Photo: ['pixels'] }],
  });
  const [{ database }] = context.platform.database.databases.values();
  return { context, platform: context.platform, library, database };
}

async function createInstallationWithDeletedRecord(ageInDays: number) {
  const installation = await createInstallation();
  const { context, library } = installation;
  const [record] = await listRecords(context, library.id);
  await deleteRecords(context, library.id, [record.key]);
  context.platform.clock.advance(ageInDays * MS_PER_DAY);
  return installation;
}

test('generates a 32-byte key on first launch', async () => {
  const { platform } = await createTestContext();

  expect([...platform.keyStore.keys.values()]).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
});

test('creates no database when the key cannot be stored', async () => {
  const platform = createFakePlatform();
  platform.keyStore.setItem = () => Promise.reject(new Error('Keystore unavailable'));

  await openStorage(platform);

  expect(platform.database.databases.size).toBe(0);
});

test('reports a missing key without generating another', async () => {
  const { platform } = await createInstallation();
  platform.keyStore.keys.clear();

  expect(await openStorage(platform)).toEqual({ status: 'failed', failure: 'missingKey' });
  expect(platform.keyStore.keys.size).toBe(0);
});

test('reports an unreadable database', async () => {
  const { platform } = await createInstallation();
  platform.faults.failMatching(/user_version/, new Error('file is not a database'));

  expect(await openStorage(platform)).toEqual({ status: 'failed', failure: 'unreadableDatabase' });
});

test('refuses a newer database without changing its version', async () => {
  const { platform, database } = await createInstallation();
  database.exec('PRAGMA user_version = 99');

  expect(await openStorage(platform)).toEqual({ status: 'failed', failure: 'newerDatabase' });
  expect(database.get('PRAGMA user_version')).toEqual({ user_version: 99 });
});

test('a new generation keeps the previous database and its photos', async () => {
  const { context, platform, library } = await createInstallation();

  await openStorage(platform, 'new');
  await createTestContext(platform);

  expect(await listLabelledValues(context, library.id)).toEqual([{ Photo: ['pixels'] }]);
});

test('later launches open the new generation', async () => {
  const { platform } = await createInstallation();

  await openStorage(platform, 'new');

  expect(await listLibraries(await createTestContext(platform))).toEqual([]);
});

test('opens existing data when the disk is full', async () => {
  const { platform, library } = await createInstallation();
  platform.faults.failMatching(/^(BEGIN|delete )/);

  const context = await createTestContext(platform);

  expect(await listLabelledValues(context, library.id)).toEqual([{ Photo: ['pixels'] }]);
});

test('deletes an unreferenced photo file', async () => {
  const { context, platform } = await createInstallation();
  const { fileName } = await createTestPhoto(context, 'unreferenced');

  await createTestContext(platform);

  expect(await platform.files.getSize(getPhotoPath(context, fileName))).toBeNull();
});

test('keeps a photo file that only a draft references', async () => {
  const { context, platform, library } = await createInstallation();
  const photo = await createTestPhoto(context, 'draft');
  const draft = { libraryId: library.id, recordId: null, values: {}, invalidInputs: {}, newPhotos: [photo] };
  await context.repository.write((tables) => tables.drafts.save(draft));

  await createTestContext(platform);

  expect(await platform.files.getSize(getPhotoPath(context, photo.fileName))).toBe('draft'.length);
});

test('keeps the photo of a record deleted 29 days ago', async () => {
  const { platform } = await createInstallationWithDeletedRecord(29);

  await createTestContext(platform);

  expect(platform.files.contents.size).toBe(1);
});

test('purges a record deleted 31 days ago, with its photo', async () => {
  const { platform, library } = await createInstallationWithDeletedRecord(31);

  const context = await createTestContext(platform);

  expect(await listDeletedRecordKeys(context, library.id)).toEqual([]);
  expect(platform.files.contents.size).toBe(0);
});

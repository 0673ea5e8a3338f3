import { discardBackup } from '@/services/backup/stageBackup';

import { createBackupText, readStorage, stageContents } from '../../support/backups';
import { createTestContext, createTestLibrary, type TestContext } from '../../support/builders';

const PHOTOS = { fields: { Photos: 'image' as const }, records: [{ Photos: ['first', 'second'] }] };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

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

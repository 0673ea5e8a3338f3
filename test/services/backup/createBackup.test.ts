import { TaskCancelledError } from '@/domain/errors';
import { createBackup } from '@/services/backup/createBackup';
import { deleteRecords } from '@/services/deletedRecords';

import { createBackupFile, createBackupText, restoreOnNewPhone } from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  saveTestRecord,
  type TestContext,
} from '../../support/builders';

const PHOTOS = { fields: { Photos: 'image' as const }, records: [{ Photos: ['first', 'second'] }] };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function deletePhotoFile(contents: string) {
  const files = context.platform.files.contents;
  for (const [path, bytes] of files) if (Buffer.from(bytes).toString() === contents) files.delete(path);
}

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

import { createBackup } from '@/services/backup/createBackup';
import { sendBackup } from '@/services/backup/sendBackup';

import { createTestContext, createTestLibrary } from '../../support/builders';

async function createTestBackup() {
  const context = await createTestContext();
  await createTestLibrary(context);
  return { context, backup: await createBackup(context) };
}

test('keeps a shared file, which the receiving app may still be reading', async () => {
  const { context, backup } = await createTestBackup();

  await sendBackup(context, backup, 'shareSheet');

  expect(await context.platform.files.getSize(backup.path)).toBe(backup.byteCount);
});

test('deletes the temporary file when saving it to a directory fails', async () => {
  const { context, backup } = await createTestBackup();
  jest.spyOn(context.platform.sharing, 'saveToDirectory').mockRejectedValue(new Error('ENOSPC'));

  await expect(sendBackup(context, backup, 'directory')).rejects.toThrow('ENOSPC');

  expect(await context.platform.files.getSize(backup.path)).toBeNull();
});

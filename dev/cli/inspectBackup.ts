import { open } from 'node:fs/promises';

import { UserFacingError } from '@/domain/errors';
import type { FileSystem } from '@/platform/fileSystem';
import { type BackupCounts, stageBackupFile } from '@/services/backup/stageBackup';
import { openStorage } from '@/services/startup';

import { createFakePlatform } from '../../test/fakes/fakePlatform';

/** Runs the app's validation on a file of any size: the file is streamed, and its photos are not kept. */
async function inspectBackup(filePath: string): Promise<BackupCounts> {
  const file = await open(filePath);
  const platform = createFakePlatform();
  const files: FileSystem = {
    ...platform.files,
    write: () => Promise.resolve(),
    getSize: async () => (await file.stat()).size,
    openReader: () =>
      Promise.resolve({
        async read(maxByteCount) {
          const { buffer, bytesRead } = await file.read({ buffer: new Uint8Array(maxByteCount) });
          return buffer.subarray(0, bytesRead);
        },
        close: () => file.close(),
      }),
  };
  const storage = await openStorage({ ...platform, files });
  if (storage.status === 'failed') throw new Error(`openStorage failed: failure=${storage.failure}`);
  return (await stageBackupFile(storage.context, 'cache/inspected.json')).counts;
}

async function runCommand([filePath]: string[]): Promise<void> {
  try {
    if (filePath === undefined) throw new UserFacingError('Usage: npm run --silent backup:inspect -- FILE');
    console.log(JSON.stringify(await inspectBackup(filePath)));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

void runCommand(process.argv.slice(2));

// Writes to the installation in argv[2] until processKill.test.ts kills it. Each output line is an acknowledgement.
import { writeSync } from 'node:fs';

import { replaceWithBackup } from '@/services/backup/replace';
import { stageBackupFile } from '@/services/backup/stageBackup';

import { openDiskInstallation } from '../fakes/diskPlatform';
import { createFaultInjector } from '../fakes/faultInjector';
import { createTestLibrary, saveTestRecord } from '../support/builders';

const MAX_SAVE_COUNT = 5000;
const STALLED_BATCH_NUMBER = 3;
const STANDARD_OUTPUT = 1;

const [directory, mode] = process.argv.slice(2);
const printLine = (line: string) => writeSync(STANDARD_OUTPUT, `${line}\n`);

async function saveRecords() {
  const { context } = await openDiskInstallation(directory);
  const library = await createTestLibrary(context, { fields: { Name: 'text', Photo: 'image' } });
  for (let index = 0; index < MAX_SAVE_COUNT; index += 1) {
    await saveTestRecord(context, library, { Name: `record ${index}`, Photo: [`photo ${index}`] });
    printLine(`record ${index}`);
  }
}

/** Stalls inside the restore's transaction, after its uncommitted pages have reached the disk. */
async function restoreBackup() {
  const faults = createFaultInjector();
  const { context, database } = await openDiskInstallation(directory, faults);
  database.exec('PRAGMA cache_size = 10');
  const backup = await stageBackupFile(context, 'document/backup.json');
  let batchCount = 0;
  faults.intercept(async ({ description }) => {
    if (!description.includes('INTO records') || ++batchCount < STALLED_BATCH_NUMBER) return;
    printLine('restoring');
    await new Promise((resolve) => setTimeout(resolve, 60_000));
  });
  await replaceWithBackup(context, backup);
}

void (mode === 'save' ? saveRecords() : restoreBackup());

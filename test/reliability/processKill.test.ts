import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { listLibraries } from '@/services/libraries';

import { openDiskInstallation } from '../fakes/diskPlatform';
import { createBackupText } from '../support/backups';
import { createTestContext, createTestLibrary, listLabelledValues } from '../support/builders';

let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fieldkeep-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

/** Sends SIGKILL after `lineCount` lines of output, and returns every line that the process printed. */
async function runWriterUntilKilled(mode: 'save' | 'restore', lineCount: number) {
  const script = path.join(__dirname, 'writerProcess.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', script, directory, mode], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines: string[] = [];
  createInterface(child.stdout).on('line', (line) => {
    if (lines.push(line) === lineCount) child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return lines;
}

async function reopenInstallation() {
  const { context, database } = await openDiskInstallation(directory);
  const summaries = await listLibraries(context);
  const values = await listLabelledValues(context, summaries[0].library.id);
  const integrity = database.get('PRAGMA integrity_check')?.integrity_check;
  database.close();
  return { libraryNames: summaries.map(({ library }) => library.name), values, integrity };
}

test.each([1, 40, 300])('every acknowledged save survives a kill after %d saves', async (saveCount) => {
  const acknowledgedNames = await runWriterUntilKilled('save', saveCount);

  const { values, integrity } = await reopenInstallation();

  const expectedValues = acknowledgedNames.map((name) => ({
    Name: name,
    Photo: [name.replace('record', 'photo')],
  }));
  expect(values.reverse().slice(0, expectedValues.length)).toEqual(expectedValues);
  expect(integrity).toBe('ok');
});

test('a kill during Replace leaves the previous data whole', async () => {
  const backupSource = await createTestContext();
  await createTestLibrary(backupSource, {
    name: 'Restored',
    records: Array.from({ length: 1200 }, () => ({ Name: 'restored' })),
  });
  const { context, database } = await openDiskInstallation(directory);
  const previousValues = [{ Photo: ['previous photo'] }];
  await createTestLibrary(context, { name: 'Previous', fields: { Photo: 'image' }, records: previousValues });
  await context.platform.files.write(
    'document/backup.json',
    Buffer.from(await createBackupText(backupSource)),
  );
  database.close();

  await runWriterUntilKilled('restore', 1);

  expect(await reopenInstallation()).toEqual({
    libraryNames: ['Previous'],
    values: previousValues,
    integrity: 'ok',
  });
});

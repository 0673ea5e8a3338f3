import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { ServiceContext } from '@/services/context';
import { listDeletedRecordKeys } from '@/services/deletedRecords';
import { listLibraries } from '@/services/libraries';
import { unlockLibrary } from '@/services/locks/unlock';
import { getViewState } from '@/services/viewStates';

import { openDiskInstallation } from '../fakes/diskPlatform';
import { restoreOnNewPhone } from '../support/backups';
import { listLabelledValues } from '../support/builders';

// Version 1 wrote these files. They never change, and every later release must read them whole.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version1');
const PASSWORD = 'version one';

const expectedValues = JSON.parse(fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'expected.json'), 'utf8'));

async function readValuesByLibraryName(context: ServiceContext) {
  const valuesByName: Record<string, unknown> = {};
  for (const { library, recordCount } of await listLibraries(context)) {
    if (recordCount === null) await unlockLibrary(context, library.id, PASSWORD);
    valuesByName[recordCount === null ? `${library.name} (locked)` : library.name] = await listLabelledValues(
      context,
      library.id,
    );
  }
  return valuesByName;
}

test('a version 1 backup restores every value, photo and lock', async () => {
  const context = await restoreOnNewPhone(
    fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8'),
  );

  expect(await readValuesByLibraryName(context)).toEqual(expectedValues);
});

describe('a version 1 database', () => {
  let directory: string;
  let installation: Awaited<ReturnType<typeof openDiskInstallation>>;
  let libraryId: string;

  beforeEach(async () => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fieldkeep-'));
    fs.cpSync(path.join(FIXTURE_DIRECTORY, 'installation'), directory, { recursive: true });
    installation = await openDiskInstallation(directory);
    libraryId = (await listLibraries(installation.context))[0].library.id;
  });

  afterEach(() => {
    installation.database.close();
    fs.rmSync(directory, { recursive: true });
  });

  test('keeps every value, photo and lock', async () => {
    expect(await readValuesByLibraryName(installation.context)).toEqual(expectedValues);
  });

  test('keeps its search text', async () => {
    expect(await listLabelledValues(installation.context, libraryId, { searchText: 'debito' })).toHaveLength(
      1,
    );
  });

  test('keeps its view state', async () => {
    const { filters } = await getViewState(installation.context, libraryId);

    expect(filters).toMatchObject([{ op: 'isAnyOf', value: ['Medium'] }]);
  });

  test('keeps its soft-deleted record', async () => {
    expect(await listDeletedRecordKeys(installation.context, libraryId)).toHaveLength(1);
  });
});

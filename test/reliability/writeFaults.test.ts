import { toLibraryForm } from '@/domain/libraryForm';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { duplicateRecords, setFieldValue } from '@/services/bulkEdits';
import {
  deleteRecords,
  listDeletedRecordKeys,
  purgeRecords,
  restoreRecords,
} from '@/services/deletedRecords';
import { duplicateLibrary } from '@/services/duplicateLibrary';
import { applyFieldChanges } from '@/services/fieldChanges';
import {
  deleteLibrary,
  listLibraries,
  renameLibrary,
  reorderLibraries,
  updateLibraryViews,
} from '@/services/libraries';
import { startUnlockSession } from '@/services/locks/lockSession';
import { changePassword, removePassword, setPassword } from '@/services/locks/passwords';
import { getSettings, updateSettings } from '@/services/settings';
import { getViewState, saveViewState } from '@/services/viewStates';

import { DISK_FULL_ERROR, type IoCall } from '../fakes/faultInjector';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  saveTestRecord,
  type TestContext,
} from '../support/builders';
import { importCsvLibrary, importCsvRecords } from '../support/csvFiles';

// Restores and first unlocks have the same test in test/services/backup.

async function createScenario() {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: 'text', Photo: 'image' },
    records: [
      { Name: 'deleted', Photo: ['a'] },
      { Name: '12', Photo: ['b'] },
    ],
  });
  const otherLibrary = await createTestLibrary(context, { name: 'Other' });
  const [record, deletedRecord] = await listRecords(context, library.id);
  await deleteRecords(context, library.id, [deletedRecord.key]);
  return {
    context,
    library,
    id: library.id,
    otherId: otherLibrary.id,
    record,
    deletedKey: deletedRecord.key,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const ACTIONS: Record<string, (scenario: Scenario) => Promise<unknown>> = {
  createLibrary: ({ context }) => createTestLibrary(context, { name: 'New' }),
  renameLibrary: ({ context, id }) => renameLibrary(context, id, 'Renamed'),
  reorderLibraries: ({ context, id, otherId }) => reorderLibraries(context, [otherId, id]),
  updateLibraryViews: ({ context, id }) => updateLibraryViews(context, id, { defaultView: 'imageList' }),
  duplicateLibrary: ({ context, id }) =>
    duplicateLibrary(context, id, { name: 'Copy', includesRecords: true }),
  deleteLibrary: ({ context, id }) => deleteLibrary(context, id),
  applyFieldChanges: ({ context, library }) => {
    const form = toLibraryForm(library);
    return applyFieldChanges(context, library.id, {
      ...form,
      fields: [{ ...form.fields[0], type: 'number' }],
    });
  },
  createRecord: ({ context, library }) => saveTestRecord(context, library, { Photo: ['c'] }),
  editRecord: ({ context, library, record }) => saveTestRecord(context, library, { Photo: ['c'] }, record.id),
  setFieldValue: ({ context, library, record }) =>
    setFieldValue(context, library.id, [record.key], { fieldId: library.fields[0].id, value: 'x' }),
  duplicateRecords: ({ context, id, record }) => duplicateRecords(context, id, [record.key]),
  deleteRecords: ({ context, id, record }) => deleteRecords(context, id, [record.key]),
  restoreRecords: ({ context, id, deletedKey }) => restoreRecords(context, id, [deletedKey]),
  purgeRecords: ({ context, id, deletedKey }) => purgeRecords(context, id, [deletedKey]),
  importLibrary: ({ context }) => importCsvLibrary(context, 'Name,Count\nPens,3\nClips,40'),
  importRecords: ({ context, id }) => importCsvRecords(context, id, 'Name\nPens\nClips'),
  saveViewState: ({ context, id }) => saveViewState(context, id, { ...DEFAULT_VIEW_STATE, graphRange: 'y1' }),
  updateSettings: ({ context }) => updateSettings(context, { themePreference: 'moss' }),
  setPassword: ({ context, id }) => setPassword(context, id, 'abcd'),
  changePassword: ({ context, id }) => changePassword(context, id, 'abcd', 'efgh'),
  removePassword: ({ context, id }) => removePassword(context, id, 'abcd'),
};

const PASSWORD_ACTIONS = ['changePassword', 'removePassword'];

const FAULTS: Record<string, (call: IoCall, callIndex: number, faultIndex: number) => boolean> = {
  'one call fails': (_call, callIndex, faultIndex) => callIndex === faultIndex,
  'the disk stays full': ({ description }, callIndex, faultIndex) =>
    callIndex >= faultIndex &&
    /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT|write |openWriter )/.test(description),
};

/** Restarts the app, and returns its stored data without generated ids. */
async function readStateAfterRestart({ platform }: TestContext, initialLockHash: string | null) {
  const context = await createTestContext(platform);
  const libraries = [];
  for (const { library } of await listLibraries(context)) {
    startUnlockSession(context, library.id);
    libraries.push({
      name: library.name,
      defaultView: library.defaultView,
      hasInitialLock: library.lockHash === initialLockHash,
      hasBackupKey: (await context.repository.read((tables) => tables.backupKeys.get(library.id))) !== null,
      values: await listLabelledValues(context, library.id),
      deletedCount: (await listDeletedRecordKeys(context, library.id)).length,
      viewState: await getViewState(context, library.id),
    });
  }
  return {
    libraries,
    theme: (await getSettings(context)).themePreference,
    fileCount: platform.files.contents.size,
  };
}

async function runWithFault(actionName: string, shouldFail: (call: IoCall, callIndex: number) => boolean) {
  const scenario = await createScenario();
  const { context, id } = scenario;
  if (PASSWORD_ACTIONS.includes(actionName)) await setPassword(context, id, 'abcd');
  const [{ library }] = await listLibraries(context);
  const previousState = await readStateAfterRestart(context, library.lockHash);

  let callCount = 0;
  context.platform.faults.intercept((call) => {
    if (shouldFail(call, callCount++)) throw DISK_FULL_ERROR;
  });
  const [{ status }] = await Promise.allSettled([ACTIONS[actionName](scenario)]);
  context.platform.faults.clear();
  return {
    callCount,
    previousState,
    isAcknowledged: status === 'fulfilled',
    state: await readStateAfterRestart(context, library.lockHash),
  };
}

describe.each(Object.keys(ACTIONS))('%s', (actionName) => {
  test.each(Object.keys(FAULTS))(
    'is applied whole or not at all when %s, at every call',
    async (faultName) => {
      const success = await runWithFault(actionName, () => false);
      expect(success.state).not.toEqual(success.previousState);

      for (let faultIndex = 0; faultIndex < success.callCount; faultIndex += 1) {
        const run = await runWithFault(actionName, (call, callIndex) =>
          FAULTS[faultName](call, callIndex, faultIndex),
        );
        expect({ faultIndex, ...run.state }).toEqual({
          faultIndex,
          ...(run.isAcknowledged ? success.state : run.previousState),
        });
      }
    },
  );
});

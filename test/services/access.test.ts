import { LibraryLockedError } from '@/domain/errors';
import { ALL_RECORDS } from '@/domain/filters';
import { UNLOCK_DURATION_MS } from '@/domain/lockState';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { duplicateRecords, setFieldValue } from '@/services/bulkEdits';
import {
  deleteRecords,
  listDeletedRecordKeys,
  purgeRecords,
  restoreRecords,
} from '@/services/deletedRecords';
import { getLibrarySchema, listLibraries, updateLibraryViews } from '@/services/libraries';
import { startUnlockSession } from '@/services/locks/lockSession';
import { queryRecords } from '@/services/recordGroups';
import { countRecords, getRecord, getRecordsByKeys } from '@/services/recordQueries';
import { saveRecord } from '@/services/records';
import { getViewState, saveViewState } from '@/services/viewStates';

import { createTestContext, createTestLibrary, listRecords, type TestContext } from '../support/builders';

let context: TestContext;
let id: string;

beforeAll(async () => {
  context = await createTestContext();
  ({ id } = await createTestLibrary(context, { records: [{ Name: 'Private' }], password: 'abcd' }));
});

test.each(
  Object.entries({
    getLibrarySchema: () => getLibrarySchema(context, id),
    updateLibraryViews: () => updateLibraryViews(context, id, {}),
    getViewState: () => getViewState(context, id),
    saveViewState: () => saveViewState(context, id, DEFAULT_VIEW_STATE),
    countRecords: () => countRecords(context, id, ALL_RECORDS),
    queryRecords: () => queryRecords(context, id, { ...ALL_RECORDS, ...DEFAULT_VIEW_STATE }, null),
    getRecord: () => getRecord(context, id, 'record'),
    getRecordsByKeys: () => getRecordsByKeys(context, id, []),
    saveRecord: () => saveRecord(context, id, { id: 'record', values: {} }),
    setFieldValue: () => setFieldValue(context, id, [], { fieldId: 'field', value: 1 }),
    duplicateRecords: () => duplicateRecords(context, id, []),
    deleteRecords: () => deleteRecords(context, id, []),
    restoreRecords: () => restoreRecords(context, id, []),
    purgeRecords: () => purgeRecords(context, id, []),
    listDeletedRecordKeys: () => listDeletedRecordKeys(context, id),
  }),
)('%s rejects a locked library', async (_name, callService) => {
  await expect(callService()).rejects.toThrow(LibraryLockedError);
});

test('listLibraries hides the record count of a locked library', async () => {
  const [summary] = await listLibraries(context);

  expect(summary.recordCount).toBeNull();
});

test('an expired session is locked before any timer fires', async () => {
  startUnlockSession(context, id);

  context.platform.clock.shiftWallClock(UNLOCK_DURATION_MS);

  await expect(listRecords(context, id)).rejects.toThrow(LibraryLockedError);
});

test("another library cannot read a locked library's record by key", async () => {
  startUnlockSession(context, id);
  const [record] = await listRecords(context, id);
  context.platform.clock.advance(UNLOCK_DURATION_MS);
  const otherLibrary = await createTestLibrary(context);

  expect(await getRecordsByKeys(context, otherLibrary.id, [record.key])).toEqual([]);
});

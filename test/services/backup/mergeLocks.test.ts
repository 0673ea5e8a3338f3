import { LibraryLockedError } from '@/domain/errors';
import { mergeBackup, previewMerge } from '@/services/backup/merge';
import { addMergePassword, getMissingPasswordSide, grantMerge } from '@/services/backup/mergePasswords';
import { getLibrary } from '@/services/libraries';
import { getLockState } from '@/services/locks/lockSession';
import { changePassword, removePassword, setPassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';

import {
  createBackupText,
  grantAllMerges,
  mergeContents,
  readStorage,
  restoreOnNewPhone,
  stageContents,
} from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  saveTestRecord,
  type TestContext,
  type TestLibrary,
} from '../../support/builders';

const BOTH_RECORDS = [{ Name: 'From the file' }, { Name: 'Shared' }];

let phone: TestContext;
let otherPhone: TestContext;
let library: TestLibrary;

// Both phones hold the library under the password "abcd". The other phone has it unlocked, with one more record.
beforeEach(async () => {
  otherPhone = await createTestContext();
  library = await createTestLibrary(otherPhone, { records: [{ Name: 'Shared' }], password: 'abcd' });
  phone = await restoreOnNewPhone(await createBackupText(otherPhone));
  await unlockLibrary(otherPhone, library.id, 'abcd');
  await saveTestRecord(otherPhone, library, { Name: 'From the file' });
});

async function mergeOtherPhone(passwords: string[]) {
  return mergeContents(phone, await createBackupText(otherPhone), passwords);
}

async function getPasswordRequest() {
  const backup = await stageContents(phone, await createBackupText(otherPhone));
  return (await previewMerge(phone, backup)).passwordRequests[0];
}

async function unlockAndListValues(context: TestContext, password: string) {
  await unlockLibrary(context, library.id, password);
  return listLabelledValues(context, library.id);
}

test('adds a locked library that the phone lacks without its password', async () => {
  phone = await createTestContext();

  await mergeOtherPhone([]);

  expect(await unlockAndListValues(phone, 'abcd')).toEqual(BOTH_RECORDS);
});

test('changes nothing locked without its password, even while it is unlocked', async () => {
  await unlockLibrary(phone, library.id, 'abcd');
  const storage = readStorage(phone);

  await mergeOtherPhone([]);

  expect(readStorage(phone)).toEqual(storage);
});

test('names a skipped library and counts none of its records', async () => {
  expect(await mergeOtherPhone([])).toMatchObject({
    counts: { added: 0, updated: 0, unchanged: 0 },
    skippedLibraries: [{ library: { name: 'Items' }, reason: 'password' }],
  });
});

test('merges into a library whose own chunks are still pending', async () => {
  await mergeOtherPhone(['abcd']);

  expect(await unlockAndListValues(phone, 'abcd')).toEqual(BOTH_RECORDS);
});

test('leaves the library locked', async () => {
  await unlockLibrary(phone, library.id, 'abcd');

  await mergeOtherPhone(['abcd']);

  await expect(listRecords(phone, library.id)).rejects.toThrow(LibraryLockedError);
});

test('leaves no decrypted rows staged', async () => {
  await mergeOtherPhone(['abcd']);

  expect(readStorage(phone).rows).toMatchObject({ staging_areas: [], staged_records: [] });
});

test('asks once for one password under two salts', async () => {
  await changePassword(otherPhone, library.id, 'abcd', 'abcd');

  const request = await addMergePassword(phone, await getPasswordRequest(), 'abcd');

  expect(getMissingPasswordSide(request)).toBeNull();
});

test('refuses a grant while the password of the file is missing', async () => {
  await changePassword(otherPhone, library.id, 'abcd', 'efgh');

  const request = await addMergePassword(phone, await getPasswordRequest(), 'abcd');

  await expect(grantMerge(phone, request)).rejects.toThrow('side=file');
});

test('counts a wrong password with the failures of Unlock', async () => {
  await expect(addMergePassword(phone, await getPasswordRequest(), 'wxyz')).rejects.toThrow('Wrong password');

  expect(getLockState(phone, library.id).failedAttempts).toBe(1);
});

test('keeps the lock of the phone when a newer file has another', async () => {
  await changePassword(otherPhone, library.id, 'abcd', 'efgh');

  await mergeOtherPhone(['abcd', 'efgh']);

  expect(await unlockAndListValues(phone, 'abcd')).toEqual(BOTH_RECORDS);
});

test('keeps the lock of the phone when a newer file has none', async () => {
  const { lockHash } = await getLibrary(phone, library.id);
  await removePassword(otherPhone, library.id, 'abcd');

  await mergeOtherPhone(['abcd']);

  expect(await getLibrary(phone, library.id)).toMatchObject({ lockHash });
});

test('gives a library without a password the lock and the key of the file', async () => {
  await unlockLibrary(phone, library.id, 'abcd');
  await removePassword(phone, library.id, 'abcd');

  await mergeOtherPhone(['abcd']);

  const newPhone = await restoreOnNewPhone(await createBackupText(phone));
  expect(await unlockAndListValues(newPhone, 'abcd')).toEqual(BOTH_RECORDS);
});

test('ignores a grant that predates the lock of the phone', async () => {
  await unlockLibrary(phone, library.id, 'abcd');
  await removePassword(phone, library.id, 'abcd');
  const backup = await stageContents(phone, await createBackupText(otherPhone));
  const grants = await grantAllMerges(phone, backup, ['abcd']);
  await setPassword(phone, library.id, 'efgh');

  expect((await mergeBackup(phone, backup, grants)).skippedLibraries).toMatchObject([{ reason: 'password' }]);
});

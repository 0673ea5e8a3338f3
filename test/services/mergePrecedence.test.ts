import { toLibraryForm } from '@/domain/libraryForm';
import { applyFieldChanges } from '@/services/fieldChanges';
import { getLibrarySchema, renameLibrary, updateLibraryViews } from '@/services/libraries';
import { setPassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';

import { createBackupText, mergeContents, restoreOnNewPhone } from '../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  saveTestRecord,
  type TestContext,
  type TestLibrary,
} from '../support/builders';
import { editFields } from '../support/libraryForms';

const RECORD_ID = 'record';
const HOUR_MS = 3_600_000;

let stalePhone: TestContext;
let library: TestLibrary;
/** From another phone, on which Size became a text field with the value "Large". */
let newerBackupText: string;

beforeEach(async () => {
  const otherPhone = await createTestContext();
  library = await createTestLibrary(otherPhone, { name: 'Shirts', fields: { Size: 'number' } });
  await saveTestRecord(otherPhone, library, { Size: 42 }, RECORD_ID);
  stalePhone = await restoreOnNewPhone(await createBackupText(otherPhone));

  otherPhone.platform.clock.advance(HOUR_MS);
  await applyFieldChanges(otherPhone, library.id, editFields(library, { Size: { type: 'text' } }));
  await saveTestRecord(otherPhone, library, { Size: 'Large' }, RECORD_ID);
  newerBackupText = await createBackupText(otherPhone);
  stalePhone.platform.clock.advance(2 * HOUR_MS);
});

test.each<[string, () => Promise<unknown>]>([
  ['saving an unchanged record', () => saveTestRecord(stalePhone, library, { Size: 42 }, RECORD_ID)],
  ['saving unchanged fields', () => applyFieldChanges(stalePhone, library.id, toLibraryForm(library))],
  ['saving an unchanged name', () => renameLibrary(stalePhone, library.id, 'Shirts')],
  ['changing a view setting', () => updateLibraryViews(stalePhone, library.id, { defaultView: 'imageList' })],
])('%s does not make a stale copy win a merge', async (_description, runAction) => {
  await runAction();

  await mergeContents(stalePhone, newerBackupText);

  expect(await listLabelledValues(stalePhone, library.id)).toEqual([{ Size: 'Large' }]);
});

test('setting a password does not make a stale copy win a merge', async () => {
  await setPassword(stalePhone, library.id, 'abcd');

  await mergeContents(stalePhone, newerBackupText, ['abcd']);

  await unlockLibrary(stalePhone, library.id, 'abcd');
  expect(await listLabelledValues(stalePhone, library.id)).toEqual([{ Size: 'Large' }]);
});

test('a later field change wins a merge', async () => {
  await applyFieldChanges(stalePhone, library.id, editFields(library, { Size: { label: 'Chest' } }));

  await mergeContents(stalePhone, newerBackupText);

  const { fields } = await getLibrarySchema(stalePhone, library.id);
  expect(fields.map((field) => field.label)).toEqual(['Chest']);
});

test('a later rename wins a merge', async () => {
  await renameLibrary(stalePhone, library.id, 'Tops');

  await mergeContents(stalePhone, newerBackupText);

  expect((await getLibrarySchema(stalePhone, library.id)).library.name).toBe('Tops');
});

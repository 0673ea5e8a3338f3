import { MAX_FIELD_COUNT, MAX_PHOTOS_PER_FIELD, MAX_VALUE_LENGTH } from '@/constants/limits';
import { applyFieldChanges } from '@/services/fieldChanges';
import { unlockLibrary } from '@/services/locks/unlock';

import { createBackupText, restoreOnNewPhone } from '../../support/backups';
import { createTestContext, createTestLibrary, listLabelledValues } from '../../support/builders';
import { editFields } from '../../support/libraryForms';

type LibraryOptions = NonNullable<Parameters<typeof createTestLibrary>[1]>;

const CONTROL_TEXT = 'a\0b\ud83d "\\\u2028z';
const LABELS = Array.from({ length: MAX_FIELD_COUNT }, (_label, index) => `Field ${index}`);

const LIBRARIES: Record<string, LibraryOptions> = {
  'NUL and a lone surrogate in a name, label, option and value': {
    name: CONTROL_TEXT,
    fields: { [CONTROL_TEXT]: { type: 'multiChoice', options: [CONTROL_TEXT] }, Secret: 'secret' },
    records: [{ [CONTROL_TEXT]: [CONTROL_TEXT], Secret: CONTROL_TEXT }],
  },
  'a name and a label of the maximum number of emoji': {
    name: '🐈'.repeat(60),
    fields: { ['🐈'.repeat(40)]: 'text' },
    records: [{ ['🐈'.repeat(40)]: '🐈'.repeat(MAX_VALUE_LENGTH) }],
  },
  'the maximum number of values of the maximum length': {
    fields: Object.fromEntries(LABELS.map((label) => [label, 'longText'])),
    records: [Object.fromEntries(LABELS.map((label) => [label, '"'.repeat(MAX_VALUE_LENGTH)]))],
  },
  'the maximum number of photos in a field': {
    fields: { Photos: 'image' },
    records: [{ Photos: Array.from({ length: MAX_PHOTOS_PER_FIELD }, (_photo, index) => `photo ${index}`) }],
  },
  'the first and last years': {
    fields: { Day: 'date', Time: 'dateTime' },
    records: [
      { Day: '0001-01-01', Time: '0001-01-01T00:00:00+14:00' },
      { Day: '9999-12-31', Time: '9999-12-31T23:59:59-12:00' },
    ],
  },
};

describe.each([
  ['plain', undefined],
  ['encrypted', 'abcd'],
])('a %s library', (_form, password) => {
  test.each(Object.entries(LIBRARIES))('restores with %s', async (_description, options) => {
    const context = await createTestContext();
    const library = await createTestLibrary(context, { ...options, password });

    const newPhone = await restoreOnNewPhone(await createBackupText(context));

    if (password) await unlockLibrary(newPhone, library.id, password);
    expect((await listLabelledValues(newPhone, library.id)).reverse()).toEqual(options.records);
  });
});

test('restores a record whose required field was cleared by a type change', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: { required: true } },
    records: [{ Name: 'abc' }],
  });
  await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'number' } }));

  const newPhone = await restoreOnNewPhone(await createBackupText(context));

  expect(await listLabelledValues(newPhone, library.id)).toEqual([{}]);
});

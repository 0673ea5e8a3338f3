import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { mergeBackup, previewMerge } from '@/services/backup/merge';
import { deleteRecords } from '@/services/deletedRecords';
import { getLibrary, getLibrarySchema, listLibraries } from '@/services/libraries';
import { getViewState, saveViewState } from '@/services/viewStates';
import type { Field } from '@/types/field';
import type { RecordDraft, RecordValues } from '@/types/record';

import {
  type BackupFile,
  createBackupFile,
  mergeContents,
  readStorage,
  stageContents,
} from '../../support/backups';
import {
  buildField,
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  saveTestRecord,
  type TestContext,
  type TestLibrary,
} from '../../support/builders';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2030-01-01T00:00:00.000Z';

let context: TestContext;
let library: TestLibrary;
/** A backup of `library`, which each test edits into the state of another phone. */
let file: BackupFile;

async function arrangeLibrary(options: Parameters<typeof createTestLibrary>[1]) {
  context = await createTestContext();
  library = await createTestLibrary(context, options);
  file = await createBackupFile(context);
}

function editFileRecord(label: string, value: RecordValues[string], updatedAt = file.records[0].updatedAt) {
  file.records[0].values[library.getField(label).id] = value;
  file.records[0].updatedAt = updatedAt;
}

/** Also makes the file's library the newer one. */
function redefineFileField(label: string, changes: Partial<Field>) {
  Object.assign(
    file.fields.find((field) => field.label === label)!,
    changes,
  );
  file.libraries[0].updatedAt = LATER;
}

function addFileField(id: string, label: string) {
  file.fields.push(buildField('text', { id, label, libraryId: library.id, position: file.fields.length }));
}

async function mergeAndListValues() {
  await mergeContents(context, file);
  return listLabelledValues(context, library.id);
}

async function mergeAndListFields() {
  await mergeContents(context, file);
  return (await getLibrarySchema(context, library.id)).fields;
}

describe('records', () => {
  beforeEach(() => arrangeLibrary({ records: [{ Name: 'Phone' }] }));

  test.each([
    ['a newer file copy', LATER, 'File'],
    ['a newer phone copy', EARLIER, 'Phone'],
    ['the phone copy in a tie', undefined, 'Phone'],
  ])('keeps %s', async (_name, updatedAt, expectedName) => {
    editFileRecord('Name', 'File', updatedAt);

    expect(await mergeAndListValues()).toEqual([{ Name: expectedName }]);
  });

  test('keeps a record that only the phone has', async () => {
    await saveTestRecord(context, library, { Name: 'Added later' });

    expect(await mergeAndListValues()).toEqual([{ Name: 'Added later' }, { Name: 'Phone' }]);
  });

  test('brings back a soft-deleted record with its newer values', async () => {
    const [{ id, key }] = await listRecords(context, library.id);
    await saveTestRecord(context, library, { Name: 'Edited, then deleted' }, id);
    await deleteRecords(context, library.id, [key]);

    expect(await mergeAndListValues()).toEqual([{ Name: 'Edited, then deleted' }]);
  });

  test('previews added, updated and unchanged records', async () => {
    await saveTestRecord(context, library, { Name: 'Second' });
    file = await createBackupFile(context);
    editFileRecord('Name', 'File', LATER);
    file.records.push({ ...file.records[0], id: 'new-1' }, { ...file.records[0], id: 'new-2' });

    const { counts } = await previewMerge(context, await stageContents(context, file));

    expect(counts).toMatchObject({ added: 2, updated: 1, unchanged: 1 });
  });

  test('writes nothing during a preview', async () => {
    editFileRecord('Name', 'File', LATER);
    const backup = await stageContents(context, file);
    const storage = readStorage(context);

    await previewMerge(context, backup);

    expect(readStorage(context)).toEqual(storage);
  });
});

describe('libraries', () => {
  beforeEach(() => arrangeLibrary({ records: [{ Name: 'Phone' }] }));

  test('appends a library that only the file has', async () => {
    const otherPhone = await createTestContext();
    await createTestLibrary(otherPhone, { name: 'Own' });

    await mergeContents(otherPhone, file);

    expect(await listLibraries(otherPhone)).toMatchObject([
      { library: { name: 'Own' } },
      { library: { name: 'Items' }, recordCount: 1 },
    ]);
  });

  test.each([
    [LATER, 'Renamed'],
    [EARLIER, 'Items'],
  ])('with a file copy from %s takes the name %s', async (updatedAt, expectedName) => {
    Object.assign(file.libraries[0], { name: 'Renamed', updatedAt });

    await mergeContents(context, file);

    expect((await getLibrary(context, library.id)).name).toBe(expectedName);
  });

  test('skips and names a library that would pass 50 fields', async () => {
    file.fields = [];
    file.records = [];
    for (let index = 0; index < 50; index += 1) addFileField(`field-${index}`, `Field ${index}`);

    const { skippedLibraries } = await mergeContents(context, file);

    expect(skippedLibraries).toMatchObject([{ library: { name: 'Items' }, reason: 'tooManyFields' }]);
  });
});

describe('fields', () => {
  test('adds " (2)" to a clashing label within the length limit', async () => {
    await arrangeLibrary({ fields: { ['x'.repeat(40)]: 'text' } });
    file.fields[0].id = 'other';

    const fields = await mergeAndListFields();

    expect(fields.map((field) => field.label)).toEqual(['x'.repeat(40), `${'x'.repeat(36)} (2)`]);
  });

  test('gives the winning record the values of fields that its schema lacks', async () => {
    await arrangeLibrary({ records: [{ Name: 'Phone' }] });
    addFileField('extra', 'Extra');
    editFileRecord('Name', 'File', EARLIER);
    file.records[0].values.extra = 'From the file';

    expect(await mergeAndListValues()).toEqual([{ Name: 'Phone', Extra: 'From the file' }]);
  });

  test('does not refill a value that the winning record cleared', async () => {
    await arrangeLibrary({ fields: { Name: 'text', Notes: 'text' }, records: [{ Name: 'A', Notes: 'Old' }] });
    editFileRecord('Notes', '', LATER);

    expect(await mergeAndListValues()).toEqual([{ Name: 'A' }]);
  });

  test('converts the values of records that only the phone has', async () => {
    await arrangeLibrary({ records: [{ Name: '12' }, { Name: 'abc' }] });
    redefineFileField('Name', { type: 'number' });
    file.records = [];

    expect(await mergeAndListValues()).toEqual([{}, { Name: 12 }]);
  });

  test("takes the file's value on a tie when conversion would clear the phone's", async () => {
    await arrangeLibrary({ records: [{ Name: 'thai food' }] });
    redefineFileField('Name', { type: 'singleChoice', options: ['Thai'] });
    editFileRecord('Name', 'Thai');

    expect(await mergeAndListValues()).toEqual([{ Name: 'Thai' }]);
  });

  test('previews converted and cleared values', async () => {
    await arrangeLibrary({ records: [{ Name: '12' }, { Name: '13' }, { Name: 'abc' }] });
    redefineFileField('Name', { type: 'number' });
    file.records = [];

    const { counts } = await previewMerge(context, await stageContents(context, file));

    expect(counts).toMatchObject({ convertedValues: 2, clearedValues: 1 });
  });

  test('removes the values of a field that becomes a secret from search', async () => {
    await arrangeLibrary({ records: [{ Name: 'hunter2' }] });
    redefineFileField('Name', { type: 'secret' });

    await mergeContents(context, file);

    expect(await listRecords(context, library.id, { searchText: 'hunter2' })).toEqual([]);
  });

  test('previews a secret field that takes a visible type', async () => {
    await arrangeLibrary({ fields: { PIN: 'secret' } });
    redefineFileField('PIN', { type: 'text' });

    const { revealingLibraries } = await previewMerge(context, await stageContents(context, file));

    expect(revealingLibraries).toMatchObject([{ id: library.id }]);
  });

  test('keeps only those removed options that are in use', async () => {
    const Size = { type: 'singleChoice' as const, options: ['Used', 'Unused'] };
    await arrangeLibrary({ fields: { Size }, records: [{ Size: 'Used' }] });
    redefineFileField('Size', { options: ['New'] });
    file.records = [];

    expect(await mergeAndListFields()).toMatchObject([{ options: ['New', 'Used'] }]);
  });

  test('skips a library whose options in use would pass 500', async () => {
    await arrangeLibrary({
      fields: { Size: { type: 'singleChoice', options: ['Used'] } },
      records: [{ Size: 'Used' }],
    });
    redefineFileField('Size', { options: Array.from({ length: 500 }, (_item, index) => `Option ${index}`) });
    file.records = [];

    expect((await mergeContents(context, file)).skippedLibraries).toMatchObject([
      { reason: 'tooManyOptions' },
    ]);
  });

  test('drops a stored filter on a field that changes type', async () => {
    await arrangeLibrary({});
    const filter = { fieldId: library.fields[0].id, op: 'contains', value: 'a' } as const;
    await saveViewState(context, library.id, { ...DEFAULT_VIEW_STATE, filters: [filter] });
    redefineFileField('Name', { type: 'secret' });

    await mergeContents(context, file);

    expect((await getViewState(context, library.id)).filters).toEqual([]);
  });
});

describe('photos', () => {
  beforeEach(async () => {
    await arrangeLibrary({ fields: { Photos: 'image' }, records: [{ Photos: ['in the file'] }] });
    await saveTestRecord(context, library, { Photos: ['on the phone'] }, file.records[0].id);
  });

  test.each([
    [LATER, 'in the file'],
    [EARLIER, 'on the phone'],
  ])('with a file copy from %s keeps only the photo %s', async (updatedAt, expectedContents) => {
    file.records[0].updatedAt = updatedAt;

    expect(await mergeAndListValues()).toEqual([{ Photos: [expectedContents] }]);
    expect(context.platform.files.contents.size).toBe(1);
  });
});

describe('drafts', () => {
  async function mergeWithDraft(values: RecordValues) {
    const recordId = (await listRecords(context, library.id))[0].id;
    const draft: RecordDraft = { libraryId: library.id, recordId, values, invalidInputs: {}, newPhotos: [] };
    await context.repository.write((tables) => tables.drafts.save(draft));
    await mergeContents(context, file);
    return (await context.repository.read((tables) => tables.drafts.list(library.id)))[0].values;
  }

  test('converts a draft to the merged field types', async () => {
    await arrangeLibrary({ records: [{ Name: '1' }] });
    redefineFileField('Name', { type: 'number' });
    editFileRecord('Name', 1);

    expect(await mergeWithDraft({ [library.fields[0].id]: '42' })).toEqual({ [library.fields[0].id]: 42 });
  });

  test('gives a draft the merged values of added fields', async () => {
    await arrangeLibrary({ records: [{ Name: 'Phone' }] });
    addFileField('extra', 'Extra');
    file.records[0].values.extra = 'From the file';

    expect(await mergeWithDraft({})).toEqual({ extra: 'From the file' });
  });

  test('removes a photo that the merged record has lost from its draft', async () => {
    await arrangeLibrary({ fields: { Photos: 'image' }, records: [{ Photos: ['removed'] }] });
    const draftValues = { ...file.records[0].values };
    editFileRecord('Photos', [], LATER);
    file.attachments = [];

    expect(await mergeWithDraft(draftValues)).toEqual({});
  });
});

test('merging a file twice changes nothing', async () => {
  await arrangeLibrary({
    fields: { Name: 'text', Size: { type: 'singleChoice', options: ['A', 'B'] }, Photos: 'image' },
    records: [{ Name: '7', Size: 'A', Photos: ['photo'] }],
  });
  await saveTestRecord(context, library, { Name: 'abc', Size: 'B' });
  redefineFileField('Name', { type: 'number' });
  redefineFileField('Size', { options: ['A'] });
  editFileRecord('Name', 8, LATER);
  addFileField('extra', 'Extra');
  await mergeContents(context, file);
  const storage = readStorage(context);

  await mergeBackup(context, await stageContents(context, file));

  expect(readStorage(context)).toEqual(storage);
});

import { LibraryLockedError, TaskCancelledError } from '@/domain/errors';
import { BLANK_FIELD, toEditedField } from '@/domain/libraryForm';
import type { EditorDraft } from '@/domain/recordDraft';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { deleteRecords, restoreRecords } from '@/services/deletedRecords';
import { applyFieldChanges } from '@/services/fieldChanges';
import { getLibrarySchema } from '@/services/libraries';
import { saveViewState } from '@/services/viewStates';
import type { Filter } from '@/types/viewState';

import {
  createTestContext,
  createTestLibrary,
  createTestPhoto,
  listLabelledValues,
  listRecords,
  type TestContext,
} from '../support/builders';
import { buildOptions, editFields } from '../support/libraryForms';

const SIZE_FIELD = { type: 'singleChoice' as const, options: ['Small', 'Large'] };
const SWAPPED_OPTIONS = buildOptions({ Large: 'Small', Small: 'Large' });

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const saveFilter = (libraryId: string, filter: Filter) =>
  saveViewState(context, libraryId, { ...DEFAULT_VIEW_STATE, filters: [filter] });
const getStoredFilters = async (libraryId: string) =>
  (await context.repository.read((tables) => tables.viewStates.get(libraryId)))?.filters;
const saveDraft = (libraryId: string, draft: Partial<EditorDraft>) =>
  context.repository.write((tables) =>
    tables.drafts.save({ libraryId, recordId: null, values: {}, invalidInputs: {}, newPhotos: [], ...draft }),
  );
const getDraft = async (libraryId: string) =>
  (await context.repository.read((tables) => tables.drafts.list(libraryId)))[0];
const listPhotoFiles = () => context.platform.files.list(context.photoDirectory);

describe('records', () => {
  test('converts values, and clears those that do not fit', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'abc' }, { Name: '12' }] });

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'number' } }));

    expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 12 }, {}]);
  });

  test('removes the values of a removed field', async () => {
    const library = await createTestLibrary(context, {
      fields: { Name: 'text', Note: 'text' },
      records: [{ Name: 'Lamp', Note: 'Brass' }],
    });

    await applyFieldChanges(context, library.id, editFields(library, { Note: null }));

    const [record] = await listRecords(context, library.id);
    expect(record?.values).toEqual({ [library.getField('Name').id]: 'Lamp' });
  });

  test('leaves Record.updatedAt unchanged', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: '12' }] });
    const [recordBefore] = await listRecords(context, library.id);
    context.platform.clock.advance(60_000);

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'number' } }));

    const [recordAfter] = await listRecords(context, library.id);
    expect(recordAfter?.updatedAt).toBe(recordBefore?.updatedAt);
  });

  test('converts a soft-deleted record', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: '12' }] });
    const keys = (await listRecords(context, library.id)).map((record) => record.key);
    await deleteRecords(context, library.id, keys);

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'number' } }));

    await restoreRecords(context, library.id, keys);
    expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 12 }]);
  });

  test('writes no record for a change of label, order, required, option order or an added field', async () => {
    const library = await createTestLibrary(context, {
      fields: { Name: 'text', Size: SIZE_FIELD },
      records: [{ Name: 'Lamp', Size: 'Small' }],
    });
    const form = editFields(library, {
      Name: { label: 'Title', required: true },
      Size: { options: buildOptions({ Large: 'Large', Huge: null, Small: 'Small' }) },
    });
    const addedField = toEditedField('added', { ...BLANK_FIELD, label: 'Note' });
    context.platform.faults.failMatching(/(INTO|UPDATE) records/);

    await applyFieldChanges(context, library.id, { ...form, fields: [...form.fields, addedField].reverse() });

    expect(await listLabelledValues(context, library.id)).toEqual([{ Title: 'Lamp', Size: 'Small' }]);
  });

  test('deletes the photos of a removed image field, and no others', async () => {
    const library = await createTestLibrary(context, {
      fields: { Front: 'image', Back: 'image' },
      records: [{ Front: ['front'], Back: ['back'] }],
    });

    await applyFieldChanges(context, library.id, editFields(library, { Back: null }));

    expect(await listLabelledValues(context, library.id)).toEqual([{ Front: ['front'] }]);
    expect(await listPhotoFiles()).toHaveLength(1);
  });
});

describe('options', () => {
  test.each([
    ['follows a rename', { Tiny: 'Small', Large: 'Large' }, ['Large', 'Tiny']],
    ['follows a swap', { Large: 'Small', Small: 'Large' }, ['Small', 'Large']],
    ['clears a removed option whose name another option takes', { Small: 'Large' }, ['Small', undefined]],
    ['keeps an option that is removed and added again', { Large: 'Large', small: null }, ['Large', 'small']],
    [
      'prefers a rename to an added option of the old name',
      { Small: null, Tiny: 'Small' },
      [undefined, 'Tiny'],
    ],
  ])('%s', async (_description, sourceNames, expected) => {
    const library = await createTestLibrary(context, {
      fields: { Size: SIZE_FIELD },
      records: [{ Size: 'Small' }, { Size: 'Large' }],
    });

    await applyFieldChanges(
      context,
      library.id,
      editFields(library, { Size: { options: buildOptions(sourceNames) } }),
    );

    expect((await listLabelledValues(context, library.id)).map((values) => values.Size)).toEqual(expected);
  });

  test('a renamed suggestion takes the text values that it came from', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'NYC' }] });
    const options = buildOptions({ 'New York': 'nyc' });

    await applyFieldChanges(
      context,
      library.id,
      editFields(library, { Name: { type: 'singleChoice', options } }),
    );

    expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'New York' }]);
  });

  test('a filter follows a swap', async () => {
    const library = await createTestLibrary(context, { fields: { Size: SIZE_FIELD } });
    const fieldId = library.getField('Size').id;
    await saveFilter(library.id, { fieldId, op: 'isAnyOf', value: ['Small'] });

    await applyFieldChanges(context, library.id, editFields(library, { Size: { options: SWAPPED_OPTIONS } }));

    expect(await getStoredFilters(library.id)).toEqual([{ fieldId, op: 'isAnyOf', value: ['Large'] }]);
  });
});

describe('secrets', () => {
  test('a value that becomes a secret leaves the search text', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'hunter2' }] });

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'secret' } }));

    expect(await listRecords(context, library.id, { searchText: 'hunter' })).toEqual([]);
  });

  test('a value that stops being a secret enters the search text', async () => {
    const library = await createTestLibrary(context, {
      fields: { Code: 'secret' },
      records: [{ Code: 'hunter2' }],
    });

    await applyFieldChanges(context, library.id, editFields(library, { Code: { type: 'text' } }));

    expect(await listRecords(context, library.id, { searchText: 'hunter' })).toHaveLength(1);
  });

  test('a stored filter on a field that becomes a secret is deleted', async () => {
    const library = await createTestLibrary(context);
    await saveFilter(library.id, { fieldId: library.getField('Name').id, op: 'equals', value: 'hunter2' });

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'secret' } }));

    expect(await getStoredFilters(library.id)).toEqual([]);
  });
});

describe('drafts', () => {
  test('converts the values of a draft', async () => {
    const library = await createTestLibrary(context);
    const fieldId = library.getField('Name').id;
    await saveDraft(library.id, { values: { [fieldId]: '12' } });

    await applyFieldChanges(context, library.id, editFields(library, { Name: { type: 'number' } }));

    expect((await getDraft(library.id))?.values).toEqual({ [fieldId]: 12 });
  });

  test('drops the invalid input of a changed field only', async () => {
    const library = await createTestLibrary(context, { fields: { Width: 'number', Height: 'number' } });
    const heightInput = { [library.getField('Height').id]: '2x' };
    await saveDraft(library.id, { invalidInputs: { [library.getField('Width').id]: '1x', ...heightInput } });

    await applyFieldChanges(context, library.id, editFields(library, { Width: { type: 'date' } }));

    expect((await getDraft(library.id))?.invalidInputs).toEqual(heightInput);
  });

  test('does not count a dropped invalid input as a change, which would clear the saved value', async () => {
    const library = await createTestLibrary(context, { fields: { Width: 'number' } });
    const fieldId = library.getField('Width').id;
    await saveDraft(library.id, { invalidInputs: { [fieldId]: '1x' }, changedFieldIds: [fieldId] });

    await applyFieldChanges(context, library.id, editFields(library, { Width: { type: 'text' } }));

    expect((await getDraft(library.id))?.changedFieldIds).toEqual([]);
  });

  test('deletes the new photos of a removed field only', async () => {
    const library = await createTestLibrary(context, { fields: { Front: 'image', Back: 'image' } });
    const front = await createTestPhoto(context, 'front');
    const back = await createTestPhoto(context, 'back');
    const values = { [library.getField('Front').id]: [front.id], [library.getField('Back').id]: [back.id] };
    await saveDraft(library.id, { values, newPhotos: [front, back] });

    await applyFieldChanges(context, library.id, editFields(library, { Back: null }));

    expect(await listPhotoFiles()).toEqual([front.fileName]);
  });
});

describe('library', () => {
  test('repoints the graph at the remaining number field', async () => {
    const library = await createTestLibrary(context, {
      fields: { Day: 'date', Weight: 'number', Waist: 'number' },
    });

    await applyFieldChanges(context, library.id, editFields(library, { Weight: null }));

    const schema = await getLibrarySchema(context, library.id);
    expect(schema.library.graphYFieldId).toBe(library.getField('Waist').id);
  });

  test('a failed write leaves the fields and the records unchanged', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'abc' }] });
    context.platform.faults.failMatching(/UPDATE records/);

    const change = applyFieldChanges(
      context,
      library.id,
      editFields(library, { Name: { label: 'Count', type: 'number' } }),
    );

    await expect(change).rejects.toThrow('disk is full');
    expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'abc' }]);
  });

  test('cancelling during the last batch rolls the transaction back', async () => {
    const library = await createTestLibrary(context, { records: [{ Name: 'abc' }] });
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    const change = applyFieldChanges(
      context,
      library.id,
      editFields(library, { Name: { type: 'number' } }),
      control,
    );

    await expect(change).rejects.toThrow(TaskCancelledError);
    expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'abc' }]);
  });

  test('rejects an invalid form', async () => {
    const library = await createTestLibrary(context);

    const change = applyFieldChanges(context, library.id, editFields(library, { Name: null }));

    await expect(change).rejects.toThrow('Add at least one field');
  });

  test('rejects a locked library', async () => {
    const library = await createTestLibrary(context, { password: 'abcd' });

    const change = applyFieldChanges(context, library.id, editFields(library, { Name: { label: 'Title' } }));

    await expect(change).rejects.toThrow(LibraryLockedError);
  });
});

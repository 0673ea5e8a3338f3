import { LibraryLockedError } from '@/domain/errors';
import { needsConfirmation } from '@/domain/fieldImpact';
import { deleteRecords } from '@/services/deletedRecords';
import { listOptionSuggestions, previewFieldChanges } from '@/services/fieldChanges';
import type { FieldType } from '@/types/field';
import type { FieldValue } from '@/types/record';

import { createTestContext, createTestLibrary, listRecords } from '../support/builders';
import { buildOptions, editFields } from '../support/libraryForms';

async function createLibraryWithValues(
  type: FieldType,
  values: (FieldValue | undefined)[],
  password?: string,
) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: 'text', Value: { type, options: ['Red', 'Green', 'Blue'] } },
    records: values.map((value) => ({ Name: 'Record', Value: value })),
    password,
  });
  return { context, library };
}

async function previewTypeChange(source: FieldType, values: (FieldValue | undefined)[], target: FieldType) {
  const { context, library } = await createLibraryWithValues(source, values);
  return previewFieldChanges(context, library.id, editFields(library, { Value: { type: target } }));
}

test('counts kept, changed and cleared values, and skips empty ones', async () => {
  const { impacts } = await previewTypeChange('text', ['12', '7', '0123', 'abc', undefined], 'number');

  expect(impacts[0]?.counts).toEqual({ kept: 2, changed: 1, cleared: 1 });
});

test('gives distinct examples of changed and cleared values', async () => {
  const { impacts } = await previewTypeChange('text', ['0123', 'abc', 'abc'], 'number');

  expect(impacts[0]?.examples).toEqual({
    changed: [{ before: '0123', after: '123' }],
    cleared: [{ before: 'abc', after: null }],
  });
});

test.each<[FieldType, FieldValue, FieldType]>([
  ['secret', 'hunter2', 'number'],
  ['secret', ' hunter2 ', 'text'],
  ['multiChoice', ['Red', 'Blue'], 'secret'],
])('gives no example for %s %j to %s', async (source, value, target) => {
  const { impacts } = await previewTypeChange(source, [value], target);

  expect(impacts[0]?.examples).toEqual({ changed: [], cleared: [] });
});

test('counts 0 to an unchecked checkbox as changed', async () => {
  const { impacts } = await previewTypeChange('number', [0, 1, 2], 'checkbox');

  expect(impacts[0]?.counts).toEqual({ kept: 0, changed: 2, cleared: 1 });
});

test('counts a renamed option as changed and a removed one as cleared', async () => {
  const { context, library } = await createLibraryWithValues('singleChoice', [
    'Red',
    'Green',
    'Blue',
    'Blue',
  ]);
  const options = buildOptions({ Red: 'Red', Lime: 'Green' });

  const { impacts } = await previewFieldChanges(
    context,
    library.id,
    editFields(library, { Value: { options } }),
  );

  expect(impacts[0]?.counts).toEqual({ kept: 1, changed: 1, cleared: 2 });
});

test('needs confirmation when only a soft-deleted record loses a value', async () => {
  const { context, library } = await createLibraryWithValues('text', ['abc']);
  const [record] = await listRecords(context, library.id);
  await deleteRecords(context, library.id, [record!.key]);

  const preview = await previewFieldChanges(context, library.id, editFields(library, { Value: null }));

  expect(needsConfirmation(preview)).toBe(true);
});

test('needs confirmation for a type change without values', async () => {
  expect(needsConfirmation(await previewTypeChange('text', [], 'number'))).toBe(true);
});

test('needs no confirmation for removing an empty field', async () => {
  const { context, library } = await createLibraryWithValues('text', [undefined]);

  const preview = await previewFieldChanges(context, library.id, editFields(library, { Value: null }));

  expect(needsConfirmation(preview)).toBe(false);
});

test('suggests no options from secrets', async () => {
  const { context, library } = await createLibraryWithValues('secret', ['hunter2']);

  expect(
    await listOptionSuggestions(context, library.id, library.getField('Value').id, 'singleChoice'),
  ).toEqual([]);
});

test('rejects a preview of a locked library', async () => {
  const { context, library } = await createLibraryWithValues('text', ['abc'], 'abcd');

  const preview = previewFieldChanges(context, library.id, editFields(library, { Value: null }));

  await expect(preview).rejects.toThrow(LibraryLockedError);
});

import {
  createLibrary,
  deleteLibrary,
  listLibraries,
  renameLibrary,
  reorderLibraries,
} from '@/services/libraries';
import type { FieldDefinition } from '@/types/field';

import { buildField, createTestContext, createTestLibrary, type TestContext } from '../support/builders';

const buildTextFields = (...labels: string[]) => labels.map((label) => buildField('text', { label }));
const buildNames = (count: number) => Array.from({ length: count }, (_, index) => `Name ${index}`);

async function listNames(context: TestContext) {
  return (await listLibraries(context)).map(({ library }) => library.name);
}

test.each<[string, { name?: string; fields?: FieldDefinition[] }]>([
  ['Give the library a name', { name: '  ' }],
  ['Use at most 60 characters', { name: 'x'.repeat(61) }],
  ['Add at least one field', { fields: [] }],
  ['A library can have at most 50 fields', { fields: buildTextFields(...buildNames(51)) }],
  ['Give the field a label', { fields: buildTextFields(' ') }],
  ['Use at most 40 characters', { fields: buildTextFields('x'.repeat(41)) }],
  ['Another field has this label', { fields: buildTextFields('Name', ' name') }],
  ['Add at least one option', { fields: [buildField('singleChoice')] }],
  ['Two options have the same name', { fields: [buildField('multiChoice', { options: ['Red', 'RED'] })] }],
  ['Use at most 500 options', { fields: [buildField('multiChoice', { options: buildNames(501) })] }],
])('createLibrary rejects with "%s"', async (message, overrides) => {
  const context = await createTestContext();
  const definition = { name: 'Items', icon: 'folder', fields: buildTextFields('Name'), ...overrides };

  await expect(createLibrary(context, definition)).rejects.toThrow(message);
});

test('counts the length of a name in code points', async () => {
  const context = await createTestContext();

  await createTestLibrary(context, { name: '🐈'.repeat(60) });

  expect(await listNames(context)).toEqual(['🐈'.repeat(60)]);
});

test('renames a locked library without its password', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { password: 'abcd' });

  await renameLibrary(context, library.id, ' Vault ');

  expect(await listNames(context)).toEqual(['Vault']);
});

test('lists libraries in the order that reorderLibraries stored', async () => {
  const context = await createTestContext();
  const first = await createTestLibrary(context, { name: 'First' });
  const second = await createTestLibrary(context, { name: 'Second' });

  await reorderLibraries(context, [second.id, first.id]);

  expect(await listNames(context)).toEqual(['Second', 'First']);
});

test('deleting a library deletes its photo files', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Photos: 'image' },
    records: [{ Photos: ['a'] }],
  });

  await deleteLibrary(context, library.id);

  expect(await context.platform.files.list(context.photoDirectory)).toEqual([]);
});

import fc from 'fast-check';

import { InvalidBackupError } from '@/domain/backup/format';
import { mergeBackup } from '@/services/backup/merge';
import { replaceWithBackup } from '@/services/backup/replace';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../../support/allFieldTypes';
import { createBackupText, readStorage, restoreOnNewPhone, stageContents } from '../../support/backups';
import { createTestContext, createTestLibrary } from '../../support/builders';
import { getPropertyOptions } from '../../support/propertyOptions';

type Container = Record<string, unknown>;

let backupText: string;

beforeAll(async () => {
  const source = await createTestContext();
  await createTestLibrary(source, {
    fields: ALL_TYPE_FIELDS,
    records: [ALL_TYPE_VALUES, { Name: 'Second' }],
  });
  await createTestLibrary(source, { records: [{ Name: 'Locked' }], password: 'abcd' });
  backupText = await createBackupText(source);
});

/** Lists every property and array element of a JSON value. */
function listProperties(value: unknown): [container: Container, key: string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as Container, key] as [Container, string],
    ...listProperties(child),
  ]);
}

/** Asserts that `contents` is refused without a change, or restores to data that can be backed up and restored. */
async function expectImportOrRefusal(contents: string | Uint8Array<ArrayBuffer>, isMerge: boolean) {
  const context = await restoreOnNewPhone(backupText);
  const storage = readStorage(context);
  const backup = await stageContents(context, contents).catch((error: unknown) => {
    expect(error).toBeInstanceOf(InvalidBackupError);
    expect(readStorage(context)).toEqual(storage);
  });
  if (backup) {
    await (isMerge ? mergeBackup(context, backup) : replaceWithBackup(context, backup));
    await expect(stageContents(context, await createBackupText(context))).resolves.toHaveProperty('counts');
  }
  context.platform.database.databases.forEach(({ database }) => database.close());
}

const index = fc.nat().map((number) => (length: number) => number % length);

test('a backup with mutated bytes is imported or refused', async () => {
  const mutation = fc.record({
    start: index,
    deleteCount: fc.nat(40),
    inserted: fc.uint8Array({ maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(mutation, fc.boolean(), ({ start, deleteCount, inserted }, isMerge) => {
      const bytes = [...Buffer.from(backupText)];
      bytes.splice(start(bytes.length), deleteCount, ...inserted);
      return expectImportOrRefusal(Uint8Array.from(bytes), isMerge);
    }),
    getPropertyOptions(60),
  );
});

test('a backup with mutated properties is imported or refused', async () => {
  const edgeValue = fc.constantFrom(
    undefined,
    null,
    '',
    '__proto__',
    ' ',
    '\0',
    -1,
    0.5,
    1e308,
    [],
    {},
    'image',
    'secret',
  );
  const replacement = fc.oneof(
    fc.record({ value: fc.oneof(edgeValue, fc.jsonValue()) }),
    fc.record({ source: index }),
  );
  const mutations = fc.array(fc.record({ target: index, replacement }), { minLength: 1, maxLength: 2 });

  await fc.assert(
    fc.asyncProperty(mutations, fc.boolean(), (edits, isMerge) => {
      // Later timestamps make the file win a merge, so that an accepted mutation reaches the phone's data.
      const file: unknown = JSON.parse(backupText.replaceAll('"updatedAt":"2026', '"updatedAt":"2027'));
      const properties = listProperties(file);
      const originalValues = structuredClone(properties.map(([container, key]) => container[key]));
      for (const { target, replacement: source } of edits) {
        const [container, key] = properties[target(properties.length)];
        container[key] = 'value' in source ? source.value : originalValues[source.source(properties.length)];
      }
      return expectImportOrRefusal(JSON.stringify(file), isMerge);
    }),
    getPropertyOptions(150),
  );
});

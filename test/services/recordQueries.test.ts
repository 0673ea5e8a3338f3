import fc from 'fast-check';

import { deleteRecords } from '@/services/deletedRecords';

import { createFakePlatform } from '../fakes/fakePlatform';
import { ENGLISH, GERMAN, SWEDISH, TURKISH } from '../fakes/locales';
import { ALL_TYPE_FIELDS } from '../support/allFieldTypes';
import { createQueryArbitrary, createValuesArbitrary } from '../support/arbitraries';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  saveTestRecord,
} from '../support/builders';
import { getPropertyOptions } from '../support/propertyOptions';
import { runReferenceQuery } from '../support/referenceQuery';

async function listSortedNames(names: (string | undefined)[], sortDir: 'asc' | 'desc', locale = ENGLISH) {
  const context = await createTestContext(createFakePlatform(locale));
  const records = names.map((name) => ({ Name: name, Done: true }));
  const library = await createTestLibrary(context, { fields: { Name: 'text', Done: 'checkbox' }, records });
  const values = await listLabelledValues(context, library.id, {
    sortFieldId: library.getField('Name').id,
    sortDir,
  });
  return values.map((record) => record.Name);
}

async function searchNames(names: string[], searchText: string) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: names.map((name) => ({ Name: name })) });
  return (await listLabelledValues(context, library.id, { searchText })).map((record) => record.Name);
}

test.each([ENGLISH, GERMAN, SWEDISH, TURKISH])(
  'returns the same records as the reference query in $languageTag',
  async (locale) => {
    const options = getPropertyOptions(400);
    const context = await createTestContext(createFakePlatform(locale));
    const library = await createTestLibrary(context, { fields: ALL_TYPE_FIELDS });
    const records = [];
    for (const values of fc.sample(createValuesArbitrary(library.fields), { ...options, numRuns: 80 })) {
      context.platform.clock.advance(records.length % 2);
      records.unshift(await saveTestRecord(context, library, values));
    }

    await fc.assert(
      fc.asyncProperty(createQueryArbitrary(library.fields), async (query) => {
        const actualRecords = await listRecords(context, library.id, query);
        const expectedRecords = runReferenceQuery(library.fields, records, query, locale.languageTag);
        expect(actualRecords.map(({ id }) => id)).toEqual(expectedRecords.map(({ id }) => id));
      }),
      options,
    );
  },
);

test('sorts digits in text by numeric value', async () => {
  expect(await listSortedNames(['Item 10', 'item 2'], 'asc')).toEqual(['item 2', 'Item 10']);
});

test('sorts Ä after Z in Swedish', async () => {
  expect(await listSortedNames(['Äpple', 'Zon', 'Apa'], 'asc', SWEDISH)).toEqual(['Apa', 'Zon', 'Äpple']);
});

test('sorts empty values last when descending', async () => {
  expect(await listSortedNames(['a', undefined, 'b'], 'desc')).toEqual(['b', 'a', undefined]);
});

test.each([
  ['debito', 'Débito'],
  ['DÉBITO', 'debito'],
  ['lodz', 'Łódź'],
  ['猫', '黒猫の店'],
  ['%', '50% off'],
  ['house lemon', 'Lemongrass House'],
])('search for %s matches %s only', async (searchText, expectedName) => {
  expect(await searchNames([expectedName, 'Other house'], searchText)).toEqual([expectedName]);
});

test('search does not match a secret', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Code: 'secret' },
    records: [{ Code: 'lantern' }],
  });

  expect(await listRecords(context, library.id, { searchText: 'lantern' })).toEqual([]);
});

test('omits soft-deleted records', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Older' }, { Name: 'Newer' }] });
  const [newerRecord] = await listRecords(context, library.id);

  await deleteRecords(context, library.id, [newerRecord.key]);

  expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'Older' }]);
});

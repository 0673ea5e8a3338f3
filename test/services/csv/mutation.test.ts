import fc from 'fast-check';

import { UserFacingError } from '@/domain/errors';
import { isValidValue } from '@/domain/fieldValues';
import { importLibrary, importRecords } from '@/services/csv/importRecords';
import { getLibrarySchema, listLibraries } from '@/services/libraries';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../../support/allFieldTypes';
import { createTestContext, createTestLibrary, listRecords, type TestContext } from '../../support/builders';
import { exportCsv, planCsv, previewCsv } from '../../support/csvFiles';
import { getPropertyOptions } from '../../support/propertyOptions';

const INSERTIONS = [
  '',
  ...'",;\t|\n\r\0\ufeff \'=\\',
  'sep=;\n',
  '__proto__',
  '1e+999',
  '31/02/',
  ','.repeat(60),
  'x'.repeat(50),
];

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deletedCount: fc.oneof(fc.nat(3), fc.nat(300)),
  insertedBytes: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...INSERTIONS).map((text) => [...Buffer.from(text)]) },
    { weight: 1, arbitrary: fc.array(fc.nat(255), { maxLength: 3 }) },
  ),
});

function listDatabaseContents(context: TestContext) {
  return listLibraries(context).then((summaries) =>
    Promise.all(summaries.map(({ library }) => listRecords(context, library.id))),
  );
}

async function importMutatedFile(context: TestContext, bytes: number[], libraryId: string | null) {
  const plan = await planCsv(context, await previewCsv(context, new Uint8Array(bytes), libraryId));
  if (libraryId === null) return importLibrary(context, 'Imported', plan);
  await importRecords(context, libraryId, plan);
  return getLibrarySchema(context, libraryId);
}

test.each(['a new', 'an existing'])(
  'a mutated file for %s library gives valid records, or a refusal that changes nothing',
  async (target) => {
    await fc.assert(
      fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }), async (mutations) => {
        const context = await createTestContext();
        const source = await createTestLibrary(context, {
          fields: ALL_TYPE_FIELDS,
          records: [ALL_TYPE_VALUES, ALL_TYPE_VALUES, { Name: 'Short' }],
        });
        const bytes = [...Buffer.from(await exportCsv(context, source.id, { includesSecrets: true }))];
        for (const { position, deletedCount, insertedBytes } of mutations) {
          bytes.splice(position % (bytes.length + 1), deletedCount, ...insertedBytes);
        }
        const previousContents = await listDatabaseContents(context);

        const [result] = await Promise.allSettled([
          importMutatedFile(context, bytes, target === 'a new' ? null : source.id),
        ]);

        if (result.status === 'rejected') {
          expect(result.reason).toBeInstanceOf(UserFacingError);
          expect(await listDatabaseContents(context)).toEqual(previousContents);
        } else {
          const { library, fields } = result.value;
          const invalidFields = (await listRecords(context, library.id)).flatMap(({ values }) =>
            fields.filter((field) => field.id in values && !isValidValue(field, values[field.id])),
          );
          expect(invalidFields).toEqual([]);
        }
      }),
      getPropertyOptions(100),
    );
  },
);

import fc from 'fast-check';

import { isChoiceField } from '@/domain/fieldTypes';
import { foldCase } from '@/domain/text';
import { FIELD_TYPES, type FieldType } from '@/types/field';

import { createFakePlatform } from '../../fakes/fakePlatform';
import { AMERICAN, ENGLISH, GERMAN, SWEDISH } from '../../fakes/locales';
import { createValueArbitrary } from '../../support/arbitraries';
import { createTestContext, createTestLibrary } from '../../support/builders';
import { exportCsv, importCsvInto } from '../../support/csvFiles';
import { getPropertyOptions } from '../../support/propertyOptions';

// Everything that has a meaning to a CSV parser, a spreadsheet or the importer.
const FRAGMENTS = [...',;|\t"\' =+-@\\\n\ra猫😀\ufeff', '\r\n', '="1"', 'sep=', '1,234', '03/04/2026', '007'];

const anyText = fc.string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 4 });
const trimmedText = anyText.map((text) => text.trim()).filter(Boolean);

const fieldArbitrary = fc.record({
  label: trimmedText,
  type: fc.constantFrom(...FIELD_TYPES.filter((type) => type !== 'image')),
  options: fc.uniqueArray(trimmedText, { minLength: 1, maxLength: 4, selector: foldCase }),
});

function createCellArbitrary(field: { type: FieldType; options: string[] }) {
  if (field.type === 'secret') return anyText;
  if (field.type === 'text' || field.type === 'longText') return trimmedText;
  if (field.type !== 'number') return createValueArbitrary(field);
  return fc.oneof(
    fc.integer({ min: -99_999, max: 99_999 }).map((thousandths) => thousandths / 1000),
    fc.double({ min: 1e-30, max: 1e30, noNaN: true }),
  );
}

const libraryArbitrary = fc
  .uniqueArray(fieldArbitrary, { minLength: 1, maxLength: 6, selector: ({ label }) => foldCase(label) })
  .chain((fields) => {
    const values = fc
      .record(Object.fromEntries(fields.map((field) => [field.label, createCellArbitrary(field)])), {
        requiredKeys: [],
        noNullPrototype: true,
      })
      .filter((record) => Object.keys(record).length > 0);
    return fc.record({
      fields: fc.constant(
        Object.fromEntries(
          fields.map((field) => [
            field.label,
            { ...field, options: isChoiceField(field) ? field.options : [] },
          ]),
        ),
      ),
      records: fc.array(values, { maxLength: 6 }),
    });
  });

test('importing an export into the same fields gives the same values', async () => {
  await fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      fc.constantFrom(ENGLISH, AMERICAN, GERMAN, SWEDISH),
      async (options, locale) => {
        const context = await createTestContext(createFakePlatform(locale));
        const source = await createTestLibrary(context, options);
        const destination = await createTestLibrary(context, { fields: options.fields });
        const csv = await exportCsv(context, source.id, { includesSecrets: true });

        const { records } = await importCsvInto(context, destination.id, csv);

        expect(records).toEqual(options.records);
      },
    ),
    getPropertyOptions(150),
  );
});

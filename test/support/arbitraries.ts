import fc from 'fast-check';

import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import type { Field, FieldDefinition } from '@/types/field';
import type { FieldValue } from '@/types/record';
import type { Filter, RecordQuery } from '@/types/viewState';

// Small pools, so that generated filters and searches often match, and sorts often tie.
const WORDS = [
  'apple',
  'Apple',
  'Äpfel',
  'zebra',
  'Öl',
  'ångström',
  'Débito',
  'straße',
  'İzmir',
  'ılık',
  'Isparta',
  'çay',
  'item 2',
  'item 10',
  '50%',
  'a_b',
  "o'clock",
  '猫',
];
const SEARCH_WORDS = [...WORDS, 'debito', 'ANG', 'izm', '%', '_', '555', '2025550', 'red', 'example'];
const DAYS = ['0001-01-01', '1999-12-31', '2025-03-30', '2025-03-31', '2025-04-01', '9999-12-30'];
const TIMES = ['T00:30:00+09:00', 'T23:30:00-11:00', 'T12:00:00+00:00'];
const NUMBERS = [-2.5, 0, 0.1, 0.1 + 0.2, 2, 10, 1e21];

const text = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(' '));
const day = fc.constantFrom(...DAYS);

/** Generates a non-empty value in the form that `saveTestRecord` takes. */
export function createValueArbitrary({
  type,
  options,
}: Pick<FieldDefinition, 'type' | 'options'>): fc.Arbitrary<FieldValue> {
  switch (type) {
    case 'text':
    case 'longText':
    case 'secret':
      return text;
    case 'number':
      return fc.constantFrom(...NUMBERS);
    case 'date':
      return day;
    case 'dateTime':
      return fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
    case 'checkbox':
      return fc.constant(true);
    case 'singleChoice':
      return fc.constantFrom(...options);
    case 'multiChoice':
      return fc.shuffledSubarray(options, { minLength: 1 });
    case 'rating':
      return fc.integer({ min: 1, max: 5 });
    case 'url':
      return fc.constantFrom('https://example.com', 'http://Example.org/Ä', 'https://b.example');
    case 'phone':
      return fc.constantFrom('+1 202 555 0143', '(202) 555-0143', '112', '0049 30 1234');
    case 'email':
      return fc.constantFrom('a@example.com', 'Zed@example.com', 'öz@example.org');
    case 'image':
      return fc.array(fc.constantFrom('red photo', 'blue photo'), { minLength: 1, maxLength: 3 });
  }
}

/** Generates values by label, about a quarter of them empty, and never all of them. */
export function createValuesArbitrary(fields: readonly FieldDefinition[]) {
  const entries = fields.map(
    (field) => [field.label, fc.option(createValueArbitrary(field), { nil: undefined, freq: 4 })] as const,
  );
  return fc
    .record(Object.fromEntries(entries), { noNullPrototype: true })
    .filter((values) => Object.values(values).some((value) => value !== undefined));
}

function createFilterArbitrary(field: Field) {
  const bound = field.type === 'dateTime' ? day : createValueArbitrary(field);
  return fc.constantFrom(...FIELD_TYPE_DEFINITIONS[field.type].operators).chain((op) => {
    const valueArbitraries: Record<string, fc.Arbitrary<unknown>> = {
      contains: bound.map((value) => String(value).slice(0, 4).toUpperCase()),
      equals: bound,
      lessThan: bound,
      greaterThan: bound,
      between: fc.tuple(bound, bound),
      isAnyOf: op === 'isAnyOf' ? fc.subarray(field.options, { minLength: 1 }) : fc.constant(null),
    };
    return (valueArbitraries[op] ?? fc.constant(null)).map(
      (value) => ({ fieldId: field.id, op, value }) as Filter,
    );
  });
}

export function createQueryArbitrary(fields: Field[]): fc.Arbitrary<RecordQuery> {
  return fc.record({
    filters: fc.array(fc.oneof(...fields.map(createFilterArbitrary)), { maxLength: 2 }),
    searchText: fc.oneof(
      fc.constant(''),
      fc.array(fc.constantFrom(...SEARCH_WORDS), { maxLength: 2 }).map((words) => words.join(' ')),
    ),
    sortFieldId: fc.constantFrom(null, ...fields.map(({ id }) => id)),
    sortDir: fc.constantFrom('asc' as const, 'desc' as const),
  });
}

import fc from 'fast-check';

import { convertValue } from '@/domain/conversion';
import { isValidValue } from '@/domain/fieldValues';
import { FIELD_TYPES, type FieldType } from '@/types/field';
import type { FieldValue } from '@/types/record';

import { ENGLISH, GERMAN } from '../fakes/locales';
import { createValueArbitrary } from '../support/arbitraries';
import { buildField } from '../support/builders';
import { getPropertyOptions } from '../support/propertyOptions';

const OPTIONS = ['Red', 'Salt, pepper', '2', 'yes', '2025-03-31', 'example.com'];
const TYPE_PAIRS = FIELD_TYPES.flatMap((source) => FIELD_TYPES.map((target) => [source, target] as const));

function convert(value: FieldValue | undefined, source: FieldType, target: FieldType, locale = ENGLISH) {
  return convertValue(
    value,
    buildField(source, { options: OPTIONS }),
    buildField(target, { options: OPTIONS }),
    locale,
  );
}

/** Free text also takes the forms of the other types, so that every parser sees input that nearly fits. */
function createSourceArbitrary(type: FieldType) {
  if (type === 'image') return fc.uniqueArray(fc.uuid(), { minLength: 1 });
  const createTypedArbitrary = (valueType: FieldType) =>
    createValueArbitrary({ type: valueType, options: OPTIONS });
  const arbitraries: fc.Arbitrary<FieldValue>[] = [
    createTypedArbitrary(type),
    fc.double(),
    fc.integer({ min: -1, max: 6 }),
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[\d.,:+\- eT/]{1,20}$/),
    fc
      .constantFrom(...FIELD_TYPES)
      .chain(createTypedArbitrary)
      .map(String),
  ];
  return fc.oneof(...arbitraries).filter((value) => isValidValue({ type, options: OPTIONS }, value));
}

test.each(TYPE_PAIRS)('%s to %s yields a valid or an empty value', (source, target) => {
  const values = fc.option(createSourceArbitrary(source), { nil: undefined });
  fc.assert(
    fc.property(values, fc.constantFrom(ENGLISH, GERMAN), (value, locale) => {
      const result = convert(value, source, target, locale);
      return result === undefined || isValidValue({ type: target, options: OPTIONS }, result);
    }),
    getPropertyOptions(100),
  );
});

test.each<[FieldType, FieldValue | undefined, FieldType, FieldValue | undefined]>([
  ['text', 'abc', 'number', undefined],
  ['text', '0123', 'number', 123],
  ['text', '123456789012345', 'number', 123456789012345],
  ['text', '4111111111111111', 'number', undefined],
  ['text', 'example.com', 'url', 'https://example.com'],
  ['text', 'RED', 'singleChoice', 'Red'],
  ['text', 'Blue', 'singleChoice', undefined],
  ['text', 'red, yes', 'multiChoice', ['Red', 'yes']],
  ['dateTime', '2025-03-31T00:30:00+09:00', 'date', '2025-03-31'],
  ['dateTime', '2025-03-31T23:30:00-11:00', 'date', '2025-03-31'],
  ['rating', 4, 'number', 4],
  ['number', 5, 'rating', 5],
  ['number', 4.5, 'rating', undefined],
  ['number', 6, 'rating', undefined],
  ['number', 0, 'rating', undefined],
  ['checkbox', true, 'number', 1],
  ['checkbox', undefined, 'number', 0],
  ['number', 1, 'checkbox', true],
  ['number', 0, 'checkbox', undefined],
  ['number', 2, 'checkbox', undefined],
  ['multiChoice', ['yes', 'Red'], 'singleChoice', 'yes'],
  ['singleChoice', 'Salt, pepper', 'multiChoice', ['Salt, pepper']],
  ['multiChoice', ['Salt, pepper', 'Red'], 'text', 'Salt, pepper, Red'],
  ['image', ['photo'], 'text', undefined],
  ['text', 'photo', 'image', undefined],
  ['secret', 'hunter2', 'text', 'hunter2'],
  ['number', 1234, 'secret', '1234'],
])('converts %s %j to %s %j', (source, value, target, expected) => {
  expect(convert(value, source, target)).toEqual(expected);
});

test('date to dateTime keeps the day', () => {
  expect(convert('2025-03-31', 'date', 'dateTime')).toMatch(/^2025-03-31T00:00:00/);
});

test('text to number uses the decimal separator of the locale', () => {
  expect(convert('93,5', 'text', 'number', GERMAN)).toBe(93.5);
});

test('number to multiChoice does not split at a decimal comma', () => {
  const target = buildField('multiChoice', { options: ['1', '5', '1,5'] });

  expect(convertValue(1.5, buildField('number'), target, GERMAN)).toEqual(['1,5']);
});

import { addFilter, normalizeFilter } from '@/domain/filters';
import { describeFilter } from '@/domain/filterText';
import type { Filter } from '@/types/viewState';

import { ENGLISH } from '../fakes/locales';
import { buildField } from '../support/builders';

const options = ['Red', 'Blue'];
const buildOptionFilter = (fieldId: string, ...value: string[]): Filter => ({
  fieldId,
  op: 'isAnyOf',
  value,
});

test('addFilter replaces the filter on a single-choice field', () => {
  const newFilter = buildOptionFilter('singleChoice', 'Blue');

  const filters = addFilter(
    [buildOptionFilter('singleChoice', 'Red')],
    newFilter,
    buildField('singleChoice'),
  );

  expect(filters).toEqual([newFilter]);
});

test('addFilter combines different filters on a multi-choice field', () => {
  const filters = [buildOptionFilter('multiChoice', 'Red'), buildOptionFilter('multiChoice', 'Blue')];

  expect(addFilter([filters[0]], filters[1], buildField('multiChoice'))).toEqual(filters);
});

test('addFilter does not repeat an equal filter', () => {
  const filter = buildOptionFilter('multiChoice', 'Red');

  expect(addFilter([filter], { ...filter }, buildField('multiChoice'))).toHaveLength(1);
});

test('normalizeFilter removes options that the field lacks', () => {
  const filter = normalizeFilter(
    buildOptionFilter('field', 'Red', 'Green'),
    buildField('singleChoice', { options }),
  );

  expect(filter?.value).toEqual(['Red']);
});

test.each([
  ['an operator of another type', 'secret', { op: 'contains', value: 'abc' }],
  ['a bound of another type', 'number', { op: 'equals', value: 'abc' }],
  ['a phone filter without digits', 'phone', { op: 'contains', value: 'abc' }],
] as const)('normalizeFilter drops %s', (_description, type, condition) => {
  expect(normalizeFilter({ fieldId: type, ...condition }, buildField(type))).toBeNull();
});

test.each([
  ['text', { op: 'contains', value: 'thai' }, 'Field contains “thai”'],
  ['number', { op: 'greaterThan', value: 75.5 }, 'Field above 75.5'],
  ['dateTime', { op: 'lessThan', value: '2025-03-31' }, 'Field before 31 Mar 2025'],
  ['rating', { op: 'between', value: [3, 5] }, 'Field: 3 – 5'],
  ['checkbox', { op: 'isFalse', value: null }, 'Field is not checked'],
] as const)('describeFilter describes a %s filter', (type, condition, expectedText) => {
  const filter = { fieldId: type, ...condition } as Filter;

  expect(describeFilter(buildField(type, { label: 'Field' }), filter, ENGLISH)).toBe(expectedText);
});

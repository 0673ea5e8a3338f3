import fc from 'fast-check';

import {
  detectDecimalSeparator,
  exceedsNumberPrecision,
  formatNumber,
  formatPlainNumber,
  parseNumber,
} from '@/domain/values/numberText';

import { ENGLISH, GERMAN, SWEDISH } from '../../fakes/locales';
import { getPropertyOptions } from '../../support/propertyOptions';

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  ['1.789', 1789],
  ['1,789', 1.789],
  ['0.789', 0.789],
  ['1.234.567,89', 1234567.89],
  ['-2,5', -2.5],
  ['1.204,50-', -1204.5],
])('parses %s as %d in German', (text, expectedValue) => {
  expect(parseNumber(text, GERMAN)).toBe(expectedValue);
});

test.each([
  ['93,5', 93.5],
  ['1,789', 1789],
  ['1,234.5', 1234.5],
  ['12,34,567', 1234567],
  ["1'234.5", 1234.5],
  ['.5', 0.5],
  ['−3', -3],
  ['-0', 0],
  ['(4.50)', -4.5],
  ['1e+21', 1e21],
  ['١٢٣', 123],
])('parses %s as %d in English', (text, expectedValue) => {
  expect(parseNumber(text, ENGLISH)).toBe(expectedValue);
});

test('accepts a no-break space as grouping', () => {
  expect(parseNumber('1\u00a0234,5', SWEDISH)).toBe(1234.5);
});

test.each(['', 'abc', '1,23,4', '1.2.3', '12 34', '12E5', '0x10', 'Infinity', '1e+999', '5 kg', '(2019)'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text, ENGLISH)).toBeNull();
  },
);

test('rejects digits that a float would alter', () => {
  expect(parseNumber('12345678901234567891', ENGLISH)).toBeNull();
});

test.each([
  ['123456789012345', false],
  ['4111111111111111', true],
])('exceedsNumberPrecision(%s) is %s', (text, expectedResult) => {
  expect(exceedsNumberPrecision(text)).toBe(expectedResult);
});

test('parses every formatted number back at full precision in every locale', () => {
  const numbers = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);
  fc.assert(
    fc.property(numbers, fc.constantFrom(ENGLISH, GERMAN, SWEDISH), (value, locale) => {
      expect(parseNumber(formatPlainNumber(value, locale), locale)).toBe(value);
    }),
    getPropertyOptions(500),
  );
});

test('displays a large number with the locale separators', () => {
  expect(formatNumber(-1234567.5, GERMAN)).toBe('-1.234.567,5');
});

test('displays a year without grouping', () => {
  expect(formatNumber(2016, ENGLISH)).toBe('2016');
});

test.each([
  ['93,5', ','],
  ['0.125', '.'],
  ['1234,567', ','],
  ['1,234.567', '.'],
  ['1.234.567', ','],
  ['1,234', 'ambiguous'],
  ['-12.345', 'ambiguous'],
  ['1234', null],
  ['n.a.', null],
])('detectDecimalSeparator(%s) is %s', (text, expectedResult) => {
  expect(detectDecimalSeparator(text)).toBe(expectedResult);
});

test('rejects text that is longer than any number', () => {
  expect(parseNumber(`1.${'0'.repeat(100_000)}`, ENGLISH)).toBeNull();
});

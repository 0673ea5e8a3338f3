import fc from 'fast-check';

import { computeStatistics, subtractDecimals } from '@/domain/statistics';

import { getPropertyOptions } from '../support/propertyOptions';

test('reports the count, sum, average and extremes', () => {
  expect(computeStatistics([4, -1, 0, 7])).toEqual({
    count: 4,
    sum: 10,
    average: 2.5,
    minimum: -1,
    maximum: 7,
  });
});

test('an empty list has no statistics', () => {
  expect(computeStatistics([])).toBeNull();
});

test.each([
  [[0.1, 0.2], 0.3],
  [[1_000_000.1, -1_000_000], 0.1],
  [[0.1, 0.2, -0.3], 0],
  [[1e-25, 2e-25], 3e-25],
  [[999_999_999_999_999, 999_999_999_999_999], 1_999_999_999_999_998],
])('the sum of %j is exactly %d', (values, expectedSum) => {
  expect(computeStatistics(values)?.sum).toBe(expectedSum);
});

test('rounding errors do not accumulate over 100,000 values', () => {
  expect(computeStatistics(new Float64Array(100_000).fill(1234567.01))?.sum).toBe(123_456_701_000);
});

test('a sum of amounts equals the integer sum of their cents', () => {
  const centsArbitrary = fc.array(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 1, maxLength: 200 });
  fc.assert(
    fc.property(centsArbitrary, (amountsInCents) => {
      const totalCents = amountsInCents.reduce((total, cents) => total + cents, 0);
      expect(computeStatistics(amountsInCents.map((cents) => cents / 100))?.sum).toBe(totalCents / 100);
    }),
    getPropertyOptions(300),
  );
});

test.each([
  [[1, 1, 2], 1.33],
  [[0.001, 0.002, 0.004], 0.002],
])('the average of %j is rounded to %d', (values, expectedAverage) => {
  expect(computeStatistics(values)?.average).toBe(expectedAverage);
});

test('a difference has no floating-point noise', () => {
  expect(subtractDecimals(73.6, 76.7)).toBe(-3.1);
});

import fc from 'fast-check';

import { sortInSlices } from '@/utils/sortInSlices';

import { getPropertyOptions } from '../support/propertyOptions';

const ITEM_COUNT = 10_000;
const ASCENDING_NUMBERS = Array.from({ length: ITEM_COUNT }, (_item, index) => index);

const skipYield = () => Promise.resolve();

test('returns the order of a stable sort', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(20), { size: 'large' }), async (numbers) => {
      const items = numbers.map((value, index) => ({ value, index }));
      const compare = (first: { value: number }, second: { value: number }) => first.value - second.value;
      expect(await sortInSlices(items, compare, skipYield)).toEqual([...items].sort(compare));
    }),
    getPropertyOptions(100),
  );
});

test('compares sorted input once for each adjacent pair', async () => {
  const compare = jest.fn((first: number, second: number) => first - second);

  await sortInSlices(ASCENDING_NUMBERS, compare, skipYield);

  expect(compare).toHaveBeenCalledTimes(ITEM_COUNT - 1);
});

test('offers to yield while it sorts a long input', async () => {
  const yieldIfDue = jest.fn(skipYield);

  await sortInSlices(ASCENDING_NUMBERS, (first, second) => second - first, yieldIfDue);

  expect(yieldIfDue).toHaveBeenCalled();
});

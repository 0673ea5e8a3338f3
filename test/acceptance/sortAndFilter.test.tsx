import { pressControl } from '../support/appDriver';
import { getVisibleLetters, openRestaurants } from '../support/restaurants';

test('acceptance 5: sorting by rating descending puts the highest first and the unrated last', async () => {
  await openRestaurants();

  await pressControl('Sort');
  await pressControl('Rating');
  await pressControl('Highest first');
  await pressControl('Done');

  expect(getVisibleLetters()).toBe('CEADB');
});

test('acceptance 6: a Genre filter shows only Thai records until it is cleared', async () => {
  await openRestaurants();

  await pressControl('Filter');
  await pressControl('Genre');
  await pressControl('Thai');
  await pressControl('Show 2 entries');
  expect(getVisibleLetters()).toBe('CA');

  await pressControl('Remove Genre: Thai');
  expect(getVisibleLetters()).toBe('EDCBA');
});

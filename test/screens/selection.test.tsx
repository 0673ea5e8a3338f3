import { screen } from '@testing-library/react-native';

import {
  doubleTapControl,
  longPressControl,
  pressControl,
  selectOption,
  sendToBackgroundAndReturn,
  typeText,
} from '../support/appDriver';
import { listLabelledValues } from '../support/builders';
import { getVisibleLetters, openRestaurants } from '../support/restaurants';

async function selectNewestTwo() {
  await longPressControl('Place E');
  await pressControl('Place D');
}

test('Undo restores the deleted selection', async () => {
  await openRestaurants();
  await selectNewestTwo();
  await pressControl('Delete');
  await pressControl('Delete');
  expect(getVisibleLetters()).toBe('CBA');

  await pressControl('Undo');

  expect(getVisibleLetters()).toBe('EDCBA');
});

test('a double tap on Delete commits once', async () => {
  const { platform } = await openRestaurants();
  await selectNewestTwo();
  const statements: string[] = [];
  platform.faults.intercept(({ description }) => void statements.push(description));

  await doubleTapControl('Delete');
  await doubleTapControl('Delete');

  expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('Set a field applies nothing until a field or a value is chosen', async () => {
  await openRestaurants();
  await selectNewestTwo();

  await pressControl('Set a field');

  expect(screen.getByRole('button', { name: 'Set in 2 entries' })).toBeDisabled();
});

test('Duplicate copies the selection', async () => {
  await openRestaurants();
  await selectNewestTwo();

  await pressControl('Duplicate');

  expect(getVisibleLetters()).toBe('EDEDCBA');
});

test('Set a field changes every selected record', async () => {
  const { context, library } = await openRestaurants();
  await selectNewestTwo();

  await pressControl('Set a field');
  await pressControl('Genre');
  await selectOption('Genre', 'Thai');
  await pressControl('Set in 2 entries');

  const genres = (await listLabelledValues(context, library.id)).map(({ Genre }) => Genre);
  expect(genres).toEqual(['Thai', 'Thai', 'Thai', 'Italian', 'Thai']);
});

test('Select all selects the matching records only', async () => {
  await openRestaurants();
  await pressControl('Filter by Thai');
  await longPressControl('Place C');

  await pressControl('Select all');

  expect(screen.getByText('2 selected')).toBeVisible();
});

test('a search removes the records that it hides from the selection', async () => {
  await openRestaurants();
  await selectNewestTwo();

  await typeText('Search entries', 'italian');

  expect(screen.getByText('1 selected')).toBeVisible();
});

test('a failed bulk edit keeps the selection and explains the failure', async () => {
  const { platform } = await openRestaurants();
  await selectNewestTwo();
  platform.faults.failMatching(/^COMMIT/);

  await pressControl('Duplicate');

  expect(screen.getByText(/out of storage/)).toBeVisible();
  expect(screen.getByText('2 selected')).toBeVisible();
});

test('a relock closes the bulk edit sheet', async () => {
  const { platform } = await openRestaurants('abcd');
  await selectNewestTwo();
  await pressControl('Set a field');

  await sendToBackgroundAndReturn(platform);

  expect(screen.queryByTestId('modal')).toBeNull();
});

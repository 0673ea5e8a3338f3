import { screen } from '@testing-library/react-native';

import {
  getRenderedText,
  launchApp,
  openLibrary,
  pickDate,
  pressControl,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createTestContext, createTestLibrary, listLabelledValues } from '../support/builders';
import { getVisibleLetters, openRestaurants } from '../support/restaurants';

test('search narrows the list and displays the count', async () => {
  await openRestaurants();

  await typeText('Search entries', 'ital');

  expect(getVisibleLetters()).toBe('DB');
  expect(screen.getByText('2 of 5')).toBeVisible();
});

test('a slow earlier search does not overwrite a newer one', async () => {
  const { platform } = await openRestaurants();
  let releaseQuery = () => {};
  platform.faults.intercept(() => {
    platform.faults.clear();
    return new Promise((resolve) => (releaseQuery = resolve));
  });
  await typeText('Search entries', 'thai');
  await typeText('Search entries', 'italian');

  releaseQuery();
  await waitUntilIdle();

  expect(getVisibleLetters()).toBe('DB');
});

test('Clear filters on No matches clears both the search and the filters', async () => {
  await openRestaurants();
  await pressControl('Filter by Thai');
  await typeText('Search entries', 'italian');
  expect(screen.getByText('No matches')).toBeVisible();

  await pressControl('Clear filters');

  expect(getVisibleLetters()).toBe('EDCBA');
});

test('a number filter accepts reversed bounds', async () => {
  await openRestaurants();

  await pressControl('Filter');
  await pressControl('Price');
  await pressControl('Between');
  await typeText('From', '30');
  await typeText('To', '18.5');
  await pressControl('Show 2 entries');

  expect(getVisibleLetters()).toBe('CB');
});

test('a date filter uses the picked day', async () => {
  await openRestaurants();

  await pressControl('Filter');
  await pressControl('Opened');
  await pressControl('Before');
  await pickDate('Value', '2025-01-01');
  await pressControl('Show 1 entry');

  expect(getVisibleLetters()).toBe('A');
});

test('editing a filter chip replaces that filter', async () => {
  await openRestaurants();
  await pressControl('Filter by Thai');

  await pressControl('Genre: Thai');
  await pressControl('Italian');
  await pressControl('Show 4 entries');

  expect(getVisibleLetters()).toBe('DCBA');
});

test('filters persist across a restart', async () => {
  const { platform } = await openRestaurants();
  await pressControl('Filter by Thai');

  await restartApp(platform);
  await openLibrary();

  expect(getVisibleLetters()).toBe('CA');
});

test('the search persists while a record is open', async () => {
  await openRestaurants();
  await typeText('Search entries', 'thai');

  await pressControl('Place C');
  await pressControl('Back');

  expect(getVisibleLetters()).toBe('CA');
});

test("a row's checkbox saves the record", async () => {
  const { context, library } = await openRestaurants();

  await pressControl('Visited: Place E');

  const [newestValues] = await listLabelledValues(context, library.id);
  expect(newestValues).toEqual({ Name: 'Place E', Rating: 4, Visited: true });
});

test('grouping displays a counted header for each option', async () => {
  await openRestaurants();

  await pressControl('Library menu');
  await pressControl('Group by');
  await pressControl('Genre');

  const headers = screen.getAllByText(/ · \d+ entr/).map((header) => header.props.children);
  expect(headers).toEqual(['Thai · 2 entries', 'Italian · 2 entries', 'No Genre · 1 entry']);
});

test('the image list applies the search', async () => {
  await openRestaurants();
  await pressControl('Image list');

  await typeText('Search entries', 'thai');

  expect(getVisibleLetters()).toBe('CA');
});

test('Retry reloads the records after a failed read', async () => {
  const { platform } = await openRestaurants();
  platform.faults.failMatching(/FROM records/, new Error('disk I/O error'));
  await typeText('Search entries', 'thai');
  expect(screen.getByText('These entries couldn’t be loaded')).toBeVisible();

  platform.faults.clear();
  await pressControl('Retry');

  expect(getVisibleLetters()).toBe('CA');
});

describe('a library of one text field and one secret', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await createTestLibrary(context, {
      fields: { Name: 'text', Code: 'secret' },
      records: [{ Name: 'Door', Code: 'lantern' }],
    });
    await launchApp(context.platform);
    await openLibrary();
  });

  test('Calendar explains why it is unavailable', async () => {
    await pressControl('Calendar, unavailable');

    expect(screen.getByText(/^Calendar needs a date field/)).toBeVisible();
  });

  test('Graph is not offered', () => {
    expect(screen.queryByRole('tab', { name: 'Graph' })).toBeNull();
  });

  test.each(['List', 'Image list'])('%s renders the secret only as a mask', async (tabName) => {
    await pressControl(tabName);

    expect(screen.getByHintText('••••••••')).toBeVisible();
    expect(getRenderedText()).not.toContain('lantern');
  });
});

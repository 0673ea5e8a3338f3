import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { saveViewState } from '@/services/viewStates';

import {
  getControl,
  getRenderedText,
  launchApp,
  listControlNames,
  openLibrary,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

const SEARCH_LABEL = 'Search all libraries';

async function launchWithLibraries() {
  const context = await createTestContext();
  await createTestLibrary(context, {
    name: 'Places',
    fields: { Name: 'text', Notes: 'longText' },
    records: [{ Name: 'Café Débito', Notes: 'Closed on Mondays' }, { Name: 'Harbour' }],
  });
  await createTestLibrary(context, {
    name: 'Shopping',
    records: ['Milk', 'Tea 1', 'Tea 2', 'Tea 3', 'Tea 4', 'Decaf'].map((name) => ({ Name: name })),
  });
  await createTestLibrary(context, {
    name: 'Vault',
    records: [{ Name: 'Cafeteria card' }],
    password: 'abcd',
  });
  return launchApp(context.platform);
}

async function searchFor(searchText: string) {
  await pressControl(SEARCH_LABEL);
  await typeText(SEARCH_LABEL, searchText);
}

async function unlockVault() {
  await openLibrary('Vault', 'abcd');
  await pressControl('Back');
}

test('results are grouped by unlocked library, with counts', async () => {
  await launchWithLibraries();

  await searchFor('caf');

  expect(screen.getAllByRole('heading').map(({ props }) => props['aria-label'])).toEqual([
    'Places, 1 match',
    'Shopping, 1 match',
  ]);
});

test('a match is highlighted regardless of accents and case', async () => {
  await launchWithLibraries();

  await searchFor('debito');

  expect(screen.getByTestId('search-match')).toHaveTextContent('Débito');
});

test('a result opens its record', async () => {
  await launchWithLibraries();
  await searchFor('debito');

  await pressControl('Café Débito');

  expect(getControl('Entry menu')).toBeVisible();
  expect(screen.getByText('Closed on Mondays')).toBeVisible();
});

test('Show all opens the library with the search text', async () => {
  await launchWithLibraries();
  await searchFor('tea');

  await pressControl('Show all 4 in Shopping');

  expect(listControlNames(/^(Tea|Milk)/).sort()).toEqual(['Tea 1', 'Tea 2', 'Tea 3', 'Tea 4']);
});

describe('Show all in a library whose stored filter hides matches', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    const records = ['Tea 1', 'Tea 2', 'Tea 3', 'Tea 4'].map((name) => ({ Name: name }));
    const library = await createTestLibrary(context, { records });
    const filter = { fieldId: library.getField('Name').id, op: 'contains' as const, value: '1' };
    await saveViewState(context, library.id, { ...DEFAULT_VIEW_STATE, filters: [filter] });
    await launchApp(context.platform);
    await searchFor('tea');
    await pressControl('Show all 4 in Items');
  });

  test('reports the number of hidden matches', () => {
    expect(screen.getByText('Your filters hide 3 of the matches.')).toBeVisible();
  });

  test('lists every match after Clear filters', async () => {
    await pressControl('Clear filters');

    expect(listControlNames(/^Tea/)).toHaveLength(4);
  });
});

test('a match only in a locked library displays the empty state and the lock note', async () => {
  await launchWithLibraries();

  await searchFor('cafeteria');

  expect(screen.getByText('No matches')).toBeVisible();
  expect(screen.getByText('1 locked library is not searched')).toBeVisible();
});

test('a relock removes results before the search runs again', async () => {
  const platform = await launchWithLibraries();
  await unlockVault();
  await searchFor('caf');
  expect(getControl('Cafeteria card')).toBeVisible();

  platform.faults.intercept(() => new Promise(() => undefined));
  await sendToBackgroundAndReturn(platform);

  expect(getRenderedText()).not.toMatch(/eteria|Vault, 1 match/);
  expect(screen.getByText('2 entries in 2 libraries')).toBeVisible();
});

test('a relock behind an opened result removes its records from the query cache', async () => {
  const platform = await launchWithLibraries();
  await unlockVault();
  await searchFor('caf');
  await pressControl('Cafeteria card');

  await sendToBackgroundAndReturn(platform);

  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  expect(JSON.stringify(client.getQueriesData({}))).not.toContain('Cafeteria card');
});

test('a slow earlier search does not replace a newer one', async () => {
  const { faults } = await launchWithLibraries();
  await pressControl(SEARCH_LABEL);
  let finishSlowQuery = () => {};
  faults.intercept(() => new Promise((resolve) => (finishSlowQuery = resolve)));
  await typeText(SEARCH_LABEL, 'harbour');
  faults.clear();
  await typeText(SEARCH_LABEL, 'milk');

  finishSlowQuery();
  await waitUntilIdle();

  expect(listControlNames(/^(Harbour|Milk)$/)).toEqual(['Milk']);
});

test('Retry repeats a search that failed', async () => {
  const { faults } = await launchWithLibraries();
  faults.failMatching(/search_text/);
  await searchFor('milk');
  expect(screen.getByText('The search couldn’t finish')).toBeVisible();

  faults.clear();
  await pressControl('Retry');

  expect(getControl('Milk')).toBeVisible();
});

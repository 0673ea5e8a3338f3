import { screen } from '@testing-library/react-native';

import { launchApp, openLibrary, pressControl, typeText } from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

const EXPENSES = {
  fields: {
    Name: 'text',
    Amount: 'number',
    Kind: { type: 'singleChoice' as const, options: ['Food', 'Travel'] },
  } as const,
  records: [
    { Name: 'Mint', Amount: 0.1, Kind: 'Food' },
    { Name: 'Toffee', Amount: 0.2, Kind: 'Food' },
    { Name: 'Ferry', Kind: 'Travel' },
  ],
};

async function openNewLibrary(options: Parameters<typeof createTestLibrary>[1]) {
  const context = await createTestContext();
  await createTestLibrary(context, options);
  await launchApp(context.platform);
  await openLibrary();
  return context.platform;
}

async function openSummary() {
  await pressControl('Library menu');
  await pressControl('Summary');
}

test('a number field has a sum, an average and extremes', async () => {
  await openNewLibrary(EXPENSES);

  await openSummary();

  for (const label of ['Sum: 0.3', 'Average: 0.15', 'Lowest: 0.1', 'Highest: 0.2']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('a choice field has a bar for each option', async () => {
  await openNewLibrary(EXPENSES);

  await openSummary();

  expect(screen.getByLabelText('Food: 2 entries, 67%')).toBeVisible();
  expect(screen.getByLabelText('Travel: 1 entry, 33%')).toBeVisible();
});

test('the summary covers only the records that match the search', async () => {
  await openNewLibrary(EXPENSES);
  await typeText(/^Search/, 'toffee');

  await openSummary();

  expect(screen.getByLabelText('Sum: 0.2')).toBeVisible();
});

test('an empty library displays the empty state', async () => {
  await openNewLibrary({ fields: EXPENSES.fields });

  await openSummary();

  expect(screen.getByText('Nothing to add up')).toBeVisible();
});

test('a library without number or choice fields displays a hint', async () => {
  await openNewLibrary({ records: [{ Name: 'Note' }] });

  await openSummary();

  expect(screen.getByText('No fields to add up')).toBeVisible();
});

test('Retry loads a summary that failed', async () => {
  const { faults } = await openNewLibrary(EXPENSES);
  faults.failMatching(/FROM records/);
  await openSummary();
  expect(screen.getByText('The summary couldn’t be loaded')).toBeVisible();

  faults.clear();
  await pressControl('Retry');

  expect(screen.getByLabelText('Sum: 0.3')).toBeVisible();
});

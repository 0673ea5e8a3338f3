import { fireEvent, screen } from '@testing-library/react-native';

import { getControl, launchApp, openLibrary, pressControl, restartApp } from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';
import { listGraphPoints, tapGraph } from '../support/graphDriver';

const RECORDS = [
  { Date: '2025-12-01', Weight: 80, Waist: 95 },
  { Date: '2026-01-10', Weight: 76.7, Waist: 93, Note: 'After the holidays' },
  { Date: '2026-03-14', Weight: 73.6 },
];

async function openWeightLog() {
  const context = await createTestContext();
  await createTestLibrary(context, {
    fields: { Date: 'date', Weight: 'number', Waist: 'number', Note: 'text' },
    records: RECORDS,
  });
  await launchApp(context.platform);
  await openLibrary();
  return context.platform;
}

async function openGraph() {
  const platform = await openWeightLog();
  await pressControl('Graph');
  return platform;
}

test('a screen reader gets a summary of the chart', async () => {
  await openGraph();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Line graph of Weight by Date. 3 points, from 80 on 1 December 2025 to 73.6 on 14 March 2026. Lowest 73.6, highest 80.',
  );
});

test('a range limits the figures', async () => {
  await openGraph();

  await pressControl('90 days');

  for (const label of [
    'Latest: 73.6',
    'Down 3.1 in 90 days',
    'Average: 75.15',
    'Highest: 76.7',
    'Entries: 2',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('Show all draws the points outside a range with too few', async () => {
  await openGraph();
  await pressControl('30 days');
  expect(screen.getByText('Add at least two dated entries to draw a graph')).toBeVisible();

  await pressControl('Show all');

  expect(listGraphPoints()).toHaveLength(3);
});

test('choosing another number field plots its values', async () => {
  await openGraph();

  await pressControl('Weight by Date, choose fields');
  await pressControl('Waist');

  expect(screen.getByLabelText('Latest: 93')).toBeVisible();
});

test('the callout of a tapped point opens its record', async () => {
  await openGraph();

  tapGraph(listGraphPoints()[1]!);
  await pressControl('76.7 on 10 January 2026, open entry');

  expect(screen.getByText('After the holidays')).toBeVisible();
});

test('an accessibility action selects a point', async () => {
  await openGraph();

  fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName: 'previousPoint' } });

  expect(getControl('73.6 on 14 March 2026, open entry')).toBeVisible();
});

test('the Trend switch draws the trend line', async () => {
  await openGraph();
  expect(screen.queryByTestId('graph-trend')).toBeNull();

  await pressControl('Trend');

  expect(screen.getByTestId('graph-trend')).toBeOnTheScreen();
  expect(screen.getByText('30-day average')).toBeVisible();
});

test('the range and the trend line persist across a restart', async () => {
  const platform = await openGraph();
  await pressControl('90 days');
  await pressControl('Trend');

  await restartApp(platform);
  await openLibrary();
  await pressControl('Graph');

  expect(screen.getByText('7-day average')).toBeVisible();
});

test('Retry draws a graph that failed to load', async () => {
  const { faults } = await openWeightLog();
  faults.failMatching(/FROM records/);
  await pressControl('Graph');
  expect(screen.getByText('The graph couldn’t be drawn')).toBeVisible();

  faults.clear();
  await pressControl('Retry');

  expect(listGraphPoints()).toHaveLength(3);
});

import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/values/dates';

import {
  getControl,
  launchApp,
  listControlNames,
  openLibrary,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
} from '../support/appDriver';
import { createTestContext, createTestLibrary, type LabelledValues } from '../support/builders';

async function openCalendar(records: LabelledValues[] = []) {
  const context = await createTestContext();
  await createTestLibrary(context, { fields: { Name: 'text', Date: 'date' }, records });
  await launchApp(context.platform);
  await openLibrary();
  await pressControl('Calendar');
  return context.platform;
}

test('an empty library opens on today', async () => {
  await openCalendar();

  expect(getControl('Sunday 15 March, no entries')).toBeChecked();
});

test('a day with five records has three dots', async () => {
  await openCalendar(Array(5).fill({ Date: '2026-03-02' }));

  expect(screen.getAllByTestId('calendar-dot')).toHaveLength(3);
});

test('the arrow lists the first day of the next month', async () => {
  await openCalendar([{ Name: 'Rent', Date: '2026-04-01' }]);

  await pressControl('Next month');

  expect(getControl('Rent')).toBeVisible();
});

test('Today returns from another month', async () => {
  await openCalendar();
  await pressControl('Previous month');

  await pressControl('Today');

  expect(getControl('Sunday 15 March, no entries')).toBeChecked();
});

test('today moves when the app resumes on a later day', async () => {
  const platform = await openCalendar();

  platform.clock.shiftWallClock(MS_PER_DAY);
  await sendToBackgroundAndReturn(platform);

  expect(getControl('Monday 16 March, no entries')).toBeChecked();
});

test('the month picker jumps to a typed year', async () => {
  await openCalendar([{ Name: 'Coin', Date: '0001-01-01' }]);

  await pressControl('March 2026, choose a month');
  await typeText('Year', '1');
  await pressControl('January');

  expect(getControl('Monday 1 January, 1 entry')).toBeChecked();
});

test('the month picker refuses year 0', async () => {
  await openCalendar();

  await pressControl('March 2026, choose a month');
  await typeText('Year', '0');

  expect(screen.getByText('Enter a year from 1 to 9999')).toBeVisible();
  expect(getControl('January')).toBeDisabled();
});

test('an empty month links to the nearest day with a record', async () => {
  await openCalendar([{ Name: 'Moved house', Date: '2019-09-20' }]);

  await pressControl('Go to 20 Sep 2019');

  expect(getControl('Moved house')).toBeVisible();
});

test('a record added from a selected day starts with that day', async () => {
  await openCalendar();
  await pressControl('Thursday 12 March, no entries');

  await pressControl('Add entry');
  await typeText('Name', 'Market');
  await pressControl('Save');

  expect(getControl('Thursday 12 March, 1 entry')).toBeChecked();
});

test('the search limits the days that have records', async () => {
  await openCalendar([
    { Name: 'Dentist', Date: '2026-03-02' },
    { Name: 'Market', Date: '2026-03-12' },
  ]);

  await typeText(/^Search/, 'market');

  expect(listControlNames(/March, 1 entry$/)).toEqual(['Thursday 12 March, 1 entry']);
});

test('Retry loads a month that failed', async () => {
  const { faults } = await openCalendar([{ Name: 'Rent', Date: '2026-04-01' }]);
  faults.failMatching(/FROM records/);
  await pressControl('Next month');
  expect(screen.getByText('The calendar couldn’t be loaded')).toBeVisible();

  faults.clear();
  await pressControl('Retry');

  expect(getControl('Rent')).toBeVisible();
});

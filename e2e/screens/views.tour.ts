import { expect } from '@playwright/test';

import { getControl, openLibrary, openPreview, pressControls, setFault, typeText } from '../support/preview';
import { test } from '../support/tour';

const SEARCH_LABEL = 'Search all libraries';

test('Calendar and its month picker', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Diary');
  await pressControls(page, 'Calendar');
  await expect(getControl(page, 'A slow morning')).toBeVisible();
  await inspectScreen('calendar');

  await pressControls(page, /choose a month$/);
  await inspectScreen('calendar-month-picker');
  await typeText(page, 'Year', '0');
  await inspectScreen('calendar-invalid-year');

  await typeText(page, 'Year', '2019');
  await pressControls(page, 'September');
  await expect(getControl(page, /^Go to /)).toBeVisible();
  await inspectScreen('calendar-empty-month');

  await setFault(page, 'failedReads');
  await pressControls(page, 'Next month');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('calendar-error');
});

test('Graph, its trend line and a selected point', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Weight log');
  await pressControls(page, 'Graph', 'Trend');
  await expect(page.getByText('30-day average')).toBeVisible();
  await inspectScreen('graph-trend');

  await pressControls(page, 'Trend', '90 days');
  await page.getByRole('img', { name: /^Line graph/ }).click();
  await expect(getControl(page, /open entry$/)).toBeVisible();
  await inspectScreen('graph-selected-point');
});

test('Graph and Summary with long values', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Long name.*');
  await pressControls(page, 'Graph');
  await expect(page.getByRole('img', { name: /^Line graph/ })).toBeVisible();
  await inspectScreen('graph-long-values');

  await pressControls(page, '30 days');
  await expect(getControl(page, 'Show all')).toBeVisible();
  await inspectScreen('graph-empty-range');

  await pressControls(page, 'Library menu', 'Summary');
  await expect(page.getByText('Sum', { exact: true })).toBeVisible();
  await inspectScreen('summary-long-values');

  await pressControls(page, 'Close', 'Back');
  await openLibrary(page, 'Empty');
  await pressControls(page, 'Library menu', 'Summary');
  await expect(page.getByText('Nothing to add up')).toBeVisible();
  await inspectScreen('summary-empty');
});

test('choosing the fields of a graph', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Fifty fields');
  await pressControls(page, 'Graph', /choose fields$/);
  await inspectScreen('graph-fields');
});

test('Summary, loading and failed', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Hikes');
  await pressControls(page, 'Library menu', 'Summary');
  await expect(page.getByText('Sum', { exact: true })).toBeVisible();
  await inspectScreen('summary');

  await setFault(page, 'failedReads');
  await pressControls(page, 'Close', 'Library menu', 'Summary');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('summary-error');

  await setFault(page, 'slowReads');
  await pressControls(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspectScreen('summary-loading');
});

test('Search across libraries', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await pressControls(page, SEARCH_LABEL);
  await expect(page.getByText('2 locked libraries are not searched')).toBeVisible();
  await inspectScreen('search');

  await typeText(page, SEARCH_LABEL, 'the');
  await expect(getControl(page, /^Show all \d+ in /)).toBeVisible();
  await inspectScreen('search-results');

  await typeText(page, SEARCH_LABEL, 'zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await inspectScreen('search-no-matches');

  await setFault(page, 'failedReads');
  await typeText(page, SEARCH_LABEL, 'thai');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('search-error');
});

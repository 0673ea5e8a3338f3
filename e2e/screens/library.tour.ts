import { expect } from '@playwright/test';

import {
  getControl,
  longPressControl,
  openLibrary,
  openPreview,
  pressControls,
  setFault,
  typeText,
} from '../support/preview';
import { test } from '../support/tour';

test('list, sort, filter and groups', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Restaurants');
  await pressControls(page, 'Sort', 'Rating');
  await inspectScreen('sort-sheet');
  await pressControls(page, 'Done', 'Filter', 'Thai', 'Italian');
  await inspectScreen('filter-sheet-choice');
  await pressControls(page, 'Show 8 entries');
  await inspectScreen('list');
  await pressControls(page, 'Library menu');
  await inspectScreen('library-menu');
  await pressControls(page, 'Group by');
  await inspectScreen('group-sheet');
  await pressControls(page, 'Genre');
  await expect(page.getByText('Thai · 4 entries')).toBeVisible();
  await inspectScreen('list-grouped');
  await typeText(page, 'Search entries', 'pizza');
  await expect(page.getByText('No matches')).toBeVisible();
  await inspectScreen('list-no-matches');
});

test('image list, selection and bulk edit', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Hikes');
  await expect(getControl(page, 'Sunset Ridge')).toBeVisible();
  await inspectScreen('image-list');
  await pressControls(page, 'Filter', 'Date', 'Between');
  await inspectScreen('filter-sheet-date');
  await pressControls(page, 'Close');
  await longPressControl(page, 'Three Lakes');
  await inspectScreen('image-list-selection');
  await pressControls(page, 'Close', 'Back');

  await openLibrary(page, 'To-do');
  await expect(getControl(page, 'Book the dentist')).toBeVisible();
  await inspectScreen('list-checkboxes');
  await longPressControl(page, 'Book the dentist');
  await pressControls(page, 'Descale the kettle');
  await inspectScreen('list-selection');
  await pressControls(page, 'Set a field', 'Priority');
  await inspectScreen('bulk-edit-sheet');
  await pressControls(page, 'Close', 'Delete');
  await inspectScreen('delete-entries-dialog');
  await pressControls(page, 'Delete');
  await expect(getControl(page, 'Undo')).toBeVisible();
  await inspectScreen('list-undo');
});

test('empty, long, loading and failed lists', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Empty');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await inspectScreen('list-empty');
  await pressControls(page, 'Back', /^Long name/, 'Sort', /^Replacement value/, 'Done');
  await inspectScreen('list-long-text');
  await pressControls(page, 'Back', /^Fifty fields/, 'Filter');
  await inspectScreen('filter-sheet-fifty-fields');
  await pressControls(page, 'Close', 'Back');

  await setFault(page, 'slowReads');
  await openLibrary(page, 'All types');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspectScreen('list-loading');
  await setFault(page, 'failedReads');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('list-error');
});

test('recovery from a missing key', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await setFault(page, 'missingKey');
  await page.reload();
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('recovery');
  await pressControls(page, 'Start again and restore a backup');
  await inspectScreen('recovery-dialog');
});

import { expect, type Page } from '@playwright/test';

import {
  getControl,
  openLibrary,
  openPreview,
  pressControls,
  setFault,
  unlockDemoLibrary,
} from '../support/preview';
import { test } from '../support/tour';

const FUEL_CSV = `Date,Litres,Station,Full tank,Receipt no.
03/04/2026,41.2,Hill Road,Yes,00417
11/04/2026,38.9,Ring East,Yes,00502
02/05/2026,44,Hill Road,No,00611
09/05/2026,40.1,Ring East,Yes,00738
01/06/2026,39.4,Hill Road,Yes,00840
10/06/2026,42.7,Ring East,No,00953`;

const ACCOUNTS_CSV = `Accounts, exported from the old phone
Title;Password;Renews;Balance;A header that is far too long to be the label of a field
City library;plum ladder;2025-02-28;1,234;Card renews every March, at the front desk
Gym;quiet river;2025-02-29;12,500;
Bank;amber kite;soon;980;Ask for Sam;extra`;

async function chooseFile(page: Page, name: string, contents: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

async function openNewImport(page: Page) {
  await openPreview(page);
  await pressControls(page, 'New library', 'Import from CSV');
}

function buildWideCsv(filledCount: number, emptyCount: number) {
  const labels = Array.from({ length: filledCount + emptyCount }, (_item, index) => `Question ${index + 1}`);
  return `${labels.join()}\n${'Agree,'.repeat(filledCount)}`;
}

test('importing a new library', async ({ page, inspectScreen }) => {
  await openNewImport(page);
  await inspectScreen('import-choose-file');
  await chooseFile(page, 'fuel-2026.csv', FUEL_CSV);
  await expect(getControl(page, 'Import 6 entries')).toBeVisible();
  await inspectScreen('import-question');
  await pressControls(page, '3 April');
  await inspectScreen('import-preview');
  await pressControls(page, 'Import 6 entries');
  await expect(page.getByText('6 entries imported')).toBeVisible();
});

test('types, problems and the header row', async ({ page, inspectScreen }) => {
  await openNewImport(page);
  await chooseFile(page, 'accounts exported from the old phone before the move.csv', ACCOUNTS_CSV);
  await pressControls(page, 'Type of Renews, Text');
  await inspectScreen('import-type-sheet');
  await pressControls(page, 'Date');
  await inspectScreen('import-with-problems');
  await pressControls(page, 'Review 3 problems');
  await inspectScreen('import-problem-sheet');
  await pressControls(page, 'Close', 'Header row, Line 2');
  await inspectScreen('import-header-sheet');
});

test('a refused file, too many columns and progress', async ({ page, inspectScreen }) => {
  await openNewImport(page);
  await chooseFile(page, 'latin.csv', Buffer.from('Name\nCafé\n', 'latin1'));
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await inspectScreen('import-refused');
  await chooseFile(page, 'survey.csv', buildWideCsv(54, 20));
  await expect(page.getByText('Untick 4 more columns')).toBeVisible();
  await inspectScreen('import-too-many-columns');
  await chooseFile(page, 'readings.csv', `Reading\n${'7\n'.repeat(20_000)}`);
  await expect(getControl(page, 'Import 20,000 entries')).toBeVisible();
  await setFault(page, 'slowWrites');
  await pressControls(page, 'Import 20,000 entries');
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible({ timeout: 60_000 });
  await inspectScreen('import-progress');
});

test('importing into an existing library', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'All types');
  await pressControls(page, 'Library menu', 'Library settings', 'Import from CSV');
  await chooseFile(page, 'more.csv', 'date,Item,Number\n2025-04-02,,\n2025-05-01,Lamp,12.5');
  await expect(getControl(page, 'Skip duplicates')).toBeVisible();
  await inspectScreen('import-duplicates');
  await pressControls(page, 'Field for Item, No field');
  await inspectScreen('import-field-sheet');
});

test('exporting', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Restaurants');
  await pressControls(page, 'Library menu', 'Library settings', 'Export as CSV');
  await expect(getControl(page, 'Share')).toBeVisible();
  await inspectScreen('export');
  await pressControls(page, 'Back', 'Back', 'Back');
  await openLibrary(page, 'Passwords');
  await unlockDemoLibrary(page);
  await pressControls(page, 'Library menu', 'Library settings', 'Export as CSV', 'Include secrets');
  await inspectScreen('export-secrets');
});

test('exporting an empty or unreadable library', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Empty');
  await pressControls(page, 'Library menu', 'Library settings');
  await setFault(page, 'failedReads');
  await pressControls(page, 'Export as CSV');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('export-error');
  await setFault(page, 'none');
  await pressControls(page, 'Retry');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await inspectScreen('export-empty');
});

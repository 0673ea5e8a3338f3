import { expect, type Page } from '@playwright/test';

import {
  getControl,
  longPressControl,
  openLibrary,
  openPreview,
  pressControls,
  setFault,
  typeText,
  unlockDemoLibrary,
  waitForText,
} from '../support/preview';
import { test } from '../support/tour';

const DAY_MS = 86_400_000;

async function openLibrarySettings(page: Page, libraryName: string) {
  await openLibrary(page, libraryName);
  await pressControls(page, 'Library menu', 'Library settings');
  await expect(getControl(page, 'Edit fields')).toBeVisible();
}

test('empty Home, New library and a blank field editor', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await waitForText(page, 'Create your first library');
  await inspectScreen('home-empty');
  await pressControls(page, 'New library');
  await inspectScreen('new-library');
  await pressControls(page, 'Blank');
  await page.getByLabel('Type', { exact: true }).selectOption('Single choice');
  await pressControls(page, 'Save');
  await waitForText(page, 'Add at least one option');
  await inspectScreen('fields-errors');
  await pressControls(page, /^Icon, /);
  await inspectScreen('fields-icons');
  await pressControls(page, 'Pets', 'Close');
  await waitForText(page, 'Discard changes?');
  await inspectScreen('fields-discard');
});

test('a template in the field editor', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await pressControls(page, 'New library', 'Restaurants', /^Genre, /);
  await inspectScreen('fields');
  await pressControls(page, 'Thai', 'Reorder');
  await inspectScreen('fields-reorder-options');
  await pressControls(page, 'Done', 'Add options');
  await typeText(page, 'New options', 'Greek\nKorean');
  await inspectScreen('fields-add-options');
  await typeText(page, 'New options', 'Greek\nKorean\nthai');
  await pressControls(page, 'Add');
  await inspectScreen('fields-option-error');
  await pressControls(page, 'Cancel', 'Remove field');
  await inspectScreen('fields-removed');
  await setFault(page, 'fullDisk');
  await pressControls(page, 'Save');
  await waitForText(page, /out of storage/);
  await inspectScreen('fields-failed-save');
});

test('Home and its library menu', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Passwords');
  await unlockDemoLibrary(page);
  await pressControls(page, 'Library menu', 'Library settings');
  await inspectScreen('library-settings-protected');
  await pressControls(page, 'Back', 'Back');
  await inspectScreen('home');
  await longPressControl(page, /^Passwords, /);
  await inspectScreen('home-library-menu');
  await pressControls(page, 'Reorder');
  await inspectScreen('home-reorder');
  await pressControls(page, 'Done');
  await longPressControl(page, /^Passwords, /);
  await pressControls(page, 'Duplicate');
  await inspectScreen('duplicate-library');
});

test('Home with the backup reminder, while loading and after a failed read', async ({
  page,
  inspectScreen,
}) => {
  await openPreview(page, 'edge');
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await openPreview(page, 'edge');
  await waitForText(page, 'Back up now');
  await inspectScreen('home-reminder-long-name');
  await setFault(page, 'slowReads');
  await openPreview(page, 'edge');
  await inspectScreen('home-loading');
  await setFault(page, 'failedReads');
  await waitForText(page, 'Your libraries couldn’t be loaded');
  await inspectScreen('home-error');
});

test('Library settings and changing fields', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrarySettings(page, 'Weight log');
  await inspectScreen('library-settings');
  await pressControls(page, /^Default view, /);
  await inspectScreen('library-settings-default-view');
  await pressControls(page, 'Close', 'Back', 'Back');

  await openLibrarySettings(page, 'Restaurants');
  await pressControls(page, 'Edit fields', /^Genre, Single choice/, 'Remove Thai');
  await waitForText(page, /use this option/);
  await inspectScreen('fields-remove-option');
  await pressControls(page, 'Remove option', /^Rating, Rating/);
  await page.getByLabel('Type', { exact: true }).selectOption('Checkbox');
  await pressControls(page, 'Save');
  await waitForText(page, 'Apply these changes?');
  await inspectScreen('fields-confirmation');
  await setFault(page, 'slowWrites');
  await pressControls(page, 'Apply changes');
  await waitForText(page, 'Updating entries');
  await inspectScreen('fields-progress');
});

test('the field editor with 50 fields and with long text', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrarySettings(page, 'Fifty fields');
  await pressControls(page, 'Edit fields', /^Field 50, /);
  await page.getByText('A library can have at most 50 fields').scrollIntoViewIfNeeded();
  await inspectScreen('fields-fifty');
  await pressControls(page, 'Close', 'Back', 'Back');
  await openLibrarySettings(page, 'Long name.*');
  await inspectScreen('library-settings-long-text');
  await pressControls(page, 'Edit fields', /^Categories, /);
  await inspectScreen('fields-long-text');
});

test('Recently deleted', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrarySettings(page, 'Restaurants');
  await pressControls(page, /^Recently deleted/);
  await waitForText(page, 'Nothing deleted lately');
  await inspectScreen('recently-deleted-empty');
  await pressControls(page, 'Back', 'Back');
  for (const title of ['Baan Suan', 'Forno Rosso']) {
    await pressControls(page, title, 'Entry menu', 'Delete');
    await waitForText(page, 'Delete this entry?');
    await pressControls(page, 'Delete');
  }
  await pressControls(page, 'Library menu', 'Library settings', 'Recently deleted, 2');
  await waitForText(page, '30 days left');
  await inspectScreen('recently-deleted');
  await pressControls(page, 'Baan Suan');
  await inspectScreen('recently-deleted-menu');
  await pressControls(page, 'Remove for good');
  await waitForText(page, 'Remove this entry for good?');
  await inspectScreen('recently-deleted-confirmation');
});

test('Home with 1,000 libraries', async ({ page, inspectScreen }) => {
  await openPreview(page, 'many');
  await waitForText(page, '1,000 libraries');
  await inspectScreen('home-many');
  await longPressControl(page, /, \d+ entr/);
  await pressControls(page, 'Reorder');
  await waitForText(page, /of 1,000$/);
  await inspectScreen('home-many-reorder');
});

test('App settings', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await pressControls(page, 'Menu');
  await inspectScreen('home-menu');
  await pressControls(page, 'Settings');
  await inspectScreen('app-settings');
  await pressControls(page, 'Moss');
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await inspectScreen('app-settings-moss');
});

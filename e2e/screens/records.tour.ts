import { expect } from '@playwright/test';

import {
  getControl,
  openLibrary,
  openPreview,
  pressControls,
  setFault,
  typeText,
  unlockDemoLibrary,
} from '../support/preview';
import { test } from '../support/tour';

test('an entry with photos, its viewer and its menu', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Hikes');
  await pressControls(page, 'Sunset Ridge');
  await expect(page.getByText('1 / 3')).toBeVisible();
  await inspectScreen('entry');
  await pressControls(page, 'Photos, photo 1', 'Next photo');
  await inspectScreen('entry-photo-viewer');
  await pressControls(page, 'Close photo', 'Entry menu');
  await inspectScreen('entry-menu');
  await pressControls(page, 'Close', 'Edit');
  await expect(getControl(page, 'Save')).toBeVisible();
  await inspectScreen('editor');
});

test('a new entry: errors, a new option and a denied permission', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Hikes');
  await pressControls(page, 'Add entry');
  await typeText(page, 'Distance (km)', '11,4');
  await pressControls(page, 'Rating, 4 stars', 'Sunny', 'Save');
  await expect(page.getByText('Trail is required')).toBeVisible();
  await inspectScreen('editor-required');
  await pressControls(page, 'Add option to Conditions');
  await inspectScreen('editor-new-option');
  await setFault(page, 'deniedPhotos');
  await pressControls(page, 'Cancel', 'Camera, add to Photos');
  await getControl(page, 'Open settings').scrollIntoViewIfNeeded();
  await inspectScreen('editor-denied-camera');
});

test('a restored draft and a failed save', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Cards');
  await unlockDemoLibrary(page);
  await pressControls(page, 'Add entry');
  await typeText(page, 'Card', 'Travel card');
  await typeText(page, 'Number', '4111 1111 1111 1111');
  await page.evaluate(() => {
    for (const isHidden of [true, false]) {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await unlockDemoLibrary(page);
  await expect(page.getByText('Draft restored')).toBeVisible();
  await inspectScreen('editor-draft');
  await setFault(page, 'fullDisk');
  await pressControls(page, 'Save');
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await inspectScreen('editor-failed-save');
});

test('a secret and the password generator', async ({ page, inspectScreen }) => {
  await page.context().grantPermissions(['clipboard-write']);
  await openPreview(page, 'demo');
  await openLibrary(page, 'Passwords');
  await unlockDemoLibrary(page);
  await pressControls(page, 'City library', 'Copy Password');
  await expect(page.getByText(/^Password copied/)).toBeVisible();
  await inspectScreen('entry-secret');
  await pressControls(page, 'Show Password');
  await inspectScreen('entry-secret-revealed');
  await pressControls(page, 'Edit', 'Generate Password');
  await inspectScreen('editor-generator');
});

test('every field type, in fifty fields', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Fifty fields');
  await pressControls(page, 'Sample entry');
  await page.getByText('Field 27', { exact: true }).scrollIntoViewIfNeeded();
  await inspectScreen('entry-fifty-fields');
  await pressControls(page, 'Edit');
  await expect(getControl(page, 'Save')).toBeVisible();
  await inspectScreen('editor-fifty-fields');
  await getControl(page, 'Field 13, photo 1').scrollIntoViewIfNeeded();
  await inspectScreen('editor-fifty-fields-scrolled');
});

test('long text, and an entry that is loading or unreadable', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await openLibrary(page, 'Long name.*');
  await pressControls(page, /^A sentence that/);
  await expect(getControl(page, 'Edit')).toBeVisible();
  await inspectScreen('entry-long-text');
  await setFault(page, 'slowReads');
  await pressControls(page, 'Edit');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspectScreen('editor-loading');
  await setFault(page, 'failedReads');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await inspectScreen('editor-error');
  await setFault(page, 'none');
  await pressControls(page, 'Retry');
  await expect(getControl(page, 'Save')).toBeVisible();
  await inspectScreen('editor-long-text');
});

test('deleting an entry, and opening one that no longer exists', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Hikes');
  await pressControls(page, 'Sunset Ridge', 'Entry menu', 'Delete');
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await inspectScreen('entry-deletion');
  // The list keeps the deleted entry until it can be read again.
  await setFault(page, 'slowReads');
  await pressControls(page, 'Delete', 'Sunset Ridge');
  await setFault(page, 'none');
  await expect(page.getByText('This entry is no longer here')).toBeVisible();
  await inspectScreen('entry-missing');
});

import { expect, type Page } from '@playwright/test';

import { getControl, openLibrary, openPreview, pressControls, typeText } from '../support/preview';
import { addPhoto, pickDate, saveEntry } from '../support/records';
import { test } from '../support/tour';

// Each test does one real job from an empty installation.

const PASSWORD = 'plum ladder fjord orbit';

async function createFromTemplate(page: Page, templateName: string) {
  await pressControls(page, 'New library', templateName, 'Save');
}

async function importRows(
  page: Page,
  fileName: string,
  header: string,
  rowCount: number,
  buildRow: (index: number) => string,
) {
  const rows = Array.from({ length: rowCount }, (_item, index) => buildRow(index + 1));
  await pressControls(page, 'New library', 'Import from CSV');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from([header, ...rows].join('\n')) });
  await pressControls(page, /^Import [\d,]+ entries$/);
}

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a daily weight log', async ({ page, inspectScreen }) => {
    await openPreview(page);
    await createFromTemplate(page, 'Weight log');
    await pressControls(page, 'Add entry');
    await pickDate(page, 'Date', '2025-01-06');
    await typeText(page, 'Weight', '93,5');
    await pressControls(page, 'Save and add another');
    await expect(page.getByLabel('Weight', { exact: true })).toHaveValue('');
    await typeText(page, 'Weight', '92.8');
    await saveEntry(page);
    await inspectScreen('job-weight-list');

    await pressControls(page, 'Back');
    await openLibrary(page, 'Weight log');

    await expect(page.getByLabel('Latest: 92,8')).toBeVisible();
    await inspectScreen('job-weight-graph');
  });
});

test('a collection of 3,000 items that gains photos', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await importRows(
    page,
    'stamps.csv',
    'Name,Country,Year',
    3000,
    (index) => `Stamp ${index},${['Peru', 'Japan', 'Kenya'][index % 3]},${1900 + (index % 100)}`,
  );
  await pressControls(page, 'Library menu', 'Library settings', 'Edit fields', 'Add field');
  await typeText(page, 'Label', 'Photo');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Image');
  await pressControls(page, 'Save', 'Back', 'Stamp 3000', 'Edit');
  await addPhoto(page, 'Photo', { width: 4000, height: 3000 });
  await saveEntry(page);

  await pressControls(page, 'Image list');

  await expect(getControl(page, 'Stamp 3000').locator('img')).toHaveJSProperty('naturalWidth', 2048);
  await inspectScreen('job-collection');
});

test('300 passwords', async ({ page, inspectScreen }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPreview(page);
  await importRows(
    page,
    'passwords.csv',
    'name,url,username,password',
    300,
    (index) => `Site ${index},https://site${index}.example,user${index},secret-${index}`,
  );
  await expect(getControl(page, 'Not now')).toBeVisible();
  await inspectScreen('job-passwords-suggestion');
  await typeText(page, 'New password', PASSWORD);
  await typeText(page, 'Repeat new password', PASSWORD);
  await pressControls(page, 'Set password', 'Library menu', 'Lock now', /, Locked$/);
  await typeText(page, 'Password', PASSWORD);
  await pressControls(page, 'Unlock');
  await typeText(page, 'Search entries', 'site 142');

  await pressControls(page, 'Site 142', /^Copy password$/i);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('secret-142');
  await inspectScreen('job-passwords-entry');
});

test('a to-do list', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await createFromTemplate(page, 'To-do');
  await pressControls(page, 'Add entry');
  await inspectScreen('job-todo-editor');
  await typeText(page, 'Task', 'Buy stamps');
  await saveEntry(page);

  await pressControls(page, 'Done: Buy stamps');

  await expect(getControl(page, 'Done: Buy stamps')).toBeChecked();
});

test('a diary', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await createFromTemplate(page, 'Diary');
  await pressControls(page, 'Add entry');
  await inspectScreen('job-diary-editor');
  await typeText(page, 'Story', 'Nothing happened, and it was lovely.');
  await saveEntry(page);

  await pressControls(page, 'Back');
  await openLibrary(page, 'Diary');

  await expect(getControl(page, /, 1 entry$/)).toBeChecked();
  await inspectScreen('job-diary-calendar');
});

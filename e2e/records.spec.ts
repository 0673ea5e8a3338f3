import { expect, type Page, test } from '@playwright/test';

import { getControl, openLibrary, openPreview, pressControls, typeText } from './support/preview';
import { addPhoto, pickDate, saveEntry } from './support/records';

const TYPED_TEXTS = {
  Text: 'Café Débito',
  'Long text': 'First line\nSecond line',
  Number: '-1234.5',
  URL: 'https://example.com/a?b=c',
  Phone: '+1 202 555 0199',
  'E-mail': 'someone@example.com',
  Secret: ' s3cret ',
};

async function openNewEntry(page: Page, libraryName: string) {
  await openPreview(page, 'edge');
  await openLibrary(page, libraryName);
  await pressControls(page, 'Add entry');
}

async function loadAppAndOpenEntry(page: Page, libraryName: string, title: string) {
  await openPreview(page, 'edge');
  await openLibrary(page, libraryName);
  await pressControls(page, title);
}

async function openPhotoViewer(page: Page) {
  await loadAppAndOpenEntry(page, 'All types', 'Sample entry');
  await pressControls(page, 'Image, photo 1');
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
}

test('an entry with all 14 types survives a reload unchanged', async ({ page }) => {
  await openNewEntry(page, 'All types');
  for (const [label, text] of Object.entries(TYPED_TEXTS)) await typeText(page, label, text);
  await pickDate(page, 'Date', '1999-12-31');
  await pickDate(page, 'Date and time', '2025-03-31T00:30');
  await page.getByRole('combobox', { name: 'Single choice' }).selectOption('Medium');
  await pressControls(page, 'Checkbox', 'Small', 'Large', 'Rating, 4 stars');
  await addPhoto(page, 'Image');
  await saveEntry(page);

  await loadAppAndOpenEntry(page, 'All types', TYPED_TEXTS.Text);
  await pressControls(page, 'Edit');
  await expect(page.getByRole('heading', { name: 'Edit entry' })).toBeVisible();
  await pressControls(page, 'Show Secret');

  for (const [label, text] of Object.entries(TYPED_TEXTS)) {
    await expect(page.getByRole('textbox', { name: label, exact: true })).toHaveValue(text);
  }
  await expect(getControl(page, 'Date, Friday 31 December 1999')).toBeVisible();
  await expect(getControl(page, 'Date and time, 31 March 2025, 00:30')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Single choice' })).toHaveValue('Medium');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Checkbox/, /Small/, /Large/]);
  await expect(getControl(page, 'Rating, 4 stars')).toBeChecked();
  await expect(getControl(page, 'Image, photo 1').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a date stays the same day after a reload', async ({ page }) => {
      await openNewEntry(page, 'Empty');
      await typeText(page, 'Text', 'New year');
      await pickDate(page, 'Date', '2025-01-01');
      await saveEntry(page);

      await loadAppAndOpenEntry(page, 'Empty', 'New year');

      await expect(page.getByText('Wednesday 1 January 2025')).toBeVisible();
    });
  });
}

test('the return key moves to the next keyboard field', async ({ page }) => {
  await openNewEntry(page, 'All types');

  await page.getByRole('textbox', { name: 'Number' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'URL' })).toBeFocused();
});

test('Save scrolls the first error into view', async ({ page }) => {
  await openNewEntry(page, 'Fifty fields');
  await typeText(page, 'Field 45', 'not a number');
  await typeText(page, 'Field 1', 'Back at the top');

  await pressControls(page, 'Save');

  await expect(page.getByText(/^Enter a number/)).toBeInViewport();
});

test('a swipe in the photo viewer displays the next photo', async ({ page }) => {
  await openPhotoViewer(page);

  await page.mouse.move(320, 150);
  await page.mouse.down();
  await page.mouse.move(60, 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a double tap in the photo viewer zooms in', async ({ page }) => {
  await openPhotoViewer(page);
  const photo = page.getByRole('img', { name: 'Photo 1 of 2' }).locator('img').first();

  await page.mouse.dblclick(195, 420);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('a pinch in the photo viewer zooms in', async ({ page }) => {
  await openPhotoViewer(page);
  const photo = page.getByRole('img', { name: 'Photo 1 of 2' }).locator('img').first();
  const session = await page.context().newCDPSession(page);

  for (let distance = 20; distance <= 160; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1.5 * 390);
});

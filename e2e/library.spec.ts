import { expect, test } from '@playwright/test';

import { openLibrary, openPreview, pressControls } from './support/preview';

const ROW_NAME = /^\S+ [a-z]+ \d+$/;
const MAX_MOUNTED_ROW_COUNT = 60;

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'large');
  await openLibrary(page, 'Collection');
  await page.getByLabel(ROW_NAME).first().hover();
});

test('opening a record and returning keeps the scroll position', async ({ page }) => {
  const firstName = await page.getByLabel(ROW_NAME).first().getAttribute('aria-label');
  await page.mouse.wheel(0, 50_000);
  await expect(page.getByLabel(firstName!, { exact: true })).toHaveCount(0);
  const rowName = await page.getByLabel(ROW_NAME).nth(5).getAttribute('aria-label');
  const row = page.getByLabel(rowName!, { exact: true });

  await row.click();
  await expect(page.getByRole('heading', { name: rowName! })).toBeVisible();
  await pressControls(page, 'Back');

  await expect(row).toBeInViewport();
});

test('a list under another screen keeps only a window of rows mounted', async ({ page }) => {
  await pressControls(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Name' }).fill('Covered lamp 1');
  await pressControls(page, 'Save and add another');

  await expect(page.getByLabel('Covered lamp 1')).toBeAttached();
  expect(await page.getByLabel(ROW_NAME).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

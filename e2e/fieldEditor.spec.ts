import { expect, type Page, test } from '@playwright/test';

import { getControl, longPressControl, openPreview, pressControls, typeText } from './support/preview';

const HANDLE_X = 38;
const DRAG_ACTIVATION_MS = 400;

/** Drags the row that contains one control, by its handle, to above the row that contains another. */
async function dragRow(page: Page, sourceName: RegExp, targetName: RegExp) {
  await getControl(page, sourceName).hover();
  const source = (await getControl(page, sourceName).boundingBox())!;
  const target = (await getControl(page, targetName).boundingBox())!;
  await page.mouse.move(HANDLE_X, source.y + source.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(HANDLE_X, target.y, { steps: 20 });
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.up();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
}

test('a drag reorders fields, and the order is saved', async ({ page }) => {
  await openPreview(page);
  await pressControls(page, 'New library', 'Restaurants');

  await dragRow(page, /^Website, /, /^Name, /);
  await pressControls(page, 'Save', 'Library menu', 'Library settings', 'Edit fields');

  await expect(page.locator('[aria-expanded]:visible')).toHaveText([
    /Website/,
    /Name/,
    /Location/,
    /Genre/,
    /Rating/,
  ]);
});

test('a drag reorders libraries on Home', async ({ page }) => {
  await openPreview(page, 'demo');
  await longPressControl(page, /^Diary, /);
  await pressControls(page, 'Reorder');

  await dragRow(page, /^Move Diary down$/, /^Move Restaurants down$/);
  await pressControls(page, 'Done');

  await longPressControl(page, /^Diary, /);
  await expect(getControl(page, 'Rename')).toBeVisible();
  await expect(getControl(page, 'Move to top')).toBeHidden();
});

test('Save scrolls to the first invalid field and focuses its label', async ({ page }) => {
  await openPreview(page, 'edge');
  await pressControls(
    page,
    /^Fifty fields, /,
    'Library menu',
    'Library settings',
    'Edit fields',
    /^Field 40, /,
  );
  await typeText(page, 'Label', 'Field 1');
  await pressControls(page, /^Field 2, /);

  await pressControls(page, 'Save');

  await expect(page.getByText('Another field has this label')).toBeInViewport();
  await expect(page.getByLabel('Label', { exact: true })).toBeFocused();
});

import { expect, type Locator, type Page, test } from '@playwright/test';

import { getControl, openLibrary, openPreview, pressControls } from './support/preview';

/** Drags horizontally between two fractions of the element's width. */
async function dragAcross(page: Page, element: Locator, startFraction: number, endFraction: number) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endFraction, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a swipe to the left displays the next month', async ({ page }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Diary');
  await pressControls(page, 'Calendar', /choose a month$/, 'March');

  await dragAcross(page, page.getByRole('radiogroup', { name: /^Days of March/ }), 0.8, 0.2);

  await expect(getControl(page, /^April \d+, choose a month$/)).toBeVisible();
});

test('a drag to the end of the graph selects the latest point', async ({ page }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Weight log');
  await pressControls(page, 'Graph', '30 days');

  await dragAcross(page, page.getByRole('img', { name: /^Line graph/ }), 0.4, 0.99);

  await expect(getControl(page, /^73\.4 on .*, open entry$/)).toBeVisible();
});

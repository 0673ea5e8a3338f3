import { expect, type Page } from '@playwright/test';

import { pressControls } from './preview';

/** Chooses `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` in a date field. */
export async function pickDate(page: Page, fieldLabel: string, wallClock: string) {
  await pressControls(page, new RegExp(`^${fieldLabel}, `));
  await page.getByLabel('Date picker').fill(wallClock);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Adds a generated picture from the gallery to an image field that has no photo yet. */
export async function addPhoto(page: Page, fieldLabel: string, size = { width: 800, height: 600 }) {
  const dataUrl = await page.evaluate((canvasSize) => {
    const canvas = Object.assign(document.createElement('canvas'), canvasSize);
    Object.assign(canvas.getContext('2d')!, { fillStyle: 'teal' }).fillRect(
      0,
      0,
      canvas.width,
      canvas.height,
    );
    return canvas.toDataURL('image/png');
  }, size);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, `Gallery, add to ${fieldLabel}`);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: `${fieldLabel}, photo 1` })).toBeVisible();
}

export async function saveEntry(page: Page) {
  await pressControls(page, 'Save');
  await expect(page.getByText('Entry saved')).toBeVisible();
}

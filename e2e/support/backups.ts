import type { Page } from '@playwright/test';

import { pressControls } from './preview';

export function openBackupScreen(page: Page) {
  return pressControls(page, 'Menu', 'Backup & Restore');
}

/** Presses "Create backup", and returns the path of the downloaded file. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressControls(page, 'Create backup');
  return (await download).path();
}

/** Presses a control that opens the document picker, and picks a path or a file with the given text. */
export async function pickBackup(page: Page, file: string | { text: string }, controlName = 'Restore') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, controlName);
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(file.text) },
  );
}

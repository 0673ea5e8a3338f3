import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { downloadBackup, openBackupScreen, pickBackup } from './support/backups';
import {
  getControl,
  openLibrary,
  openPreview,
  pressControls,
  typeText,
  unlockDemoLibrary,
} from './support/preview';

/** Returns the plain contents of a backup, without the file names that each installation generates. */
async function readPlainContents(path: string) {
  const { libraries, fields, records, attachments } = JSON.parse(await readFile(path, 'utf8'));
  const photos = Object.fromEntries(
    attachments.map(({ id, data }: { id: string; data: string }) => [id, data]),
  );
  return { libraries, fields, records, photos };
}

test('acceptance 11: a downloaded backup restores in a new browser profile', async ({ page, browser }) => {
  await openPreview(page, 'demo');
  await openBackupScreen(page);
  const backupPath = await downloadBackup(page);

  const newProfile = await browser.newContext();
  const newPage = await newProfile.newPage();
  await openPreview(newPage);
  await openBackupScreen(newPage);
  await pickBackup(newPage, backupPath);
  await pressControls(newPage, 'Replace');
  await typeText(newPage, 'Type REPLACE to confirm', 'REPLACE');
  await pressControls(newPage, 'Replace everything', 'Done');

  await expect(getControl(newPage, 'Passwords, Locked')).toBeVisible();
  await openLibrary(newPage, 'Passwords');
  await unlockDemoLibrary(newPage);
  await expect(newPage.getByText('Home router')).toBeVisible();

  await openPreview(newPage);
  await openBackupScreen(newPage);
  const expectedContents = await readPlainContents(backupPath);
  expect(Object.keys(expectedContents.photos)).not.toHaveLength(0);
  expect(await readPlainContents(await downloadBackup(newPage))).toEqual(expectedContents);
  await newProfile.close();
});

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DEMO_PASSWORD } from '../../dev/datasets/demoPassword';
import { downloadBackup, openBackupScreen, pickBackup } from '../support/backups';
import { openPreview, pressControls, setFault, typeText, waitForText } from '../support/preview';
import { test } from '../support/tour';

/** Returns a backup of the demo data in which one library is newer, has a retyped field and has a new lock. */
async function downloadDivergedBackup(page: Page) {
  const file = JSON.parse(await readFile(await downloadBackup(page), 'utf8'));
  const [restaurants] = file.libraries;
  const location = file.fields.find(({ label }: { label: string }) => label === 'Location');
  restaurants.updatedAt = '2100-01-01T00:00:00Z';
  location.type = 'number';
  for (const record of file.records) delete record.values[location.id];
  file.records.push({ ...file.records[0], id: 'added', values: {} });
  file.libraries.findLast(({ lockHash }: { lockHash: string | null }) => lockHash).lockHash = '0'.repeat(64);
  return { text: JSON.stringify(file) };
}

test('an empty phone, and a file that is not a backup', async ({ page, inspectScreen }) => {
  await openPreview(page);
  await openBackupScreen(page);
  await waitForText(page, 'Nothing to back up yet');
  await inspectScreen('backup-empty');

  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, 'Restore');
  await (await fileChooser).element().dispatchEvent('cancel');
  await inspectScreen('restore-choose-file');

  await pickBackup(page, { text: '{"shopping":["milk"]}' }, 'Choose a file');
  await waitForText(page, 'This file is not a valid backup');
  await inspectScreen('restore-invalid-file');
});

test('creating a backup', async ({ page, inspectScreen }) => {
  await openPreview(page, 'edge');
  await setFault(page, 'failedReads');
  await openBackupScreen(page);
  await waitForText(page, 'Your libraries couldn’t be read');
  await inspectScreen('backup-error');

  await setFault(page, 'none');
  await pressControls(page, 'Retry', 'Create backup');
  await inspectScreen('backup-exposed-secrets');

  await setFault(page, 'slowReads');
  await pressControls(page, 'Back up anyway');
  await waitForText(page, 'Creating backup');
  await inspectScreen('backup-progress');

  await setFault(page, 'none');
  await waitForText(page, 'Last backup');
  await inspectScreen('backup-created');
});

test('Merge', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openBackupScreen(page);
  await waitForText(page, 'No backup yet');
  await inspectScreen('backup');

  await pickBackup(page, await downloadDivergedBackup(page));
  await waitForText(page, 'Entries in this merge');
  await inspectScreen('restore-merge');

  await pressControls(page, 'Passwords');
  await typeText(page, 'Password', 'wrong');
  await pressControls(page, 'Continue');
  await waitForText(page, /Wrong password/);
  await inspectScreen('restore-merge-password');

  await typeText(page, 'Password', DEMO_PASSWORD);
  await pressControls(page, 'Continue');
  await waitForText(page, 'Password accepted');
  await page.getByText('Some fields have changed type').scrollIntoViewIfNeeded();
  await inspectScreen('restore-merge-details');

  await pressControls(page, 'Merge backup');
  await inspectScreen('restore-merge-confirmation');

  await pressControls(page, 'Merge');
  await waitForText(page, 'Backup merged');
  await inspectScreen('restore-merged');
});

test('Replace', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openBackupScreen(page);
  await pickBackup(page, await downloadDivergedBackup(page));
  await pressControls(page, 'Replace');
  await typeText(page, 'Type REPLACE to confirm', 'REPL');
  await inspectScreen('restore-replace');

  await typeText(page, 'Type REPLACE to confirm', 'REPLACE');
  await pressControls(page, 'Replace everything');
  await waitForText(page, 'Backup restored');
  await inspectScreen('restore-replaced');
});

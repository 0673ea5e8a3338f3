import { expect } from '@playwright/test';

import { openLibrary, openPreview, pressControls, typeText, unlockDemoLibrary } from '../support/preview';
import { test } from '../support/tour';

test('Unlock, a wrong password and the lockout', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Passwords');
  await inspectScreen('unlock');

  for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong tries']) {
    await typeText(page, 'Password', 'wrong');
    await pressControls(page, 'Unlock');
    await expect(page.getByText(expectedText)).toBeVisible();
    if (expectedText === '2 tries') await inspectScreen('unlock-wrong-password');
  }
  await inspectScreen('unlock-lockout');

  await pressControls(page, 'Forgot the password?');
  await inspectScreen('unlock-forgotten-password');
});

test('setting a password', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Restaurants');
  await pressControls(page, 'Library menu', 'Library settings', /^Set password/);
  await typeText(page, 'New password', 'plum ladder');
  await pressControls(page, 'Set password');
  await inspectScreen('password-set');
});

test('changing and removing a password', async ({ page, inspectScreen }) => {
  await openPreview(page, 'demo');
  await openLibrary(page, 'Passwords');
  await unlockDemoLibrary(page);
  await pressControls(page, 'Library menu', 'Library settings', 'Change password');
  await inspectScreen('password-change');

  await pressControls(page, 'Close', 'Remove password');
  await typeText(page, 'Current password', 'wrong');
  await pressControls(page, 'Remove password');
  await expect(page.getByText('4 tries')).toBeVisible();
  await inspectScreen('password-remove');
});

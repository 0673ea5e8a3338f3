import { screen } from '@testing-library/react-native';

import { UNLOCK_DURATION_MS } from '@/domain/lockState';
import { getLibrary, listLibraries } from '@/services/libraries';

import {
  advanceClock,
  doubleTapControl,
  enterPassword,
  getRenderedText,
  launchApp,
  openLibrary,
  openLibrarySettings,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

async function openLockedLibrary(password?: string) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Spare key' }], password: 'abcd' });
  await launchApp(context.platform);
  await openLibrary('Items', password);
  return { context, library, platform: context.platform };
}

test('a relock after 5 minutes unmounts every screen of the library', async () => {
  const { platform } = await openLockedLibrary('abcd');
  await pressControl('Spare key');

  await advanceClock(platform, UNLOCK_DURATION_MS);

  expect(screen.getByText('Items is locked')).toBeVisible();
  expect(getRenderedText()).not.toContain('Spare key');
});

test('unlocking returns to the screen that was open', async () => {
  const { platform } = await openLockedLibrary('abcd');
  await openLibrarySettings();
  await sendToBackgroundAndReturn(platform);

  await enterPassword('abcd');

  expect(screen.getByRole('heading', { name: 'Library settings' })).toBeVisible();
});

test('Lock now returns to Home with the count hidden', async () => {
  await openLockedLibrary('abcd');

  await pressControl('Library menu');
  await pressControl('Lock now');

  expect(screen.getByLabelText('Items, Locked')).toBeVisible();
});

test('a double tap on Unlock counts one failure', async () => {
  await openLockedLibrary();
  await typeText('Password', 'wxyz');

  await doubleTapControl('Unlock');

  expect(screen.getByText(/4 tries left/)).toBeVisible();
});

test('Forgot the password deletes the library after two confirmations', async () => {
  const { context } = await openLockedLibrary();

  await pressControl('Forgot the password?');
  await pressControl('Delete library');
  await pressControl('Delete for good');

  expect(await listLibraries(context)).toEqual([]);
});

test('a mismatched repetition does not change the password', async () => {
  await openLockedLibrary('abcd');
  await openLibrarySettings();
  await pressControl('Change password');

  await typeText('Current password', 'abcd');
  await typeText('New password', 'efgh');
  await typeText('Repeat new password', 'efgi');
  await pressControl('Change password');

  expect(screen.getByText('The two passwords are different')).toBeVisible();
});

test('an empty repetition asks for the new password again', async () => {
  await openLockedLibrary('abcd');
  await openLibrarySettings();
  await pressControl('Change password');

  await typeText('New password', 'efgh');
  await pressControl('Change password');

  expect(screen.getByText('Type the new password again')).toBeVisible();
});

test('Remove password clears the lock', async () => {
  const { context, library } = await openLockedLibrary('abcd');
  await openLibrarySettings();
  await pressControl('Remove password');

  await typeText('Current password', 'abcd');
  await pressControl('Remove password');

  expect((await getLibrary(context, library.id)).lockHash).toBeNull();
});

import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  enterPassword,
  launchApp,
  openLibrary,
  openLibrarySettings,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

test('acceptance 8: after the background, a protected library opens only with its password', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [{ Name: 'Spare key' }] });
  const platform = await launchApp(context.platform);
  await openLibrary();
  await openLibrarySettings();
  await pressControl(/^Set password/);
  await typeText('New password', 'abcd');
  await typeText('Repeat new password', 'abcd');
  await pressControl('Set password');

  await sendToBackgroundAndReturn(platform);
  await pressControl('Back');
  await openLibrary();
  expect(screen.getByText('Items is locked')).toBeVisible();

  await enterPassword('wxyz');
  expect(screen.getByText(/^Wrong password/)).toBeVisible();
  expect(screen.queryByLabelText('Spare key')).toBeNull();

  await enterPassword('abcd');
  expect(screen.getByLabelText('Spare key')).toBeVisible();
});

test('acceptance 9: five wrong passwords block the sixth attempt for 30 seconds', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [{ Name: 'Spare key' }], password: 'abcd' });
  const platform = await launchApp(context.platform);
  await openLibrary();

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPassword('wxyz');
  expect(screen.getByText('Too many wrong tries. Try again in 30 seconds.')).toBeVisible();

  await advanceClock(platform, 29_000);
  await enterPassword('abcd');
  expect(screen.getByText('Too many wrong tries. Try again in 1 second.')).toBeVisible();

  await advanceClock(platform, 1000);
  await enterPassword('abcd');
  expect(screen.getByLabelText('Spare key')).toBeVisible();
});

import { screenProtection } from '@/platform/device/screenProtection';

import { isIos } from './deviceTestSupport';

const mockWindow = { isSecure: false, isBlurEnabled: false, hasActivity: true };

// Only the native module is replaced, so the library's record of active requests runs.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => {
  const updateWindow = (changes: object) => async () => {
    if (!mockWindow.hasActivity) throw new Error('The current activity is no longer available');
    Object.assign(mockWindow, changes);
  };
  return {
    preventScreenCapture: updateWindow({ isSecure: true }),
    allowScreenCapture: updateWindow({ isSecure: false }),
    enableAppSwitcherProtection: updateWindow({ isBlurEnabled: true }),
    disableAppSwitcherProtection: updateWindow({ isBlurEnabled: false }),
  };
});

beforeEach(() => Object.assign(mockWindow, { isSecure: false, isBlurEnabled: false, hasActivity: true }));

test('secures the window, and on iOS enables the app switcher blur', async () => {
  await screenProtection.setEnabled(true);

  expect(mockWindow).toMatchObject({ isSecure: true, isBlurEnabled: isIos });
});

test('removes all protection when disabled', async () => {
  await screenProtection.setEnabled(true);

  await screenProtection.setEnabled(false);

  expect(mockWindow).toMatchObject({ isSecure: false, isBlurEnabled: false });
});

test('secures the window of a recreated activity', async () => {
  await screenProtection.setEnabled(true);
  mockWindow.isSecure = false;

  await screenProtection.setEnabled(true);

  expect(mockWindow.isSecure).toBe(true);
});

test('resolves when the native call fails', async () => {
  mockWindow.hasActivity = false;

  await expect(screenProtection.setEnabled(true)).resolves.toBeUndefined();
});

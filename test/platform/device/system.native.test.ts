import { setStringAsync } from 'expo-clipboard';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { appState } from '@/platform/device/appState';
import { clipboard } from '@/platform/device/clipboard';
import { haptics } from '@/platform/device/haptics';
import { keyStore } from '@/platform/device/keyStore';
import { linking } from '@/platform/device/linking';
import { holdSplashScreen, splashScreen } from '@/platform/device/splashScreen';

import { createNativeError, isIos } from './deviceTestSupport';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-splash-screen');
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
}));

beforeEach(() => jest.clearAllMocks());

describe('appState', () => {
  test('omits the inactive state', () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [[, emitStatus]] = jest.mocked(AppState.addEventListener).mock.calls;

    for (const status of ['inactive', 'background', 'active'] as const) emitStatus(status);

    expect(listener.mock.calls).toEqual([['background'], ['active']]);
  });

  test('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    jest.mocked(AppState.addEventListener).mockReturnValueOnce(subscription);

    appState.subscribe(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('keyStore', () => {
  test('binds an item to this device', async () => {
    await keyStore.setItem('name', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('name', 'value', {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test('does not report a read error as a missing item', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(createNativeError('ERR_KEY_CHAIN'));

    await expect(keyStore.getItem('name')).rejects.toThrow('ERR_KEY_CHAIN');
  });
});

describe('splashScreen', () => {
  test('disables automatic hiding', () => {
    jest.mocked(preventAutoHideAsync).mockResolvedValue(true);

    holdSplashScreen();

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  test('hides on request', () => {
    jest.mocked(hideAsync).mockResolvedValue();

    splashScreen.hide();

    expect(hideAsync).toHaveBeenCalledTimes(1);
  });
});

test('plays haptics through the call that needs no permission', () => {
  jest.mocked(selectionAsync).mockResolvedValue();
  jest.mocked(performAndroidHapticsAsync).mockResolvedValue();

  haptics.playSelection();

  if (isIos) expect(selectionAsync).toHaveBeenCalledTimes(1);
  else expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Clock_Tick);
});

test('clears the clipboard with an empty string', async () => {
  await clipboard.setText('');

  expect(setStringAsync).toHaveBeenCalledWith('');
});

test('rejects a URL that no app handles', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

  await expect(linking.openUrl('tel:123')).rejects.toThrow('No Activity found');
});

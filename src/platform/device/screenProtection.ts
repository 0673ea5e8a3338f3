import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../system';
import { ignoreRejection } from './nativeErrors';

const MAX_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  async setEnabled(isEnabled) {
    // The module ignores a repeated request, even after Android has recreated the activity without its
    // secure flag, so every change starts with a reset. The native calls run in order.
    const operations = [allowScreenCaptureAsync()];
    // iOS needs this too, because its blur covers the root view and not a modal above it.
    if (isEnabled) operations.push(preventScreenCaptureAsync());
    if (Platform.OS === 'ios') {
      operations.push(
        isEnabled
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync(),
      );
    }
    await ignoreRejection(Promise.all(operations));
  },
};

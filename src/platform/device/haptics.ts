import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../system';
import { ignoreRejection } from './nativeErrors';

export const haptics: Haptics = {
  playSelection() {
    // On Android, selectionAsync needs the VIBRATE permission and ignores the touch feedback setting.
    void ignoreRejection(
      Platform.OS === 'ios' ? selectionAsync() : performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    );
  },
};

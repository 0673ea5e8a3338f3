import { openSettings, openURL } from 'expo-linking';

import type { Linking } from '../system';

export const linking: Linking = {
  // canOpenURL is not consulted: Android 11 and later answer false for `tel:` and `mailto:`.
  async openUrl(url) {
    await openURL(url);
  },
  openSettings: () => openSettings(),
};

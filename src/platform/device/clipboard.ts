import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../system';

export const clipboard: Clipboard = {
  async setText(text) {
    await setStringAsync(text);
  },
};

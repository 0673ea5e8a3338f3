import { AppState } from 'react-native';

import type { AppStateSource } from '../system';

export const appState: AppStateSource = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'background') listener(status);
    });
    return () => subscription.remove();
  },
};

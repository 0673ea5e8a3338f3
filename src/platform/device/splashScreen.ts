import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../system';
import { ignoreRejection } from './nativeErrors';

/** Keeps the splash screen until `splashScreen.hide`. Call it before the first render. */
export function holdSplashScreen(): void {
  void ignoreRejection(preventAutoHideAsync());
}

export const splashScreen: SplashScreen = {
  hide: () => void ignoreRejection(hideAsync()),
};

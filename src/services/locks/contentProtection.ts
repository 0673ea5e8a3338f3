import type { Unsubscribe } from '@/platform/system';

import type { ServiceContext } from '../context';
import { listUnlockedLibraryIds } from './lockSession';

/** Hides the app from the app switcher while any protected library is unlocked, and drops decoded photos on relock. */
export function startContentProtection(context: ServiceContext): Unsubscribe {
  const { photoPicker, screenProtection } = context.platform;
  let unlockedCount = 0;
  let isProtected = false;

  function setProtection(isEnabled: boolean): void {
    if (isEnabled !== isProtected) void screenProtection.setEnabled(isEnabled);
    isProtected = isEnabled;
  }

  const unsubscribeFromStore = context.lockStore.subscribe(() => {
    const previousCount = unlockedCount;
    unlockedCount = listUnlockedLibraryIds(context).length;
    if (unlockedCount < previousCount) void photoPicker.clearImageCache();
    if (unlockedCount > 0) setProtection(true);
  });

  // Protection ends on resume, not at relock: the system takes its snapshot while the app goes to the background.
  const unsubscribeFromAppState = context.platform.appState.subscribe((status) => {
    if (status === 'active') setProtection(unlockedCount > 0);
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromAppState();
  };
}

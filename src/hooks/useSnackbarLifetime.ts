import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Announces each snackbar message once and hides it later, however many screens display it meanwhile. */
export function useSnackbarLifetime(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useSnackbarStore.subscribe(({ message }) => {
      clearTimeout(timer);
      if (!message) return;
      AccessibilityInfo.announceForAccessibility(message.text);
      const isShort = !message.action && (message.tone ?? 'success') === 'success';
      timer = setTimeout(hideSnackbar, isShort ? SHORT_DURATION_MS : LONG_DURATION_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}

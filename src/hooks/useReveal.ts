import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { usePlatform } from '@/contexts/ServicesContext';

export interface Reveal {
  isRevealed: boolean;
  toggleReveal: () => void;
}

/** Whether a secret is visible. It is masked again when its screen loses focus or the app goes to the background. */
export function useReveal(): Reveal {
  const { appState } = usePlatform();
  const [isRevealed, setIsRevealed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.subscribe(() => setIsRevealed(false));
      return () => {
        unsubscribe();
        setIsRevealed(false);
      };
    }, [appState]),
  );

  return { isRevealed, toggleReveal: () => setIsRevealed(!isRevealed) };
}

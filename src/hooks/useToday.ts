import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@/contexts/ServicesContext';
import { toDayValue } from '@/domain/values/dates';

/** Returns the current day as `YYYY-MM-DD`. It is read on each render, and when the app resumes. */
export function useToday(): string {
  const { clock, appState } = usePlatform();
  const subscribe = useCallback((listener: () => void) => appState.subscribe(listener), [appState]);
  return useSyncExternalStore(subscribe, () => toDayValue(clock.getTimeMs()));
}

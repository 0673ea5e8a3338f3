import { useEffect, useState } from 'react';

import { usePlatform } from '@/contexts/ServicesContext';
import { toDayValue } from '@/domain/values/dates';

/** Returns the current day as `YYYY-MM-DD`. It updates when the app returns from the background. */
export function useToday(): string {
  const { clock, appState } = usePlatform();
  const [today, setToday] = useState(() => toDayValue(clock.getTimeMs()));
  useEffect(() => appState.subscribe(() => setToday(toDayValue(clock.getTimeMs()))), [appState, clock]);
  return today;
}

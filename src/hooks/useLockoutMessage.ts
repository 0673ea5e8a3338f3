import { useEffect, useReducer } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { getRetryDelayMs } from '@/domain/lockState';
import { readClocks } from '@/services/locks/lockSession';
import { getLockoutMessage } from '@/services/locks/passwordCheck';

import { useLockState } from './useLockState';

const TICK_MS = 1000;

/** Returns the countdown of a library's lockout, updated each second; undefined when there is none. */
export function useLockoutMessage(libraryId: string): string | undefined {
  const context = useServiceContext();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const retryDelayMs = getRetryDelayMs(useLockState(libraryId), readClocks(context));
  const hasLockout = retryDelayMs > 0;

  useEffect(() => {
    if (hasLockout) return context.platform.clock.startTimer(countTick, TICK_MS);
  }, [context, hasLockout, tickCount]);

  return hasLockout ? getLockoutMessage(retryDelayMs) : undefined;
}

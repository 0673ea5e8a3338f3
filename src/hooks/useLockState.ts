import { useStore } from 'zustand';

import { useServiceContext } from '@/contexts/ServicesContext';
import { INITIAL_LOCK_STATE, type LockState } from '@/domain/lockState';

export function useLockState(libraryId: string): LockState {
  return useStore(
    useServiceContext().lockStore,
    (state) => state.lockStates[libraryId] ?? INITIAL_LOCK_STATE,
  );
}

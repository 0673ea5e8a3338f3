import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LockState } from '@/domain/lockState';

export interface LockStoreState {
  /** By library id. A library without an entry is in `INITIAL_LOCK_STATE`. */
  lockStates: Record<string, LockState>;
  /** The number of system pickers and dialogs that the app is waiting for. */
  systemDialogCount: number;
  /** True from going to the background behind a system dialog until its result arrives or the libraries relock. */
  isAwaitingDialogResult: boolean;
  /** The wall-clock time at which a system dialog last returned. */
  dialogResultAtMs: number;
}

export type LockStore = StoreApi<LockStoreState>;

export function createLockStore(): LockStore {
  return createStore<LockStoreState>(() => ({
    lockStates: {},
    systemDialogCount: 0,
    isAwaitingDialogResult: false,
    dialogResultAtMs: 0,
  }));
}

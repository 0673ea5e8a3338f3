import { getUnlockTimeLeftMs } from '@/domain/lockState';
import type { AppStatus, Unsubscribe } from '@/platform/system';

import type { ServiceContext } from '../context';
import {
  getLockState,
  listUnlockedLibraryIds,
  lockAllLibraries,
  lockLibrary,
  readClocks,
} from './lockSession';

/** Android reports `active` slightly before it delivers a picker's result. */
export const DIALOG_RESULT_TIMEOUT_MS = 2000;

/**
 * Runs a system picker, permission dialog or share sheet. Android reports these as the background,
 * which does not relock provided that the app resumes with the result.
 */
export async function runSystemDialog<Result>(
  { lockStore }: ServiceContext,
  openDialog: () => Promise<Result>,
): Promise<Result> {
  lockStore.setState(({ systemDialogCount }) => ({ systemDialogCount: systemDialogCount + 1 }));
  try {
    return await openDialog();
  } finally {
    lockStore.setState(({ systemDialogCount }) => ({
      systemDialogCount: systemDialogCount - 1,
      isAwaitingDialogResult: false,
    }));
  }
}

/** Relocks libraries when their unlock duration ends and when the app goes to the background. */
export function startAutoLock(context: ServiceContext): Unsubscribe {
  const { lockStore, platform } = context;
  let cancelExpiryTimer: Unsubscribe | undefined;
  let cancelResultTimer: Unsubscribe | undefined;
  let status: AppStatus = 'active';

  const getTimeLeftMs = (libraryId: string): number =>
    getUnlockTimeLeftMs(getLockState(context, libraryId), readClocks(context));

  function lockExpiredLibraries(): void {
    for (const libraryId of listUnlockedLibraryIds(context)) {
      if (getTimeLeftMs(libraryId) === 0) lockLibrary(context, libraryId);
    }
    scheduleExpiry();
  }

  function scheduleExpiry(): void {
    cancelExpiryTimer?.();
    const delays = listUnlockedLibraryIds(context).map(getTimeLeftMs);
    if (delays.length > 0)
      cancelExpiryTimer = platform.clock.startTimer(lockExpiredLibraries, Math.min(...delays));
  }

  function lockIfResultIsMissing(): void {
    if (!lockStore.getState().isAwaitingDialogResult) return;
    lockStore.setState({ isAwaitingDialogResult: false });
    lockAllLibraries(context);
  }

  const unsubscribeFromAppState = platform.appState.subscribe((newStatus) => {
    status = newStatus;
    cancelResultTimer?.();
    if (status === 'active') {
      lockExpiredLibraries();
      cancelResultTimer = platform.clock.startTimer(lockIfResultIsMissing, DIALOG_RESULT_TIMEOUT_MS);
    } else if (lockStore.getState().systemDialogCount > 0) {
      lockStore.setState({ isAwaitingDialogResult: true });
    } else {
      lockAllLibraries(context);
    }
  });

  const unsubscribeFromStore = lockStore.subscribe((state, previousState) => {
    if (state.lockStates === previousState.lockStates) return;
    // A password check that started in the foreground can finish in the background.
    if (status === 'background' && !state.isAwaitingDialogResult) lockAllLibraries(context);
    scheduleExpiry();
  });

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromStore();
    cancelExpiryTimer?.();
    cancelResultTimer?.();
  };
}

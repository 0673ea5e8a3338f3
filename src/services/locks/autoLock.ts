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

/** The longest gap, in either order, between a resume and the dialog result that caused it. */
export const DIALOG_RESULT_TIMEOUT_MS = 5000;

/**
 * Runs a system picker, permission dialog or share sheet. Android reports these as the background,
 * which does not relock provided that the app resumes with the result.
 */
export async function runSystemDialog<Result>(
  { lockStore, platform }: ServiceContext,
  openDialog: () => Promise<Result>,
): Promise<Result> {
  lockStore.setState(({ systemDialogCount }) => ({ systemDialogCount: systemDialogCount + 1 }));
  try {
    return await openDialog();
  } finally {
    lockStore.setState(({ systemDialogCount }) => ({
      systemDialogCount: systemDialogCount - 1,
      isAwaitingDialogResult: false,
      dialogResultAtMs: platform.clock.getTimeMs(),
    }));
  }
}

function getTimeLeftMs(context: ServiceContext, libraryId: string): number {
  return getUnlockTimeLeftMs(getLockState(context, libraryId), readClocks(context));
}

function lockExpiredLibraries(context: ServiceContext): void {
  for (const libraryId of listUnlockedLibraryIds(context)) {
    if (getTimeLeftMs(context, libraryId) === 0) lockLibrary(context, libraryId);
  }
}

function startExpiryLock(context: ServiceContext): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function scheduleExpiry(): void {
    cancelTimer?.();
    const delays = listUnlockedLibraryIds(context).map((libraryId) => getTimeLeftMs(context, libraryId));
    if (delays.length === 0) return;
    cancelTimer = context.platform.clock.startTimer(
      () => {
        lockExpiredLibraries(context);
        scheduleExpiry();
      },
      Math.min(...delays),
    );
  }

  const unsubscribe = context.lockStore.subscribe(scheduleExpiry);
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

function startBackgroundLock(context: ServiceContext): Unsubscribe {
  const { lockStore, platform } = context;
  let appStatus: AppStatus = 'active';
  let cancelTimer: Unsubscribe | undefined;

  function lockIfResultIsMissing(): void {
    if (!lockStore.getState().isAwaitingDialogResult) return;
    lockAllLibraries(context);
    lockStore.setState({ isAwaitingDialogResult: false });
  }

  function handleBackground(): void {
    if (lockStore.getState().systemDialogCount > 0) lockStore.setState({ isAwaitingDialogResult: true });
    else lockAllLibraries(context);
  }

  function handleResume(): void {
    const { isAwaitingDialogResult, dialogResultAtMs } = lockStore.getState();
    lockExpiredLibraries(context);
    if (isAwaitingDialogResult) {
      cancelTimer = platform.clock.startTimer(lockIfResultIsMissing, DIALOG_RESULT_TIMEOUT_MS);
    } else if (Math.abs(platform.clock.getTimeMs() - dialogResultAtMs) > DIALOG_RESULT_TIMEOUT_MS) {
      lockAllLibraries(context);
    }
  }

  const unsubscribeFromAppState = platform.appState.subscribe((newStatus) => {
    if (newStatus === appStatus) return;
    appStatus = newStatus;
    cancelTimer?.();
    if (appStatus === 'background') handleBackground();
    else handleResume();
  });

  // A password check that started in the foreground can finish in the background.
  const unsubscribeFromStore = lockStore.subscribe((state, previousState) => {
    if (appStatus === 'background' && state.lockStates !== previousState.lockStates) handleBackground();
  });

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromStore();
    cancelTimer?.();
  };
}

/** Relocks libraries when their unlock duration ends and when the app goes to the background. */
export function startAutoLock(context: ServiceContext): Unsubscribe {
  const stopFunctions = [startExpiryLock(context), startBackgroundLock(context)];
  return () => stopFunctions.forEach((stop) => stop());
}

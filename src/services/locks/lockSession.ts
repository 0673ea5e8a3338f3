import {
  type ClockReading,
  createUnlockedState,
  getUnlockTimeLeftMs,
  INITIAL_LOCK_STATE,
  type LockState,
} from '@/domain/lockState';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';

export function readClocks({ platform }: ServiceContext): ClockReading {
  return { wallMs: platform.clock.getTimeMs(), monotonicMs: platform.clock.getMonotonicTimeMs() };
}

export function getLockState({ lockStore }: ServiceContext, libraryId: string): LockState {
  return lockStore.getState().lockStates[libraryId] ?? INITIAL_LOCK_STATE;
}

export function setLockState({ lockStore }: ServiceContext, libraryId: string, lockState: LockState): void {
  lockStore.setState(({ lockStates }) => ({ lockStates: { ...lockStates, [libraryId]: lockState } }));
}

export function hasPassword(library: Library): boolean {
  return library.lockHash !== null;
}

export function isLibraryLocked(context: ServiceContext, library: Library): boolean {
  return (
    hasPassword(library) && getUnlockTimeLeftMs(getLockState(context, library.id), readClocks(context)) === 0
  );
}

export function listUnlockedLibraryIds({ lockStore }: ServiceContext): string[] {
  return Object.entries(lockStore.getState().lockStates)
    .filter(([, lockState]) => lockState.unlockedUntil !== null)
    .map(([libraryId]) => libraryId);
}

/** Call only after the library's password was verified or set. */
export function startUnlockSession(context: ServiceContext, libraryId: string): void {
  setLockState(context, libraryId, createUnlockedState(readClocks(context)));
  context.changes.emit(libraryId);
}

export function lockLibrary(context: ServiceContext, libraryId: string): void {
  setLockState(context, libraryId, { ...getLockState(context, libraryId), unlockedUntil: null });
  context.changes.emit(libraryId);
}

export function lockAllLibraries(context: ServiceContext): void {
  for (const libraryId of listUnlockedLibraryIds(context)) lockLibrary(context, libraryId);
}

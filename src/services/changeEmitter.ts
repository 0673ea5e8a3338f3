import type { Unsubscribe } from '@/platform/system';

/** `libraryId` is null for a change that can affect any library. */
type ChangeListener = (libraryId: string | null) => void;

export interface ChangeEmitter {
  emit: ChangeListener;
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<ChangeListener>();
  return {
    emit: (libraryId) => listeners.forEach((listener) => listener(libraryId)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

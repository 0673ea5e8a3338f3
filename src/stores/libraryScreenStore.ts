import { create } from 'zustand';

import type { ViewType } from '@/types/library';

/** State of an open library that is not stored. It lives outside the screen so that it survives a relock. */
export interface LibraryScreenState {
  searchText: string;
  /** Null until the screen has chosen the library's default view. */
  activeView: ViewType | null;
  /** The selected calendar day; null means today. */
  selectedDay: string | null;
}

const INITIAL_STATE: LibraryScreenState = { searchText: '', activeView: null, selectedDay: null };

const useLibraryScreenStore = create<Record<string, LibraryScreenState>>(() => ({}));

/** The caller renders again only when the selected value changes. */
export function useLibraryScreenState<Value>(
  libraryId: string,
  selectValue: (state: LibraryScreenState) => Value,
): Value {
  return useLibraryScreenStore((states) => selectValue(states[libraryId] ?? INITIAL_STATE));
}

export function getLibraryScreenState(libraryId: string): LibraryScreenState {
  return useLibraryScreenStore.getState()[libraryId] ?? INITIAL_STATE;
}

export function updateLibraryScreenState(libraryId: string, changes: Partial<LibraryScreenState>): void {
  useLibraryScreenStore.setState({ [libraryId]: { ...getLibraryScreenState(libraryId), ...changes } });
}

export function resetLibraryScreenState(libraryId: string): void {
  updateLibraryScreenState(libraryId, INITIAL_STATE);
}

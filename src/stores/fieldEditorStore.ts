import { createStore } from 'zustand/vanilla';

import type { LibraryForm } from '@/types/libraryForm';

interface FieldEditorState {
  /** The navigation route that `form` belongs to, so that a later visit starts from the stored fields. */
  routeKey: string | null;
  form: LibraryForm | null;
}

/** The open field editor's unsaved values. They live outside the screen so that they survive a relock. */
const fieldEditorStore = createStore<FieldEditorState>(() => ({ routeKey: null, form: null }));

export function getUnsavedForm(routeKey: string): LibraryForm | null {
  const state = fieldEditorStore.getState();
  return state.routeKey === routeKey ? state.form : null;
}

export function setUnsavedForm(routeKey: string, form: LibraryForm): void {
  fieldEditorStore.setState({ routeKey, form });
}

export function clearUnsavedForm(): void {
  fieldEditorStore.setState({ routeKey: null, form: null });
}

import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

/** A snackbar outlives the screen that displayed it, so `text` must not contain a record's values. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

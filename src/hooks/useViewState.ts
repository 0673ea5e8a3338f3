import { useQueryClient } from '@tanstack/react-query';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import { getViewState, saveViewState } from '@/services/viewStates';
import { showSnackbar } from '@/stores/snackbarStore';
import type { ViewState } from '@/types/viewState';

import { getLibraryQueryKey } from './queryClient';
import { useLibraryQuery } from './useServiceQuery';

/** Applies `changes` at once, and stores them in the background. */
type ViewStateUpdater = (changes: Partial<ViewState> | ((current: ViewState) => Partial<ViewState>)) => void;

export interface ViewStateControls {
  /** Undefined while it loads. */
  viewState: ViewState | undefined;
  error: Error | null;
  reloadViewState: () => void;
  updateViewState: ViewStateUpdater;
}

/** For a component that changes the view state without rendering again when it changes. */
export function useViewStateUpdater(): ViewStateUpdater {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const libraryId = useLibrary().library.id;

  return (changes) => {
    const queryKey = getLibraryQueryKey(libraryId, 'viewState');
    const current = queryClient.getQueryData<ViewState>(queryKey);
    if (!current) return;
    const newViewState = { ...current, ...(typeof changes === 'function' ? changes(current) : changes) };
    // A reload that is in flight would overwrite the new state with the stored one.
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData(queryKey, newViewState);
    saveViewState(context, libraryId, newViewState).catch((error: unknown) =>
      showSnackbar({ text: getUserMessage(error, 'This view couldn’t be remembered.'), tone: 'error' }),
    );
  };
}

export function useViewState(): ViewStateControls {
  const { data: viewState, error, refetch } = useLibraryQuery(['viewState'], getViewState);
  return { viewState, error, reloadViewState: () => void refetch(), updateViewState: useViewStateUpdater() };
}

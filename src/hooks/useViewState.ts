import { useQueryClient } from '@tanstack/react-query';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import { getViewState, saveViewState } from '@/services/viewStates';
import { showSnackbar } from '@/stores/snackbarStore';
import type { ViewState } from '@/types/viewState';

import { getLibraryQueryKey } from './queryClient';
import { useLibraryQuery } from './useServiceQuery';

export interface ViewStateControls {
  /** Undefined while it loads. */
  viewState: ViewState | undefined;
  error: Error | null;
  reloadViewState: () => void;
  /** Applies `changes` at once, and stores them in the background. */
  updateViewState: (changes: Partial<ViewState>) => void;
}

export function useViewState(): ViewStateControls {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const libraryId = useLibrary().library.id;
  const { data: viewState, error, refetch } = useLibraryQuery(['viewState'], getViewState);

  const updateViewState = (changes: Partial<ViewState>): void => {
    const queryKey = getLibraryQueryKey(libraryId, 'viewState');
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    const newViewState = queryClient.setQueryData<ViewState>(
      queryKey,
      (current) => current && { ...current, ...changes },
    );
    if (!newViewState) return;
    saveViewState(context, libraryId, newViewState).catch((saveError: unknown) =>
      showSnackbar({ text: getUserMessage(saveError, 'This view couldn’t be remembered.'), tone: 'error' }),
    );
  };

  return { viewState, error, reloadViewState: () => void refetch(), updateViewState };
}

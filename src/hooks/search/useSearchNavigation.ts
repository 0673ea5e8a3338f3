import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import { countRecords } from '@/services/recordQueries';
import type { SearchGroup } from '@/services/search';
import { getViewState, saveViewState } from '@/services/viewStates';
import { updateLibraryScreenState } from '@/stores/libraryScreenStore';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatInteger } from '@/utils/phrases';

import { getLibraryQueryKey } from '../queryClient';

export interface SearchNavigation {
  openRecord: (libraryId: string, recordId: string) => void;
  /** Lists the group's matches in its library, and offers to clear stored filters that hide some. */
  openGroup: (group: SearchGroup) => void;
}

export function useSearchNavigation(searchText: string): SearchNavigation {
  const context = useServiceContext();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const clearFilters = async (libraryId: string): Promise<void> => {
    try {
      await saveViewState(context, libraryId, { ...(await getViewState(context, libraryId)), filters: [] });
      await queryClient.invalidateQueries({ queryKey: getLibraryQueryKey(libraryId, 'viewState') });
    } catch (error) {
      showSnackbar({ text: getUserMessage(error, 'The filters couldn’t be cleared.'), tone: 'error' });
    }
  };

  const reportHiddenMatches = async ({ library, matchCount }: SearchGroup): Promise<void> => {
    const { filters } = await getViewState(context, library.id);
    if (filters.length === 0) return;
    const hiddenCount = matchCount - (await countRecords(context, library.id, { filters, searchText }));
    if (hiddenCount <= 0) return;
    showSnackbar({
      text: `Your filters hide ${formatInteger(hiddenCount)} of the matches.`,
      tone: 'info',
      action: { label: 'Clear filters', onPress: () => void clearFilters(library.id) },
    });
  };

  return {
    openRecord: (libraryId, recordId) => {
      Keyboard.dismiss();
      navigation.navigate('RecordDetail', { libraryId, recordId });
    },
    openGroup: (group) => {
      Keyboard.dismiss();
      updateLibraryScreenState(group.library.id, { searchText, activeView: 'list' });
      navigation.navigate('Library', { libraryId: group.library.id });
      // The Library screen makes the same reads, and displays their failure.
      reportHiddenMatches(group).catch(() => undefined);
    },
  };
}

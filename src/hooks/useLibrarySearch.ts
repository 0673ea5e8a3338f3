import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServiceContext } from '@/contexts/ServicesContext';
import { listLibraries } from '@/services/libraries';
import { hasPassword } from '@/services/locks/lockSession';
import { searchLibraries, type SearchResults } from '@/services/search';
import type { Library } from '@/types/library';

import { getAppQueryKey } from './queryClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useAppQuery } from './useServiceQuery';

const SEARCH_DELAY_MS = 150;

export interface LibrarySearch {
  /** Undefined until the first search finishes. While a newer search runs, these are the previous results. */
  results: SearchResults | undefined;
  lockedLibraryCount: number;
  error: Error | null;
  refetch: () => unknown;
}

export function useLibrarySearch(searchText: string): LibrarySearch {
  const context = useServiceContext();
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  // A result belongs to its text's query key, so a slow earlier search cannot replace a newer one.
  const { data, error, refetch } = useQuery({
    queryKey: getAppQueryKey('search', debouncedText),
    queryFn: ({ signal }) => searchLibraries(context, debouncedText, { signal }),
    placeholderData: keepPreviousData,
  });
  const { data: summaries = [] } = useAppQuery(['libraries'], listLibraries);

  // A relock hides its library's results at once, without waiting for the search to run again.
  const lockStates = useStore(context.lockStore, (state) => state.lockStates);
  const isLocked = ({ library }: { library: Library }): boolean =>
    hasPassword(library) && !lockStates[library.id]?.unlockedUntil;

  return {
    results:
      data && data.words.length > 0
        ? { ...data, groups: data.groups.filter((group) => !isLocked(group)) }
        : undefined,
    lockedLibraryCount: summaries.filter(isLocked).length,
    error,
    refetch,
  };
}

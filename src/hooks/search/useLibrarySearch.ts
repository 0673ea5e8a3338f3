import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServiceContext } from '@/contexts/ServicesContext';
import { listLibraries } from '@/services/libraries';
import { hasPassword } from '@/services/locks/lockSession';
import { searchLibraries, type SearchResults } from '@/services/search';

import { getAppQueryKey } from '../queryClient';
import { useDebouncedValue } from '../useDebouncedValue';
import { useAppQuery } from '../useServiceQuery';

const SEARCH_DELAY_MS = 150;
const PREVIOUS_RESULTS_TIMEOUT_MS = 400;

export interface LibrarySearch {
  /** Undefined while a search runs, except that the previous results stay briefly to avoid flicker. */
  results: SearchResults | undefined;
  lockedLibraryCount: number;
  error: Error | null;
  refetch: () => unknown;
}

export function useLibrarySearch(searchText: string): LibrarySearch {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  // A result belongs to its text's query key, so a slow earlier search cannot replace a newer one.
  const queryKey = getAppQueryKey('search', debouncedText);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey,
    queryFn: ({ signal }) => searchLibraries(context, debouncedText, { signal }),
    placeholderData: keepPreviousData,
    // Behind an opened result, each save would otherwise wait for a search of every library.
    enabled: isFocused,
  });
  const isSlow = useDebouncedValue(isPlaceholderData, PREVIOUS_RESULTS_TIMEOUT_MS) && isPlaceholderData;

  // A relock hides its library's results at once, without waiting for the search to run again.
  const { data: summaries = [] } = useAppQuery(['libraries'], listLibraries);
  const lockStates = useStore(context.lockStore, (state) => state.lockStates);
  const lockedIds = new Set(
    [...summaries, ...(data?.groups ?? [])]
      .filter(({ library }) => hasPassword(library) && !lockStates[library.id]?.unlockedUntil)
      .map(({ library }) => library.id),
  );
  const unlockedResults = data && {
    ...data,
    groups: data.groups.filter(({ library }) => !lockedIds.has(library.id)),
  };

  // Behind an opened result the search does not run again, so the cache would keep the locked records.
  const hasLockedRecords = !isPlaceholderData && data?.groups.length !== unlockedResults?.groups.length;
  useEffect(() => {
    if (hasLockedRecords) queryClient.setQueryData(queryKey, unlockedResults);
  });

  return {
    results: unlockedResults?.words.length && !isSlow ? unlockedResults : undefined,
    lockedLibraryCount: lockedIds.size,
    error,
    refetch,
  };
}

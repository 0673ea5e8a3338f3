import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@/platform/system';
import type { ServiceContext } from '@/services/context';

/** The key of a query that reads one library's contents. */
export function getLibraryQueryKey(libraryId: string, ...keyParts: unknown[]): QueryKey {
  return ['library', libraryId, ...keyParts];
}

/** The key of a query that reads settings, or reads across libraries. */
export function getAppQueryKey(...keyParts: unknown[]): QueryKey {
  return ['app', ...keyParts];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through services, which emit a change; an unobserved result is dropped at once.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** Refetches the queries that a change affects. */
export function connectQueryClient(queryClient: QueryClient, context: ServiceContext): Unsubscribe {
  async function refetchQueries(queryKey: QueryKey): Promise<void> {
    // Invalidation alone would keep the result of a first fetch that started before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  return context.changes.subscribe((libraryId) => {
    const queryKeys = libraryId === null ? [[]] : [getLibraryQueryKey(libraryId), getAppQueryKey()];
    for (const queryKey of queryKeys) void refetchQueries(queryKey);
  });
}

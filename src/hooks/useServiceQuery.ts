import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import type { ServiceContext } from '@/services/context';

import { getAppQueryKey, getLibraryQueryKey } from './queryClient';

export interface ServiceQueryOptions {
  isEnabled?: boolean;
  /** Returns the previous key's result while a new key loads. */
  keepsPreviousData?: boolean;
}

/** Reads the open library. `keyParts` must contain every input of `load`. It reloads when the library changes. */
export function useLibraryQuery<Data>(
  keyParts: unknown[],
  load: (context: ServiceContext, libraryId: string) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  return useQuery({
    queryKey: getLibraryQueryKey(libraryId, ...keyParts),
    queryFn: () => load(context, libraryId),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads settings, or across libraries. It reloads after every change, lock and unlock. */
export function useAppQuery<Data>(
  keyParts: unknown[],
  load: (context: ServiceContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    queryKey: getAppQueryKey(...keyParts),
    queryFn: () => load(context),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

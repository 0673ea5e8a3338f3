import type { UseQueryResult } from '@tanstack/react-query';

import { getRecordsByKeys } from '@/services/recordQueries';
import type { DisplayRecord, RecordKey } from '@/types/record';

import { useLibraryQuery } from './useServiceQuery';

const PAGE_SIZE = 30;

export interface RecordSlot extends Pick<UseQueryResult, 'isError' | 'refetch'> {
  /** Undefined while its page loads. */
  record: DisplayRecord | undefined;
}

/** Loads the record at `keys[index]`. Rows of one page share a query, which is dropped when none is mounted. */
export function useRecordAt(keys: readonly RecordKey[], index: number): RecordSlot {
  const pageStart = index - (index % PAGE_SIZE);
  const pageKeys = keys.slice(pageStart, pageStart + PAGE_SIZE);
  const { data, isError, refetch } = useLibraryQuery(
    ['recordPage', pageKeys.join()],
    (context, libraryId) => getRecordsByKeys(context, libraryId, pageKeys),
    { keepsPreviousData: true },
  );
  return { record: data?.find((record) => record.key === keys[index]), isError, refetch };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { PreloadedRecordsContext } from '@/contexts/PreloadedRecordsContext';
import { getRecordsByKeys, RECORD_PAGE_SIZE } from '@/services/recordQueries';
import type { DisplayRecord, RecordKey } from '@/types/record';

import { useLibraryQuery } from './useServiceQuery';

export interface RecordSlot extends Pick<UseQueryResult, 'isError' | 'refetch'> {
  /** Undefined while its page loads. */
  record: DisplayRecord | undefined;
}

/** Loads the record at `keys[index]`. Rows of one page share a query, which is dropped when none is mounted. */
export function useRecordAt(keys: readonly RecordKey[], index: number): RecordSlot {
  const hasKey = (record: DisplayRecord): boolean => record.key === keys[index];
  const preloadedRecord = use(PreloadedRecordsContext).find(hasKey);
  const pageStart = index - (index % RECORD_PAGE_SIZE);
  const pageKeys = preloadedRecord ? [] : keys.slice(pageStart, pageStart + RECORD_PAGE_SIZE);
  const { data, isError, refetch } = useLibraryQuery(
    ['recordPage', pageKeys.join()],
    (context, libraryId) => getRecordsByKeys(context, libraryId, pageKeys),
    { isEnabled: !preloadedRecord, keepsPreviousData: true },
  );
  return { record: preloadedRecord ?? data?.find(hasKey), isError, refetch };
}

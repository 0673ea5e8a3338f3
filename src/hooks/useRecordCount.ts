import type { UseQueryResult } from '@tanstack/react-query';

import { ALL_RECORDS } from '@/domain/filters';
import { countRecords } from '@/services/recordQueries';
import type { RecordCriteria } from '@/types/viewState';

import { type ServiceQueryOptions, useLibraryQuery } from './useServiceQuery';

/** Counts the open library's records that match `criteria`. Callers with equal criteria share one query. */
export function useCountQuery(
  criteria: RecordCriteria,
  options?: ServiceQueryOptions,
): UseQueryResult<number> {
  return useLibraryQuery(
    ['count', criteria],
    (context, libraryId) => countRecords(context, libraryId, criteria),
    options,
  );
}

/** Returns the number of records in the open library; undefined until it has loaded. */
export function useRecordCount(): number | undefined {
  return useCountQuery(ALL_RECORDS).data;
}

import { ALL_RECORDS } from '@/domain/filters';
import { countRecords } from '@/services/recordQueries';

import { useLibraryQuery } from './useServiceQuery';

/** Returns the number of records in the open library; undefined until it has loaded. */
export function useRecordCount(): number | undefined {
  return useLibraryQuery(['recordCount'], (context, libraryId) =>
    countRecords(context, libraryId, ALL_RECORDS),
  ).data;
}

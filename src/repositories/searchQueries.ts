import type { SqlConnection } from '@/platform/database';
import type { LibraryRecord } from '@/types/record';

import { getRecordKeyRange, queryJsonArray, type StoredLibrary } from './sql';

export interface LibraryMatches {
  matchCount: number;
  /** The newest matches, newest first. */
  records: Pick<LibraryRecord, 'id' | 'values'>[];
}

export interface SearchQueries {
  /** Finds the records that contain every folded word, in one statement. Returns one item for each library. */
  findMatches(
    storedLibraries: readonly StoredLibrary[],
    words: readonly string[],
    recordsPerLibrary: number,
  ): Promise<LibraryMatches[]>;
}

export function createSearchQueries(connection: SqlConnection): SearchQueries {
  return {
    findMatches(storedLibraries, words, recordsPerLibrary) {
      const wordConditions = words.map(() => 'AND instr(search_text, ?) > 0').join(' ');
      const keyRanges = storedLibraries.map(({ key }) => getRecordKeyRange(key));
      return queryJsonArray(
        connection,
        `WITH matches AS MATERIALIZED (
           SELECT key_range.key AS library_index, (
             SELECT json_group_array(records.key ORDER BY created_at DESC, records.key DESC) FROM records
             WHERE records.key BETWEEN key_range.value ->> 0 AND key_range.value ->> 1
               AND +deleted_at IS NULL ${wordConditions}
           ) AS record_keys FROM json_each(?) AS key_range
         )
         SELECT json_group_array(json_object('matchCount', json_array_length(record_keys), 'records', json((
           SELECT json_group_array(json_object('id', records.id, 'values', json(field_values)) ORDER BY item.key)
           FROM json_each(record_keys) AS item CROSS JOIN records ON records.key = item.value WHERE item.key < ?
         ))) ORDER BY library_index) AS json FROM matches`,
        [...words, JSON.stringify(keyRanges), recordsPerLibrary],
      );
    },
  };
}

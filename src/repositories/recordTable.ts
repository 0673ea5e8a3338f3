import { buildRecordIndex } from '@/domain/recordIndex';
import type { SqlConnection } from '@/platform/database';
import type { LibraryRecord, RecordKey, StoredRecord } from '@/types/record';
import { splitIntoBatches } from '@/utils/collections';

import {
  deleteInBatches,
  getRecordKeyRange,
  queryJsonArray,
  RECORD_BATCH_SIZE,
  type SqlFragment,
  type StoredLibrary,
} from './sql';

/** Every method is scoped to one library, and includes soft-deleted records unless it says otherwise. */
export interface RecordTable {
  /** Returns the records in key order. */
  getByKeys(storedLibrary: StoredLibrary, keys: readonly RecordKey[]): Promise<StoredRecord[]>;
  getByIds(storedLibrary: StoredLibrary, recordIds: readonly string[]): Promise<StoredRecord[]>;
  /** Calls `visitBatch` with every record, in insertion order. The visitor may update the batch's records. */
  forEachBatch(
    storedLibrary: StoredLibrary,
    visitBatch: (records: StoredRecord[]) => Promise<void> | void,
  ): Promise<void>;
  /** Inserts or updates by id. An update keeps the record's key and `deletedAt`. */
  save(storedLibrary: StoredLibrary, records: readonly LibraryRecord[]): Promise<void>;
  /** Stores the `values` and `updatedAt` of one batch of loaded records. Unlike `save`, it looks up no id. */
  updateValues(storedLibrary: StoredLibrary, records: readonly StoredRecord[]): Promise<void>;
  /** Soft-deletes records, or restores them when `deletedAt` is null. */
  setDeletedAt(
    storedLibrary: StoredLibrary,
    keys: readonly RecordKey[],
    deletedAt: string | null,
  ): Promise<void>;
  /** Returns the keys of the records that were soft-deleted at or after `deletedSince`, most recent first. */
  listDeletedKeys(storedLibrary: StoredLibrary, deletedSince?: string): Promise<RecordKey[]>;
  /** Permanently deletes those of `keys` that are soft-deleted. */
  purge(storedLibrary: StoredLibrary, keys: readonly RecordKey[]): Promise<void>;
  /** Permanently deletes the records of all libraries that were soft-deleted before `timestamp`. */
  purgeDeletedBefore(timestamp: string): Promise<void>;
}

// The unary + stops SQLite from choosing the library's index over the direct lookup.
const IN_LIBRARY = '+library_key = ?';
const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

const UPSERT_RECORDS = `
  INSERT INTO records (key, library_key, id, created_at, updated_at, field_values, match_texts, search_text)
  SELECT (SELECT coalesce(max(key), ?1) FROM records WHERE key BETWEEN ?1 AND ?2) + 1 + item.key, ?3,
    value ->> 0, value ->> 1, value ->> 2, jsonb_extract(value, '$[3]'), jsonb_extract(value, '$[4]'), value ->> 5
  FROM json_each(?4) AS item WHERE true
  ON CONFLICT (id) DO UPDATE SET
    -- An id that belongs to another library yields NULL, which the NOT NULL constraint rejects.
    library_key = iif(library_key = excluded.library_key, library_key, NULL),
    created_at = excluded.created_at, updated_at = excluded.updated_at, field_values = excluded.field_values,
    match_texts = excluded.match_texts, search_text = excluded.search_text`;

const UPDATE_VALUES = `
  UPDATE records SET updated_at = value ->> 1, field_values = jsonb_extract(value, '$[2]'),
    match_texts = jsonb_extract(value, '$[3]'), search_text = value ->> 4
  FROM json_each(?) WHERE records.key = value ->> 0 AND ${IN_LIBRARY}`;

/** Returns the batches in key order, which is the records' order on disk. */
export function splitIntoKeyBatches(keys: readonly RecordKey[]): RecordKey[][] {
  return splitIntoBatches(Array.from(Float64Array.from(keys).sort()), RECORD_BATCH_SIZE);
}

export function createRecordTable(connection: SqlConnection): RecordTable {
  function selectRecords({ library }: StoredLibrary, clause: SqlFragment): Promise<StoredRecord[]> {
    return queryJsonArray(
      connection,
      `SELECT json_group_array(json_object(
         'key', key, 'id', id, 'libraryId', ?, 'values', json(field_values),
         'createdAt', created_at, 'updatedAt', updated_at, 'deletedAt', deleted_at
       )) AS json
       FROM (SELECT key, id, field_values, created_at, updated_at, deleted_at FROM records WHERE ${clause.sql})`,
      [library.id, ...clause.parameters],
    );
  }

  return {
    getByKeys: (storedLibrary, keys) =>
      selectRecords(storedLibrary, {
        sql: `${IN_LIBRARY} AND key ${IN_JSON_LIST}`,
        parameters: [storedLibrary.key, JSON.stringify(keys)],
      }),

    getByIds: (storedLibrary, recordIds) =>
      selectRecords(storedLibrary, {
        sql: `${IN_LIBRARY} AND id ${IN_JSON_LIST}`,
        parameters: [storedLibrary.key, JSON.stringify(recordIds)],
      }),

    async forEachBatch(storedLibrary, visitBatch) {
      const [firstKey, lastKey] = getRecordKeyRange(storedLibrary.key);
      let nextKey = firstKey;
      for (;;) {
        const records = await selectRecords(storedLibrary, {
          sql: `key BETWEEN ? AND ? ORDER BY key LIMIT ${RECORD_BATCH_SIZE}`,
          parameters: [nextKey, lastKey],
        });
        const lastRecord = records.at(-1);
        if (!lastRecord) return;
        await visitBatch(records);
        nextKey = lastRecord.key + 1;
      }
    },

    async save({ key, fields }, records) {
      for (const batch of splitIntoBatches(records, RECORD_BATCH_SIZE)) {
        const rows = batch.map(({ id, createdAt, updatedAt, values }) => {
          const { matchTexts, searchText } = buildRecordIndex(fields, values);
          return [id, createdAt, updatedAt, values, matchTexts, searchText];
        });
        await connection.run(UPSERT_RECORDS, [...getRecordKeyRange(key), key, JSON.stringify(rows)]);
      }
    },

    updateValues(storedLibrary, records) {
      const rows = records.map(({ key, updatedAt, values }) => {
        const { matchTexts, searchText } = buildRecordIndex(storedLibrary.fields, values);
        return [key, updatedAt, values, matchTexts, searchText];
      });
      return connection.run(UPDATE_VALUES, [JSON.stringify(rows), storedLibrary.key]);
    },

    async setDeletedAt({ key }, keys, deletedAt) {
      for (const batchKeys of splitIntoKeyBatches(keys)) {
        await connection.run(
          `UPDATE records SET deleted_at = ? WHERE ${IN_LIBRARY} AND key ${IN_JSON_LIST}`,
          [deletedAt, key, JSON.stringify(batchKeys)],
        );
      }
    },

    listDeletedKeys: ({ key }, deletedSince = '') =>
      queryJsonArray(
        connection,
        `SELECT json_group_array(key ORDER BY deleted_at DESC, key DESC) AS json
         FROM records WHERE library_key = ? AND deleted_at >= ?`,
        [key, deletedSince],
      ),

    async purge({ key }, keys) {
      for (const batchKeys of splitIntoKeyBatches(keys)) {
        await connection.run(
          `DELETE FROM records WHERE ${IN_LIBRARY} AND +deleted_at IS NOT NULL AND key ${IN_JSON_LIST}`,
          [key, JSON.stringify(batchKeys)],
        );
      }
    },

    purgeDeletedBefore: (timestamp) =>
      deleteInBatches(connection, 'records', { sql: 'deleted_at < ?', parameters: [timestamp] }),
  };
}

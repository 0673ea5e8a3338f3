import type { SqlConnection } from '@/platform/database';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';

import { dropFieldIndexes } from './fieldIndexes';
import { deleteInBatches, getRecordKeyRange, queryJsonArray, queryJsonRows, type StoredLibrary } from './sql';

export interface LibraryTable {
  /** Returns every library with its count of records that are not deleted, in sort order. */
  listWithCounts(): Promise<{ library: Library; recordCount: number }[]>;
  /** Returns every library with its fields, in sort order. */
  list(): Promise<StoredLibrary[]>;
  get(libraryId: string): Promise<StoredLibrary | null>;
  /** Inserts or updates a library and replaces its fields. It does not convert record values. */
  save(library: Library, fields: readonly Field[]): Promise<StoredLibrary>;
  update(library: Library): Promise<void>;
  setOrder(libraryIds: readonly string[]): Promise<void>;
  getNextSortOrder(): Promise<number>;
  /** Deletes a library with everything that belongs to it. */
  delete(libraryId: string): Promise<void>;
}

const LIBRARY_ORDER = `ORDER BY data ->> 'sortOrder', key`;

const SELECT_STORED_LIBRARY = `
  SELECT json_object('key', key, 'library', json(data), 'fields', json((
    SELECT json_group_array(json(fields.data) ORDER BY fields.data ->> 'position')
    FROM fields WHERE library_id = libraries.id
  ))) AS json FROM libraries`;

export function createLibraryTable(connection: SqlConnection): LibraryTable {
  return {
    listWithCounts: () =>
      queryJsonArray(
        connection,
        `SELECT json_group_array(json_object('library', json(data), 'recordCount', (
           SELECT count(*) FROM records WHERE library_key = libraries.key AND deleted_at IS NULL
         )) ${LIBRARY_ORDER}) AS json FROM libraries`,
      ),

    list: () => queryJsonRows(connection, `${SELECT_STORED_LIBRARY} ${LIBRARY_ORDER}`),

    async get(libraryId) {
      const [storedLibrary] = await queryJsonRows<StoredLibrary>(
        connection,
        `${SELECT_STORED_LIBRARY} WHERE id = ?`,
        [libraryId],
      );
      return storedLibrary ?? null;
    },

    async save(library, fields) {
      const [row] = await connection.query<{ key: number }>(
        `INSERT INTO libraries (id, data) VALUES (?, ?)
         ON CONFLICT (id) DO UPDATE SET data = excluded.data RETURNING key`,
        [library.id, JSON.stringify(library)],
      );
      if (!row) throw new Error(`Upsert returned no row: libraryId=${library.id}`);
      await dropFieldIndexes(connection, row.key);
      await connection.run('DELETE FROM fields WHERE library_id = ?', [library.id]);
      await connection.run(
        `INSERT INTO fields (id, library_id, data) SELECT value ->> 'id', ?, value FROM json_each(?)`,
        [library.id, JSON.stringify(fields)],
      );
      return { key: row.key, library, fields: [...fields] };
    },

    update: (library) =>
      connection.run('UPDATE libraries SET data = ? WHERE id = ?', [JSON.stringify(library), library.id]),

    setOrder: (libraryIds) =>
      connection.run(
        `UPDATE libraries SET data = json_set(data, '$.sortOrder', item.key)
         FROM json_each(?) AS item WHERE libraries.id = item.value`,
        [JSON.stringify(libraryIds)],
      ),

    async getNextSortOrder() {
      const [row] = await connection.query<{ sortOrder: number | null }>(
        `SELECT max(data ->> 'sortOrder') + 1 AS sortOrder FROM libraries`,
      );
      return row?.sortOrder ?? 0;
    },

    async delete(libraryId) {
      const [row] = await connection.query<{ key: number }>(
        'DELETE FROM libraries WHERE id = ? RETURNING key',
        [libraryId],
      );
      if (!row) return;
      await dropFieldIndexes(connection, row.key);
      await deleteInBatches(connection, 'records', {
        sql: 'key BETWEEN ? AND ?',
        parameters: getRecordKeyRange(row.key),
      });
    },
  };
}

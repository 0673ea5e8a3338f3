import type { SqlConnection } from '@/platform/database';

import { queryJsonRows } from './sql';

/** A table that holds one JSON value for each library. */
export interface LibraryValueTable<Value> {
  get(libraryId: string): Promise<Value | null>;
  save(libraryId: string, value: Value): Promise<void>;
  delete(libraryId: string): Promise<void>;
}

export function createLibraryValueTable<Value>(
  connection: SqlConnection,
  tableName: 'view_states' | 'backup_keys',
): LibraryValueTable<Value> {
  return {
    async get(libraryId) {
      const [value] = await queryJsonRows<Value>(
        connection,
        `SELECT data AS json FROM ${tableName} WHERE library_id = ?`,
        [libraryId],
      );
      return value ?? null;
    },
    save: (libraryId, value) =>
      connection.run(`INSERT OR REPLACE INTO ${tableName} (library_id, data) VALUES (?, ?)`, [
        libraryId,
        JSON.stringify(value),
      ]),
    delete: (libraryId) => connection.run(`DELETE FROM ${tableName} WHERE library_id = ?`, [libraryId]),
  };
}

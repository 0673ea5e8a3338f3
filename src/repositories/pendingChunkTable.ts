import type { SqlConnection } from '@/platform/database';
import type { StoredChunk } from '@/types/backup';

import { queryJsonArray, queryJsonRows } from './sql';

/** The encrypted contents of restored libraries that have not been unlocked yet. */
export interface PendingChunkTable {
  /** Returns the chunks in `chunkIndex` order. */
  list(libraryId: string): Promise<StoredChunk[]>;
  insert(chunks: readonly StoredChunk[]): Promise<void>;
  delete(libraryId: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

export function createPendingChunkTable(connection: SqlConnection): PendingChunkTable {
  return {
    list: (libraryId) =>
      queryJsonRows(
        connection,
        `SELECT data AS json FROM pending_chunks WHERE library_id = ? ORDER BY data ->> 'chunkIndex'`,
        [libraryId],
      ),

    insert: (chunks) =>
      connection.run(
        `INSERT INTO pending_chunks (file_name, library_id, data)
         SELECT value ->> 'fileName', value ->> 'libraryId', value FROM json_each(?)`,
        [JSON.stringify(chunks)],
      ),

    delete: (libraryId) => connection.run('DELETE FROM pending_chunks WHERE library_id = ?', [libraryId]),

    listFiles: () =>
      queryJsonArray(connection, 'SELECT json_group_array(file_name) AS json FROM pending_chunks'),
  };
}

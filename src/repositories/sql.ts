import type { SqlConnection, SqlParameter } from '@/platform/database';
import type { LibrarySchema } from '@/types/library';

const RECORD_KEYS_PER_LIBRARY = 2 ** 32;

/**
 * Rows for each database call: few calls across the bridge, and short slices of JavaScript between them. It also
 * bounds memory, since SQLite keeps a copy of every page that a statement changes until the statement ends.
 */
export const RECORD_BATCH_SIZE = 500;

/** A JSON-encoded parameter. It passes through SQLite's JSON parser, as stored values do, so equal values compare equal. */
export const JSON_PARAMETER = `(? ->> '$')`;

/** A library's schema, with the row number that its record keys derive from. */
export interface StoredLibrary extends LibrarySchema {
  key: number;
}

export interface SqlFragment {
  sql: string;
  parameters: SqlParameter[];
}

export function getRecordKeyRange(libraryKey: number): [firstKey: number, lastKey: number] {
  const firstKey = libraryKey * RECORD_KEYS_PER_LIBRARY;
  return [firstKey, firstKey + RECORD_KEYS_PER_LIBRARY - 1];
}

/** Parses the `json` column of each row. JSON carries NUL characters and large numbers across the bridge intact. */
export async function queryJsonRows<Item>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Item[]> {
  const rows = await connection.query<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json) as Item);
}

/** Runs a `json_group_array(...) AS json` aggregate, which crosses the bridge as one string. */
export async function queryJsonArray<Item>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Item[]> {
  const [items] = await queryJsonRows<Item[]>(connection, sql, parameters);
  return items ?? [];
}

/** Deletes the rows that match the condition `sql`, `RECORD_BATCH_SIZE` at a time. */
export async function deleteInBatches(
  connection: SqlConnection,
  tableName: 'records' | 'staged_records',
  { sql, parameters }: SqlFragment,
): Promise<void> {
  for (;;) {
    await connection.run(
      `DELETE FROM ${tableName} WHERE key IN (SELECT key FROM ${tableName} WHERE ${sql} LIMIT ${RECORD_BATCH_SIZE})`,
      parameters,
    );
    const [row] = await connection.query<{ deletedCount: number }>('SELECT changes() AS deletedCount');
    if (row?.deletedCount !== RECORD_BATCH_SIZE) return;
  }
}

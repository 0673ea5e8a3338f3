import type { SqlConnection } from '@/platform/database';

import { getRecordKeyRange } from './sql';

/** Scanning a smaller library is fast, and every index adds to the cost of all writes. */
export const MIN_INDEXED_RECORD_COUNT = 2000;

const INDEX_ROLES = ['sort', 'day'] as const;

/** A library has at most one index for each role: its sort order, and the day of its calendar field. */
export interface FieldIndex {
  libraryKey: number;
  role: (typeof INDEX_ROLES)[number];
  /** The indexed expressions, which cannot contain parameters. */
  columns: string;
}

/** Returns the name of a usable index, or null when the query must scan the library instead. */
export type IndexProvider = (index: FieldIndex) => Promise<string | null>;

function getIndexName(libraryKey: number, role: FieldIndex['role']): string {
  return `records_by_${role}_${libraryKey}`;
}

/** SQLite uses a partial index only for a query that repeats its condition. */
export function getIndexCondition(libraryKey: number): string {
  return `library_key = ${libraryKey} AND deleted_at IS NULL`;
}

/**
 * Creates or replaces the index of a large library on first use. Call it only outside a transaction: it ignores
 * a failed CREATE INDEX, which on a full disk would have rolled the transaction back.
 */
export async function ensureFieldIndex(
  connection: SqlConnection,
  { libraryKey, role, columns }: FieldIndex,
): Promise<string | null> {
  const name = getIndexName(libraryKey, role);
  const definition = `CREATE INDEX ${name} ON records (${columns}) WHERE ${getIndexCondition(libraryKey)}`;
  const [firstKey, lastKey] = getRecordKeyRange(libraryKey);
  const [row] = await connection.query<{ status: 'current' | 'missing' | 'unnecessary' }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM sqlite_schema WHERE sql = ?) THEN 'current'
       WHEN EXISTS (SELECT 1 FROM records WHERE key BETWEEN ? AND ?) THEN 'missing'
       ELSE 'unnecessary'
     END AS status`,
    [definition, firstKey + MIN_INDEXED_RECORD_COUNT, lastKey],
  );
  if (row?.status !== 'missing') return row?.status === 'current' ? name : null;
  try {
    await connection.execute(`DROP INDEX IF EXISTS ${name}; ${definition}`);
    return name;
  } catch {
    return null;
  }
}

export function dropFieldIndexes(connection: SqlConnection, libraryKey: number): Promise<void> {
  return connection.execute(
    INDEX_ROLES.map((role) => `DROP INDEX IF EXISTS ${getIndexName(libraryKey, role)}`).join('; '),
  );
}

import type { SqlConnection } from '@/platform/database';

import { getRecordKeyRange } from './sql';

/** Scanning a smaller library is fast, and every index adds to the cost of all writes. */
export const MIN_INDEXED_RECORD_COUNT = 2000;

const INDEX_ROLES = ['sort', 'day'] as const;

/** A library has at most one index for each role: its sort order, and the day of its calendar field. */
interface FieldIndex {
  libraryKey: number;
  role: (typeof INDEX_ROLES)[number];
  /** The indexed expressions, which cannot contain parameters. */
  columns: string;
}

type IndexStatus = 'current' | 'missing' | 'unnecessary';

/** Returns the name of a usable index, or null when the query must scan the library instead. */
export type IndexProvider = (index: FieldIndex) => Promise<string | null>;

function getIndexName(libraryKey: number, role: FieldIndex['role']): string {
  return `records_by_${role}_${libraryKey}`;
}

/** SQLite uses a partial index only for a query that repeats its condition. */
export function getIndexCondition(libraryKey: number): string {
  return `library_key = ${libraryKey} AND deleted_at IS NULL`;
}

function getIndexDefinition({ libraryKey, role, columns }: FieldIndex): string {
  return `CREATE INDEX ${getIndexName(libraryKey, role)} ON records (${columns}) WHERE ${getIndexCondition(libraryKey)}`;
}

async function getIndexStatus(connection: SqlConnection, index: FieldIndex): Promise<IndexStatus> {
  const [firstKey, lastKey] = getRecordKeyRange(index.libraryKey);
  const [row] = await connection.query<{ status: IndexStatus }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM sqlite_schema WHERE sql = ?) THEN 'current'
       WHEN EXISTS (SELECT 1 FROM records WHERE key BETWEEN ? AND ?) THEN 'missing'
       ELSE 'unnecessary'
     END AS status`,
    [getIndexDefinition(index), firstKey + MIN_INDEXED_RECORD_COUNT, lastKey],
  );
  return row?.status ?? 'unnecessary';
}

async function replaceIndex(connection: SqlConnection, index: FieldIndex): Promise<void> {
  // An earlier operation in the queue may have created the index, or deleted its library.
  if ((await getIndexStatus(connection, index)) !== 'missing') return;
  const name = getIndexName(index.libraryKey, index.role);
  await connection.execute(`DROP INDEX IF EXISTS ${name}; ${getIndexDefinition(index)}`);
}

/**
 * The first query that needs an index scans, and the index is built after it: the result does not wait, and a
 * build that fails on a full disk rolls back no transaction. The next query then tries again.
 */
export function createIndexProvider(
  connection: SqlConnection,
  enqueueOperation: (operation: () => Promise<void>) => Promise<void>,
): IndexProvider {
  return async (index) => {
    const status = await getIndexStatus(connection, index);
    if (status === 'missing') enqueueOperation(() => replaceIndex(connection, index)).catch(() => undefined);
    return status === 'current' ? getIndexName(index.libraryKey, index.role) : null;
  };
}

export function dropFieldIndexes(connection: SqlConnection, libraryKey: number): Promise<void> {
  return connection.execute(
    INDEX_ROLES.map((role) => `DROP INDEX IF EXISTS ${getIndexName(libraryKey, role)}`).join('; '),
  );
}

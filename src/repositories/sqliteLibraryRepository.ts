import type { SqlConnection } from '@/platform/database';
import { systemClock } from '@/platform/systemClock';

import { createIndexProvider } from './fieldIndexes';
import { createLibraryCache } from './libraryCache';
import type { LibraryRepository } from './LibraryRepository';
import { migrateDatabase } from './migrations';
import { createTables } from './tables';
import { runTransaction } from './transaction';

export const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16384;`;

/** Migrates the database and takes ownership of `connection`, which is closed on failure. */
export async function openLibraryRepository(
  connection: SqlConnection,
  clock = systemClock,
): Promise<LibraryRepository> {
  try {
    await migrateDatabase(connection);
    await connection.execute(CONNECTION_SETTINGS);
  } catch (error) {
    await connection.close();
    throw error;
  }

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    queueTail = result.catch(() => undefined);
    return result;
  }

  const tables = createTables(connection, clock, createIndexProvider(connection, enqueueOperation));
  const libraryCache = createLibraryCache(tables.libraries);
  const readTables = { ...tables, libraries: libraryCache.libraries };

  return {
    read: (operation) => enqueueOperation(() => operation(readTables)),
    write: (operation) =>
      enqueueOperation(() => {
        libraryCache.clear();
        return runTransaction(connection, () => operation(tables));
      }),
    close: () => enqueueOperation(() => connection.close()),
  };
}

import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/platform/database';
import { openLibraryRepository } from '@/repositories/sqliteLibraryRepository';

import { createFaultInjector } from './faultInjector';

/** Closing the connection keeps `database` open, so that an in-memory database survives an app restart. */
export function createSqliteConnection(
  database = new Database(),
  faults = createFaultInjector(),
): SqlConnection {
  return {
    execute: (sql) => faults.runCall('database', sql, () => database.exec(sql)),
    run: (sql, parameters) => faults.runCall('database', sql, () => void database.run(sql, parameters)),
    query: <Row>(sql: string, parameters = []) =>
      faults.runCall('database', sql, () => database.all(sql, parameters) as Row[]),
    close: () => Promise.resolve(),
  };
}

/** The real repository over an in-memory SQLite database, so that query logic exists once. */
export function createInMemoryLibraryRepository() {
  return openLibraryRepository(createSqliteConnection());
}

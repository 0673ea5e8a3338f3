import { Database } from 'node-sqlite3-wasm';

import type { FaultInjector } from './faultInjector';
import { createSqliteConnection } from './sqliteConnection';

/** In-memory databases that, like SQLCipher, open only under the key they were created with. */
export function createFakeDatabaseDriver(faults: FaultInjector) {
  const databases = new Map<string, { database: Database; keyHex: string }>();
  return {
    databases,
    exists: (databaseName: string) => Promise.resolve(databases.has(databaseName)),
    open(databaseName: string, keyHex: string) {
      const entry = databases.get(databaseName) ?? { database: new Database(), keyHex };
      databases.set(databaseName, entry);
      if (entry.keyHex !== keyHex) return Promise.reject(new Error('file is not a database'));
      return Promise.resolve(createSqliteConnection(entry.database, faults));
    },
  };
}

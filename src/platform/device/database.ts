import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { CIPHER_PAGE_SIZE, type DatabaseDriver } from '../database';
import { createSqlConnection } from './sqlConnection';

// SQLCipher would accept any other text as a passphrase.
const RAW_KEY_PATTERN = /^[0-9a-f]{64}$/;

function hasDatabaseFile(databaseName: string): boolean {
  // expo-sqlite reports a path, and expo-file-system takes a URI.
  return new File(`file://${encodeURI(defaultDatabaseDirectory as string)}`, databaseName).exists;
}

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  await database.execAsync(`PRAGMA cipher_page_size = ${CIPHER_PAGE_SIZE}`);
  // Plain SQLite, as in Expo Go, ignores these pragmas and would write plaintext.
  if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('SQLCipher is missing from this build: PRAGMA cipher_version returned no row');
  }
}

export const databaseDriver: DatabaseDriver = {
  exists: (databaseName) => Promise.resolve(hasDatabaseFile(databaseName)),

  async open(databaseName, keyHex) {
    if (!RAW_KEY_PATTERN.test(keyHex)) throw new Error('Invalid keyHex: expected 64 hex digits');
    const isNewDatabase = !hasDatabaseFile(databaseName);
    const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
    try {
      await applyKey(database, keyHex);
      return createSqlConnection(database);
    } catch (error) {
      await database.closeAsync();
      if (isNewDatabase) await deleteDatabaseAsync(databaseName);
      throw error;
    }
  },
};

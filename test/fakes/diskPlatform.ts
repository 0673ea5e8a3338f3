import fs from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { AppPlatform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { openStorage } from '@/services/startup';

import { createDiskFileSystem } from './diskFileSystem';
import { createFakePlatform } from './fakePlatform';
import { createFaultInjector } from './faultInjector';
import { createSqliteConnection } from './sqliteConnection';

/** Opens an installation whose database (unencrypted) and photos are real files in `directory`. */
export async function openDiskInstallation(directory: string, faults = createFaultInjector()) {
  const databasePath = path.join(directory, 'fieldkeep-1.db');
  const isInstalled = fs.existsSync(databasePath);
  // This SQLite build locks by creating a directory, which a killed process leaves behind.
  fs.rmSync(`${databasePath}.lock`, { recursive: true, force: true });
  const database = new Database(databasePath);
  // It has no shared memory either, so it supports the phone's WAL mode only with an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  const platform: AppPlatform = {
    ...createFakePlatform(),
    files: createDiskFileSystem(directory),
    keyStore: { getItem: async () => 'unused', setItem: async () => undefined },
    database: {
      exists: async (databaseName) => isInstalled && databaseName === path.basename(databasePath),
      open: async () => createSqliteConnection(database, faults),
    },
  };
  const result = await openStorage(platform);
  if (result.status === 'failed') throw new Error(`openStorage failed: failure=${result.failure}`);
  const context: ServiceContext = result.context;
  return { context, database };
}

import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection } from '@/platform/database';
import { createSqlConnection } from '@/platform/device/sqlConnection';

import { type Fault, isFaultActive } from './faults';

const POLL_INTERVAL_MS = 50;

async function waitWhileActive(fault: Fault): Promise<void> {
  while (isFaultActive(fault)) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

function addFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async query(sql, parameters) {
      if (sql.includes('FROM records')) {
        await waitWhileActive('slowReads');
        if (isFaultActive('failedReads')) throw new Error('disk I/O error');
      }
      return connection.query(sql, parameters);
    },
    async run(sql, parameters) {
      if (/(INTO|UPDATE) records/.test(sql)) await waitWhileActive('slowWrites');
      if (isFaultActive('fullDisk')) throw new Error('database or disk is full');
      return connection.run(sql, parameters);
    },
  };
}

/** The browser build of expo-sqlite has no SQLCipher, so the preview's database is not encrypted. */
export function createBrowserDatabaseDriver(datasetName: string): DatabaseDriver {
  return {
    exists: (databaseName) =>
      Promise.resolve(localStorage.getItem(`${datasetName}:${databaseName}`) !== null),
    async open(databaseName) {
      const database = await openDatabaseAsync(`${datasetName}-${databaseName}`, { useNewConnection: true });
      localStorage.setItem(`${datasetName}:${databaseName}`, 'created');
      return addFaults(createSqlConnection(database));
    },
  };
}

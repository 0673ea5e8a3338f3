import type { SqlConnection } from '@/platform/database';

import { SCHEMA_V1 } from './schemaV1';
import { runTransaction } from './transaction';

/** The migration at index N upgrades `user_version` N to N + 1. A released migration never changes. */
const MIGRATIONS = [SCHEMA_V1];

export class UnsupportedSchemaError extends Error {
  constructor(userVersion: number) {
    super(`Unsupported schema version: userVersion=${userVersion}, supported=${MIGRATIONS.length}`);
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const userVersion = row?.user_version ?? 0;
  if (userVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(userVersion);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await runTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

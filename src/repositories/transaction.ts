import type { SqlConnection } from '@/platform/database';

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

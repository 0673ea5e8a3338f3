/**
 * The size of an encrypted page in bytes. Twice SQLCipher's default speeds up scans and wastes less space on wide
 * records. A database opens only with the size that it was created with.
 */
export const CIPHER_PAGE_SIZE = 8192;

export type SqlParameter = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlParameter[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  exists(databaseName: string): Promise<boolean>;
  /** Opens or creates the database, encrypted under 32 bytes given as 64 hex digits. */
  open(databaseName: string, keyHex: string): Promise<SqlConnection>;
}

import type { SqlConnection, SqlParameter } from '@/platform/database';
import type { StoredChunk } from '@/types/backup';
import type { LibrarySchema } from '@/types/library';
import type { Attachment, LibraryRecord } from '@/types/record';

import { deleteInBatches, queryJsonRows, RECORD_BATCH_SIZE } from './sql';

export interface StagedRows {
  records: LibraryRecord[];
  attachments: Attachment[];
  chunks: StoredChunk[];
}

/** A library of a backup, and the staging area that holds its rows. */
export interface StagedSchema extends LibrarySchema {
  stagingKey: number;
}

/** Holds the contents of a backup between validation and commit. Deleting an area releases its files. */
export interface StagingTable {
  /** Returns the key of a new area, which is deleted with the area `parentKey`. */
  create(parentKey: number | null): Promise<number>;
  exists(stagingKey: number): Promise<boolean>;
  insert(stagingKey: number, rows: StagedRows): Promise<void>;
  /** Calls `visitBatch` with every record of the library, in file order. */
  forEachBatch(schema: StagedSchema, visitBatch: (records: LibraryRecord[]) => Promise<void>): Promise<void>;
  listAttachments(stagingKey: number, recordIds: readonly string[]): Promise<Attachment[]>;
  /** Returns the chunks in `chunkIndex` order. */
  listChunks(schema: StagedSchema): Promise<StoredChunk[]>;
  /** Returns whether two records, or two attachments, share an id. */
  hasDuplicateIds(stagingKey: number): Promise<boolean>;
  /** Returns whether an id of the library's fields, records or attachments has another owner on the phone. */
  hasOwnerConflict(schema: StagedSchema): Promise<boolean>;
  delete(stagingKey: number): Promise<void>;
  deleteAll(): Promise<void>;
}

interface RecordBatch {
  lastKey: number;
  records: LibraryRecord[];
}

const SELECT_RECORD_BATCH = `
  SELECT max(key) AS lastKey, '[' || group_concat(data) || ']' AS json FROM (
    SELECT key, data FROM staged_records WHERE staging_key = ? AND library_id = ? AND key > ?
    ORDER BY key LIMIT ${RECORD_BATCH_SIZE}
  )`;

const HAS_DUPLICATE_IDS = `
  (SELECT count(*) > count(DISTINCT id) FROM staged_records WHERE staging_key = ?1)
  OR (SELECT count(*) > count(DISTINCT id) FROM staged_attachments WHERE staging_key = ?1)`;

const HAS_OWNER_CONFLICT = `
  EXISTS (
    SELECT 1 FROM staged_records AS staged CROSS JOIN records USING (id)
    WHERE staging_key = ?1 AND library_id = ?2 AND library_key IS NOT (SELECT key FROM libraries WHERE id = ?2)
  ) OR EXISTS (
    SELECT 1 FROM staged_records AS owner
    CROSS JOIN staged_attachments AS staged ON staged.staging_key = ?1 AND staged.record_id = owner.id
    CROSS JOIN attachments ON attachments.id = staged.id
    WHERE owner.staging_key = ?1 AND owner.library_id = ?2 AND attachments.record_id <> owner.id
  ) OR EXISTS (SELECT 1 FROM fields WHERE id IN (SELECT value FROM json_each(?3)) AND library_id <> ?2)`;

const INSERT_STATEMENTS: [keyof StagedRows, string][] = [
  [
    'records',
    `INSERT INTO staged_records (staging_key, library_id, id, data)
     SELECT ?, value ->> 'libraryId', value ->> 'id', value FROM json_each(?)`,
  ],
  [
    'attachments',
    `INSERT INTO staged_attachments (staging_key, record_id, id, data)
     SELECT ?, value ->> 'recordId', value ->> 'id', value FROM json_each(?)`,
  ],
  [
    'chunks',
    `INSERT INTO staged_chunks (staging_key, library_id, data)
     SELECT ?, value ->> 'libraryId', value FROM json_each(?)`,
  ],
];

export function createStagingTable(connection: SqlConnection): StagingTable {
  async function evaluateCondition(condition: string, parameters: SqlParameter[]): Promise<boolean> {
    const [row] = await connection.query<{ isTrue: number }>(`SELECT ${condition} AS isTrue`, parameters);
    return row?.isTrue === 1;
  }

  /** Returns null after the last record. The JSON text is released before the caller visits the batch. */
  async function readBatch(
    { stagingKey, library }: StagedSchema,
    previousKey: number,
  ): Promise<RecordBatch | null> {
    const [row] = await connection.query<{ lastKey: number; json: string | null }>(SELECT_RECORD_BATCH, [
      stagingKey,
      library.id,
      previousKey,
    ]);
    return row?.json ? { lastKey: row.lastKey, records: JSON.parse(row.json) as LibraryRecord[] } : null;
  }

  /** The cascade alone would delete all records in one statement. */
  async function deleteAreas(condition: string, parameters: SqlParameter[]): Promise<void> {
    const sql = `staging_key IN (SELECT key FROM staging_areas WHERE ${condition})`;
    await deleteInBatches(connection, 'staged_records', { sql, parameters });
    await connection.run(`DELETE FROM staging_areas WHERE ${condition}`, parameters);
  }

  return {
    async create(parentKey) {
      const [row] = await connection.query<{ key: number }>(
        'INSERT INTO staging_areas (parent_key) VALUES (?) RETURNING key',
        [parentKey],
      );
      if (!row) throw new Error(`Insert returned no row: parentKey=${String(parentKey)}`);
      return row.key;
    },

    exists: (stagingKey) =>
      evaluateCondition('EXISTS (SELECT 1 FROM staging_areas WHERE key = ?)', [stagingKey]),

    async insert(stagingKey, rows) {
      for (const [name, sql] of INSERT_STATEMENTS) {
        if (rows[name].length > 0) await connection.run(sql, [stagingKey, JSON.stringify(rows[name])]);
      }
    },

    async forEachBatch(schema, visitBatch) {
      let lastKey = 0;
      for (;;) {
        const batch = await readBatch(schema, lastKey);
        if (!batch) return;
        await visitBatch(batch.records);
        lastKey = batch.lastKey;
      }
    },

    listAttachments: (stagingKey, recordIds) =>
      queryJsonRows(
        connection,
        `SELECT data AS json FROM staged_attachments
         WHERE staging_key = ? AND record_id IN (SELECT value FROM json_each(?))`,
        [stagingKey, JSON.stringify(recordIds)],
      ),

    listChunks: ({ stagingKey, library }) =>
      queryJsonRows(
        connection,
        `SELECT data AS json FROM staged_chunks WHERE staging_key = ? AND library_id = ?
         ORDER BY data ->> 'chunkIndex'`,
        [stagingKey, library.id],
      ),

    hasDuplicateIds: (stagingKey) => evaluateCondition(HAS_DUPLICATE_IDS, [stagingKey]),

    hasOwnerConflict: ({ stagingKey, library, fields }) =>
      evaluateCondition(HAS_OWNER_CONFLICT, [
        stagingKey,
        library.id,
        JSON.stringify(fields.map((field) => field.id)),
      ]),

    delete: (stagingKey) => deleteAreas('? IN (key, parent_key)', [stagingKey]),

    deleteAll: () => deleteAreas('true', []),
  };
}

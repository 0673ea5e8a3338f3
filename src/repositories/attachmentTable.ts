import type { SqlConnection } from '@/platform/database';
import type { Attachment } from '@/types/record';

import { queryJsonArray } from './sql';

export interface AttachmentTable {
  listForRecords(recordIds: readonly string[]): Promise<Attachment[]>;
  insert(attachments: readonly Attachment[]): Promise<void>;
  /** Deletes the attachments of `recordIds`, except `retainedIds`. */
  deleteUnused(recordIds: readonly string[], retainedIds: readonly string[]): Promise<void>;
  /** Returns the file names that an attachment or a draft references. */
  listReferencedFiles(): Promise<string[]>;
  /** Returns the files whose last reference was deleted since the previous call. */
  takeReleasedFiles(): Promise<string[]>;
}

const REFERENCED_FILES = 'SELECT file_name FROM attachments UNION SELECT file_name FROM draft_files';

export function createAttachmentTable(connection: SqlConnection): AttachmentTable {
  return {
    listForRecords: (recordIds) =>
      connection.query(
        `SELECT id, record_id AS recordId, file_name AS fileName, mime_type AS mimeType, width, height
         FROM attachments WHERE record_id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(recordIds)],
      ),

    async insert(attachments) {
      if (attachments.length === 0) return;
      await connection.run(
        `INSERT INTO attachments (id, record_id, file_name, mime_type, width, height)
         SELECT value ->> 'id', value ->> 'recordId', value ->> 'fileName', value ->> 'mimeType',
           value ->> 'width', value ->> 'height'
         FROM json_each(?)`,
        [JSON.stringify(attachments)],
      );
    },

    deleteUnused: (recordIds, retainedIds) =>
      connection.run(
        `DELETE FROM attachments
         WHERE record_id IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(recordIds), JSON.stringify(retainedIds)],
      ),

    listReferencedFiles: () =>
      queryJsonArray(connection, `SELECT json_group_array(file_name) AS json FROM (${REFERENCED_FILES})`),

    async takeReleasedFiles() {
      const rows = await connection.query<{ fileName: string; isReferenced: number }>(
        `DELETE FROM released_files RETURNING file_name AS fileName,
           EXISTS (SELECT 1 FROM attachments WHERE attachments.file_name = released_files.file_name)
           OR file_name IN (SELECT file_name FROM draft_files) AS isReferenced`,
      );
      return rows.filter((row) => row.isReferenced === 0).map((row) => row.fileName);
    },
  };
}

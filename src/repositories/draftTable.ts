import type { SqlConnection } from '@/platform/database';
import type { RecordDraft } from '@/types/record';

import { queryJsonRows } from './sql';

/** A library has one draft for each edited record, and one with a null `recordId` for a new record. */
export interface DraftTable {
  list(libraryId: string): Promise<RecordDraft[]>;
  save(draft: RecordDraft): Promise<void>;
  delete(libraryId: string, recordId: string | null): Promise<void>;
}

export function createDraftTable(connection: SqlConnection): DraftTable {
  const deleteDraft = (libraryId: string, recordId: string | null): Promise<void> =>
    connection.run('DELETE FROM drafts WHERE library_id = ? AND record_id IS ?', [libraryId, recordId]);

  return {
    list: (libraryId) =>
      queryJsonRows(connection, 'SELECT data AS json FROM drafts WHERE library_id = ?', [libraryId]),
    async save(draft) {
      await deleteDraft(draft.libraryId, draft.recordId);
      await connection.run('INSERT INTO drafts (library_id, record_id, data) VALUES (?, ?, ?)', [
        draft.libraryId,
        draft.recordId,
        JSON.stringify(draft),
      ]);
    },
    delete: deleteDraft,
  };
}

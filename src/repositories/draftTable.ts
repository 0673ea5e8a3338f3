import type { EditorDraft } from '@/domain/recordDraft';
import type { SqlConnection } from '@/platform/database';

import { queryJsonRows } from './sql';

/** A library has one draft for each edited record, and one with a null `recordId` for a new record. */
export interface DraftTable {
  get(libraryId: string, recordId: string | null): Promise<EditorDraft | null>;
  list(libraryId: string): Promise<EditorDraft[]>;
  /** Returns the drafts of all libraries that have a `pendingPhotoFieldId`, most recently saved first. */
  listAwaitingPhotos(): Promise<EditorDraft[]>;
  save(draft: EditorDraft): Promise<void>;
  delete(libraryId: string, recordId: string | null): Promise<void>;
}

const SELECT_DRAFTS = 'SELECT data AS json FROM drafts';
const HAS_DRAFT_KEY = 'library_id = ? AND record_id IS ?';

export function createDraftTable(connection: SqlConnection): DraftTable {
  const deleteDraft = (libraryId: string, recordId: string | null): Promise<void> =>
    connection.run(`DELETE FROM drafts WHERE ${HAS_DRAFT_KEY}`, [libraryId, recordId]);

  return {
    async get(libraryId, recordId) {
      const [draft] = await queryJsonRows<EditorDraft>(
        connection,
        `${SELECT_DRAFTS} WHERE ${HAS_DRAFT_KEY}`,
        [libraryId, recordId],
      );
      return draft ?? null;
    },
    list: (libraryId) => queryJsonRows(connection, `${SELECT_DRAFTS} WHERE library_id = ?`, [libraryId]),
    listAwaitingPhotos: () =>
      queryJsonRows(
        connection,
        `${SELECT_DRAFTS} WHERE data ->> 'pendingPhotoFieldId' IS NOT NULL ORDER BY rowid DESC`,
      ),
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

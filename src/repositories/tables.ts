import type { SqlConnection } from '@/platform/database';
import type { Clock } from '@/platform/system';
import type { ViewState } from '@/types/viewState';

import { type AttachmentTable, createAttachmentTable } from './attachmentTable';
import { createDraftTable, type DraftTable } from './draftTable';
import type { IndexProvider } from './fieldIndexes';
import { createLibraryTable, type LibraryTable } from './libraryTable';
import { createLibraryValueTable, type LibraryValueTable } from './libraryValueTable';
import { createPendingChunkTable, type PendingChunkTable } from './pendingChunkTable';
import { createRecordQueries, type RecordQueries } from './recordQueries';
import { createRecordTable, type RecordTable } from './recordTable';
import { createSearchQueries, type SearchQueries } from './searchQueries';
import { createSettingsTable, type SettingsTable } from './settingsTable';
import { createStagingTable, type StagingTable } from './stagingTable';

export interface Tables {
  libraries: LibraryTable;
  records: RecordTable;
  recordQueries: RecordQueries;
  searchQueries: SearchQueries;
  attachments: AttachmentTable;
  drafts: DraftTable;
  viewStates: LibraryValueTable<ViewState>;
  /** Keys in base64. */
  backupKeys: LibraryValueTable<string>;
  pendingChunks: PendingChunkTable;
  staging: StagingTable;
  settings: SettingsTable;
}

export function createTables(connection: SqlConnection, clock: Clock, provideIndex: IndexProvider): Tables {
  return {
    libraries: createLibraryTable(connection),
    records: createRecordTable(connection),
    recordQueries: createRecordQueries(connection, clock, provideIndex),
    searchQueries: createSearchQueries(connection),
    attachments: createAttachmentTable(connection),
    drafts: createDraftTable(connection),
    viewStates: createLibraryValueTable(connection, 'view_states'),
    backupKeys: createLibraryValueTable(connection, 'backup_keys'),
    pendingChunks: createPendingChunkTable(connection),
    staging: createStagingTable(connection),
    settings: createSettingsTable(connection),
  };
}

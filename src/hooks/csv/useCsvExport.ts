import type { UseQueryResult } from '@tanstack/react-query';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { ALL_RECORDS } from '@/domain/filters';
import { getSearchWords } from '@/domain/text';
import type { ServiceContext } from '@/services/context';
import { type ExportOptions, sendCsvFile, writeCsvFile } from '@/services/csv/exportRecords';
import { countRecords } from '@/services/recordQueries';
import type { FileDestination } from '@/services/temporaryFiles';
import { getViewState } from '@/services/viewStates';
import { getLibraryScreenState } from '@/stores/libraryScreenStore';
import { showSnackbar } from '@/stores/snackbarStore';
import type { RecordQuery } from '@/types/viewState';

import { type Action, useAction } from '../useAction';
import { useLibraryQuery } from '../useServiceQuery';

export interface ExportScopes {
  recordCount: number;
  /** What the Library screen displays; null when it has no filter and no search. */
  currentFilter: { query: RecordQuery; recordCount: number } | null;
}

export interface CsvExport {
  scopesQuery: UseQueryResult<ExportScopes>;
  writeAction: Action;
  isPending: boolean;
  startExport: (options: ExportOptions, destination: FileDestination) => void;
}

async function loadScopes(context: ServiceContext, libraryId: string): Promise<ExportScopes> {
  const { filters, sortFieldId, sortDir } = await getViewState(context, libraryId);
  const query = { filters, sortFieldId, sortDir, searchText: getLibraryScreenState(libraryId).searchText };
  const isFiltered = filters.length > 0 || getSearchWords(query.searchText).length > 0;
  return {
    recordCount: await countRecords(context, libraryId, ALL_RECORDS),
    currentFilter: isFiltered ? { query, recordCount: await countRecords(context, libraryId, query) } : null,
  };
}

export function useCsvExport(): CsvExport {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  const scopesQuery = useLibraryQuery(['exportScopes'], loadScopes);
  // Two actions, so that the progress overlay is gone while the share sheet is open.
  const writeAction = useAction();
  const sendAction = useAction();

  const startExport: CsvExport['startExport'] = (options, destination) =>
    writeAction.run(async (control) => {
      const path = await writeCsvFile(context, libraryId, options, control);
      sendAction.run(
        async () => {
          const isSent = await sendCsvFile(context, path, destination);
          // A share sheet does not report whether the file was kept.
          if (isSent && destination === 'directory') showSnackbar({ text: 'CSV file saved' });
        },
        `The file couldn’t be ${destination === 'directory' ? 'saved there' : 'shared'}. Try again.`,
      );
    }, 'The CSV file couldn’t be made. Try again.');

  return { scopesQuery, writeAction, isPending: writeAction.isPending || sendAction.isPending, startExport };
}

import { useEffect } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { ALL_RECORDS, hasCriteria } from '@/domain/filters';
import { DEFAULT_VIEW_STATE, getOpeningView, isViewAvailable } from '@/domain/viewState';
import { queryRecords, type RecordQueryResult } from '@/services/recordGroups';
import {
  getLibraryScreenState,
  updateLibraryScreenState,
  useLibraryScreenState,
} from '@/stores/libraryScreenStore';
import type { ViewType } from '@/types/library';
import type { RecordQuery } from '@/types/viewState';

import { useDebouncedValue } from '../useDebouncedValue';
import { useCountQuery } from '../useRecordCount';
import { useLibraryQuery } from '../useServiceQuery';
import { useViewState } from '../useViewState';

const SEARCH_DEBOUNCE_MS = 60;

export interface LoadedRecords extends RecordQueryResult {
  /** The query that produced them, which lags behind the screen's while a new one loads. */
  query: RecordQuery;
}

export interface LibraryView {
  view: ViewType;
  query: RecordQuery;
  /** Counts and records are undefined while they load. */
  totalCount: number | undefined;
  matchCount: number | undefined;
  /** Loaded for the list and the image list only. */
  records: LoadedRecords | undefined;
  error: Error | null;
  reload: () => void;
}

/** Resolves the open library's active view, and loads what that view needs. */
export function useLibraryView(): LibraryView {
  const { library, fields } = useLibrary();
  const typedText = useLibraryScreenState(library.id, (state) => state.searchText);
  const searchText = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);
  const { viewState, error: viewStateError, reloadViewState } = useViewState();
  const total = useCountQuery(ALL_RECORDS);

  const openingView = total.data === undefined ? null : getOpeningView(library, total.data);
  useEffect(() => {
    // Fixing the view keeps it from changing when a later save makes the default view useful.
    if (getLibraryScreenState(library.id).activeView === null && openingView)
      updateLibraryScreenState(library.id, { activeView: openingView });
  }, [library.id, openingView]);
  const chosenView = useLibraryScreenState(
    library.id,
    (state) => state.activeView ?? openingView ?? library.defaultView,
  );
  const view = isViewAvailable(chosenView, fields) ? chosenView : 'list';

  const { filters, sortFieldId, sortDir, groupFieldId } = viewState ?? DEFAULT_VIEW_STATE;
  const criteria = { filters, searchText };
  const query = { ...criteria, sortFieldId, sortDir };
  const hasRows = view === 'list' || view === 'imageList';
  const activeGroupFieldId = view === 'list' ? groupFieldId : null;
  const records = useLibraryQuery(
    ['records', query, activeGroupFieldId],
    async (context, libraryId) => ({
      query,
      ...(await queryRecords(context, libraryId, query, activeGroupFieldId)),
    }),
    { isEnabled: viewState !== undefined && hasRows, keepsPreviousData: true },
  );
  const matches = useCountQuery(criteria, {
    isEnabled: !hasRows && hasCriteria(criteria),
    keepsPreviousData: true,
  });

  const activeQuery = hasRows ? records : matches;
  const filteredCount = hasRows ? records.data?.keys.length : matches.data;
  return {
    view,
    query,
    totalCount: viewState && total.data,
    matchCount: hasRows || hasCriteria(criteria) ? filteredCount : total.data,
    records: records.data,
    error: viewStateError ?? total.error ?? activeQuery.error,
    reload: () => {
      reloadViewState();
      void total.refetch();
      void activeQuery.refetch();
    },
  };
}

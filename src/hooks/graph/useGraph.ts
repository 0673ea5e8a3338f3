import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { buildGraphModel, type GraphModel } from '@/domain/graph/model';
import { MIN_POINT_COUNT } from '@/domain/graph/series';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { getGraphSeries } from '@/services/graph';
import { getRecordsByKeys } from '@/services/recordQueries';
import type { RecordKey } from '@/types/record';
import type { GraphRange, RecordCriteria } from '@/types/viewState';

import { useAction } from '../useAction';
import { useLibraryQuery } from '../useServiceQuery';
import { useToday } from '../useToday';
import { useViewState } from '../useViewState';

export interface GraphState {
  /** Undefined while it loads, and null when the range has too few points. */
  model: GraphModel | null | undefined;
  /** True when the range "All" has enough points to draw. */
  canDrawAll: boolean;
  range: GraphRange;
  error: Error | null;
  refetch: () => unknown;
  setRange: (range: GraphRange) => void;
  toggleTrend: () => void;
  openRecord: (key: RecordKey) => void;
}

export function useGraph({ filters, searchText }: RecordCriteria): GraphState {
  const context = useServiceContext();
  const navigation = useNavigation();
  const action = useAction();
  const today = useToday();
  const libraryId = useLibrary().library.id;
  const { viewState = DEFAULT_VIEW_STATE, updateViewState } = useViewState();
  const { graphRange: range, isTrendVisible } = viewState;

  const criteria = { filters, searchText };
  const {
    data: series,
    error,
    refetch,
  } = useLibraryQuery(['graphSeries', criteria], () => getGraphSeries(context, libraryId, criteria), {
    keepsPreviousData: true,
  });
  const model = useMemo(
    () => series && buildGraphModel(series, { range, today, isTrendVisible }),
    [series, range, today, isTrendVisible],
  );

  const openRecord = (key: RecordKey): void =>
    action.run(async () => {
      const [record] = await getRecordsByKeys(context, libraryId, [key]);
      if (record) navigation.navigate('RecordDetail', { libraryId, recordId: record.id });
    }, 'This entry couldn’t be opened.');

  return {
    model,
    canDrawAll: (series?.times.length ?? 0) >= MIN_POINT_COUNT,
    range,
    error,
    refetch,
    setRange: (graphRange) => updateViewState({ graphRange }),
    toggleTrend: () => updateViewState({ isTrendVisible: !isTrendVisible }),
    openRecord,
  };
}

import { findField } from '@/domain/fieldValues';
import { buildSeries, type GraphSeries, parseRowTimes } from '@/domain/graph/series';
import { createTimeSlicer } from '@/platform/timeSlicer';
import type { RecordCriteria } from '@/types/viewState';

import { readLibrary } from './access';
import type { ServiceContext } from './context';

/** Returns every matching point of the library's graph fields, so that a change of range needs no query. */
export function getGraphSeries(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
): Promise<GraphSeries> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const xField = findField(storedLibrary.fields, storedLibrary.library.graphXFieldId);
    const yField = findField(storedLibrary.fields, storedLibrary.library.graphYFieldId);
    const yieldIfDue = createTimeSlicer(context.platform.clock);
    const { keys, columns } =
      xField && yField
        ? await tables.recordQueries.listColumns(storedLibrary, criteria, [xField, yField])
        : { keys: [], columns: [] };
    const [dates = [], values = []] = columns;
    const seriesColumns = { keys, dates, values };

    await yieldIfDue();
    const rowTimes = parseRowTimes(seriesColumns);
    await yieldIfDue();
    return buildSeries(seriesColumns, rowTimes, xField?.type === 'dateTime');
  });
}

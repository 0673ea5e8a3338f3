import { findField } from '@/domain/fieldValues';
import { buildSeries, type GraphSeries } from '@/domain/graph/series';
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
    if (!xField || !yField) return buildSeries({ keys: [], dates: [], values: [] }, false);

    const { keys, columns } = await tables.recordQueries.listColumns(storedLibrary, criteria, [
      xField,
      yField,
    ]);
    const [dates = [], values = []] = columns;
    await context.platform.clock.yieldToEventLoop();
    return buildSeries({ keys, dates, values }, xField.type === 'dateTime');
  });
}

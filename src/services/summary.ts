import { type FieldSummary, isSummarizableField, summarizeColumn } from '@/domain/summary';
import { createTimeSlicer } from '@/platform/timeSlicer';
import type { RecordCriteria } from '@/types/viewState';
import { splitIntoBatches } from '@/utils/collections';

import { readLibrary } from './access';
import type { ServiceContext } from './context';

/** Bounds the number of columns in memory; each batch scans the library once. */
const FIELD_BATCH_SIZE = 6;

export interface RecordsSummary {
  recordCount: number;
  /** One for each number and choice field, in field order. */
  fieldSummaries: FieldSummary[];
}

export function summarizeRecords(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
): Promise<RecordsSummary> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const yieldIfDue = createTimeSlicer(context.platform.clock);
    const fieldSummaries: FieldSummary[] = [];
    let recordCount: number | undefined;
    for (const fields of splitIntoBatches(
      storedLibrary.fields.filter(isSummarizableField),
      FIELD_BATCH_SIZE,
    )) {
      const { keys, columns } = await tables.recordQueries.listColumns(storedLibrary, criteria, fields);
      recordCount = keys.length;
      for (const [index, field] of fields.entries()) {
        await yieldIfDue();
        fieldSummaries.push(summarizeColumn(field, columns[index] ?? []));
      }
    }
    recordCount ??= await tables.recordQueries.count(storedLibrary, criteria);
    return { recordCount, fieldSummaries };
  });
}

import { useLibrary } from '@/contexts/LibraryContext';
import { findField } from '@/domain/fieldValues';

/** Returns the graph's fields as "Weight by Date". */
export function useGraphTitle(): string {
  const { library, fields } = useLibrary();
  return [library.graphYFieldId, library.graphXFieldId]
    .map((fieldId) => findField(fields, fieldId)?.label)
    .join(' by ');
}

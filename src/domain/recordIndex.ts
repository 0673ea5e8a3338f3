import type { Field } from '@/types/field';
import type { RecordValues } from '@/types/record';

import { FIELD_TYPE_DEFINITIONS } from './fieldTypes';
import { foldForSearch } from './text';

const PRINTABLE_ASCII_PATTERN = /^[ -~\n]*$/;

/** The derived text that SQL needs to search and filter a record, since SQLite folds only ASCII case. */
export interface RecordIndex {
  searchText: string;
  /** Match text by field id, stored only where it can differ from SQL's `lower(value)`. */
  matchTexts: Record<string, string>;
}

export function buildRecordIndex(fields: readonly Field[], values: RecordValues): RecordIndex {
  let searchText = '';
  const matchTexts: Record<string, string> = {};
  for (const field of fields) {
    const value = values[field.id];
    const definition = FIELD_TYPE_DEFINITIONS[field.type];
    if (value === undefined || !definition.getSearchText) continue;
    searchText += `${definition.getSearchText(value)}\n`;
    if (!definition.getMatchText || typeof value !== 'string') continue;
    const isFoldedBySql = definition.comparison === 'text' && PRINTABLE_ASCII_PATTERN.test(value);
    if (!isFoldedBySql) matchTexts[field.id] = definition.getMatchText(value);
  }
  return { searchText: foldForSearch(searchText), matchTexts };
}

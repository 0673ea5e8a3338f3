import type { FieldValue } from '@/types/record';

import { isSecretField } from '../fieldTypes';
import { parseValue, type ValueField } from '../fieldValues';
import { unescapeFormula } from './cellText';
import { STEP_SIZE, type Steps } from './steps';
import type { CsvColumn } from './table';
import {
  type Ambiguity,
  type Convention,
  detectConvention,
  getTextFormat,
  listTextFormats,
} from './textFormats';

export interface ColumnValues {
  /** The result of `parseValue` for each of the column's `cells`. */
  values: (FieldValue | null | undefined)[];
  hasInvalidCell: boolean;
  /** Present when the cells do not settle their convention, whether or not the user has chosen one. */
  ambiguity: Ambiguity | undefined;
}

// Inference, and the plan after each change in the preview, need the same results.
const resultsByColumn = new WeakMap<CsvColumn, Map<string, ColumnValues>>();

function listTexts(column: CsvColumn, field: ValueField): string[] {
  if (!isSecretField(field)) return column.texts;
  return column.hasEscapedSecrets ? column.cells.map(unescapeFormula) : column.cells;
}

function* parseCells(
  column: CsvColumn,
  field: ValueField,
  chosenConvention: Convention | undefined,
  stopsAtInvalidCell: boolean,
): Steps<ColumnValues> {
  const results = resultsByColumn.get(column) ?? new Map<string, ColumnValues>();
  resultsByColumn.set(column, results);
  const resultKey = JSON.stringify([field.type, field.options, chosenConvention]);
  const cachedResult = results.get(resultKey);
  if (cachedResult) return cachedResult;

  const texts = listTexts(column, field);
  const { convention, ambiguity } = yield* detectConvention(texts, field.type);
  const format = getTextFormat(ambiguity ? (chosenConvention ?? ambiguity.conventions[0]) : convention);
  const result: ColumnValues = { values: [], hasInvalidCell: false, ambiguity };
  for (let start = 0; start < texts.length; start += STEP_SIZE) {
    const values = texts.slice(start, start + STEP_SIZE).map((text) => parseValue(field, text, format));
    result.values.push(...values);
    result.hasInvalidCell ||= values.includes(null);
    if (result.hasInvalidCell && stopsAtInvalidCell) return result;
    yield;
  }
  results.set(resultKey, result);
  return result;
}

/** Parses a column as `field`. While it is ambiguous and has no `chosenConvention`, the values are provisional. */
export function parseColumn(
  column: CsvColumn,
  field: ValueField,
  chosenConvention: Convention | undefined,
): Steps<ColumnValues> {
  return parseCells(column, field, chosenConvention, false);
}

/** A quick test that rules out most types before the whole column is read. */
export function fitsFirstCell(column: CsvColumn, field: ValueField): boolean {
  const firstText = column.texts.find(Boolean) ?? '';
  return listTextFormats(field.type).some((format) => parseValue(field, firstText, format) !== null);
}

/** True when every cell of `column` fits `field`. */
export function* fitsField(column: CsvColumn, field: ValueField): Steps<boolean> {
  return fitsFirstCell(column, field) && !(yield* parseCells(column, field, undefined, true)).hasInvalidCell;
}

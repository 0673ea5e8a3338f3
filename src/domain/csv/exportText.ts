import Papa from 'papaparse';

import type { Field } from '@/types/field';
import type { FieldValue, RecordValues } from '@/types/record';

import { isImageField, isSecretField } from '../fieldTypes';
import { serializeValue } from '../fieldValues';
import { detectDecimalSeparator } from '../values/numberText';
import { BYTE_ORDER_MARK, escapeFormula } from './cellText';
import { DELIMITERS } from './delimiter';
import { DECIMAL_POINT_FORMAT } from './textFormats';

const LINE_END = '\r\n';
// Quoting every possible delimiter leaves only the comma to be detected.
const DELIMITER_PATTERN = new RegExp(`[${DELIMITERS.join('')}]`);

export function listExportedFields(fields: readonly Field[], includesSecrets: boolean): Field[] {
  return fields.filter((field) => !isImageField(field) && (includesSecrets || !isSecretField(field)));
}

function formatCell(field: Field, value: FieldValue | undefined): string {
  if (value === undefined) return '';
  const text = serializeValue(field, value, DECIMAL_POINT_FORMAT);
  // 1.2340 cannot be read as a thousands separator, as 1.234 can.
  if (typeof value === 'number') return detectDecimalSeparator(text) === 'ambiguous' ? `${text}0` : text;
  return escapeFormula(isSecretField(field) ? text : text.trim());
}

function formatRows(rows: string[][]): string {
  const needsQuotes = (cell: string): boolean => DELIMITER_PATTERN.test(cell);
  return rows.length === 0 ? '' : Papa.unparse(rows, { newline: LINE_END, quotes: needsQuotes }) + LINE_END;
}

/** Returns the start of a file. The byte order mark makes spreadsheets read it as UTF-8. */
export function formatCsvHeader(fields: readonly Field[]): string {
  return BYTE_ORDER_MARK + formatRows([fields.map((field) => escapeFormula(field.label))]);
}

export function formatCsvRecords(fields: readonly Field[], records: readonly RecordValues[]): string {
  return formatRows(records.map((values) => fields.map((field) => formatCell(field, values[field.id]))));
}

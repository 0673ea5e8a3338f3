import { MAX_FIELD_LABEL_LENGTH } from '@/constants/limits';

import { foldCase, truncateText } from '../text';
import { parseDay } from '../values/dateText';
import { parseNumber } from '../values/numberText';
import { getCellText } from './cellText';
import type { CsvRow } from './rows';
import { DECIMAL_POINT_FORMAT } from './textFormats';

/** The header is looked for, and can be chosen, among this many rows. */
export const HEADER_CANDIDATE_COUNT = 20;

/** Returns the number of cells up to the last one that is not blank. */
export function getRowWidth({ cells }: CsvRow): number {
  let width = cells.length;
  while (width > 0 && cells[width - 1]?.trim() === '') width -= 1;
  return width;
}

/** Returns the form in which a header and a field's label are compared. */
export function getLabelKey(label: string): string {
  return foldCase(label).replace(/\s/g, '');
}

function listTexts(row: CsvRow): string[] {
  return row.cells.map(getCellText).filter(Boolean);
}

function isDateText(text: string): boolean {
  return (parseDay(text) ?? parseDay(text, 'dayFirst')) !== null;
}

function isValueText(text: string): boolean {
  return isDateText(text) || parseNumber(text, DECIMAL_POINT_FORMAT) !== null;
}

/** A title row is narrower than the table below it, and does not read like a list of labels. */
function isTitleRow(row: CsvRow, followingRows: readonly CsvRow[]): boolean {
  const widths = followingRows.map(getRowWidth).sort((first, second) => first - second);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  const texts = listTexts(row);
  const isAboveEmptyLine = (followingRows[0]?.lineNumber ?? 0) > row.lineNumber + 1;
  if (texts.length === 0) return true;
  if (getRowWidth(row) >= medianWidth) return texts.length === 1 && medianWidth > 2;
  return (
    texts.length === 1 ||
    texts.length * 2 <= medianWidth ||
    isAboveEmptyLine ||
    texts.some((text) => text.endsWith(':') || isValueText(text))
  );
}

/** A header can hold years or days, as in "Habit, 2026-01-01", but does not start with a date or hold only values. */
function isDataRow(row: CsvRow): boolean {
  const texts = listTexts(row);
  return isDateText(getCellText(row.cells[0] ?? '')) || texts.every(isValueText);
}

function findRowWithLabels(rows: readonly CsvRow[], fieldLabels: readonly string[]): number {
  const labelKeys = new Set(fieldLabels.map(getLabelKey));
  const matchCounts = rows.map(
    (row) => listTexts(row).filter((text) => labelKeys.has(getLabelKey(text))).length,
  );
  const bestCount = Math.max(...matchCounts);
  // One match among several labels can be a title, or a value.
  return bestCount >= Math.min(2, labelKeys.size) && bestCount > 0 ? matchCounts.indexOf(bestCount) : -1;
}

/** Finds the row that names most of `fieldLabels`, or else the first row below any title rows; null when that is data. */
export function detectHeaderRowIndex(rows: readonly CsvRow[], fieldLabels: readonly string[]): number | null {
  const candidates = rows.slice(0, HEADER_CANDIDATE_COUNT);
  const labelledIndex = findRowWithLabels(candidates, fieldLabels);
  if (labelledIndex !== -1) return labelledIndex;

  const firstTableIndex = candidates.findIndex(
    (row, index) => !isTitleRow(row, rows.slice(index + 1, index + 1 + 2 * HEADER_CANDIDATE_COUNT)),
  );
  const firstTableRow = candidates[firstTableIndex];
  if (!firstTableRow) return 0;
  if (!isDataRow(firstTableRow)) return firstTableIndex;
  // The row above the data is a header that leaves some columns unnamed, or the first of the data itself.
  const previousRow = candidates[firstTableIndex - 1];
  return previousRow && !isDataRow(previousRow) ? firstTableIndex - 1 : null;
}

/** Returns a label for each header that is not empty, short enough, and unique ignoring case. */
export function buildLabels(headers: readonly string[]): string[] {
  const usedLabels = new Set<string>();
  return headers.map((header, index) => {
    const baseLabel = header.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    for (let occurrence = 1; ; occurrence += 1) {
      const suffix = occurrence === 1 ? '' : ` ${occurrence}`;
      const label = truncateText(baseLabel, MAX_FIELD_LABEL_LENGTH - suffix.length).trim() + suffix;
      if (usedLabels.has(foldCase(label))) continue;
      usedLabels.add(foldCase(label));
      return label;
    }
  });
}

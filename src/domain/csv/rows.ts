import Papa from 'papaparse';

import { formatInteger } from '@/utils/phrases';

import { UserFacingError } from '../errors';
import { detectDelimiter } from './delimiter';
import { MAX_CSV_CELL_COUNT, MAX_CSV_ROW_COUNT, MAX_CSV_ROW_LENGTH } from './limits';
import type { Steps } from './steps';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvFile {
  name: string;
  hasByteOrderMark: boolean;
  /** Without empty rows. */
  rows: CsvRow[];
}

interface ParsedSlice {
  cellsByRow: string[][];
  /** The index of the first row with a misplaced or unclosed quote. */
  malformedRowIndex: number | undefined;
  /** The start of a last row that continues in the next slice. */
  remainder: string;
}

const SLICE_LENGTH = 65_536;
const DELIMITER_LINE_PATTERN = /^sep=([,;\t|])[,;\t| ]*(?:\r\n?|\n)/i;

export const TOO_MANY_CELLS_MESSAGE = `Fieldkeep imports up to ${formatInteger(MAX_CSV_ROW_COUNT)} rows and ${formatInteger(MAX_CSV_CELL_COUNT)} cells at a time. Split the file and import each part.`;

/** Papa Parse takes one kind of line end, and no space before an opening quote. Null means that `text` may have either fault. */
function findUniformLineEnd(text: string): '\n' | '\r\n' | null {
  if (text.includes(' "')) return null;
  if (!text.includes('\r')) return '\n';
  const otherText = text.replaceAll('\r\n', '');
  return otherText.includes('\r') || otherText.includes('\n') ? null : '\r\n';
}

/** Makes every line end LF, and removes the spaces before opening quotes. Quoted text stays unchanged. */
function normalizeSyntax(text: string, delimiter: string): string {
  const quotedCell = '"[^"]*(?:""[^"]*)*(?:"|$)';
  const pattern = new RegExp(`(^|[${delimiter}\\n]|\\r\\n?) *(${quotedCell})|\\r\\n?`, 'g');
  return text.replace(pattern, (match, boundary: string | undefined, cell: string | undefined) =>
    match.startsWith('\r') ? `\n${cell ?? ''}` : `${boundary ?? ''}${cell ?? ''}`,
  );
}

/** `text` ends with a line end, which may be inside a quoted cell unless `isLastSlice`. */
function parseSlice(text: string, delimiter: string, isLastSlice: boolean): ParsedSlice {
  const lineEnd = findUniformLineEnd(text);
  const input = lineEnd === null ? normalizeSyntax(text, delimiter) : text;
  const config = { delimiter, newline: lineEnd ?? '\n' };
  const { data, errors } = Papa.parse<string[]>(input, config);
  // The last row is either the empty one after the final line end, or the incomplete one.
  const cellsByRow = data.slice(0, -1);
  if (errors[0]?.code !== 'MissingQuotes' || isLastSlice) {
    return { cellsByRow, malformedRowIndex: errors[0]?.row, remainder: '' };
  }
  const parsedLength =
    cellsByRow.length === 0 ? 0 : Papa.parse(input, { ...config, preview: cellsByRow.length }).meta.cursor;
  return { cellsByRow, malformedRowIndex: undefined, remainder: input.slice(parsedLength) };
}

function findLineEnd(text: string, fromIndex: number): number {
  const pattern = /\r\n?|\n/g;
  pattern.lastIndex = fromIndex;
  return pattern.test(text) ? pattern.lastIndex : text.length;
}

function countLines(text: string): number {
  return text.includes('\n') || text.includes('\r') ? text.split(/\r\n?|\n/).length : 1;
}

/** Splits decoded text without a byte order mark into its non-empty rows. */
export function* parseCsvRows(text: string): Steps<CsvRow[]> {
  const delimiterLine = DELIMITER_LINE_PATTERN.exec(text);
  const delimiter = delimiterLine?.[1] ?? detectDelimiter(text);
  const rows: CsvRow[] = [];
  let lineNumber = delimiterLine ? 2 : 1;
  let start = delimiterLine?.[0].length ?? 0;
  let remainder = '';
  let cellCount = 0;

  while (start < text.length) {
    // Growing with the remainder keeps the cost of a very long row linear.
    const end = findLineEnd(text, start + Math.max(SLICE_LENGTH, remainder.length));
    if (remainder.length + end - start > 2 * MAX_CSV_ROW_LENGTH) {
      throw new UserFacingError(
        `A row at or after line ${formatInteger(lineNumber)} has more than ${formatInteger(MAX_CSV_ROW_LENGTH)} characters. Check it for a quotation mark (") that is never closed.`,
      );
    }
    const isLastSlice = end === text.length;
    const slice = parseSlice(
      remainder + text.slice(start, end) + (isLastSlice ? '\n' : ''),
      delimiter,
      isLastSlice,
    );
    for (const cells of slice.cellsByRow.slice(0, slice.malformedRowIndex)) {
      const rowText = cells.join('');
      if (rowText !== '') {
        rows.push({ lineNumber, cells });
        cellCount += cells.length;
      }
      lineNumber += countLines(rowText);
    }
    if (slice.malformedRowIndex !== undefined) {
      throw new UserFacingError(
        `Line ${formatInteger(lineNumber)} has a quotation mark (") that is misplaced or never closed. Correct it, or save the file again from your spreadsheet as CSV UTF-8.`,
      );
    }
    // One row may be the header.
    if (rows.length > MAX_CSV_ROW_COUNT + 1 || cellCount > MAX_CSV_CELL_COUNT) {
      throw new UserFacingError(TOO_MANY_CELLS_MESSAGE);
    }
    remainder = slice.remainder;
    start = end;
    yield end / text.length;
  }
  return rows;
}

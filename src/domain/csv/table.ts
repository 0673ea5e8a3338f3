import { formatInteger } from '@/utils/phrases';

import { UserFacingError } from '../errors';
import { getCellText, isTextFormula } from './cellText';
import { isSecretHeader } from './headerHints';
import { buildLabels, getRowWidth } from './headerRow';
import { MAX_CSV_CELL_COUNT, MAX_CSV_COLUMN_COUNT } from './limits';
import { type CsvFile, type CsvRow, TOO_MANY_CELLS_MESSAGE } from './rows';
import { STEP_SIZE, type Steps } from './steps';

/** Past this many distinct cells, looking for repetitions costs more than parsing them again. */
const MAX_DEDUPLICATED_CELL_COUNT = 10_000;

/** A column stores a repeated cell once, so that it is parsed once. */
export interface CsvColumn {
  /** The position in the file's rows. */
  index: number;
  header: string;
  /** A valid and unique field label. */
  label: string;
  isSecret: boolean;
  /** The cells, unchanged, in order of appearance. */
  cells: string[];
  /** The result of `getCellText` for each of `cells`. */
  texts: string[];
  /** For each data row, the index of its cell in `cells`. */
  cellIndexes: Uint32Array;
  /** The number of rows whose text is not empty. */
  filledCount: number;
  /** True when the exporter marked a cell as text with ="…". */
  isMarkedAsText: boolean;
  /** True when the file may be one of the app's exports, in which secrets too are escaped as formulas. */
  hasEscapedSecrets: boolean;
}

/** Indexes into a file's rows; null stands for no header. */
export interface HeaderChoice {
  headerRowIndex: number | null;
  detectedHeaderRowIndex: number | null;
}

export interface CsvTable {
  /** The rows below the header. */
  rows: CsvRow[];
  /** Without the columns that have neither a header nor a value. */
  columns: CsvColumn[];
  /** A row that is wider than this has extra cells. */
  width: number;
}

/** Returns a function that adds the cells of consecutive rows to `column`. */
function createCellCollector(column: CsvColumn): (rows: readonly CsvRow[]) => void {
  const indexesByCell = new Map<string, number>();
  let rowIndex = 0;
  return (rows) => {
    const { index, cells, texts, cellIndexes } = column;
    const isDeduplicated = cells.length < MAX_DEDUPLICATED_CELL_COUNT;
    for (const row of rows) {
      const cell = row.cells[index] ?? '';
      let cellIndex = isDeduplicated ? indexesByCell.get(cell) : undefined;
      if (cellIndex === undefined) {
        const text = getCellText(cell);
        cellIndex = cells.length;
        if (isDeduplicated) indexesByCell.set(cell, cellIndex);
        cells.push(cell);
        texts.push(text);
        if (text !== cell && isTextFormula(cell)) column.isMarkedAsText = true;
      }
      if (texts[cellIndex] !== '') column.filledCount += 1;
      cellIndexes[rowIndex] = cellIndex;
      rowIndex += 1;
    }
  };
}

/** Visits every column for one batch of rows at a time, while the batch is in the processor's cache. */
function* collectCells(columns: readonly CsvColumn[], rows: readonly CsvRow[]): Steps<void> {
  const collectors = columns.map(createCellCollector);
  for (let start = 0; start < rows.length; start += STEP_SIZE) {
    const batch = rows.slice(start, start + STEP_SIZE);
    for (const collectBatch of collectors) {
      collectBatch(batch);
      yield start / rows.length;
    }
  }
}

function measureWidth(headerRow: CsvRow | undefined, rows: readonly CsvRow[]): number {
  let width = headerRow ? getRowWidth(headerRow) : 0;
  const maxWidth = headerRow?.cells.length ?? Infinity;
  for (const row of rows) {
    if (row.cells.length > width) width = Math.max(width, Math.min(maxWidth, getRowWidth(row)));
  }
  if (width > MAX_CSV_COLUMN_COUNT) {
    throw new UserFacingError(
      `This file has ${formatInteger(width)} columns, and Fieldkeep reads up to ${formatInteger(MAX_CSV_COLUMN_COUNT)}. Delete the ones you don’t need, and try again.`,
    );
  }
  if (width * rows.length > MAX_CSV_CELL_COUNT) throw new UserFacingError(TOO_MANY_CELLS_MESSAGE);
  return width;
}

/**
 * Reads the rows below `headerRowIndex` as columns; all rows when it is null. A column that the detected header
 * names as a secret stays one under any other header, and none of its values becomes a label.
 */
export function* buildTable(
  file: CsvFile,
  { headerRowIndex, detectedHeaderRowIndex }: HeaderChoice,
): Steps<CsvTable> {
  const headerRow = file.rows[headerRowIndex ?? -1];
  const rows = file.rows.slice((headerRowIndex ?? -1) + 1);
  const width = measureWidth(headerRow, rows);
  const detectedHeaders = file.rows[detectedHeaderRowIndex ?? -1]?.cells ?? [];
  const isKnownSecret = (index: number): boolean => isSecretHeader(detectedHeaders[index] ?? '');
  const headers = Array.from({ length: width }, (_item, index) =>
    getCellText((isKnownSecret(index) ? detectedHeaders : headerRow?.cells)?.[index] ?? ''),
  );

  const columns = buildLabels(headers).map((label, index): CsvColumn => ({
    index,
    header: headers[index] ?? '',
    label,
    isSecret: isSecretHeader(headers[index] ?? ''),
    cells: [],
    texts: [],
    cellIndexes: new Uint32Array(rows.length),
    filledCount: 0,
    isMarkedAsText: false,
    hasEscapedSecrets: file.hasByteOrderMark,
  }));
  yield* collectCells(columns, rows);
  return {
    rows,
    width,
    columns: columns.filter(({ header, filledCount }) => header !== '' || filledCount > 0),
  };
}

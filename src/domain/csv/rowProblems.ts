import { MAX_VALUE_LENGTH } from '@/constants/limits';
import type { FieldDefinition, FieldType } from '@/types/field';
import { formatCount, formatInteger } from '@/utils/phrases';

import { isSecretField } from '../fieldTypes';
import { exceedsLength, truncateText } from '../text';
import type { ColumnValues } from './columnValues';
import { getRowWidth } from './headerRow';
import type { CsvColumn, CsvTable } from './table';

export interface RowProblem {
  lineNumber: number;
  /** It never contains a secret. */
  message: string;
  /** True when the row cannot be imported, since it lacks a required value. */
  isRowSkipped: boolean;
}

interface CheckedColumn extends Pick<ColumnValues, 'values'> {
  column: CsvColumn;
  field: FieldDefinition;
}

const MAX_QUOTED_LENGTH = 40;

const EXPECTED_VALUES: Partial<Record<FieldType, string>> = {
  number: 'a number',
  date: 'a date',
  dateTime: 'a date and time',
  checkbox: 'yes or no',
  singleChoice: 'one of the options',
  multiChoice: 'among the options',
  rating: 'a rating from 1 to 5',
  url: 'a web address',
  phone: 'a phone number',
  email: 'an e-mail address',
};

function describeInvalidCell({ column, field }: CheckedColumn, text: string): string {
  const expectedValue = EXPECTED_VALUES[field.type];
  if (expectedValue === undefined || exceedsLength(text, MAX_VALUE_LENGTH)) {
    return `${column.label} has more than ${formatInteger(MAX_VALUE_LENGTH)} characters`;
  }
  if (column.isSecret || isSecretField(field)) return `${column.label} isn’t ${expectedValue}`;
  const quotedText = exceedsLength(text, MAX_QUOTED_LENGTH)
    ? `${truncateText(text, MAX_QUOTED_LENGTH)}…`
    : text;
  return `${column.label}: “${quotedText}” isn’t ${expectedValue}`;
}

/** Returns the extra cells, the values that do not fit and the missing required values of one row. */
export function listRowProblems(
  table: CsvTable,
  checkedColumns: readonly CheckedColumn[],
  rowIndex: number,
): RowProblem[] {
  const row = table.rows[rowIndex];
  if (!row || (checkedColumns.length === 0 && row.cells.length <= table.width)) return [];
  const { lineNumber } = row;
  const rowWidth = getRowWidth(row);
  if (rowWidth === 0) return [];

  const problems: RowProblem[] = [];
  if (rowWidth > table.width) {
    const message = `${formatCount(rowWidth - table.width, 'more cell')} than the header has`;
    problems.push({ lineNumber, message, isRowSkipped: false });
  }
  for (const checkedColumn of checkedColumns) {
    const { column, field, values } = checkedColumn;
    const cellIndex = column.cellIndexes[rowIndex] ?? 0;
    if (values[cellIndex] === null) {
      const message = describeInvalidCell(checkedColumn, column.texts[cellIndex] ?? '');
      problems.push({ lineNumber, message, isRowSkipped: field.required });
    } else if (values[cellIndex] === undefined && field.required) {
      problems.push({ lineNumber, message: `${field.label} is required, but empty`, isRowSkipped: true });
    }
  }
  return problems;
}

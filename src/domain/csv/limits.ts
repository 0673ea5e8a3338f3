import { MAX_FIELD_COUNT, MAX_VALUE_LENGTH } from '@/constants/limits';

export const MAX_CSV_BYTE_COUNT = 100_000_000;
export const MAX_CSV_ROW_COUNT = 1_000_000;
export const MAX_CSV_COLUMN_COUNT = 1000;
/** Rows times columns, including empty cells. */
export const MAX_CSV_CELL_COUNT = 20_000_000;
/** The longest record, with room for quoting. */
export const MAX_CSV_ROW_LENGTH = 2 * MAX_FIELD_COUNT * MAX_VALUE_LENGTH;

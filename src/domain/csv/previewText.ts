import dayjs from 'dayjs';

import { isSecretField } from '../fieldTypes';
import { SECRET_MASK } from '../fieldTypes/textTypes';
import { truncateText } from '../text';
import { toLocalDate } from '../values/dates';
import { parseDay } from '../values/dateText';
import { parseNumber } from '../values/numberText';
import type { ColumnSetting } from './importSettings';
import type { CsvRow } from './rows';
import { type Ambiguity, type Convention, getTextFormat } from './textFormats';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;
const ROW_SAMPLE_COUNT = 5;

export interface Question {
  text: string;
  answers: { value: Convention; label: string }[];
}

function shortenText(text: string): string {
  return truncateText(text, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ');
}

/** Joins with commas, unless the samples have their own, as 93,5 does. */
function joinSamples(samples: readonly string[]): string {
  return samples.map(shortenText).join(samples.some((text) => text.includes(',')) ? ' · ' : ', ');
}

function isMasked(setting: ColumnSetting): boolean {
  return setting.column.isSecret || isSecretField(setting);
}

/** Returns a column's first distinct values, with secrets masked. */
export function formatColumnSamples(setting: ColumnSetting): string {
  const { texts, filledCount } = setting.column;
  if (filledCount === 0) return 'Empty';
  if (isMasked(setting)) return SECRET_MASK;
  return joinSamples(
    texts
      .slice(0, 2 * SAMPLE_COUNT)
      .filter(Boolean)
      .slice(0, SAMPLE_COUNT),
  );
}

/** Returns a row's first cells, with those in the secret ones of `columnSettings` masked. */
export function formatRowSamples({ cells }: CsvRow, columnSettings: readonly ColumnSetting[]): string {
  const secretIndexes = columnSettings.filter(isMasked).map(({ column }) => column.index);
  const texts = cells.map((cell, index) =>
    cell !== '' && secretIndexes.includes(index) ? SECRET_MASK : cell.trim(),
  );
  return joinSamples(texts.filter(Boolean).slice(0, ROW_SAMPLE_COUNT));
}

function describeReading(text: string, convention: Convention): string {
  const format = getTextFormat(convention);
  if (format.dateOrder) {
    const day = parseDay(text, format.dateOrder);
    return day === null ? text : dayjs(toLocalDate(day)).format('D MMMM');
  }
  const value = parseNumber(text, format) ?? 0;
  // A fraction is described without a separator, since separators are what is in doubt.
  return Number.isInteger(value) ? String(value) : `Between ${Math.floor(value)} and ${Math.ceil(value)}`;
}

export function buildQuestion({ exampleText, conventions }: Ambiguity): Question {
  const isDate = conventions.includes('dayFirst');
  return {
    text: `Which ${isDate ? 'date' : 'number'} is ${shortenText(exampleText)}?`,
    answers: conventions.map((value) => ({ value, label: describeReading(exampleText, value) })),
  };
}

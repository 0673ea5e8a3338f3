import type { FieldType } from '@/types/field';

import { extractDigits } from '../text';
import { hasTimeOfDay } from '../values/dateText';
import { inferChoiceType, listOptions } from './choiceInference';
import { fitsField, fitsFirstCell } from './columnValues';
import { hasHeaderHint } from './headerHints';
import { STEP_SIZE, type Steps } from './steps';
import type { CsvColumn } from './table';

const MAX_SHORT_TEXT_LENGTH = 120;
const MIN_PHONE_DIGIT_COUNT = 7;
// A leading zero, ten digits or more, or an international phone number.
const IDENTIFIER_PATTERN = /^[+-]?0\d|^-?\d{10,}$|^\+[\d ]{7,}$/;
// Forms that need no header to be recognized: +44 20 7946 0958, (425) 555-0104 and 425-555-0101.
const EVIDENT_PHONE_PATTERN =
  /^(\+\d[\d ().-]{6,}|\(\d{2,5}\) ?\d[\d .-]{4,}|(1[ .-])?\d{3}[.-]\d{3}[.-]\d{4})$/;
const EVIDENT_URL_PATTERN = /^(https?:\/\/|www\.)/i;

type TextPredicate = (text: string) => boolean;

function* hasText({ texts }: CsvColumn, isMatch: TextPredicate): Steps<boolean> {
  for (let start = 0; start < texts.length; start += STEP_SIZE) {
    if (texts.slice(start, start + STEP_SIZE).some((text) => text !== '' && isMatch(text))) return true;
    yield;
  }
  return false;
}

function* matchesEveryText(column: CsvColumn, pattern: RegExp): Steps<boolean> {
  return !(yield* hasText(column, (text) => !pattern.test(text)));
}

function* fitsType(column: CsvColumn, type: FieldType): Steps<boolean> {
  return yield* fitsField(column, { type, options: yield* listOptions(column, type) });
}

function* isNamedPhoneColumn(column: CsvColumn): Steps<boolean> {
  if (!hasHeaderHint(column.header, 'phone')) return false;
  return yield* hasText(column, (text) => extractDigits(text).length >= MIN_PHONE_DIGIT_COUNT);
}

function* isCheckboxColumn(column: CsvColumn): Steps<boolean> {
  const isCount = hasHeaderHint(column.header, 'quantity') && (yield* matchesEveryText(column, /^\d$/));
  return !isCount && (yield* fitsType(column, 'checkbox'));
}

function* inferDateType(column: CsvColumn): Steps<FieldType | null> {
  if (!fitsFirstCell(column, { type: 'date', options: [] })) return null;
  const type = (yield* hasText(column, hasTimeOfDay)) ? 'dateTime' : 'date';
  return (yield* fitsType(column, type)) ? type : null;
}

function* isNumberColumn(column: CsvColumn): Steps<boolean> {
  if (column.isMarkedAsText || hasHeaderHint(column.header, 'code')) return false;
  return (
    fitsFirstCell(column, { type: 'number', options: [] }) &&
    !(yield* isNamedPhoneColumn(column)) &&
    !(yield* hasText(column, (text) => IDENTIFIER_PATTERN.test(text))) &&
    (yield* fitsType(column, 'number'))
  );
}

/** Without a header that says so, a bare host such as "ovh.com" or "notes.txt" is only text. */
function* isUrlColumn(column: CsvColumn): Steps<boolean> {
  const isLikely =
    hasHeaderHint(column.header, 'url') || (yield* matchesEveryText(column, EVIDENT_URL_PATTERN));
  return isLikely && (yield* fitsType(column, 'url'));
}

function* isPhoneColumn(column: CsvColumn): Steps<boolean> {
  const isLikely =
    (yield* isNamedPhoneColumn(column)) || (yield* matchesEveryText(column, EVIDENT_PHONE_PATTERN));
  return isLikely && (yield* fitsType(column, 'phone'));
}

/** Returns the most specific type that every cell of `column` fits. */
export function* inferType(column: CsvColumn): Steps<FieldType> {
  if (column.isSecret) return 'secret';
  if (column.filledCount === 0) return 'text';
  if (hasHeaderHint(column.header, 'rating') && (yield* fitsType(column, 'rating'))) return 'rating';
  if (yield* isCheckboxColumn(column)) return 'checkbox';
  const dateType = yield* inferDateType(column);
  if (dateType !== null) return dateType;
  if (yield* isNumberColumn(column)) return 'number';
  if (yield* isUrlColumn(column)) return 'url';
  if (yield* fitsType(column, 'email')) return 'email';
  if (yield* isPhoneColumn(column)) return 'phone';
  const choiceType = hasHeaderHint(column.header, 'title') ? null : yield* inferChoiceType(column);
  if (choiceType !== null && (yield* fitsType(column, choiceType))) return choiceType;
  const isLong = yield* hasText(column, (text) => text.length > MAX_SHORT_TEXT_LENGTH || text.includes('\n'));
  return isLong ? 'longText' : 'text';
}

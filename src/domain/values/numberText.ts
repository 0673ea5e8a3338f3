import { MAX_SIGNIFICANT_DIGITS } from '@/constants/limits';
import type { NumberSeparators } from '@/types/locale';

// An exponent needs its sign, as JavaScript and spreadsheets write it, so that a code like 12E5 is not a number.
const NUMBER_PATTERN = /^([+-]?)([\d.,' ]+)(e[+-]\d{1,3})?$/i;
const PLAIN_DECIMAL_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/;
// Groups of three, or the Indian form 12,34,567.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
// Bank statements write (4.50) or 4,50-. Without a separator, (2019) is more often a year or a footnote.
const ACCOUNTING_NEGATIVE_PATTERN = /^\(([\d' ]+[.,][\d.,]*\d)\)$|^([\d' ]+[.,][\d.,]*\d)-$/;
const MIN_GROUPED_DIGIT_COUNT = 5;
/** Longer than any float written in full. It bounds the quadratic search for trailing zeros. */
const MAX_NUMBER_TEXT_LENGTH = 500;

/** Maps the digits, signs and separators of other keyboards to ASCII. */
function normalizeSymbols(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('−', '-')
    .replaceAll('’', "'")
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
}

function normalizeNumberText(text: string): string {
  return normalizeSymbols(text).trim().replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2');
}

function removeGrouping(integerText: string, groupingSeparator: string): string | null {
  const markedText = integerText.replaceAll(groupingSeparator, '_').replace(/[' ]/g, '_');
  if (!markedText.includes('_')) return integerText;
  return GROUPED_INTEGER_PATTERN.test(markedText) ? markedText.replaceAll('_', '') : null;
}

/** Rewrites unsigned digits and separators as `1234.5`, or returns null when the grouping is invalid. */
function toPlainDecimal(
  digitText: string,
  decimalSeparator: string,
  groupingSeparator: string,
): string | null {
  const [integerText = '', fractionText, extraText] = digitText.split(decimalSeparator);
  const integerDigits = removeGrouping(integerText, groupingSeparator);
  if (integerDigits === null || extraText !== undefined) return null;
  const plainDecimal = fractionText === undefined ? integerDigits : `${integerDigits}.${fractionText}`;
  return PLAIN_DECIMAL_PATTERN.test(plainDecimal) ? plainDecimal : null;
}

function getOtherSeparator(separator: string): '.' | ',' {
  return separator === '.' ? ',' : '.';
}

function getSignificantDigits(numberText: string): string {
  return numberText.replace(/e.*|\D/gi, '').replace(/^0+|0+$/g, '');
}

/** Returns null when `text` is not a number, or has digits that a float would alter. */
export function parseNumber(text: string, separators: NumberSeparators): number | null {
  // Most numbers in a file are already in JavaScript's syntax, and are too short to lose a digit.
  const isPlain = text.length <= MAX_SIGNIFICANT_DIGITS && PLAIN_DECIMAL_PATTERN.test(text);
  if (isPlain && separators.decimalSeparator === '.') return Number(text);

  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;
  const match = NUMBER_PATTERN.exec(normalizeNumberText(text));
  if (!match) return null;
  const [, sign = '', digitText = '', exponent = ''] = match;
  const decimalSeparator = normalizeSymbols(separators.decimalSeparator);
  const plainDecimal =
    toPlainDecimal(digitText, decimalSeparator, normalizeSymbols(separators.groupingSeparator)) ??
    // A single separator that cannot be grouping is the decimal point.
    toPlainDecimal(digitText, getOtherSeparator(decimalSeparator), ' ');
  if (plainDecimal === null) return null;

  const value = Number(`${sign}${plainDecimal}${exponent}`);
  const isExact =
    (plainDecimal.length <= MAX_SIGNIFICANT_DIGITS && exponent === '') ||
    (Number.isFinite(value) && getSignificantDigits(String(value)) === getSignificantDigits(plainDecimal));
  // Adding 0 turns -0 into 0.
  return isExact ? value + 0 : null;
}

/**
 * Returns the decimal separator that a number's text proves, 'ambiguous' for text such as 1,234, and null
 * for text that has no separator or is not a number.
 */
export function detectDecimalSeparator(text: string): '.' | ',' | 'ambiguous' | null {
  const asciiText = normalizeNumberText(text);
  const lastIndex = Math.max(asciiText.lastIndexOf('.'), asciiText.lastIndexOf(','));
  if (lastIndex === -1 || !NUMBER_PATTERN.test(asciiText)) return null;
  if (AMBIGUOUS_NUMBER_PATTERN.test(asciiText)) return 'ambiguous';
  const lastSeparator = asciiText[lastIndex] === '.' ? '.' : ',';
  // A repeated separator is grouping.
  return asciiText.indexOf(lastSeparator) === lastIndex ? lastSeparator : getOtherSeparator(lastSeparator);
}

/** True for text such as a card number, which must not become a number without being typed as one. */
export function exceedsNumberPrecision(text: string): boolean {
  return text.replace(/e.*|\D/gi, '').replace(/^0+/, '').length > MAX_SIGNIFICANT_DIGITS;
}

/** Formats at full precision without grouping, so that `parseNumber` returns the same value. */
export function formatPlainNumber(value: number, separators: NumberSeparators): string {
  return String(value).replace('.', separators.decimalSeparator);
}

/** Formats for display. Four-digit integers are not grouped, since they are often years. */
export function formatNumber(value: number, separators: NumberSeparators): string {
  return formatPlainNumber(value, separators).replace(/\d+/, (integerDigits) =>
    integerDigits.length < MIN_GROUPED_DIGIT_COUNT
      ? integerDigits
      : integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.groupingSeparator),
  );
}

import { parseDay } from '../values/dateText';
import { parseNumber } from '../values/numberText';
import { DECIMAL_COMMA_FORMAT } from './textFormats';

/** In order of preference: a comma is the likeliest to be part of a value. */
export const DELIMITERS = ['\t', ';', ',', '|'] as const;

const SAMPLE_LENGTH = 50_000;
const SAMPLE_LINE_COUNT = 100;
const MAX_WIDTH_SCORE = 5;
const QUOTED_CELL_PATTERN = /(^|[,;\t|\r\n]) *"[^"]*(?:""[^"]*)*(?:"|$)/g;

/** Scores a delimiter by how many lines have it, and how many have it equally often. 0 means that it is absent. */
function scoreDelimiter(lines: readonly string[], delimiter: string): number {
  const widths = lines.map((line) => line.split(delimiter).length);
  const splitWidths = widths.filter((width) => width > 1);
  if (widths[0] === 1 && splitWidths.length * 2 < lines.length) return 0;
  const consistencyScores = splitWidths.map(
    (width) => splitWidths.filter((other) => other === width).length + Math.min(width, MAX_WIDTH_SCORE),
  );
  return splitWidths.length + Math.max(0, ...consistencyScores);
}

/** True for a header above values such as 93,5 or March 3, 2026, whose commas separate nothing. */
function isSingleValueColumn([header = '', ...lines]: readonly string[]): boolean {
  const isValue = (line: string): boolean =>
    (parseNumber(line, DECIMAL_COMMA_FORMAT) ?? parseDay(line)) !== null;
  return !DELIMITERS.some((delimiter) => header.includes(delimiter)) && lines.every(isValue);
}

/**
 * Returns the delimiter of `text`; a tab when it has one column. Papa Parse's own guess is misled by title
 * rows, short rows and decimal commas.
 */
export function detectDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL_PATTERN, '$1text')
    .split(/[\r\n]+/)
    .filter((line) => line.trim() !== '')
    .slice(0, SAMPLE_LINE_COUNT);
  if (isSingleValueColumn(lines)) return '\t';
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

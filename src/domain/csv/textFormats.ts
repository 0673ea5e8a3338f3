import type { FieldType } from '@/types/field';

import { isDateField } from '../fieldTypes';
import type { TextFormat } from '../fieldTypes/definition';
import { detectDateOrder } from '../values/dateText';
import { detectDecimalSeparator } from '../values/numberText';
import { STEP_SIZE, type Steps } from './steps';

export const DECIMAL_POINT_FORMAT: TextFormat = { decimalSeparator: '.', groupingSeparator: ',' };
export const DECIMAL_COMMA_FORMAT: TextFormat = { decimalSeparator: ',', groupingSeparator: '.' };

const FORMATS_BY_CONVENTION = {
  '.': DECIMAL_POINT_FORMAT,
  ',': DECIMAL_COMMA_FORMAT,
  dayFirst: { ...DECIMAL_POINT_FORMAT, dateOrder: 'dayFirst' },
  monthFirst: { ...DECIMAL_POINT_FORMAT, dateOrder: 'monthFirst' },
} satisfies Record<string, TextFormat>;

/** A decimal separator or a date order. */
export type Convention = keyof typeof FORMATS_BY_CONVENTION;

/** What the user must decide before a column can be read as dates or numbers. */
export interface Ambiguity {
  /** A cell that has a different value under each convention. */
  exampleText: string;
  conventions: readonly Convention[];
}

interface ConventionDetector {
  conventions: readonly Convention[];
  detect: (text: string) => Convention | 'ambiguous' | null;
}

function getDetector(type: FieldType): ConventionDetector | null {
  if (isDateField({ type })) return { conventions: ['dayFirst', 'monthFirst'], detect: detectDateOrder };
  return type === 'number' ? { conventions: ['.', ','], detect: detectDecimalSeparator } : null;
}

export function getTextFormat(convention: Convention | undefined): TextFormat {
  return FORMATS_BY_CONVENTION[convention ?? '.'];
}

/** Returns every format in which a value of `type` can be written. */
export function listTextFormats(type: FieldType): TextFormat[] {
  return getDetector(type)?.conventions.map(getTextFormat) ?? [DECIMAL_POINT_FORMAT];
}

/** Returns the one convention that `texts` prove, or else their ambiguity, if they have any. */
export function* detectConvention(
  texts: readonly string[],
  type: FieldType,
): Steps<{ convention?: Convention; ambiguity?: Ambiguity }> {
  const detector = getDetector(type);
  if (!detector) return {};
  const provenConventions = new Set<Convention>();
  let exampleText: string | undefined;
  for (let start = 0; start < texts.length; start += STEP_SIZE) {
    for (const text of texts.slice(start, start + STEP_SIZE)) {
      const convention = detector.detect(text);
      if (convention === 'ambiguous') exampleText ??= text;
      else if (convention !== null) provenConventions.add(convention);
    }
    yield;
  }
  if (provenConventions.size === 1) return { convention: [...provenConventions][0] };
  return exampleText === undefined ? {} : { ambiguity: { exampleText, conventions: detector.conventions } };
}

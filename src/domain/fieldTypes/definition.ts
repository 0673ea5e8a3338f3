import type { IconName } from '@/types/icon';
import type { Locale, NumberSeparators } from '@/types/locale';
import type { FieldValue } from '@/types/record';
import type { FilterOperator } from '@/types/viewState';

import type { DateOrder } from '../values/dateText';

/** The conventions of text that is being parsed or written. A `Locale` is one. */
export interface TextFormat extends NumberSeparators {
  dateOrder?: DateOrder;
}

/** What a type's values are compared by, in sorts and filters. */
export type ComparisonKind =
  | 'text'
  | 'digits'
  | 'number'
  | 'day'
  | 'instant'
  | 'boolean'
  | 'option'
  | 'optionList'
  | 'count'
  | 'presence';

export interface FieldTypeDefinition<Value extends FieldValue = FieldValue> {
  label: string;
  icon: IconName;
  comparison: ComparisonKind;
  operators: readonly FilterOperator[];
  /** Displayed when text does not parse, or a value is not valid. */
  invalidMessage: string;
  /** Checks a stored, non-empty value. */
  isValid(value: unknown, options: readonly string[]): boolean;
  /** Parses non-blank text; null means that it does not fit the type. */
  parse(text: string, format: TextFormat, options: readonly string[]): Value | null;
  /** Writes text that `parse` reads back as the same value. It exposes secrets. */
  serialize(value: Value, format: TextFormat): string;
  /** Formats for display. It masks secrets. */
  format(value: Value, locale: Locale): string;
  /** Absent for types that search does not cover. */
  getSearchText?(value: Value): string;
  /** Normalizes both sides of `contains` and `equals`; present only for types that filter as text. */
  getMatchText?(text: string): string;
}

export const RANGE_OPERATORS: readonly FilterOperator[] = ['equals', 'lessThan', 'greaterThan', 'between'];

import type { Field } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { Filter, FilterBound, FilterOperator, SortDirection } from '@/types/viewState';

import { FIELD_TYPE_DEFINITIONS, isDateField } from './fieldTypes';
import type { ComparisonKind } from './fieldTypes/definition';
import { formatDay } from './values/dates';
import { formatNumber } from './values/numberText';

const OPERATOR_LABELS: Record<FilterOperator, string> = {
  contains: 'Contains',
  equals: 'Equals',
  lessThan: 'Below',
  greaterThan: 'Above',
  between: 'Between',
  isAnyOf: 'Is any of',
  isTrue: 'Is checked',
  isFalse: 'Is not checked',
  hasPhoto: 'Has a photo',
  hasNoPhoto: 'Has no photo',
  isSet: 'Is set',
  isEmpty: 'Is empty',
};

const DATE_OPERATOR_LABELS: Partial<Record<FilterOperator, string>> = {
  equals: 'On',
  lessThan: 'Before',
  greaterThan: 'After',
};

const DATE_DIRECTION_LABELS = { asc: 'Earliest first', desc: 'Latest first' };
const OPTION_DIRECTION_LABELS = { asc: 'Option order', desc: 'Reversed' };

const DIRECTION_LABELS: Record<ComparisonKind, Record<SortDirection, string>> = {
  text: { asc: 'A to Z', desc: 'Z to A' },
  digits: { asc: '0 to 9', desc: '9 to 0' },
  number: { asc: 'Lowest first', desc: 'Highest first' },
  day: DATE_DIRECTION_LABELS,
  instant: DATE_DIRECTION_LABELS,
  boolean: { asc: 'Unchecked first', desc: 'Checked first' },
  option: OPTION_DIRECTION_LABELS,
  optionList: OPTION_DIRECTION_LABELS,
  count: { asc: 'Fewest first', desc: 'Most first' },
  presence: { asc: 'Filled first', desc: 'Filled first' },
};

export function getOperatorLabel(field: Field, operator: FilterOperator): string {
  return (isDateField(field) ? DATE_OPERATOR_LABELS[operator] : undefined) ?? OPERATOR_LABELS[operator];
}

export function getDirectionLabels(field: Field): Record<SortDirection, string> {
  return DIRECTION_LABELS[FIELD_TYPE_DEFINITIONS[field.type].comparison];
}

function formatBound(field: Field, bound: FilterBound, locale: Locale): string {
  if (typeof bound === 'number') return formatNumber(bound, locale);
  return isDateField(field) ? formatDay(bound, 'short', locale) : `“${bound}”`;
}

/** Returns a filter chip's text, such as "Genre: Thai, Italian" or "Weight above 75". */
export function describeFilter(field: Field, filter: Filter, locale: Locale): string {
  if (filter.op === 'isAnyOf') return `${field.label}: ${filter.value.join(', ')}`;
  if (filter.op === 'between') {
    return `${field.label}: ${filter.value.map((bound) => formatBound(field, bound, locale)).join(' – ')}`;
  }
  const condition = `${field.label} ${getOperatorLabel(field, filter.op).toLowerCase()}`;
  return filter.value === null ? condition : `${condition} ${formatBound(field, filter.value, locale)}`;
}

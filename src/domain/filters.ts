import type { Field } from '@/types/field';
import type { Filter, FilterBound, RecordCriteria } from '@/types/viewState';

import { FIELD_TYPE_DEFINITIONS, isDateField } from './fieldTypes';
import { isValidDay } from './values/dates';

export const ALL_RECORDS: RecordCriteria = { filters: [], searchText: '' };

function isValidBound(field: Field, bound: FilterBound): boolean {
  const definition = FIELD_TYPE_DEFINITIONS[field.type];
  if (definition.getMatchText) return typeof bound === 'string' && definition.getMatchText(bound) !== '';
  return isDateField(field) ? typeof bound === 'string' && isValidDay(bound) : Number.isFinite(bound);
}

/** Returns `filter` without the options that `field` lacks, or null when it does not apply to `field`. */
export function normalizeFilter(filter: Filter, field: Field | undefined): Filter | null {
  if (!field || !FIELD_TYPE_DEFINITIONS[field.type].operators.includes(filter.op)) return null;
  if (filter.value === null) return filter;
  if (filter.op === 'isAnyOf') {
    const options = filter.value.filter((option) => field.options.includes(option));
    return options.length > 0 ? { ...filter, value: options } : null;
  }
  const bounds = filter.op === 'between' ? filter.value : [filter.value];
  return bounds.every((bound) => isValidBound(field, bound)) ? filter : null;
}

export function hasCriteria({ filters, searchText }: RecordCriteria): boolean {
  return filters.length > 0 || searchText.trim() !== '';
}

/** Appends `filter`. It replaces an equal filter, and one on the same field that it could only contradict. */
export function addFilter(filters: readonly Filter[], filter: Filter, field: Field): Filter[] {
  const isExclusive = filter.value === null || field.type === 'singleChoice';
  const isReplaced = (other: Filter): boolean =>
    other.fieldId === field.id &&
    (isExclusive || (other.op === filter.op && JSON.stringify(other.value) === JSON.stringify(filter.value)));
  return [...filters.filter((other) => !isReplaced(other)), filter];
}

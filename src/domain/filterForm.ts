import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';
import type { Filter, FilterOperator } from '@/types/viewState';

import { FIELD_TYPE_DEFINITIONS, isDateField } from './fieldTypes';
import { toStringList } from './fieldValues';
import { normalizeFilter } from './filters';

/** A filter while it is being edited. `values` holds its bounds, or its list of options. */
export interface FilterForm {
  field: Field;
  op: FilterOperator;
  values: (FieldValue | undefined)[];
}

export function createFilterForm(field: Field, filter?: Filter): FilterForm {
  if (!filter) return { field, op: FIELD_TYPE_DEFINITIONS[field.type].operators[0] ?? 'equals', values: [] };
  return {
    field,
    op: filter.op,
    values: filter.op === 'between' ? filter.value : [filter.value ?? undefined],
  };
}

/** Returns the field whose input edits a bound: date-times filter by day, and links by any part of their text. */
export function getBoundField(field: Field, label: string): Field {
  const textType = FIELD_TYPE_DEFINITIONS[field.type].getMatchText ? 'text' : field.type;
  return { ...field, label, required: false, type: isDateField(field) ? 'date' : textType };
}

function toBound(value: FieldValue | undefined): string | number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? value.trim() : '';
}

function buildUncheckedFilter({ field, op, values: [first, second] }: FilterForm): Filter {
  const fieldId = field.id;
  switch (op) {
    case 'contains':
      return { fieldId, op, value: String(toBound(first)) };
    case 'equals':
    case 'lessThan':
    case 'greaterThan':
      return { fieldId, op, value: toBound(first) };
    case 'between':
      return { fieldId, op, value: [toBound(first), toBound(second)] };
    case 'isAnyOf':
      return { fieldId, op, value: toStringList(first) };
    default:
      return { fieldId, op, value: null };
  }
}

/** Returns null while the form is incomplete. */
export function buildFilter(form: FilterForm): Filter | null {
  return normalizeFilter(buildUncheckedFilter(form), form.field);
}

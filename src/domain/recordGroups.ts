import type { Field } from '@/types/field';
import type { FieldValue, RecordKey } from '@/types/record';
import type { SortDirection } from '@/types/viewState';
import { forEachInSlices } from '@/utils/collections';
import { formatCount } from '@/utils/phrases';

import { formatCalendarMonth, getMonthOfDay } from './calendar';
import { isChoiceField, isDateField } from './fieldTypes';

const MONTH_LENGTH = 'YYYY-MM'.length;

export interface RecordGroup {
  title: string;
  keys: RecordKey[];
}

/** An option, a rating, a checkbox state or a month. */
type GroupValue = string | number | boolean;

function listGroupValues(field: Field, value: FieldValue | null): GroupValue[] {
  if (field.type === 'checkbox') return [value !== null];
  if (value === null) return [];
  if (Array.isArray(value)) return value;
  return [isDateField(field) ? String(value).slice(0, MONTH_LENGTH) : value];
}

function formatGroupTitle(field: Field, groupValue: GroupValue): string {
  if (typeof groupValue === 'boolean') return `${field.label}: ${groupValue ? 'Yes' : 'No'}`;
  if (typeof groupValue === 'number') return formatCount(groupValue, 'star');
  return isDateField(field) ? formatCalendarMonth(getMonthOfDay(`${groupValue}-01`)) : groupValue;
}

/**
 * Splits `keys` into groups, keeping their order within each. A multi-choice record is in each of its options'
 * groups, and records without a value form the last group.
 */
export async function groupRecordKeys(
  keys: readonly RecordKey[],
  valuesByKey: ReadonlyMap<RecordKey, FieldValue | null>,
  field: Field,
  direction: SortDirection,
  yieldIfDue: () => Promise<void>,
): Promise<RecordGroup[]> {
  const keysByValue = new Map<GroupValue, RecordKey[]>();
  const emptyKeys: RecordKey[] = [];
  await forEachInSlices(keys, yieldIfDue, (key) => {
    const groupValues = listGroupValues(field, valuesByKey.get(key) ?? null);
    if (groupValues.length === 0) emptyKeys.push(key);
    for (const groupValue of groupValues) {
      const groupKeys = keysByValue.get(groupValue);
      if (groupKeys) groupKeys.push(key);
      else keysByValue.set(groupValue, [key]);
    }
  });

  // Months, single digits and booleans all ascend in the default string order.
  const orderedValues = isChoiceField(field) ? [...field.options] : [...keysByValue.keys()].sort();
  if (direction === 'desc') orderedValues.reverse();
  return orderedValues
    .map((groupValue) => ({
      title: formatGroupTitle(field, groupValue),
      keys: keysByValue.get(groupValue) ?? [],
    }))
    .concat({ title: `No ${field.label}`, keys: emptyKeys })
    .filter((group) => group.keys.length > 0);
}

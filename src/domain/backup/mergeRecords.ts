import type { Field } from '@/types/field';
import type { LibraryRecord, RecordValues } from '@/types/record';

import { convertValue } from '../conversion';
import type { TextFormat } from '../fieldTypes/definition';
import { areValuesEqual, findField } from '../fieldValues';

type Side = 'phone' | 'file';

/** A field of the merged schema, with its definition on each side that has it. */
export interface FieldMapping extends Record<Side, Field | undefined> {
  merged: Field;
}

export interface MergedValues {
  values: RecordValues;
  /** Values whose field changed type, and that fit the new type or were cleared. */
  convertedCount: number;
  clearedCount: number;
}

/** A tie keeps the phone's copy. It applies to libraries and to records. */
export function isFileCopyNewer(
  phoneCopy: Pick<LibraryRecord, 'updatedAt'>,
  fileCopy: Pick<LibraryRecord, 'updatedAt'>,
): boolean {
  return fileCopy.updatedAt > phoneCopy.updatedAt;
}

export function mapFields(mergedFields: readonly Field[], sides: Record<Side, Field[]>): FieldMapping[] {
  return mergedFields.map((merged) => ({
    merged,
    phone: findField(sides.phone, merged.id),
    file: findField(sides.file, merged.id),
  }));
}

/**
 * Takes each value from `preferredSide`, or from the other copy for a field that this side's schema lacks.
 * When `isTie`, both copies hold the same edit, so the other copy's value replaces one that conversion would clear.
 */
export function mergeValues(
  mappings: readonly FieldMapping[],
  copies: Partial<Record<Side, RecordValues>>,
  preferredSide: Side,
  format: TextFormat,
  isTie = false,
): MergedValues {
  const result: MergedValues = { values: {}, convertedCount: 0, clearedCount: 0 };
  const otherSide = preferredSide === 'phone' ? 'file' : 'phone';
  for (const mapping of mappings) {
    const side = mapping[preferredSide] ? preferredSide : otherSide;
    const sourceField = mapping[side];
    const sourceValues = copies[side];
    if (!sourceField || !sourceValues) continue;

    const sourceValue = sourceValues[sourceField.id];
    const isRetyped = sourceField.type !== mapping.merged.type;
    const tiedValue = isTie && isRetyped ? copies[otherSide]?.[sourceField.id] : undefined;
    const value = convertValue(sourceValue, sourceField, mapping.merged, format) ?? tiedValue;
    if (value !== undefined) result.values[sourceField.id] = value;
    if (sourceValue === undefined || !isRetyped) continue;
    if (value === undefined) result.clearedCount += 1;
    else result.convertedCount += 1;
  }
  return result;
}

export function haveEqualValues(
  mappings: readonly FieldMapping[],
  first: RecordValues,
  second: RecordValues,
): boolean {
  return mappings.every(({ merged: { id } }) => areValuesEqual(first[id], second[id]));
}

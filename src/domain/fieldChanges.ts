import type { Field } from '@/types/field';
import type { EditedField, EditedOption } from '@/types/libraryForm';
import type { FieldValue, RecordValues } from '@/types/record';
import type { Filter } from '@/types/viewState';

import { convertValue } from './conversion';
import { isChoiceField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';
import { listAttachmentIds, setValue, toStringList } from './fieldValues';
import { toFieldDefinition } from './libraryForm';
import { normalizeFieldDefinition } from './libraryValidation';
import { type EditorDraft, removeInvalidInputs } from './recordDraft';

/** A change to one stored field that can affect its values. */
export interface FieldConversion {
  source: Field;
  /** Null for a removed field. */
  target: Field | null;
  convert: (value: FieldValue | undefined) => FieldValue | undefined;
}

export function buildFields(libraryId: string, editedFields: readonly EditedField[]): Field[] {
  return editedFields.map((editedField, position) => ({
    ...normalizeFieldDefinition(toFieldDefinition(editedField)),
    id: editedField.id,
    libraryId,
    position,
  }));
}

/** Maps stored names to new names. An added option takes the values of its own name, unless a rename has them. */
function mapOptionNames(options: readonly EditedOption[]): Map<string, string> {
  const newNames = new Map<string, string>();
  for (const { name, sourceName } of options) {
    if (sourceName !== null) newNames.set(sourceName, name.trim());
  }
  for (const { name, sourceName } of options) {
    if (sourceName === null && !newNames.has(name)) newNames.set(name, name.trim());
  }
  return newNames;
}

function planChoiceConversion(
  source: Field,
  target: Field,
  options: readonly EditedOption[],
  format: TextFormat,
): FieldConversion | null {
  const newNames = mapOptionNames(options);
  if (source.type === target.type && source.options.every((name) => newNames.get(name) === name)) return null;

  // Values are matched against the stored names and renamed afterwards, so swapping two names works.
  const targetBeforeRenames = { type: target.type, options: [...newNames.keys()] };
  const convert: FieldConversion['convert'] = (value) => {
    const choices = toStringList(convertValue(value, source, targetBeforeRenames, format));
    const renamedChoices = choices.flatMap((choice) => newNames.get(choice) ?? []);
    return target.type === 'multiChoice' && renamedChoices.length > 0 ? renamedChoices : renamedChoices[0];
  };
  return { source, target, convert };
}

/** Lists the removed and retyped fields, and those with a renamed or removed option. */
export function planFieldConversions(
  storedFields: readonly Field[],
  editedFields: readonly EditedField[],
  format: TextFormat,
): FieldConversion[] {
  return storedFields.flatMap((source): FieldConversion | [] => {
    const editedField = editedFields.find((field) => field.id === source.id);
    if (!editedField) return { source, target: null, convert: () => undefined };
    const target = { ...source, ...normalizeFieldDefinition(toFieldDefinition(editedField)) };
    if (isChoiceField(target)) return planChoiceConversion(source, target, editedField.options, format) ?? [];
    if (source.type === target.type) return [];
    return { source, target, convert: (value) => convertValue(value, source, target, format) };
  });
}

/** Returns `values` itself when the converted fields are empty before and after. */
export function convertValues(values: RecordValues, conversions: readonly FieldConversion[]): RecordValues {
  let newValues = values;
  for (const { source, convert } of conversions) {
    const newValue = convert(values[source.id]);
    if (values[source.id] !== undefined || newValue !== undefined) {
      newValues = setValue(newValues, source.id, newValue);
    }
  }
  return newValues;
}

export function convertDraft(
  draft: EditorDraft,
  conversions: readonly FieldConversion[],
  newFields: readonly Field[],
): EditorDraft {
  const values = convertValues(draft.values, conversions);
  const photoIds = listAttachmentIds(newFields, values);
  const convertedFieldIds = conversions.map(({ source }) => source.id);
  return {
    ...removeInvalidInputs(draft, convertedFieldIds),
    values,
    newPhotos: draft.newPhotos.filter((photo) => photoIds.includes(photo.id)),
  };
}

/** Follows option renames. `normalizeViewState` then drops the filters that no longer apply. */
export function convertFilter(filter: Filter, conversions: readonly FieldConversion[]): Filter {
  const conversion = conversions.find(({ source }) => source.id === filter.fieldId);
  if (filter.op !== 'isAnyOf' || !conversion?.target || !isChoiceField(conversion.target)) return filter;
  return { ...filter, value: filter.value.flatMap((option) => toStringList(conversion.convert(option))) };
}

import { MAX_FIELD_LABEL_LENGTH } from '@/constants/limits';
import type { Field } from '@/types/field';

import { isChoiceField } from '../fieldTypes';
import { findField } from '../fieldValues';
import { foldCase, truncateText } from '../text';
import { findOption } from '../values/choiceText';

function getUniqueLabel(label: string, takenLabels: ReadonlySet<string>): string {
  let candidate = label;
  for (let number = 2; takenLabels.has(foldCase(candidate)); number += 1) {
    const suffix = ` (${number})`;
    candidate = `${truncateText(label, MAX_FIELD_LABEL_LENGTH - suffix.length).trimEnd()}${suffix}`;
  }
  return candidate;
}

function addOlderOptions(field: Field, olderField: Field | undefined): Field {
  if (!olderField || !isChoiceField(field)) return field;
  const addedOptions = olderField.options.filter((option) => findOption(option, field.options) === undefined);
  return { ...field, options: [...field.options, ...addedOptions] };
}

/**
 * Unites two schemas by field id. `newerFields` come first and define the shared fields, which also
 * gain the options of `olderFields`; `removeUnusedOptions` drops those that no record needs.
 */
export function uniteFields(newerFields: readonly Field[], olderFields: readonly Field[]): Field[] {
  const fields = newerFields.map((field) => addOlderOptions(field, findField(olderFields, field.id)));
  const takenLabels = new Set(fields.map((field) => foldCase(field.label)));
  for (const field of olderFields) {
    if (findField(newerFields, field.id)) continue;
    const label = getUniqueLabel(field.label, takenLabels);
    takenLabels.add(foldCase(label));
    fields.push({ ...field, label });
  }
  return fields.map((field, position) => ({ ...field, position }));
}

/** Drops the options that `uniteFields` added to shared fields, except those in `usedOptions` (by field id). */
export function removeUnusedOptions(
  unitedFields: readonly Field[],
  newerFields: readonly Field[],
  usedOptions: ReadonlyMap<string, ReadonlySet<string>>,
): Field[] {
  return unitedFields.map((field) => {
    const definedOptions = (findField(newerFields, field.id) ?? field).options;
    const options = field.options.filter(
      (option) => definedOptions.includes(option) || usedOptions.get(field.id)?.has(option),
    );
    return { ...field, options };
  });
}

import { MAX_OPTION_COUNT } from '@/constants/limits';
import type { FieldDefinition } from '@/types/field';
import type { LibrarySchema } from '@/types/library';
import type { EditedField, EditedOption, LibraryForm } from '@/types/libraryForm';

import { findOption } from './values/choiceText';

export const BLANK_FIELD: FieldDefinition = { label: '', type: 'text', required: false, options: [] };

function toEditedOption(name: string): EditedOption {
  return { name, sourceName: name };
}

export function toEditedField(id: string, { label, type, required, options }: FieldDefinition): EditedField {
  return { id, label, type, required, options: options.map(toEditedOption) };
}

export function toFieldDefinition({ label, type, required, options }: EditedField): FieldDefinition {
  return { label, type, required, options: options.map((option) => option.name) };
}

export function toLibraryForm({ library, fields }: LibrarySchema): LibraryForm {
  return {
    name: library.name,
    icon: library.icon,
    fields: fields.map((field) => toEditedField(field.id, field)),
  };
}

export function toLibraryDefinition(
  form: LibraryForm,
): Omit<LibraryForm, 'fields'> & { fields: FieldDefinition[] } {
  return { ...form, fields: form.fields.map(toFieldDefinition) };
}

/** Replaces earlier suggestions with `suggestedNames`, and keeps the options that the user added. */
export function applyOptionSuggestions(
  options: readonly EditedOption[],
  suggestedNames: readonly string[],
): EditedOption[] {
  const addedOptions = options.filter(
    ({ name, sourceName }) => sourceName === null && findOption(name, suggestedNames) === undefined,
  );
  return [...suggestedNames.map(toEditedOption), ...addedOptions].slice(0, MAX_OPTION_COUNT);
}

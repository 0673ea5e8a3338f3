import { toLibraryForm } from '@/domain/libraryForm';
import type { EditedField, LibraryForm } from '@/types/libraryForm';

import type { TestLibrary } from './builders';

/** Returns the field editor's values after changing fields by label; null removes a field. */
export function editFields(
  library: TestLibrary,
  changes: Record<string, Partial<EditedField> | null>,
): LibraryForm {
  const form = toLibraryForm(library);
  const fields = form.fields
    .filter((field) => changes[field.label] !== null)
    .map((field) => ({ ...field, ...changes[field.label] }));
  return { ...form, fields };
}

/** Builds edited options from the stored name of each new name; null stands for an added option. */
export function buildOptions(sourceNames: Record<string, string | null>) {
  return Object.entries(sourceNames).map(([name, sourceName]) => ({ name, sourceName }));
}

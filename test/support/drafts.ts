import type { EditorDraft } from '@/domain/recordDraft';
import type { ServiceContext } from '@/services/context';

import type { TestLibrary } from './builders';

/** A new record's draft that has `name` in the field "Name". */
export function buildDraft(library: TestLibrary, name: string): EditorDraft {
  const fieldId = library.getField('Name').id;
  return {
    libraryId: library.id,
    recordId: null,
    values: { [fieldId]: name },
    invalidInputs: {},
    newPhotos: [],
    changedFieldIds: [fieldId],
  };
}

/** Reads a library's drafts without checking its lock. */
export function listDrafts(context: ServiceContext, library: TestLibrary) {
  return context.repository.read((tables) => tables.drafts.list(library.id));
}

import {
  assertValid,
  libraryDefinitionSchema,
  libraryNameSchema,
  normalizeFieldDefinition,
} from '@/domain/libraryValidation';
import { normalizeLibraryViews } from '@/domain/viewState';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { FieldDefinition } from '@/types/field';
import type { Library, LibrarySchema, LibrarySummary, ViewType } from '@/types/library';

import { commitChange, loadLibrary, readLibrary, writeLibrary } from './access';
import { generateFieldId, generateId, getNextTimestamp, getTimestamp, type ServiceContext } from './context';
import { isLibraryLocked } from './locks/lockSession';

export interface LibraryDefinition {
  name: string;
  icon: string;
  fields: FieldDefinition[];
  defaultView?: ViewType;
  templateKey?: string | null;
}

export type LibraryViewSettings = Pick<
  Library,
  'defaultView' | 'calendarFieldId' | 'graphXFieldId' | 'graphYFieldId'
>;

export async function listLibraries(context: ServiceContext): Promise<LibrarySummary[]> {
  const summaries = await context.repository.read((tables) => tables.libraries.listWithCounts());
  return summaries.map(({ library, recordCount }) => ({
    library,
    recordCount: isLibraryLocked(context, library) ? null : recordCount,
  }));
}

/** Returns the name, icon and lock of a library, which stay visible while it is locked. */
export async function getLibrary(context: ServiceContext, libraryId: string): Promise<Library> {
  const { library } = await context.repository.read((tables) => loadLibrary(tables, libraryId));
  return library;
}

export function getLibrarySchema(context: ServiceContext, libraryId: string): Promise<LibrarySchema> {
  return readLibrary(context, libraryId, (_tables, { library, fields }) =>
    Promise.resolve({ library, fields }),
  );
}

/** Validates and inserts a library inside the caller's transaction. */
export async function insertLibrary(
  context: ServiceContext,
  tables: Tables,
  definition: LibraryDefinition,
): Promise<StoredLibrary> {
  assertValid(libraryDefinitionSchema, definition);
  const libraryId = generateId(context);
  const timestamp = getTimestamp(context);
  const fields = definition.fields.map((field, position) => ({
    ...normalizeFieldDefinition(field),
    id: generateFieldId(context),
    libraryId,
    position,
  }));
  const library: Library = {
    id: libraryId,
    name: definition.name.trim(),
    icon: definition.icon,
    sortOrder: await tables.libraries.getNextSortOrder(),
    defaultView: definition.defaultView ?? 'list',
    calendarFieldId: null,
    graphXFieldId: null,
    graphYFieldId: null,
    lockHash: null,
    lockSalt: null,
    templateKey: definition.templateKey ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return tables.libraries.save(normalizeLibraryViews(library, fields), fields);
}

export function createLibrary(
  context: ServiceContext,
  definition: LibraryDefinition,
): Promise<LibrarySchema> {
  return commitChange(context, null, (tables) => insertLibrary(context, tables, definition));
}

export async function renameLibrary(context: ServiceContext, libraryId: string, name: string): Promise<void> {
  assertValid(libraryNameSchema, name);
  await commitChange(context, libraryId, async (tables) => {
    const { library } = await loadLibrary(tables, libraryId);
    if (library.name === name.trim()) return;
    const updatedAt = getNextTimestamp(context, library.updatedAt);
    await tables.libraries.update({ ...library, name: name.trim(), updatedAt });
  });
}

/** `updatedAt` stays the same: it decides whose fields win a merge, and a view setting must not. */
export function updateLibraryViews(
  context: ServiceContext,
  libraryId: string,
  changes: Partial<LibraryViewSettings>,
): Promise<void> {
  return writeLibrary(context, libraryId, (tables, { library, fields }) =>
    tables.libraries.update(normalizeLibraryViews({ ...library, ...changes }, fields)),
  );
}

export function reorderLibraries(context: ServiceContext, libraryIds: readonly string[]): Promise<void> {
  return commitChange(context, null, (tables) => tables.libraries.setOrder(libraryIds));
}

/** Needs no password: deleting is the only option when a password is lost. */
export function deleteLibrary(context: ServiceContext, libraryId: string): Promise<void> {
  return commitChange(context, libraryId, (tables) => tables.libraries.delete(libraryId));
}

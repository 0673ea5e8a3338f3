import {
  buildFields,
  convertDraft,
  convertFilter,
  convertValues,
  type FieldConversion,
  planFieldConversions,
} from '@/domain/fieldChanges';
import {
  addValueChange,
  createFieldImpact,
  type FieldChangePreview,
  getValueChange,
} from '@/domain/fieldImpact';
import { isImageField } from '@/domain/fieldTypes';
import { findField, listAttachmentIds } from '@/domain/fieldValues';
import { ALL_RECORDS } from '@/domain/filters';
import { toLibraryDefinition, toLibraryForm } from '@/domain/libraryForm';
import { assertValid, libraryDefinitionSchema } from '@/domain/libraryValidation';
import { canSuggestOptions, suggestOptions } from '@/domain/optionSuggestions';
import { normalizeLibraryViews, normalizeViewState } from '@/domain/viewState';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { FieldType } from '@/types/field';
import type { LibraryForm } from '@/types/libraryForm';

import { readLibrary, writeLibrary } from './access';
import { getNextTimestamp, type ServiceContext } from './context';
import { forEachRecordBatch } from './recordBatches';
import type { TaskControl } from './task';

/** Returns the options that hold a stored field's values when it becomes `targetType`. */
export function listOptionSuggestions(
  context: ServiceContext,
  libraryId: string,
  fieldId: string,
  targetType: FieldType,
): Promise<string[]> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const field = findField(storedLibrary.fields, fieldId);
    if (!field || !canSuggestOptions(field)) return [];
    const { columns } = await tables.recordQueries.listColumns(storedLibrary, ALL_RECORDS, [field]);
    return suggestOptions(field, columns[0] ?? [], targetType, context.platform.locale);
  });
}

/** Counts the values that `applyFieldChanges` would keep, change and clear. It writes nothing. */
export function previewFieldChanges(
  context: ServiceContext,
  libraryId: string,
  form: LibraryForm,
  control: TaskControl = {},
): Promise<FieldChangePreview> {
  const { locale } = context.platform;
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const conversions = planFieldConversions(storedLibrary.fields, form.fields, locale);
    if (conversions.length === 0) return { impacts: [], deletedRecordCount: 0 };

    const conversionImpacts = conversions.map((conversion) => ({
      conversion,
      impact: createFieldImpact(conversion),
    }));
    const deletedRecordIds = new Set<string>();
    await forEachRecordBatch(context, tables, storedLibrary, control, (records) => {
      for (const { conversion, impact } of conversionImpacts) {
        for (const record of records) {
          const change = getValueChange(conversion, record.values[conversion.source.id], locale);
          if (!change) continue;
          if (record.deletedAt === null) addValueChange(impact, change);
          else if (change.outcome !== 'kept') deletedRecordIds.add(record.id);
        }
      }
    });
    return {
      impacts: conversionImpacts.map(({ impact }) => impact),
      deletedRecordCount: deletedRecordIds.size,
    };
  });
}

/** `updatedAt` stays the same: otherwise one rename would make stale records win a merge. */
function convertRecords(
  context: ServiceContext,
  tables: Tables,
  newLibrary: StoredLibrary,
  conversions: readonly FieldConversion[],
  control: TaskControl,
): Promise<void> {
  const losesPhotos = conversions.some(({ source }) => isImageField(source));
  return forEachRecordBatch(context, tables, newLibrary, control, async (records) => {
    const convertedRecords = records.flatMap((record) => {
      const values = convertValues(record.values, conversions);
      return values === record.values ? [] : { ...record, values };
    });
    await tables.records.updateValues(newLibrary, convertedRecords);
    if (!losesPhotos) return;
    await tables.attachments.deleteUnused(
      convertedRecords.map((record) => record.id),
      convertedRecords.flatMap((record) => listAttachmentIds(newLibrary.fields, record.values)),
    );
  });
}

async function convertViewState(
  tables: Tables,
  { library, fields }: StoredLibrary,
  conversions: readonly FieldConversion[],
): Promise<void> {
  const viewState = await tables.viewStates.get(library.id);
  if (!viewState) return;
  const filters = viewState.filters.map((filter) => convertFilter(filter, conversions));
  await tables.viewStates.save(library.id, normalizeViewState({ ...viewState, filters }, fields));
}

/** Saves a library's name, icon and fields, and converts its records, drafts and view state, in one transaction. */
export function applyFieldChanges(
  context: ServiceContext,
  libraryId: string,
  form: LibraryForm,
  control: TaskControl = {},
): Promise<void> {
  return writeLibrary(context, libraryId, async (tables, { library, fields: storedFields }) => {
    assertValid(libraryDefinitionSchema, toLibraryDefinition(form));
    // A new `updatedAt` would make unedited, stale fields win a merge.
    if (JSON.stringify(form) === JSON.stringify(toLibraryForm({ library, fields: storedFields }))) return;
    const fields = buildFields(libraryId, form.fields);
    const updatedAt = getNextTimestamp(context, library.updatedAt);
    const newLibrary = await tables.libraries.save(
      normalizeLibraryViews({ ...library, name: form.name.trim(), icon: form.icon, updatedAt }, fields),
      fields,
    );

    const conversions = planFieldConversions(storedFields, form.fields, context.platform.locale);
    if (conversions.length === 0) return;
    await convertViewState(tables, newLibrary, conversions);
    for (const draft of await tables.drafts.list(libraryId)) {
      await tables.drafts.save(convertDraft(draft, conversions, fields));
    }
    await convertRecords(context, tables, newLibrary, conversions, control);
  });
}

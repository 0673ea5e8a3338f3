import { MAX_FIELD_COUNT } from '@/constants/limits';
import type { Field, FieldType } from '@/types/field';

import { isImageField } from '../fieldTypes';
import { hasHeaderHint } from './headerHints';
import { getLabelKey } from './headerRow';
import type { Steps } from './steps';
import type { CsvColumn } from './table';
import type { Convention } from './textFormats';
import { inferType } from './typeInference';

/** What the preview lets the user decide about one column. */
export interface ColumnSetting {
  column: CsvColumn;
  isIncluded: boolean;
  type: FieldType;
  /** The field of an existing library that receives the column. */
  field: Field | null;
  /** The user's answer when the column is ambiguous. */
  convention?: Convention;
}

export interface ImportSettings {
  /** In the order of a new library's fields. */
  columns: ColumnSetting[];
  skipsDuplicates: boolean;
  /** When false, a row with a problem is imported without the affected cells, unless one of them is required. */
  skipsProblemRows: boolean;
}

function moveTitleFirst(columns: readonly CsvColumn[]): CsvColumn[] {
  const candidates = columns.filter((column) => column.filledCount > 0 && !column.isSecret);
  const titleColumn =
    candidates.find((column) => hasHeaderHint(column.header, 'title')) ??
    candidates.find((column) => hasHeaderHint(column.header, 'qualifiedTitle'));
  return titleColumn ? [titleColumn, ...columns.filter((column) => column !== titleColumn)] : [...columns];
}

/** Returns the default settings for a new library: inferred types, with empty columns left out. */
export function* inferColumnSettings(columns: readonly CsvColumn[]): Steps<ColumnSetting[]> {
  const settings: ColumnSetting[] = [];
  // A file that has only a header can still give a library its fields.
  const hasValues = columns.some((column) => column.filledCount > 0);
  for (const column of moveTitleFirst(columns)) {
    settings.push({
      column,
      isIncluded: column.filledCount > 0 || !hasValues,
      type: yield* inferType(column),
      field: null,
    });
    yield settings.length / columns.length;
  }
  return settings;
}

export function listImportableFields(fields: readonly Field[]): Field[] {
  return fields.filter((field) => !isImageField(field));
}

function assignField(column: CsvColumn, field: Field | null): ColumnSetting {
  return { column, isIncluded: field !== null, type: field?.type ?? 'text', field };
}

/** Returns the default settings for an existing library: each field takes the column with its label. */
export function matchColumnSettings(
  columns: readonly CsvColumn[],
  fields: readonly Field[],
): ColumnSetting[] {
  const fieldsByColumn = new Map<CsvColumn, Field>();
  const unmatchedFields = new Set(listImportableFields(fields));
  // Exact labels go first, since "Part no" and "Partno" can both be fields.
  for (const getKey of [(label: string) => label, getLabelKey]) {
    for (const field of unmatchedFields) {
      const column = columns.find(
        (candidate) =>
          !fieldsByColumn.has(candidate) &&
          [candidate.header, candidate.label].some((name) => getKey(name) === getKey(field.label)),
      );
      if (!column) continue;
      fieldsByColumn.set(column, field);
      unmatchedFields.delete(field);
    }
  }
  return columns.map((column) => assignField(column, fieldsByColumn.get(column) ?? null));
}

/** Sends `column` to `field`, which any other column then gives up. */
export function setColumnField(
  settings: readonly ColumnSetting[],
  column: CsvColumn,
  field: Field | null,
): ColumnSetting[] {
  return settings.map((setting) => {
    if (setting.column === column) return assignField(column, field);
    return field !== null && setting.field?.id === field.id ? assignField(setting.column, null) : setting;
  });
}

export function updateColumnSetting(
  settings: readonly ColumnSetting[],
  column: CsvColumn,
  changes: Partial<Pick<ColumnSetting, 'isIncluded' | 'type' | 'convention'>>,
): ColumnSetting[] {
  return settings.map((setting) => {
    if (setting.column !== column) return setting;
    // An answer applies only to the type that raised the question.
    const isTypeKept = (changes.type ?? setting.type) === setting.type;
    return { ...setting, convention: isTypeKept ? setting.convention : undefined, ...changes };
  });
}

/** Leaves out the included columns that exceed a library's field limit. */
export function keepFirstColumns(settings: readonly ColumnSetting[]): ColumnSetting[] {
  const keptSettings = settings.filter(({ isIncluded }) => isIncluded).slice(0, MAX_FIELD_COUNT);
  return settings.map((setting) => ({ ...setting, isIncluded: keptSettings.includes(setting) }));
}

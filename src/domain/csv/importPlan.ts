import { MAX_FIELD_COUNT } from '@/constants/limits';
import type { Field, FieldDefinition } from '@/types/field';
import type { FieldValue, RecordValues } from '@/types/record';
import { formatCount, formatList } from '@/utils/phrases';

import { isChoiceField, isSecretField } from '../fieldTypes';
import { listOptions } from './choiceInference';
import { type ColumnValues, parseColumn } from './columnValues';
import { type ColumnSetting, type ImportSettings, listImportableFields } from './importSettings';
import { listRowProblems, type RowProblem } from './rowProblems';
import { STEP_SIZE, type Steps } from './steps';
import type { CsvColumn, CsvTable } from './table';

const MAX_LISTED_PROBLEM_COUNT = 100;

export interface PlannedColumn extends ColumnValues {
  column: CsvColumn;
  field: FieldDefinition;
  /** The field's id in an existing library. */
  fieldId: string | null;
  /** True while the column's `ambiguity` awaits the user's answer. */
  isUnanswered: boolean;
}

/** Everything that an import will write, and everything that it will leave out. */
export interface ImportPlan {
  columns: PlannedColumn[];
  /** The indexes of the table's rows that become records. */
  rowIndexes: number[];
  /** The first problems, in line order. */
  problems: RowProblem[];
  problemCount: number;
  problemRowCount: number;
  /** Rows that equal an existing record, whether or not they are skipped. */
  duplicateCount: number;
  /** What the user must change before the import can start. */
  blockingMessage: string | null;
}

/** The library that receives the rows. */
export interface ImportTarget {
  fields: readonly Field[];
  /** The result of `getDuplicateKey` for each of its records. */
  duplicateKeys: ReadonlySet<string>;
}

function getCellValue({ column, values }: PlannedColumn, rowIndex: number): FieldValue | null | undefined {
  return values[column.cellIndexes[rowIndex] ?? 0];
}

/** Returns a row's values, under the id that `fieldIds` gives for each of `columns`. */
export function buildRowValues(
  columns: readonly PlannedColumn[],
  fieldIds: readonly string[],
  rowIndex: number,
): RecordValues {
  const values: RecordValues = {};
  columns.forEach((column, index) => {
    const value = getCellValue(column, rowIndex);
    if (value !== undefined && value !== null) values[fieldIds[index] ?? ''] = value;
  });
  return values;
}

/** Returns the fields on which a duplicate agrees. Photos, and secrets that the file leaves out, cannot be compared. */
export function listComparedFields(fields: readonly Field[], settings: ImportSettings): Field[] {
  return listImportableFields(fields).filter(
    (field) =>
      !isSecretField(field) ||
      settings.columns.some((setting) => setting.isIncluded && setting.field?.id === field.id),
  );
}

export function getDuplicateKey(comparedFields: readonly Field[], values: RecordValues): string {
  return JSON.stringify(
    comparedFields.map(({ id }) => {
      const value = values[id];
      return Array.isArray(value) ? [...value].sort() : value;
    }),
  );
}

function* planColumn({ column, type, field, convention }: ColumnSetting): Steps<PlannedColumn> {
  const definition = field ?? {
    label: column.label,
    type,
    required: false,
    options: yield* listOptions(column, type),
  };
  const parsedColumn = yield* parseColumn(column, definition, convention);
  const { ambiguity } = parsedColumn;
  const isUnanswered = ambiguity !== undefined && convention === undefined;
  const plannedColumn = {
    ...parsedColumn,
    column,
    field: definition,
    fieldId: field?.id ?? null,
    isUnanswered,
  };
  const lacksOptions = isChoiceField(definition) && definition.options.length === 0;
  if (field || !(isUnanswered || lacksOptions)) return plannedColumn;

  const textField = { ...definition, type: 'text' } as const;
  return {
    ...plannedColumn,
    ...(yield* parseColumn(column, textField, undefined)),
    field: textField,
    ambiguity,
  };
}

function getBlockingMessage(columns: readonly PlannedColumn[], target: ImportTarget | null): string | null {
  if (columns.length === 0)
    return target ? 'Choose a field for at least one column.' : 'Tick at least one column.';
  if (columns.length > MAX_FIELD_COUNT) {
    const excess = formatCount(columns.length - MAX_FIELD_COUNT, 'more column');
    return `Untick ${excess} to fit ${MAX_FIELD_COUNT} fields.`;
  }
  if (!target) return null;
  const missingLabels = listImportableFields(target.fields)
    .filter((field) => field.required && !columns.some((column) => column.fieldId === field.id))
    .map((field) => field.label);
  if (missingLabels.length > 0)
    return `Choose a column for ${formatList(missingLabels)}, which every entry needs.`;
  // An existing date or number field cannot take the column as text.
  const unansweredColumn = columns.find((column) => column.isUnanswered);
  return unansweredColumn ? `Answer the question about ${unansweredColumn.column.label}.` : null;
}

/** Applies `settings` to `table`. `target` is null for a new library. */
export function* buildImportPlan(
  table: CsvTable,
  settings: ImportSettings,
  target: ImportTarget | null,
): Steps<ImportPlan> {
  const columns: PlannedColumn[] = [];
  for (const setting of settings.columns) {
    if (setting.isIncluded) columns.push(yield* planColumn(setting));
  }
  const plan: ImportPlan = {
    columns,
    rowIndexes: [],
    problems: [],
    problemCount: 0,
    problemRowCount: 0,
    duplicateCount: 0,
    blockingMessage: getBlockingMessage(columns, target),
  };
  const checkedColumns = columns.filter((column) => column.hasInvalidCell || column.field.required);
  const fieldIds = columns.map((column) => column.fieldId ?? '');
  const comparedFields = listComparedFields(target?.fields ?? [], settings);
  const isDuplicate = (rowIndex: number): boolean =>
    target !== null &&
    target.duplicateKeys.size > 0 &&
    target.duplicateKeys.has(getDuplicateKey(comparedFields, buildRowValues(columns, fieldIds, rowIndex)));

  function planRow(rowIndex: number): void {
    const problems = listRowProblems(table, checkedColumns, rowIndex);
    if (problems.length > 0) {
      plan.problemRowCount += 1;
      plan.problemCount += problems.length;
      plan.problems.push(...problems.slice(0, MAX_LISTED_PROBLEM_COUNT - plan.problems.length));
      if (settings.skipsProblemRows || problems.some((problem) => problem.isRowSkipped)) return;
    }
    if (columns.every((column) => (getCellValue(column, rowIndex) ?? null) === null)) return;
    if (isDuplicate(rowIndex)) {
      plan.duplicateCount += 1;
      if (settings.skipsDuplicates) return;
    }
    plan.rowIndexes.push(rowIndex);
  }

  for (let rowIndex = 0; rowIndex < table.rows.length; rowIndex += 1) {
    planRow(rowIndex);
    if (rowIndex % STEP_SIZE === 0) yield rowIndex / table.rows.length;
  }
  return plan;
}

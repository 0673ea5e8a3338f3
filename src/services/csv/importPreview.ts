import { detectHeaderRowIndex } from '@/domain/csv/headerRow';
import {
  buildImportPlan,
  getDuplicateKey,
  type ImportPlan,
  type ImportTarget,
  listComparedFields,
} from '@/domain/csv/importPlan';
import { type ImportSettings, inferColumnSettings, matchColumnSettings } from '@/domain/csv/importSettings';
import type { CsvFile } from '@/domain/csv/rows';
import { buildTable, type CsvTable, type HeaderChoice } from '@/domain/csv/table';
import type { PickedDocument } from '@/platform/pickers';

import { readLibrary } from '../access';
import type { ServiceContext } from '../context';
import { getLibrarySchema } from '../libraries';
import { getPhaseControl, reportProgress, type TaskControl } from '../task';
import { readCsvFile } from './readCsvFile';
import { runSteps } from './runSteps';

/** A file that has been read, and the user's choices about it. */
export interface ImportPreview extends HeaderChoice {
  file: CsvFile;
  /** The library that receives the rows; null for a new library. */
  libraryId: string | null;
  table: CsvTable;
  settings: ImportSettings;
}

/** `chosenHeaderRowIndex` replaces the detected header row unless it is undefined. */
async function buildPreview(
  context: ServiceContext,
  { file, libraryId }: Pick<ImportPreview, 'file' | 'libraryId'>,
  chosenHeaderRowIndex: number | null | undefined,
  control: TaskControl,
): Promise<ImportPreview> {
  const fields = libraryId === null ? null : (await getLibrarySchema(context, libraryId)).fields;
  const detectedHeaderRowIndex = detectHeaderRowIndex(file.rows, fields?.map((field) => field.label) ?? []);
  const headerRowIndex = chosenHeaderRowIndex === undefined ? detectedHeaderRowIndex : chosenHeaderRowIndex;
  const tableSteps = buildTable(file, { headerRowIndex, detectedHeaderRowIndex });
  const table = await runSteps(context, tableSteps, getPhaseControl(control, 0, 0.4));
  const columns = fields
    ? matchColumnSettings(table.columns, fields)
    : await runSteps(context, inferColumnSettings(table.columns), getPhaseControl(control, 0.4, 1));
  const settings = { columns, skipsDuplicates: true, skipsProblemRows: false };
  return { file, libraryId, headerRowIndex, detectedHeaderRowIndex, table, settings };
}

/** Reads a document and returns it with the default choices. `libraryId` is null for a new library. */
export async function createImportPreview(
  context: ServiceContext,
  document: PickedDocument,
  libraryId: string | null,
  control: TaskControl = {},
): Promise<ImportPreview> {
  const file = await readCsvFile(context, document, getPhaseControl(control, 0, 0.4));
  return buildPreview(context, { file, libraryId }, undefined, getPhaseControl(control, 0.4, 1));
}

/** Returns the preview for another header row, with the default choices for its columns. */
export function changeHeaderRow(
  context: ServiceContext,
  preview: ImportPreview,
  headerRowIndex: number | null,
  control: TaskControl = {},
): Promise<ImportPreview> {
  return buildPreview(context, preview, headerRowIndex, control);
}

function loadImportTarget(
  context: ServiceContext,
  libraryId: string,
  settings: ImportSettings,
  { signal }: TaskControl,
): Promise<ImportTarget> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const comparedFields = listComparedFields(storedLibrary.fields, settings);
    const duplicateKeys = new Set<string>();
    await tables.records.forEachBatch(storedLibrary, (records) => {
      reportProgress({ signal }, 0, 1);
      for (const { values, deletedAt } of records) {
        if (deletedAt === null) duplicateKeys.add(getDuplicateKey(comparedFields, values));
      }
    });
    return { fields: storedLibrary.fields, duplicateKeys };
  });
}

/** Works out the records, problems and duplicates that the preview's choices give. It writes nothing. */
export async function planImport(
  context: ServiceContext,
  { libraryId, table, settings }: ImportPreview,
  control: TaskControl = {},
): Promise<ImportPlan> {
  const target = libraryId === null ? null : await loadImportTarget(context, libraryId, settings, control);
  return runSteps(context, buildImportPlan(table, settings, target), control);
}

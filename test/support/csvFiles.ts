import type { ColumnSetting, ImportSettings } from '@/domain/csv/importSettings';
import type { Bytes } from '@/platform/fileSystem';
import { type ExportOptions, writeCsvFile } from '@/services/csv/exportRecords';
import { createImportPreview, type ImportPreview, planImport } from '@/services/csv/importPreview';
import { importLibrary, importRecords } from '@/services/csv/importRecords';

import { createTestContext, listLabelledValues, type TestContext } from './builders';

interface ImportChoices extends Partial<Omit<ImportSettings, 'columns'>> {
  /** Changes to the default settings, by column label. */
  columns?: Record<string, Partial<ColumnSetting>>;
}

export function previewCsv(context: TestContext, contents: string | Bytes, libraryId: string | null = null) {
  return createImportPreview(
    context,
    context.platform.documentPicker.setDocument('items.csv', contents),
    libraryId,
  );
}

export function planCsv(context: TestContext, preview: ImportPreview, choices: ImportChoices = {}) {
  const columns = preview.settings.columns.map((setting) => ({
    ...setting,
    ...choices.columns?.[setting.column.label],
  }));
  return planImport(context, { ...preview, settings: { ...preview.settings, ...choices, columns } });
}

/** Returns a library's records as values by label, oldest first. */
export async function listImportedValues(context: TestContext, libraryId: string) {
  return (await listLabelledValues(context, libraryId)).reverse();
}

export async function importCsvLibrary(
  context: TestContext,
  contents: string | Bytes,
  choices?: ImportChoices,
) {
  const plan = await planCsv(context, await previewCsv(context, contents), choices);
  return { plan, ...(await importLibrary(context, 'Items', plan)) };
}

export async function importCsvRecords(
  context: TestContext,
  libraryId: string,
  contents: string | Bytes,
  choices?: ImportChoices,
) {
  const plan = await planCsv(context, await previewCsv(context, contents, libraryId), choices);
  await importRecords(context, libraryId, plan);
  return plan;
}

/** Imports into a new library on a new phone, and returns what was stored. */
export async function importCsv(contents: string | Bytes, choices?: ImportChoices) {
  const context = await createTestContext();
  const { plan, library, fields } = await importCsvLibrary(context, contents, choices);
  return {
    plan,
    library,
    fields,
    types: Object.fromEntries(fields.map(({ label, type }) => [label, type])),
    records: await listImportedValues(context, library.id),
  };
}

export async function importCsvInto(
  context: TestContext,
  libraryId: string,
  contents: string | Bytes,
  choices?: ImportChoices,
) {
  const plan = await importCsvRecords(context, libraryId, contents, choices);
  return { plan, records: await listImportedValues(context, libraryId) };
}

export async function exportCsv(
  context: TestContext,
  libraryId: string,
  options: Partial<ExportOptions> = {},
) {
  const path = await writeCsvFile(context, libraryId, { includesSecrets: false, ...options });
  return Buffer.from(await context.platform.files.read(path)).toString();
}

/** Returns a file of one column, with every cell quoted. */
export function buildColumnCsv(header: string, cells: string[]) {
  return [header, ...cells].map((cell) => `"${cell.replaceAll('"', '""')}"`).join('\n');
}

/** Returns a file with `columnCount` filled columns, labelled C1, C2 and so on. */
export function buildWideCsv(columnCount: number) {
  const labels = Array.from({ length: columnCount }, (_item, index) => `C${index + 1}`);
  return `${labels.join()}\n${labels.map(() => 'text').join()}`;
}

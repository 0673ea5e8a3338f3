// Imports a CSV file into an in-memory database with the default choices, and prints what was stored.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { suggestLibraryName } from '@/domain/csv/fileNames';
import type { ImportPlan } from '@/domain/csv/importPlan';
import { UserFacingError } from '@/domain/errors';
import { readLibrary } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { createImportPreview, planImport } from '@/services/csv/importPreview';
import { importLibrary } from '@/services/csv/importRecords';
import { openStorage } from '@/services/startup';

import { createFakePlatform } from '../../test/fakes/fakePlatform';

async function openInMemoryStorage(): Promise<ServiceContext> {
  const result = await openStorage(createFakePlatform());
  if (result.status === 'failed') throw new Error(`openStorage failed: failure=${result.failure}`);
  return result.context;
}

function listRecordsByLabel(context: ServiceContext, libraryId: string): Promise<object[]> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const labelledRecords: object[] = [];
    await tables.records.forEachBatch(storedLibrary, (records) => {
      for (const { values } of records) {
        labelledRecords.push(
          Object.fromEntries(storedLibrary.fields.map(({ id, label }) => [label, values[id]])),
        );
      }
    });
    return labelledRecords;
  });
}

function listAmbiguities(plan: ImportPlan): string[] {
  return plan.columns.flatMap(({ column, ambiguity }) =>
    ambiguity
      ? `${column.label}: “${ambiguity.exampleText}” can be read in two ways, so the column stays text until the preview’s question is answered.`
      : [],
  );
}

function listErrors({ problems, problemCount }: ImportPlan): string[] {
  const errors = problems.map(({ lineNumber, message }) => `Line ${lineNumber}: ${message}`);
  return problemCount > problems.length ? [...errors, `${problemCount - problems.length} more`] : errors;
}

async function inspectCsv(filePath: string): Promise<object> {
  const context = await openInMemoryStorage();
  const preview = await createImportPreview(
    context,
    {
      name: basename(filePath),
      byteCount: (await stat(filePath)).size,
      copyTo: async (destination) => context.platform.files.write(destination, await readFile(filePath)),
    },
    null,
  );
  const plan = await planImport(context, preview);
  const { library, fields } = await importLibrary(context, suggestLibraryName(preview.file.name), plan);
  return {
    fields: fields.map(({ label, type }) => ({ label, type })),
    records: await listRecordsByLabel(context, library.id),
    ambiguities: listAmbiguities(plan),
    errors: listErrors(plan),
  };
}

const [filePath] = process.argv.slice(2);
if (filePath === undefined) {
  console.error('Usage: npm run --silent csv:inspect -- FILE');
  process.exitCode = 2;
} else {
  inspectCsv(filePath).then(
    (report) => console.log(JSON.stringify(report, null, 2)),
    (error: unknown) => {
      console.error(
        error instanceof UserFacingError ? `This file can’t be imported. ${error.message}` : error,
      );
      process.exitCode = 1;
    },
  );
}

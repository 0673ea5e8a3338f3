import type { ServiceContext } from '@/services/context';
import { createImportPreview, planImport } from '@/services/csv/importPreview';
import { importLibrary, importRecords } from '@/services/csv/importRecords';

/** Imports with the default choices: into `libraryId`, or into a new library named "Imported". */
export async function importCsvText(context: ServiceContext, text: string, libraryId: string | null = null) {
  const bytes = new TextEncoder().encode(text);
  const copyTo = (destination: Parameters<typeof context.platform.files.write>[0]) =>
    context.platform.files.write(destination, bytes);
  const plan = await planImport(
    context,
    await createImportPreview(context, { name: 'rows.csv', byteCount: bytes.length, copyTo }, libraryId),
  );
  if (libraryId === null) return (await importLibrary(context, 'Imported', plan)).library.id;
  await importRecords(context, libraryId, plan);
  return libraryId;
}

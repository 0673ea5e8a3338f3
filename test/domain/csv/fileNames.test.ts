import { buildExportFileName, suggestLibraryName } from '@/domain/csv/fileNames';

test.each([
  ['fuel-2026.csv', 'Fuel 2026'],
  ['my_books 2026-03-15.CSV', 'My books 2026-03-15'],
  ['.csv', 'Imported'],
  [`${'a'.repeat(70)}.csv`, `A${'a'.repeat(59)}`],
])('suggests a library name for %s', (fileName, expectedName) => {
  expect(suggestLibraryName(fileName)).toBe(expectedName);
});

test.each([
  ['../Cards: 50% #1', 'Cards 50 1 2026-03-15.csv'],
  ['???', 'Library 2026-03-15.csv'],
])('removes reserved characters from the export name of %s', (libraryName, expectedName) => {
  expect(buildExportFileName(libraryName, '2026-03-15')).toBe(expectedName);
});

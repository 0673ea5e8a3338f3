import { LibraryLockedError } from '@/domain/errors';
import { sendCsvFile, writeCsvFile } from '@/services/csv/exportRecords';

import { createFakePlatform } from '../../fakes/fakePlatform';
import { DISK_FULL_ERROR } from '../../fakes/faultInjector';
import { GERMAN } from '../../fakes/locales';
import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../../support/allFieldTypes';
import { createTestContext, createTestLibrary } from '../../support/builders';
import { exportCsv, importCsv } from '../../support/csvFiles';

type LibraryOptions = Parameters<typeof createTestLibrary>[1];

async function exportLibrary(libraryOptions: LibraryOptions, includesSecrets = false) {
  const context = await createTestContext(createFakePlatform(GERMAN));
  const library = await createTestLibrary(context, libraryOptions);
  return exportCsv(context, library.id, { includesSecrets });
}

function listLines(csv: string) {
  return csv.slice(1).trimEnd().split('\r\n');
}

test('writes UTF-8 with a BOM, without photos or secrets, in any locale', async () => {
  const csv = await exportLibrary({ fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] });

  expect(csv).toBe(
    '\ufeffName,Notes,Amount,Day,Moment,Done,Size,Colours,Rating,Website,Phone,Mail\r\n' +
      'Café Débito,"First line\nSecond line",-1234.5,2025-03-31,2025-03-31T00:30:00+09:00,Yes,Medium,' +
      `"Red, Blue",4,https://example.com/menu,'+1 202 555 0143,name@example.com\r\n`,
  );
});

test('includes secrets on request', async () => {
  const csv = await exportLibrary({ fields: { Code: 'secret' }, records: [{ Code: ' s3cret ' }] }, true);

  expect(listLines(csv)).toEqual(['Code', '" s3cret "']);
});

test.each(['=1+1', '+1', '-1', '@sum', "'=1", "''-1"])('adds one apostrophe to the text %s', async (text) => {
  expect(listLines(await exportLibrary({ records: [{ Name: text }] }))[1]).toBe(`'${text}`);
});

test('leaves an apostrophe that precedes no formula', async () => {
  expect(listLines(await exportLibrary({ records: [{ Name: "'tis" }] }))[1]).toBe("'tis");
});

test('escapes a formula in a header', async () => {
  expect(listLines(await exportLibrary({ fields: { '=Total': 'text' } }))).toEqual(["'=Total"]);
});

test('writes 1.234 so that a new library reads it without a question', async () => {
  const csv = await exportLibrary({ fields: { Amount: 'number' }, records: [{ Amount: 1.234 }] });

  expect((await importCsv(csv)).records).toEqual([{ Amount: 1.234 }]);
});

test('exports the records of a query in its order', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    records: [{ Name: 'Pear' }, { Name: 'Fig' }, { Name: 'Peach' }],
  });
  const query = {
    filters: [],
    searchText: 'pea',
    sortFieldId: library.getField('Name').id,
    sortDir: 'asc' as const,
  };

  expect(listLines(await exportCsv(context, library.id, { query }))).toEqual(['Name', 'Peach', 'Pear']);
});

test('rejects a locked library', async () => {
  await expect(exportLibrary({ password: 'abcd' })).rejects.toThrow(LibraryLockedError);
});

test('leaves no file when the disk is full', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Box' }] });
  context.platform.faults.failMatching(/^write /);

  await expect(exportCsv(context, library.id)).rejects.toBe(DISK_FULL_ERROR);
  expect(context.platform.files.contents.size).toBe(0);
});

test('deletes the temporary file once it is saved to a directory', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context);
  const path = await writeCsvFile(context, library.id, { includesSecrets: false });

  await sendCsvFile(context, path, 'directory');

  expect(context.platform.files.contents.size).toBe(0);
});

test('deletes the temporary file when the share sheet is cancelled', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context);
  const path = await writeCsvFile(context, library.id, { includesSecrets: true });
  jest.spyOn(context.platform.sharing, 'shareFile').mockResolvedValue(false);

  await sendCsvFile(context, path, 'shareSheet');

  expect(context.platform.files.contents.size).toBe(0);
});

import { setColumnField } from '@/domain/csv/importSettings';
import { LibraryLockedError, TaskCancelledError } from '@/domain/errors';
import { createImportPreview, planImport } from '@/services/csv/importPreview';
import { importLibrary, importRecords } from '@/services/csv/importRecords';
import { listLibraries } from '@/services/libraries';
import { lockLibrary } from '@/services/locks/lockSession';
import { setPassword } from '@/services/locks/passwords';

import { DISK_FULL_ERROR } from '../../fakes/faultInjector';
import { createTestContext, createTestLibrary } from '../../support/builders';
import { importCsv, importCsvInto, listImportedValues, planCsv, previewCsv } from '../../support/csvFiles';

const LARGE_CSV = ['Name', ...Array.from({ length: 1200 }, (_item, index) => `Item ${index}`)].join('\n');

async function createLibraryWith(options: Parameters<typeof createTestLibrary>[1]) {
  const context = await createTestContext();
  return { context, library: await createTestLibrary(context, options) };
}

/** Returns a control that cancels its task once part of the work is done. */
function createCancellingControl() {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (fraction: number) => void (fraction > 0 && controller.abort()),
  };
}

describe('a new library', () => {
  test('opens as a graph when it has a date and a number', async () => {
    expect((await importCsv('Date,Weight\n2026-03-14,80')).library.defaultView).toBe('graph');
  });

  test('opens as a list otherwise', async () => {
    expect((await importCsv('Name,Weight\nBox,80')).library.defaultView).toBe('list');
  });

  test('graphs a measurement rather than an id', async () => {
    const { library, fields } = await importCsv('Id,Date,Weight\n7,2026-03-14,80');

    expect(library.graphYFieldId).toBe(fields[2]?.id);
  });

  test('applies a changed type', async () => {
    const { records } = await importCsv('Size\n3', { columns: { Size: { type: 'singleChoice' } } });

    expect(records).toEqual([{ Size: '3' }]);
  });

  test('leaves out an excluded column', async () => {
    const { records } = await importCsv('Name,Size\nBox,3', { columns: { Size: { isIncluded: false } } });

    expect(records).toEqual([{ Name: 'Box' }]);
  });

  test('is not created when the import is cancelled', async () => {
    const context = await createTestContext();
    const plan = await planCsv(context, await previewCsv(context, LARGE_CSV));

    await expect(importLibrary(context, 'Items', plan, createCancellingControl())).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await listLibraries(context)).toEqual([]);
  });
});

describe('problems', () => {
  const CSV = 'Name,Day\n"Two\nlines",2025-02-28\n\nLeap,2025-02-29';
  const DATE_CHOICE = { columns: { Day: { type: 'date' } } } as const;

  test('lists a value that does not fit by its line in the file', async () => {
    const { plan } = await importCsv(CSV, DATE_CHOICE);

    expect(plan.problems).toMatchObject([{ lineNumber: 5, message: 'Day: “2025-02-29” isn’t a date' }]);
  });

  test('imports the rest of a row whose value does not fit', async () => {
    expect((await importCsv(CSV, DATE_CHOICE)).records[1]).toEqual({ Name: 'Leap' });
  });

  test('skips rows with a problem on request', async () => {
    expect((await importCsv(CSV, { ...DATE_CHOICE, skipsProblemRows: true })).records).toHaveLength(1);
  });

  test('lists a row with extra cells', async () => {
    const { plan } = await importCsv('Name,Size\nBox,3\nBag,4,large\nCup,5');

    expect(plan.problems).toMatchObject([{ lineNumber: 3, message: '1 more cell than the header has' }]);
  });

  test('lists a value over the length limit', async () => {
    const { plan } = await importCsv(`Name,Note\nBox,${'x'.repeat(100_001)}`);

    expect(plan.problems).toMatchObject([
      { lineNumber: 2, message: 'Note has more than 100,000 characters' },
    ]);
  });

  test('does not quote a secret', async () => {
    const { plan } = await importCsv('Name,PIN\nBank,hunter2', { columns: { PIN: { type: 'number' } } });

    expect(plan.problems[0]?.message).toBe('PIN isn’t a number');
  });

  test('counts every problem but lists the first 100', async () => {
    const { plan } = await importCsv(LARGE_CSV, { columns: { Name: { type: 'number' } } });

    expect([plan.problemCount, plan.problems.length]).toEqual([1200, 100]);
  });

  test('lists and skips a row without a required value', async () => {
    const { context, library } = await createLibraryWith({
      fields: { Name: { required: true }, Size: 'number' },
    });

    const { plan, records } = await importCsvInto(context, library.id, 'Name,Size\n,3\nBox,4');

    expect(plan.problems).toMatchObject([{ lineNumber: 2, message: 'Name is required, but empty' }]);
    expect(records).toEqual([{ Name: 'Box', Size: 4 }]);
  });
});

describe('an existing library', () => {
  test('matches columns to fields ignoring case, spaces and order', async () => {
    const { context, library } = await createLibraryWith({ fields: { 'First name': 'text', Age: 'number' } });

    const { records } = await importCsvInto(context, library.id, ' AGE ,Other,FirstName\n30,x,Ann');

    expect(records).toEqual([{ 'First name': 'Ann', Age: 30 }]);
  });

  test('moves a field from its matched column to the chosen one', async () => {
    const { context, library } = await createLibraryWith({});
    const preview = await previewCsv(context, 'Name,Title\nignored,Emma', library.id);
    const columns = setColumnField(
      preview.settings.columns,
      preview.table.columns[1]!,
      library.getField('Name'),
    );

    const plan = await planImport(context, { ...preview, settings: { ...preview.settings, columns } });

    expect(plan.columns.map(({ column }) => column.label)).toEqual(['Title']);
  });

  test('blocks the import while a required field has no column', async () => {
    const { context, library } = await createLibraryWith({
      fields: { Name: { required: true }, Size: 'number' },
    });

    await expect(importCsvInto(context, library.id, 'Size\n3')).rejects.toThrow('Choose a column for Name');
  });

  test('blocks the import while a date field’s column is ambiguous', async () => {
    const { context, library } = await createLibraryWith({ fields: { Day: 'date' } });

    await expect(importCsvInto(context, library.id, 'Day\n03/04/2026')).rejects.toThrow('question about Day');
  });

  test.each([
    [true, 2],
    [false, 3],
  ])('with skipsDuplicates=%s holds %d records afterwards', async (skipsDuplicates, expectedCount) => {
    const { context, library } = await createLibraryWith({
      fields: { Name: 'text', Size: 'number' },
      records: [{ Name: 'Box', Size: 3 }],
    });

    const { records } = await importCsvInto(context, library.id, 'Name,Size\nBox,3.0\nBox,4', {
      skipsDuplicates,
    });

    expect(records).toHaveLength(expectedCount);
  });

  test('recognizes a duplicate whose secret the file leaves out', async () => {
    const { context, library } = await createLibraryWith({
      fields: { Name: 'text', Code: 'secret' },
      records: [{ Name: 'Bank', Code: '1234' }],
    });

    expect((await importCsvInto(context, library.id, 'Name\nBank')).plan.duplicateCount).toBe(1);
  });

  test('is unchanged when a later batch fails', async () => {
    const { context, library } = await createLibraryWith({ records: [{ Name: 'Kept' }] });
    const plan = await planCsv(context, await previewCsv(context, LARGE_CSV, library.id));
    const failNextInsert = (fraction: number) =>
      fraction > 0 && context.platform.faults.failMatching(/INSERT INTO records/);

    await expect(importRecords(context, library.id, plan, { onProgress: failNextInsert })).rejects.toBe(
      DISK_FULL_ERROR,
    );
    expect(await listImportedValues(context, library.id)).toEqual([{ Name: 'Kept' }]);
  });

  test('rejects a plan that was made for other fields', async () => {
    const { context, library } = await createLibraryWith({});
    const otherLibrary = await createTestLibrary(context);
    const plan = await planCsv(context, await previewCsv(context, 'Name\nBox', otherLibrary.id));

    await expect(importRecords(context, library.id, plan)).rejects.toThrow('fields have changed');
  });

  test('is not previewed while locked', async () => {
    const { context, library } = await createLibraryWith({ password: 'abcd' });

    await expect(previewCsv(context, 'Name\nBox', library.id)).rejects.toThrow(LibraryLockedError);
  });

  test('is not written after a relock', async () => {
    const { context, library } = await createLibraryWith({});
    const plan = await planCsv(context, await previewCsv(context, 'Name\nBox', library.id));
    await setPassword(context, library.id, 'abcd');
    lockLibrary(context, library.id);

    await expect(importRecords(context, library.id, plan)).rejects.toThrow(LibraryLockedError);
  });
});

test('stops reading a file when the task is cancelled', async () => {
  const context = await createTestContext();
  const document = context.platform.documentPicker.setDocument('items.csv', LARGE_CSV);

  await expect(createImportPreview(context, document, null, createCancellingControl())).rejects.toThrow(
    TaskCancelledError,
  );
});

test('yields to the event loop while a slow device reads a file', async () => {
  const context = await createTestContext();
  const { clock } = context.platform;
  let monotonicMs = 0;
  jest.spyOn(clock, 'getMonotonicTimeMs').mockImplementation(() => (monotonicMs += 50));
  const yieldSpy = jest.spyOn(clock, 'yieldToEventLoop');

  await previewCsv(context, LARGE_CSV);

  expect(yieldSpy).toHaveBeenCalled();
});

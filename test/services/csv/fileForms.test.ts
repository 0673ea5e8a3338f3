import { UserFacingError } from '@/domain/errors';
import { changeHeaderRow, createImportPreview } from '@/services/csv/importPreview';

import { createTestContext } from '../../support/builders';
import { buildWideCsv, importCsv, planCsv, previewCsv } from '../../support/csvFiles';

const CLEAN_LINES = ['Date,Weight,Note', '2026-03-14,1080.5,"Tired, slow"', '2026-03-15,93.25,'];
const CLEAN_CSV = CLEAN_LINES.join('\n');
const CLEAN_RECORDS = [
  { Date: '2026-03-14', Weight: 1080.5, Note: 'Tired, slow' },
  { Date: '2026-03-15', Weight: 93.25 },
];

function replaceDates(firstDate: string, secondDate: string) {
  return CLEAN_CSV.replace('2026-03-14', firstDate).replace('2026-03-15', secondDate);
}

async function getRefusal(contents: Parameters<typeof previewCsv>[1]) {
  const error: unknown = await previewCsv(await createTestContext(), contents).catch(
    (reason: unknown) => reason,
  );
  expect(error).toBeInstanceOf(UserFacingError);
  return (error as Error).message;
}

test.each(
  Object.entries({
    commas: CLEAN_CSV,
    semicolons: 'Date;Weight;Note\n2026-03-14;1080.5;Tired, slow\n2026-03-15;93.25;',
    tabs: 'Date\tWeight\tNote\n2026-03-14\t1080.5\tTired, slow\n2026-03-15\t93.25\t',
    'a BOM': `\ufeff${CLEAN_CSV}`,
    'CRLF line ends': `${CLEAN_LINES.join('\r\n')}\r\n`,
    'CR line ends': CLEAN_LINES.join('\r'),
    'mixed line ends': `${CLEAN_LINES[0]}\r\n${CLEAN_LINES[1]}\r${CLEAN_LINES[2]}\n`,
    'a sep= line': `\ufeffsep=,\r\n${CLEAN_CSV}`,
    'title rows': `Weight log\nExported:,2026-03-16\n\n${CLEAN_CSV}`,
    'padded title rows': `Weight log,,\n,,\n${CLEAN_CSV}`,
    'empty rows': `\n${CLEAN_LINES.join('\n\n,,\n  \n')}\n\n`,
    'trailing separators': CLEAN_LINES.map((line) => `${line},,`).join('\n'),
    'trailing separators on data rows only': CLEAN_CSV.replace('slow"', 'slow",,'),
    'spaces around cells':
      ' Date , Weight , Note \n 2026-03-14 , 1080.5 , "Tired, slow" \n2026-03-15 , 93.25, ',
    'a short row': CLEAN_CSV.slice(0, -1),
    'decimal commas': 'Log, 2026\nDate;Weight;Note\n2026-03-14;1.080,5;Tired, slow\n2026-03-15;93,25;',
    'thousands separators': CLEAN_CSV.replace('1080.5', '"1,080.5"'),
    'day-first dates': replaceDates('14/03/2026', '15/03/2026'),
    'month-first dates': replaceDates('3/14/2026', '3/15/2026'),
    'dotted dates': replaceDates('14.03.2026', '15.03.2026'),
    'month-name dates': replaceDates('14 Mar 2026', '"March 15, 2026"'),
    'midnight times': replaceDates('2026-03-14 00:00:00', '2026-03-15 00:00:00'),
  }),
)('reads a file with %s like the clean file', async (_form, csv) => {
  const { records, plan } = await importCsv(csv);

  expect({ records, problems: plan.problems }).toEqual({ records: CLEAN_RECORDS, problems: [] });
});

test('keeps quotes and line breaks inside cells', async () => {
  const { records } = await importCsv('Note,Size\r\n"a ""b""\r\n\r\nc\rd",5" nail\r\n');

  expect(records).toEqual([{ Note: 'a "b"\r\n\r\nc\rd', Size: '5" nail' }]);
});

test.each(['\r\n', '\n'])(
  'keeps cells with %j and multi-byte characters across slice boundaries',
  async (lineEnd) => {
    const notes = Array.from(
      { length: 600 },
      (_item, index) => `${index}${`${lineEnd}猫"quoted",`.repeat(30)}end`,
    );
    const csv = ['Note,Kind', ...notes.map((note) => `"${note.replaceAll('"', '""')}",a`)].join('\r\n');

    const { records } = await importCsv(csv);

    expect(records.map((record) => record.Note)).toEqual(notes);
  },
);

test('does not split a single column at decimal commas', async () => {
  const { records } = await importCsv('Weight\n93,5\n94,1');

  expect(records).toEqual([{ Weight: 93.5 }, { Weight: 94.1 }]);
});

test('prefers the header’s delimiter to one inside every value', async () => {
  const { records } = await importCsv('Name,Tags\nA,x;y;z\nB,x;y;w');

  expect(records[0]).toEqual({ Name: 'A', Tags: 'x;y;z' });
});

describe('headers', () => {
  test('gives empty, repeated and over-long headers valid labels', async () => {
    const longHeader = 'x'.repeat(45);

    const { types } = await importCsv(`,Tag,tag,${longHeader},${longHeader}\na,b,c,d,e`);

    expect(Object.keys(types)).toEqual(['Column 1', 'Tag', 'tag 2', 'x'.repeat(40), `${'x'.repeat(38)} 2`]);
  });

  test('imports the first row of a file without a header', async () => {
    const { records } = await importCsv('2026-03-14,80\n2026-03-15,81');

    expect(records[0]).toEqual({ 'Column 1': '2026-03-14', 'Column 2': 80 });
  });

  test('uses the header row that the user chooses', async () => {
    const context = await createTestContext();
    const preview = await previewCsv(context, 'Group A,Group B\nName,Size\nBox,3');

    const { table } = await changeHeaderRow(context, preview, 1);

    expect(table.columns.map((column) => column.label)).toEqual(['Name', 'Size']);
  });

  test('never uses a secret as a label when a data row is chosen as the header', async () => {
    const context = await createTestContext();
    const preview = await previewCsv(context, 'Name,Password\nBank,hunter2\nMail,other');

    const { table } = await changeHeaderRow(context, preview, 1);

    expect(table.columns.map((column) => column.label)).toEqual(['Bank', 'Password']);
  });

  test('creates the fields of a file that has only a header', async () => {
    const { types } = await importCsv('Name,Size\n');

    expect(types).toEqual({ Name: 'text', Size: 'text' });
  });

  test('blocks the import while more than 50 columns are included', async () => {
    await expect(importCsv(buildWideCsv(52))).rejects.toThrow('Untick 2 more columns');
  });

  test('does not count empty columns towards the field limit', async () => {
    const context = await createTestContext();
    const preview = await previewCsv(context, buildWideCsv(50).replace('\n', ',Unused\n'));

    expect((await planCsv(context, preview)).blockingMessage).toBeNull();
  });
});

describe('refusals', () => {
  test.each([
    ['Latin-1', Buffer.from('Name\nCafé\n', 'latin1')],
    ['UTF-16 with a BOM', Buffer.from('\ufeffName\nBox', 'utf16le')],
    ['UTF-16 without a BOM', Buffer.from('Name\nBox', 'utf16le')],
    ['a truncated character', Buffer.from('Name\n猫').subarray(0, -1)],
  ])('explains how to save %s as CSV UTF-8', async (_form, bytes) => {
    expect(await getRefusal(new Uint8Array(bytes))).toContain('“CSV UTF-8”');
  });

  test.each(['', '\ufeff', ' \n,,\n'])('refuses the empty file %j', async (csv) => {
    expect(await getRefusal(csv)).toContain('It is empty');
  });

  test('names the line of a quote that is never closed', async () => {
    expect(await getRefusal('Name,Note\nA,"one\ntwo"\nB,"open\nC,x')).toContain(
      'Line 4 has a quotation mark',
    );
  });

  test('names the column limit', async () => {
    expect(await getRefusal(buildWideCsv(1001))).toContain('up to 1,000');
  });

  test('names the row limit', async () => {
    expect(await getRefusal('a\n'.repeat(1_000_002))).toContain('up to 1,000,000 rows');
  });

  test('refuses a document over 100 MB before copying it', async () => {
    const document = { name: 'big.csv', byteCount: 100_000_001, copyTo: jest.fn() };

    await expect(createImportPreview(await createTestContext(), document, null)).rejects.toThrow('100 MB');
    expect(document.copyTo).not.toHaveBeenCalled();
  });

  test('refuses a document of unreported size once its copy exceeds 100 MB', async () => {
    const context = await createTestContext();
    const document = context.platform.documentPicker.setDocument('big.csv', new Uint8Array(100_000_001));

    await expect(createImportPreview(context, { ...document, byteCount: null }, null)).rejects.toThrow(
      '100 MB',
    );
  });
});

test.each(['Name,Password\nBank,hunter2', 'Name\n"open'])(
  'deletes the copy of %j after reading it',
  async (csv) => {
    const context = await createTestContext();

    await Promise.allSettled([previewCsv(context, csv)]);

    expect(context.platform.files.contents.size).toBe(0);
  },
);

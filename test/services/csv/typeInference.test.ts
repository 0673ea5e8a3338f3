import { buildQuestion } from '@/domain/csv/previewText';
import { combineDayAndTime } from '@/domain/values/dates';

import { buildColumnCsv, importCsv } from '../../support/csvFiles';

function repeatCells(cells: string[], repeatCount: number) {
  return Array.from({ length: repeatCount }, () => cells).flat();
}

function listOptionNames(optionCount: number) {
  return Array.from({ length: optionCount }, (_item, index) => `Option ${index}`);
}

async function importColumn(header: string, cells: string[], choices?: Parameters<typeof importCsv>[1]) {
  const { types, records, plan } = await importCsv(buildColumnCsv(header, cells), choices);
  return { type: types[header], values: records.map((record) => record[header]), plan };
}

test.each([
  ['secret', 'login_password', ['1234']],
  ['secret', 'PIN', ['0042']],
  ['secret', 'cardNumber', ['4111111111111111']],
  ['secret', 'One-time code', ['JBSWY3DP']],
  ['secret', 'OTPAuth', ['otpauth://totp/a']],
  ['date', 'Password changed', ['2026-03-14']],
  ['text', 'Shipping', ['Pinned']],
  ['rating', 'My Rating', ['1', '5.0']],
  ['number', 'Rating', ['4', '2.5']],
  ['number', 'Floor', ['1', '5']],
  ['checkbox', 'Done', ['Yes', 'no', '']],
  ['checkbox', 'Done', ['1', '0']],
  ['number', 'Quantity', ['1', '1', '0']],
  ['dateTime', 'When', ['2026-03-14', '2026-03-14 08:00']],
  ['text', 'When', ['2025-02-28', '2025-02-29']],
  ['text', 'When', repeatCells(['30 May', '29 May'], 3)],
  ['number', 'Amount', ['-4.5', '0', '80.30000000000001']],
  ['text', 'Amount', ['4.5', 'n/a']],
  ['text', 'Receipt', repeatCells(['00417', '502'], 3)],
  ['text', 'Reference', ['9780756404734']],
  ['text', 'Zip', ['98000']],
  ['url', 'Source', ['https://example.com', 'www.example.org']],
  ['url', 'Website', ['example.com']],
  ['text', 'File', ['notes.txt']],
  ['email', 'Contact', ['a@example.com']],
  ['text', 'E-mail', ['a@example.com ::: b@example.org']],
  ['phone', 'Contact', ['+4915112345678', '(425) 555-0104']],
  ['phone', 'Mobile', ['5550143', '202 555 014']],
  ['number', 'Phone bill', ['45.50']],
  ['singleChoice', 'Kind', repeatCells(listOptionNames(20), 3)],
  ['text', 'Kind', repeatCells(listOptionNames(21), 3)],
  ['text', 'Kind', repeatCells(['Thai', 'Greek'], 2)],
  ['singleChoice', 'City', repeatCells(['Portland, OR', 'Salem, OR'], 3)],
  ['multiChoice', 'Tags', repeatCells(['work, home', 'work'], 3)],
  ['multiChoice', 'Tags', ['work | nap', 'nap | work']],
  ['longText', 'Note', ['one\ntwo']],
  ['longText', 'Note', ['word '.repeat(30)]],
])('infers %s for the header "%s" (case %#)', async (expectedType, header, cells) => {
  expect((await importColumn(header, cells)).type).toBe(expectedType);
});

test('reads the whole column before choosing a type', async () => {
  const numbers = Array.from({ length: 2000 }, (_item, index) => String(index));

  expect((await importColumn('Amount', [...numbers, 'unknown'])).type).toBe('text');
});

test('keeps every value of a column with too many distinct cells to deduplicate', async () => {
  const numbers = Array.from({ length: 11_000 }, (_item, index) => index % 10_700);

  expect((await importColumn('Amount', numbers.map(String))).values).toEqual(numbers);
});

test('unwraps ="…" and keeps its digits as text', async () => {
  expect((await importColumn('Code', ['="12345"', '="678"'])).values).toEqual(['12345', '678']);
});

test('keeps secrets byte for byte', async () => {
  const secrets = [' spaced ', "'=quoted", '="0042"', 'a\r\nb', '007'];

  expect((await importColumn('Password', secrets)).values).toEqual(secrets);
});

test('reads a time without an offset in the device time zone', async () => {
  const { values } = await importColumn('When', ['14/03/2026 6:50 pm']);

  expect(values).toEqual([combineDayAndTime('2026-03-14', '18:50:00')]);
});

test('moves a title column first', async () => {
  const { types } = await importCsv('Book Id,Author,Title\n7,Austen,Emma');

  expect(Object.keys(types)).toEqual(['Title', 'Book Id', 'Author']);
});

test('leaves out empty columns', async () => {
  const { types } = await importCsv('Name,Unused,Size\nBox,,3');

  expect(Object.keys(types)).toEqual(['Name', 'Size']);
});

describe('ambiguous columns', () => {
  test.each([
    [['03/04/2026', '13/04/2026'], '2026-04-03'],
    [['03/04/2026', '03/14/2026'], '2026-03-04'],
    [['1,234', '93,5'], 1.234],
    [['1,234', '2,500.75'], 1234],
    [['1.234', '1.234.567'], 1234],
  ])('settles %j from the other values', async (cells, expectedValue) => {
    expect((await importColumn('Value', cells)).values[0]).toBe(expectedValue);
  });

  test.each(['03/04/2026', '1,234', '1.234'])('keeps %s as text until the user answers', async (cell) => {
    expect(await importColumn('Value', [cell, cell, cell])).toMatchObject({
      type: 'text',
      values: [cell, cell, cell],
    });
  });

  test.each([
    ['03/04/2026', 'dayFirst', '2026-04-03'],
    ['03/04/2026', 'monthFirst', '2026-03-04'],
    ['1,234', '.', 1234],
    ['1,234', ',', 1.234],
  ] as const)('reads %s with the answer %s', async (cell, convention, expectedValue) => {
    const { values } = await importColumn('Value', [cell], { columns: { Value: { convention } } });

    expect(values).toEqual([expectedValue]);
  });

  test.each([
    ['03/04/2026', ['3 April', '4 March']],
    ['12,345', ['12345', 'Between 12 and 13']],
  ])('offers both readings of %s', async (cell, expectedLabels) => {
    const { plan } = await importColumn('Value', [cell]);

    const { answers } = buildQuestion(plan.columns[0]!.ambiguity!);

    expect(answers.map((answer) => answer.label)).toEqual(expectedLabels);
  });
});

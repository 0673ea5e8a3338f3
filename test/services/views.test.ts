import { LibraryLockedError } from '@/domain/errors';
import { ALL_RECORDS } from '@/domain/filters';
import { countRecordsInMonth, listRecordKeysOnDay } from '@/services/calendar';
import { getGraphSeries } from '@/services/graph';
import { summarizeRecords } from '@/services/summary';

import { createTestContext, createTestLibrary, type LabelledValues } from '../support/builders';

const MARCH = { year: 2025, month: 3 };
const DEFAULT_QUERY = { ...ALL_RECORDS, sortFieldId: null, sortDir: 'asc' } as const;

async function createExpenses(records: LabelledValues[], password?: string) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: {
      Name: 'text',
      Paid: 'dateTime',
      Amount: 'number',
      Tags: { type: 'multiChoice', options: ['Food', 'Travel', 'Work'] },
    },
    records,
    password,
  });
  return { context, libraryId: library.id };
}

test('the calendar counts a date-time on its recorded day', async () => {
  const { context, libraryId } = await createExpenses([
    { Paid: '2025-03-01T00:30:00+09:00' },
    { Paid: '2025-03-31T23:30:00-08:00' },
    { Paid: '2025-04-01T00:30:00+09:00' },
  ]);

  const counts = await countRecordsInMonth(context, libraryId, ALL_RECORDS, MARCH);

  expect(counts).toEqual({ '2025-03-01': 1, '2025-03-31': 1 });
});

test('the records of a day are limited by the search', async () => {
  const { context, libraryId } = await createExpenses([
    { Name: 'Train', Paid: '2025-03-01T08:00:00+00:00' },
    { Name: 'Lunch', Paid: '2025-03-01T12:00:00+00:00' },
    { Name: 'Train', Paid: '2025-03-02T08:00:00+00:00' },
  ]);

  const keys = await listRecordKeysOnDay(
    context,
    libraryId,
    { ...DEFAULT_QUERY, searchText: 'train' },
    '2025-03-01',
  );

  expect(keys).toHaveLength(1);
});

test('the graph series is limited by the search', async () => {
  const { context, libraryId } = await createExpenses([
    { Name: 'Train', Paid: '2025-03-01T08:00:00+00:00', Amount: 12 },
    { Name: 'Lunch', Paid: '2025-03-01T12:00:00+00:00', Amount: 7 },
  ]);

  const series = await getGraphSeries(context, libraryId, { filters: [], searchText: 'lunch' });

  expect([...series.values]).toEqual([7]);
});

test('the summary averages only the records that have a value', async () => {
  const { context, libraryId } = await createExpenses([{ Amount: 0 }, { Amount: 10 }, { Name: 'Unpriced' }]);

  const { fieldSummaries } = await summarizeRecords(context, libraryId, ALL_RECORDS);

  expect(fieldSummaries[0]).toMatchObject({ statistics: { count: 2, average: 5 } });
});

test('the summary counts every option of a multi-choice field, the most frequent first', async () => {
  const { context, libraryId } = await createExpenses([
    { Tags: ['Food', 'Work'] },
    { Tags: ['Work'] },
    { Amount: 1 },
  ]);

  const { fieldSummaries } = await summarizeRecords(context, libraryId, ALL_RECORDS);

  expect(fieldSummaries[1]).toMatchObject({
    emptyCount: 1,
    optionCounts: [
      { option: 'Work', count: 2 },
      { option: 'Food', count: 1 },
      { option: 'Travel', count: 0 },
    ],
  });
});

test('the summary covers 50 number fields in field order', async () => {
  const context = await createTestContext();
  const numbers = [...Array(50).keys()];
  const library = await createTestLibrary(context, {
    fields: Object.fromEntries(numbers.map((number) => [`Field ${number}`, 'number'])),
    records: [Object.fromEntries(numbers.map((number) => [`Field ${number}`, number]))],
  });

  const { fieldSummaries } = await summarizeRecords(context, library.id, ALL_RECORDS);

  expect(fieldSummaries).toMatchObject(numbers.map((sum) => ({ statistics: { sum } })));
});

test('the calendar, graph and summary reject a locked library', async () => {
  const { context, libraryId } = await createExpenses([{ Amount: 1 }], 'abcd');

  const outcomes = await Promise.allSettled([
    countRecordsInMonth(context, libraryId, ALL_RECORDS, MARCH),
    listRecordKeysOnDay(context, libraryId, DEFAULT_QUERY, '2025-03-01'),
    getGraphSeries(context, libraryId, ALL_RECORDS),
    summarizeRecords(context, libraryId, ALL_RECORDS),
  ]);

  expect(outcomes).toEqual(Array(4).fill({ status: 'rejected', reason: expect.any(LibraryLockedError) }));
});

import fc from 'fast-check';

import { ALL_RECORDS } from '@/domain/filters';
import { MIN_INDEXED_RECORD_COUNT } from '@/repositories/fieldIndexes';
import { readLibrary, writeLibrary } from '@/services/access';
import { deleteRecords } from '@/services/deletedRecords';
import { deleteLibrary } from '@/services/libraries';
import { listRecordKeys } from '@/services/recordQueries';
import type { Field } from '@/types/field';
import type { RecordValues } from '@/types/record';
import type { RecordQuery, SortDirection } from '@/types/viewState';

import { ALL_TYPE_FIELDS } from '../support/allFieldTypes';
import { createValuesArbitrary } from '../support/arbitraries';
import {
  createTestContext,
  createTestLibrary,
  listRecords,
  saveTestRecord,
  type TestContext,
  type TestLibrary,
} from '../support/builders';
import { getPropertyOptions } from '../support/propertyOptions';
import { runReferenceQuery } from '../support/referenceQuery';

const RECORD_COUNT = MIN_INDEXED_RECORD_COUNT;

/** Inserts one record for each item of `valuesList`, and returns them newest first. */
async function insertRecords(context: TestContext, library: TestLibrary, valuesList: RecordValues[]) {
  const records = valuesList.map((values, index) => {
    const createdAt = new Date(Math.floor(index / 2)).toISOString();
    return { id: `record-${index}`, libraryId: library.id, values, createdAt, updatedAt: createdAt };
  });
  await writeLibrary(context, library.id, (tables, stored) => tables.records.save(stored, records));
  return records.reverse();
}

/** Every record is dated 1 March 2026. */
async function createDatedLibrary(recordCount = RECORD_COUNT) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Date: 'date', Name: 'text' } });
  const dateField = library.getField('Date');
  await insertRecords(context, library, Array(recordCount).fill({ [dateField.id]: '2026-03-01' }));
  const countByDay = () =>
    readLibrary(context, library.id, (tables, stored) =>
      tables.recordQueries.countByDay(stored, ALL_RECORDS, dateField, ['2026-03-01', '2026-03-31']),
    );
  return { context, library, dateField, countByDay };
}

function buildSortQuery(field: Field, sortDir: SortDirection = 'asc'): RecordQuery {
  return { ...ALL_RECORDS, sortFieldId: field.id, sortDir };
}

function waitForQueuedOperations(context: TestContext) {
  return context.repository.read(() => Promise.resolve());
}

async function listFieldIndexes(context: TestContext) {
  await waitForQueuedOperations(context);
  const [{ database }] = context.platform.database.databases.values();
  return database
    .all(`SELECT name FROM sqlite_schema WHERE name GLOB 'records_by_*_*' ORDER BY name`)
    .map((row) => row.name);
}

test('sorts an indexed library like the reference query, for every field type and direction', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: ALL_TYPE_FIELDS });
  const samples = fc.sample(createValuesArbitrary(library.fields), {
    ...getPropertyOptions(1),
    numRuns: RECORD_COUNT,
  });
  const records = await insertRecords(
    context,
    library,
    samples.map((sample) =>
      Object.fromEntries(
        library.fields.flatMap(({ id, label }) => (sample[label] === undefined ? [] : [[id, sample[label]]])),
      ),
    ),
  );

  for (const field of library.fields) {
    for (const query of [buildSortQuery(field, 'asc'), buildSortQuery(field, 'desc')]) {
      // The first query builds the index.
      await listRecordKeys(context, library.id, query);
      const actualRecords = await listRecords(context, library.id, query);
      const expectedRecords = runReferenceQuery(library.fields, records, query, 'en-GB');
      expect(actualRecords.map(({ id }) => id)).toEqual(expectedRecords.map(({ id }) => id));
    }
  }
}, 60_000);

test('creates no index for a small library', async () => {
  const { context, countByDay } = await createDatedLibrary(RECORD_COUNT - 1);

  await countByDay();

  expect(await listFieldIndexes(context)).toEqual([]);
});

test('creates an index only on first use', async () => {
  const { context, countByDay } = await createDatedLibrary();
  const statements: string[] = [];
  context.platform.faults.intercept(({ description }) => void statements.push(description));

  await countByDay();
  await countByDay();

  expect(statements.filter((sql) => sql.includes('CREATE INDEX'))).toHaveLength(1);
});

test('returns the first result before its index is built', async () => {
  const { context, countByDay } = await createDatedLibrary();
  context.platform.faults.intercept(({ description }) =>
    description.includes('CREATE INDEX') ? new Promise(() => undefined) : undefined,
  );

  expect(await countByDay()).toEqual({ '2026-03-01': RECORD_COUNT });
});

test('builds no index for a library that is deleted before the build starts', async () => {
  const { context, library, countByDay } = await createDatedLibrary();

  await Promise.all([countByDay(), deleteLibrary(context, library.id)]);

  expect(await listFieldIndexes(context)).toEqual([]);
});

test('keeps one sort index when the sort field changes', async () => {
  const { context, library } = await createDatedLibrary();

  for (const field of library.fields) await listRecordKeys(context, library.id, buildSortQuery(field));

  expect(await listFieldIndexes(context)).toEqual(['records_by_sort_1']);
});

test('counts a record that is saved after the index was created', async () => {
  const { context, library, countByDay } = await createDatedLibrary();
  await countByDay();

  await saveTestRecord(context, library, { Date: '2026-03-02' });

  expect(await countByDay()).toEqual({ '2026-03-01': RECORD_COUNT, '2026-03-02': 1 });
});

test('omits a soft-deleted record from an indexed count', async () => {
  const { context, library, dateField, countByDay } = await createDatedLibrary();
  const [firstKey] = await listRecordKeys(context, library.id, buildSortQuery(dateField));
  await countByDay();

  await deleteRecords(context, library.id, [firstKey]);

  expect(await countByDay()).toEqual({ '2026-03-01': RECORD_COUNT - 1 });
});

test('applies the other filters to the records of one indexed day', async () => {
  const { context, library, dateField, countByDay } = await createDatedLibrary();
  await countByDay();
  const record = await saveTestRecord(context, library, { Date: '2026-03-02', Name: 'Walk' });
  await saveTestRecord(context, library, { Date: '2026-03-02', Name: 'Swim' });
  await saveTestRecord(context, library, { Date: '2026-03-03', Name: 'Walk' });

  const records = await listRecords(context, library.id, {
    filters: [{ fieldId: dateField.id, op: 'equals', value: '2026-03-02' }],
    searchText: 'walk',
  });

  expect(records.map(({ id }) => id)).toEqual([record.id]);
});

test('scans the library when CREATE INDEX fails', async () => {
  const { context, countByDay } = await createDatedLibrary();
  context.platform.faults.failMatching(/CREATE INDEX/);
  await countByDay();

  expect(await countByDay()).toEqual({ '2026-03-01': RECORD_COUNT });
});

test('builds an index that a transaction needs after its commit', async () => {
  const { context, library, dateField } = await createDatedLibrary();
  const statements: string[] = [];
  context.platform.faults.intercept(({ description }) => void statements.push(description));

  await writeLibrary(context, library.id, (tables, stored) =>
    tables.recordQueries.listKeys(stored, buildSortQuery(dateField), 'en-GB'),
  );
  await waitForQueuedOperations(context);

  expect(statements.flatMap((sql) => sql.match(/COMMIT|CREATE INDEX/) ?? [])).toEqual([
    'COMMIT',
    'CREATE INDEX',
  ]);
});

test('drops the indexes when the fields are replaced', async () => {
  const { context, library, countByDay } = await createDatedLibrary();
  await countByDay();

  await writeLibrary(context, library.id, (tables) =>
    tables.libraries.save(library.library, [library.getField('Name')]),
  );

  expect(await listFieldIndexes(context)).toEqual([]);
});

test('drops the indexes with the library', async () => {
  const { context, library, countByDay } = await createDatedLibrary();
  await countByDay();

  await deleteLibrary(context, library.id);

  expect(await listFieldIndexes(context)).toEqual([]);
});

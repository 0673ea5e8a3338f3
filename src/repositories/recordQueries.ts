import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { sortKeysByText, type TextSortRow } from '@/domain/textSort';
import type { SqlConnection } from '@/platform/database';
import type { Clock } from '@/platform/system';
import { createTimeSlicer } from '@/platform/timeSlicer';
import type { Field } from '@/types/field';
import type { FieldValue, RecordKey } from '@/types/record';
import type { RecordCriteria, RecordQuery } from '@/types/viewState';

import { getDayExpression, getSortExpression, getValuePath } from './fieldExpressions';
import type { IndexProvider } from './fieldIndexes';
import { aggregateJsonLines, parseJsonLines } from './jsonLines';
import { buildRecordSource, isMatchingAllRecords } from './recordConditions';
import { queryJsonArray, queryJsonRows, type SqlFragment, type StoredLibrary } from './sql';

/** Parallel arrays: `columns[fieldIndex][rowIndex]` belongs to `keys[rowIndex]`. An empty value is null. */
export interface RecordColumns {
  keys: RecordKey[];
  columns: (FieldValue | null)[][];
}

/** Read-only queries over the records of one library that are not deleted. */
export interface RecordQueries {
  count(storedLibrary: StoredLibrary, criteria: RecordCriteria): Promise<number>;
  hasMatch(storedLibrary: StoredLibrary, criteria: RecordCriteria, recordId: string): Promise<boolean>;
  /** Empty values sort last in both directions, and ties are newest first. */
  listKeys(storedLibrary: StoredLibrary, query: RecordQuery, languageTag: string): Promise<RecordKey[]>;
  /** Returns the values of `fields` for the matching records, oldest first. */
  listColumns(
    storedLibrary: StoredLibrary,
    criteria: RecordCriteria,
    fields: readonly Field[],
  ): Promise<RecordColumns>;
  /** Counts the matching records on each recorded day from `firstDay` to `lastDay`, inclusive. */
  countByDay(
    storedLibrary: StoredLibrary,
    criteria: RecordCriteria,
    dateField: Field,
    dayRange: [firstDay: string, lastDay: string],
  ): Promise<Record<string, number>>;
}

const CREATION_INDEX = 'records_by_creation';
const NEWEST_FIRST = 'created_at DESC, key DESC';

export function createRecordQueries(
  connection: SqlConnection,
  clock: Clock,
  provideIndex: IndexProvider,
): RecordQueries {
  function provideDayIndex({ key }: StoredLibrary, dateField: Field): Promise<string | null> {
    return provideIndex({ libraryKey: key, role: 'day', columns: getDayExpression(dateField) });
  }

  /**
   * An index pays only if it covers the query or narrows it to few rows: looking up every row in index order
   * decrypts the same pages repeatedly. `provideCoveringIndex` is called when the criteria match all records.
   */
  async function selectSource(
    storedLibrary: StoredLibrary,
    criteria: RecordCriteria,
    provideCoveringIndex: () => Promise<string | null> | string | null,
  ): Promise<SqlFragment> {
    if (isMatchingAllRecords(storedLibrary, criteria)) {
      return buildRecordSource(storedLibrary, criteria, await provideCoveringIndex());
    }
    const calendarField = findField(storedLibrary.fields, storedLibrary.library.calendarFieldId);
    const isOneDay =
      calendarField &&
      criteria.filters.some(({ fieldId, op }) => fieldId === calendarField.id && op === 'equals');
    const indexName = isOneDay ? await provideDayIndex(storedLibrary, calendarField) : null;
    return buildRecordSource(storedLibrary, criteria, indexName);
  }

  async function listKeysNewestFirst(storedLibrary: StoredLibrary, query: RecordQuery): Promise<RecordKey[]> {
    const source = await selectSource(storedLibrary, query, () => CREATION_INDEX);
    return queryJsonArray(
      connection,
      `SELECT json_group_array(key) AS json FROM (SELECT key ${source.sql} ORDER BY ${NEWEST_FIRST})`,
      source.parameters,
    );
  }

  async function listKeysByField(
    storedLibrary: StoredLibrary,
    query: RecordQuery,
    sortField: Field,
    languageTag: string,
  ): Promise<RecordKey[]> {
    const sortKey = getSortExpression(sortField);
    const direction = query.sortDir === 'asc' ? 'ASC' : 'DESC';
    const columns = `${sortKey.sql} ${direction}, ${NEWEST_FIRST}`;
    const source = await selectSource(storedLibrary, query, () =>
      sortKey.parameters.length === 0
        ? provideIndex({ libraryKey: storedLibrary.key, role: 'sort', columns })
        : null,
    );
    const orderedRows = `(
      SELECT key, created_at, ${sortKey.sql} AS sort_key ${source.sql}
      ORDER BY sort_key ${direction} NULLS LAST, ${NEWEST_FIRST})`;
    const parameters = [...sortKey.parameters, ...source.parameters];
    if (FIELD_TYPE_DEFINITIONS[sortField.type].comparison !== 'text') {
      return queryJsonArray(
        connection,
        `SELECT json_group_array(key) AS json FROM ${orderedRows}`,
        parameters,
      );
    }

    // SQLite has no locale collation. Its ASCII order leaves few corrections for the collator.
    const [row] = await connection.query<{ textRows: string | null; emptyKeys: string | null }>(
      `SELECT
         ${aggregateJsonLines('iif(sort_key IS NULL, NULL, json_array(key, sort_key, created_at))')} AS textRows,
         ${aggregateJsonLines('iif(sort_key IS NULL, key, NULL)')} AS emptyKeys
       FROM ${orderedRows}`,
      parameters,
    );
    const yieldIfDue = createTimeSlicer(clock);
    const textRows = await parseJsonLines<TextSortRow>(row?.textRows, yieldIfDue);
    const textKeys = await sortKeysByText(textRows, query.sortDir, languageTag, yieldIfDue);
    return textKeys.concat(await parseJsonLines<RecordKey>(row?.emptyKeys, yieldIfDue));
  }

  return {
    async count(storedLibrary, criteria) {
      const source = await selectSource(storedLibrary, criteria, () => CREATION_INDEX);
      const [row] = await connection.query<{ count: number }>(
        `SELECT count(*) AS count ${source.sql}`,
        source.parameters,
      );
      return row?.count ?? 0;
    },

    async hasMatch(storedLibrary, criteria, recordId) {
      const source = buildRecordSource(storedLibrary, criteria, null);
      const rows = await connection.query(`SELECT 1 ${source.sql} AND id = ?`, [
        ...source.parameters,
        recordId,
      ]);
      return rows.length > 0;
    },

    listKeys(storedLibrary, query, languageTag) {
      const sortField = findField(storedLibrary.fields, query.sortFieldId);
      return sortField
        ? listKeysByField(storedLibrary, query, sortField, languageTag)
        : listKeysNewestFirst(storedLibrary, query);
    },

    async listColumns(storedLibrary, criteria, fields) {
      const source = await selectSource(storedLibrary, criteria, () => null);
      const selections = fields.map(
        (field, index) => `, field_values -> ${getValuePath(field)} AS value${index}`,
      );
      const aggregates = fields.map(
        (_field, index) => `, ${aggregateJsonLines(`ifnull(value${index}, 'null')`)} AS column${index}`,
      );
      const [row] = await connection.query<Record<string, string | null>>(
        `SELECT ${aggregateJsonLines('key')} AS keys ${aggregates.join('')}
         FROM (SELECT key ${selections.join('')} ${source.sql} ORDER BY created_at, key)`,
        source.parameters,
      );
      const yieldIfDue = createTimeSlicer(clock);
      const columns: RecordColumns['columns'] = [];
      for (const index of fields.keys())
        columns.push(await parseJsonLines(row?.[`column${index}`], yieldIfDue));
      return { keys: await parseJsonLines(row?.keys, yieldIfDue), columns };
    },

    async countByDay(storedLibrary, criteria, dateField, dayRange) {
      const source = buildRecordSource(
        storedLibrary,
        criteria,
        await provideDayIndex(storedLibrary, dateField),
      );
      const [counts] = await queryJsonRows<Record<string, number>>(
        connection,
        `SELECT json_group_object(day, count) AS json FROM (
           SELECT ${getDayExpression(dateField)} AS day, count(*) AS count
           ${source.sql} AND day BETWEEN ? AND ? GROUP BY day)`,
        [...source.parameters, ...dayRange],
      );
      return counts ?? {};
    },
  };
}

import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { sortKeysByText } from '@/domain/textSort';
import type { SqlConnection } from '@/platform/database';
import type { Field } from '@/types/field';
import type { FieldValue, RecordKey } from '@/types/record';
import type { RecordCriteria, RecordQuery } from '@/types/viewState';

import { getDayExpression, getSortExpression, getValuePath } from './fieldExpressions';
import { buildRecordCondition } from './recordConditions';
import { queryJsonArray, queryJsonRows, type StoredLibrary } from './sql';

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

const NEWEST_FIRST = 'created_at DESC, records.key DESC';

export function createRecordQueries(connection: SqlConnection): RecordQueries {
  async function listColumns(
    storedLibrary: StoredLibrary,
    criteria: RecordCriteria,
    fields: readonly Field[],
  ): Promise<RecordColumns> {
    const condition = buildRecordCondition(storedLibrary, criteria);
    const selections = fields.map(
      (field, index) => `, field_values -> ${getValuePath(field)} AS value${index}`,
    );
    const aggregates = fields.map((_field, index) => `json_group_array(json(value${index}))`);
    const [result] = await queryJsonRows<RecordColumns>(
      connection,
      `SELECT json_object('keys', json_group_array(key), 'columns', json_array(${aggregates.join(', ')})) AS json
       FROM (SELECT key ${selections.join('')} FROM records WHERE ${condition.sql} ORDER BY created_at, key)`,
      condition.parameters,
    );
    return result ?? { keys: [], columns: [] };
  }

  return {
    listColumns,

    async count(storedLibrary, criteria) {
      const condition = buildRecordCondition(storedLibrary, criteria);
      const [row] = await connection.query<{ count: number }>(
        `SELECT count(*) AS count FROM records WHERE ${condition.sql}`,
        condition.parameters,
      );
      return row?.count ?? 0;
    },

    async hasMatch(storedLibrary, criteria, recordId) {
      const condition = buildRecordCondition(storedLibrary, criteria);
      const rows = await connection.query(`SELECT 1 FROM records WHERE id = ? AND ${condition.sql}`, [
        recordId,
        ...condition.parameters,
      ]);
      return rows.length > 0;
    },

    async listKeys(storedLibrary, query, languageTag) {
      const sortField = findField(storedLibrary.fields, query.sortFieldId);
      if (sortField && FIELD_TYPE_DEFINITIONS[sortField.type].comparison === 'text') {
        const { keys, columns } = await listColumns(storedLibrary, query, [sortField]);
        const texts = (columns[0] ?? []) as (string | null)[];
        return sortKeysByText(keys.reverse(), texts.reverse(), query.sortDir, languageTag);
      }

      const condition = buildRecordCondition(storedLibrary, query);
      const sortExpression = sortField && getSortExpression(sortField);
      const direction = query.sortDir === 'asc' ? 'ASC' : 'DESC';
      const fieldOrder = sortExpression ? `${sortExpression.sql} ${direction} NULLS LAST,` : '';
      return queryJsonArray(
        connection,
        `SELECT json_group_array(key) AS json
         FROM (SELECT key FROM records WHERE ${condition.sql} ORDER BY ${fieldOrder} ${NEWEST_FIRST})`,
        [...condition.parameters, ...(sortExpression?.parameters ?? [])],
      );
    },

    async countByDay(storedLibrary, criteria, dateField, dayRange) {
      const condition = buildRecordCondition(storedLibrary, criteria);
      const rows = await connection.query<{ day: string; count: number }>(
        `SELECT ${getDayExpression(dateField)} AS day, count(*) AS count FROM records
         WHERE ${condition.sql} AND day BETWEEN ? AND ? GROUP BY day`,
        [...condition.parameters, ...dayRange],
      );
      return Object.fromEntries(rows.map((row) => [row.day, row.count]));
    },
  };
}

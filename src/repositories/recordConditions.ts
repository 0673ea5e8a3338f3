import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { normalizeFilter } from '@/domain/filters';
import { getSearchWords } from '@/domain/text';
import type { Field } from '@/types/field';
import type { Filter, FilterBound, RecordCriteria } from '@/types/viewState';

import { getFilterExpression, getValueExpression, getValuePath } from './fieldExpressions';
import { getIndexCondition } from './fieldIndexes';
import { getRecordKeyRange, JSON_PARAMETER, type SqlFragment, type StoredLibrary } from './sql';

const COMPARISON_SYMBOLS = { equals: '=', lessThan: '<', greaterThan: '>' };

function encodeBound(field: Field, bound: FilterBound): string {
  return JSON.stringify(FIELD_TYPE_DEFINITIONS[field.type].getMatchText?.(String(bound)) ?? bound);
}

function buildFilterCondition(field: Field, filter: Filter): SqlFragment {
  const expression = getFilterExpression(field);
  switch (filter.op) {
    case 'contains':
      return {
        sql: `instr(${expression}, ${JSON_PARAMETER}) > 0`,
        parameters: [encodeBound(field, filter.value)],
      };
    case 'equals':
    case 'lessThan':
    case 'greaterThan':
      return {
        sql: `${expression} ${COMPARISON_SYMBOLS[filter.op]} ${JSON_PARAMETER}`,
        parameters: [encodeBound(field, filter.value)],
      };
    case 'between': {
      const [first, second] = filter.value;
      const bounds = first <= second ? [first, second] : [second, first];
      return {
        sql: `${expression} BETWEEN ${JSON_PARAMETER} AND ${JSON_PARAMETER}`,
        parameters: bounds.map((bound) => encodeBound(field, bound)),
      };
    }
    case 'isAnyOf': {
      const inOptions = 'IN (SELECT value FROM json_each(?))';
      return {
        sql:
          field.type === 'multiChoice'
            ? `EXISTS (SELECT 1 FROM json_each(field_values, ${getValuePath(field)}) WHERE value ${inOptions})`
            : `${expression} ${inOptions}`,
        parameters: [JSON.stringify(filter.value)],
      };
    }
    case 'isTrue':
    case 'hasPhoto':
    case 'isSet':
      return { sql: `${getValueExpression(field)} IS NOT NULL`, parameters: [] };
    case 'isFalse':
    case 'hasNoPhoto':
    case 'isEmpty':
      return { sql: `${getValueExpression(field)} IS NULL`, parameters: [] };
  }
}

function buildCriteriaConditions(fields: readonly Field[], criteria: RecordCriteria): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  for (const word of new Set(getSearchWords(criteria.searchText))) {
    conditions.push({ sql: 'instr(search_text, ?) > 0', parameters: [word] });
  }
  for (const filter of criteria.filters) {
    // A query can still name a field that a concurrent schema change has removed or retyped.
    const field = findField(fields, filter.fieldId);
    const applicableFilter = normalizeFilter(filter, field);
    if (field && applicableFilter) conditions.push(buildFilterCondition(field, applicableFilter));
  }
  return conditions;
}

export function isMatchingAllRecords({ fields }: StoredLibrary, criteria: RecordCriteria): boolean {
  return buildCriteriaConditions(fields, criteria).length === 0;
}

/**
 * Builds the FROM and WHERE clauses for a library's records that match `criteria` and are not deleted.
 * With a null `indexName` it scans the library in key order, which decrypts each page once.
 */
export function buildRecordSource(
  { key, fields }: StoredLibrary,
  criteria: RecordCriteria,
  indexName: string | null,
): SqlFragment {
  const source: SqlFragment =
    indexName === null
      ? {
          sql: 'FROM records WHERE records.key BETWEEN ? AND ? AND +deleted_at IS NULL',
          parameters: getRecordKeyRange(key),
        }
      : { sql: `FROM records INDEXED BY ${indexName} WHERE ${getIndexCondition(key)}`, parameters: [] };
  const fragments = [source, ...buildCriteriaConditions(fields, criteria)];
  return {
    sql: fragments.map((fragment) => fragment.sql).join(' AND '),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

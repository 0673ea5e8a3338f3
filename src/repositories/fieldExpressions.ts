import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { isValidId } from '@/domain/ids';
import type { Field } from '@/types/field';

import { JSON_PARAMETER, type SqlFragment } from './sql';

/** Returns the JSON path of a field as an SQL literal, since an expression index cannot match a parameter. */
export function getValuePath(field: Field): string {
  if (!isValidId(field.id)) throw new Error(`Invalid field id in library: libraryId=${field.libraryId}`);
  return `'$."${field.id}"'`;
}

export function getValueExpression(field: Field): string {
  return `(field_values ->> ${getValuePath(field)})`;
}

/** Returns the recorded day of a date or date-time field. */
export function getDayExpression(field: Field): string {
  return `substr(${getValueExpression(field)}, 1, 10)`;
}

function getMatchTextExpression(field: Field): string {
  return `coalesce(match_texts ->> ${getValuePath(field)}, lower(${getValueExpression(field)}))`;
}

export function getFilterExpression(field: Field): string {
  switch (FIELD_TYPE_DEFINITIONS[field.type].comparison) {
    case 'text':
    case 'digits':
      return getMatchTextExpression(field);
    case 'day':
    case 'instant':
      return getDayExpression(field);
    default:
      return getValueExpression(field);
  }
}

function getOptionPosition({ options }: Field, choiceExpression: string): SqlFragment {
  const branches = options.map((_option, position) => `WHEN ${JSON_PARAMETER} THEN ${position}`);
  return {
    sql: `CASE ${choiceExpression} ${branches.join(' ')} END`,
    parameters: options.map((option) => JSON.stringify(option)),
  };
}

/** Returns the ascending sort key, which is NULL for an empty value. For text it only approximates locale order. */
export function getSortExpression(field: Field): SqlFragment {
  const value = getValueExpression(field);
  switch (FIELD_TYPE_DEFINITIONS[field.type].comparison) {
    case 'text':
      return { sql: `${value} COLLATE NOCASE`, parameters: [] };
    case 'number':
    case 'day':
      return { sql: value, parameters: [] };
    case 'digits':
      return { sql: getMatchTextExpression(field), parameters: [] };
    case 'instant':
      return { sql: `unixepoch(${value})`, parameters: [] };
    case 'boolean':
      return { sql: `(${value} IS NOT NULL)`, parameters: [] };
    case 'count':
      return { sql: `json_array_length(field_values, ${getValuePath(field)})`, parameters: [] };
    case 'presence':
      return { sql: `iif(${value} IS NULL, NULL, 1)`, parameters: [] };
    case 'option':
      return getOptionPosition(field, value);
    case 'optionList': {
      // A multi-choice value sorts by its earliest option.
      const { sql, parameters } = getOptionPosition(field, 'value');
      return { sql: `(SELECT min(${sql}) FROM json_each(field_values, ${getValuePath(field)}))`, parameters };
    }
  }
}

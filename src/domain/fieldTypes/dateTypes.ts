import { formatDateTime, formatDay, isValidDateTime, isValidDay } from '../values/dates';
import { parseDateTime, parseDay } from '../values/dateText';
import { type FieldTypeDefinition, RANGE_OPERATORS } from './definition';

export const dateType: FieldTypeDefinition<string> = {
  label: 'Date',
  icon: 'event',
  comparison: 'day',
  operators: RANGE_OPERATORS,
  invalidMessage: 'Enter a date that exists',
  isValid: (value) => typeof value === 'string' && isValidDay(value),
  parse: (text, format) => parseDay(text, format.dateOrder),
  serialize: (value) => value,
  format: (value, locale) => formatDay(value, 'short', locale),
};

export const dateTimeType: FieldTypeDefinition<string> = {
  ...dateType,
  label: 'Date and time',
  icon: 'schedule',
  comparison: 'instant',
  invalidMessage: 'Enter a date and time that exist',
  isValid: (value) => typeof value === 'string' && isValidDateTime(value),
  parse: (text, format) => parseDateTime(text, format.dateOrder),
  format: (value, locale) => formatDateTime(value, 'short', locale),
};

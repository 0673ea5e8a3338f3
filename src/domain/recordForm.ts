import * as yup from 'yup';

import type { Field } from '@/types/field';
import type { LibrarySchema } from '@/types/library';
import type { RecordDraft, RecordValues } from '@/types/record';

import { getInputError, getInputText, type InputValue, parseInputValue, toInputValue } from './fieldInputs';
import { isDateField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';
import { areValuesEqual } from './fieldValues';
import { combineDayAndTime, toDateTimeValue, toDayValue } from './values/dates';

/** Input values by field id. */
export type RecordInputs = Record<string, InputValue>;

/** A required date starts as `nowMs`, and the calendar field starts on `selectedDay` when one is given. */
export function getNewRecordValues(
  { library, fields }: LibrarySchema,
  nowMs: number,
  selectedDay?: string,
): RecordValues {
  const values: RecordValues = {};
  for (const field of fields.filter(isDateField)) {
    const hasTime = field.type === 'dateTime';
    if (selectedDay !== undefined && field.id === library.calendarFieldId) {
      const time = new Date(nowMs).toTimeString().slice(0, 'HH:mm:ss'.length);
      values[field.id] = hasTime ? combineDayAndTime(selectedDay, time) : selectedDay;
    } else if (field.required) {
      values[field.id] = hasTime ? toDateTimeValue(nowMs) : toDayValue(nowMs);
    }
  }
  return values;
}

export function toRecordInputs(
  fields: readonly Field[],
  values: RecordValues,
  format: TextFormat,
): RecordInputs {
  return Object.fromEntries(fields.map((field) => [field.id, toInputValue(field, values[field.id], format)]));
}

export function parseRecordInputs(
  fields: readonly Field[],
  inputs: RecordInputs,
  format: TextFormat,
): Pick<RecordDraft, 'values' | 'invalidInputs'> {
  const values: RecordValues = {};
  const invalidInputs: Record<string, string> = {};
  for (const field of fields) {
    const value = parseInputValue(field, inputs[field.id], format);
    if (value === null) invalidInputs[field.id] = getInputText(inputs[field.id]);
    else if (value !== undefined) values[field.id] = value;
  }
  return { values, invalidInputs };
}

export function listChangedFieldIds(
  fields: readonly Field[],
  inputs: RecordInputs,
  baseInputs: RecordInputs,
): string[] {
  return fields.filter(({ id }) => !areValuesEqual(inputs[id], baseInputs[id])).map(({ id }) => id);
}

function buildInputSchema(field: Field, format: TextFormat): yup.Schema {
  return yup.mixed<NonNullable<InputValue>>().test('value', (input, context) => {
    const message = getInputError(field, input, format);
    // yup would interpolate a string message, and a label can contain `${...}`.
    return message === undefined || context.createError({ message: () => message });
  });
}

/** Validates an object whose `inputs` property is a `RecordInputs`. */
export function buildRecordFormSchema(fields: readonly Field[], format: TextFormat): yup.Schema {
  const inputSchemas = Object.fromEntries(fields.map((field) => [field.id, buildInputSchema(field, format)]));
  return yup.object({ inputs: yup.object(inputSchemas) });
}

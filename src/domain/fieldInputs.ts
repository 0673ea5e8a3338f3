import type { FieldDefinition, FieldType } from '@/types/field';
import type { FieldValue } from '@/types/record';

import type { TextFormat } from './fieldTypes/definition';
import { getValueError, isEmptyValue, parseValue, serializeValue } from './fieldValues';

/** The state of an input: the text as typed for a keyboard field, and the stored value for any other. */
export type InputValue = FieldValue | undefined;

const KEYBOARD_TYPES: readonly FieldType[] = [
  'text',
  'longText',
  'number',
  'url',
  'phone',
  'email',
  'secret',
];

export function isKeyboardField({ type }: Pick<FieldDefinition, 'type'>): boolean {
  return KEYBOARD_TYPES.includes(type);
}

export function getInputText(input: InputValue): string {
  return typeof input === 'string' ? input : '';
}

export function toInputValue(
  field: FieldDefinition,
  value: FieldValue | undefined,
  format: TextFormat,
): InputValue {
  return isKeyboardField(field) ? serializeValue(field, value, format) : value;
}

/** Returns the value to store: undefined when `input` is empty, null when its text does not fit `field`. */
export function parseInputValue(
  field: FieldDefinition,
  input: InputValue,
  format: TextFormat,
): FieldValue | null | undefined {
  if (isKeyboardField(field)) return parseValue(field, getInputText(input), format);
  return isEmptyValue(input) ? undefined : input;
}

export function getInputError(
  field: FieldDefinition,
  input: InputValue,
  format: TextFormat,
): string | undefined {
  return getValueError(field, parseInputValue(field, input, format));
}

import type { Field, FieldDefinition } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { FieldValue, RecordValues } from '@/types/record';

import { FIELD_TYPE_DEFINITIONS, isImageField, isSecretField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';

export type ValueField = Pick<FieldDefinition, 'type' | 'options'>;

export function isEmptyValue(value: unknown): boolean {
  return (
    value === undefined ||
    value === null ||
    value === '' ||
    value === false ||
    (Array.isArray(value) && value.length === 0)
  );
}

export function areValuesEqual(first: FieldValue | undefined, second: FieldValue | undefined): boolean {
  if (first === second || (isEmptyValue(first) && isEmptyValue(second))) return true;
  return Array.isArray(first) && JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the stored value for `text`: undefined when it is empty, null when it does not fit `field`. */
export function parseValue(
  field: ValueField,
  text: string,
  format: TextFormat,
): FieldValue | null | undefined {
  if ((isSecretField(field) ? text : text.trim()) === '') return undefined;
  const value = FIELD_TYPE_DEFINITIONS[field.type].parse(text, format, field.options);
  return value === false ? undefined : value;
}

/** Returns text that `parseValue` reads back as `value`. It exposes secrets. */
export function serializeValue(field: ValueField, value: FieldValue | undefined, format: TextFormat): string {
  return value === undefined ? '' : FIELD_TYPE_DEFINITIONS[field.type].serialize(value, format);
}

/** Like `serializeValue`, but lists choices without escaping the separators inside them. */
export function toPlainText(field: ValueField, value: FieldValue | undefined, format: TextFormat): string {
  return Array.isArray(value) ? value.join(', ') : serializeValue(field, value, format);
}

/** Returns display text, with secrets masked. */
export function formatValue(field: ValueField, value: FieldValue | undefined, locale: Locale): string {
  return value === undefined ? '' : FIELD_TYPE_DEFINITIONS[field.type].format(value, locale);
}

export function isValidValue(field: ValueField, value: unknown): value is FieldValue {
  return FIELD_TYPE_DEFINITIONS[field.type].isValid(value, field.options);
}

/** Returns the message for a value that cannot be saved; null stands for text that did not parse. */
export function getValueError(
  field: FieldDefinition,
  value: FieldValue | null | undefined,
): string | undefined {
  if (value === undefined) {
    return field.required && field.type !== 'checkbox' ? `${field.label} is required` : undefined;
  }
  return isValidValue(field, value) ? undefined : FIELD_TYPE_DEFINITIONS[field.type].invalidMessage;
}

/** Returns a copy of `values` with one value replaced; an empty `value` removes the key. */
export function setValue(values: RecordValues, fieldId: string, value: FieldValue | undefined): RecordValues {
  const { [fieldId]: _previousValue, ...otherValues } = values;
  return value === undefined || isEmptyValue(value) ? otherValues : { ...otherValues, [fieldId]: value };
}

/** Returns the strings of a choice or image value as a list. */
export function toStringList(value: FieldValue | null | undefined): string[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? [value] : [];
}

export function listAttachmentIds(fields: readonly Field[], values: RecordValues): string[] {
  return fields.filter(isImageField).flatMap((field) => toStringList(values[field.id]));
}

export function findField(fields: readonly Field[], fieldId: string | null): Field | undefined {
  return fields.find((field) => field.id === fieldId);
}

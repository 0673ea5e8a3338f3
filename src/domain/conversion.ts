import type { FieldValue } from '@/types/record';

import { isChoiceField, isImageField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';
import { parseValue, toPlainText, toStringList, type ValueField } from './fieldValues';
import { findOption } from './values/choiceText';
import { exceedsNumberPrecision } from './values/numberText';

function convertChoices(value: FieldValue | undefined, target: ValueField): FieldValue | undefined {
  const choices = toStringList(value).flatMap((choice) => findOption(choice, target.options) ?? []);
  if (choices.length === 0) return undefined;
  return target.type === 'singleChoice' ? choices[0] : choices;
}

/**
 * Converts a value by writing it as text and parsing that strictly as the target type.
 * Returns undefined when it does not fit. Choices that `target.options` lacks are dropped.
 */
export function convertValue(
  value: FieldValue | undefined,
  source: ValueField,
  target: ValueField,
  format: TextFormat,
): FieldValue | undefined {
  if (isChoiceField(source) && isChoiceField(target)) return convertChoices(value, target);
  if (source.type === target.type) return value;
  if (source.type === 'checkbox' && target.type === 'number') return value === true ? 1 : 0;
  if (isImageField(source) || isImageField(target)) return undefined;

  const text = toPlainText(source, value, format);
  // A decimal comma does not separate two choices.
  if (typeof value === 'number' && isChoiceField(target)) return convertChoices(text, target);
  if (target.type === 'number' && exceedsNumberPrecision(text)) return undefined;
  return parseValue(target, text, format) ?? undefined;
}

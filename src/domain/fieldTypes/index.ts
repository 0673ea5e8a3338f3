import type { FieldType } from '@/types/field';

import { dateTimeType, dateType } from './dateTypes';
import type { FieldTypeDefinition } from './definition';
import { numberType, ratingType } from './numericTypes';
import { checkboxType, imageType, multiChoiceType, singleChoiceType } from './selectionTypes';
import { emailType, longTextType, phoneType, secretType, textType, urlType } from './textTypes';

export const FIELD_TYPE_DEFINITIONS: Record<FieldType, FieldTypeDefinition> = {
  text: textType,
  longText: longTextType,
  number: numberType,
  date: dateType,
  dateTime: dateTimeType,
  checkbox: checkboxType,
  singleChoice: singleChoiceType,
  multiChoice: multiChoiceType,
  rating: ratingType,
  url: urlType,
  phone: phoneType,
  email: emailType,
  image: imageType,
  secret: secretType,
};

interface TypedField {
  type: FieldType;
}

export function isDateField({ type }: TypedField): boolean {
  return type === 'date' || type === 'dateTime';
}

export function isNumberField({ type }: TypedField): boolean {
  return type === 'number';
}

export function isChoiceField({ type }: TypedField): boolean {
  return type === 'singleChoice' || type === 'multiChoice';
}

export function isImageField({ type }: TypedField): boolean {
  return type === 'image';
}

export function isSecretField({ type }: TypedField): boolean {
  return type === 'secret';
}

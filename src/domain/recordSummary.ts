import type { Field } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { FieldValue, RecordValues } from '@/types/record';

import { isChoiceField, isImageField } from './fieldTypes';
import { formatValue, toStringList } from './fieldValues';
import { truncateText } from './text';

export const SUMMARY_FIELD_COUNT = 3;
const UNTITLED = 'Untitled';
const MAX_SUMMARY_TEXT_LENGTH = 240;

export interface FilledField {
  field: Field;
  value: FieldValue;
}

export function listFilledFields(fields: readonly Field[], values: RecordValues): FilledField[] {
  return fields.flatMap((field) => {
    const value = values[field.id];
    return value === undefined ? [] : { field, value };
  });
}

/** Formats a value as one short line. A number carries its label, since a bare number says nothing. */
export function formatSummaryText({ field, value }: FilledField, locale: Locale): string {
  if (field.type === 'checkbox') return field.label;
  const text = truncateText(formatValue(field, value, locale), MAX_SUMMARY_TEXT_LENGTH).replace(/\s+/g, ' ');
  return field.type === 'number' ? `${field.label} ${text}` : text;
}

/** Returns the value that names a record: the first of its first three that reads as text, or else a choice. */
export function findTitleField(fields: readonly Field[], values: RecordValues): FilledField | undefined {
  const candidates = listFilledFields(fields.slice(0, SUMMARY_FIELD_COUNT), values).filter(
    ({ field }) => !isImageField(field) && field.type !== 'checkbox' && field.type !== 'rating',
  );
  return candidates.find(({ field }) => !isChoiceField(field)) ?? candidates[0];
}

/** Returns the filled fields among the first three, apart from the title and photos. */
export function listDetailFields(fields: readonly Field[], values: RecordValues): FilledField[] {
  const titleField = findTitleField(fields, values)?.field;
  return listFilledFields(fields.slice(0, SUMMARY_FIELD_COUNT), values).filter(
    ({ field }) => field !== titleField && !isImageField(field),
  );
}

export function getRecordTitle(fields: readonly Field[], values: RecordValues, locale: Locale): string {
  const titleField = findTitleField(fields, values);
  return titleField ? formatSummaryText(titleField, locale) : UNTITLED;
}

/** Returns the attachment id of the first photo in the first image field. */
export function getCoverPhotoId(fields: readonly Field[], values: RecordValues): string | undefined {
  const imageField = fields.find(isImageField);
  return imageField && toStringList(values[imageField.id])[0];
}

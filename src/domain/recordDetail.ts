import type { Field } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { LibraryRecord, RecordValues } from '@/types/record';

import { isImageField } from './fieldTypes';
import { type FilledField, findTitleField, getRecordTitle } from './recordSummary';
import { formatTimestamp } from './values/dates';

const MAX_STANDALONE_TITLE_LENGTH = 60;

export interface DetailLayout {
  title: string;
  /** True when the title's field is also among `rows`, because it is long or has more to display. */
  isTitleRepeated: boolean;
  /** The first image field that has photos. */
  cover: FilledField | undefined;
  rows: FilledField[];
}

/** Leaves out empty fields. An unset checkbox is false, not empty. */
export function getDetailLayout(
  fields: readonly Field[],
  values: RecordValues,
  locale: Locale,
): DetailLayout {
  const filledFields = fields.flatMap((field) => {
    const value = values[field.id] ?? (field.type === 'checkbox' ? false : undefined);
    return value === undefined ? [] : { field, value };
  });
  const title = getRecordTitle(fields, values, locale);
  const titleField = findTitleField(fields, values)?.field;
  const isTitleRepeated = titleField?.type !== 'text' || title.length > MAX_STANDALONE_TITLE_LENGTH;
  const cover = filledFields.find(({ field }) => isImageField(field));
  const rows = filledFields.filter((row) => row !== cover && (isTitleRepeated || row.field !== titleField));
  return { title, isTitleRepeated, cover, rows };
}

export function formatRecordHistory({ createdAt, updatedAt }: LibraryRecord, locale: Locale): string {
  const addedText = `Added ${formatTimestamp(createdAt, 'short', locale)}`;
  return updatedAt === createdAt
    ? addedText
    : `${addedText} · Edited ${formatTimestamp(updatedAt, 'short', locale)}`;
}

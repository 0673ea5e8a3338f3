import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { Stars } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { isChoiceField, isImageField } from '@/domain/fieldTypes';
import { formatValue, toStringList } from '@/domain/fieldValues';
import {
  type FilledField,
  findTitleField,
  formatSummaryText,
  getCoverPhotoId,
  getRecordTitle,
  listDetailFields,
  listFilledFields,
  SUMMARY_FIELD_COUNT,
} from '@/domain/recordSummary';
import type { Field } from '@/types/field';
import type { DisplayRecord } from '@/types/record';

import { Photo } from './Photo';

interface RecordRowProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked'> {
  record: DisplayRecord;
  /** Its value is displayed at the trailing edge when it is not among the first three fields. */
  sortField?: Field;
  /** Displays the thumbnail even when the image field is not among the first three. */
  hasThumbnail?: boolean;
  onFilter?: (field: Field, option: string) => void;
  onToggle?: (field: Field) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const MAX_TAG_COUNT = 3;

/** True for a value that displays as one line of plain text, which needs a separator from its neighbour. */
function isInlineText(detail: FilledField | undefined): boolean {
  return (
    detail !== undefined &&
    !isChoiceField(detail.field) &&
    !['rating', 'longText'].includes(detail.field.type)
  );
}

function RowValue({ field, value, onFilter }: FilledField & Pick<RecordRowProps, 'onFilter'>): ReactElement {
  const locale = useLocale();
  if (field.type === 'rating') return <Stars rating={Number(value)} />;
  if (isChoiceField(field)) {
    const options = toStringList(value);
    return (
      <>
        {options.slice(0, MAX_TAG_COUNT).map((option) => (
          <Tag key={option} label={option} onFilter={onFilter && (() => onFilter(field, option))} />
        ))}
        {options.length > MAX_TAG_COUNT && <Tag label={`+${options.length - MAX_TAG_COUNT}`} />}
      </>
    );
  }
  return (
    <AppText
      aria-hidden
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={field.type === 'longText' ? 2 : 1}
      style={styles.text}
    >
      {formatSummaryText({ field, value }, locale)}
    </AppText>
  );
}

/** Displays a record's first three fields. Its accessible name is the title, and its hint the other values. */
export function RecordRow(props: RecordRowProps): ReactElement {
  const { record, sortField, hasThumbnail, onFilter, onToggle, leading, trailing, ...touchableProps } = props;
  const { library, fields } = useLibrary();
  const locale = useLocale();
  const rowFields = fields.slice(0, SUMMARY_FIELD_COUNT);
  const title = getRecordTitle(fields, record.values, locale);
  const titleField = findTitleField(fields, record.values)?.field;
  const checkboxField = onToggle && rowFields.find((field) => field.type === 'checkbox');
  const isChecked = checkboxField !== undefined && record.values[checkboxField.id] === true;
  const details = listDetailFields(fields, record.values).filter(({ field }) => field !== checkboxField);
  const [sortValue] = listFilledFields(
    sortField && !rowFields.includes(sortField) ? [sortField] : [],
    record.values,
  );
  const isThumbnailVisible = (hasThumbnail ? fields : rowFields).some(isImageField);

  // The row's button is a layer behind the contents, so that tags and the checkbox are not nested in it.
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={title}
        accessibilityHint={details
          .concat(sortValue ?? [])
          .map((detail) => formatSummaryText(detail, locale))
          .join(', ')}
        pressedAppearance="highlight"
        style={StyleSheet.absoluteFill}
        {...touchableProps}
      />
      {leading && <View style={styles.passive}>{leading}</View>}
      {checkboxField && (
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={`${checkboxField.label}: ${title}`}
          onPress={() => onToggle(checkboxField)}
          style={styles.checkbox}
        >
          <CheckboxMark isChecked={isChecked} size={22} />
        </Touchable>
      )}
      {isThumbnailVisible && (
        <Photo
          uri={record.photoUris[getCoverPhotoId(fields, record.values) ?? '']}
          libraryIcon={library.icon}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.content}>
        <View aria-hidden style={[styles.titleLine, styles.passive]}>
          <AppText
            variant="bodyStrong"
            color={titleField && !isChecked ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {sortValue && (
            <View style={styles.sortValue}>
              {sortValue.field.type === 'rating' ? (
                <Stars rating={Number(sortValue.value)} />
              ) : (
                <AppText variant="label" color="onSurfaceVariant" numberOfLines={1}>
                  {formatValue(sortValue.field, sortValue.value, locale)}
                </AppText>
              )}
            </View>
          )}
        </View>
        {details.length > 0 && (
          <View style={styles.details}>
            {details.map((detail, index) => (
              <Fragment key={detail.field.id}>
                {isInlineText(detail) && isInlineText(details[index - 1]) && (
                  <AppText aria-hidden variant="secondary" color="onSurfaceVariant" style={styles.passive}>
                    ·
                  </AppText>
                )}
                <RowValue {...detail} onFilter={onFilter} />
              </Fragment>
            ))}
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  passive: { pointerEvents: 'none' },
  checkbox: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.input, pointerEvents: 'none' },
  // A tag's touch area ends at its ancestors' edges, so these two extend past their contents.
  content: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
    pointerEvents: 'box-none',
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  sortValue: { maxWidth: '45%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, pointerEvents: 'none' },
});

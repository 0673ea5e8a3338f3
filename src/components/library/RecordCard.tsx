import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/records/Photo';
import { AppText } from '@/components/ui/AppText';
import { getCardStyle } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { formatValue } from '@/domain/fieldValues';
import { formatSummaryText, getCoverPhotoId, getRecordTitle, listDetailFields } from '@/domain/recordSummary';
import { useRecordPressProps } from '@/hooks/library/useRecordPressProps';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';
import type { DisplayRecord } from '@/types/record';

import { SelectionMark } from './SelectionMark';

interface RecordCardProps {
  record: DisplayRecord;
  selection: RecordSelection;
}

const PHOTO_ASPECT_RATIO = 1.15;

export function RecordCard({ record, selection }: RecordCardProps): ReactElement {
  const styles = useStyles();
  const { library, fields } = useLibrary();
  const locale = useLocale();
  const pressProps = useRecordPressProps(record, selection);
  const title = getRecordTitle(fields, record.values, locale);
  const caption = listDetailFields(fields, record.values)
    // A caption has no room for a number's label.
    .map((detail) =>
      detail.field.type === 'number'
        ? formatValue(detail.field, detail.value, locale)
        : formatSummaryText(detail, locale),
    )
    .join(' · ');

  return (
    <Touchable aria-label={title} accessibilityHint={caption} style={styles.card} {...pressProps}>
      <Photo
        uri={record.photoUris[getCoverPhotoId(fields, record.values) ?? '']}
        libraryIcon={library.icon}
        iconSize={44}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {caption || '\u00a0'}
        </AppText>
      </View>
      {selection.isActive && (
        <View style={styles.mark}>
          <SelectionMark isSelected={selection.isSelected(record.key)} />
        </View>
      )}
    </Touchable>
  );
}

/** As tall as a `RecordCard`, so that the grid does not shift when a page of records arrives. */
export function RecordCardPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={[styles.photo, styles.blankPhoto]} />
      <View aria-hidden style={styles.texts}>
        <AppText variant="bodyStrong">{'\u00a0'}</AppText>
        <AppText variant="caption">{'\u00a0'}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: getCardStyle(colors),
  photo: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  blankPhoto: { backgroundColor: colors.surfaceVariant },
  texts: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  mark: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
}));

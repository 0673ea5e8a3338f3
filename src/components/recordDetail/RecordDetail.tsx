import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldDisplay } from '@/components/fields/FieldDisplay';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { AppText } from '@/components/ui/AppText';
import { LibraryTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { toStringList } from '@/domain/fieldValues';
import { formatRecordHistory, getDetailLayout } from '@/domain/recordDetail';
import type { DisplayRecord } from '@/types/record';

const TILE_SIZE = 60;
const CLAMPED_TITLE_LINE_COUNT = 2;

export function RecordDetail({ record }: { record: DisplayRecord }): ReactElement {
  const { library, fields } = useLibrary();
  const locale = useLocale();
  const { title, isTitleRepeated, cover, rows } = getDetailLayout(fields, record.values, locale);
  return (
    <ScrollContent>
      {cover && (
        <PhotoCarousel
          label={cover.field.label}
          uris={toStringList(cover.value).map((photoId) => record.photoUris[photoId])}
        />
      )}
      <View style={styles.heading}>
        {!cover && <LibraryTile icon={library.icon} size={TILE_SIZE} />}
        <View style={styles.titles}>
          <AppText
            selectable
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={1.4}
            numberOfLines={isTitleRepeated ? CLAMPED_TITLE_LINE_COUNT : undefined}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {library.name}
          </AppText>
        </View>
      </View>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ field, value }) => (
            <FieldDisplay key={field.id} field={field} value={value} photoUris={record.photoUris} />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {formatRecordHistory(record, locale)}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: SPACING.xs },
  titles: { flex: 1 },
});

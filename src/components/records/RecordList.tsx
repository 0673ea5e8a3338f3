import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextPlaceholder } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useRecordAt } from '@/hooks/useRecordAt';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { DisplayRecord, RecordKey } from '@/types/record';

export type RecordRenderer = (record: DisplayRecord) => ReactElement;

interface RecordListProps {
  keys: readonly RecordKey[];
  renderRecord: RecordRenderer;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

interface RecordSlotProps {
  keys: readonly RecordKey[];
  index: number;
  renderRecord: RecordRenderer;
  placeholder?: ReactElement;
}

/** Renders the record at `keys[index]` once its page has loaded. */
export function RecordSlot({
  keys,
  index,
  renderRecord,
  placeholder = <TextPlaceholder />,
}: RecordSlotProps): ReactElement {
  const { record, isError, refetch } = useRecordAt(keys, index);
  if (record) return renderRecord(record);
  if (isError) return <Row icon="refresh" label="Couldn’t load. Retry" onPress={() => void refetch()} />;
  return placeholder;
}

/** One segment of the card that a list's rows form. */
export function RecordCell(slotProps: RecordSlotProps): ReactElement {
  const isFirst = slotProps.index === 0;
  const isLast = slotProps.index === slotProps.keys.length - 1;
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst ? styles.firstCell : styles.dividedCell, isLast && styles.lastCell]}>
      <RecordSlot {...slotProps} />
    </View>
  );
}

export const RECORD_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // FlashList's default on both phones. In a browser it is 500, so the preview would mount more rows than a phone.
  drawDistance: 250,
  // A screenful of rows in one layout pass, instead of two rows in each. FlashList has no direct prop for it.
  overrideProps: { initialDrawBatchSize: 10 },
  // With it enabled, a record added at the top would appear above the visible area.
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.floatingButtonClearance },
} as const;

/** A recycling list that loads records as they scroll in. */
export function RecordList({ keys, renderRecord, header, scrollResetKey }: RecordListProps): ReactElement {
  const listRef = useScrollReset<RecordKey>(scrollResetKey);
  return (
    <FlashList
      {...RECORD_LIST_PROPS}
      ref={listRef}
      data={keys}
      keyExtractor={String}
      ListHeaderComponent={header}
      renderItem={({ index }) => <RecordCell keys={keys} index={index} renderRecord={renderRecord} />}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  dividedCell: { borderTopWidth: 1, borderTopColor: colors.divider },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_LIST_PROPS, RecordSlot } from '@/components/records/RecordList';
import { SIZES, SPACING } from '@/constants/tokens';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';
import { useCardColumnCount } from '@/hooks/useCardColumnCount';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { RecordKey } from '@/types/record';

import { RecordCard, RecordCardPlaceholder } from './RecordCard';

interface RecordGridProps {
  keys: readonly RecordKey[];
  selection: RecordSelection;
  scrollResetKey: string;
}

const HALF_GAP = SPACING.md / 2;

export function RecordGrid({ keys, selection, scrollResetKey }: RecordGridProps): ReactElement {
  const columnCount = useCardColumnCount();
  const listRef = useScrollReset<RecordKey>(scrollResetKey);
  return (
    <FlashList
      {...RECORD_LIST_PROPS}
      ref={listRef}
      data={keys}
      keyExtractor={String}
      numColumns={columnCount}
      contentContainerStyle={styles.content}
      renderItem={({ index }) => (
        <View style={styles.cell}>
          <RecordSlot
            keys={keys}
            index={index}
            placeholder={<RecordCardPlaceholder />}
            renderRecord={(record) => <RecordCard record={record} selection={selection} />}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - HALF_GAP, paddingBottom: SIZES.floatingButtonClearance },
  cell: { paddingHorizontal: HALF_GAP, paddingBottom: SPACING.md },
});

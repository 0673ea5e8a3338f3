import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { moveItem } from '@/utils/moveItem';
import { formatInteger } from '@/utils/phrases';

import { announceMove } from './announceMove';
import { DragHandle, SortableList } from './SortableList';

interface ReorderSheetProps<Item> {
  title: string;
  items: readonly Item[];
  /** The item that the user chose, which is highlighted. A long list displays only the items around it. */
  anchorIndex: number;
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderLeading?: (item: Item) => ReactNode;
  /** Called once the sheet has left the screen, with the new order, or null when it is unchanged. */
  onResult: (items: Item[] | null) => void;
}

/** Draggable rows are not recycled, so their number is bounded. */
const MAX_ROW_COUNT = 60;
/** The rows that are visible above the anchor when the sheet opens. */
const CONTEXT_ROW_COUNT = 3;

/** Reorders a list by dragging or with buttons. Mount it to open it, and unmount it in `onResult`. */
export function ReorderSheet<Item>(props: ReorderSheetProps<Item>): ReactElement {
  const { title, anchorIndex, getKey, getLabel, renderLeading, onResult } = props;
  const [initialItems] = useState(props.items);
  const [items, setItems] = useState([...initialItems]);
  const [isVisible, setIsVisible] = useState(true);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const startIndex = Math.max(0, Math.min(anchorIndex - MAX_ROW_COUNT / 2, items.length - MAX_ROW_COUNT));
  const rows = items.slice(startIndex, startIndex + MAX_ROW_COUNT);
  const isChanged = items.some((item, index) => item !== initialItems[index]);
  const closeSheet = (): void => setIsVisible(false);

  // The content height changes only when the rows are first laid out.
  const scrollToAnchor = (_width: number, contentHeight: number): void => {
    const rowsAboveCount = Math.max(0, anchorIndex - startIndex - CONTEXT_ROW_COUNT);
    scrollRef.current?.scrollTo({ y: (rowsAboveCount * contentHeight) / rows.length, animated: false });
  };

  const moveRow = (fromRowIndex: number, toRowIndex: number): void => {
    setItems(moveItem(items, startIndex + fromRowIndex, startIndex + toRowIndex));
    announceMove(startIndex + toRowIndex, items.length);
  };

  const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => (
    <Card isPadded={false} style={styles.row}>
      <DragHandle />
      {renderLeading?.(item)}
      <AppText
        variant="bodyMedium"
        color={item === initialItems[anchorIndex] ? 'primary' : 'onSurface'}
        numberOfLines={2}
        style={[styles.label, renderLeading && styles.indented]}
      >
        {getLabel(item)}
      </AppText>
      <IconButton
        variant="muted"
        icon="arrow-upward"
        label={`Move ${getLabel(item)} up`}
        isDisabled={index === 0}
        onPress={() => moveRow(index, index - 1)}
      />
      <IconButton
        variant="muted"
        icon="arrow-downward"
        label={`Move ${getLabel(item)} down`}
        isDisabled={index === rows.length - 1}
        onPress={() => moveRow(index, index + 1)}
      />
    </Card>
  );

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      isScrollable={false}
      onClose={closeSheet}
      onClosed={() => onResult(isChanged ? items : null)}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      {rows.length < items.length && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {`Showing ${formatInteger(startIndex + 1)} to ${formatInteger(startIndex + rows.length)} of ${formatInteger(items.length)}`}
        </AppText>
      )}
      <Animated.ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToAnchor}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <SortableList
          data={rows}
          keyExtractor={getKey}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          onMove={moveRow}
        />
      </Animated.ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The scroll view reaches the sheet's edges, so that it clips neither shadows nor the dragged row.
  scroll: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  label: { flex: 1, minWidth: 0 },
  indented: { marginStart: SPACING.md },
});

import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { type SortableGridProps, useCommonValuesContext } from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { SIZES, SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';

interface SortableListProps<Item> extends Pick<
  SortableGridProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'scrollableRef'
> {
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const SORTABLE_ROW_GAP = SPACING.sm;

/** The part of a `SortableList` row that starts a drag. The row offers screen readers another way to move. */
export function DragHandle(): ReactElement {
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon name="drag-indicator" color="outline" />
    </Sortable.Handle>
  );
}

/** The grid discards a drag that starts before it has positioned its rows, so a row is inert until then. */
function SortableRow({ children }: { children: ReactNode }): ReactElement {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const style = useAnimatedStyle(() => ({ pointerEvents: usesAbsoluteLayout.get() ? 'auto' : 'none' }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** A column of rows that are reordered by dragging their `DragHandle`. */
export function SortableList<Item>({
  onMove,
  renderItem,
  ...gridProps
}: SortableListProps<Item>): ReactElement {
  const { haptics } = usePlatform();
  const renderRow = useCallback<typeof renderItem>(
    (row) => <SortableRow>{renderItem(row)}</SortableRow>,
    [renderItem],
  );
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      rowGap={SORTABLE_ROW_GAP}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => haptics.playSelection()}
      onOrderChange={() => haptics.playSelection()}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      renderItem={renderRow}
      {...gridProps}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZES.touchTarget,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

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

/** A column of rows that are reordered by dragging their `DragHandle`. */
export function SortableList<Item>({ onMove, ...gridProps }: SortableListProps<Item>): ReactElement {
  const { haptics } = usePlatform();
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

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';
import { useCardColumnCount } from '@/hooks/useCardColumnCount';
import type { LibrarySummary } from '@/types/library';

import { BackupReminder } from './BackupReminder';
import { LibraryCard } from './LibraryCard';

interface LibraryGridProps {
  summaries: readonly LibrarySummary[];
  onOpen: (summary: LibrarySummary) => void;
  onOpenMenu: (summary: LibrarySummary) => void;
}

export function LibraryGrid({ summaries, onOpen, onOpenMenu }: LibraryGridProps): ReactElement {
  const columnCount = useCardColumnCount();
  return (
    <FlashList
      key={columnCount}
      data={summaries}
      numColumns={columnCount}
      keyExtractor={({ library }) => library.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<BackupReminder libraries={summaries.map(({ library }) => library)} />}
      renderItem={({ item }) => (
        <LibraryCard summary={item} onOpen={() => onOpen(item)} onOpenMenu={() => onOpenMenu(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Each card's margin supplies the rest of the screen margin.
  content: { paddingHorizontal: SPACING.lg - SPACING.md / 2, paddingBottom: SIZES.floatingButtonClearance },
});

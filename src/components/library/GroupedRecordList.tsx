import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_LIST_PROPS, RecordCell, type RecordRenderer } from '@/components/records/RecordList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/tokens';
import type { RecordGroup } from '@/domain/recordGroups';
import { useScrollReset } from '@/hooks/useScrollReset';
import { formatEntryCount } from '@/utils/phrases';

interface GroupedRecordListProps {
  groups: readonly RecordGroup[];
  renderRecord: RecordRenderer;
  scrollResetKey: string;
}

interface ListItem {
  group: RecordGroup;
  /** Null for the group's header. */
  keyIndex: number | null;
}

function flattenGroups(groups: readonly RecordGroup[]): ListItem[] {
  return groups.flatMap((group) => [
    { group, keyIndex: null },
    ...group.keys.map((_key, keyIndex) => ({ group, keyIndex })),
  ]);
}

export function GroupedRecordList({
  groups,
  renderRecord,
  scrollResetKey,
}: GroupedRecordListProps): ReactElement {
  const items = useMemo(() => flattenGroups(groups), [groups]);
  const listRef = useScrollReset<ListItem>(scrollResetKey);
  return (
    <FlashList
      {...RECORD_LIST_PROPS}
      ref={listRef}
      data={items}
      getItemType={({ keyIndex }) => (keyIndex === null ? 'header' : 'record')}
      renderItem={({ item: { group, keyIndex }, index }) =>
        keyIndex === null ? (
          <View style={index > 0 && styles.laterHeader}>
            <SectionTitle>{`${group.title} · ${formatEntryCount(group.keys.length)}`}</SectionTitle>
          </View>
        ) : (
          <RecordCell keys={group.keys} index={keyIndex} renderRecord={renderRecord} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  laterHeader: { paddingTop: SPACING.lg },
});

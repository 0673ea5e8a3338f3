import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LibraryTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import type { SearchNavigation } from '@/hooks/search/useSearchNavigation';
import type { SearchGroup } from '@/services/search';
import { formatCount, formatInteger } from '@/utils/phrases';

import { SearchResultRow } from './SearchResultRow';

interface SearchGroupCardProps extends SearchNavigation {
  group: SearchGroup;
  words: readonly string[];
}

export function SearchGroupCard({ group, words, openRecord, openGroup }: SearchGroupCardProps): ReactElement {
  const { library, fields, matchCount, records } = group;
  const countText = formatCount(matchCount, 'match', 'matches');
  const showAllText = `Show all ${formatInteger(matchCount)}`;
  return (
    <View style={styles.group}>
      <View accessible role="heading" aria-label={`${library.name}, ${countText}`} style={styles.header}>
        <LibraryTile icon={library.icon} size={28} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {library.name}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {countText}
        </AppText>
      </View>
      <RowGroup>
        {records.map((record) => (
          <SearchResultRow
            key={record.id}
            fields={fields}
            values={record.values}
            words={words}
            onPress={() => openRecord(library.id, record.id)}
          />
        ))}
        {matchCount > records.length && (
          <Touchable
            aria-label={`${showAllText} in ${library.name}`}
            onPress={() => openGroup(group)}
            style={styles.showAll}
          >
            <AppText variant="labelStrong" color="primary">
              {showAllText}
            </AppText>
            <Icon name="chevron-right" color="primary" />
          </Touchable>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  showAll: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
});

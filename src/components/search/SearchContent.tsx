import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_LIST_PROPS } from '@/components/records/RecordList';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/constants/tokens';
import { useLibrarySearch } from '@/hooks/search/useLibrarySearch';
import { useSearchNavigation } from '@/hooks/search/useSearchNavigation';
import { formatCount, formatEntryCount, formatLibraryCount } from '@/utils/phrases';

import { SearchGroupCard } from './SearchGroupCard';

interface SearchContentProps {
  searchText: string;
}

const SEARCH_ICON = { name: 'search', hue: 'blue' } as const;

function LockedLibrariesNote({ libraryCount }: { libraryCount: number }): ReactElement | null {
  if (libraryCount === 0) return null;
  return (
    <View style={styles.note}>
      <Icon name="lock-outline" size={16} />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.noteText}>
        {`${formatCount(libraryCount, 'locked library is', 'locked libraries are')} not searched`}
      </AppText>
    </View>
  );
}

export function SearchContent({ searchText }: SearchContentProps): ReactElement {
  const { results, lockedLibraryCount, error, refetch } = useLibrarySearch(searchText);
  const searchNavigation = useSearchNavigation(searchText);
  const lockedNote = <LockedLibrariesNote libraryCount={lockedLibraryCount} />;

  if (searchText.trim() === '') {
    return (
      <EmptyState
        icon={SEARCH_ICON}
        title="Find any entry"
        message="Type a name, a tag or a word from a note."
      >
        {lockedNote}
      </EmptyState>
    );
  }
  if (error) return <ErrorState title="The search couldn’t finish" error={error} onRetry={refetch} />;
  if (!results) return <LoadingState />;
  if (results.groups.length === 0) {
    return (
      <EmptyState
        icon={{ ...SEARCH_ICON, name: 'search-off' }}
        title="No matches"
        message="Check the spelling, or try fewer words. Numbers, dates and secrets are not searched."
      >
        {lockedNote}
      </EmptyState>
    );
  }

  const matchCount = results.groups.reduce((total, group) => total + group.matchCount, 0);
  return (
    <FlashList
      // New words start at the top of the list.
      key={results.words.join(' ')}
      {...RECORD_LIST_PROPS}
      data={results.groups}
      keyExtractor={({ library }) => library.id}
      renderItem={({ item }) => <SearchGroupCard group={item} words={results.words} {...searchNavigation} />}
      ListHeaderComponent={
        <AppText aria-live="polite" variant="secondary" color="onSurfaceVariant" style={styles.total}>
          {`${formatEntryCount(matchCount)} in ${formatLibraryCount(results.groups.length)}`}
        </AppText>
      }
      ListFooterComponent={lockedNote}
    />
  );
}

const styles = StyleSheet.create({
  total: { padding: SPACING.xs, paddingTop: SPACING.sm },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACING.sm },
  noteText: { flexShrink: 1 },
});

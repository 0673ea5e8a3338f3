import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { findField } from '@/domain/fieldValues';
import { hasCriteria } from '@/domain/filters';
import { describeFilter, getDirectionLabels } from '@/domain/filterText';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { useViewStateUpdater } from '@/hooks/useViewState';
import { updateLibraryScreenState, useLibraryScreenState } from '@/stores/libraryScreenStore';
import type { Filter } from '@/types/viewState';
import { formatEntryCount, formatInteger } from '@/utils/phrases';

import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

interface LibraryToolbarProps {
  libraryView: LibraryView;
}

/** The search row, and under it the chips of the active sort and filters. */
export function LibraryToolbar({
  libraryView: { view, query, totalCount, matchCount },
}: LibraryToolbarProps): ReactElement {
  const { library, fields } = useLibrary();
  const locale = useLocale();
  const searchText = useLibraryScreenState(library.id, (state) => state.searchText);
  const updateViewState = useViewStateUpdater();
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  // A new session gives the filter sheet a new form.
  const [filterSession, setFilterSession] = useState<{ id: number; filter?: Filter }>({ id: 0 });
  const sortField = view === 'graph' ? undefined : findField(fields, query.sortFieldId);

  const openSortSheet = (): void => {
    Keyboard.dismiss();
    setOpenSheet('sort');
  };
  const openFilterSheet = (filter?: Filter): void => {
    Keyboard.dismiss();
    setFilterSession({ id: filterSession.id + 1, filter });
    setOpenSheet('filter');
  };
  const closeSheet = useCallback(() => setOpenSheet(null), []);

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search entries"
          placeholder={totalCount === undefined ? 'Search' : `Search ${formatEntryCount(totalCount)}`}
          value={searchText}
          onChangeText={(text) => updateLibraryScreenState(library.id, { searchText: text })}
        />
        {view !== 'graph' && (
          <IconButton variant="square" icon="swap-vert" label="Sort" onPress={openSortSheet} />
        )}
        <IconButton
          variant={query.filters.length > 0 ? 'squareActive' : 'square'}
          icon="tune"
          label="Filter"
          onPress={() => openFilterSheet()}
        />
      </View>

      {(sortField !== undefined || hasCriteria(query)) && (
        <View style={styles.chipRow}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
          >
            {sortField && (
              <Chip
                label={sortField.label}
                aria-label={`Sorted by ${sortField.label}, ${getDirectionLabels(sortField)[query.sortDir]}`}
                icon={query.sortDir === 'asc' ? 'arrow-upward' : 'arrow-downward'}
                onPress={openSortSheet}
              />
            )}
            {query.filters.map((filter, index) => {
              const field = findField(fields, filter.fieldId);
              return (
                field && (
                  <View key={index} style={styles.filterChip}>
                    <Chip
                      tone="tag"
                      label={describeFilter(field, filter, locale)}
                      onPress={() => openFilterSheet(filter)}
                      onRemove={() =>
                        updateViewState({ filters: query.filters.filter((other) => other !== filter) })
                      }
                    />
                  </View>
                )
              );
            })}
          </ScrollView>
          {hasCriteria(query) && matchCount !== undefined && totalCount !== undefined && (
            <AppText
              aria-live="polite"
              variant="secondary"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.4}
              style={styles.count}
            >
              {`${formatInteger(matchCount)} of ${formatInteger(totalCount)}`}
            </AppText>
          )}
        </View>
      )}

      <SortSheet isVisible={openSheet === 'sort'} onClose={closeSheet} />
      {filterSession.id > 0 && (
        <FilterSheet
          key={filterSession.id}
          criteria={query}
          editedFilter={filterSession.filter}
          isVisible={openSheet === 'filter'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: SPACING.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chipRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 6,
    marginBottom: -6,
    paddingEnd: SPACING.lg,
  },
  chips: { gap: SPACING.sm, paddingStart: SPACING.lg },
  count: { flexShrink: 0 },
  filterChip: { maxWidth: 260 },
});

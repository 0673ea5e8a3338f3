import type { ReactElement } from 'react';

import { BOTTOM_BAR_HEIGHT } from '@/components/library/BottomBar';
import { LibraryContent } from '@/components/library/LibraryContent';
import { LibraryMenu } from '@/components/library/LibraryMenu';
import { LibraryToolbar } from '@/components/library/LibraryToolbar';
import { SelectionBar } from '@/components/library/SelectionBar';
import { ViewTabBar } from '@/components/library/ViewTabBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import { SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { usePlatform } from '@/contexts/ServicesContext';
import { toDayValue } from '@/domain/values/dates';
import { useAction } from '@/hooks/useAction';
import { useLibraryView } from '@/hooks/useLibraryView';
import { useRecordSelection } from '@/hooks/useRecordSelection';
import type { ScreenProps } from '@/navigation/routes';
import { getLibraryScreenState, updateLibraryScreenState } from '@/stores/libraryScreenStore';
import { formatInteger } from '@/utils/phrases';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { library } = useLibrary();
  const { clock } = usePlatform();
  const libraryView = useLibraryView();
  const { view, records, totalCount } = libraryView;
  const selection = useRecordSelection(records?.keys);
  const bulkAction = useAction();

  const addRecord = (): void => {
    const { selectedDay } = getLibraryScreenState(library.id);
    const today = toDayValue(clock.getTimeMs());
    navigation.navigate('RecordEditor', {
      libraryId: library.id,
      day: view === 'calendar' ? (selectedDay ?? today) : undefined,
    });
  };

  const areAllSelected = selection.selectedKeys.length === records?.keys.length;
  const selectionHeader = (
    <Header
      leading="close"
      title={`${formatInteger(selection.selectedKeys.length)} selected`}
      onLeadingPress={selection.endSelection}
      primaryAction={
        <Button
          isCompact
          variant="text"
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => selection.selectKeys(areAllSelected ? [] : (records?.keys ?? []))}
        />
      }
    />
  );
  const libraryHeader = (
    <Header title={library.name}>
      <LibraryMenu libraryView={libraryView} onStartSelection={() => selection.selectKeys([])} />
    </Header>
  );

  return (
    <Screen
      header={selection.isActive ? selectionHeader : libraryHeader}
      bottomBar={
        selection.isActive ? (
          <SelectionBar selection={selection} action={bulkAction} />
        ) : (
          <ViewTabBar
            activeView={view}
            onChange={(activeView) => updateLibraryScreenState(library.id, { activeView })}
          />
        )
      }
      overlay={<ProgressOverlay title="Changing entries" action={bulkAction} />}
      snackbarOffset={BOTTOM_BAR_HEIGHT + SIZES.floatingButton + SPACING.md}
    >
      {totalCount !== 0 && <LibraryToolbar libraryView={libraryView} />}
      <LibraryContent libraryView={libraryView} selection={selection} onAddRecord={addRecord} />
    </Screen>
  );
}

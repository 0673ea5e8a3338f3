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
import { useLibraryView } from '@/hooks/library/useLibraryView';
import { useRecordSelection } from '@/hooks/library/useRecordSelection';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { getLibraryScreenState } from '@/stores/libraryScreenStore';
import type { ViewType } from '@/types/library';
import { formatInteger } from '@/utils/phrases';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { library } = useLibrary();
  const today = useToday();
  const libraryView = useLibraryView();
  const { view, records, totalCount } = libraryView;
  const selection = useRecordSelection(records?.keys);
  const bulkAction = useAction();

  const addRecord = (): void => {
    const { selectedDay } = getLibraryScreenState(library.id);
    // The calendar and the graph display only dated records, so a record added there starts with a date.
    const daysByView: Partial<Record<ViewType, string>> = { calendar: selectedDay ?? today, graph: today };
    navigation.navigate('RecordEditor', { libraryId: library.id, day: daysByView[view] });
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
          <ViewTabBar activeView={view} />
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

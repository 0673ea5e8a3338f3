import { type ReactElement, useState } from 'react';

import { CalendarView } from '@/components/calendar/CalendarView';
import { GraphView } from '@/components/graph/GraphView';
import { ViewTabBar } from '@/components/library/ViewTabBar';
import { RecordList, type RecordRenderer } from '@/components/records/RecordList';
import { RecordRow } from '@/components/records/RecordRow';
import { SummarySheet } from '@/components/summary/SummarySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { useLibrary } from '@/contexts/LibraryContext';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { useLibraryQuery } from '@/hooks/useServiceQuery';
import { useViewState } from '@/hooks/useViewState';
import type { ScreenProps } from '@/navigation/routes';
import { listRecordKeys } from '@/services/recordQueries';
import { updateLibraryScreenState, useLibraryScreenState } from '@/stores/libraryScreenStore';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { library } = useLibrary();
  const libraryId = library.id;
  const { activeView, searchText, selectedDay } = useLibraryScreenState(libraryId);
  const { viewState = DEFAULT_VIEW_STATE } = useViewState();
  const [sheet, setSheet] = useState<'menu' | 'summary' | null>(null);
  const view = activeView ?? library.defaultView;
  const query = {
    filters: viewState.filters,
    sortFieldId: viewState.sortFieldId,
    sortDir: viewState.sortDir,
    searchText,
  };
  const { data: keys = [] } = useLibraryQuery(['keys', query], (context) =>
    listRecordKeys(context, libraryId, query),
  );
  const renderRecord: RecordRenderer = (record) => (
    <RecordRow
      record={record}
      hasThumbnail={view === 'calendar'}
      onPress={() => navigation.navigate('RecordDetail', { libraryId, recordId: record.id })}
    />
  );
  return (
    <Screen
      header={
        <Header title={library.name}>
          <IconButton icon="more-vert" label="Library menu" onPress={() => setSheet('menu')} />
        </Header>
      }
      bottomBar={
        <ViewTabBar
          activeView={view}
          onChange={(newView) => updateLibraryScreenState(libraryId, { activeView: newView })}
        />
      }
    >
      {view === 'calendar' && <CalendarView query={query} renderRecord={renderRecord} />}
      {view === 'graph' && <GraphView criteria={query} />}
      {view === 'list' && keys.length === 0 && (
        <EmptyState icon={getLibraryIcon(library.icon)} title="No entries yet" />
      )}
      {view === 'list' && keys.length > 0 && <RecordList keys={keys} renderRecord={renderRecord} />}
      <FloatingButton
        label="Add entry"
        onPress={() =>
          navigation.navigate('RecordEditor', {
            libraryId,
            day: view === 'calendar' ? (selectedDay ?? undefined) : undefined,
          })
        }
      />
      <MenuSheet
        title={library.name}
        isVisible={sheet === 'menu'}
        onClose={() => setSheet(null)}
        items={[
          { label: 'Summary', icon: 'functions', onSelect: () => setSheet('summary') },
          {
            label: 'Library settings',
            icon: 'settings',
            onSelect: () => navigation.navigate('LibrarySettings', { libraryId }),
          },
        ]}
      />
      <SummarySheet criteria={query} isVisible={sheet === 'summary'} onClose={() => setSheet(null)} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { CalendarView } from '@/components/calendar/CalendarView';
import { GraphView } from '@/components/graph/GraphView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { useLibrary } from '@/contexts/LibraryContext';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';
import { useViewStateUpdater } from '@/hooks/useViewState';
import { updateLibraryScreenState } from '@/stores/libraryScreenStore';

import { LibraryRow } from './LibraryRow';
import { RecordCollection } from './RecordCollection';

interface LibraryContentProps {
  libraryView: LibraryView;
  selection: RecordSelection;
  onAddRecord: () => void;
}

const LOADING_SHAPES = { list: 'rows', imageList: 'cards', calendar: 'panel', graph: 'panel' } as const;

function ActiveView({ libraryView: { view, query, records }, selection }: LibraryContentProps): ReactElement {
  if (view === 'graph')
    return <GraphView criteria={{ filters: query.filters, searchText: query.searchText }} />;
  if (view === 'calendar') {
    return (
      <CalendarView
        query={query}
        renderRecord={(record) => <LibraryRow record={record} sortFieldId={query.sortFieldId} hasThumbnail />}
      />
    );
  }
  return records ? (
    <RecordCollection view={view} records={records} selection={selection} />
  ) : (
    <LoadingState shape={LOADING_SHAPES[view]} />
  );
}

/** The active view with the add button, or the loading, error or empty state that replaces it. */
export function LibraryContent(props: LibraryContentProps): ReactElement {
  const { libraryView, selection, onAddRecord } = props;
  const { view, query, totalCount, matchCount, error, reload } = libraryView;
  const { library } = useLibrary();
  const updateViewState = useViewStateUpdater();
  const icon = getLibraryIcon(library.icon);

  const clearCriteria = (): void => {
    updateViewState({ filters: [] });
    updateLibraryScreenState(library.id, { searchText: '' });
  };

  if (error) return <ErrorState title="These entries couldn’t be loaded" error={error} onRetry={reload} />;
  if (totalCount === undefined) return <LoadingState shape={LOADING_SHAPES[view]} />;
  if (totalCount === 0 && (view === 'list' || view === 'imageList')) {
    return (
      <EmptyState icon={icon} title="No entries yet" message="What you add will show up here.">
        <Button label="Add entry" icon="add" onPress={onAddRecord} />
      </EmptyState>
    );
  }
  return (
    <>
      {totalCount > 0 && matchCount === 0 ? (
        <EmptyState
          icon={{ name: 'search-off', hue: icon.hue }}
          title="No matches"
          message="Try fewer words or filters."
        >
          <Button
            label={query.filters.length > 0 ? 'Clear filters' : 'Show all entries'}
            variant="secondary"
            icon="filter-alt-off"
            onPress={clearCriteria}
          />
        </EmptyState>
      ) : (
        <ActiveView {...props} />
      )}
      {!selection.isActive && <FloatingButton label="Add entry" onPress={onAddRecord} />}
    </>
  );
}

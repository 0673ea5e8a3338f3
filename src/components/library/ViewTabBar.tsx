import { memo, type ReactElement } from 'react';

import { VIEWS } from '@/constants/views';
import { useLibrary } from '@/contexts/LibraryContext';
import { isViewAvailable } from '@/domain/viewState';
import { updateLibraryScreenState } from '@/stores/libraryScreenStore';
import { showSnackbar } from '@/stores/snackbarStore';
import { VIEW_TYPES, type ViewType } from '@/types/library';

import { BottomBar, BottomBarItem } from './BottomBar';

interface ViewTabBarProps {
  activeView: ViewType;
}

const CALENDAR_HINT = 'Calendar needs a date field. Add one in Library settings.';

export const ViewTabBar = memo(function ViewTabBar({ activeView }: ViewTabBarProps): ReactElement {
  const { library, fields } = useLibrary();
  const views = VIEW_TYPES.filter((view) => view !== 'graph' || isViewAvailable(view, fields));
  return (
    <BottomBar role="tablist">
      {views.map((view) => {
        const { label, icon } = VIEWS[view];
        const isAvailable = isViewAvailable(view, fields);
        return (
          <BottomBarItem
            key={view}
            role="tab"
            aria-label={isAvailable ? label : `${label}, unavailable`}
            aria-selected={view === activeView}
            label={label}
            icon={icon}
            color={view === activeView ? 'primary' : 'onSurfaceVariant'}
            isDimmed={!isAvailable}
            onPress={() =>
              isAvailable
                ? updateLibraryScreenState(library.id, { activeView: view })
                : showSnackbar({ text: CALENDAR_HINT, tone: 'info' })
            }
          />
        );
      })}
    </BottomBar>
  );
});

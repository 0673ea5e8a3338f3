import type { ReactElement } from 'react';

import { VIEWS } from '@/constants/views';
import { useLibrary } from '@/contexts/LibraryContext';
import { isViewAvailable } from '@/domain/viewState';
import { showSnackbar } from '@/stores/snackbarStore';
import { VIEW_TYPES, type ViewType } from '@/types/library';

import { BottomBar, BottomBarItem } from './BottomBar';

interface ViewTabBarProps {
  activeView: ViewType;
  onChange: (view: ViewType) => void;
}

const CALENDAR_HINT = 'Calendar needs a date field. Add one in Library settings.';

export function ViewTabBar({ activeView, onChange }: ViewTabBarProps): ReactElement {
  const { fields } = useLibrary();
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
              isAvailable ? onChange(view) : showSnackbar({ text: CALENDAR_HINT, tone: 'info' })
            }
          />
        );
      })}
    </BottomBar>
  );
}

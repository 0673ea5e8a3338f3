import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { VIEWS } from '@/constants/views';
import { useLibrary } from '@/contexts/LibraryContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { isViewAvailable } from '@/domain/viewState';
import { showSnackbar } from '@/stores/snackbarStore';
import { VIEW_TYPES, type ViewType } from '@/types/library';

interface ViewTabBarProps {
  activeView: ViewType;
  onChange: (view: ViewType) => void;
}

export const TAB_BAR_HEIGHT = 62;

const CALENDAR_HINT = 'Calendar needs a date field. Add one in Library settings.';

export function ViewTabBar({ activeView, onChange }: ViewTabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fields } = useLibrary();
  const views = VIEW_TYPES.filter((view) => view !== 'graph' || isViewAvailable(view, fields));
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {views.map((view) => {
        const { label, icon } = VIEWS[view];
        const isActive = view === activeView;
        const isAvailable = isViewAvailable(view, fields);
        const color = isActive ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={view}
            role="tab"
            aria-label={isAvailable ? label : `${label}, unavailable`}
            aria-selected={isActive}
            onPress={() =>
              isAvailable ? onChange(view) : showSnackbar({ text: CALENDAR_HINT, tone: 'info' })
            }
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                isActive && styles.activeIndicator,
                !isAvailable && styles.unavailable,
              ]}
            >
              <Icon name={icon} color={color} />
            </View>
            <AppText
              aria-disabled={!isAvailable}
              variant="captionMedium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={!isAvailable && styles.unavailable}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: { paddingHorizontal: 18, paddingVertical: SPACING.xs, borderRadius: RADII.round },
  activeIndicator: { backgroundColor: colors.tagContainer },
  unavailable: { opacity: 0.4 },
}));

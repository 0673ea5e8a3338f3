import type { ReactElement, ReactNode } from 'react';
import { type Role, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

interface BottomBarProps {
  role: Role;
  children: ReactNode;
}

interface BottomBarItemProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-selected' | 'disabled' | 'onPress'
> {
  label: string;
  icon: IconName;
  color: ColorName;
  isDimmed: boolean;
}

export const BOTTOM_BAR_HEIGHT = 62;

export function BottomBar({ role, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role={role} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {children}
    </View>
  );
}

export function BottomBarItem({
  label,
  icon,
  color,
  isDimmed,
  ...touchableProps
}: BottomBarItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.item} {...touchableProps}>
      <View aria-disabled={isDimmed} style={[styles.content, isDimmed && styles.dimmed]}>
        <View style={[styles.indicator, touchableProps['aria-selected'] && styles.selectedIndicator]}>
          <Icon name={icon} color={color} />
        </View>
        <AppText variant="captionMedium" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </View>
    </Touchable>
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
  item: { flex: 1, maxWidth: 160, minHeight: BOTTOM_BAR_HEIGHT, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 2 },
  dimmed: { opacity: 0.4 },
  indicator: { paddingHorizontal: 18, paddingVertical: SPACING.xs, borderRadius: RADII.round },
  selectedIndicator: { backgroundColor: colors.tagContainer },
}));

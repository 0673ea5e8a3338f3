import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ChipTone = 'neutral' | 'tag' | 'selected';

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress: () => void;
  tone?: ChipTone;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Adds a separate button named "Remove {label}". */
  onRemove?: () => void;
}

const TONE_COLORS: Record<ChipTone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  tag: { background: 'tagContainer', foreground: 'onTagContainer' },
  selected: { background: 'primary', foreground: 'onPrimary' },
};

const VERTICAL_INSET = (SIZES.touchTarget - SIZES.chip) / 2;

export function Chip(props: ChipProps): ReactElement {
  const { label, tone = 'neutral', icon, leading, trailingIcon, onRemove, ...touchableProps } = props;
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={styles.chip}>
      <View style={[styles.face, { backgroundColor: colors[background] }]} />
      <Touchable
        aria-label={label}
        style={[styles.content, onRemove && styles.removableContent]}
        {...touchableProps}
      >
        {leading}
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.remove}>
          <Icon name="close" size={17} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

/** Wraps chips onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', flexDirection: 'row' },
  face: {
    position: 'absolute',
    top: VERTICAL_INSET,
    bottom: VERTICAL_INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.round,
  },
  content: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  removableContent: { paddingEnd: 0 },
  label: { flexShrink: 1 },
  remove: {
    width: SIZES.touchTarget,
    marginStart: -SPACING.md,
    paddingStart: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});

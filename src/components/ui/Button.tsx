import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveFilled';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A small pill, for headers and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error' },
  destructiveFilled: { background: 'errorContainer', foreground: 'error' },
};

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact = false,
    isDisabled = false,
    isBusy = false,
  } = props;
  const { colors } = useTheme();
  const enabledColors = VARIANT_COLORS[variant];
  const background = isDisabled && enabledColors.background ? 'surfaceVariant' : enabledColors.background;
  const foreground = isDisabled ? 'onSurfaceVariant' : enabledColors.foreground;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.touchArea, props.style]}
    >
      <View
        style={[
          styles.face,
          isCompact && styles.compactFace,
          background ? { backgroundColor: colors[background] } : styles.plainFace,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
        {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
        <AppText
          variant={isCompact ? 'labelStrong' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  face: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compactFace: { minHeight: 38, gap: 6, paddingHorizontal: SPACING.lg, borderRadius: RADII.round },
  plainFace: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});

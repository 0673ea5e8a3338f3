import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { RADII, SIZES } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'muted' | 'square' | 'squareActive' | 'round' | 'overlay';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

const VARIANTS: Record<IconButtonVariant, { background?: ColorName; foreground: ColorName; radius: number }> =
  {
    plain: { foreground: 'onSurface', radius: RADII.round },
    muted: { foreground: 'onSurfaceVariant', radius: RADII.round },
    square: { background: 'surfaceVariant', foreground: 'onSurface', radius: RADII.input },
    squareActive: { background: 'primary', foreground: 'onPrimary', radius: RADII.input },
    round: { background: 'surfaceVariant', foreground: 'primary', radius: RADII.round },
    overlay: { background: 'photoOverlay', foreground: 'onPhotoOverlay', radius: RADII.round },
  };

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, radius } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { borderRadius: radius, backgroundColor: background && colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});

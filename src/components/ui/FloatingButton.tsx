import type { ReactElement } from 'react';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
}

/** The add button, in the bottom trailing corner of its parent. */
export function FloatingButton({
  label,
  onPress,
  isLabelVisible = false,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLabelVisible && styles.extended]}
    >
      <Icon name="add" size={26} color="onPrimary" />
      {isLabelVisible && (
        <AppText variant="bodyStrong" color="onPrimary">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    minWidth: SIZES.floatingButton,
    minHeight: SIZES.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  extended: { paddingStart: 18, paddingEnd: 22 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SnackbarProps {
  /** Distance from the safe area's bottom edge, to clear a tab bar or a floating button. */
  bottomOffset?: number;
}

const TONE_ICONS = { success: 'check-circle', info: 'info-outline', error: 'error-outline' } as const;

/** Displays the current message of the snackbar store. */
export function Snackbar({ bottomOffset = 0 }: SnackbarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);

  if (!message) return null;
  const { text, tone = 'success', action } = message;
  const bottom = insets.bottom + bottomOffset;
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.container, { bottom }]}>
      <View role="alert" style={styles.snackbar}>
        <View style={styles.message}>
          <Icon name={TONE_ICONS[tone]} size={20} color="background" />
          <AppText variant="label" color="background" style={styles.text}>
            {text}
          </AppText>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          >
            <AppText variant="labelStrong" color="tagContainer">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colors.onSurface,
    boxShadow: SHADOWS.floating,
    // Only the action takes touches, so the message never blocks the controls under it.
    pointerEvents: 'box-none',
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

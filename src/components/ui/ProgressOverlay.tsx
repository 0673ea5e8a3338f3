import { type ReactElement, use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { APPEARANCE_DELAY_MS, RADII, SPACING } from '@/constants/tokens';
import { ScreenCoverContext } from '@/contexts/ScreenCoverContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { Action } from '@/hooks/useAction';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { AppText } from './AppText';
import { Button } from './Button';

interface ProgressOverlayProps {
  title: string;
  action: Action;
}

function ProgressPanel({ title, action }: ProgressOverlayProps): ReactElement {
  const styles = useStyles();
  const setIsScreenCovered = use(ScreenCoverContext);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    setIsScreenCovered?.(true);
    return () => setIsScreenCovered?.(false);
  }, [setIsScreenCovered, title]);

  const percentage = Math.round((action.progress ?? 0) * 100);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.panel}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
        <AppText variant="secondary" color="onSurfaceVariant">
          {`${percentage}% · Keep Fieldkeep open`}
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={action.cancel} />
      </View>
    </View>
  );
}

/**
 * Covers a screen while `action` reports progress; pass it as `Screen`'s `overlay`.
 * It is not a native modal, so a dialog or the share sheet can follow it at once.
 */
export function ProgressOverlay({ title, action }: ProgressOverlayProps): ReactElement | null {
  const isRunning = action.progress !== null;
  const isVisible = useDebouncedValue(isRunning, APPEARANCE_DELAY_MS);
  if (!isRunning) return null;
  return isVisible ? (
    <ProgressPanel title={title} action={action} />
  ) : (
    <View style={StyleSheet.absoluteFill} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
  bar: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.primary },
}));

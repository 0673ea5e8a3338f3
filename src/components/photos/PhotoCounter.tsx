import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface PhotoCounterProps {
  index: number;
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ index, count, style }: PhotoCounterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.counter, style]}>
      <AppText aria-live="polite" variant="tag" color="onPhotoOverlay">
        {`${index + 1} / ${count}`}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
}));

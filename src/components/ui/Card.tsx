import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { ThemeColors } from '@/constants/themes';
import { RADII, SHADOWS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

/** The card's surface, for pressable cards that cannot be a `Card`. */
export function getCardStyle(colors: ThemeColors): ViewStyle {
  return { backgroundColor: colors.surface, borderRadius: RADII.card, boxShadow: SHADOWS.card };
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: getCardStyle(colors),
  padded: { padding: SPACING.lg },
}));

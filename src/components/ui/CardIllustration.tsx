import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface CardIllustrationProps {
  /** The icon tiles of the front card, and optionally of the two cards behind it. */
  centerTile: ReactNode;
  leftTile?: ReactNode;
  rightTile?: ReactNode;
}

export const ILLUSTRATION_TILE_SIZE = 40;

/** Three fanned cards, for empty and error states. */
export function CardIllustration({ centerTile, leftTile, rightTile }: CardIllustrationProps): ReactElement {
  const styles = useStyles();
  const cards = [
    { tile: leftTile, style: styles.leftCard },
    { tile: rightTile, style: styles.rightCard },
    { tile: centerTile, style: null },
  ];
  return (
    <View aria-hidden style={styles.illustration}>
      {cards.map(({ tile, style }, index) => (
        <View key={index} style={[styles.card, style]}>
          {tile ?? <View style={styles.blankTile} />}
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  illustration: { width: 230, height: 136, alignItems: 'center' },
  card: {
    position: 'absolute',
    width: 88,
    height: 108,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    // A shadow does not separate the cards on a dark background.
    boxShadow: isDark ? `0 0 0 1.5px ${colors.divider}` : '0 4px 14px rgba(20, 12, 6, 0.12)',
  },
  leftCard: { transform: [{ translateX: -60 }, { translateY: 18 }, { rotate: '-12deg' }] },
  rightCard: {
    alignItems: 'flex-end',
    transform: [{ translateX: 60 }, { translateY: 18 }, { rotate: '12deg' }],
  },
  blankTile: {
    width: ILLUSTRATION_TILE_SIZE,
    height: ILLUSTRATION_TILE_SIZE,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  line: { width: '100%', height: 7, borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
  shortLine: { width: '60%' },
}));

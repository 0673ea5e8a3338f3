import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue, Theme } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';

interface ThemeMiniatureProps {
  theme: Theme;
}

const CARD_HUES: Hue[] = ['orange', 'green'];

/** A small picture of Home in the colours of `theme`. */
export function ThemeMiniature({ theme }: ThemeMiniatureProps): ReactElement {
  const { colors } = theme;
  return (
    <View style={[styles.miniature, { backgroundColor: colors.background }]}>
      <View style={[styles.title, { backgroundColor: colors.onSurface }]} />
      <View style={styles.cards}>
        {CARD_HUES.map((hue) => (
          <View
            key={hue}
            style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }]}
          >
            <View style={[styles.tile, { backgroundColor: theme.hues[hue].container }]}>
              <View style={[styles.glyph, { backgroundColor: theme.hues[hue].foreground }]} />
            </View>
            <View style={[styles.line, { backgroundColor: colors.outline }]} />
          </View>
        ))}
      </View>
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  miniature: { flex: 1, gap: SPACING.sm, padding: 10 },
  title: { width: 36, height: 6, borderRadius: RADII.round },
  cards: { flexDirection: 'row', gap: 6 },
  card: { flex: 1, gap: 6, padding: 6, borderRadius: 8, borderWidth: StyleSheet.hairlineWidth },
  tile: { alignSelf: 'flex-start', padding: 5, borderRadius: 5 },
  glyph: { width: 6, height: 6, borderRadius: 2 },
  line: { width: '70%', height: 4, borderRadius: RADII.round },
  button: { alignSelf: 'flex-end', width: 34, height: 13, borderRadius: RADII.round },
});

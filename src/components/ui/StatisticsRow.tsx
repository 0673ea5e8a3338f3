import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING, TEXT_VARIANTS, type TextVariant } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface StatisticsRowProps {
  statistics: { label: string; value: string }[];
  valueVariant?: TextVariant;
}

/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** The margins of the screen and of the enclosing card. */
const HORIZONTAL_MARGIN = 4 * SPACING.lg;

/** Figures side by side, or one on each line when they would not fit. Each one's accessible name is "label: value". */
export function StatisticsRow({ statistics, valueVariant = 'bodyStrong' }: StatisticsRowProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = statistics.reduce((sum, { label, value }) => {
    const textSize = Math.max(
      value.length * TEXT_VARIANTS[valueVariant].fontSize,
      label.length * TEXT_VARIANTS.caption.fontSize,
    );
    return sum + textSize * CHARACTER_WIDTH_RATIO * fontScale + SPACING.sm;
  }, 0);
  const isStacked = requiredWidth > Math.min(width, SIZES.maxFormWidth) - HORIZONTAL_MARGIN;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.line : [styles.cell, index > 0 && styles.divided]}
        >
          <AppText variant={valueVariant} align={isStacked ? 'right' : 'center'} style={styles.value}>
            {value}
          </AppText>
          <AppText variant={isStacked ? 'secondary' : 'caption'} color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, gap: 2, paddingHorizontal: SPACING.xs },
  divided: { borderStartWidth: 1, borderStartColor: colors.divider },
  stack: { gap: SPACING.sm },
  line: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  value: { flexShrink: 1, minWidth: 0 },
}));

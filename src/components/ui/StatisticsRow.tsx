import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING, type TextVariant } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface StatisticsRowProps {
  statistics: { label: string; value: string }[];
  valueVariant?: TextVariant;
}

/** Figures side by side. Each one's accessible name is "label: value". */
export function StatisticsRow({ statistics, valueVariant = 'bodyStrong' }: StatisticsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <AppText variant={valueVariant} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%', gap: 2, paddingHorizontal: SPACING.xs },
  divided: { borderStartWidth: 1, borderStartColor: colors.divider },
}));

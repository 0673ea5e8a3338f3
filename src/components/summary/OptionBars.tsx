import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RADII, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { createStylesHook, useIconHue } from '@/contexts/ThemeContext';
import type { OptionCount } from '@/domain/summary';
import { formatEntryCount, formatInteger } from '@/utils/phrases';

interface OptionBarsProps {
  /** The most frequent first. */
  optionCounts: readonly OptionCount[];
  recordCount: number;
}

const COLLAPSED_OPTION_COUNT = 8;
const BAR_HEIGHT = 8;

function formatShare(count: number, recordCount: number): string {
  const percentage = Math.round((count / recordCount) * 100);
  if (percentage === 0 && count > 0) return '<1%';
  return percentage === 100 && count < recordCount ? '>99%' : `${percentage}%`;
}

export function OptionBars({ optionCounts, recordCount }: OptionBarsProps): ReactElement {
  const styles = useStyles();
  const hue = useIconHue(useLibrary().library.icon);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCounts = isExpanded ? optionCounts : optionCounts.slice(0, COLLAPSED_OPTION_COUNT);
  const highestCount = optionCounts[0]?.count ?? 1;

  return (
    <>
      {visibleCounts.map(({ option, count }) => (
        <View
          key={option}
          accessible
          role="group"
          aria-label={`${option}: ${formatEntryCount(count)}, ${formatShare(count, recordCount)}`}
          style={styles.option}
        >
          <View style={styles.texts}>
            <AppText variant="secondary" numberOfLines={2} style={styles.label}>
              {option}
            </AppText>
            <AppText variant="labelStrong">{formatInteger(count)}</AppText>
            <AppText variant="caption" color="onSurfaceVariant" align="right" style={styles.share}>
              {formatShare(count, recordCount)}
            </AppText>
          </View>
          <View style={styles.track}>
            {count > 0 && (
              <View
                style={[
                  styles.bar,
                  { width: `${(count / highestCount) * 100}%`, backgroundColor: hue.foreground },
                ]}
              />
            )}
          </View>
        </View>
      ))}
      {visibleCounts.length < optionCounts.length && (
        <Button
          isCompact
          variant="text"
          label={`Show all ${optionCounts.length} options`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { gap: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  label: { flex: 1 },
  share: { minWidth: 36 },
  track: { height: BAR_HEIGHT, borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.round },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { GraphModel } from '@/domain/graph/model';
import { formatDay } from '@/domain/values/dates';
import { formatNumber } from '@/domain/values/numberText';
import type { RecordKey } from '@/types/record';
import type { GraphRange } from '@/types/viewState';

import { RANGE_LABELS } from './graphRanges';
import { GraphTitle } from './GraphTitle';
import { LineChart } from './LineChart';

interface GraphCardProps {
  model: GraphModel;
  range: GraphRange;
  onToggleTrend: () => void;
  onOpenRecord: (key: RecordKey) => void;
}

const MAX_DISPLAY_VALUE_LENGTH = 12;

/** Its colour is neutral, since a rise is good in one library and bad in another. */
function ChangeBadge({ model, range }: Pick<GraphCardProps, 'model' | 'range'>): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { change, series } = model;
  const period =
    range === 'all'
      ? `since ${formatDay(series.dates[0] ?? '', 'short', locale)}`
      : `in ${RANGE_LABELS[range]}`;
  const text = `${change === 0 ? 'No change' : formatNumber(Math.abs(change), locale)} ${period}`;
  const direction = change > 0 ? 'Up' : 'Down';
  return (
    <View
      accessible
      role="group"
      aria-label={change === 0 ? text : `${direction} ${text}`}
      style={styles.badge}
    >
      {change !== 0 && <Icon name={change > 0 ? 'north-east' : 'south-east'} size={14} color="onSurface" />}
      <AppText variant="tag" style={styles.badgeText}>
        {text}
      </AppText>
    </View>
  );
}

export function GraphCard({ model, range, onToggleTrend, onOpenRecord }: GraphCardProps): ReactElement {
  const styles = useStyles();
  const latestValue = formatNumber(model.latestValue, useLocale());
  const isTrendVisible = model.trendValues !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <GraphTitle />
        <View style={styles.trendSwitch}>
          <Chip
            role="switch"
            aria-checked={isTrendVisible}
            aria-label="Trend"
            label="Trend"
            icon={isTrendVisible ? 'check' : 'timeline'}
            tone={isTrendVisible ? 'tag' : 'neutral'}
            onPress={onToggleTrend}
          />
        </View>
      </View>
      <View style={styles.valueRow}>
        <View accessible role="group" aria-label={`Latest: ${latestValue}`} style={styles.latestValue}>
          <AppText
            variant={latestValue.length > MAX_DISPLAY_VALUE_LENGTH ? 'title' : 'display'}
            maxFontSizeMultiplier={1.4}
          >
            {latestValue}
          </AppText>
        </View>
        <ChangeBadge model={model} range={range} />
      </View>
      <LineChart model={model} onOpenRecord={onOpenRecord} />
      {isTrendVisible && (
        <View style={styles.legend}>
          <View style={styles.legendLine} />
          <AppText variant="caption" color="onSurfaceVariant">
            {`${model.trendWindowDays}-day average`}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  trendSwitch: { marginEnd: -SPACING.xs },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginBottom: SPACING.md,
  },
  latestValue: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  badgeText: { flexShrink: 1 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  legendLine: { width: 18, height: 3, borderRadius: RADII.round, backgroundColor: colors.onSurface },
}));

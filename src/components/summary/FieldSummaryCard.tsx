import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import type { NumberStatistics } from '@/domain/statistics';
import type { FieldSummary } from '@/domain/summary';
import { formatNumber } from '@/domain/values/numberText';
import { formatInteger } from '@/utils/phrases';

import { OptionBars } from './OptionBars';

interface FieldSummaryCardProps {
  summary: FieldSummary;
  recordCount: number;
}

function NumberTotals({ sum, average, minimum, maximum }: NumberStatistics): ReactElement {
  const locale = useLocale();
  return (
    <StatisticsRow
      statistics={[
        { label: 'Sum', value: formatNumber(sum, locale) },
        { label: 'Average', value: formatNumber(average, locale) },
        { label: 'Lowest', value: formatNumber(minimum, locale) },
        { label: 'Highest', value: formatNumber(maximum, locale) },
      ]}
    />
  );
}

export function FieldSummaryCard({ summary, recordCount }: FieldSummaryCardProps): ReactElement {
  const { field } = summary;
  const emptyCount =
    summary.kind === 'choice' ? summary.emptyCount : recordCount - (summary.statistics?.count ?? 0);
  const hasValues = emptyCount < recordCount;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={FIELD_TYPE_DEFINITIONS[field.type].icon} size={18} />
        <AppText role="heading" variant="bodyStrong" style={styles.label}>
          {field.label}
        </AppText>
        {emptyCount > 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hasValues ? `${formatInteger(emptyCount)} empty` : 'No values'}
          </AppText>
        )}
      </View>
      {summary.kind === 'number' && summary.statistics && <NumberTotals {...summary.statistics} />}
      {summary.kind === 'choice' && hasValues && (
        <OptionBars optionCounts={summary.optionCounts} recordCount={recordCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});

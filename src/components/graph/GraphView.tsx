import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { SIZES, SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import type { NumberStatistics } from '@/domain/statistics';
import { formatNumber } from '@/domain/values/numberText';
import { useGraph } from '@/hooks/graph/useGraph';
import type { RecordCriteria } from '@/types/viewState';
import { formatInteger } from '@/utils/phrases';

import { EmptyGraphCard } from './EmptyGraphCard';
import { GraphCard } from './GraphCard';
import { RANGE_OPTIONS } from './graphRanges';

interface GraphViewProps {
  criteria: RecordCriteria;
}

function StatisticsCard({ minimum, average, maximum, count }: NumberStatistics): ReactElement {
  const locale = useLocale();
  return (
    <Card style={styles.statistics}>
      <StatisticsRow
        statistics={[
          { label: 'Lowest', value: formatNumber(minimum, locale) },
          { label: 'Average', value: formatNumber(average, locale) },
          { label: 'Highest', value: formatNumber(maximum, locale) },
          { label: 'Entries', value: formatInteger(count) },
        ]}
      />
    </Card>
  );
}

export function GraphView({ criteria }: GraphViewProps): ReactElement {
  const graph = useGraph(criteria);
  const { model, range, error, setRange } = graph;
  if (error) return <ErrorState title="The graph couldn’t be drawn" error={error} onRetry={graph.refetch} />;
  if (model === undefined) return <LoadingState shape="panel" />;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      {model ? (
        <GraphCard
          model={model}
          range={range}
          onToggleTrend={graph.toggleTrend}
          onOpenRecord={graph.openRecord}
        />
      ) : (
        <EmptyGraphCard onShowAll={graph.canDrawAll ? () => setRange('all') : undefined} />
      )}
      {model && <StatisticsCard {...model.statistics} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SIZES.floatingButtonClearance },
  statistics: { paddingVertical: SPACING.md },
});

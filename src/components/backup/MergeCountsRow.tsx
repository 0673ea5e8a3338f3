import type { ReactElement } from 'react';

import { StatisticsRow } from '@/components/ui/StatisticsRow';
import type { MergeCounts } from '@/services/backup/mergePlan';
import { formatInteger } from '@/utils/phrases';

interface MergeCountsRowProps {
  counts: MergeCounts;
}

export function MergeCountsRow({ counts }: MergeCountsRowProps): ReactElement {
  return (
    <StatisticsRow
      valueVariant="title"
      statistics={[
        { label: 'Added', value: formatInteger(counts.added) },
        { label: 'Updated', value: formatInteger(counts.updated) },
        { label: 'Unchanged', value: formatInteger(counts.unchanged) },
      ]}
    />
  );
}

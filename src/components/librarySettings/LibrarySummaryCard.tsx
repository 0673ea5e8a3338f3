import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LibraryTile } from '@/components/ui/IconTile';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLibrary } from '@/contexts/LibraryContext';
import { useRecordCount } from '@/hooks/useRecordCount';
import { formatCount, formatEntryCount } from '@/utils/phrases';

interface LibrarySummaryCardProps {
  /** A compact button: at the trailing edge where it fits, and otherwise below. */
  action?: ReactNode;
}

const MIN_SINGLE_LINE_WIDTH = 375;

/** Introduces the open library with its numbers of fields and records. */
export function LibrarySummaryCard({ action }: LibrarySummaryCardProps): ReactElement {
  const { library, fields } = useLibrary();
  const recordCount = useRecordCount();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH * fontScale;
  const fieldCountText = formatCount(fields.length, 'field');
  return (
    <SummaryCard
      tile={<LibraryTile icon={library.icon} />}
      title={library.name}
      subtitle={
        recordCount === undefined ? fieldCountText : `${fieldCountText} · ${formatEntryCount(recordCount)}`
      }
      trailing={isSingleLine && action}
    >
      {!isSingleLine && action}
    </SummaryCard>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { LibraryTile } from '@/components/ui/IconTile';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLibrary } from '@/contexts/LibraryContext';
import { useRecordCount } from '@/hooks/useRecordCount';
import { formatCount, formatEntryCount } from '@/utils/phrases';

interface LibrarySummaryCardProps {
  trailing?: ReactNode;
}

/** Introduces the open library with its numbers of fields and records. */
export function LibrarySummaryCard({ trailing }: LibrarySummaryCardProps): ReactElement {
  const { library, fields } = useLibrary();
  const recordCount = useRecordCount();
  const fieldCountText = formatCount(fields.length, 'field');
  return (
    <SummaryCard
      tile={<LibraryTile icon={library.icon} />}
      title={library.name}
      subtitle={
        recordCount === undefined ? fieldCountText : `${fieldCountText} · ${formatEntryCount(recordCount)}`
      }
      trailing={trailing}
    />
  );
}

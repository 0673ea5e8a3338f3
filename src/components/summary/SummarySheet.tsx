import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextPlaceholder } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { getUserMessage } from '@/domain/errors';
import { getSearchWords } from '@/domain/text';
import { useLibraryQuery } from '@/hooks/useServiceQuery';
import { summarizeRecords } from '@/services/summary';
import type { RecordCriteria } from '@/types/viewState';
import { formatEntryCount } from '@/utils/phrases';

import { FieldSummaryCard } from './FieldSummaryCard';

interface SummarySheetProps {
  criteria: RecordCriteria;
  isVisible: boolean;
  onClose: () => void;
}

function SummaryContent({ filters, searchText }: RecordCriteria): ReactElement {
  const criteria = { filters, searchText };
  const isFiltered = filters.length > 0 || getSearchWords(searchText).length > 0;
  const {
    data: summary,
    error,
    refetch,
  } = useLibraryQuery(['summary', criteria], (context, libraryId) =>
    summarizeRecords(context, libraryId, criteria),
  );

  if (error) {
    const message = getUserMessage(error, 'Nothing has been changed or lost.');
    return (
      <>
        <Notice tone="error" title="The summary couldn’t be loaded" message={message} />
        <Button label="Retry" icon="refresh" onPress={() => void refetch()} />
      </>
    );
  }
  if (!summary) {
    return (
      <Card accessible role="progressbar" aria-label="Loading" isPadded={false}>
        <TextPlaceholder />
        <TextPlaceholder />
      </Card>
    );
  }
  if (summary.recordCount === 0) {
    const message = isFiltered
      ? 'No entries match the search and filters.'
      : 'Add an entry, and its totals appear here.';
    return <Notice icon="functions" title="Nothing to add up" message={message} />;
  }

  const countText = formatEntryCount(summary.recordCount);
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant">
        {isFiltered ? `${countText} matching the search and filters` : `${countText} in this library`}
      </AppText>
      {summary.fieldSummaries.length === 0 && (
        <Notice
          icon="functions"
          title="No fields to add up"
          message="Add a number or choice field in Library settings to see totals here."
        />
      )}
      {summary.fieldSummaries.map((fieldSummary) => (
        <FieldSummaryCard
          key={fieldSummary.field.id}
          summary={fieldSummary}
          recordCount={summary.recordCount}
        />
      ))}
    </>
  );
}

export function SummarySheet({ criteria, isVisible, onClose }: SummarySheetProps): ReactElement {
  return (
    <BottomSheet title="Summary" isVisible={isVisible} onClose={onClose}>
      <SummaryContent {...criteria} />
    </BottomSheet>
  );
}

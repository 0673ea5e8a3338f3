import type { ReactElement } from 'react';

import type { RecordRenderer } from '@/components/records/RecordList';
import { LoadingState } from '@/components/ui/LoadingState';
import type { RecordQuery } from '@/types/viewState';

interface CalendarViewProps {
  query: RecordQuery;
  renderRecord: RecordRenderer;
}

export function CalendarView(_props: CalendarViewProps): ReactElement {
  return <LoadingState shape="panel" />;
}

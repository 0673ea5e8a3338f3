import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import type { RecordCriteria } from '@/types/viewState';

interface GraphViewProps {
  criteria: RecordCriteria;
}

export function GraphView(_props: GraphViewProps): ReactElement {
  return <LoadingState shape="panel" />;
}

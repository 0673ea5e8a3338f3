import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { RecordCriteria } from '@/types/viewState';

interface SummarySheetProps {
  criteria: RecordCriteria;
  isVisible: boolean;
  onClose: () => void;
}

export function SummarySheet({ isVisible, onClose }: SummarySheetProps): ReactElement {
  return (
    <BottomSheet title="Summary" isVisible={isVisible} onClose={onClose}>
      {null}
    </BottomSheet>
  );
}

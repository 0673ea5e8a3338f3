import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** Round, so that it differs from a checkbox field in the same row. */
export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
      size={24}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
}

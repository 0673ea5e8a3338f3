import type { ReactElement } from 'react';

import type { IconName } from '@/types/icon';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './RowGroup';
import { RadioRow } from './SelectionRows';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isVisible: boolean;
  onClose: () => void;
}

/** A single selection that closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

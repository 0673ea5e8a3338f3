import { type ReactElement, useRef } from 'react';

import type { IconName } from '@/types/icon';

import { BottomSheet } from './BottomSheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed, so it can present a dialog, a sheet or a picker. */
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped, for conditional items. */
  items: (MenuItem | false)[];
  isVisible: boolean;
  onClose: () => void;
}

export function MenuSheet({ title, items, isVisible, onClose }: MenuSheetProps): ReactElement {
  const selectedItemRef = useRef<MenuItem | null>(null);
  const visibleItems = items.filter((item) => item !== false);
  const groups = [
    visibleItems.filter((item) => !item.isDestructive),
    visibleItems.filter((item) => item.isDestructive),
  ];

  const selectItem = (item: MenuItem): void => {
    selectedItemRef.current = item;
    onClose();
  };

  const runSelectedItem = (): void => {
    selectedItemRef.current?.onSelect();
    selectedItemRef.current = null;
  };

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose} onClosed={runSelectedItem}>
      {groups.map(
        (group, groupIndex) =>
          group.length > 0 && (
            <RowGroup key={groupIndex}>
              {group.map((item) => (
                <Row
                  key={item.label}
                  label={item.label}
                  icon={item.icon}
                  description={item.description}
                  isDestructive={item.isDestructive}
                  onPress={() => selectItem(item)}
                />
              ))}
            </RowGroup>
          ),
      )}
    </BottomSheet>
  );
}

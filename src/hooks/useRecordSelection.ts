import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { RecordKey } from '@/types/record';

export interface RecordSelection {
  isActive: boolean;
  /** Only keys among the visible records, so an action never reaches a record that a search or filter hides. */
  selectedKeys: RecordKey[];
  isSelected: (key: RecordKey) => boolean;
  toggleKey: (key: RecordKey) => void;
  /** Also starts selecting. */
  selectKeys: (keys: readonly RecordKey[]) => void;
  endSelection: () => void;
}

export function useRecordSelection(visibleKeys: readonly RecordKey[] | undefined): RecordSelection {
  const [keySet, setKeySet] = useState<ReadonlySet<RecordKey> | null>(null);
  const selectedKeys = useMemo(
    () => (keySet && visibleKeys?.filter((key) => keySet.has(key))) ?? [],
    [keySet, visibleKeys],
  );
  const endSelection = (): void => setKeySet(null);
  // Android's back button ends the selection before it leaves the screen.
  usePreventRemove(keySet !== null, endSelection);

  return {
    isActive: keySet !== null,
    selectedKeys,
    isSelected: (key) => keySet?.has(key) ?? false,
    toggleKey: (key) =>
      setKeySet((previousSet) => {
        const newSet = new Set(previousSet);
        if (!newSet.delete(key)) newSet.add(key);
        return newSet;
      }),
    selectKeys: (keys) => setKeySet(new Set(keys)),
    endSelection,
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { RecordKey } from '@/types/record';
import { toggleItem } from '@/utils/collections';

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
  // Android's back button ends the selection before it leaves the screen.
  usePreventRemove(keySet !== null, () => setKeySet(null));

  return useMemo(
    () => ({
      isActive: keySet !== null,
      selectedKeys: (keySet && visibleKeys?.filter((key) => keySet.has(key))) ?? [],
      isSelected: (key) => keySet?.has(key) ?? false,
      toggleKey: (key) => setKeySet(new Set(toggleItem([...(keySet ?? [])], key))),
      selectKeys: (keys) => setKeySet(new Set(keys)),
      endSelection: () => setKeySet(null),
    }),
    [keySet, visibleKeys],
  );
}

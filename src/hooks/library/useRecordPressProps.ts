import { useNavigation } from '@react-navigation/native';

import type { TouchableProps } from '@/components/ui/Touchable';
import { usePlatform } from '@/contexts/ServicesContext';
import type { DisplayRecord } from '@/types/record';

import type { RecordSelection } from './useRecordSelection';

export type RecordPressProps = Pick<TouchableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked'>;

/** A tap opens the record and a long press starts selecting; while selecting, a tap toggles it. */
export function useRecordPressProps(record: DisplayRecord, selection?: RecordSelection): RecordPressProps {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const toggleRecord = (): void => {
    haptics.playSelection();
    selection?.toggleKey(record.key);
  };
  if (selection?.isActive) {
    return { role: 'checkbox', 'aria-checked': selection.isSelected(record.key), onPress: toggleRecord };
  }
  return {
    onPress: () => navigation.navigate('RecordDetail', { libraryId: record.libraryId, recordId: record.id }),
    onLongPress: selection && toggleRecord,
  };
}

import type { ReactElement } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { isChoiceField } from '@/domain/fieldTypes';
import { countRecords } from '@/services/recordQueries';
import type { Field } from '@/types/field';
import type { EditedOption } from '@/types/libraryForm';
import { formatCount } from '@/utils/phrases';

import { useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';

interface OptionRemoval {
  /** Removes an unused option at once, and asks first when records use it. */
  requestRemoval: (option: EditedOption) => void;
  removalDialog: ReactElement | null;
}

export function useOptionRemoval(
  storedField: Field | undefined,
  onRemove: (option: EditedOption) => void,
): OptionRemoval {
  const context = useServiceContext();
  const action = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const confirmRemoval = async ({ name, sourceName }: EditedOption): Promise<boolean> => {
    if (!storedField || !isChoiceField(storedField) || sourceName === null) return true;
    const recordCount = await countRecords(context, storedField.libraryId, {
      searchText: '',
      filters: [{ fieldId: storedField.id, op: 'isAnyOf', value: [sourceName] }],
    });
    if (recordCount === 0) return true;
    return requestConfirmation({
      title: `Remove “${name}”?`,
      message: `${formatCount(recordCount, 'entry uses', 'entries use')} this option, and will lose it when you save.`,
      confirmLabel: 'Remove option',
      isDestructive: true,
    });
  };

  const requestRemoval = (option: EditedOption): void =>
    action.run(async () => {
      if (await confirmRemoval(option)) onRemove(option);
    }, 'The entries that use this option couldn’t be counted. Try again.');

  return { requestRemoval, removalDialog: confirmationDialog };
}

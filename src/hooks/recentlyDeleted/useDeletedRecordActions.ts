import type { ReactElement } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { purgeRecords, restoreRecords } from '@/services/deletedRecords';
import { showSnackbar } from '@/stores/snackbarStore';
import type { RecordKey } from '@/types/record';
import { formatEntryCount } from '@/utils/phrases';

import { useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';

export interface DeletedRecordActions {
  restoreKeys: (keys: readonly RecordKey[]) => void;
  /** Asks for confirmation, then deletes the records permanently. */
  requestPurge: (keys: readonly RecordKey[]) => void;
  purgeDialog: ReactElement | null;
}

export function useDeletedRecordActions(): DeletedRecordActions {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  const action = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const restoreKeys = (keys: readonly RecordKey[]): void =>
    action.run(async () => {
      await restoreRecords(context, libraryId, keys);
      showSnackbar({ text: `${formatEntryCount(keys.length)} restored` });
    }, 'Nothing could be restored. Try again.');

  const requestPurge = (keys: readonly RecordKey[]): void =>
    action.run(async () => {
      const isConfirmed = await requestConfirmation({
        title: `Remove ${keys.length === 1 ? 'this entry' : formatEntryCount(keys.length)} for good?`,
        message: 'Any photos are removed too. This can’t be undone.',
        confirmLabel: 'Remove for good',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await purgeRecords(context, libraryId, keys);
      showSnackbar({ text: `${formatEntryCount(keys.length)} removed for good` });
    }, 'Nothing could be removed. Try again.');

  return { restoreKeys, requestPurge, purgeDialog: confirmationDialog };
}

import type { ReactElement } from 'react';

import { DELETED_RECORD_RETENTION_DAYS } from '@/constants/limits';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import { deleteRecords, restoreRecords } from '@/services/deletedRecords';
import { showSnackbar } from '@/stores/snackbarStore';
import type { RecordKey } from '@/types/record';
import { formatEntryCount } from '@/utils/phrases';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

export interface RecordDeletion {
  /** Asks for confirmation, soft-deletes the records and offers Undo. */
  requestDeletion: (keys: readonly RecordKey[], onDeleted: () => void) => void;
  deletionDialog: ReactElement | null;
}

export function useRecordDeletion(): RecordDeletion {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  const action = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  // Undo runs after the deleting screen has closed, so it cannot use that screen's action.
  const undoDeletion = (keys: readonly RecordKey[]): void => {
    restoreRecords(context, libraryId, keys).catch((error: unknown) =>
      showSnackbar({
        text: getUserMessage(error, 'That couldn’t be undone. Look in Recently deleted.'),
        tone: 'error',
      }),
    );
  };

  const requestDeletion: RecordDeletion['requestDeletion'] = (keys, onDeleted) =>
    action.run(async () => {
      const isSingle = keys.length === 1;
      const isConfirmed = await requestConfirmation({
        title: isSingle ? 'Delete this entry?' : `Delete ${formatEntryCount(keys.length)}?`,
        message: `${isSingle ? 'It stays' : 'They stay'} in Recently deleted, in Library settings, for ${DELETED_RECORD_RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteRecords(context, libraryId, keys);
      onDeleted();
      showSnackbar({
        text: isSingle ? 'Entry deleted' : `${formatEntryCount(keys.length)} deleted`,
        action: { label: 'Undo', onPress: () => undoDeletion(keys) },
      });
    }, 'Nothing was deleted. Try again.');

  return { requestDeletion, deletionDialog: confirmationDialog };
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { deleteLibrary } from '@/services/libraries';
import { showSnackbar } from '@/stores/snackbarStore';
import type { LibrarySummary } from '@/types/library';
import { formatEntryCount } from '@/utils/phrases';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

export interface LibraryDeletion {
  /** Asks for confirmation, deletes the library and returns to Home. */
  requestDeletion: (summary: LibrarySummary) => void;
  deletionDialog: ReactElement | null;
}

function describeLoss(recordCount: number | null): string {
  if (recordCount === 0) return 'It has no entries. Its fields will be deleted.';
  const entries = recordCount === null ? 'all its entries' : `its ${formatEntryCount(recordCount)}`;
  return `This deletes the library with ${entries} and any photos.`;
}

export function useLibraryDeletion(): LibraryDeletion {
  const context = useServiceContext();
  const navigation = useNavigation();
  const action = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const requestDeletion = ({ library, recordCount }: LibrarySummary): void =>
    action.run(async () => {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${library.name}”?`,
        message: `${describeLoss(recordCount)} It can’t be undone.`,
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteLibrary(context, library.id);
      navigation.navigate('Home', undefined, { pop: true });
      showSnackbar({ text: 'Library deleted' });
    }, 'The library couldn’t be deleted. Try again.');

  return { requestDeletion, deletionDialog: confirmationDialog };
}

import { useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { createBackup } from '@/services/backup/createBackup';
import { sendBackup } from '@/services/backup/sendBackup';
import type { FileDestination } from '@/services/temporaryFiles';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatFileSize } from '@/utils/phrases';

import { type Action, useAction } from '../useAction';

export interface BackupCreation {
  action: Action;
  /** Photos that the latest backup left out. */
  missingPhotoCount: number;
  startBackup: (destination: FileDestination) => void;
}

export function useBackupCreation(): BackupCreation {
  const context = useServiceContext();
  const action = useAction();
  const [isSending, setIsSending] = useState(false);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  const startBackup = (destination: FileDestination): void =>
    action.run(async (control) => {
      const backup = await createBackup(context, control);
      setMissingPhotoCount(backup.missingPhotoCount);
      setIsSending(true);
      const isSent = await sendBackup(context, backup, destination).finally(() => setIsSending(false));
      if (!isSent) return;
      // The system does not report what became of a shared file.
      showSnackbar(
        destination === 'directory'
          ? { text: `Backup saved (${formatFileSize(backup.byteCount)})` }
          : { text: 'Backup created. Check that it arrived where you sent it.', tone: 'info' },
      );
    }, 'The backup couldn’t be completed. Your libraries are unchanged, so try again.');

  return {
    // The system's own sheet cannot be cancelled from here, so the progress overlay gives way to it.
    action: isSending ? { ...action, progress: null } : action,
    missingPhotoCount,
    startBackup,
  };
}

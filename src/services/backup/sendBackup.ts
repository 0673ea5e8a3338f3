import { BACKUP_MIME_TYPE } from '@/domain/backup/format';

import type { ServiceContext } from '../context';
import { runSystemDialog } from '../locks/autoLock';
import { updateSettings } from '../settings';
import type { CreatedBackup } from './createBackup';

export type BackupDestination = 'shareSheet' | 'directory';

/** Passes a backup to the system, and records its time as the last backup. Returns false if the user cancels. */
export async function sendBackup(
  context: ServiceContext,
  { path, createdAt }: CreatedBackup,
  destination: BackupDestination,
): Promise<boolean> {
  const { files, sharing } = context.platform;
  const isSent = await runSystemDialog(context, () =>
    destination === 'shareSheet'
      ? sharing.shareFile(path, BACKUP_MIME_TYPE)
      : sharing.saveToDirectory(path, BACKUP_MIME_TYPE),
  );
  // The app that received a shared file may still be reading it, so that one stays until the next launch.
  if (destination === 'directory') await files.delete(path).catch(() => undefined);
  // The backup has left the app, so a full disk must not report it as failed.
  if (isSent) await updateSettings(context, { lastBackupAt: createdAt }).catch(() => undefined);
  return isSent;
}

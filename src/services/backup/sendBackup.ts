import { BACKUP_MIME_TYPE } from '@/domain/backup/format';

import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { type FileDestination, sendTemporaryFile } from '../temporaryFiles';
import type { CreatedBackup } from './createBackup';

/** Passes a backup to the system, and records its time as the last backup. Returns false if the user cancels. */
export async function sendBackup(
  context: ServiceContext,
  { path, createdAt }: CreatedBackup,
  destination: FileDestination,
): Promise<boolean> {
  const isSent = await sendTemporaryFile(context, path, BACKUP_MIME_TYPE, destination);
  // The backup has left the app, so a full disk must not report it as failed.
  if (isSent) await updateSettings(context, { lastBackupAt: createdAt }).catch(() => undefined);
  return isSent;
}

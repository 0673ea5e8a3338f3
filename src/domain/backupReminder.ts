import type { Library } from '@/types/library';
import type { Settings } from '@/types/settings';

import { MS_PER_DAY } from './values/dates';

const REMINDER_INTERVAL_MS = 30 * MS_PER_DAY;

/**
 * True when data changed after the last backup, and both that backup and the last dismissal are 30 days old.
 * Without a backup, the interval starts when the oldest library was created.
 */
export function isBackupReminderDue(
  { lastChangeAt, lastBackupAt, backupReminderDismissedAt }: Settings,
  libraries: readonly Pick<Library, 'createdAt'>[],
  nowMs: number,
): boolean {
  if (lastChangeAt === null || libraries.length === 0) return false;
  if (lastBackupAt !== null && lastChangeAt <= lastBackupAt) return false;

  const hasIntervalElapsed = (timestamp: string): boolean =>
    nowMs - Date.parse(timestamp) >= REMINDER_INTERVAL_MS;
  if (backupReminderDismissedAt !== null && !hasIntervalElapsed(backupReminderDismissedAt)) return false;
  return lastBackupAt === null
    ? libraries.some((library) => hasIntervalElapsed(library.createdAt))
    : hasIntervalElapsed(lastBackupAt);
}

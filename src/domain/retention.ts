import { DELETED_RECORD_RETENTION_DAYS } from '@/constants/limits';

import { MS_PER_DAY } from './values/dates';

const RETENTION_MS = DELETED_RECORD_RETENTION_DAYS * MS_PER_DAY;

/** Returns the earliest `deletedAt` of a record that can still be restored. */
export function getRetentionStart(nowMs: number): string {
  return new Date(nowMs - RETENTION_MS).toISOString();
}

/** Rounds up, and stays within the retention period when the clock was set back. */
export function getRetentionDaysLeft(deletedAt: string, nowMs: number): number {
  const dayCount = Math.ceil((Date.parse(deletedAt) + RETENTION_MS - nowMs) / MS_PER_DAY);
  return Math.min(Math.max(dayCount, 1), DELETED_RECORD_RETENTION_DAYS);
}

import { isBackupReminderDue } from '@/domain/backupReminder';
import { MS_PER_DAY } from '@/domain/values/dates';

const NOW_MS = Date.parse('2026-03-15T12:00:00Z');

function toTimestamp(ageDays?: number) {
  return ageDays === undefined ? null : new Date(NOW_MS - ageDays * MS_PER_DAY).toISOString();
}

// Each number is an age in days.
test.each<[string, { libraries: number[]; change: number; backup?: number; dismissal?: number }, boolean]>([
  ['no backup and an oldest library of 30 days', { libraries: [2, 30], change: 2 }, true],
  ['no backup and an oldest library of 29 days', { libraries: [29], change: 2 }, false],
  ['a change after a backup of 30 days', { libraries: [90], change: 1, backup: 30 }, true],
  ['a change after a backup of 29 days', { libraries: [90], change: 1, backup: 29 }, false],
  ['no change after an old backup', { libraries: [90], change: 61, backup: 60 }, false],
  ['a dismissal of 29 days', { libraries: [90], change: 1, dismissal: 29 }, false],
  ['a dismissal of 30 days', { libraries: [90], change: 1, dismissal: 30 }, true],
  ['no libraries', { libraries: [], change: 1, backup: 60 }, false],
])('isBackupReminderDue with %s', (_description, ages, expected) => {
  const settings = {
    themePreference: 'system' as const,
    lastChangeAt: toTimestamp(ages.change),
    lastBackupAt: toTimestamp(ages.backup),
    backupReminderDismissedAt: toTimestamp(ages.dismissal),
  };
  const libraries = ages.libraries.map((ageDays) => ({ createdAt: toTimestamp(ageDays)! }));

  expect(isBackupReminderDue(settings, libraries, NOW_MS)).toBe(expected);
});

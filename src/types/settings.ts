export type ThemeName = 'paper' | 'night' | 'indigo' | 'moss';

export type ThemePreference = ThemeName | 'system';

export interface Settings {
  themePreference: ThemePreference;
  lastChangeAt: string | null;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
}

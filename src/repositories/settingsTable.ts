import type { SqlConnection } from '@/platform/database';
import type { Settings } from '@/types/settings';

import { queryJsonRows } from './sql';

const DEFAULT_SETTINGS: Settings = {
  themePreference: 'system',
  lastChangeAt: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};

export interface SettingsTable {
  get(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsTable(connection: SqlConnection): SettingsTable {
  return {
    async get() {
      const [storedSettings] = await queryJsonRows<Partial<Settings>>(
        connection,
        'SELECT json_group_object(name, json(value)) AS json FROM settings',
      );
      return { ...DEFAULT_SETTINGS, ...storedSettings };
    },
    update: (changes) =>
      connection.run('INSERT OR REPLACE INTO settings SELECT value ->> 0, value -> 1 FROM json_each(?)', [
        JSON.stringify(Object.entries(changes)),
      ]),
  };
}

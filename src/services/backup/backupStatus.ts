import { isSecretField } from '@/domain/fieldTypes';
import { ALL_RECORDS } from '@/domain/filters';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';

export interface BackupStatus {
  lastBackupAt: string | null;
  hasChangesSinceBackup: boolean;
  libraryCount: number;
  protectedLibraryCount: number;
  /** Libraries without a password that hold a secret, which a backup would contain as plain text. */
  exposedLibraries: Library[];
}

async function containsSecret(tables: Tables, storedLibrary: StoredLibrary): Promise<boolean> {
  for (const field of storedLibrary.fields.filter(isSecretField)) {
    const filter = { fieldId: field.id, op: 'isSet', value: null } as const;
    if ((await tables.recordQueries.count(storedLibrary, { ...ALL_RECORDS, filters: [filter] })) > 0)
      return true;
  }
  return false;
}

export function getBackupStatus(context: ServiceContext): Promise<BackupStatus> {
  return context.repository.read(async (tables) => {
    const { lastBackupAt, lastChangeAt } = await tables.settings.get();
    const storedLibraries = await tables.libraries.list();
    const plainLibraries = storedLibraries.filter(({ library }) => !hasPassword(library));
    const exposedLibraries: Library[] = [];
    for (const storedLibrary of plainLibraries) {
      if (await containsSecret(tables, storedLibrary)) exposedLibraries.push(storedLibrary.library);
    }
    return {
      lastBackupAt,
      hasChangesSinceBackup: (lastChangeAt ?? '') > (lastBackupAt ?? ''),
      libraryCount: storedLibraries.length,
      protectedLibraryCount: storedLibraries.length - plainLibraries.length,
      exposedLibraries,
    };
  });
}

import { createBackup } from '@/services/backup/createBackup';
import { mergeBackup, previewMerge } from '@/services/backup/merge';
import { addMergePassword, grantMerge, type MergeGrant } from '@/services/backup/mergePasswords';
import { replaceWithBackup } from '@/services/backup/replace';
import { stageBackup, type StagedBackup } from '@/services/backup/stageBackup';
import type { ServiceContext } from '@/services/context';
import type { BackupAttachment, EncryptedChunk } from '@/types/backup';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';
import type { LibraryRecord } from '@/types/record';

import { createTestContext, type TestContext } from './builders';

export interface BackupFile {
  format: string;
  version: number;
  createdAt: string;
  libraries: Library[];
  fields: Field[];
  records: LibraryRecord[];
  attachments: BackupAttachment[];
  encryptedChunks: EncryptedChunk[];
}

type BackupContents = BackupFile | string | Uint8Array<ArrayBuffer>;

export async function createBackupText(context: ServiceContext) {
  const { path } = await createBackup(context);
  const text = Buffer.from(await context.platform.files.read(path)).toString();
  await context.platform.files.delete(path);
  return text;
}

export async function createBackupFile(context: ServiceContext) {
  return JSON.parse(await createBackupText(context)) as BackupFile;
}

export function stageContents(context: TestContext, contents: BackupContents) {
  const data = typeof contents === 'object' && 'format' in contents ? JSON.stringify(contents) : contents;
  return stageBackup(context, context.platform.documentPicker.setDocument('backup.json', data));
}

export async function replaceWithContents(context: TestContext, contents: BackupContents) {
  await replaceWithBackup(context, await stageContents(context, contents));
}

/** Returns a newly installed phone after Replace. */
export async function restoreOnNewPhone(contents: BackupContents) {
  const context = await createTestContext();
  await replaceWithContents(context, contents);
  return context;
}

/** Enters `passwords`, in order, for each library that asks for one. */
export async function grantAllMerges(context: TestContext, backup: StagedBackup, passwords: string[]) {
  const grants: MergeGrant[] = [];
  for (let request of (await previewMerge(context, backup)).passwordRequests) {
    for (const password of passwords) request = await addMergePassword(context, request, password);
    grants.push(await grantMerge(context, request));
  }
  return grants;
}

export async function mergeContents(
  context: TestContext,
  contents: BackupContents,
  passwords: string[] = [],
) {
  const backup = await stageContents(context, contents);
  return mergeBackup(
    context,
    backup,
    passwords.length > 0 ? await grantAllMerges(context, backup, passwords) : [],
  );
}

/** Returns every row outside the settings, and every file, to compare a phone's storage at two times. */
export function readStorage({ platform }: TestContext) {
  const { database } = [...platform.database.databases.values()].at(-1)!;
  const tableNames = database
    .all(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name <> 'settings'`,
    )
    .map((row) => String(row.name));
  return {
    rows: Object.fromEntries(tableNames.map((name) => [name, database.all(`SELECT * FROM ${name}`)])),
    files: Object.fromEntries(
      [...platform.files.contents].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
  };
}

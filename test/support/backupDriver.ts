import type { FakePlatform } from '../fakes/fakePlatform';
import { pressControl } from './appDriver';

export async function openBackupScreen() {
  await pressControl('Menu');
  await pressControl('Backup & Restore');
}

/** Opens Restore from Home, and picks a file with `contents`. */
export async function pickBackup(platform: FakePlatform, contents: string | Uint8Array<ArrayBuffer>) {
  platform.documentPicker.setDocument('renamed.txt', contents);
  await openBackupScreen();
  await pressControl('Restore');
}

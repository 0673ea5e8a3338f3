import { fireEvent, screen } from '@testing-library/react-native';

import { UNLOCK_DURATION_MS } from '@/domain/lockState';
import { changePassword, setPassword } from '@/services/locks/passwords';

import {
  advanceClock,
  doubleTapControl,
  getControl,
  launchApp,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { openBackupScreen, pickBackup } from '../support/backupDriver';
import { createBackupText, readStorage } from '../support/backups';
import { createTestContext, createTestLibrary } from '../support/builders';

const RECORDS = [{ Name: 'First' }, { Name: 'Second' }];

/** Previews a backup of "Hikes" on a phone that has only "Diary". */
async function previewForeignBackup() {
  const [otherPhone, phone] = [await createTestContext(), await createTestContext()];
  await createTestLibrary(otherPhone, { name: 'Hikes', records: RECORDS });
  await createTestLibrary(phone, { name: 'Diary' });
  const storage = readStorage(phone);
  await pickBackup(await launchApp(phone.platform), await createBackupText(otherPhone));
  return { phone, storage };
}

/** Previews a backup of the phone's own library under the password "abcd", and opens the password prompt. */
async function promptForLockedLibrary(laterPassword?: string) {
  const phone = await createTestContext();
  const library = await createTestLibrary(phone, { records: RECORDS });
  await setPassword(phone, library.id, 'abcd');
  const backupText = await createBackupText(phone);
  if (laterPassword) await changePassword(phone, library.id, 'abcd', laterPassword);
  await pickBackup(await launchApp(phone.platform), backupText);
  await pressControl('Items');
  return phone.platform;
}

async function submitPassword(label: string, password: string) {
  await typeText(label, password);
  await pressControl('Continue');
}

async function confirmReplace() {
  await pressControl('Replace');
  await typeText('Type REPLACE to confirm', 'REPLACE');
}

test('a dismissed picker leaves a button that opens it again', async () => {
  await launchApp();
  await openBackupScreen();

  await pressControl('Restore');

  expect(getControl('Choose a file')).toBeEnabled();
});

test('an unreadable file is not called an invalid backup', async () => {
  const platform = await launchApp();
  platform.faults.failMatching(/^write cache/, new Error('EIO'));

  await pickBackup(platform, '{}');

  expect(screen.getByText('The file couldn’t be read')).toBeVisible();
});

test('the confirmation counts the libraries when all of them are new', async () => {
  await previewForeignBackup();

  await pressControl('Merge backup');

  expect(screen.getByText(/^1 library will be added to this phone/)).toBeVisible();
});

test('the confirmation warns that deleted records return when a library is on both sides', async () => {
  const phone = await createTestContext();
  await createTestLibrary(phone, { records: RECORDS });
  const backupText = await createBackupText(phone);
  await pickBackup(await launchApp(phone.platform), backupText);

  await pressControl('Merge backup');

  expect(screen.getByText(/deleted since this backup was made will come back/)).toBeVisible();
});

test('Merge adds the libraries of the backup after a confirmation', async () => {
  await previewForeignBackup();
  await pressControl('Merge backup');

  await pressControl('Merge');
  await pressControl('Done');

  expect(screen.getByLabelText('Hikes, 2 entries')).toBeVisible();
  expect(screen.getByLabelText(/^Diary, /)).toBeVisible();
});

test('Replace names the libraries that it deletes', async () => {
  await previewForeignBackup();

  await pressControl('Replace');

  expect(screen.getByText('Diary.')).toBeVisible();
});

test('Replace stays disabled until the exact word is typed', async () => {
  await previewForeignBackup();

  await pressControl('Replace');
  await typeText('Type REPLACE to confirm', 'replace');

  expect(getControl('Replace everything')).toBeDisabled();
});

test('a double tap on "Replace everything" commits once', async () => {
  const { phone } = await previewForeignBackup();
  await confirmReplace();
  let transactionCount = 0;
  phone.platform.faults.intercept(({ description }) => {
    if (description.startsWith('BEGIN')) transactionCount += 1;
  });

  await doubleTapControl('Replace everything');

  expect(transactionCount).toBe(1);
});

test('Replace can be tried again after a full disk', async () => {
  const { phone } = await previewForeignBackup();
  await confirmReplace();
  phone.platform.faults.failMatching(/INTO records/);
  await pressControl('Replace everything');
  expect(screen.getByText(/out of storage/)).toBeVisible();

  phone.platform.faults.clear();
  await pressControl('Replace everything');

  expect(screen.getByText('Backup restored')).toBeVisible();
});

test('leaving during Replace keeps the old data and frees the staged backup', async () => {
  const { phone, storage } = await previewForeignBackup();
  await confirmReplace();
  let resumeWrite = () => {};
  const writeDelay = new Promise<void>((resolve) => (resumeWrite = resolve));
  phone.platform.faults.intercept(({ description }) =>
    description.includes('INTO records') ? writeDelay : undefined,
  );
  await pressControl('Replace everything');

  // The overlay hides the header, but the system's back gesture has the same effect as its button.
  fireEvent.press(screen.getAllByLabelText('Back', { includeHiddenElements: true }).at(-1)!);
  await waitUntilIdle();
  resumeWrite();
  await waitUntilIdle();

  expect(readStorage(phone)).toEqual(storage);
});

test('a wrong password is refused in the merge prompt', async () => {
  await promptForLockedLibrary();

  await submitPassword('Password', 'wxyz');

  expect(screen.getByText(/Wrong password. 4 tries left/)).toBeVisible();
});

test('a locked library is counted after the password of the phone and that of the file', async () => {
  await promptForLockedLibrary('efgh');

  await submitPassword('Password', 'efgh');
  await submitPassword('Password in the backup', 'abcd');

  expect(screen.getByLabelText('Unchanged: 2')).toBeVisible();
});

test.each([
  ['the background', sendToBackgroundAndReturn],
  [
    'five minutes',
    (platform: Parameters<typeof advanceClock>[0]) => advanceClock(platform, UNLOCK_DURATION_MS),
  ],
])('a merge password must be entered again after %s', async (_name, endGrant) => {
  const platform = await promptForLockedLibrary();
  await submitPassword('Password', 'abcd');
  expect(screen.getByText('Password accepted')).toBeVisible();

  await endGrant(platform);

  expect(screen.getByLabelText('Unchanged: 0')).toBeVisible();
});

test('a merge confirmed after the background skips the locked library', async () => {
  const platform = await promptForLockedLibrary();
  await submitPassword('Password', 'abcd');
  await pressControl('Merge backup');
  await sendToBackgroundAndReturn(platform);

  await pressControl('Merge');

  expect(screen.getByText('Skipped:')).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import { doubleTapControl, launchApp, pressControl, typeText, waitUntilIdle } from '../support/appDriver';
import { openBackupScreen } from '../support/backupDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

const EXPOSED_SECRET = { fields: { PIN: 'secret' as const }, records: [{ PIN: 'zq-4417' }] };

async function openWithLibrary(options: Parameters<typeof createTestLibrary>[1] = {}) {
  const context = await createTestContext();
  await createTestLibrary(context, options);
  await launchApp(context.platform);
  await openBackupScreen();
  return context.platform;
}

test('a double tap on "Create backup" shares one file', async () => {
  const platform = await openWithLibrary();

  await doubleTapControl('Create backup');

  expect(platform.effects.sharedFiles).toMatchObject([
    { destination: 'shareSheet', mimeType: 'application/json' },
  ]);
});

test('a shared backup is dated but not reported as saved', async () => {
  await openWithLibrary();

  await pressControl('Create backup');

  expect(screen.getByText('Last backup')).toBeVisible();
  expect(screen.queryByText(/\bsaved\b/i)).toBeNull();
});

test('"Save to a folder" reports the saved file', async () => {
  const platform = await openWithLibrary();

  await pressControl('Save to a folder');

  expect(platform.effects.sharedFiles).toMatchObject([{ destination: 'directory' }]);
  expect(screen.getByText(/^Backup saved/)).toBeVisible();
});

test('a dismissed share sheet does not count as a backup', async () => {
  const platform = await openWithLibrary();
  platform.sharing.shareFile = () => Promise.resolve(false);

  await pressControl('Create backup');

  expect(screen.getByText('No backup yet')).toBeVisible();
});

test('a full disk is reported and nothing is shared', async () => {
  const platform = await openWithLibrary();
  platform.faults.failMatching(/^write cache/);

  await pressControl('Create backup');

  expect(screen.getByText(/out of storage/)).toBeVisible();
  expect(platform.effects.sharedFiles).toEqual([]);
});

/** Starts a backup whose first write waits for `resumeWrite`. */
async function startPausedBackup() {
  const platform = await openWithLibrary();
  let resumeWrite = () => {};
  const writeDelay = new Promise<void>((resolve) => (resumeWrite = resolve));
  platform.faults.intercept(({ description }) =>
    description.startsWith('write cache') ? writeDelay : undefined,
  );
  await pressControl('Create backup');
  return { platform, resumeWrite };
}

test('the progress overlay hides the covered controls from TalkBack', async () => {
  await startPausedBackup();

  const coveredContents = screen.UNSAFE_getAllByProps({ importantForAccessibility: 'no-hide-descendants' });

  expect(coveredContents.flatMap((view) => view.findAllByProps({ label: 'Save to a folder' }))).not.toEqual(
    [],
  );
});

test('Cancel stops the backup before it is shared', async () => {
  const { platform, resumeWrite } = await startPausedBackup();

  await pressControl('Cancel');
  resumeWrite();
  await waitUntilIdle();

  expect(platform.effects.sharedFiles).toEqual([]);
});

test('a photo without its file is reported', async () => {
  const platform = await openWithLibrary({ fields: { Photos: 'image' }, records: [{ Photos: ['lost'] }] });
  platform.files.contents.clear();

  await pressControl('Create backup');

  expect(screen.getByText('1 photo was left out')).toBeVisible();
});

test('setting the offered password keeps a secret out of the backup', async () => {
  const platform = await openWithLibrary(EXPOSED_SECRET);
  await pressControl('Create backup');
  await pressControl('Set a password');
  await typeText('New password', 'abcd');
  await typeText('Repeat new password', 'abcd');
  await pressControl('Set password');

  await pressControl('Create backup');

  expect(Buffer.from(platform.effects.sharedFiles[0].bytes).toString()).not.toContain('zq-4417');
});

test('"Back up anyway" continues to the chosen destination', async () => {
  const platform = await openWithLibrary(EXPOSED_SECRET);
  await pressControl('Save to a folder');

  await pressControl('Back up anyway');

  expect(platform.effects.sharedFiles).toMatchObject([{ destination: 'directory' }]);
});

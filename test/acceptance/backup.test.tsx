import { screen } from '@testing-library/react-native';

import { unlockLibrary } from '@/services/locks/unlock';

import { createFakePlatform } from '../fakes/fakePlatform';
import { getControl, launchApp, openLibrary, pressControl, typeText } from '../support/appDriver';
import { openBackupScreen, pickBackup } from '../support/backupDriver';
import { readStorage } from '../support/backups';
import { createTestContext, createTestLibrary, listLabelledValues } from '../support/builders';

const FIELDS = { Name: 'text', Photos: 'image' } as const;
const HIKE = { Name: 'Sunset Ridge', Photos: ['ridge bytes', 'hut bytes'] };
const PASSPORT = { Name: 'Passport', Photos: ['passport bytes'] };

test('acceptance 11: after a reinstall, Replace returns both libraries with their records, photos and locks', async () => {
  const oldPhone = await createTestContext();
  const hikes = await createTestLibrary(oldPhone, { name: 'Hikes', fields: FIELDS, records: [HIKE] });
  const papers = await createTestLibrary(oldPhone, {
    name: 'Papers',
    fields: FIELDS,
    records: [PASSPORT],
    password: 'abcd',
  });
  await launchApp(oldPhone.platform);
  await openBackupScreen();
  await pressControl('Create backup');
  screen.unmount();

  const platform = await launchApp(createFakePlatform());
  await pickBackup(platform, oldPhone.platform.effects.sharedFiles[0].bytes);
  await pressControl('Replace');
  await typeText('Type REPLACE to confirm', 'REPLACE');
  await pressControl('Replace everything');
  await pressControl('Done');

  expect(screen.getByLabelText('Hikes, 1 entry')).toBeVisible();
  expect(screen.getByLabelText('Papers, Locked')).toBeVisible();
  await openLibrary('Papers', 'abcd');
  expect(getControl('Passport')).toBeVisible();

  screen.unmount();
  const newPhone = await createTestContext(platform);
  await unlockLibrary(newPhone, papers.id, 'abcd');
  expect([...platform.keyStore.keys.values()]).not.toEqual([...oldPhone.platform.keyStore.keys.values()]);
  expect(await listLabelledValues(newPhone, hikes.id)).toEqual([HIKE]);
  expect(await listLabelledValues(newPhone, papers.id)).toEqual([PASSPORT]);
});

test('acceptance 12: a JSON file that is not a backup shows the message and changes nothing', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { fields: FIELDS, records: [HIKE] });
  const storage = readStorage(context);

  await pickBackup(await launchApp(context.platform), '{"shopping":["milk"]}');

  expect(screen.getByText('This file is not a valid backup')).toBeVisible();
  expect(readStorage(context)).toEqual(storage);
});

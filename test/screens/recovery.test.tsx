import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

async function createPlatformWithLibrary() {
  const context = await createTestContext();
  await createTestLibrary(context);
  return context.platform;
}

test('Retry opens the data once the key is available again', async () => {
  const platform = await createPlatformWithLibrary();
  jest.spyOn(platform.keyStore, 'getItem').mockResolvedValueOnce(null);
  await launchApp(platform);
  expect(screen.getByText('The key to your data is missing')).toBeVisible();

  await pressControl('Retry');

  expect(screen.getByLabelText(/^Items, /)).toBeVisible();
});

test('starting again opens Backup & Restore', async () => {
  const platform = await createPlatformWithLibrary();
  platform.keyStore.keys.clear();
  await launchApp(platform);

  await pressControl('Start again and restore a backup');
  await pressControl('Start again');

  expect(screen.getByRole('heading', { name: /^Backup/ })).toBeVisible();
});

test('a newer database offers no way to start again', async () => {
  const platform = await createPlatformWithLibrary();
  platform.database.databases.forEach(({ database }) => database.exec('PRAGMA user_version = 99'));

  await launchApp(platform);

  expect(screen.getByText('Fieldkeep needs an update')).toBeVisible();
  expect(screen.queryByText(/Start again/)).toBeNull();
});

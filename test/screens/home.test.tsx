import { fireEvent, screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/themes';
import { MS_PER_DAY } from '@/domain/values/dates';

import {
  enterPassword,
  getControl,
  launchApp,
  listRowNames,
  longPressControl,
  openLibrary,
  pressControl,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

const listCardNames = () => listRowNames(/, (\d+ entr|Locked)/);

async function launchWithLibraries(...libraries: Parameters<typeof createTestLibrary>[1][]) {
  const context = await createTestContext();
  for (const library of libraries) await createTestLibrary(context, library);
  return launchApp(context.platform);
}

test('a card shows the record count, unless its library is locked', async () => {
  const records = [{ Name: 'Lamp' }];

  await launchWithLibraries({ name: 'Open', records }, { name: 'Vault', records, password: 'abcd' });

  expect(listCardNames()).toEqual(['Open, 1 entry', 'Vault, Locked']);
});

test('the card of an unlocked library says so', async () => {
  await launchWithLibraries({ password: 'abcd' });

  await openLibrary('Items', 'abcd');
  await pressControl('Back');

  expect(screen.getByText('Unlocked')).toBeVisible();
});

test('"Lock now" hides the count of an unlocked library', async () => {
  await launchWithLibraries({ password: 'abcd' });
  await openLibrary('Items', 'abcd');
  await pressControl('Back');

  await longPressControl(/^Items, /);
  await pressControl('Lock now');

  expect(listCardNames()).toEqual(['Items, Locked']);
});

test('the accessibility action of a card leads to Rename', async () => {
  await launchWithLibraries({});

  fireEvent(getControl(/^Items, /), 'accessibilityAction', { nativeEvent: { actionName: 'openMenu' } });
  await waitUntilIdle();
  await pressControl('Rename');
  await typeText('Library name', 'Lamps');
  await pressControl('Rename');

  expect(listCardNames()).toEqual(['Lamps, 0 entries']);
});

test('the order from the reorder sheet survives a restart', async () => {
  const platform = await launchWithLibraries({ name: 'First' }, { name: 'Second' });

  await longPressControl(/^First, /);
  await pressControl('Reorder');
  await pressControl('Move First down');
  await pressControl('Done');
  await restartApp(platform);

  expect(listCardNames()).toEqual(['Second, 0 entries', 'First, 0 entries']);
});

test('duplicating a locked library asks for its password, and locks the copy', async () => {
  await launchWithLibraries({ records: [{ Name: 'Lamp' }], password: 'abcd' });

  await longPressControl(/^Items, /);
  await pressControl('Duplicate');
  await enterPassword('abcd');
  await pressControl('Duplicate');

  expect(listCardNames()).toEqual(['Items, 1 entry', 'Items copy, Locked']);
});

test('deleting the last library returns to the empty state', async () => {
  await launchWithLibraries({});

  await longPressControl(/^Items, /);
  await pressControl('Delete');
  await pressControl('Delete for good');

  expect(screen.getByText('Create your first library')).toBeVisible();
});

test('the empty state opens Restore', async () => {
  await launchApp();

  await pressControl('Restore a backup');

  expect(screen.getByRole('heading', { name: 'Restore' })).toBeVisible();
});

test('the grid mounts only a window of its libraries', async () => {
  await launchWithLibraries(...Array.from({ length: 200 }, () => ({})));

  expect(screen.getByText('200 libraries')).toBeVisible();
  expect(listCardNames().length).toBeLessThan(100);
});

test('Retry loads the libraries after a failed read', async () => {
  const context = await createTestContext();
  await createTestLibrary(context);
  context.platform.faults.failMatching(/recordCount/);
  await launchApp(context.platform);
  context.platform.faults.clear();

  await pressControl('Retry');

  expect(listCardNames()).toEqual(['Items, 0 entries']);
});

describe('after 30 days without a backup', () => {
  async function launchAfter30Days() {
    const context = await createTestContext();
    await createTestLibrary(context);
    context.platform.clock.advance(30 * MS_PER_DAY);
    return launchApp(context.platform);
  }

  test('the reminder opens Backup & Restore', async () => {
    await launchAfter30Days();

    await pressControl('No backup yet. Back up now');

    expect(screen.getByRole('heading', { name: 'Backup & Restore' })).toBeVisible();
  });

  test('a dismissed reminder stays hidden after a restart', async () => {
    const platform = await launchAfter30Days();

    await pressControl('Dismiss reminder');
    await restartApp(platform);

    expect(screen.queryByText('Back up now')).toBeNull();
  });
});

test('the chosen theme colours Home after a restart', async () => {
  const platform = await launchApp();
  await pressControl('Menu');
  await pressControl('Settings');

  await pressControl('Night');
  await restartApp(platform);

  expect(screen.getByRole('heading', { name: 'Fieldkeep' })).toHaveStyle({
    color: THEMES.night.colors.onSurface,
  });
});

import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/values/dates';
import { deleteRecords } from '@/services/deletedRecords';

import {
  getControl,
  getRenderedText,
  launchApp,
  openLibrary,
  openLibrarySettings,
  pressControl,
} from '../support/appDriver';
import { createTestContext, createTestLibrary, listRecords } from '../support/builders';

async function openSettings(options: NonNullable<Parameters<typeof createTestLibrary>[1]>) {
  const context = await createTestContext();
  await createTestLibrary(context, options);
  await launchApp(context.platform);
  await openLibrary('Items', options.password);
  await openLibrarySettings();
}

test('the library opens in the chosen default view', async () => {
  await openSettings({ fields: { Day: 'date' }, records: [{ Day: '2026-03-01' }] });

  await pressControl('Default view, List');
  await pressControl('Calendar');
  await pressControl('Back');
  await pressControl('Back');
  await openLibrary();

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('the graph number can be set to another number field', async () => {
  await openSettings({ fields: { Day: 'date', Weight: 'number', Waist: 'number' } });

  await pressControl('Graph number, Weight');
  await pressControl('Waist');

  expect(getControl('Graph number, Waist')).toBeVisible();
});

test('the row of an unavailable view opens the field editor', async () => {
  await openSettings({});

  await pressControl('Calendar');

  expect(screen.getByRole('heading', { name: 'Fields' })).toBeVisible();
});

test('duplicating the library returns to Home with the copy', async () => {
  await openSettings({ records: [{ Name: 'Lamp' }] });

  await pressControl('Duplicate library');
  await pressControl('Duplicate');

  expect(getControl('Items copy, 1 entry')).toBeVisible();
});

test('"Lock now" returns to Home with the library locked', async () => {
  await openSettings({ password: 'abcd' });

  await pressControl('Lock now');

  expect(getControl('Items, Locked')).toBeVisible();
});

test('deleting the library returns to Home', async () => {
  await openSettings({ records: [{ Name: 'Lamp' }] });

  await pressControl('Delete library');
  await pressControl('Delete for good');

  expect(screen.getByText('Create your first library')).toBeVisible();
});

describe('Recently deleted', () => {
  async function launchWithDeletedRecords() {
    const context = await createTestContext();
    const library = await createTestLibrary(context, {
      fields: { Name: 'text', Code: 'secret' },
      records: [{ Name: 'Lamp', Code: 'hunter2' }, { Name: 'Rug' }],
    });
    const keys = (await listRecords(context, library.id)).map((record) => record.key);
    await deleteRecords(context, library.id, keys);
    context.platform.clock.advance(2 * MS_PER_DAY);
    await launchApp(context.platform);
    await openLibrary();
    return context;
  }

  async function openRecentlyDeleted() {
    await openLibrarySettings();
    await pressControl(/^Recently deleted/);
  }

  test('each row shows the days left', async () => {
    await launchWithDeletedRecords();

    await openRecentlyDeleted();

    expect(screen.getAllByText('28 days left')).toHaveLength(2);
  });

  test('no secret is rendered', async () => {
    await launchWithDeletedRecords();

    await openRecentlyDeleted();
    await pressControl('Lamp');

    expect(getRenderedText()).not.toContain('hunter2');
  });

  test('a restored record returns to the library', async () => {
    await launchWithDeletedRecords();
    await openRecentlyDeleted();

    await pressControl('Lamp');
    await pressControl('Restore');
    await pressControl('Back');
    await pressControl('Back');

    expect(getControl('Lamp')).toBeVisible();
  });

  test('removing one record for good leaves the other', async () => {
    await launchWithDeletedRecords();
    await openRecentlyDeleted();

    await pressControl('Lamp');
    await pressControl('Remove for good');
    await pressControl('Remove for good');
    await pressControl('Back');

    expect(getControl('Recently deleted, 1')).toBeVisible();
  });

  test('"Remove all" leads to the empty state', async () => {
    await launchWithDeletedRecords();
    await openRecentlyDeleted();

    await pressControl('Remove all');
    await pressControl('Remove for good');

    expect(screen.getByText('Nothing deleted lately')).toBeVisible();
  });

  test('a failed read shows the error state', async () => {
    const context = await launchWithDeletedRecords();
    context.platform.faults.failMatching(/ORDER BY deleted_at/);

    await openRecentlyDeleted();

    expect(screen.getByText('Deleted entries couldn’t be loaded')).toBeVisible();
  });
});

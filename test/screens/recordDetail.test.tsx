import { screen } from '@testing-library/react-native';

import { deleteRecords } from '@/services/deletedRecords';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../support/allFieldTypes';
import {
  advanceClock,
  getRenderedText,
  longPressControl,
  pressControl,
  sendToBackgroundAndReturn,
} from '../support/appDriver';
import { type LabelledValues, listRecords } from '../support/builders';
import { launchLibrary } from '../support/recordScreens';

const { Name: TITLE, Code: SECRET } = ALL_TYPE_VALUES;

function openDetail(values: LabelledValues = ALL_TYPE_VALUES) {
  return launchLibrary({ fields: ALL_TYPE_FIELDS, records: [values] }, [TITLE]);
}

test('leaves out empty fields', async () => {
  await openDetail({ Name: TITLE, Phone: '112' });

  expect(screen.getAllByText(/^(Phone|Mail|Website)$/)).toHaveLength(1);
});

test.each([
  ['Call +1 202 555 0143', 'tel:+12025550143'],
  ['Write to name@example.com', 'mailto:name@example.com'],
  ['Open example.com/menu', 'https://example.com/menu'],
])('"%s" opens %s', async (name, expectedUrl) => {
  const { platform } = await openDetail();

  await pressControl(name);

  expect(platform.effects.openedUrls).toEqual([expectedUrl]);
});

test('reports a link that no app handles', async () => {
  const { platform } = await openDetail();
  jest.spyOn(platform.linking, 'openUrl').mockRejectedValue(new Error('No activity found'));

  await pressControl(/^Call /);

  expect(screen.getByText(/^No app on this phone can make this call/)).toBeVisible();
});

test('copies a link on a long press', async () => {
  const { platform } = await openDetail();

  await longPressControl(/^Write to /);

  expect(platform.effects.clipboardText).toBe('name@example.com');
});

test('renders a secret only after Show', async () => {
  await openDetail();
  expect(getRenderedText()).not.toContain(SECRET);

  await pressControl('Show Code');

  expect(getRenderedText()).toContain(SECRET);
});

test('masks a secret again after leaving the screen', async () => {
  await openDetail();
  await pressControl('Show Code');

  await pressControl('Edit');
  await pressControl('Close');

  expect(getRenderedText()).not.toContain(SECRET);
});

test('masks a secret again after the background', async () => {
  const { platform } = await openDetail();
  await pressControl('Show Code');

  await sendToBackgroundAndReturn(platform);

  expect(getRenderedText()).not.toContain(SECRET);
});

test('clears a copied secret after 60 seconds, also when its screen has closed', async () => {
  const { platform } = await openDetail();
  await pressControl('Copy Code');
  expect(platform.effects.clipboardText).toBe(SECRET);

  await pressControl('Back');
  await advanceClock(platform, 60_000);

  expect(platform.effects.clipboardText).toBe('');
});

test('hides the copy confirmation on a relock', async () => {
  const options = {
    fields: { Name: 'text', Code: 'secret' } as const,
    records: [{ Name: TITLE, Code: '0042' }],
  };
  const { platform } = await launchLibrary({ ...options, password: 'abcd' }, [TITLE, 'Copy Code']);
  expect(screen.getByText(/^Code copied/)).toBeVisible();

  await sendToBackgroundAndReturn(platform);

  expect(screen.queryByText(/^Code copied/)).toBeNull();
});

test('opens the viewer at the tapped photo', async () => {
  await openDetail();

  await pressControl('Photos, photo 2');

  expect(screen.getByLabelText('Photo 2 of 2')).toBeVisible();
});

test('duplicates a record with its photos', async () => {
  const { listValues } = await openDetail();

  await pressControl('Entry menu');
  await pressControl('Duplicate');

  expect(await listValues()).toEqual([ALL_TYPE_VALUES, ALL_TYPE_VALUES]);
});

test('restores a deleted record with Undo', async () => {
  const { listValues } = await openDetail();
  for (const name of ['Entry menu', 'Delete', 'Delete']) await pressControl(name);
  expect(await listValues()).toEqual([]);

  await pressControl('Undo');

  expect(await listValues()).toEqual([ALL_TYPE_VALUES]);
});

test('explains that a record no longer exists', async () => {
  const { context, library } = await launchLibrary({ records: [{ Name: TITLE }] }, []);
  const keys = (await listRecords(context, library.id)).map(({ key }) => key);
  await deleteRecords(context, library.id, keys);

  await pressControl(TITLE);

  expect(screen.getByText('This entry is no longer here')).toBeVisible();
});

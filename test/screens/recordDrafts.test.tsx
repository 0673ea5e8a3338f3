import { act, screen } from '@testing-library/react-native';

import type { PhotoPickResult } from '@/platform/pickers';
import { setFieldValue } from '@/services/bulkEdits';
import { startUnlockSession } from '@/services/locks/lockSession';

import type { FakePlatform } from '../fakes/fakePlatform';
import {
  advanceClock,
  enterPassword,
  getControl,
  getRenderedText,
  openLibrary,
  pressControl,
  restartApp,
  sendToBackgroundAndReturn,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { listRecords } from '../support/builders';
import { listDrafts } from '../support/drafts';
import { launchLibrary } from '../support/recordScreens';

const NEW_ENTRY = ['Add entry'];
const PASSWORD = 'abcd';
const UNLOCK_DURATION_MS = 5 * 60_000;
const PHOTO = { uri: 'camera photo', width: 4000, height: 3000 };
const PHOTO_FIELDS = { Name: 'text', Photos: 'image' } as const;

/** Opens the camera, and returns a function that delivers its photo. */
async function openCamera(platform: FakePlatform) {
  let resolveResult: (result: PhotoPickResult) => void;
  platform.photoPicker.nextResult = new Promise((resolve) => (resolveResult = resolve));
  await pressControl('Camera, add to Photos');
  return async () => {
    resolveResult({ status: 'picked', photos: [PHOTO] });
    await waitUntilIdle();
  };
}

async function reopenEditor(platform: FakePlatform, controlNames: string[]) {
  await restartApp(platform);
  await openLibrary();
  for (const name of controlNames) await pressControl(name);
}

test('restores valid and invalid text after a relock in the middle of an edit', async () => {
  const fields = { Name: 'text', Mail: 'email' } as const;
  const { platform } = await launchLibrary({ fields, password: PASSWORD }, NEW_ENTRY);
  await typeText('Name', 'Typed');
  await typeText('Mail', 'name@');

  await sendToBackgroundAndReturn(platform);
  await enterPassword(PASSWORD);

  expect(screen.getByText('Draft restored')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed');
  expect(screen.getByLabelText('Mail')).toHaveDisplayValue('name@');
});

test('leaves no sheet or secret on screen after a relock', async () => {
  const { platform } = await launchLibrary({ fields: { Code: 'secret' }, password: PASSWORD }, NEW_ENTRY);
  await typeText('Code', 's3cret');
  await pressControl('Show Code');
  await pressControl('Generate Code');

  await advanceClock(platform, UNLOCK_DURATION_MS);

  expect(screen.queryByTestId('modal')).toBeNull();
  expect(getRenderedText()).not.toContain('s3cret');
});

test('writes the draft when the app goes to the background', async () => {
  const { context, library, platform } = await launchLibrary({}, NEW_ENTRY);
  await typeText('Name', 'Typed');

  act(() => platform.appState.emit('background'));
  await waitUntilIdle();

  expect(await listDrafts(context, library)).toMatchObject([
    { values: { [library.getField('Name').id]: 'Typed' } },
  ]);
});

test('leaves no draft after the changes are discarded on Close', async () => {
  const { context, library, platform } = await launchLibrary({}, NEW_ENTRY);
  await typeText('Name', 'Typed');
  await sendToBackgroundAndReturn(platform);
  await typeText('Name', 'Typed more');

  await pressControl('Close');
  await pressControl('Discard');

  expect(await listDrafts(context, library)).toEqual([]);
});

test('returns to the saved values when a restored draft is discarded', async () => {
  const { platform } = await launchLibrary({ records: [{ Name: 'Saved' }] }, ['Saved', 'Edit']);
  await typeText('Name', 'Typed');
  await reopenEditor(platform, ['Saved', 'Edit']);

  await pressControl('Discard draft');
  await pressControl('Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saved');
});

test('keeps a bulk edit that is newer than the draft', async () => {
  const options = { fields: { Name: 'text', Done: 'checkbox' } as const, records: [{ Name: 'Saved' }] };
  const { context, library, platform, listValues } = await launchLibrary(options, ['Saved', 'Edit']);
  await typeText('Name', 'Typed');
  const keys = (await listRecords(context, library.id)).map(({ key }) => key);
  await setFieldValue(context, library.id, keys, { fieldId: library.getField('Done').id, value: true });

  await reopenEditor(platform, ['Saved', 'Edit']);
  expect(screen.getByText(/has changed since the draft/)).toBeVisible();
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Typed', Done: true }]);
});

test('stays unlocked when the camera sends the app to the background', async () => {
  const { platform } = await launchLibrary({ fields: PHOTO_FIELDS, password: PASSWORD }, NEW_ENTRY);
  const deliverPhoto = await openCamera(platform);

  await sendToBackgroundAndReturn(platform);
  await deliverPhoto();
  await advanceClock(platform, 60_000);

  expect(getControl('Photos, photo 1')).toBeVisible();
});

test('saves a photo that arrives while the library is relocked', async () => {
  const options = { fields: PHOTO_FIELDS, password: PASSWORD };
  const { context, library, platform, listValues } = await launchLibrary(options, NEW_ENTRY);
  await typeText('Name', 'Typed');
  const deliverPhoto = await openCamera(platform);

  await advanceClock(platform, UNLOCK_DURATION_MS);
  await deliverPhoto();
  await enterPassword(PASSWORD);
  await pressControl('Save');

  startUnlockSession(context, library.id);
  expect(await listValues()).toEqual([{ Name: 'Typed', Photos: [PHOTO.uri] }]);
});

test('displays a photo that arrives after a relock and an unlock', async () => {
  const { platform } = await launchLibrary({ fields: PHOTO_FIELDS, password: PASSWORD }, NEW_ENTRY);
  const deliverPhoto = await openCamera(platform);

  await advanceClock(platform, UNLOCK_DURATION_MS);
  await enterPassword(PASSWORD);
  await deliverPhoto();

  expect(getControl('Photos, photo 1')).toBeVisible();
});

test('saves the draft and the photo of a camera call that killed the app', async () => {
  const { platform, listValues } = await launchLibrary({ fields: PHOTO_FIELDS }, NEW_ENTRY);
  await typeText('Name', 'Typed');
  await openCamera(platform);
  platform.photoPicker.pendingPhotos = [PHOTO];

  await reopenEditor(platform, NEW_ENTRY);
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Typed', Photos: [PHOTO.uri] }]);
});

test('saves a record without a photo that was removed', async () => {
  const { platform, listValues } = await launchLibrary({ fields: PHOTO_FIELDS }, NEW_ENTRY);
  platform.photoPicker.nextResult = { status: 'picked', photos: [{ ...PHOTO, uri: 'removed' }, PHOTO] };
  await pressControl('Gallery, add to Photos');

  await pressControl('Remove photo 1 from Photos');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Photos: [PHOTO.uri] }]);
});

describe('after a denied camera permission', () => {
  async function denyCamera() {
    const app = await launchLibrary({ fields: PHOTO_FIELDS }, NEW_ENTRY);
    app.platform.photoPicker.nextResult = { status: 'denied' };
    await pressControl('Camera, add to Photos');
    return app;
  }

  test('links to the settings', async () => {
    const { platform } = await denyCamera();

    await pressControl('Open settings');

    expect(platform.effects.settingsOpenCount).toBe(1);
  });

  test('saves the other fields', async () => {
    const { listValues } = await denyCamera();

    await typeText('Name', 'Typed');
    await pressControl('Save');

    expect(await listValues()).toEqual([{ Name: 'Typed' }]);
  });
});

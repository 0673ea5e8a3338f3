import { UNLOCK_DURATION_MS } from '@/domain/lockState';
import { DIALOG_RESULT_TIMEOUT_MS, runSystemDialog, startAutoLock } from '@/services/locks/autoLock';
import { startContentProtection } from '@/services/locks/contentProtection';
import { listUnlockedLibraryIds, lockLibrary, startUnlockSession } from '@/services/locks/lockSession';

import { createTestContext, type TestContext } from '../../support/builders';

async function createUnlockedContext() {
  const context = await createTestContext();
  startAutoLock(context);
  startContentProtection(context);
  startUnlockSession(context, 'library');
  return { context, ...context.platform, isUnlocked: () => listUnlockedLibraryIds(context).length > 0 };
}

/** Opens a system dialog that sends the app to the background, and returns a function that delivers its result. */
function openDialogInBackground(context: TestContext) {
  let resolveDialog = () => {};
  const dialog = runSystemDialog(context, () => new Promise<void>((resolve) => (resolveDialog = resolve)));
  context.platform.appState.emit('background');
  return () => {
    resolveDialog();
    return dialog;
  };
}

test('relocks on background', async () => {
  const { appState, isUnlocked } = await createUnlockedContext();

  appState.emit('background');

  expect(isUnlocked()).toBe(false);
});

test('relocks exactly 5 minutes after unlock', async () => {
  const { clock, isUnlocked } = await createUnlockedContext();

  clock.advance(UNLOCK_DURATION_MS - 1);
  expect(isUnlocked()).toBe(true);

  clock.advance(1);
  expect(isUnlocked()).toBe(false);
});

test('setting the wall clock back does not extend the unlock duration', async () => {
  const { clock, isUnlocked } = await createUnlockedContext();

  clock.shiftWallClock(-UNLOCK_DURATION_MS);
  clock.advance(UNLOCK_DURATION_MS);

  expect(isUnlocked()).toBe(false);
});

test('relocks an unlock that completes in the background', async () => {
  const { context, appState, isUnlocked } = await createUnlockedContext();
  appState.emit('background');

  startUnlockSession(context, 'library');

  expect(isUnlocked()).toBe(false);
});

test('stays unlocked when the app resumes with a dialog result', async () => {
  const { context, appState, clock, isUnlocked } = await createUnlockedContext();
  const deliverResult = openDialogInBackground(context);

  appState.emit('active');
  await deliverResult();
  clock.advance(DIALOG_RESULT_TIMEOUT_MS);

  expect(isUnlocked()).toBe(true);
});

test('stays unlocked when a dialog result arrives just before the resume', async () => {
  const { context, appState, clock, isUnlocked } = await createUnlockedContext();
  const deliverResult = openDialogInBackground(context);

  await deliverResult();
  appState.emit('active');
  clock.advance(DIALOG_RESULT_TIMEOUT_MS);

  expect(isUnlocked()).toBe(true);
});

test('relocks when the app resumes long after a dialog result', async () => {
  const { context, appState, clock, isUnlocked } = await createUnlockedContext();
  const deliverResult = openDialogInBackground(context);

  await deliverResult();
  clock.shiftWallClock(DIALOG_RESULT_TIMEOUT_MS + 1);
  appState.emit('active');

  expect(isUnlocked()).toBe(false);
});

test('relocks when the app resumes without the dialog result', async () => {
  const { context, appState, clock, isUnlocked } = await createUnlockedContext();
  openDialogInBackground(context);

  appState.emit('active');
  clock.advance(DIALOG_RESULT_TIMEOUT_MS);

  expect(isUnlocked()).toBe(false);
});

test('relocks on resume when the unlock duration ended in deep sleep behind a dialog', async () => {
  const { context, appState, clock, isUnlocked } = await createUnlockedContext();
  openDialogInBackground(context);

  clock.shiftWallClock(UNLOCK_DURATION_MS);
  appState.emit('active');

  expect(isUnlocked()).toBe(false);
});

test('keeps app switcher protection through the background', async () => {
  const { appState, effects } = await createUnlockedContext();

  appState.emit('background');

  expect(effects.isScreenProtected).toBe(true);
});

test('ends app switcher protection on resume when every library is locked', async () => {
  const { appState, effects } = await createUnlockedContext();

  appState.emit('background');
  appState.emit('active');

  expect(effects.isScreenProtected).toBe(false);
});

test('clears the image cache on relock', async () => {
  const { context, photoPicker } = await createUnlockedContext();

  lockLibrary(context, 'library');

  expect(photoPicker.cacheClearCount).toBe(1);
});

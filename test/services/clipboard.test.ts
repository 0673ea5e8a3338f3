import { copySecret, copyText } from '@/services/clipboard';

import { createTestContext } from '../support/builders';

async function copyTestSecret() {
  const context = await createTestContext();
  await copySecret(context, 's3cret');
  return { context, ...context.platform };
}

test.each([
  [59_999, 's3cret'],
  [60_000, ''],
])('after %d ms the clipboard holds "%s"', async (durationMs, expectedText) => {
  const { clock, effects } = await copyTestSecret();

  clock.advance(durationMs);

  expect(effects.clipboardText).toBe(expectedText);
});

test('clears a secret on a resume after 60 seconds without timers', async () => {
  const { appState, clock, effects } = await copyTestSecret();

  clock.shiftWallClock(60_000);
  appState.emit('active');

  expect(effects.clipboardText).toBe('');
});

test('counts time in the background towards the expiry', async () => {
  const { appState, clock, effects } = await copyTestSecret();

  clock.shiftWallClock(45_000);
  appState.emit('active');
  clock.advance(15_000);

  expect(effects.clipboardText).toBe('');
});

test('restarts the expiry for a second secret', async () => {
  const { context, clock, effects } = await copyTestSecret();
  clock.advance(45_000);

  await copySecret(context, 'second');
  clock.advance(45_000);

  expect(effects.clipboardText).toBe('second');
});

test('keeps plain text that was copied after a secret', async () => {
  const { context, clock, effects } = await copyTestSecret();

  await copyText(context, 'reader42');
  clock.advance(60_000);

  expect(effects.clipboardText).toBe('reader42');
});

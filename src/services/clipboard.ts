import type { Clipboard, Unsubscribe } from '@/platform/system';

import type { ServiceContext } from './context';
import { readClocks } from './locks/lockSession';

const SECRET_CLIPBOARD_DURATION_MS = 60_000;

const expiryCancellations = new WeakMap<Clipboard, Unsubscribe>();

/** Timers stop in the background, so the expiry is also checked on resume. */
function scheduleExpiry(context: ServiceContext): Unsubscribe {
  const { appState, clipboard, clock } = context.platform;
  const copyTime = readClocks(context);
  let cancelTimer = clock.startTimer(clearClipboard, SECRET_CLIPBOARD_DURATION_MS);
  const unsubscribe = appState.subscribe((status) => {
    if (status === 'active') checkExpiry();
  });

  function cancelExpiry(): void {
    cancelTimer();
    unsubscribe();
  }

  function clearClipboard(): void {
    // The subscription outlives a failure, so the next resume retries.
    clipboard.setText('').then(cancelExpiry, () => undefined);
  }

  function checkExpiry(): void {
    const { wallMs, monotonicMs } = readClocks(context);
    const elapsedMs = Math.max(wallMs - copyTime.wallMs, monotonicMs - copyTime.monotonicMs);
    cancelTimer();
    if (elapsedMs >= SECRET_CLIPBOARD_DURATION_MS) clearClipboard();
    else cancelTimer = clock.startTimer(clearClipboard, SECRET_CLIPBOARD_DURATION_MS - elapsedMs);
  }

  return cancelExpiry;
}

/** Replaces the clipboard's contents, which ends the expiry of a secret copied earlier. */
export async function copyText({ platform }: ServiceContext, text: string): Promise<void> {
  await platform.clipboard.setText(text);
  expiryCancellations.get(platform.clipboard)?.();
}

/** Copies `secret`, and clears the clipboard after `SECRET_CLIPBOARD_DURATION_MS`. */
export async function copySecret(context: ServiceContext, secret: string): Promise<void> {
  await copyText(context, secret);
  expiryCancellations.set(context.platform.clipboard, scheduleExpiry(context));
}

import { fromByteArray, toByteArray } from 'base64-js';

import type { AppPlatform } from '@/platform';
import type { FilePath } from '@/platform/fileSystem';
import { systemClock } from '@/platform/systemClock';
import { showSnackbar } from '@/stores/snackbarStore';

import { version } from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDatabaseDriver } from './database';
import { isFaultActive } from './faults';
import { createBrowserFileSystem } from './fileSystem';
import { getLocaleForLanguage } from './locale';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './pickers';

/** Browser stand-ins for the phone's capabilities. Each `datasetName` has separate storage. */
export function createBrowserPlatform(datasetName: string): AppPlatform {
  const files = createBrowserFileSystem(datasetName);

  async function downloadFile(path: FilePath): Promise<boolean> {
    const attributes = { href: await files.getUri(path), download: path.split('/').at(-1) };
    Object.assign(document.createElement('a'), attributes).click();
    return true;
  }

  return {
    appVersion: version,
    appearance: { setColorScheme: () => undefined },
    appState: {
      subscribe(listener) {
        const reportStatus = (): void => listener(document.hidden ? 'background' : 'active');
        document.addEventListener('visibilitychange', reportStatus);
        return () => document.removeEventListener('visibilitychange', reportStatus);
      },
    },
    base64: { encode: fromByteArray, decode: (text) => new Uint8Array(toByteArray(text)) },
    clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
    clock: systemClock,
    crypto: {
      subtle: crypto.subtle,
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      generateUuid: () => crypto.randomUUID(),
    },
    database: createBrowserDatabaseDriver(datasetName),
    datePicker: { kind: 'inline', View: BrowserDatePicker },
    documentPicker: createBrowserDocumentPicker(files),
    files,
    haptics: { playSelection: () => undefined },
    keyStore: {
      getItem: (name) =>
        Promise.resolve(isFaultActive('missingKey') ? null : localStorage.getItem(`${datasetName}:${name}`)),
      setItem: (name, value) => Promise.resolve(localStorage.setItem(`${datasetName}:${name}`, value)),
    },
    linking: {
      openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
      openSettings: () =>
        Promise.resolve(showSnackbar({ text: 'On a phone, this opens Settings.', tone: 'info' })),
    },
    locale: getLocaleForLanguage(navigator.language),
    photoPicker: createBrowserPhotoPicker(files),
    screenProtection: { setEnabled: () => Promise.resolve() },
    sharing: { shareFile: downloadFile, saveToDirectory: downloadFile },
    splashScreen: { hide: () => undefined },
  };
}

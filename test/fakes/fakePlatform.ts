import type { Bytes, FilePath } from '@/platform/fileSystem';
import type { DatePicker } from '@/platform/pickers';
import type { AppStatus } from '@/platform/system';

import { createFakeClock } from './fakeClock';
import { createFakeDatabaseDriver } from './fakeDatabaseDriver';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeDocumentPicker, createFakePhotoPicker } from './fakePickers';
import { createFaultInjector } from './faultInjector';
import { ENGLISH } from './locales';
import { nodeBase64, nodeCryptography } from './nodeCryptography';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

function createFakeAppState() {
  const listeners = new Set<(status: AppStatus) => void>();
  return {
    subscribe(listener: (status: AppStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (status: AppStatus) => listeners.forEach((listener) => listener(status)),
  };
}

/** A newly installed phone. Its storage outlives the app, so opening the app on it again is a restart. */
export function createFakePlatform(locale = ENGLISH) {
  const faults = createFaultInjector();
  const files = createFakeFileSystem(faults);
  const keys = new Map<string, string>();
  /** What the app did outside itself. */
  const effects = {
    clipboardText: '',
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    isScreenProtected: false,
    sharedFiles: [] as {
      name: string;
      mimeType: string;
      bytes: Bytes;
      destination: 'shareSheet' | 'directory';
    }[],
  };

  function createFileSender(destination: 'shareSheet' | 'directory') {
    return async (path: FilePath, mimeType: string) => {
      effects.sharedFiles.push({
        name: path.split('/').at(-1) ?? '',
        mimeType,
        bytes: await files.read(path),
        destination,
      });
      return true;
    };
  }

  return {
    faults,
    effects,
    appVersion: '1.0.0',
    appearance: { setColorScheme: () => undefined },
    appState: createFakeAppState(),
    base64: nodeBase64,
    clipboard: { setText: (text: string) => Promise.resolve(void (effects.clipboardText = text)) },
    clock: createFakeClock(),
    crypto: nodeCryptography,
    database: createFakeDatabaseDriver(faults),
    datePicker: { kind: 'dialog', open: () => Promise.resolve(null) } as DatePicker,
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: { playSelection: () => undefined },
    keyStore: {
      keys,
      getItem: (name: string) => Promise.resolve(keys.get(name) ?? null),
      setItem: (name: string, value: string) => Promise.resolve(void keys.set(name, value)),
    },
    linking: {
      openUrl: (url: string) => Promise.resolve(void effects.openedUrls.push(url)),
      openSettings: () => Promise.resolve(void (effects.settingsOpenCount += 1)),
    },
    locale,
    photoPicker: createFakePhotoPicker(files),
    screenProtection: {
      setEnabled: (isEnabled: boolean) => Promise.resolve(void (effects.isScreenProtected = isEnabled)),
    },
    sharing: { shareFile: createFileSender('shareSheet'), saveToDirectory: createFileSender('directory') },
    splashScreen: { hide: () => undefined },
  };
}

import type { Locale } from '@/types/locale';

import type { Base64Codec, Cryptography, KeyStore } from './cryptography';
import type { DatabaseDriver } from './database';
import type { FileSystem } from './fileSystem';
import type { DatePicker, DocumentPicker, PhotoPicker } from './pickers';
import type {
  AppStateSource,
  Clipboard,
  Clock,
  Haptics,
  Linking,
  ScreenProtection,
  Sharing,
  SplashScreen,
  SystemAppearance,
} from './system';

/** Everything device-bound. Each entry point passes its own implementation to `App`. */
export interface AppPlatform {
  appVersion: string;
  appearance: SystemAppearance;
  appState: AppStateSource;
  base64: Base64Codec;
  clipboard: Clipboard;
  clock: Clock;
  crypto: Cryptography;
  database: DatabaseDriver;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  files: FileSystem;
  haptics: Haptics;
  keyStore: KeyStore;
  linking: Linking;
  locale: Locale;
  photoPicker: PhotoPicker;
  screenProtection: ScreenProtection;
  sharing: Sharing;
  splashScreen: SplashScreen;
}

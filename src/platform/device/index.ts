import Constants from 'expo-constants';

import type { AppPlatform } from '..';
import { systemClock } from '../systemClock';
import { appearance } from './appearance';
import { appState } from './appState';
import { clipboard } from './clipboard';
import { base64, cryptography } from './cryptography';
import { databaseDriver } from './database';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { keyStore } from './keyStore';
import { linking } from './linking';
import { getDeviceLocale } from './locale';
import { photoPicker } from './photoPicker';
import { screenProtection } from './screenProtection';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';

export const devicePlatform: AppPlatform = {
  appVersion: Constants.expoConfig?.version ?? '',
  appearance,
  appState,
  base64,
  clipboard,
  clock: systemClock,
  crypto: cryptography,
  database: databaseDriver,
  datePicker,
  documentPicker,
  files: fileSystem,
  haptics,
  keyStore,
  linking,
  locale: getDeviceLocale(),
  photoPicker,
  screenProtection,
  sharing,
  splashScreen,
};

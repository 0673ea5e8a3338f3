import { Appearance } from 'react-native';

import type { SystemAppearance } from '../system';

export const appearance: SystemAppearance = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
};

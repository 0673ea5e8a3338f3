import { Appearance } from 'react-native';

import { appearance } from '@/platform/device/appearance';

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)('passes the color scheme %s to React Native as %s', (colorScheme, expectedValue) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { THEMES } from '@/constants/themes';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { ThemePreference } from '@/types/settings';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  // The recovery screen has no services, and always follows the system.
  const appearance = use(ServicesContext)?.platform.appearance;
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'paper';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];
  const colorScheme = theme.isDark ? 'dark' : 'light';
  const forcedColorScheme = preference === 'system' ? null : colorScheme;
  useEffect(() => appearance?.setColorScheme(forcedColorScheme), [appearance, forcedColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

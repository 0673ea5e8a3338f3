import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { THEMES } from '@/constants/themes';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { ThemePreference } from '@/types/settings';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'paper';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];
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

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { getLibraryIcon } from '@/constants/libraryIcons';
import { type HueColors, type Theme, THEMES } from '@/constants/themes';

export const ThemeContext = createContext<Theme>(THEMES.paper);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useIconHue(icon: string): HueColors {
  return useTheme().hues[getLibraryIcon(icon).hue];
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

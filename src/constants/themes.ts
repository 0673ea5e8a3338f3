import type { ThemeName } from '@/types/settings';

export type Hue = 'orange' | 'green' | 'blue' | 'purple' | 'yellow' | 'pink';

export interface HueColors {
  foreground: string;
  container: string;
}

const PAPER_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceVariant: '#F0E9DD',
  onSurface: '#21150C',
  onSurfaceVariant: '#6A5745',
  primary: '#86222A',
  onPrimary: '#FFFFFF',
  tagContainer: '#F6E7CB',
  onTagContainer: '#6B4312',
  divider: '#E9E0D2',
  outline: '#94836F',
  error: '#B93815',
  errorContainer: '#FDEBE2',
  success: '#276749',
  successContainer: '#DFF1E3',
  rating: '#B7791F',
  /** Dark enough for the white check mark that expo-checkbox draws. */
  checkbox: '#86222A',
  scrim: '#140C0680',
  /** Controls drawn over photos look the same in every theme. */
  photoOverlay: '#140C06B8',
  onPhotoOverlay: '#FFFFFF',
};

export type ThemeColors = typeof PAPER_COLORS;

export type ColorName = keyof ThemeColors;

export interface Theme {
  label: string;
  isDark: boolean;
  colors: ThemeColors;
  hues: Record<Hue, HueColors>;
}

const LIGHT_HUES: Theme['hues'] = {
  orange: { foreground: '#A2431F', container: '#FAE4D6' },
  green: { foreground: '#2B6A55', container: '#DCEFE6' },
  blue: { foreground: '#35589A', container: '#E0E9F8' },
  purple: { foreground: '#7A4290', container: '#F0E3F5' },
  yellow: { foreground: '#7D5A0B', container: '#F8ECC8' },
  pink: { foreground: '#A03159', container: '#FAE1EA' },
};

const DARK_HUES: Theme['hues'] = {
  orange: { foreground: '#F2A07B', container: '#3D2418' },
  green: { foreground: '#7FCDB0', container: '#18322A' },
  blue: { foreground: '#9DB8EE', container: '#1D2940' },
  purple: { foreground: '#D2A6E3', container: '#32203A' },
  yellow: { foreground: '#E6C568', container: '#382E10' },
  pink: { foreground: '#F09CB9', container: '#3C1C28' },
};

export const THEMES: Record<ThemeName, Theme> = {
  paper: { label: 'Paper', isDark: false, colors: PAPER_COLORS, hues: LIGHT_HUES },
  night: {
    label: 'Night',
    isDark: true,
    hues: DARK_HUES,
    colors: {
      ...PAPER_COLORS,
      background: '#141210',
      surface: '#211E1A',
      surfaceVariant: '#2D2924',
      onSurface: '#F1EBE1',
      onSurfaceVariant: '#B5AA9A',
      primary: '#DDAA33',
      onPrimary: '#1A1405',
      tagContainer: '#3A2F12',
      onTagContainer: '#EBC66E',
      divider: '#332E28',
      outline: '#7D7365',
      error: '#FF8F70',
      errorContainer: '#3D1B12',
      success: '#7CCB9B',
      successContainer: '#17301F',
      rating: '#DDAA33',
      checkbox: '#A67C1B',
    },
  },
  indigo: {
    label: 'Indigo',
    isDark: false,
    hues: LIGHT_HUES,
    colors: {
      ...PAPER_COLORS,
      background: '#F5F6FB',
      surfaceVariant: '#E8EAF4',
      onSurface: '#15172B',
      onSurfaceVariant: '#52566F',
      primary: '#3F3BB5',
      checkbox: '#3F3BB5',
      tagContainer: '#E0E0FA',
      onTagContainer: '#34318F',
      divider: '#E1E3EE',
      outline: '#80849C',
    },
  },
  moss: {
    label: 'Moss',
    isDark: false,
    hues: LIGHT_HUES,
    colors: {
      ...PAPER_COLORS,
      background: '#F3F7F0',
      surfaceVariant: '#E4ECDF',
      onSurface: '#131E14',
      onSurfaceVariant: '#4B5D4B',
      primary: '#28603A',
      checkbox: '#28603A',
      tagContainer: '#DDEBC8',
      onTagContainer: '#385218',
      divider: '#DDE6D8',
      outline: '#788A76',
    },
  },
};

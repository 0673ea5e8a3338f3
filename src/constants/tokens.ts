import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { input: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  chip: 34,
  input: 50,
  button: 52,
  floatingButton: 56,
  maxFormWidth: 640,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingButtonClearance: 88,
} as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(20, 12, 6, 0.07)',
  floating: '0 4px 12px rgba(20, 12, 6, 0.24)',
} as const;

export const TRANSITION_DURATION_MS = 200;

/** Work that ends sooner displays no loading state, which would only flash. */
export const APPEARANCE_DELAY_MS = 150;

export const TEXT_VARIANTS = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 35 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 17 },
  captionMedium: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

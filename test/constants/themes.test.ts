import { type ColorName, THEMES } from '@/constants/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant'];

/** Backgrounds by foreground. */
const TEXT_PAIRS: Partial<Record<ColorName, ColorName[]>> = {
  onSurface: [...SURFACES, 'tagContainer'],
  onSurfaceVariant: SURFACES,
  primary: [...SURFACES, 'tagContainer'],
  onPrimary: ['primary'],
  onTagContainer: ['tagContainer'],
  error: [...SURFACES, 'errorContainer'],
  success: ['surface', 'successContainer'],
  // The snackbar and the graph's tooltip invert the surface.
  background: ['onSurface'],
  tagContainer: ['onSurface'],
};

const GRAPHIC_PAIRS: Partial<Record<ColorName, ColorName[]>> = {
  outline: SURFACES,
  rating: ['background', 'surface'],
  checkbox: [...SURFACES, 'tagContainer', 'onPhotoOverlay'],
};

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$label', ({ colors, hues }) => {
  function listFailingPairs(pairs: typeof TEXT_PAIRS, minContrast: number) {
    return Object.entries(pairs).flatMap(([foreground, backgrounds]) =>
      backgrounds
        .filter(
          (background) => getContrast(colors[foreground as ColorName], colors[background]) < minContrast,
        )
        .map((background) => `${foreground} on ${background}`),
    );
  }

  test('text colors meet WCAG AA', () => {
    expect(listFailingPairs(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('outline and icon colors meet WCAG AA', () => {
    expect(listFailingPairs(GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test.each(Object.entries(hues))('the %s hue meets WCAG AA on its container and on cards', (_name, hue) => {
    const contrasts = [hue.container, colors.surface].map((background) =>
      getContrast(hue.foreground, background),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

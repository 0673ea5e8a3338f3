// Renders the icon and splash images into assets/images.
import { chromium } from '@playwright/test';

import { THEMES } from '@/constants/themes';

import { findChromium } from '../../e2e/support/chromium';
import { drawIcon, type IconOptions } from './iconArtwork';

const { primary: BORDEAUX, background: CREAM } = THEMES.paper.colors;
const { primary: GOLD } = THEMES.night.colors;
const SAND = '#E2B98C';

const ICON_PALETTE = { frontCard: CREAM, rearCards: SAND, marks: { keyhole: BORDEAUX, fields: SAND } };
const MONOCHROME_PALETTE = { frontCard: 'white', rearCards: 'white' };
const LIGHT_SPLASH_PALETTE = {
  frontCard: BORDEAUX,
  rearCards: SAND,
  marks: { keyhole: CREAM, fields: SAND },
};
const DARK_SPLASH_PALETTE = { frontCard: CREAM, rearCards: GOLD, marks: { keyhole: BORDEAUX, fields: GOLD } };

// Android guarantees only the central circle of an adaptive icon, 66 of its 108 dp across.
const ADAPTIVE_SCALE = 0.68;

const IMAGES: Record<string, IconOptions & { sizePx?: number }> = {
  icon: { palette: ICON_PALETTE, scale: 1.08, background: { color: BORDEAUX, cornerRadius: 0 } },
  'adaptive-icon': { palette: ICON_PALETTE, scale: ADAPTIVE_SCALE },
  'monochrome-icon': { palette: MONOCHROME_PALETTE, scale: ADAPTIVE_SCALE },
  'splash-icon': { palette: LIGHT_SPLASH_PALETTE, scale: 1 },
  'splash-icon-dark': { palette: DARK_SPLASH_PALETTE, scale: 1 },
  favicon: {
    palette: ICON_PALETTE,
    scale: 1.2,
    background: { color: BORDEAUX, cornerRadius: 220 },
    sizePx: 48,
  },
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, { sizePx = 1024, ...options }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin: 0; display: grid">${drawIcon(options)}</body>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();

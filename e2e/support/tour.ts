import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test as baseTest } from '@playwright/test';

const SETTLE_DELAY_MS = 350;

const VARIANTS = {
  '390-light': { width: 390, height: 844, colorScheme: 'light' },
  '390-dark': { width: 390, height: 844, colorScheme: 'dark' },
  '320-light': { width: 320, height: 568, colorScheme: 'light' },
  '320-dark': { width: 320, height: 568, colorScheme: 'dark' },
  'tablet-light': { width: 834, height: 1112, colorScheme: 'light' },
  'tablet-dark': { width: 834, height: 1112, colorScheme: 'dark' },
  '390-large-text': { width: 390, height: 844, colorScheme: 'light' },
} as const;

type VariantName = keyof typeof VARIANTS;

/** `SCREENSHOTS` is `all`, or a comma-separated list of variant names. Without it, tours only check. */
function listRequestedVariants() {
  const request = process.env.SCREENSHOTS;
  if (!request) return [];
  return (request === 'all' ? Object.keys(VARIANTS) : request.split(',')) as VariantName[];
}

/** Approximates the phone's text size setting, which a browser does not apply to sizes in pixels. */
function setTextScale(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      if (getComputedStyle(element).fontFamily.includes('material')) continue;
      // The app caps the text size of the bottom bar.
      const isCapped = element.closest('[role="tablist"], [role="toolbar"]') !== null;
      element.style.zoom = String(isCapped ? Math.min(scale, 1.2) : scale);
    }
  }, textScale);
}

async function applyVariant(page: Page, variantName: VariantName) {
  const { width, height, colorScheme } = VARIANTS[variantName];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setTextScale(page, variantName === '390-large-text' ? 2 : 1);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // SelectField's picker is transparent, and lies over a themed button that displays its value.
    .exclude('select')
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

/** A tour visits screens and calls `inspectScreen` on each state. It fails on any page error or foreign request. */
export const test = baseTest.extend<{ inspectScreen: (stateName: string) => Promise<void> }>({
  inspectScreen: async ({ page, baseURL }, provideFixture) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Foreign request: ${request.url()}`);
    });

    await provideFixture(async (stateName) => {
      for (const variantName of listRequestedVariants()) {
        await applyVariant(page, variantName);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
      }
      await applyVariant(page, '390-light');
      await page.waitForTimeout(SETTLE_DELAY_MS);
      expect.soft(await listSeriousViolations(page), `axe findings in ${stateName}`).toEqual([]);
    });

    expect(problems).toEqual([]);
  },
});

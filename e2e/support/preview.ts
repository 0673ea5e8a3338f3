import { expect, type Page } from '@playwright/test';

import { DEMO_PASSWORD } from '../../dev/datasets/demoPassword';
import { type Fault, FAULT_STORAGE_KEY } from '../../dev/platform/faults';

const STARTUP_TIMEOUT_MS = 100_000;

export async function openPreview(page: Page, datasetName = 'empty') {
  await page.goto(`/?dataset=${datasetName}`, { timeout: STARTUP_TIMEOUT_MS });
  await expect(page.getByRole('heading', { name: 'Fieldkeep' })).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
}

/** Returns the last match, since a sheet or dialog is rendered after the controls that it covers. */
export function getControl(page: Page, name: string | RegExp) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;
  return roles
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((first, second) => first.or(second))
    .last();
}

/** Presses each control in turn. */
export async function pressControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

export async function longPressControl(page: Page, name: string | RegExp) {
  await getControl(page, name).click({ delay: 800 });
}

export async function typeText(page: Page, label: string, text: string) {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'))
    .last()
    .fill(text);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).last()).toBeVisible();
}

export async function openLibrary(page: Page, name: string) {
  await pressControls(page, new RegExp(`^${name}, `));
}

export async function unlockDemoLibrary(page: Page) {
  await typeText(page, 'Password', DEMO_PASSWORD);
  await pressControls(page, 'Unlock');
}

export async function setFault(page: Page, fault: Fault | 'none') {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    FAULT_STORAGE_KEY,
    fault,
  ] as const);
}

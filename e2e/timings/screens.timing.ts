import { expect, type Page, test } from '@playwright/test';

import { getControl, openPreview, pressControls, typeText } from '../support/preview';
import { measureResponse, type Response } from './measureResponse';

const CPU_SLOWDOWN = 4;
const RUN_COUNT = 5;
const TARGET_MS = 300;
const SETTLE_DELAY_MS = 500;
const SEARCH_WORDS = ['teapot', 'compass', 'mirror', 'kettle', 'radio'];

async function createTimer(page: Page, datasetName: string) {
  await openPreview(page, datasetName);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  const samples = new Map<string, number[]>();

  async function timeInput(step: string, performInput: () => Promise<unknown>, response: Response) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    samples.set(step, [...(samples.get(step) ?? []), await measureResponse(page, performInput, response)]);
  }

  /** The control is located first, so that Playwright's own queries do not run during the measurement. */
  async function timePress(step: string, name: string | RegExp, response: Response) {
    const control = getControl(page, name);
    await control.hover();
    await timeInput(step, () => page.mouse.down().then(() => page.mouse.up()), response);
  }

  function printMedians() {
    const medians = new Map(
      [...samples].map(([step, values]) => [
        step,
        Math.round(values.sort((a, b) => a - b)[values.length >> 1]),
      ]),
    );
    for (const [step, median] of medians) console.log(`| ${step} | ${median} |`);
    return medians;
  }

  return { timeInput, timePress, printMedians };
}

test('a library of 10,000 records', async ({ page }) => {
  const { timeInput, timePress, printMedians } = await createTimer(page, 'large');

  for (const word of SEARCH_WORDS.slice(0, RUN_COUNT)) {
    await timePress('Open the library *', /^Collection, /, 'rows');

    await pressControls(page, 'Sort');
    await timePress('Sort by text *', 'Name', 'rows');
    await timePress('Sort by number *', 'Price', 'rows');
    await pressControls(page, 'Newest first', 'Done', 'Filter', 'Attic');
    await timePress('Filter *', /^Show [\d,]+ entries$/, 'rows');
    await pressControls(page, 'Remove Room: Attic');

    await timeInput('Search *', () => typeText(page, 'Search entries', word), 'rows');
    await pressControls(page, 'Clear search');

    await timePress('Switch to the image list *', 'Image list', '[role="button"] img, button img');
    await timePress('Switch to the calendar *', 'Calendar', '[data-testid="calendar-dot"]');
    await timePress('Switch to the graph *', 'Graph', '[aria-label^="Latest: "]');
    await timePress('Switch to the list *', 'List', 'rows');

    await pressControls(page, 'Library menu');
    await timePress('Summary', 'Summary', '[aria-label^="Sum: "]');
    await pressControls(
      page,
      'Close',
      'Library menu',
      'Select entries',
      'Select all',
      'Set a field',
      'Notes',
    );
    await typeText(page, 'Notes', `Checked the ${word}`);
    await timePress('Set a field of all 10,000', /^Set in /, '[aria-label="Library menu"]');

    await timePress('Open the entry editor', 'Add entry', '[aria-label="Save"]');
    await typeText(page, 'Name', `New ${word} 1`);
    await timePress('Save an entry', 'Save', 'rows');

    await pressControls(page, 'Back', 'Search all libraries');
    await timeInput('Search all libraries', () => typeText(page, 'Search all libraries', word), 'rows');
    await pressControls(page, 'Back');
  }

  const missedSteps = [...printMedians()].filter(
    ([step, median]) => step.endsWith('*') && median > TARGET_MS,
  );
  expect(missedSteps, `steps marked * have a target of ${TARGET_MS} ms`).toEqual([]);
});

test('1,000 libraries', async ({ page }) => {
  const { timePress, printMedians } = await createTimer(page, 'many');

  for (let run = 0; run < RUN_COUNT; run += 1) {
    await timePress('Open one of 1,000 libraries', /^Library 1, /, '[aria-label="Add entry"]');
    await pressControls(page, 'Back');
  }

  expect([...printMedians().values()][0]).toBeLessThanOrEqual(TARGET_MS);
});

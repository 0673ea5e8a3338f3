import type { Page } from '@playwright/test';

/** Names of the records in the `large` dataset, such as "Amber lamp 123". */
const ROW_NAME_PATTERN = /^\S+ [a-z]+ \d+$/;

/** The response is the appearance of a CSS selector, or `rows` for a change of the records on screen. */
export type Response = string;

/** Returns the milliseconds from the input event that `performInput` causes to the frame that shows `response`. */
export async function measureResponse(page: Page, performInput: () => Promise<unknown>, response: Response) {
  const measurement = await page.evaluateHandle(
    ([selector, rowNamePattern]) => {
      const listRowNames = () =>
        [...document.querySelectorAll('[aria-label]')]
          .map((element) => element.getAttribute('aria-label') ?? '')
          .filter((name) => rowNamePattern.test(name))
          .join();
      const initialRowNames = listRowNames();
      const hasResponded = () =>
        selector === 'rows'
          ? !['', initialRowNames].includes(listRowNames())
          : document.querySelector(selector) !== null;

      let inputTimeMs = NaN;
      for (const eventName of ['click', 'input']) {
        addEventListener(eventName, (event) => (inputTimeMs ||= event.timeStamp), {
          capture: true,
          once: true,
        });
      }
      const durationMs = new Promise<number>((resolve) => {
        const checkFrame = () =>
          inputTimeMs && hasResponded()
            ? resolve(performance.now() - inputTimeMs)
            : requestAnimationFrame(checkFrame);
        checkFrame();
      });
      return { durationMs };
    },
    [response, ROW_NAME_PATTERN] as const,
  );
  await performInput();
  return measurement.evaluate(({ durationMs }) => durationMs);
}

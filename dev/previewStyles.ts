const PREVIEW_CSS = `
  /* A covered screen keeps its layout on a phone. Without one, FlashList measures rows as 0 tall and mounts them all. */
  div[style*="display: none"]:has(> div[aria-hidden="true"]) { display: flex !important; }
  /* A phone's screen reader and keyboard never reach a covered screen. */
  div[aria-hidden="true"][style*="visibility: visible"] { visibility: hidden !important; }
  /* The browser build of expo-checkbox adds an invisible input element, which would take the keyboard focus. */
  input[type="checkbox"] { display: none; }`;

/** Removes differences between the browser builds of libraries and their phone builds. */
export function addPreviewStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }));
}

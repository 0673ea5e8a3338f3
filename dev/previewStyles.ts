const PREVIEW_CSS = `
  /* A covered screen keeps its layout on a phone. Without one, FlashList measures rows as 0 tall and mounts them all. */
  div[style*="display: none"]:has(> div[aria-hidden="true"]) { display: flex !important; }
  /* The browser build of expo-checkbox adds an invisible input element, which would take the keyboard focus. */
  input[type="checkbox"] { display: none; }`;

/** Removes two differences between the browser builds of libraries and their phone builds. */
export function addPreviewStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }));
}

/** Opens the locked libraries of the demo dataset. */
export const DEMO_PASSWORD = 'demo-only-lantern';

import { findBundleProblems } from '../../dev/cli/bundleProblems';
import { DEMO_PASSWORD } from '../../dev/datasets/demoPassword';

const RELEASE_BUNDLE = {
  bytecode: Buffer.from('bytecode'),
  sources: ['/src/platform/device/index.ts', '/node_modules/library/dev/index.js'],
};

test('accepts a bundle of app and library modules', () => {
  expect(findBundleProblems(RELEASE_BUNDLE)).toEqual([]);
});

test.each(['/dev/platform/index.ts', '/test/fakes/fakeClock.ts'])('reports the module %s', (source) => {
  const bundle = { ...RELEASE_BUNDLE, sources: [...RELEASE_BUNDLE.sources, source] };

  expect(findBundleProblems(bundle)).toEqual([expect.stringContaining(source)]);
});

test('reports the demo password', () => {
  const bundle = { ...RELEASE_BUNDLE, bytecode: Buffer.from(`before${DEMO_PASSWORD}after`) };

  expect(findBundleProblems(bundle)).toEqual([expect.stringContaining('DEMO_PASSWORD')]);
});

test('reports a source map whose paths do not start at the project root', () => {
  const bundle = { ...RELEASE_BUNDLE, sources: ['/home/app/src/platform/device/index.ts'] };

  expect(findBundleProblems(bundle)).toEqual([expect.stringContaining('missing from source map')]);
});

import { DEMO_PASSWORD } from '../datasets/demoPassword';

export interface BundleContents {
  bytecode: Buffer;
  /** The source map's module paths, which start at the project root: `/src/App.tsx`. */
  sources: string[];
}

const DEVICE_PLATFORM_SOURCE = '/src/platform/device/index.ts';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\//;

/** Returns one message for each reason that `bundle` must not ship. */
export function findBundleProblems({ bytecode, sources }: BundleContents): string[] {
  const problems = sources
    .filter((source) => TOOLING_SOURCE_PATTERN.test(source))
    .map((source) => `Development module in bundle: source=${source}`);
  // If the source map's path format changed, the pattern above would match nothing.
  if (!sources.includes(DEVICE_PLATFORM_SOURCE)) {
    problems.push(`Module missing from source map: source=${DEVICE_PLATFORM_SOURCE}`);
  }
  if (bytecode.includes(DEMO_PASSWORD)) problems.push('DEMO_PASSWORD found in bytecode');
  return problems;
}

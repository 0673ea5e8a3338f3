// Fails when a bundle of `npm run export:phone` holds development code or the demo password.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type BundleContents, findBundleProblems } from './bundleProblems';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readBundle(bundlePath: string): BundleContents {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return { bytecode: readFileSync(bundlePath), sources };
}

const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8')) as ExportMetadata;

for (const platform of PLATFORMS) {
  const bundle = readBundle(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  const problems = findBundleProblems(bundle);
  if (problems.length === 0) {
    console.log(`${platform}: ${bundle.sources.length} modules, no development code, no demo password`);
  } else {
    for (const problem of problems) console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

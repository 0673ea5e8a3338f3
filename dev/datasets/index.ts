import type { AppPlatform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { openStorage } from '@/services/startup';

import { seedDemoLibraries } from './demoLibraries';
import { seedEdgeLibraries } from './edgeLibraries';
import { seedLargeLibrary, seedManyLibraries } from './largeLibraries';

const SEEDERS: Record<string, (context: ServiceContext) => Promise<void>> = {
  demo: seedDemoLibraries,
  edge: seedEdgeLibraries,
  large: seedLargeLibrary,
  many: seedManyLibraries,
};

/** Each dataset has its own storage. The URL's `?dataset=` overrides the one that the npm script chose. */
export function getDatasetName(): string {
  const scriptDataset = process.env.EXPO_PUBLIC_DATASET as string | undefined;
  return new URLSearchParams(location.search).get('dataset') ?? scriptDataset ?? 'empty';
}

/** Fills a dataset's storage the first time that it is opened. */
export async function seedDataset(platform: AppPlatform, datasetName: string): Promise<void> {
  const seedLibraries = SEEDERS[datasetName];
  const markerName = `${datasetName}:seeded`;
  if (!seedLibraries || localStorage.getItem(markerName) !== null) return;

  const result = await openStorage(platform, 'new');
  if (result.status === 'failed') throw new Error(`Cannot seed dataset: failure=${result.failure}`);
  await seedLibraries(result.context);
  await result.context.repository.close();
  localStorage.setItem(markerName, 'true');
}

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';

import { getDatasetName, seedDataset } from './datasets';
import { createBrowserPlatform } from './platform';
import { addPreviewStyles } from './previewStyles';

addPreviewStyles();

const datasetName = getDatasetName();
const platform = createBrowserPlatform(datasetName);
const seeding = seedDataset(platform, datasetName);

function SeededApp(): ReactElement {
  use(seeding);
  return <App platform={platform} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { devicePlatform } from '@/platform/device';
import { deleteStalePhotoCopies } from '@/platform/device/photoCache';
import { holdSplashScreen } from '@/platform/device/splashScreen';

holdSplashScreen();
deleteStalePhotoCopies(devicePlatform.clock.getTimeMs());
registerRootComponent(() => createElement(App, { platform: devicePlatform }));

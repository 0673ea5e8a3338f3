import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { devicePlatform } from '@/platform/device';
import { holdSplashScreen } from '@/platform/device/splashScreen';

holdSplashScreen();
registerRootComponent(() => createElement(App, { platform: devicePlatform }));

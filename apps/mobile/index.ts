import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { scheduleBackgroundWork } from './src/device/background';
import { createPhoneServices } from './src/device/phoneServices';
import { releaseApiUrl } from './src/lib/releaseApiUrl';
import { syncInBackground } from './src/sync/background';

const services = createPhoneServices(releaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

scheduleBackgroundWork(() => syncInBackground(services));
registerRootComponent(() => createElement(App, { services }));

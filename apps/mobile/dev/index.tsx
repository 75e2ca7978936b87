import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { createPhoneServices } from '../src/device/phoneServices';
import type { Services } from '../src/device/services';
import { createBrowserStandIns } from './browser/standIns';
import { createFakeBilling } from './fakeBilling';

const isBrowser = Platform.OS === 'web';

// The development API runs on the same machine as Metro.
const metro = isBrowser ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
const { hostname } = new URL(`http://${metro}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

const services: Services = {
  ...createPhoneServices(apiUrl),
  ...(isBrowser && createBrowserStandIns()),
  billing: createFakeBilling(),
};

// A phone's multiline fields grow with their text. A browser's have to be told to.
if (isBrowser) {
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
}

registerRootComponent(() => <App services={services} />);

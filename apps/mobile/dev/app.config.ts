import type { ExpoConfig } from 'expo/config';

// Not through `extra`: Metro caches that for the browser, which would keep an earlier run's port.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT || '4000';

const config: ExpoConfig = {
  name: 'Cardhaul',
  slug: 'cardhaul-dev',
  scheme: 'cardhaul',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;

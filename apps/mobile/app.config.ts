// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';
import { releaseApiUrl } from './src/lib/releaseApiUrl';
import { darkColours, lightColours } from './src/theme/colours';

const APP_ID = 'com.cardhaul.app';

const cameraPermission = 'Cardhaul uses the camera to scan business cards and event badges.';
const microphonePermission =
  'Cardhaul uses the microphone to record voice notes about the people you meet.';
// The app asks for neither of these, but App Review wants the words for any linked framework.
const photosPermission = 'Cardhaul uses only the photos that you pick, such as a card to scan.';
const contactsPermission = 'Cardhaul adds a contact to your phone only when you ask it to.';

const config: ExpoConfig = {
  name: 'Cardhaul',
  slug: 'cardhaul',
  scheme: 'cardhaul',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: lightColours.brand,
  primaryColor: lightColours.primary,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A debug build loads its code from Metro, on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The team's contacts belong to the team, not in a member's own backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColours.brand,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_CONTACTS',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-contacts', { contactsPermission }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColours.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: lightColours.brand,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: darkColours.brand },
      },
    ],
  ],
};

// Android caps AsyncStorage at 6 MB, which tagging thousands of contacts offline would pass.
const withLargerStorage: ConfigPlugin = (base) =>
  withGradleProperties(base, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradle;
  });

// expo-notifications adds this for push, and our reminders are local.
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default function appConfig(): ExpoConfig {
  // A wrong or missing address stops the build here, before it can stop the app on someone's phone.
  // Commands that build no release, such as `expo install`, need none.
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl || process.env.NODE_ENV === 'production') releaseApiUrl(apiUrl);
  // A copy, since plugins change what they are given and Expo may call this twice.
  return withoutPush(withLargerStorage({ ...config }));
}

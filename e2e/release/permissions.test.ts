import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runExpo } from './expo';

const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;
const iosReasons = Object.entries(ios.infoPlist).filter(([key]) =>
  key.endsWith('UsageDescription'),
);

describe('the generated Android manifest', () => {
  it('asks only for what the app uses', () => {
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(asked.sort(), [
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });
});

describe('the generated Info.plist', () => {
  it('asks only for what the app uses', () => {
    assert.deepEqual(iosReasons.map(([key]) => key).sort(), [
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('gives each reason in our own words', () => {
    assert.deepEqual(
      iosReasons.filter(([, reason]) => !reason.startsWith('Cardhaul ')),
      [],
    );
  });

  it('runs in the background only to sync', () => {
    assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  });
});

describe('a release build', () => {
  it('refuses an API address that is not HTTPS', () => {
    assert.throws(() => runExpo(['config'], 'http://api.cardhaul.example'), /EXPO_PUBLIC_API_URL/);
  });

  it('refuses to bundle with no API address', () => {
    assert.throws(() => runExpo(['export'], ''), /EXPO_PUBLIC_API_URL/);
  });
});

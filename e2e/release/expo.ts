import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MOBILE_FOLDER = path.join(__dirname, '../../apps/mobile');

/** Runs Expo's command line on the release entry, and gives what it printed. */
export const runExpo = (args, apiUrl = 'https://api.cardhaul.example') =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE_FOLDER,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });

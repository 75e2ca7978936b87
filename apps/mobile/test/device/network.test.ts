import { addNetworkStateListener } from 'expo-network';
import { phoneNetwork } from '../../src/device/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const WIFI_BEFORE_LOGIN = { ...WIFI, isInternetReachable: false };

function reconnectsAfter(states) {
  const onReconnect = jest.fn();
  phoneNetwork.onReconnect(onReconnect);
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const state of states) report(state);
  return onReconnect.mock.calls.length;
}

test('Android reporting the same network again is no reconnection', () => {
  expect(reconnectsAfter([WIFI, WIFI, WIFI])).toBe(1);
});

test('getting the same Wi-Fi back is a reconnection', () => {
  expect(reconnectsAfter([WIFI, NONE, WIFI])).toBe(2);
});

test("getting past a Wi-Fi's login page is a reconnection", () => {
  expect(reconnectsAfter([WIFI_BEFORE_LOGIN, WIFI])).toBe(2);
});

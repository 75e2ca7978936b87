import { getPermissionsAsync } from 'expo-notifications';
import { phoneNotifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

test('an Android phone that says "denied" before anyone was asked can still be asked', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  expect(await phoneNotifications.permission()).toBe('undetermined');
});

test('a refusal that only Settings can change is denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });

  expect(await phoneNotifications.permission()).toBe('denied');
});

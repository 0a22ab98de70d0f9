import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePushServices } from './nativePushServices';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { push } = nativePushServices;
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('creates channels on Android only', async () => {
  await push.setChannels([{ id: 'orders', name: 'Order updates', isUrgent: true }]);

  const expectedCalls = Platform.OS === 'android' ? [['orders', { name: 'Order updates', importance: 6 }]] : [];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('reports and clears the tap that started the app', () => {
  const tap = { notificationId: 'notification-1', deepLink: 'rampa://points' };
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(tap));
  const listener = jest.fn();

  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[tap]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a response without a notificationId', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(null));
  const listener = jest.fn();

  push.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

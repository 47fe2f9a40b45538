import {permissions} from '@core/device/native/permissions';
import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['ios', 'contacts', 'ios.permission.CONTACTS'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'contacts', 'android.permission.READ_CONTACTS'],
  ['android', 'location', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
] as const)('on %s, %s requests %s', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await permissions.requestPermission(name);
  expect(request).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['unavailable', 'blocked'],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);
  expect(await permissions.checkPermission('contacts')).toBe(expected);
});

test('checks notifications through checkNotifications', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValue({status: 'blocked', settings: {}});
  expect(await permissions.checkPermission('notifications')).toBe('blocked');
});

test('requests alert, badge and sound for notifications', async () => {
  await permissions.requestPermission('notifications');
  expect(requestNotifications).toHaveBeenCalledWith([
    'alert',
    'badge',
    'sound',
  ]);
});

import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../permissions';

const IOS_PERMISSIONS = {
  contacts: PERMISSIONS.IOS.CONTACTS,
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};
const ANDROID_PERMISSIONS = {
  contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
  location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};

function getPermission(
  name: Exclude<PermissionName, 'notifications'>,
): Permission {
  return (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[name];
}

function convertStatus(status: PermissionStatus): PermissionState {
  return status === 'unavailable' ? 'blocked' : status;
}

export const permissions: Permissions = {
  async checkPermission(name) {
    return convertStatus(
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(getPermission(name)),
    );
  },
  async requestPermission(name) {
    return convertStatus(
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(getPermission(name)),
    );
  },
  openSettings: () => openSettings('application'),
};

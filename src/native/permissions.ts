import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionKind, Permissions } from '../types';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one of a kind's permissions is enough: the resident may allow only a rough location. */
function systemPermissionsOf(kind: Exclude<PermissionKind, 'notifications'>): Permission[] {
  if (Platform.OS === 'ios') {
    return [kind === 'microphone' ? IOS.MICROPHONE : IOS.LOCATION_WHEN_IN_USE];
  }
  return kind === 'microphone'
    ? [ANDROID.RECORD_AUDIO]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

const isAllowed = (status: PermissionStatus) =>
  status === RESULTS.GRANTED || status === RESULTS.LIMITED;

export const permissions: Permissions = {
  async check(kind) {
    if (kind === 'notifications') return isAllowed((await checkNotifications()).status);
    return Object.values(await checkMultiple(systemPermissionsOf(kind))).some(isAllowed);
  },

  async request(kind) {
    if (kind === 'notifications') {
      return isAllowed((await requestNotifications(['alert', 'sound'])).status);
    }
    return Object.values(await requestMultiple(systemPermissionsOf(kind))).some(isAllowed);
  },

  openSettings: () => openSettings('application'),
};

import { androidManifest, isAndroid, projectFile } from '../system';

const SYSTEM_NAMES = isAndroid
  ? {
      microphone: 'android.permission.RECORD_AUDIO',
      location: 'android.permission.ACCESS_FINE_LOCATION',
      notifications: 'android.permission.POST_NOTIFICATIONS',
    }
  : {
      microphone: 'ios.permission.MICROPHONE',
      location: 'ios.permission.LOCATION_WHEN_IN_USE',
      notifications: 'notifications',
    };

/** On iOS a permission needs its handler in the Podfile, and most need a reason in Info.plist. */
const IOS_NEEDS = {
  [SYSTEM_NAMES.microphone]: { handler: 'Microphone', reason: 'NSMicrophoneUsageDescription' },
  [SYSTEM_NAMES.location]: {
    handler: 'LocationWhenInUse',
    reason: 'NSLocationWhenInUseUsageDescription',
  },
  [SYSTEM_NAMES.notifications]: { handler: 'Notifications', reason: '' },
};

const isDeclared = name =>
  isAndroid
    ? androidManifest.includes(`<uses-permission android:name="${name}" />`)
    : projectFile('ios/Podfile').includes(`'${IOS_NEEDS[name].handler}'`) &&
      projectFile('ios/Earwitness/Info.plist').includes(IOS_NEEDS[name].reason);

const granted = new Set();
const statusOf = name => (granted.has(name) ? 'granted' : 'denied');

export const isGranted = kind => granted.has(SYSTEM_NAMES[kind]);

/** The resident allows whatever the system is able to ask for. */
function request(name) {
  if (isDeclared(name)) granted.add(name);
  return statusOf(name);
}

const forEach = answer => async names =>
  Object.fromEntries(names.map(name => [name, answer(name)]));

export const RNPermissions = {
  check: async name => statusOf(name),
  request: async name => request(name),
  ...(isAndroid
    ? { checkMultiple: forEach(statusOf), requestMultiple: forEach(request) }
    : {
        checkNotifications: async () => ({ status: statusOf('notifications') }),
        requestNotifications: async () => ({ status: request('notifications') }),
      }),
};

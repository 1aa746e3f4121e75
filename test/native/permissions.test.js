import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import { permissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ANDROID, IOS } = library.PERMISSIONS;

test.each([
  ['android', 'microphone', ANDROID.RECORD_AUDIO],
  ['android', 'location', ANDROID.ACCESS_FINE_LOCATION],
  ['android', 'location', ANDROID.ACCESS_COARSE_LOCATION],
  ['ios', 'microphone', IOS.MICROPHONE],
  ['ios', 'location', IOS.LOCATION_WHEN_IN_USE],
])('on %s, %s alone is allowed by %s', async (os, allowedKind, granted) => {
  jest.replaceProperty(Platform, 'OS', os);
  const answer = async asked =>
    Object.fromEntries(asked.map(name => [name, name === granted ? 'granted' : 'blocked']));
  library.checkMultiple.mockImplementation(answer);
  library.requestMultiple.mockImplementation(answer);

  for (const kind of ['microphone', 'location']) {
    expect(await permissions.request(kind)).toBe(kind === allowedKind);
    expect(await permissions.check(kind)).toBe(kind === allowedKind);
  }
});

test.each(['granted', 'denied', 'blocked'])('notifications that are %s', async status => {
  library.checkNotifications.mockResolvedValue({ status });
  library.requestNotifications.mockResolvedValue({ status });

  expect(await permissions.request('notifications')).toBe(status === 'granted');
  expect(await permissions.check('notifications')).toBe(status === 'granted');
});

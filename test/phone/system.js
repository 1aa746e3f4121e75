import fs from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { sandbox } from '../native/fakeFs';

export const isAndroid = Platform.OS === 'android';

export const folders = {
  documents: `${sandbox}/documents`,
  caches: `${sandbox}/caches`,
  temporary: `${sandbox}/${isAndroid ? 'caches' : 'tmp'}`,
  /** Outside the app. */
  downloads: `${sandbox}/downloads`,
};

beforeEach(() => Object.values(folders).forEach(path => fs.mkdirSync(path, { recursive: true })));

// The documents' language follows the phone's, which must not be that of whoever runs the test.
jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale: 'en-GB' });

/** What a native module that sends events has. */
export const sendsEvents = { addListener() {}, removeListeners() {} };

/** Events wait in one queue with the answers to calls. */
export const sendEvent = (name, body) => queueMicrotask(() => DeviceEventEmitter.emit(name, body));

export const projectFile = path => fs.readFileSync(path, 'utf8');
export const androidManifest = projectFile('android/app/src/main/AndroidManifest.xml');

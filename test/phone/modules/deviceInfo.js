import { isAndroid, sendsEvents } from '../system';

export const RNDeviceInfo = {
  ...sendsEvents,
  appVersion: '1.1.0',
  model: isAndroid ? 'Pixel 9' : 'iPhone 16',
  getSystemManufacturerSync: () => 'Google',
  getFreeDiskStorage: async () => 64e9,
};

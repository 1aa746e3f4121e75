import { getManufacturerSync, getModel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export const info: DeviceInfo = {
  model: `${getManufacturerSync()} ${getModel()}`,
  appVersion: getVersion(),
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
};

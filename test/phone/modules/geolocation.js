import { sendsEvents } from '../system';
import { isGranted } from './permissions';

const PERMISSION_DENIED = 1;

export const RNFusedLocation = {
  ...sendsEvents,
  getCurrentPosition: (_options, succeed, fail) =>
    isGranted('location')
      ? succeed({ coords: { latitude: 52.4862, longitude: -1.8904, accuracy: 12 } })
      : fail({ code: PERMISSION_DENIED }),
};

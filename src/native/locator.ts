import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import { MINUTE_MS } from '../domain/time/timestamps';
import type { Locator } from '../types';

/** A monitoring phone lies still, and a new fix indoors often takes too long. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

const currentPosition = (timeoutMs: number) =>
  new Promise<GeoPosition>((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, reject, {
      timeout: timeoutMs,
      maximumAge: MAX_FIX_AGE_MS,
      // Only satellites give a fix without a network.
      enableHighAccuracy: true,
      // Nobody is awake to answer a dialog: use whichever sources are on.
      showLocationDialog: false,
      forceRequestLocation: true,
    }),
  );

export const locator: Locator = {
  async locate(timeoutMs) {
    try {
      const { coords } = await currentPosition(timeoutMs);
      return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    } catch {
      return null;
    }
  },
};

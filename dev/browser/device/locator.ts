import type { Locator } from '../../../src/types';
import { permissions } from './permissions';

export const locator: Locator = {
  async locate(timeout) {
    if (!(await permissions.check('location'))) {
      return null;
    }
    return new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
        () => resolve(null),
        { timeout },
      ),
    );
  },
};

import { formatCoordinates } from '../../domain/text/format';
import type { Incident } from '../../types';

/** Fixes taken indoors wander by this much while the phone lies still. */
export const SAME_PLACE_M = 100;
const METRES_PER_DEGREE = 111_320;

/** The most accurate fix, where all the others agree with it, and how many there are. */
export function commonLocationOf(incidents: Incident[]) {
  const fixes = incidents.flatMap(({ lat, lon, accuracyM }) =>
    lat === null || lon === null ? [] : { lat, lon, accuracyM: accuracyM ?? Infinity },
  );
  if (fixes.length === 0) {
    return null;
  }
  const best = fixes.reduce((a, b) => (b.accuracyM < a.accuracyM ? b : a));
  const eastward = Math.cos((best.lat * Math.PI) / 180);
  const agree = fixes.every(
    ({ lat, lon }) =>
      Math.hypot(lat - best.lat, (lon - best.lon) * eastward) * METRES_PER_DEGREE <= SAME_PLACE_M,
  );
  return agree ? { coordinates: formatCoordinates(best), count: fixes.length } : null;
}

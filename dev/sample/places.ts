import { MINUTE_MS } from '../../src/domain/time/timestamps';
import type { Clock, Country } from '../../src/types';

/** Where each country's sample resident lives, and who else hears the noise. */
export const PLACES: Record<
  Country,
  { timeZone: string; lat: number; lon: number; witness: string }
> = {
  AU: { timeZone: 'Australia/Sydney', lat: -33.9107, lon: 151.1552, witness: 'Tess Verrell' },
  CA: { timeZone: 'America/Toronto', lat: 45.5276, lon: -73.5794, witness: 'Émile Lachapelle' },
  DE: { timeZone: 'Europe/Berlin', lat: 52.4902, lon: 13.4275, witness: 'Malte Weißgerber' },
  GB: { timeZone: 'Europe/London', lat: 53.8156, lon: -1.5679, witness: 'Sam Ashdown' },
  PL: { timeZone: 'Europe/Warsaw', lat: 51.7541, lon: 19.4742, witness: 'Piotr Żurawiński' },
  US: { timeZone: 'America/Chicago', lat: 30.2071, lon: -97.7956, witness: 'Luis Ortega' },
};

/** The same clock, taken to that country's time zone. */
export function clockIn(country: Country, clock: Clock): Clock {
  const { timeZone } = PLACES[country];
  // Swedish dates are written as in ISO 8601.
  const wall = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return {
    ...clock,
    utcOffsetMinutes: ms => Math.round((Date.parse(`${wall.format(ms)}Z`) - ms) / MINUTE_MS),
  };
}

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { evidenceOf } from './evidence';

export const night = sessionAt('2027-01-05T21:50:00.000-06:00', 9 * HOUR_MS, { audioBytes: 1e6 });

export const party = incidentIn(night, 0, 250 * MINUTE_MS, {
  peakDb: 81.2,
  noiseType: 'music',
  effects: ['couldNotSleep'],
  room: 'bedroom',
  witness: 'Sam',
});

export const steps = incidentIn(night, 5 * HOUR_MS + 750, 47_500, {
  noiseType: 'footsteps',
  bursts: 14,
  loudMs: 11_000,
});

export const hum = incidentIn(night, 6 * HOUR_MS, 10_000, {
  peakDb: 48,
  avgDb: 46,
  bursts: 0,
  loudMs: 0,
  origin: 'markedByHand',
});

export const partyNight = overrides => evidenceOf([night], [party, steps, hum], overrides);

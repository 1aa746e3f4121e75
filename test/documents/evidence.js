import { graphedSessionsOf } from '../../src/documents';
import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { everyDay } from '../../src/domain/hours/quietHours';
import { HOUR_MS, lastDays, shiftDay } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { fullProfile } from './profiles';

export const TODAY = '2027-01-07';
const QUIET_HOURS = everyDay({ start: '22:00', end: '06:00' });
const NOISE_TYPES = ['music', 'other', 'footsteps', 'other', 'other', 'banging', 'other'];

/** Repeatable, and spread evenly over 0 to 1. */
export const scatter = n => Math.abs(Math.sin(n * 12.9898 + 1) * 43758.5453) % 1;

/** A quiet room with the incidents in it, as the database would thin it. */
function levelsOf({ session, bucketMs, ...shown }, all) {
  const incidents = all.filter(incident => incident.sessionId === session.id);
  const samples = Array.from({ length: Math.ceil(session.durationMs / bucketMs) }, (_, bucket) => ({
    t: bucket * bucketMs,
    db: 35 + 6 * scatter(bucket + incidents.length) ** 3,
  }));
  for (const { startMs, endMs, peakMs, peakDb, avgDb } of incidents) {
    for (let t = startMs; t < endMs; t += bucketMs) {
      const [bucket, db] = [Math.floor(t / bucketMs), t === peakMs ? peakDb : avgDb];
      samples[bucket] = samples[bucket]?.db > db ? samples[bucket] : { t, db };
    }
  }
  return samples.filter(({ t }) => t >= shown.startMs && t < shown.endMs);
}

export function evidenceOf(sessions, incidents, overrides) {
  const evidence = {
    range: lastDays(TODAY, 7),
    weighting: sessions[0]?.weighting ?? 'flat',
    incidents,
    disturbances: disturbancesOf(incidents),
    incidentsInRange: incidents.length,
    setAsideCount: 0,
    history: [],
    recordings: [],
    sessions,
    quietHours: QUIET_HOURS,
    profile: fullProfile('GB'),
    madeAt: `${TODAY}T09:30:00.000+01:00`,
    deviceModel: 'Example Phone 8',
    appVersion: '1.0.0',
    ...overrides,
  };
  const { recipientName: name, recipientAddress: address } = evidence.profile;
  evidence.recipient ??= { role: 'landlord', name, address, reference: '' };
  const levels = graphedSessionsOf(evidence).map(each => [
    each.session.id,
    levelsOf(each, incidents),
  ]);
  return { ...evidence, levels: Object.fromEntries(levels) };
}

/** `count` varied incidents over the last nights. `vary` gives overrides for each by its index. */
export function nightsOfNoise(count, { country = 'GB', nights = 6, vary, ...overrides } = {}) {
  const sessions = Array.from({ length: nights }, (_, night) =>
    sessionAt(`${shiftDay(TODAY, night - nights)}T21:30:00.000+01:00`, 9 * HOUR_MS),
  );
  const perNight = Math.ceil(count / nights);
  const slotSeconds = Math.floor((5 * 3600) / perNight);
  const incidents = Array.from({ length: count }, (_, index) => {
    const start = Math.floor(slotSeconds * ((index % perNight) + scatter(index) / 2));
    const seconds = 8 + Math.floor(scatter(index + 0.3) ** 2 * Math.min(1500, slotSeconds / 3));
    const peakDb = 60 + Math.round(scatter(index + 0.6) ** 2 * 200) / 10;
    return incidentIn(sessions[Math.floor(index / perNight)], start * 1000, seconds * 1000, {
      peakDb,
      avgDb: peakDb - 4.5,
      noiseType: NOISE_TYPES[index % NOISE_TYPES.length],
      ...(index % 3 === 2 && { bursts: Math.ceil(seconds / 4), loudMs: seconds * 250 }),
      ...(index % 2 === 0 && { lat: 53.79648, lon: -1.54785 }),
      origin: index % 19 === 7 ? 'markedByHand' : 'threshold',
      ...vary?.(index),
    });
  });
  return evidenceOf(sessions, incidents, {
    range: lastDays(TODAY, nights + 1),
    profile: fullProfile(country),
    ...overrides,
  });
}

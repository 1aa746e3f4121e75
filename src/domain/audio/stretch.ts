import type { Detection, Level, MeasuredIncident, Span } from '../../types';
import { createLevelStats } from '../metering/levelStats';
import { DEFAULT_SETTINGS } from '../settings/defaults';
import { READ_MS } from './pcm';

export const MIN_STRETCH_MS = 1000;

/** From two moments in either order. It lies on the session's own reads, and so has their levels. */
export function stretchBetween(oneMs: number, otherMs: number): Span {
  const [startMs, endMs] = [oneMs, otherMs]
    .map(ms => Math.floor(ms / READ_MS) * READ_MS)
    .sort((a, b) => a - b);
  return { startMs, endMs };
}

/**
 * Measures a stretch of a session from its reads, in order. What was set aside counts for nothing.
 * The phone's own alert is in the audio too, so no read passes the peak of the incident that raised
 * it: real noise in that time would have been that incident's peak.
 */
export function createStretchMeter(
  stretch: Span,
  thresholdDb: number,
  incidents: MeasuredIncident[],
) {
  const stats = createLevelStats();
  const ceilings = new Map<number, number>();
  const setAside = new Set<number>();
  for (const incident of incidents) {
    const endMs = Math.min(stretch.endMs, incident.endMs + DEFAULT_SETTINGS.endGapSec * 1000);
    for (let ms = Math.max(stretch.startMs, incident.startMs); ms < endMs; ms += READ_MS) {
      if (incident.origin === 'threshold') {
        ceilings.set(ms, incident.peakDb);
      }
      if (incident.setAside && ms < incident.endMs) {
        setAside.add(ms);
      }
    }
  }
  let peak = { db: -1, startMs: stretch.startMs };
  let bursts = 0;
  let loudMs = 0;
  let loudUntilMs = -1;

  return {
    add({ startMs, db: heardDb, ...flags }: Level) {
      if (flags.blocked || setAside.has(startMs)) {
        return;
      }
      const db = Math.min(heardDb, ceilings.get(startMs) ?? Infinity);
      stats.addLevel({ startMs, db, clipped: flags.clipped && db === heardDb });
      peak = db > peak.db ? { db, startMs } : peak;
      if (db >= thresholdDb) {
        bursts += loudUntilMs === startMs ? 0 : 1;
        loudMs += READ_MS;
        loudUntilMs = startMs + READ_MS;
      }
    },

    /** Null when no read counted. */
    detection(): Detection | null {
      const { peakDb, avgDb, clipped } = stats.figures();
      return peakDb === null || avgDb === null
        ? null
        : { ...stretch, peakDb, avgDb, clipped, peakMs: peak.startMs, bursts, loudMs };
    },
  };
}

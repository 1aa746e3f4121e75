import type { Detection, Level, LevelSample, Session, Span } from '../../types';
import { createLevelStats } from '../metering/levelStats';
import { breaksOf } from '../sessions/timeline';
import { subtractSpans } from '../time/spans';
import { READ_MS } from './pcm';

export const MIN_STRETCH_MS = 1000;

/** From two moments in either order. It lies on the session's own reads, and so has their levels. */
export function stretchBetween(oneMs: number, otherMs: number): Span {
  const [startMs, endMs] = [oneMs, otherMs]
    .map(ms => Math.floor(ms / READ_MS) * READ_MS)
    .sort((a, b) => a - b);
  return { startMs, endMs };
}

/** The parts of a stretch that can each be an incident: no unmonitored time may pass for noise. */
export function monitoredPartsOf(session: Session, stretch: Span): Span[] {
  const breaks = breaksOf(session);
  return subtractSpans([stretch], session.silences).flatMap(({ startMs, endMs }) =>
    [startMs, ...breaks.filter(ms => ms > startMs && ms < endMs)].map((ms, at, starts) =>
      stretchBetween(ms, starts[at + 1] ?? endMs),
    ),
  );
}

/**
 * Measures a stretch of a session from its reads, in order. What was set aside counts for nothing.
 * The phone's own alert is in the audio but not in the stored levels, so no read passes those.
 */
export function createStretchMeter(
  stretch: Span,
  thresholdDb: number,
  records: { levels: LevelSample[]; setAside: Span[] },
) {
  const stats = createLevelStats();
  const ceilings = new Map(records.levels.map(({ t, db }) => [t, db]));
  const setAside = new Set<number>();
  for (const { startMs, endMs } of records.setAside) {
    const untilMs = Math.min(stretch.endMs, endMs);
    for (let ms = Math.max(stretch.startMs, startMs); ms < untilMs; ms += READ_MS) {
      setAside.add(ms);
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
      const db = Math.min(heardDb, ceilings.get(startMs - (startMs % 1000)) ?? Infinity);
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

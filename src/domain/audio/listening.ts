import type { LevelSample, Span } from '../../types';
import { clamp } from '../numbers/clamp';
import { MINUTE_MS } from '../time/timestamps';

/** Short enough that one bang elsewhere in the night does not set the gain for all of it. */
const CLOSE_UP_MS = 3 * MINUTE_MS;
const SHOWN_BEFORE_MS = 30_000;
const STANDS_OUT_DB = 4;
const LEAD_IN_MS = 2000;

/** The minutes of a session that are shown and played around a moment. */
export function closeUpAround(ms: number, sessionMs: number): Span {
  const wantedMs = Math.floor((ms - SHOWN_BEFORE_MS) / 1000) * 1000;
  const startMs = clamp(wantedMs, 0, Math.max(0, sessionMs - CLOSE_UP_MS));
  return { startMs, endMs: Math.min(sessionMs, startMs + CLOSE_UP_MS) };
}

/** A finger covers minutes of a night, so a tap beside a spike means the spike. */
export function momentMeant(tappedMs: number, near: Span, samples: LevelSample[]) {
  const around = samples
    .filter(({ t }) => t >= near.startMs && t <= near.endMs)
    .sort((a, b) => b.db - a.db);
  const [loudest, quietest] = [around[0], around[around.length - 1]];
  return loudest && loudest.db - quietest.db >= STANDS_OUT_DB
    ? Math.max(0, loudest.t - LEAD_IN_MS)
    : tappedMs;
}

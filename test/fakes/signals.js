import { READ_SAMPLES, SAMPLE_RATE } from '../../src/domain/audio/pcm';
import { clamp } from '../../src/domain/numbers/clamp';

export const QUIET_DB = 35;

/** One level for each 250 ms read, from pairs of level and seconds. */
export const script = (...parts) => parts.flatMap(([db, seconds]) => Array(seconds * 4).fill(db));

export function sine({ amplitude, hertz = 1000, samples = READ_SAMPLES, dc = 0 }) {
  const at = index => dc + amplitude * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE);
  return Buffer.from(
    Int16Array.from({ length: samples }, (_, index) => clamp(Math.round(at(index)), -32768, 32767))
      .buffer,
  );
}

const tones = new Map();

/** A read that measures `db`. 1004 Hz fits it a whole number of times and spreads the rounding. */
export function toneAt(db) {
  if (!tones.has(db)) {
    tones.set(db, sine({ amplitude: Math.SQRT2 * 32768 * 10 ** ((db - 100) / 20), hertz: 1004 }));
  }
  return tones.get(db);
}

export const pcmOf = levels => Buffer.concat(levels.map(toneAt));

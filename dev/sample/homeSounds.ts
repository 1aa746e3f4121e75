import { READ_MS, READ_SAMPLES, SAMPLE_RATE } from '../../src/domain/audio/pcm';
import { createRandom } from './random';
import { amplitudeOf, sine } from './sounds';

const ROOM_DB = 35;
const TAKES = 24;

interface Voice {
  seconds: number;
  db: number;
  /** The wave at `t` seconds, at any scale, given the take's pitch and some low-passed noise. */
  wave(t: number, pitch: number, noise: number): number;
}

const buzz = (hz: number, t: number) => sine(hz, t) + sine(2 * hz, t) / 2 + sine(3 * hz, t) / 3;

const VOICES = {
  room: { seconds: 0.25, db: -Infinity, wave: () => 1 },
  snore: {
    seconds: 1.25,
    db: 52,
    wave: (t, pitch, noise) => (buzz(110 * pitch, t) + 3 * noise) * sine(0.4, t),
  },
  bark: {
    seconds: 0.5,
    db: 52,
    wave: (t, pitch, noise) => (buzz(560 * pitch, t) + noise) * sine(1, t) ** 2,
  },
  bang: {
    seconds: 0.5,
    db: 64,
    wave: (t, pitch, noise) => (sine(55 * pitch, t) + noise) * Math.exp(-9 * t),
  },
  beep: { seconds: 0.5, db: 52, wave: t => sine(3000, t) },
  bass: { seconds: 0.25, db: 40, wave: t => sine(48, t) + sine(64, t) },
} satisfies Record<string, Voice>;

type HomeSound = keyof typeof VOICES;

const rmsOf = (wave: number[]) => Math.sqrt(wave.reduce((sum, x) => sum + x * x, 0) / wave.length);

/** One sound over the room's noise, as reads of PCM. Its loudest read is at about `db`. */
function takeOf(kind: HomeSound, take: number, db: number) {
  const { seconds, wave }: Voice = VOICES[kind];
  const random = createRandom(take);
  const spread = kind === 'bass' ? 0.5 : 2;
  const [pitch, takeDb] = [random.between(0.94, 1.06), db + random.between(-spread, spread)];
  let noise = 0;
  const nextNoise = () => (noise += 0.15 * (random.between(-1, 1) - noise));
  const readOf = (sampleAt: (at: number) => number) =>
    Array.from({ length: READ_SAMPLES }, (_, at) => sampleAt(at));

  const reads = Array.from({ length: (seconds * 1000) / READ_MS }, (_, read) =>
    readOf(at => wave((read * READ_SAMPLES + at) / SAMPLE_RATE, pitch, nextNoise())),
  );
  const gain = amplitudeOf(takeDb) / Math.max(...reads.map(rmsOf));
  return reads.map(read => {
    const room = readOf(nextNoise);
    const roomGain = amplitudeOf(ROOM_DB) / rmsOf(room);
    return Buffer.from(
      Int16Array.from(read, (x, at) => Math.round(x * gain + room[at] * roomGain)).buffer,
    );
  });
}

const takes = new Map<string, Buffer[]>();

/** Seconds of the quiet room, a sound, or a sound at another level than its usual one. */
export type Cue = number | HomeSound | { kind: HomeSound; db: number };

/** Reads of PCM in which no two sounds in a row are quite alike. Hours of them share little memory. */
export function homeSounds(cues: Cue[], seed = 1): Buffer[] {
  const random = createRandom(seed);

  function anyTake(kind: HomeSound, db: number = VOICES[kind].db) {
    const take = random.whole(1, TAKES);
    const key = `${kind} ${take} ${db}`;
    const reads = takes.get(key) ?? takeOf(kind, take, db);
    takes.set(key, reads);
    return reads;
  }

  return cues.flatMap(cue => {
    if (typeof cue === 'number') {
      return Array.from({ length: (cue * 1000) / READ_MS }, () => anyTake('room')[0]);
    }
    return typeof cue === 'string' ? anyTake(cue) : anyTake(cue.kind, cue.db);
  });
}

export const times = (count: number, ...cues: Cue[]): Cue[] => Array(count).fill(cues).flat();

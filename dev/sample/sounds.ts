import { BYTES_PER_SAMPLE, READ_SAMPLES, SAMPLE_RATE } from '../../src/domain/audio/pcm';
import { WAV_HEADER_BYTES, wavHeader } from '../../src/domain/audio/wav';
import { createRandom } from './random';

const LOOP_READS = 16;
const SAMPLE_SECONDS = 1 / SAMPLE_RATE;
const FADE_SAMPLES = 32;

const BASS_LINE_HZ = [110, 110, 131, 110, 98, 98, 147, 131];
const VOWEL_FORMANTS_HZ = [700, 400, 550, 320, 620, 480, 760];

/** The RMS of samples that meter at that level. */
export const amplitudeOf = (db: number) => 32768 * 10 ** ((db - 100) / 20);

export const sine = (hz: number, seconds: number) => Math.sin(2 * Math.PI * hz * seconds);
const decay = (seconds: number, period: number, rate: number) =>
  Math.exp(-(seconds % period) * rate);
const swell = (seconds: number) => Math.abs(sine(2, seconds));
const stepThrough = (values: number[], position: number) =>
  values[Math.floor(position) % values.length];

/** Harmonics of a pitch, strongest near the formant. */
function throat(pitchHz: number, formantHz: number, seconds: number) {
  let sum = 0;
  for (let hz = pitchHz; hz < 2 * formantHz; hz += pitchHz) {
    const distance = (hz - formantHz) / 180;
    sum += sine(hz, seconds) / (1 + distance * distance);
  }
  return sum;
}

/** Each gives the wave at `t` seconds, at any scale, from low-passed noise and oscillators. */
const TIMBRES = {
  room: (_t, rumble) => rumble,
  /** 1 kHz reads the same in both weightings. */
  tone: t => sine(1000, t),
  music: (t, rumble) =>
    throat(stepThrough(BASS_LINE_HZ, t * 2), 200, t % 0.25) * decay(t, 0.25, 9) +
    3 * sine(62, t % 0.5) * decay(t, 0.5, 14) +
    3 * rumble * decay(t + 0.5, 1, 25),
  voices: t =>
    swell(t) *
    throat(
      stepThrough([125, 140, 210, 190], t),
      stepThrough(VOWEL_FORMANTS_HZ, t * 4),
      t + 0.015 * sine(1.25, t),
    ),
  footsteps: (t, rumble) => (sine(85, t % 0.25) + 2 * rumble) * decay(t, 0.25, 26),
  banging: (t, rumble) => (sine(190, t % 0.25) + 4 * rumble) * decay(t, 0.25, 18),
  snoring: (t, rumble) => (throat(110, 450, t) + 6 * rumble) * (1.2 + sine(32, t)),
  dog: (t, rumble) => (throat(390, 850, t - 0.006 * sine(4, t)) + 2 * rumble) * swell(t) ** 3,
} satisfies Record<string, (t: number, rumble: number) => number>;

export type Timbre = keyof typeof TIMBRES;

/** What is heard during one 250 ms read. */
export interface SoundRead {
  timbre: Timbre;
  db: number;
}

const loops: Partial<Record<Timbre, Float32Array[]>> = {};

/** Four seconds of a timbre, cut into reads that each have an RMS of 1. */
function loopOf(timbre: Timbre) {
  const random = createRandom(1);
  let rumble = 0;
  return Array.from({ length: LOOP_READS }, (_, read) => {
    const wave = new Float32Array(READ_SAMPLES);
    let squares = 0;
    for (let at = 0; at < wave.length; at++) {
      rumble += 0.15 * (random.between(-1, 1) - rumble);
      wave[at] = TIMBRES[timbre]((read * wave.length + at) * SAMPLE_SECONDS, rumble);
      squares += wave[at] * wave[at];
    }
    const rms = Math.sqrt(squares / wave.length);
    return wave.map(value => value / rms);
  });
}

/** PCM that meters at the given levels, flat and uncalibrated. They must stay below 80 dB. */
export function synthesise(
  reads: SoundRead[],
  pcm = new Int16Array(reads.length * READ_SAMPLES),
): Int16Array {
  // A night repeats the same few reads, and copying one is far quicker than scaling it.
  const scaled = new Map<string, Int16Array>();
  let previousGain = 0;
  reads.forEach(({ timbre, db }, read) => {
    const wave = (loops[timbre] ??= loopOf(timbre))[read % LOOP_READS];
    const tenths = Math.round(db * 10);
    const gain = amplitudeOf(tenths / 10);
    const samples = pcm.subarray(read * wave.length, (read + 1) * wave.length);
    const key = `${timbre} ${read % LOOP_READS} ${tenths}`;
    const known = scaled.get(key);
    if (known) {
      samples.set(known);
    } else {
      for (let at = 0; at < wave.length; at++) {
        samples[at] = wave[at] * gain;
      }
      scaled.set(key, samples);
    }
    // A sudden change of gain would click.
    for (let at = 0; at < FADE_SAMPLES; at++) {
      samples[at] = wave[at] * (previousGain + ((gain - previousGain) * at) / FADE_SAMPLES);
    }
    previousGain = gain;
  });
  return pcm;
}

export function wavOf(reads: SoundRead[]): Uint8Array {
  const dataBytes = reads.length * READ_SAMPLES * BYTES_PER_SAMPLE;
  const wav = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  wav.set(wavHeader(dataBytes));
  synthesise(reads, new Int16Array(wav.buffer, WAV_HEADER_BYTES));
  return wav;
}

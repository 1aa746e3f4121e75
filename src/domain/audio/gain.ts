/* eslint-disable no-bitwise -- PCM is decoded in the loops: a call for each sample doubles the cost. */
import { clamp } from '../numbers/clamp';
import { BYTES_PER_SAMPLE } from './pcm';

// PCM comes as `atob` gives it, a byte to a character.

const FULL_SCALE = 32767;
const TARGET_PEAK_DBFS = -3;
const MAX_GAIN_DB = 45;

/** A mean of this many samples keeps what lies under about 220 Hz, which a phone's speaker loses. */
const LOW_PASS_SAMPLES = 32;
const LOW_PITCHED_FRACTION = 0.7;

export interface Loudness {
  gainDb: number;
  /** The loudest of it is too low for a phone's speaker. */
  lowPitched: boolean;
}

/** The largest sample, whatever its sign. */
export function peakOf(pcm: string) {
  let highest = 0;
  let lowest = 0;
  for (let at = 0, end = pcm.length; at < end; at += 2) {
    const x = pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16);
    if (x > highest) {
      highest = x;
    } else if (x < lowest) {
      lowest = x;
    }
  }
  return Math.max(highest, -lowest);
}

/** In whole decibels, so that the figure that is told is exact. Nothing is made quieter. */
export const gainDbFor = (peak: number) =>
  clamp(Math.round(TARGET_PEAK_DBFS - 20 * Math.log10(peak / FULL_SCALE)), 0, MAX_GAIN_DB);

export function amplify(pcm: string, gainDb: number): Uint8Array {
  const factor = 10 ** (gainDb / 20);
  const samples = new Int16Array(pcm.length / BYTES_PER_SAMPLE);
  for (let at = 0, end = pcm.length; at < end; at += 2) {
    const x = factor * (pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16));
    samples[at >> 1] = x > FULL_SCALE ? FULL_SCALE : x < -FULL_SCALE ? -FULL_SCALE : x;
  }
  return new Uint8Array(samples.buffer);
}

export function isLowPitched(pcm: string) {
  const count = pcm.length / BYTES_PER_SAMPLE;
  let sum = 0;
  let squares = 0;
  let lowSum = 0;
  let lowSquares = 0;
  for (let at = 0, end = pcm.length; at < end; at += 2) {
    const x = pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16);
    sum += x;
    squares += x * x;
    lowSum += x;
    if ((at / 2 + 1) % LOW_PASS_SAMPLES === 0) {
      lowSquares += (lowSum * lowSum) / LOW_PASS_SAMPLES;
      lowSum = 0;
    }
  }
  const constant = (sum * sum) / count;
  return lowSquares - constant > LOW_PITCHED_FRACTION * (squares - constant);
}

/* eslint-disable no-bitwise -- PCM is decoded in the loops: a call for each sample doubles the cost. */
import FFT from 'fft.js';
import type { Spectrum } from '../../types/review';
import { BYTES_PER_SAMPLE, SAMPLE_RATE } from '../audio/pcm';

const POINTS = 512;
/** The samples in one transform: an eighth of a read, or a whole read once it is thinned. */
const FRAME = 500;
/** The low bands come from audio that is averaged down by this much, which makes them fine. */
const THINNING = 8;
/** Loudness is followed in steps of this many thinned samples, which is 10 ms. */
const STEP = 20;
const STEPS_PER_READ = FRAME / STEP;

function bandEdges(count: number, fromHz: number, toHz: number, rate: number) {
  const edges: number[] = [];
  for (let band = 0; band <= count; band++) {
    const bin = Math.round((fromHz * (toHz / fromHz) ** (band / count) * POINTS) / rate);
    edges.push(Math.max(bin, (edges[band - 1] ?? 0) + 1));
  }
  return edges;
}

const LOW_BANDS = 28;
export const BANDS = 48;
const LOW_EDGES = bandEdges(LOW_BANDS, 28, 700, SAMPLE_RATE / THINNING);
const HIGH_EDGES = bandEdges(BANDS - LOW_BANDS, 700, 7000, SAMPLE_RATE);

const HANN = Array.from(
  { length: FRAME },
  (_, at) => Math.sin((Math.PI * (at + 0.5)) / FRAME) ** 2,
);
/** Turns the squares of a windowed frame's bins into its mean power. */
const BIN_POWER = 2 / (POINTS * FRAME * 0.375);

const fft = new FFT(POINTS);
const frame: number[] = Array(POINTS).fill(0);
const bins: number[] = fft.createComplexArray();

export const decibelsOf = (power: number) => 10 * Math.log10(power + 1e-12);

function addBands(bands: number[], firstBand: number, edges: number[], weight: number) {
  fft.realTransform(bins, frame);
  for (let band = 0; band < edges.length - 1; band++) {
    let squares = 0;
    for (let at = edges[band] * 2, end = edges[band + 1] * 2; at < end; at++) {
      squares += bins[at] * bins[at];
    }
    bands[firstBand + band] += squares * BIN_POWER * weight;
  }
}

/** One pass over the audio gives it thinned, its mean, and the power of each step. */
function survey(pcm: string) {
  const thinned: number[] = [];
  const meanSquares: number[] = [];
  let total = 0;
  let squares = 0;
  for (let at = 0; at < pcm.length;) {
    let sum = 0;
    for (const end = at + THINNING * BYTES_PER_SAMPLE; at < end; at += 2) {
      const x = pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16);
      sum += x;
      squares += x * x;
    }
    total += sum;
    if (thinned.push(sum / THINNING) % STEP === 0) {
      meanSquares.push(squares / (STEP * THINNING));
      squares = 0;
    }
  }
  const mean = total / (thinned.length * THINNING);
  return { thinned, mean, powers: meanSquares.map(each => Math.max(0, each - mean * mean)) };
}

/** Takes whole reads of PCM, a byte to a character. */
export function spectrumOf(pcm: string): Spectrum {
  const { thinned, mean, powers } = survey(pcm);
  const reads = thinned.length / FRAME;
  const bands: number[] = Array(BANDS).fill(0);
  let peakPower = 1e-6;
  let energy = 0;

  for (let read = 0; read < reads; read++) {
    let loudest = { step: 0, power: -1 };
    let readEnergy = 0;
    for (let step = read * STEPS_PER_READ; step < (read + 1) * STEPS_PER_READ; step++) {
      const power = ((powers[step - 1] ?? 0) + powers[step] + (powers[step + 1] ?? 0)) / 3;
      loudest = power > loudest.power ? { step, power } : loudest;
      readEnergy += powers[step];
    }
    peakPower = Math.max(peakPower, loudest.power);
    energy += readEnergy;

    let plain = 0;
    let windowed = 1e-6;
    for (let at = 0; at < FRAME; at++) {
      const x = thinned[read * FRAME + at] - mean;
      const y = (frame[at] = x * HANN[at]);
      plain += x * x;
      windowed += y * y;
    }
    // The window hides a thud at the read's edge, so the bands are scaled to what was there.
    addBands(bands, 0, LOW_EDGES, (0.375 * plain) / windowed / reads);

    const centre = (loudest.step + 0.5) * STEP * THINNING;
    const first = Math.max(0, Math.min(centre - FRAME / 2, pcm.length / BYTES_PER_SAMPLE - FRAME));
    for (let at = 0, byte = first * BYTES_PER_SAMPLE; at < FRAME; at++, byte += 2) {
      const x = pcm.charCodeAt(byte) | ((pcm.charCodeAt(byte + 1) << 24) >> 16);
      frame[at] = (x - mean) * HANN[at];
    }
    addBands(
      bands,
      LOW_BANDS,
      HIGH_EDGES,
      readEnergy / STEPS_PER_READ / (loudest.power + 1e-6) / reads,
    );
  }
  return [...bands, (peakPower * powers.length) / (energy + 1e-6), energy / peakPower].map(
    decibelsOf,
  );
}

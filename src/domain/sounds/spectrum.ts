/* eslint-disable no-bitwise -- PCM is decoded in the loops: a call for each sample doubles the cost. */
import FFT from 'fft.js';
import type { Spectrum } from '../../types';
import { BYTES_PER_SAMPLE, READ_SAMPLES, SAMPLE_RATE } from '../audio/pcm';
import { clamp } from '../numbers/clamp';
import { addTo, squaredDistance, sumOf } from './vectors';

const POINTS = 512;
/** The samples in one transform: an eighth of a read, or a whole read once it is thinned. */
const FRAME = 500;
/** The low bands come from audio that is averaged down by this much, which makes them fine. */
const THINNING = 8;
/** Loudness is followed in steps of this many thinned samples, which is 10 ms. */
const STEP = 20;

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
const HANN_POWER = 3 / 8;
/** Keeps silence out of divisions and logarithms. */
const TINY = 1e-9;
/** Turns the squares of a windowed frame's bins into its mean power. */
const BIN_POWER = 2 / (POINTS * FRAME * HANN_POWER);

const fft = new FFT(POINTS);
const frame: number[] = Array(POINTS).fill(0);
const bins: number[] = fft.createComplexArray();

export const decibelsOf = (power: number) => 10 * Math.log10(power + TINY);

function appendBands(bands: number[], edges: number[], weight: number) {
  fft.realTransform(bins, frame);
  for (let band = 0; band < edges.length - 1; band++) {
    let squares = 0;
    for (let at = edges[band] * 2, end = edges[band + 1] * 2; at < end; at++) {
      squares += bins[at] * bins[at];
    }
    bands.push(squares * BIN_POWER * weight);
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

/** How the power is shared among wide bands. Square roots keep the weak ones from counting. */
function timbreOf(bands: number[]) {
  const total = sumOf(bands) + TINY;
  const timbre: number[] = [];
  for (let band = 0; band < BANDS; band += 4) {
    timbre.push(Math.sqrt(sumOf(bands.slice(band, band + 4)) / total));
  }
  return timbre;
}

/** Takes one read's PCM, a byte to a character. The high bands are from its loudest 30 ms. */
export function analyseRead(pcm: string) {
  const { thinned, mean, powers } = survey(pcm);
  const power = sumOf(powers) / powers.length + TINY;
  const smoothed = powers.map(
    (own, at) => ((powers[at - 1] ?? 0) + own + (powers[at + 1] ?? 0)) / 3,
  );
  const loudestStep = smoothed.indexOf(Math.max(...smoothed));
  const peakPower = smoothed[loudestStep] + TINY;
  const bands: number[] = [];

  let plain = 0;
  let windowed = TINY;
  for (let at = 0; at < FRAME; at++) {
    const x = thinned[at] - mean;
    const y = (frame[at] = x * HANN[at]);
    plain += x * x;
    windowed += y * y;
  }
  // The window hides a thud at the read's edge, so the bands are scaled to what was there.
  appendBands(bands, LOW_EDGES, (HANN_POWER * plain) / windowed);

  const first = clamp((loudestStep + 0.5) * STEP * THINNING - FRAME / 2, 0, READ_SAMPLES - FRAME);
  for (let at = 0, byte = first * BYTES_PER_SAMPLE; at < FRAME; at++, byte += 2) {
    const x = pcm.charCodeAt(byte) | ((pcm.charCodeAt(byte + 1) << 24) >> 16);
    frame[at] = (x - mean) * HANN[at];
  }
  appendBands(bands, HIGH_EDGES, power / peakPower);

  return { bands, power, peakPower, timbre: timbreOf(bands) };
}

export type ReadAnalysis = ReturnType<typeof analyseRead>;

/** From 0 for reads that sound the same, to 2 for reads that share no band. */
export const timbreChange = (a: ReadAnalysis, b: ReadAnalysis) =>
  squaredDistance(a.timbre, b.timbre);

/** The bands, the crest and the length. Loud reads count for more, since they hold the least echo. */
export function spectrumOf(reads: ReadAnalysis[]): Spectrum {
  const energy = sumOf(reads.map(({ power }) => power));
  const peakPower = Math.max(...reads.map(read => read.peakPower));
  const bands: number[] = Array(BANDS).fill(0);
  reads.forEach(read => addTo(bands, read.bands, read.power / energy));
  return [...bands, (peakPower * reads.length) / energy, energy / peakPower].map(decibelsOf);
}

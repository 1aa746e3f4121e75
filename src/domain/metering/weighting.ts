/* eslint-disable no-bitwise -- PCM is decoded in the loops: a call for each sample doubles the cost. */
import type { Weighting } from '../../types';
import { READ_SAMPLES } from '../audio/pcm';

/** Takes one read's PCM, a byte to a character, and gives its mean squares about its own mean. */
type PowerMeter = (pcm: string) => { weighted: number; flat: number };

const variance = (sum: number, squares: number) =>
  Math.max(0, squares / READ_SAMPLES - (sum / READ_SAMPLES) ** 2);

const flatPower: PowerMeter = pcm => {
  let sum = 0;
  let squares = 0;
  for (let at = 0, end = pcm.length; at < end; at += 2) {
    const x = pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16);
    sum += x;
    squares += x * x;
  }
  const flat = variance(sum, squares);
  return { weighted: flat, flat };
};

/**
 * Two high-pass biquads and a two-tap shelf, fitted for 16 kHz: within 0.12 dB of IEC 61672-1 from
 * 20 Hz to 6.3 kHz, where the plain bilinear transform is 5.8 dB off.
 */
function createAWeightedPower(): PowerMeter {
  const gain = 0.9406246937727449;
  let history: number[] | undefined;

  return pcm => {
    // Starting from the first sample keeps a DC offset from ringing like a click.
    const first = pcm.charCodeAt(0) | ((pcm.charCodeAt(1) << 24) >> 16);
    let [x1, x2, v1, v2, w1, w2] = history ?? [first, first, 0, 0, 0, 0];
    let sum = 0;
    let squares = 0;
    let flatSum = 0;
    let flatSquares = 0;
    for (let at = 0, end = pcm.length; at < end; at += 2) {
      const x = pcm.charCodeAt(at) | ((pcm.charCodeAt(at + 1) << 24) >> 16);
      const v = x - 2 * x1 + x2 + 1.983886757267979 * v1 - 0.9839516664158143 * v2;
      const w = v - 2 * v1 + v2 + 1.7055096337052895 * w1 - 0.7159875753453994 * w2;
      const y = w + 0.1316 * w1;
      sum += y;
      squares += y * y;
      flatSum += x;
      flatSquares += x * x;
      x2 = x1;
      x1 = x;
      v2 = v1;
      v1 = v;
      w2 = w1;
      w1 = w;
    }
    history = [x1, x2, v1, v2, w1, w2];
    return { weighted: gain * gain * variance(sum, squares), flat: variance(flatSum, flatSquares) };
  };
}

export const createPowerMeter = (weighting: Weighting): PowerMeter =>
  weighting === 'A' ? createAWeightedPower() : flatPower;

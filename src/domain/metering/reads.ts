import type { Span, Weighting } from '../../types';
import { BYTES_PER_SAMPLE, READ_MS, READ_SAMPLES } from '../audio/pcm';
import { createPowerMeter } from './weighting';

const READ_BYTES = READ_SAMPLES * BYTES_PER_SAMPLE;
const FULL_SCALE_POWER = 32768 ** 2;
/** The most that samples give which flicker between two neighbouring values. */
const FLICKER_POWER = 0.25;
/** A read with less than this cannot hold a sample at full scale. */
const CLIPPING_POWER = FULL_SCALE_POWER / READ_SAMPLES / 2;
/** The high bytes of the samples within 0.07 dB of full scale. */
const FULL_SCALE_BYTES = ['\x7f', '\x80'];

/** A quarter of a second of audio. Its times count from the first sample of its capture. */
export interface Read extends Span {
  /** 16-bit little-endian samples, a byte to a character. */
  pcm: string;
  /** Includes the microphone's correction; -Infinity for silence. */
  meteringDbFS: number;
  /** The same without the weighting. */
  flatDbFS: number;
  /** Stiller than any working microphone, whose own hiss moves the samples further. */
  blocked: boolean;
  /** The microphone overloaded. */
  clipped: boolean;
}

function hasHighByte(pcm: string, byte: string) {
  let at = pcm.indexOf(byte);
  while (at % BYTES_PER_SAMPLE === 0) {
    at = pcm.indexOf(byte, at + 1);
  }
  return at > 0;
}

/** Cuts base64 PCM chunks of any length into reads, by sample count alone. */
export function createReadCutter(
  weighting: Weighting,
  micCorrectionDb: number,
  onRead: (read: Read) => void,
) {
  const powerOf = createPowerMeter(weighting);
  const dbFSOf = (power: number) => 10 * Math.log10(power / FULL_SCALE_POWER) + micCorrectionDb;
  let unread = '';
  let endMs = 0;

  return (base64: string) => {
    unread += atob(base64);
    while (unread.length >= READ_BYTES) {
      const pcm = unread.slice(0, READ_BYTES);
      const { weighted, flat } = powerOf(pcm);
      unread = unread.slice(READ_BYTES);
      endMs += READ_MS;
      onRead({
        startMs: endMs - READ_MS,
        endMs,
        pcm,
        meteringDbFS: dbFSOf(weighted),
        flatDbFS: dbFSOf(flat),
        blocked: flat <= FLICKER_POWER,
        clipped: flat > CLIPPING_POWER && FULL_SCALE_BYTES.some(byte => hasHighByte(pcm, byte)),
      });
    }
  };
}

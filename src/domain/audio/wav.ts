import type { Span } from '../../types';
import { totalLength } from '../time/spans';
import { BYTES_PER_MS, BYTES_PER_SAMPLE, SAMPLE_RATE } from './pcm';

export const WAV_HEADER_BYTES = 44;

/** The size of a file of ours that holds these spans of audio. */
export const wavBytesOf = (spans: Span[]) => WAV_HEADER_BYTES + totalLength(spans) * BYTES_PER_MS;

/** Enough of a file's start to hold any header: iOS pads its own to about 4 KB. */
export const WAV_HEAD_BYTES = 16_384;

interface WavLayout {
  formatOffset: number | null;
  dataOffset: number;
  /** The lengths that the header declares. Both are wrong after a kill. */
  dataBytes: number;
  fileBytes: number;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Walks the chunks of a file's first bytes to its audio. Null when it is not a WAV. */
export function readWavLayout(head: Uint8Array): WavLayout | null {
  const view = viewOf(head);
  const tagAt = (at: number) => String.fromCharCode(...head.subarray(at, at + 4));
  if (tagAt(0) !== 'RIFF' || tagAt(8) !== 'WAVE') {
    return null;
  }
  let formatOffset: number | null = null;
  for (let at = 12; at + 8 <= head.length;) {
    const size = view.getUint32(at + 4, true);
    if (tagAt(at) === 'data') {
      return {
        dataOffset: at + 8,
        dataBytes: size,
        fileBytes: view.getUint32(4, true) + 8,
        formatOffset,
      };
    }
    if (tagAt(at) === 'fmt ') {
      formatOffset = at + 8;
    }
    at += 8 + size + (size % 2);
  }
  return null;
}

/** A copy of a header, which ends where the audio starts, that declares this much audio. */
export function withDataLength(header: Uint8Array, dataBytes: number): Uint8Array {
  const copy = Uint8Array.from(header);
  viewOf(copy).setUint32(4, copy.length - 8 + dataBytes, true);
  viewOf(copy).setUint32(copy.length - 4, dataBytes, true);
  return copy;
}

export function wavHeader(dataBytes: number): Uint8Array {
  const tags = `RIFF....WAVEfmt ${'.'.repeat(20)}data....`;
  const header = Uint8Array.from(tags, character => character.charCodeAt(0));
  const view = viewOf(header);
  view.setUint32(16, 16, true); // the format chunk's length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // mono
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  return withDataLength(header, dataBytes);
}

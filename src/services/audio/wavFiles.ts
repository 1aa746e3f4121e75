import { BYTES_PER_MS, BYTES_PER_SAMPLE } from '../../domain/audio/pcm';
import {
  readWavLayout,
  WAV_HEAD_BYTES,
  WAV_HEADER_BYTES,
  wavHeader,
  withDataLength,
} from '../../domain/audio/wav';
import type { Files, Span } from '../../types';

const COPY_BLOCK_BYTES = 960_000;

const toBase64 = (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes));
const fromBase64 = (base64: string) => Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));

/** Where a recording's audio lies, going by the file's size where its header was left unfinished. */
export async function inspectWav(files: Files, path: string) {
  const size = await files.size(path);
  const head = fromBase64(size ? await files.read(path, 0, Math.min(size, WAV_HEAD_BYTES)) : '');
  const layout = readWavLayout(head);
  const header = layout ? head.subarray(0, layout.dataOffset) : wavHeader(0);
  const afterHeader = Math.max(0, (size ?? 0) - header.length);
  const room = afterHeader - (afterHeader % BYTES_PER_SAMPLE);
  const isFinished = layout?.fileBytes === size && layout.dataBytes > 0 && layout.dataBytes <= room;
  const dataBytes = isFinished ? layout.dataBytes : room;

  return {
    exists: size !== null,
    dataOffset: header.length,
    dataBytes,
    async repair() {
      if (!isFinished) {
        const repaired = toBase64(withDataLength(header, dataBytes));
        await (size === null ? files.append(path, repaired) : files.overwriteStart(path, repaired));
      }
    },
  };
}

/** Joins parts of a recording into a new WAV, a block at a time, and checks that it is whole. */
export async function copyWavParts(
  files: Files,
  { from, to, parts }: { from: string; to: string; parts: Span[] },
  onProgress: (fraction: number) => void,
) {
  const { exists, dataOffset, dataBytes } = await inspectWav(files, from);
  if (!exists) {
    throw new Error('The audio file is missing.');
  }
  const positionOf = (ms: number) => dataOffset + Math.min(dataBytes, ms * BYTES_PER_MS);
  const ranges = parts.map(part => [positionOf(part.startMs), positionOf(part.endMs)]);
  const total = ranges.reduce((sum, [start, end]) => sum + end - start, 0);

  await files.remove(to);
  await files.append(to, toBase64(wavHeader(total)));
  let copied = 0;
  for (const [start, end] of ranges) {
    for (let position = start; position < end; position += COPY_BLOCK_BYTES) {
      const length = Math.min(COPY_BLOCK_BYTES, end - position);
      await files.append(to, await files.read(from, position, length));
      copied += length;
      onProgress(copied / total);
    }
  }

  const fileBytes = WAV_HEADER_BYTES + total;
  if ((await files.size(to)) !== fileBytes) {
    throw new Error('The audio could not be written in full. The phone may be out of space.');
  }
  return fileBytes;
}

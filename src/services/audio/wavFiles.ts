import { BYTES_PER_MS, BYTES_PER_SAMPLE } from '../../domain/audio/pcm';
import {
  readWavLayout,
  WAV_HEAD_BYTES,
  WAV_HEADER_BYTES,
  wavHeader,
  withDataLength,
} from '../../domain/audio/wav';
import { clamp } from '../../domain/numbers/clamp';
import type { Files, OnProgress, Span } from '../../types';

const COPY_BLOCK_BYTES = 960_000;
const MAX_CALL_ARGUMENTS = 8192;

export interface FileBlock {
  path: string;
  position: number;
  length: number;
}

export const bytesIn = (blocks: FileBlock[]) => blocks.reduce((sum, { length }) => sum + length, 0);

export function toBase64(bytes: Uint8Array) {
  let text = '';
  for (let at = 0; at < bytes.length; at += MAX_CALL_ARGUMENTS) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + MAX_CALL_ARGUMENTS));
  }
  return btoa(text);
}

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
    path,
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

/** Cuts spans of a file's audio into blocks to read. What lies outside the audio is left out. */
export function blocksOf(
  { path, dataOffset, dataBytes }: Awaited<ReturnType<typeof inspectWav>>,
  spans: Span[],
  blockBytes: number,
) {
  const positionOf = (ms: number) =>
    dataOffset + clamp(Math.round(ms) * BYTES_PER_MS, 0, dataBytes);
  const blocks: FileBlock[] = [];
  for (const { startMs, endMs } of spans) {
    const end = positionOf(endMs);
    for (let position = positionOf(startMs); position < end; position += blockBytes) {
      blocks.push({ path, position, length: Math.min(blockBytes, end - position) });
    }
  }
  return blocks;
}

/** Joins blocks into a new WAV, checks that it is whole, and gives its size. */
export async function writeWav(
  files: Files,
  { to, blocks, convert }: { to: string; blocks: FileBlock[]; convert?(base64: string): string },
  onProgress: OnProgress,
) {
  const total = bytesIn(blocks);
  await files.remove(to);
  await files.append(to, toBase64(wavHeader(total)));
  let written = 0;
  for (const { path, position, length } of blocks) {
    const base64 = await files.read(path, position, length);
    await files.append(to, convert ? convert(base64) : base64);
    written += length;
    onProgress(written / total);
  }

  const fileBytes = WAV_HEADER_BYTES + total;
  if ((await files.size(to)) !== fileBytes) {
    throw new Error('The audio could not be written in full. The phone may be out of space.');
  }
  return fileBytes;
}

/** Copies spans of a recording's file, byte for byte, into a new WAV. */
export async function copyWavParts(
  files: Files,
  { from, to, parts }: { from: string; to: string; parts: Span[] },
  onProgress: OnProgress,
) {
  const wav = await inspectWav(files, from);
  if (!wav.exists) {
    throw new Error('The audio file is missing.');
  }
  return writeWav(files, { to, blocks: blocksOf(wav, parts, COPY_BLOCK_BYTES) }, onProgress);
}

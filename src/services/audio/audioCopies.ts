import { amplify, gainDbFor, peakOf } from '../../domain/audio/gain';
import type { AudioPart } from '../../domain/audio/parts';
import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { WAV_HEADER_BYTES } from '../../domain/audio/wav';
import { FOLDERS, parentFolderOf } from '../../domain/storage/folders';
import type { Files, OnProgress } from '../../types';
import { progressBetween } from '../storage/jobs';
import type { AudioReader } from './audioReader';
import { type FileBlock, toBase64, writeWav } from './wavFiles';

/** Holds every copy of audio that is played or sent. It goes whenever a session is deleted. */
export const AUDIO_COPIES_FOLDER = `${FOLDERS.temporary}/audio`;

/** Finding the peak is about this much of the work on a recording. */
const PEAK_FRACTION = 0.3;

export async function writeLouder(
  files: Files,
  { to, blocks, gainDb }: { to: string; blocks: FileBlock[]; gainDb: number },
  onProgress: OnProgress,
) {
  if (blocks.length === 0) {
    throw new Error('The audio is no longer on this phone.');
  }
  await files.makeFolder(parentFolderOf(to));
  const convert = (base64: string) => toBase64(amplify(atob(base64), gainDb));
  try {
    return await writeWav(files, { to, blocks, convert }, onProgress);
  } catch (error) {
    await files.remove(to);
    throw error;
  }
}

/** Writes audio that is to be sent. Its gain comes from every sample, and ends its file's name. */
export async function writeRecording(
  files: Files,
  reader: AudioReader,
  { parts, folder, name }: { parts: AudioPart[]; folder: string; name: string },
  onProgress: OnProgress,
) {
  const blocks = await reader.locate(parts);
  let peak = 0;
  for (const [index, block] of blocks.entries()) {
    peak = Math.max(peak, peakOf(await reader.readPcm(block)));
    onProgress((PEAK_FRACTION * (index + 1)) / blocks.length);
  }
  const gainDb = gainDbFor(peak);
  const fileName = `${name}-gain-${gainDb}dB.wav`;
  const path = `${folder}/${fileName}`;
  const fileBytes = await writeLouder(
    files,
    { to: path, blocks, gainDb },
    progressBetween(onProgress, PEAK_FRACTION, 1),
  );
  const lengthMs = (fileBytes - WAV_HEADER_BYTES) / BYTES_PER_MS;
  return { path, fileName, fileBytes, lengthMs, gainDb };
}

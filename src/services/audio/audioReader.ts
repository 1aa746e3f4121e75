import { findAmongClips } from '../../domain/audio/clips';
import type { AudioPart } from '../../domain/audio/parts';
import type { Span } from '../../types';
import type { Core } from '../core';
import { blocksOf, type FileBlock, inspectWav } from './wavFiles';

/** Five seconds of audio, which a phone works through without holding up the screen. */
const BLOCK_BYTES = 160_000;

/** Finds parts of sessions in their files. Make one for each task, since a file can be replaced. */
export function createAudioReader({ device: { files }, database }: Core) {
  let latest: { sessionId: string; locate(span: Span): FileBlock[] } | undefined;

  async function open(sessionId: string) {
    const session = database.sessions.find(sessionId);
    if (!session) {
      return { sessionId, locate: () => [] };
    }
    const clips = session.clipsOnly && database.incidents.ofSession(sessionId);
    const wav = await inspectWav(files, session.audioUri);
    const locate = (span: Span) =>
      blocksOf(wav, clips ? findAmongClips(span, clips) : [span], BLOCK_BYTES);
    return { sessionId, locate };
  }

  return {
    /** Audio that is no longer there is left out. */
    async locate(parts: AudioPart[]) {
      const blocks: FileBlock[][] = [];
      for (const part of parts) {
        if (latest?.sessionId !== part.sessionId) {
          latest = await open(part.sessionId);
        }
        blocks.push(latest.locate(part));
      }
      return blocks.flat();
    },

    readPcm: async ({ path, position, length }: FileBlock) =>
      atob(await files.read(path, position, length)),
  };
}

export type AudioReader = ReturnType<typeof createAudioReader>;

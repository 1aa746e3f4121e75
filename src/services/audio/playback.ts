import { type AudioPart, keyOfParts, sliceParts } from '../../domain/audio/parts';
import { totalLength } from '../../domain/time/spans';
import { MINUTE_MS } from '../../domain/time/timestamps';
import { isMonitoring } from '../../store/monitoring';
import type { Span } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { AUDIO_COPIES_FOLDER, writeLouder } from './audioCopies';
import { createAudioReader } from './audioReader';
import { measureLoudness } from './loudness';

/** The first is ready at once. Later ones are long, since the player halts briefly between two. */
const FIRST_PIECE_MS = 20_000;
const PIECE_MS = 2 * MINUTE_MS;
const POLL_MS = 100;

/** One spell of playing, from Play to a pause or the end. */
interface Turn {
  parts: AudioPart[];
  folder: string;
  /** Ends the piece that is sounding. */
  stop?(): void;
}

/**
 * Plays any parts of sessions. The phone's player cannot amplify, so it is given louder copies, a
 * piece at a time, each written while the one before it plays.
 */
export function createPlayback(core: Core, microphone: MicrophoneOwner) {
  const { files, player } = core.device;
  const { playback, monitoring, shell } = core.stores;
  let current: Turn | null = null;
  let turns = 0;

  function pause() {
    if (current) {
      current.stop?.();
      current = null;
      playback.setState({ playing: false });
    }
  }

  function throwIfOver(turn: Turn) {
    if (current !== turn) {
      throw new Error('Playing has stopped.');
    }
  }

  /** Null when all of its audio is gone, as when one of two sessions has lost its file. */
  async function writePiece(turn: Turn, piece: Span, gainDb: number) {
    const to = `${turn.folder}/${piece.startMs}.wav`;
    const blocks = await createAudioReader(core).locate(sliceParts(turn.parts, piece));
    if (blocks.length === 0) {
      return null;
    }
    await writeLouder(files, { to, blocks, gainDb }, () => throwIfOver(turn));
    return to;
  }

  /** Says whether the piece was played to its end. */
  async function playPiece(turn: Turn, path: string, startMs: number) {
    throwIfOver(turn);
    let end = (_finished: boolean) => {};
    const ended = new Promise<boolean>(resolve => (end = resolve));
    const sound = await player.play(path, end);
    const timer = setInterval(async () => {
      const positionMs = startMs + (await sound.positionMs());
      if (current === turn && positionMs > playback.getState().positionMs) {
        playback.setState({ positionMs });
      }
    }, POLL_MS);
    turn.stop = () => {
      clearInterval(timer);
      sound.release();
      end(false);
    };
    if (current !== turn) {
      turn.stop();
    }
    const finished = await ended;
    turn.stop();
    // Not awaited, since the next piece is due.
    files.remove(path).catch(() => {});
    return finished;
  }

  async function playPieces(turn: Turn, fromMs: number, gainDb: number) {
    const lengthMs = totalLength(turn.parts);
    let piece = { startMs: fromMs, endMs: fromMs + FIRST_PIECE_MS };
    let written = writePiece(turn, piece, gainDb);
    try {
      while (piece.startMs < lengthMs) {
        const path = await written;
        const next = { startMs: piece.endMs, endMs: piece.endMs + PIECE_MS };
        if (next.startMs < lengthMs) {
          written = writePiece(turn, next, gainDb);
          // A failure is met when that piece is due.
          written.catch(() => {});
        }
        const goesOn = path === null || (await playPiece(turn, path, piece.startMs));
        if (!goesOn || current !== turn) {
          return;
        }
        playback.setState({ positionMs: Math.min(next.startMs, lengthMs) });
        piece = next;
      }
    } finally {
      written.finally(() => files.remove(turn.folder)).catch(() => {});
    }
  }

  /** Makes these the parts that the store is about, and stands still at that position. */
  function cue(parts: AudioPart[], positionMs: number) {
    pause();
    const key = keyOfParts(parts);
    const before = playback.getState();
    const loudness = before.key === key ? before.loudness : null;
    playback.setState({ key, positionMs: Math.round(positionMs), loudness, failed: false });
  }

  /** Resolves when the playing is over. A failure shows in the store. */
  async function play(parts: AudioPart[], fromMs = 0) {
    cue(parts, fromMs);
    if (isMonitoring(monitoring.getState())) {
      return;
    }
    const turn = { parts, folder: `${AUDIO_COPIES_FOLDER}/playing-${++turns}` };
    current = turn;
    playback.setState({ playing: true });
    let failed = true;
    try {
      await microphone.settled();
      const loudness = playback.getState().loudness ?? (await measureLoudness(core, parts));
      if (loudness && current === turn) {
        playback.setState({ loudness });
        await playPieces(turn, playback.getState().positionMs, loudness.gainDb);
        failed = false;
      }
    } catch {}
    if (current === turn) {
      pause();
      playback.setState({ failed });
    }
  }

  // Outside the app there is nothing to stop it with.
  shell.subscribe(({ inFront }) => inFront || pause());
  monitoring.subscribe(pause);

  return {
    play,
    pause,
    cue,
    loudnessOf: (parts: AudioPart[]) => measureLoudness(core, parts),

    /** Stops these parts, if they are the ones that are playing, and forgets their position. */
    forget(key: string) {
      if (playback.getState().key === key) {
        pause();
        playback.setState(playback.getInitialState());
      }
    },
  };
}

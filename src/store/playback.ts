import { createStore } from 'zustand/vanilla';
import type { Loudness } from '../domain/audio/gain';

interface PlaybackState {
  /** Names the parts that the rest is about. Only one list of parts plays at a time. */
  key: string | null;
  playing: boolean;
  /** From the start of the first part, without what lies between parts. */
  positionMs: number;
  loudness: Loudness | null;
  failed: boolean;
}

export const createPlaybackStore = () =>
  createStore<PlaybackState>(() => ({
    key: null,
    playing: false,
    positionMs: 0,
    loudness: null,
    failed: false,
  }));

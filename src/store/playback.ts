import { createStore } from 'zustand/vanilla';

interface PlaybackState {
  playing: boolean;
  /** From the clip's start. */
  positionMs: number;
  failed: boolean;
}

export const createPlaybackStore = () =>
  createStore<PlaybackState>(() => ({ playing: false, positionMs: 0, failed: false }));

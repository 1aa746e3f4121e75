import Sound from 'react-native-sound';
import type { Player } from '../types';
import { absolutePathOf } from './paths';

/** A file that has just finished stands still too, a moment before the library says so. */
const FINISH_GRACE_MS = 250;

const load = (path: string) =>
  new Promise<Sound>((resolve, reject) => {
    // Without the empty base path, the library joins the callback to the file name.
    const sound: Sound = new Sound(absolutePathOf(path), '', error =>
      error ? reject(new Error(`Cannot play ${path}`)) : resolve(sound),
    );
  });

export const player: Player = {
  async play(path, onEnd) {
    Sound.setCategory('Playback', false);
    const sound = await load(path);
    let lastPositionMs = 0;

    function end(finished: boolean) {
      if (!sound.isLoaded()) return;
      sound.release();
      onEnd(finished);
    }

    sound.play(end);

    return {
      async positionMs() {
        // A released sound never answers.
        if (!sound.isLoaded()) return lastPositionMs;
        return new Promise<number>(resolve =>
          sound.getCurrentTime((seconds, isPlaying) => {
            if (isPlaying) lastPositionMs = Math.round(seconds * 1000);
            // A call or unplugged headphones pause the sound unannounced, and it may restart later.
            else setTimeout(() => end(false), FINISH_GRACE_MS);
            resolve(lastPositionMs);
          }),
        );
      },

      release() {
        sound.release();
      },
    };
  },
};

import Sound from 'react-native-sound';
import type { Player } from '../types';
import { absolutePathOf } from './paths';

const load = (path: string) =>
  new Promise<Sound>((resolve, reject) => {
    // Without the empty base path, the library joins the callback to the file name.
    const sound: Sound = new Sound(absolutePathOf(path), '', error =>
      error ? reject(new Error(`Cannot play ${path}`)) : resolve(sound),
    );
  });

export const player: Player = {
  async play(path, fromMs, onEnd) {
    Sound.setCategory('Playback', false);
    const sound = await load(path);
    // iOS plays from the beginning when asked to seek past the end.
    if (fromMs >= sound.getDuration() * 1000) {
      sound.release();
      throw new Error(`${path} ends before ${fromMs} ms`);
    }

    let lastPositionMs = fromMs;

    function end() {
      if (!sound.isLoaded()) return;
      sound.release();
      onEnd();
    }

    sound.setCurrentTime(fromMs / 1000).play(end);

    return {
      async positionMs() {
        // A released sound never answers.
        if (!sound.isLoaded()) return lastPositionMs;
        return new Promise<number>(resolve =>
          sound.getCurrentTime((seconds, isPlaying) => {
            if (isPlaying) lastPositionMs = Math.round(seconds * 1000);
            // A call or unplugged headphones pause the sound unannounced, and it may restart later.
            else end();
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

/** `playing` holds the PCM that is sounding, and `heard` that of every file so far. */
export function createFakePlayer(files) {
  const player = {
    playing: null,
    heard: [],

    async play(path, onEnd) {
      const pcm = files.bytesOf(path).subarray(44);
      const since = Date.now();
      const timer = setTimeout(() => end(true), pcm.length / 32);
      const sound = { pcm, interrupt: () => end(false) };

      function release() {
        clearTimeout(timer);
        if (player.playing === sound) {
          player.playing = null;
        }
      }

      function end(finished) {
        release();
        onEnd(finished);
      }

      player.playing = sound;
      player.heard.push(pcm);
      return { positionMs: async () => Date.now() - since, release };
    },
  };
  return player;
}

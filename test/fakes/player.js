export function createFakePlayer(files) {
  const player = {
    playing: null,
    async play(path, fromMs) {
      files.bytesOf(path);
      const since = Date.now();
      player.playing = { path, fromMs };
      return {
        positionMs: async () => fromMs + Date.now() - since,
        release: () => (player.playing = null),
      };
    },
  };
  return player;
}

import fs from 'node:fs';
import { pcmIn } from '../../fakes/wavBytes';
import { sendsEvents } from '../system';

const BYTES_PER_MS = 32;
const players = new Map();

/** The PCM of each player that has been started and not released. */
export const playedPcm = () =>
  [...players.values()].filter(each => each.timer).map(each => each.pcm);

export const RNSound = {
  ...sendsEvents,
  getDirectories: () => ({}),
  setCategory() {},

  prepare(path, key, _options, answer) {
    queueMicrotask(() => {
      if (!fs.existsSync(path)) return answer({ code: -1, message: 'resource not found' });
      const pcm = pcmIn(fs.readFileSync(path));
      players.set(key, { pcm });
      answer(null, { duration: pcm.length / BYTES_PER_MS / 1000 });
    });
  },

  play(key, onEnd) {
    const player = players.get(key);
    player.startedAt = Date.now();
    player.timer = setTimeout(() => onEnd(true), player.pcm.length / BYTES_PER_MS);
  },

  getCurrentTime: (key, answer) => answer((Date.now() - players.get(key).startedAt) / 1000, true),

  release(key) {
    clearTimeout(players.get(key).timer);
    players.delete(key);
  },
};

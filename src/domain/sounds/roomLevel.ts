import { READ_MS } from '../audio/pcm';
import { MAX_DB } from '../metering/level';

const WINDOW_READS = 60_000 / READ_MS;

/** Takes each read, and gives the level exceeded for 90% of the last minute, without sorting. */
export function createRoomLevel() {
  const window: number[] = [];
  const readsByTenth = new Uint16Array(MAX_DB * 10 + 1);
  let reads = 0;
  let level = 0;
  let readsBelow = 0;

  function count(tenths: number, change: number) {
    readsByTenth[tenths] += change;
    readsBelow += tenths < level ? change : 0;
  }

  return (db: number) => {
    const slot = reads % WINDOW_READS;
    if (reads >= WINDOW_READS) {
      count(window[slot], -1);
    }
    window[slot] = Math.round(db * 10);
    count(window[slot], 1);
    reads += 1;
    while (readsBelow * 10 > window.length) {
      readsBelow -= readsByTenth[--level];
    }
    while ((readsBelow + readsByTenth[level]) * 10 <= window.length) {
      readsBelow += readsByTenth[level++];
    }
    return level / 10;
  };
}

import { READ_MS } from '../audio/pcm';
import { MAX_DB } from '../metering/level';

/**
 * A running L90: takes each level, and gives the one that 90% of the latest exceed.
 * Unless told otherwise, it looks back over a minute of reads.
 */
export function createRoomLevel(windowLength = 60_000 / READ_MS) {
  const window: number[] = [];
  const countByTenth = new Uint16Array(MAX_DB * 10 + 1);
  let taken = 0;
  let level = 0;
  let countBelow = 0;

  function count(tenths: number, change: number) {
    countByTenth[tenths] += change;
    countBelow += tenths < level ? change : 0;
  }

  return (db: number) => {
    const slot = taken % windowLength;
    if (taken >= windowLength) {
      count(window[slot], -1);
    }
    window[slot] = Math.round(db * 10);
    count(window[slot], 1);
    taken += 1;
    while (countBelow * 10 > window.length) {
      countBelow -= countByTenth[--level];
    }
    while ((countBelow + countByTenth[level]) * 10 <= window.length) {
      countBelow += countByTenth[level++];
    }
    return level / 10;
  };
}

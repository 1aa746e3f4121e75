import type { LevelFigures } from '../../types';
import { energyMean, energyOf, MAX_DB } from './level';

export const NO_FIGURES: LevelFigures = { peakDb: null, avgDb: null, backgroundDb: null };

/** Peak, energy mean and L90 of any number of reads, in constant memory. */
export function createLevelStats() {
  const readsByTenth = new Uint32Array(MAX_DB * 10 + 1);
  let reads = 0;
  let energy = 0;
  let peakDb = 0;

  function backgroundDb() {
    let tenth = 0;
    for (let seen = readsByTenth[0]; seen * 10 <= reads; seen += readsByTenth[tenth]) {
      tenth += 1;
    }
    return tenth / 10;
  }

  return {
    add(db: number) {
      readsByTenth[Math.round(db * 10)] += 1;
      reads += 1;
      energy += energyOf(db);
      peakDb = Math.max(peakDb, db);
    },
    figures: (): LevelFigures =>
      reads === 0
        ? NO_FIGURES
        : { peakDb, avgDb: energyMean(energy, reads), backgroundDb: backgroundDb() },
  };
}

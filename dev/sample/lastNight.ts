import { shiftDay } from '../../src/domain/time/timestamps';
import type { Day } from '../../src/types';
import { readsIn } from './levels';
import { boutOf, LATEST_OFFSET_DB, type Noise, type SessionPlan } from './nights';
import type { Random } from './random';
import type { Timbre } from './sounds';

/** Short, because all of its audio is made. */
const MINUTES = 110;

/** A night that waits for its review. Most of its noise stays under the threshold. */
export function planLastNight(endDay: Day, random: Random): SessionPlan {
  function repeated(
    timbre: Timbre,
    [from, until]: number[],
    everySeconds: number,
    shapeDb: number[],
  ) {
    const noises: Noise[] = [];
    for (
      let second = from * 60;
      second < until * 60;
      second += everySeconds * random.between(0.7, 1.3)
    ) {
      const louderDb = random.between(-2, 2);
      noises.push({ timbre, firstRead: readsIn(second), levels: shapeDb.map(db => db + louderDb) });
    }
    return noises;
  }
  const bass = Array.from({ length: readsIn(14 * 60) }, () => random.between(42, 43.5));

  return {
    day: shiftDay(endDay, -1),
    startHour: 23.2,
    reads: readsIn(MINUTES * 60),
    noises: [
      { timbre: 'music', firstRead: readsIn(4 * 60), levels: bass },
      ...repeated('banging', [26, 44], 55, [52, 47]),
      ...boutOf('banging', 45 * 60, 2, random),
      ...repeated('snoring', [56, 78], 4.5, [45, 48, 46]),
      ...repeated('dog', [84, 102], 14, [51, 50]),
    ],
    calibrationOffsetDb: LATEST_OFFSET_DB,
    endReason: 'stopped',
  };
}

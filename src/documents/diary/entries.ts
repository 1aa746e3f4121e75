import { durationOf } from '../../domain/time/periods';
import type { Disturbance } from '../../types';

/** The number is the disturbance's place among all that were chosen, in every document. */
export type DiaryEntry = Disturbance & { number: number };

const hasOwnWords = ({ loudest, effects, witnesses, incidents }: Disturbance) =>
  !loudest || effects.length + witnesses.length > 0 || incidents.some(({ note }) => note);

/**
 * The whole diary, or as much as fits: every entry that is `needed`, then those of which the
 * resident said something, then the longest. Oldest first.
 */
export function diaryEntriesOf(
  disturbances: Disturbance[],
  maxCount: number,
  needed: (Disturbance | null | undefined)[],
): DiaryEntry[] {
  const neededIds = new Set(needed.flatMap(each => each?.id ?? []));
  return disturbances
    .map((disturbance, index) => ({
      index,
      rank: neededIds.has(disturbance.id) ? 2 : Number(hasOwnWords(disturbance)),
      lengthMs: durationOf(disturbance),
    }))
    .sort((a, b) => b.rank - a.rank || b.lengthMs - a.lengthMs || a.index - b.index)
    .slice(0, Math.max(maxCount, neededIds.size))
    .sort((a, b) => a.index - b.index)
    .map(({ index }) => ({ ...disturbances[index], number: index + 1 }));
}

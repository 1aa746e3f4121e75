import type { DiaryFigures } from '../../domain/diary/figures';
import { durationOf } from '../../domain/time/periods';
import type { Disturbance } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';

/** The number is the disturbance's place among all that were chosen, in every document. */
export type DiaryEntry = Disturbance & { number: number };

const hasOwnWords = ({ loudest, effects, witnesses, incidents }: Disturbance) =>
  !loudest || effects.length + witnesses.length > 0 || incidents.some(({ note }) => note);

/**
 * The whole diary, or as much as fits: the longest, the loudest and those `needed`, then those of
 * which the resident said something, then the longer ones. Oldest first.
 */
export function diaryEntriesOf(
  disturbances: Disturbance[],
  { longest, loudest }: DiaryFigures,
  maxCount: number,
  needed: Disturbance[],
): DiaryEntry[] {
  const withLoudest = disturbances.find(each => each.loudest === loudest);
  const neededIds = new Set([longest, withLoudest, ...needed].flatMap(each => each?.id ?? []));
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

/** Empty for a whole diary. */
export const cutNoticeOf = (
  entries: DiaryEntry[],
  { count }: DiaryFigures,
  { words, whole }: Locale,
) =>
  entries.length < count
    ? fill(words.diary.cut, { n: whole(entries.length), total: whole(count) })
    : '';

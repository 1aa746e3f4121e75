import type { Sound } from '../../types';
import { evenSample, highest } from '../lists/picking';
import { MINUTE_MS } from '../time/timestamps';
import type { Steps } from '../work/steps';
import { mergeDown } from './clusters';
import { companyOf, joinTimed, type TimedCluster, withTimes } from './company';
import { outlineOf } from './print';
import { squaredDistance, wholeMeanOf } from './vectors';

/** How far apart the outlines of two groups may be. Sharing their minutes stretches both. */
const SURELY_SAME = 600;
const LIKELY_SAME = 1800;
export const FEW_KINDS = 3;
const SLOT_MS = 2 * MINUTE_MS;
const SAMPLE = 60;
const EVENT_MS = 6000;
const EVENT_PAUSE_MS = 500;

const costUpTo = (limit: number) => (a: TimedCluster, b: TimedCluster) => {
  const cost = squaredDistance(a.centre, b.centre) / Math.exp(2 * companyOf(a, b).overlap ** 2);
  return cost < limit ? cost : Infinity;
};

/** The loudest part of the snore, bark or thud that a sound belongs to. A long din has none. */
function loudestPartOf(sound: Sound, shortSounds: Sound[]) {
  const goesOnAt = (at: number) =>
    shortSounds[at]?.startMs - shortSounds[at - 1]?.endMs <= EVENT_PAUSE_MS;
  let first = shortSounds.indexOf(sound);
  let last = first;
  while (!sound.steady && shortSounds[last].endMs - shortSounds[first].startMs <= EVENT_MS) {
    if (goesOnAt(first)) {
      first -= 1;
    } else if (goesOnAt(last + 1)) {
      last += 1;
    } else {
      return highest(shortSounds.slice(first, last + 1), ({ peakDb }) => peakDb);
    }
  }
  return sound;
}

/**
 * Spares the resident twelve questions about one snorer. The looser merge, by loudest parts,
 * would mix a busy night's sources, so it counts only where it leaves very few groups.
 */
export function* mergeSameKinds(groups: Sound[][], all: Sound[]): Steps<Sound[][]> {
  function* merge(parts: Sound[][], limit: number, representativeOf: (sound: Sound) => Sound) {
    const clusters = [];
    for (const sounds of parts) {
      const outlines = evenSample(sounds, SAMPLE).map(sound =>
        outlineOf(representativeOf(sound).print),
      );
      clusters.push({ sounds, centre: wholeMeanOf(outlines) });
      yield;
    }
    const merged = yield* mergeDown(
      withTimes(clusters, all, SLOT_MS),
      1,
      costUpTo(limit),
      joinTimed,
    );
    return merged.map(({ sounds }) => sounds);
  }

  const shortSounds = all.filter(({ steady }) => !steady);
  const sure = yield* merge(groups, SURELY_SAME, sound => sound);
  const likely = yield* merge(sure, LIKELY_SAME, sound => loudestPartOf(sound, shortSounds));
  return likely.length <= FEW_KINDS ? likely : sure;
}

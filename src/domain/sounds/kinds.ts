import type { Sound } from '../../types';
import { evenSample } from '../lists/picking';
import { MINUTE_MS } from '../time/timestamps';
import { centreOf } from './cells';
import { mergeDown } from './clusters';
import { companyOf, joinTimed, type TimedCluster, withTimes } from './company';
import { timbreDistance } from './print';
import type { Steps } from './steps';

/** Groups whose timbres are closer than this are one kind. Keeping company stretches it. */
const SAME_KIND = 100;
const SLOT_MS = 2 * MINUTE_MS;
/** In a shorter time any two sounds keep company, so it proves nothing. */
const TELLING_SLOTS = 5;
const EVENT_MS = 3000;
const FEW_KINDS = 3;

function sameKindCost(a: TimedCluster, b: TimedCluster) {
  const { overlap, touching } = companyOf(a, b);
  const proof = Math.min(a.countBySlot.size, b.countBySlot.size, TELLING_SLOTS) / TELLING_SLOTS;
  const stretch = Math.exp(overlap ** 4 * (2.5 * proof + 2 * touching));
  const cost = timbreDistance(a.centre, b.centre) / stretch;
  return cost < SAME_KIND && a.sounds[0].steady === b.sounds[0].steady ? cost : Infinity;
}

/** The loudest part of the snore, bark or thud that a sound belongs to. */
function heartOf(all: Sound[], place: number) {
  const { startMs, steady } = all[place];
  let heart = all[place];
  for (const step of [-1, 1]) {
    for (let at = place; all[at] && Math.abs(all[at].startMs - startMs) <= EVENT_MS; at += step) {
      heart = all[at].steady === steady && all[at].peakDb > heart.peakDb ? all[at] : heart;
    }
  }
  return heart;
}

/**
 * Spares the resident twelve questions about one snorer. Judging sounds by their hearts is bold,
 * and would mix a busy night's sources, so it counts only where it leaves very few groups.
 */
export function* mergeSameKinds(groups: Sound[][], all: Sound[]): Steps<Sound[][]> {
  function* mergeBy(standInFor: (sound: Sound) => Sound) {
    const clusters = groups.map(sounds => ({
      sounds,
      centre: centreOf(evenSample(sounds, 100).map(standInFor)),
    }));
    yield;
    const merged = yield* mergeDown(withTimes(clusters, all, SLOT_MS), 1, sameKindCost, joinTimed);
    return merged.map(({ sounds }) => sounds);
  }

  const byHearts = yield* mergeBy(sound => heartOf(all, all.indexOf(sound)));
  return byHearts.length <= FEW_KINDS ? byHearts : yield* mergeBy(sound => sound);
}

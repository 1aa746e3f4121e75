import type { Sound } from '../../types';
import { cellsOf, centreOf } from './cells';
import { joinClusters, mergeDown, wardCost } from './clusters';
import { companyOf, joinTimed, type TimedCluster, withTimes } from './company';
import { timbreDistance } from './print';
import type { Steps } from './steps';
import { whiteningOf } from './whitening';

const MAX_GROUPS = 12;
const CELLS = 200;
const SMALL_GROUPS = 60;
const SIZE_POWER = 0.7;
/** Sounds that always come together count as this many times closer. */
const COMPANY_PULL = 20;
/** Groups that are closer than this are one kind of sound, and need only one answer. */
const SAME_KIND = 200;

const inOrder = (sounds: Sound[]) => [...sounds].sort((a, b) => a.key - b.key);

const mergerCost = (a: TimedCluster, b: TimedCluster) =>
  wardCost(a, b, SIZE_POWER) / COMPANY_PULL ** companyOf(a, b);

function sameKindCost(a: TimedCluster, b: TimedCluster) {
  const cost = timbreDistance(a.centre, b.centre) / COMPANY_PULL ** companyOf(a, b);
  return cost < SAME_KIND && a.sounds[0].steady === b.sounds[0].steady ? cost : Infinity;
}

function* smallGroupsOf(all: Sound[], count: number) {
  const cells = [];
  for (const sounds of yield* cellsOf(all, CELLS)) {
    cells.push({ sounds, centre: centreOf(sounds) });
    yield 0.6;
  }
  const whiten = yield* whiteningOf(yield* mergeDown(cells, count, wardCost, joinClusters));
  yield 0.75;
  const whitened = cells.map(({ sounds, centre }) => ({ sounds, centre: whiten(centre) }));
  return yield* mergeDown(whitened, count, wardCost, joinClusters);
}

/** Takes a session's sounds in order, and gives at most twelve groups, the largest first. */
export function* groupSounds(all: Sound[]): Steps<Sound[][]> {
  if (all.length === 0) {
    return [];
  }
  const small = withTimes(yield* smallGroupsOf(all, SMALL_GROUPS), all);
  yield 0.9;
  const dozen = yield* mergeDown(small, MAX_GROUPS, mergerCost, joinTimed);
  const unwhitened = dozen.map(group => ({ ...group, centre: centreOf(group.sounds) }));
  const kinds = yield* mergeDown(unwhitened, 1, sameKindCost, joinTimed);
  return kinds.map(({ sounds }) => inOrder(sounds)).sort((a, b) => b.length - a.length);
}

/** Parts a mixed group in two by its prints alone, since keeping company may be what mixed it. */
export function* splitSounds(all: Sound[]): Steps<Sound[][]> {
  const small = yield* smallGroupsOf(all, MAX_GROUPS);
  const halves = yield* mergeDown(small, 2, (a, b) => wardCost(a, b, SIZE_POWER / 2), joinClusters);
  if (halves.length === 2) {
    return halves.map(({ sounds }) => inOrder(sounds)).sort((a, b) => b.length - a.length);
  }
  // Their prints are all the same, so only time can part them.
  const middle = Math.ceil(all.length / 2);
  return [all.slice(0, middle), all.slice(middle)];
}

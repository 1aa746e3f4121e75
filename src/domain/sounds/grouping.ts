import type { Sound } from '../../types';
import type { Steps } from '../work/steps';
import { cellsOf, centreOf } from './cells';
import { type Cluster, joinClusters, mergeDown, wardCost } from './clusters';
import { companyOf, joinTimed, type TimedCluster, withTimes } from './company';
import { FEW_KINDS, mergeSameKinds } from './kinds';
import { whiteningOf } from './whitening';

const MAX_GROUPS = 12;
const CELLS = 200;
const SMALL_GROUPS = 60;
const MOST_SOUNDS = 100;
const MOST_WHEN_SEEKING_RARE = 12;
const COMPANY_SLOT_MS = 10_000;
/** A resident who says "It's a mix" has mostly heard a few odd sounds among many. */
const MOST_IN_A_SPLIT = 5;

const largestFirst = (groups: Sound[][]) =>
  groups
    .filter(sounds => sounds.length > 0)
    .map(sounds => [...sounds].sort((a, b) => a.key - b.key))
    .sort((a, b) => b.length - a.length);

const printCost = (a: Cluster, b: Cluster) => wardCost(a, b, MOST_SOUNDS);

const mergerCost = (mostSounds: number) => (a: TimedCluster, b: TimedCluster) => {
  const { overlap, touching } = companyOf(a, b);
  return wardCost(a, b, mostSounds) / Math.exp(2 * overlap + 1.5 * touching);
};

/** A faint read at the edge of a louder sound is its start or its echo, whatever it sounds like. */
function withFaintEdgesMoved(groups: Sound[][], all: Sound[]) {
  const groupOf = new Map<Sound, number>();
  groups.forEach((sounds, group) => sounds.forEach(sound => groupOf.set(sound, group)));
  const moved = groups.map((): Sound[] => []);
  all.forEach((sound, at) => {
    const owners = (sound.faint ? [all[at - 1], all[at + 1]] : [])
      .filter(other => other?.endMs === sound.startMs || other?.startMs === sound.endMs)
      .filter(other => !other.steady && other.peakDb > sound.peakDb)
      .map(other => groupOf.get(other));
    const own = groupOf.get(sound) ?? 0;
    moved[owners.includes(own) ? own : (owners[0] ?? own)].push(sound);
  });
  return moved;
}

function* smallGroupsOf(all: Sound[], count: number) {
  const cells = [];
  for (const sounds of yield* cellsOf(all, CELLS)) {
    cells.push({ sounds, centre: centreOf(sounds) });
    yield 0.6;
  }
  const whiten = yield* whiteningOf(yield* mergeDown(cells, count, printCost, joinClusters));
  yield 0.75;
  const whitened = cells.map(({ sounds, centre }) => ({ sounds, centre: whiten(centre) }));
  return yield* mergeDown(whitened, count, printCost, joinClusters);
}

/** Takes a session's sounds in order, and gives at most twelve groups, the largest first. */
export function* groupSounds(all: Sound[]): Steps<Sound[][]> {
  if (all.length === 0) {
    return [];
  }
  const small = withTimes(yield* smallGroupsOf(all, SMALL_GROUPS), all, COMPANY_SLOT_MS);
  yield 0.9;

  function* kindsOf(mostSounds: number) {
    const dozen = yield* mergeDown(small, MAX_GROUPS, mergerCost(mostSounds), joinTimed);
    return yield* mergeSameKinds(
      dozen.map(({ sounds }) => sounds),
      all,
    );
  }

  const kinds = yield* kindsOf(MOST_SOUNDS);
  // One snorer may have filled all twelve places, and crowded a rare sound out.
  const groups = kinds.length <= FEW_KINDS ? yield* kindsOf(MOST_WHEN_SEEKING_RARE) : kinds;
  return largestFirst(withFaintEdgesMoved(groups, all));
}

/** Parts a mixed group in two by its prints alone, since keeping company may be what mixed it. */
export function* splitSounds(all: Sound[]): Steps<Sound[][]> {
  const small = yield* smallGroupsOf(all, MAX_GROUPS);
  const halves = yield* mergeDown(
    small,
    2,
    (a, b) => wardCost(a, b, MOST_IN_A_SPLIT),
    joinClusters,
  );
  if (halves.length === 2) {
    return largestFirst(halves.map(({ sounds }) => sounds));
  }
  // Their prints are all the same, so only time can part them.
  const middle = Math.ceil(all.length / 2);
  return [all.slice(0, middle), all.slice(middle)];
}

import type { Sound } from '../../types';
import { type Cluster, joinClusters } from './clusters';
import { addTo, sumOf } from './vectors';

/** A cluster that knows when it was heard. */
export interface TimedCluster extends Cluster {
  countBySlot: Map<number, number>;
  /** The clusters that it was merged from, and how often its sounds touch each original cluster's. */
  origins: number[];
  touches: number[];
}

/** `all` holds the clusters' sounds in order. */
export function withTimes(clusters: Cluster[], all: Sound[], slotMs: number): TimedCluster[] {
  const originOf = new Map<Sound, number>();
  const timed = clusters.map((cluster, origin) => {
    const countBySlot = new Map<number, number>();
    for (const sound of cluster.sounds) {
      const slot = Math.floor(sound.startMs / slotMs);
      countBySlot.set(slot, (countBySlot.get(slot) ?? 0) + 1);
      originOf.set(sound, origin);
    }
    return { ...cluster, countBySlot, origins: [origin], touches: clusters.map(() => 0) };
  });
  const origins = all.map(sound => originOf.get(sound) ?? 0);
  for (let at = 1; at < all.length; at++) {
    if (all[at - 1].endMs === all[at].startMs) {
      timed[origins[at]].touches[origins[at - 1]] += 1;
      timed[origins[at - 1]].touches[origins[at]] += 1;
    }
  }
  return timed;
}

export function joinTimed(a: TimedCluster, b: TimedCluster): TimedCluster {
  const countBySlot = new Map(a.countBySlot);
  b.countBySlot.forEach((count, slot) =>
    countBySlot.set(slot, count + (countBySlot.get(slot) ?? 0)),
  );
  return {
    ...joinClusters(a, b),
    countBySlot,
    origins: [...a.origins, ...b.origins],
    touches: addTo([...a.touches], b.touches, 1),
  };
}

/**
 * Each from 0 to 1: how far two clusters share their slots, and run into each other. The two
 * halves of a snore, or a thud and its echo, sound unlike but keep company.
 */
export function companyOf(a: TimedCluster, b: TimedCluster) {
  const [fewer, more] = a.sounds.length <= b.sounds.length ? [a, b] : [b, a];
  let shared = 0;
  fewer.countBySlot.forEach((count, slot) => {
    shared += Math.sqrt(count * (more.countBySlot.get(slot) ?? 0));
  });
  const overlap = shared / Math.sqrt(a.sounds.length * b.sounds.length);
  const touching = sumOf(more.origins.map(origin => fewer.touches[origin])) / fewer.sounds.length;
  return { overlap, touching: Math.min(1, touching) };
}

import type { Print, Sound } from '../../types';
import { highest } from '../lists/picking';
import type { Steps } from '../work/steps';
import { addTo, differenceOf, squaredDistance, toWhole } from './vectors';

export interface Cluster {
  sounds: Sound[];
  centre: Print;
}

/** Ward's cost of a merger. Sizes count only up to `mostSounds`, so that a few odd sounds can hold out against thousands. */
export function wardCost(a: Cluster, b: Cluster, mostSounds: number) {
  const first = Math.min(a.sounds.length, mostSounds);
  const second = Math.min(b.sounds.length, mostSounds);
  return ((first * second) / (first + second)) * squaredDistance(a.centre, b.centre);
}

export function joinClusters(a: Cluster, b: Cluster): Cluster {
  const sounds = a.sounds.concat(b.sounds);
  const towards = differenceOf(b.centre, a.centre);
  return {
    sounds,
    centre: addTo([...a.centre], towards, b.sounds.length / sounds.length).map(toWhole),
  };
}

/** Merges the cheapest pair until `count` are left, or until every merger costs Infinity. */
export function* mergeDown<Item>(
  items: Item[],
  count: number,
  costOf: (a: Item, b: Item) => number,
  join: (a: Item, b: Item) => Item,
): Steps<Item[]> {
  /** Each row holds its costs with the rows made before it, and knows the least of them. */
  const rows: { item: Item; place: number; costs: number[]; least: number }[] = [];
  let open: typeof rows = [];

  function add(item: Item) {
    const costs: number[] = Array(rows.length).fill(Infinity);
    open.forEach(other => (costs[other.place] = costOf(other.item, item)));
    const row = { item, place: rows.length, costs, least: Math.min(...costs) };
    rows.push(row);
    open.push(row);
  }

  function close(place: number) {
    open = open.filter(row => row.place !== place);
    for (const row of open.filter(each => each.place > place)) {
      const wasLeast = row.costs[place] === row.least;
      row.costs[place] = Infinity;
      row.least = wasLeast ? Math.min(...row.costs) : row.least;
    }
  }

  for (const item of items) {
    add(item);
    yield;
  }
  while (open.length > count) {
    const cheapest = highest(open, ({ least }) => -least);
    if (cheapest.least === Infinity) {
      break;
    }
    const partner = rows[cheapest.costs.indexOf(cheapest.least)];
    close(cheapest.place);
    close(partner.place);
    add(join(partner.item, cheapest.item));
    yield;
  }
  return open.map(({ item }) => item);
}

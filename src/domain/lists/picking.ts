/** The first item with the highest score. The list must not be empty. */
export function highest<Item>(items: Item[], scoreOf: (item: Item) => number) {
  let best = items[0];
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

/** At most `count` items, spread evenly over the list. */
export const evenSample = <Item>(items: Item[], count: number) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)],
      );

/** Groups neighbours that have the same key. */
export function runsOf<Item>(items: Item[], keyOf: (item: Item) => unknown) {
  const runs: { first: Item; last: Item; items: Item[] }[] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && keyOf(run.last) === keyOf(item)) {
      run.items.push(item);
      run.last = item;
    } else {
      runs.push({ first: item, last: item, items: [item] });
    }
  }
  return runs;
}

export function groupedBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Long work that stops often, so that a screen can draw. It may yield how far it is, from 0 to 1. */
export type Steps<Result> = Generator<number | void, Result, void>;

const ITEMS_PER_STEP = 200;

export function* forEachInSteps<Item>(items: Item[], visit: (item: Item) => void): Steps<void> {
  for (let at = 0; at < items.length; at += ITEMS_PER_STEP) {
    items.slice(at, at + ITEMS_PER_STEP).forEach(visit);
    yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: Item[],
  map: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, item => results.push(map(item)));
  return results;
}

/** For work that is known to be short, or has no screen to hold up. */
export function runAtOnce<Result>(steps: Steps<Result>) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

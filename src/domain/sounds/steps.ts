/** Long work that stops often, so that a screen can draw. It may yield how far it is, from 0 to 1. */
export type Steps<Result> = Generator<number | void, Result, void>;

const ITEMS_PER_STEP = 200;

export function* forEachInSteps<Item>(items: Item[], visit: (item: Item) => void): Steps<void> {
  for (let at = 0; at < items.length; at += ITEMS_PER_STEP) {
    items.slice(at, at + ITEMS_PER_STEP).forEach(visit);
    yield;
  }
}

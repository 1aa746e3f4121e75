import type { DateRange, Incident, Selection, Weighting } from '../../types';

export const everythingIn = (range: DateRange, weighting: Weighting): Selection => ({
  range,
  weighting,
  excludedIds: [],
});

/** Those of a range's incidents that go into a document. A written entry fits either weighting. */
export function chosenFrom(inRange: Incident[], { weighting, excludedIds }: Selection) {
  const excluded = new Set(excludedIds);
  return inRange.filter(
    each => (each.weighting ?? weighting) === weighting && !excluded.has(each.id),
  );
}

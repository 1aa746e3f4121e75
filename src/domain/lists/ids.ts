export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** Unticks these if all of them are ticked, and otherwise ticks them. No other tick changes. */
export function toggled<Id>(tickedIds: Iterable<Id>, ids: Id[]) {
  const ticked = new Set(tickedIds);
  const areTicked = ids.every(id => ticked.has(id));
  ids.forEach(id => (areTicked ? ticked.delete(id) : ticked.add(id)));
  return [...ticked];
}

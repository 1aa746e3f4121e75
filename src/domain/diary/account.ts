import type { Account, AccountChange, Effect, Incident, Period, Room } from '../../types';
import { runsOf } from '../lists/grouping';
import { tidyText } from '../text/typedText';

export const MAX_WITNESS_LENGTH = 100;

/** One thing that the resident has said of some noise. */
export interface Claim<Value> {
  value: Value;
  /** The parts that it was said of. Null when it was said of the whole. */
  onlyFor: Period[] | null;
}

export function changedAccount(account: Account, change: AccountChange): Account {
  const { addEffect, dropEffect, room = account.room, witness } = change;
  const kept = account.effects.filter(effect => effect !== dropEffect);
  return {
    effects: addEffect && !kept.includes(addEffect) ? [...kept, addEffect] : kept,
    room,
    witness: witness === undefined ? account.witness : tidyText(witness),
  };
}

/**
 * What choosing a room does. It goes to those that have none, so that a room given for a part is
 * kept. When each has one it replaces them, or is taken back if they all have this one.
 */
export function roomChoice<Holder extends Account>(holders: Holder[], room: Room) {
  const without = holders.filter(holder => !holder.room);
  return {
    holders: without.length > 0 ? without : holders,
    room: holders.every(holder => holder.room === room) ? null : room,
  };
}

function claimsBy<Value>(incidents: Incident[], saidOf: (incident: Incident) => Value[]) {
  return [...new Set(incidents.flatMap(saidOf))].map((value): Claim<Value> => {
    const isSaid = (incident: Incident) => saidOf(incident).includes(value);
    const runs = runsOf(incidents, isSaid);
    const parts = runs
      .filter(({ first }) => isSaid(first))
      .map(({ first, last }) => ({ startedAt: first.startedAt, endedAt: last.endedAt }));
    return { value, onlyFor: runs.length > 1 ? parts : null };
  });
}

/**
 * The account of some incidents, given oldest first. When disturbances join, what was said of one
 * is neither lost nor claimed for the other.
 */
export const claimsOf = (incidents: Incident[]) => ({
  effects: claimsBy<Effect>(incidents, ({ effects }) => effects),
  rooms: claimsBy<Room>(incidents, ({ room }) => (room ? [room] : [])),
  witnesses: claimsBy(incidents, ({ witness }) => (witness ? [witness] : [])),
});

import { type Claim, claimsOf } from '../../domain/diary/account';
import type { Effect, Incident, Room } from '../../types';
import { describeTimes } from './wording';

export const EFFECTS: Record<Effect, string> = {
  wokeMe: 'Woke me',
  couldNotSleep: 'Could not sleep',
  wokeChild: 'Woke a child',
  couldNotWork: 'Could not work',
  couldNotRelax: 'Could not relax',
  hadToLeave: 'Had to leave',
};

export const ROOMS: Record<Room, string> = {
  bedroom: 'Bedroom',
  livingRoom: 'Living room',
  kitchen: 'Kitchen',
  other: 'Elsewhere',
};

function wordedClaimsOf(incidents: Incident[]): Claim<string>[] {
  const { effects, rooms, witnesses } = claimsOf(incidents);
  return [
    ...effects.map(claim => ({ ...claim, value: EFFECTS[claim.value] })),
    ...rooms.map(claim => ({ ...claim, value: ROOMS[claim.value] })),
    ...witnesses.map(claim => ({ ...claim, value: `Heard by ${claim.value}` })),
  ];
}

/** A phrase for each thing that was said. */
export const describeAccount = (incidents: Incident[]) =>
  wordedClaimsOf(incidents).map(({ value, onlyFor }) => (onlyFor ? `${value} (in part)` : value));

/** A line for each thing that was said of only a part, with its times. */
export const describePartClaims = (incidents: Incident[]) =>
  wordedClaimsOf(incidents).flatMap(({ value, onlyFor }) =>
    onlyFor ? `${value}: only ${onlyFor.map(describeTimes).join(', ')}` : [],
  );

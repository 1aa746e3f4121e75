import type { Database } from '../../database';
import { lastResortOf, lettersOf } from '../../documents';
import { nextLetterTo } from '../../domain/case/history';
import { type CaseState, nextStepOf } from '../../domain/case/nextStep';
import { routeOf } from '../../domain/case/route';
import { placeOf } from '../../domain/profile/countries';
import { lastDays } from '../../domain/time/timestamps';
import type { ContactRole, Day, LetterKey, NoiseType, Profile } from '../../types';
import { addresseesFor, contactOf, recipientRoleOf } from './contacts';

/** The days up to the latest incident that decide what the dispute is about. */
const TELLING_DAYS = 30;

export function latestNoise({ incidents, commonest }: Database) {
  const lastNoiseOn = incidents.extent()?.to ?? null;
  const noiseType = lastNoiseOn
    ? commonest('noiseType', lastDays(lastNoiseOn, TELLING_DAYS))
    : null;
  return { lastNoiseOn, noiseType };
}

function routeFor(database: Database, profile: Profile, noiseType: NoiseType | null) {
  const roles = addresseesFor(profile).map(({ role }) => role);
  const named = roles.filter(role => contactOf(database, profile, role).name);
  return routeOf({ roles, named, tenure: profile.tenure, noiseType });
}

/** Who gets the first complaint, unless the resident has begun to say: for a site, the authority. */
export function firstRecipientOf(database: Database, profile: Profile) {
  const isBegun = profile.addressee || profile.usAddressee || profile.recipientAddress;
  const route = isBegun ? [] : routeFor(database, profile, latestNoise(database).noiseType);
  return route.find(role => role !== 'neighbour') ?? recipientRoleOf(profile);
}

/** Where the case stands today. */
export function standingOf(database: Database, profile: Profile, today: Day) {
  const { lastNoiseOn, noiseType } = latestNoise(database);
  const state: CaseState = {
    history: database.caseEvents.all(),
    letters: lettersOf(placeOf(profile)),
    route: routeFor(database, profile, noiseType),
    lastNoiseOn,
    today,
  };
  return {
    ...state,
    ...database.caseMarks.load({ resolvedOn: null, dismissedLetterId: null }),
    profile,
    step: nextStepOf(state),
    unsent: database.unsentLetters.all().at(0),
  };
}

export type Standing = ReturnType<typeof standingOf>;

/** The draft last worked on, or else the next letter: for one contact, or whoever it is. */
export function letterInHand(database: Database, profile: Profile, to?: ContactRole): LetterKey {
  const draft = database.drafts.unfinished().find(({ role }) => role === (to ?? role));
  const role = to ?? recipientRoleOf(profile);
  const next = nextLetterTo(role, lettersOf(placeOf(profile)), database.caseEvents.all());
  return draft ?? { role, stage: next?.stage ?? 'formal' };
}

/** The ombudsman, tribunal or court that follows the formal letter to a contact. */
export function lastResortAfter(role: ContactRole, { profile, letters }: Standing) {
  const { addressee } = letters.find(letter => letter.role === role)!;
  return lastResortOf(placeOf(profile), addressee, profile.tenure);
}

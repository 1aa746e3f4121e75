import { COUNTRY_CODES } from '../../domain/profile/countries';
import type {
  Addressee,
  ContactRole,
  Country,
  LetterChoice,
  LetterKind,
  LetterStage,
  Place,
  Profile,
} from '../../types';
import { EDITIONS, isFriendlyNote, lookUp, regionIn, regionsOf } from './catalogue';
import { APP_WORDING } from './wording';

const FRIENDLY_NOTE = {
  label: 'Friendly note',
  purpose: 'A few kind words, with no law and no figures. They may not know that you hear them.',
};

const STAGES: Record<LetterStage, { label: string; purpose: string }> = {
  first: {
    label: 'First letter',
    purpose: 'Reports the noise, with your diary, and asks for action by a date.',
  },
  reminder: {
    label: 'Reminder',
    purpose: 'Cites your earlier letter, and says what has happened since.',
  },
  formal: {
    label: 'Formal complaint',
    purpose: 'Sets out the history, and asks for a written decision.',
  },
};

export const roleOf = (addressee: Addressee): ContactRole =>
  addressee === 'HOA' ? 'association' : addressee === 'municipal' ? 'authority' : addressee;

/** For an owner, the landlord's place is taken by whoever manages the building. */
export const partyOf = (role: ContactRole, tenure: Profile['tenure']) =>
  role === 'landlord' && tenure === 'owner' ? 'manager' : role;

/** In the order in which a dispute reaches them. */
export const addresseesOf = (country: Country, region: string | null) =>
  EDITIONS[country].addressees.map(each => {
    const value = each.value as Addressee;
    const regional = value === 'authority' && regionIn(EDITIONS[country], region)?.authorityLabel;
    return { value, label: regional || each.label, role: roleOf(value) };
  });

export const lettersOf = (place: Place): LetterKind[] =>
  addresseesOf(place.country, place.region).flatMap(
    ({ value: addressee, role, label: roleLabel }) => {
      const stages: LetterStage[] =
        addressee === 'neighbour' ? ['first', 'formal'] : ['first', 'reminder', 'formal'];
      return stages.map(stage => {
        const { template } = lookUp({ ...place, addressee, stage }, { prefersEnglish: true });
        const usual = isFriendlyNote({ addressee, stage }) ? FRIENDLY_NOTE : STAGES[stage];
        const { label, purpose, waitDays } = { ...usual, ...template };
        const risks = template.risks.map(key => APP_WORDING.words.cautions[key]);
        return { addressee, stage, role, roleLabel, label, purpose, waitDays, risks };
      });
    },
  );

/** The ombudsman, tribunal or court that follows the formal letter to an addressee. */
export function lastResortOf(place: Place, addressee: Addressee, tenure: Profile['tenure']) {
  const edition = EDITIONS[place.country];
  const resorts = { ...edition.lastResorts, ...regionIn(edition, place.region)?.lastResorts };
  const role = addressee === 'animals' ? 'authority' : roleOf(addressee);
  const [{ name, detail, timeLimit = null }] = [partyOf(role, tenure), role, 'landlord'].flatMap(
    party => resorts[party] ?? [],
  );
  return { name, detail, timeLimit };
}

export const allLetterChoices = (): LetterChoice[] =>
  COUNTRY_CODES.flatMap(country => {
    const codes = regionsOf(country).map(({ code }) => code);
    return (country === 'US' ? codes : [null, ...codes]).flatMap(region =>
      lettersOf({ country, region }).map(({ addressee, stage }) => ({
        country,
        region,
        addressee,
        stage,
      })),
    );
  });

/** `letter-US-TX-hoa-reminder`. */
export const letterNameOf = ({ country, region, addressee, stage }: LetterChoice) =>
  ['letter', country, region, addressee.toLowerCase(), stage !== 'first' && stage]
    .filter(Boolean)
    .join('-');

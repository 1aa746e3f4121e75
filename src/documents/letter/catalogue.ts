import { placeOf } from '../../domain/profile/countries';
import type { Addressee, Country, Evidence, LetterChoice, Place, Profile } from '../../types';
import { conventionsOf } from '../language/conventions';
import auRegions from '../templates/au-regions.json';
import au from '../templates/au.json';
import caFrench from '../templates/ca-french.json';
import caRegions from '../templates/ca-regions.json';
import ca from '../templates/ca.json';
import de from '../templates/de.json';
import gbRegions from '../templates/gb-regions.json';
import gb from '../templates/gb.json';
import pl from '../templates/pl.json';
import usRegions from '../templates/us-regions.json';
import us from '../templates/us.json';
import type { Edition } from './templateTypes';

type Preference = Pick<Profile, 'prefersEnglish'>;

export const EDITIONS: Record<Country, Edition> = {
  AU: { ...au, regions: auRegions },
  CA: { ...ca, regions: caRegions },
  DE: { ...de, regions: [] },
  GB: { ...gb, regions: gbRegions },
  PL: { ...pl, regions: [] },
  US: { ...us, regions: usRegions },
};

const QUEBEC_IN_FRENCH: Edition = { ...caFrench, regions: [] };

export const editionOf = (resident: Place & Preference) =>
  conventionsOf(resident).language === 'fr' ? QUEBEC_IN_FRENCH : EDITIONS[resident.country];

/** A letter follows the customs of the place that it is chosen for. */
export const placedAt = ({ country, region }: Place, evidence: Evidence): Evidence => ({
  ...evidence,
  profile: { ...evidence.profile, country, region },
});

export const regionsOf = (country: Country) =>
  EDITIONS[country].regions.map(({ code, name }) => ({ code, name }));

/** Whether asking for English changes the documents' language, as it does in Québec. */
export const offersEnglish = (profile: Profile) =>
  conventionsOf({ ...profile, prefersEnglish: true }).language !==
  conventionsOf({ ...profile, prefersEnglish: false }).language;

export const lacksRegion = (profile: Profile) =>
  !placeOf(profile).region && regionsOf(profile.country).length > 0;

/** An unknown region counts as none. */
export const regionIn = ({ regions }: Edition, code: string | null) =>
  regions.find(region => region.code === code);

export const isFriendlyNote = ({ addressee, stage }: Pick<LetterChoice, 'addressee' | 'stage'>) =>
  addressee === 'neighbour' && stage === 'first';

/** A letter's template, with all that its region changes. Another country's addressee counts as the landlord. */
export function lookUp(choice: LetterChoice, { prefersEnglish }: Preference) {
  const edition = editionOf({ ...choice, prefersEnglish });
  const region = regionIn(edition, choice.region);
  const named = (value: Addressee) => edition.addressees.filter(each => each.value === value);
  const [addressee] = [...named(choice.addressee), ...named('landlord')];
  const serving = (value: string | null) =>
    edition.templates.filter(each => each.stage === choice.stage && each.addressee === value);
  const [national] = [...serving(addressee.value), ...serving(null)];
  const changes = region?.changes?.[national.id];

  return {
    edition,
    region,
    addressee,
    laws: { ...edition.laws, ...region?.laws },
    terms: { regionName: region?.name ?? '', ...edition.terms, ...region?.terms },
    template: {
      salutation: addressee.salutation ?? edition.salutation,
      signOff: edition.signOff,
      ...national,
      ...changes,
      risks: [...national.risks, ...(changes?.risks ?? [])],
    },
  };
}

export type FoundLetter = ReturnType<typeof lookUp>;

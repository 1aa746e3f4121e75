import type { Hours } from '../../domain/hours/quietHours';
import { COUNTRY_CODES } from '../../domain/profile/countries';
import type { Addressee, Country, LetterChoice, NoiseType } from '../../types';
import auRegions from '../templates/au-regions.json';
import au from '../templates/au.json';
import caRegions from '../templates/ca-regions.json';
import ca from '../templates/ca.json';
import de from '../templates/de.json';
import gbRegions from '../templates/gb-regions.json';
import gb from '../templates/gb.json';
import pl from '../templates/pl.json';
import usRegions from '../templates/us-regions.json';
import us from '../templates/us.json';

/** `title` and `caveat` are for the resident; `citation`, `topic` and `remedy` go in the letter. */
export interface Law {
  title: string;
  caveat?: string;
  citation?: string;
  topic?: string;
  remedy?: string;
  /** The noise types that it does not cover. */
  excludes: string[];
  /** For a law about the night alone: the widest hours that it can cover. */
  night?: Hours;
}

interface Region {
  code: string;
  name: string;
  /** Where the body that enforces is not the country's usual one. */
  authorityLabel?: string;
  replyDays?: number;
  noise?: Law;
  housing?: Law;
}

interface LetterTemplate {
  id: string;
  country: string;
  /** Null: one body serves every state. */
  usState: null;
  addressee: string;
  label: string;
  subject: string;
  /** Paragraphs, from the salutation to the sign-off. */
  body: string[];
  /** Which of a region's laws it cites: `noise` or `housing`. */
  lawKind: string;
  legalBasisText: string;
  /** Holds whichever law is cited. */
  caveat?: string;
  /** Stands in where the region has no law of its own. */
  nationalLaw?: Law;
  /** The wording that cites nothing. */
  general: { title: string; text: string; caveat?: string };
}

interface CountryLetters {
  letterhead: { sender: string; recipient: string; date: string; bareUnit: string };
  /** Who deals with the noise that the country's laws exclude. */
  writeInstead: Partial<Record<NoiseType, string>>;
  templates: LetterTemplate[];
  regions: Region[];
}

export const LETTERS: Record<Country, CountryLetters> = {
  AU: { ...au, regions: auRegions },
  CA: { ...ca, regions: caRegions },
  DE: { ...de, regions: [] },
  GB: { ...gb, regions: gbRegions },
  PL: { ...pl, regions: [] },
  US: { ...us, regions: usRegions },
};

/** An unknown region counts as none, and another country's addressee as the first. */
export function lookUp({ country, region, addressee }: LetterChoice) {
  const { templates, regions } = LETTERS[country];
  return {
    template: templates.find(template => template.addressee === addressee) ?? templates[0],
    region: regions.find(({ code }) => code === region),
  };
}

export const regionsOf = (country: Country) =>
  LETTERS[country].regions.map(({ code, name }) => ({ code, name }));

export function addresseesOf(country: Country, region: string | null) {
  const values: Addressee[] = country === 'US' ? ['HOA', 'municipal'] : ['landlord', 'authority'];
  return values.map(value => {
    const found = lookUp({ country, region, addressee: value });
    const regionalLabel = value === 'authority' ? found.region?.authorityLabel : undefined;
    return { value, label: regionalLabel ?? found.template.label };
  });
}

export const allLetterChoices = (): LetterChoice[] =>
  COUNTRY_CODES.flatMap(country => {
    const codes = regionsOf(country).map(({ code }) => code);
    return (country === 'US' ? codes : [null, ...codes]).flatMap(region =>
      addresseesOf(country, region).map(({ value }) => ({ country, region, addressee: value })),
    );
  });

import type { Country, UsAddressee } from './profile';

export type Addressee = 'landlord' | 'authority' | UsAddressee;

/** To the neighbour, the first letter is the friendly note. */
export type LetterStage = 'first' | 'reminder' | 'formal';

/** Picks a letter template. `region` is an ISO 3166-2 code without the country: `TX`, `NIR`. */
export interface LetterChoice {
  country: Country;
  region: string | null;
  addressee: Addressee;
}

import type { Day } from './time';

export type Country = 'DE' | 'GB' | 'AU' | 'US' | 'CA' | 'PL';
export type UsAddressee = 'HOA' | 'municipal';
export type Language = 'en' | 'de' | 'pl' | 'fr';

export interface Profile {
  fullName: string;
  address: string;
  unit: string;
  sourceDescription: string;
  /** These two are the contact last written to. */
  recipientName: string;
  recipientAddress: string;
  country: Country;
  usState: string | null;
  /** The recipient's role, when it is one that only the US has. */
  usAddressee: UsAddressee | null;
  /** The nation, state or province outside the US. */
  region: string | null;
  /** The recipient's role, unless `usAddressee` gives it. */
  addressee: 'neighbour' | 'landlord' | 'authority' | 'animals' | null;
  /** Asks for English documents in Québec. */
  prefersEnglish: boolean;
  /** For a dateline. */
  town: string;
  phone: string;
  email: string;
  tenure: 'tenant' | 'owner' | null;
  /** A day in the month in which the noise began. */
  noiseSince: Day | null;
  householdEffect: string;
  /** Where the phone lies while it monitors. */
  phonePlace: string;
}

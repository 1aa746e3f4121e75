import type { Addressee, Country, LetterChoice, Profile } from '../../types';
import type { Hours } from '../hours/quietHours';

export const COUNTRIES: Record<Country, { name: string; customaryQuietHours: Hours }> = {
  AU: { name: 'Australia', customaryQuietHours: { start: '22:00', end: '07:00' } },
  CA: { name: 'Canada', customaryQuietHours: { start: '23:00', end: '07:00' } },
  DE: { name: 'Germany', customaryQuietHours: { start: '22:00', end: '06:00' } },
  PL: { name: 'Poland', customaryQuietHours: { start: '22:00', end: '06:00' } },
  GB: { name: 'United Kingdom', customaryQuietHours: { start: '23:00', end: '07:00' } },
  US: { name: 'United States', customaryQuietHours: { start: '22:00', end: '07:00' } },
};

export const COUNTRY_CODES = Object.keys(COUNTRIES) as Country[];

/** The country that a new profile starts with. */
export const countryOfLocale = (locale: string): Country =>
  COUNTRY_CODES.find(code => locale.split('-').includes(code)) ?? 'GB';

export const letterChoiceOf = (profile: Profile): LetterChoice =>
  profile.country === 'US'
    ? { country: 'US', region: profile.usState, addressee: profile.usAddressee ?? 'HOA' }
    : {
        country: profile.country,
        region: profile.region,
        addressee: profile.addressee ?? 'landlord',
      };

/** The profile fields that remember each part of a letter choice. */
export const countryFields = (country: Country): Partial<Profile> => ({
  country,
  region: null,
});

export const regionFields = (country: Country, region: string | null): Partial<Profile> =>
  country === 'US' ? { usState: region } : { region };

export const addresseeFields = (addressee: Addressee): Partial<Profile> =>
  addressee === 'HOA' || addressee === 'municipal' ? { usAddressee: addressee } : { addressee };

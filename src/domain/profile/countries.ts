import type { Country, Place, Profile } from '../../types';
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

const COUNTRY_OF_LANGUAGE: Partial<Record<string, Country>> = { de: 'DE', pl: 'PL' };

/** The country that a new profile starts with: the locale's own, or else its language's. */
export function countryOfLocale(locale: string): Country {
  const [language, ...subtags] = locale.split(/[-_]/);
  return (
    COUNTRY_CODES.find(code => subtags.includes(code)) ?? COUNTRY_OF_LANGUAGE[language] ?? 'GB'
  );
}

export const placeOf = ({ country, usState, region }: Profile): Place => ({
  country,
  region: country === 'US' ? usState : region,
});

/** The profile fields that remember each part of a place. */
export const countryFields = (country: Country): Partial<Profile> => ({
  country,
  region: null,
});

export const regionFields = (country: Country, region: string | null): Partial<Profile> =>
  country === 'US' ? { usState: region } : { region };

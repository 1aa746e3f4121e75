import {
  addresseesOf,
  allLetterChoices,
  lastResortOf,
  letterNameOf,
  lettersOf,
  regionsOf,
} from '../../src/documents';
import { localeOf } from '../../src/documents/language/locale';
import { countryOfLocale } from '../../src/domain/profile/countries';
import { shiftDay } from '../../src/domain/time/timestamps';
import { nightsOfNoise } from './evidence';
import { choiceOf, letterOf } from './letters';

test('every region has its letters, and so has no region outside the US', () => {
  const counts = ['DE', 'PL', 'GB', 'AU', 'CA', 'US'].map(country => regionsOf(country).length);
  expect(counts).toEqual([0, 0, 4, 8, 13, 51]);
  const names = new Set(allLetterChoices().map(letterNameOf));
  expect(names.size).toBe(8 * (1 + 1 + 5) + 11 * (9 + 14) + 14 * 51);
  expect(names).toContain('letter-GB-WLS-authority-formal');
});

test('the addressees are the bodies of the region', () => {
  const labels = [null, 'VIC', 'ACT', 'NT'].map(region => addresseesOf('AU', region)[2].label);
  expect(labels).toEqual(['Council', 'Council', 'EPA', 'Police']);
  expect(addresseesOf('US', 'TX').map(({ value, role }) => `${value} ${role}`)).toEqual([
    'neighbour neighbour',
    'HOA association',
    'landlord landlord',
    'municipal authority',
    'animals animals',
  ]);
});

test.each(['GB/ENG', 'US/TX', 'AU/VIC', 'CA/ON', 'CA/QC', 'DE/', 'PL/'])(
  'in %s, each letter asks for its step’s date and carries its step’s risks',
  place => {
    const evidence = nightsOfNoise(1);
    for (const { addressee, stage, waitDays, risks } of lettersOf(choiceOf(place)).slice(1)) {
      const { all, replyBy, advice } = letterOf(`${place}/${addressee}/${stage}`, evidence);
      expect(replyBy).toBe(shiftDay('2027-01-07', waitDays));
      expect(all).toContain(localeOf(choiceOf(place)).date(replyBy));
      expect(advice).toContain(risks.join(' '));
    }
  },
);

test.each([
  ['GB/ENG/landlord', 'tenant', 'Housing Ombudsman', /12 months/],
  ['GB/ENG/landlord', 'owner', 'Housing Ombudsman', /12 months/],
  ['GB/ENG/authority', null, 'Local Government and Social Care Ombudsman', /12 months/],
  ['GB/WLS/authority', null, 'Public Services Ombudsman for Wales', /a year/],
  ['GB/NIR/landlord', null, 'Northern Ireland Public Services Ombudsman', /6 months/],
  ['GB/SCT/neighbour', null, 'Sheriff court', /three days/],
  ['AU/NSW/landlord', 'tenant', 'NSW Civil and Administrative Tribunal', /three months/],
  ['CA/QC/landlord', 'tenant', 'Tribunal administratif du logement', /ten days/],
  ['CA/ON/landlord', 'owner', 'Condominium Authority Tribunal', null],
  ['CA/BC/animals', null, 'BC Ombudsperson', null],
])('after %s, a %s can go to the %s', (letter, tenure, name, limit) => {
  const choice = choiceOf(letter);
  expect(lastResortOf(choice, choice.addressee, tenure)).toMatchObject({
    name,
    timeLimit: limit && expect.stringMatching(limit),
  });
});

test('a phone’s locale gives its country, or else its language’s', () => {
  const locales = ['de', 'pl', 'de-AT', 'pl-GB', 'fr-CA', 'en_US', 'fr'];
  expect(locales.map(countryOfLocale)).toEqual(['DE', 'PL', 'DE', 'GB', 'CA', 'US', 'GB']);
});

import { datelineNeedsTown, envelopeOf, homeOf } from '../../src/documents';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';

const homeAt = (country, address, unit) => homeOf({ ...emptyProfile(country), address, unit });

test.each([
  ['GB', 'flat 4b, 12 Albion Road, London', '4B'],
  ['GB', 'Flat 2/1, 12 Albion Road', '2/1'],
  ['GB', 'Garden Flat, 12 Albion Road', 'garden flat'],
  ['AU', '7/18 Wattle Parade, Sydney', '7'],
  ['AU', '7/18 Wattle Parade, Sydney', 'Unit 7'],
  ['PL', 'ul. Długa 12/8, 90-001 Łódź', '8'],
  ['PL', 'ul. Długa 12/8, 90-001 Łódź', 'm. 8'],
  ['PL', 'ul. Długa 12 m.8', 'lok. 8'],
  ['US', '14 Elm Ln #4, Austin', 'Apt. 4'],
  ['CA', '302-615 Elm Street, Ottawa', '302'],
  ['DE', 'Weserstraße 12, 2. OG links, Berlin', '2. OG links'],
])('%s: %j already has the unit %j', (country, address, unit) =>
  expect(homeAt(country, address, unit)).toBe(address),
);

test.each([
  ['GB', '4 Albion Road\nLondon', '4', 'Flat 4, 4 Albion Road, London'],
  ['GB', '4, Albion Road', '4', 'Flat 4, 4, Albion Road'],
  ['GB', '12 Albion Road', '2/1', 'Flat 2/1, 12 Albion Road'],
  ['GB', '12 Garden Street', 'Garden', 'Garden, 12 Garden Street'],
  ['GB', '4-6 High Street\nLeeds', '4', 'Flat 4, 4-6 High Street, Leeds'],
  ['GB', '9 Dale Street\nManchester\nM4 1AB', '4', 'Flat 4, 9 Dale Street, Manchester, M4 1AB'],
  ['US', '14 Elm Ln\nAustin, TX 78704', '4-B', '14 Elm Ln, Unit 4-B, Austin, TX 78704'],
  ['US', '14 Elm Ln, Austin, TX 78704', 'Apt #4', 'Apt #4, 14 Elm Ln, Austin, TX 78704'],
  ['DE', 'Weserstraße 12\n12047 Berlin', '4 b', 'Weserstraße 12, Wohnung 4 b, 12047 Berlin'],
  ['DE', 'c/o Roth\nWeserstraße 12', '2. OG', 'c/o Roth, Weserstraße 12, 2. OG'],
  ['PL', '90-001 Łódź\nul. Długa 12', '8', '90-001 Łódź, ul. Długa 12, lok. 8'],
  ['PL', 'ul. Długa 12\n33-300 Nowy Sącz', '33', 'ul. Długa 12, lok. 33, 33-300 Nowy Sącz'],
])('%s: %j gains the unit %j', (country, address, unit, home) =>
  expect(homeAt(country, address, unit)).toBe(home),
);

test('an envelope keeps the lines as they were typed', () => {
  const typed = { fullName: 'Alex', unit: '4', address: 'c/o Roth,\n\n12 Albion Road, Leeds ' };
  expect(envelopeOf({ ...emptyProfile('GB'), ...typed })).toEqual([
    'Alex',
    'Flat 4',
    'c/o Roth',
    '12 Albion Road, Leeds',
  ]);
});

test('only Polish and French letters are dated from a town', () => {
  const residents = [
    emptyProfile('PL'),
    { ...emptyProfile('CA'), region: 'QC' },
    { ...emptyProfile('CA'), region: 'QC', prefersEnglish: true },
    emptyProfile('DE'),
  ];
  expect(residents.map(datelineNeedsTown)).toEqual([true, true, false, false]);
});

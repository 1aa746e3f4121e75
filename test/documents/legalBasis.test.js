import { addresseesOf, allLetterChoices, draftLetter, regionsOf } from '../../src/documents';
import { HOUR_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { evidenceOf, nightsOfNoise } from './evidence';

const CITATION = /§|\bAct\b|\bCode\b|\bart\.|\bsections? \d|ILCS|\bch\.|statutory nuisance/;

function draftOf(name, noiseTypes = ['other']) {
  const [country, region, addressee] = name.split('/');
  const evidence = nightsOfNoise(noiseTypes.length, {
    vary: index => ({ noiseType: noiseTypes[index] }),
  });
  const { text, legalBasis } = draftLetter(evidence, {
    country,
    region: region || null,
    addressee,
  });
  return { closing: text.closing, ...legalBasis };
}

const allNames = allLetterChoices().map(({ country, region, addressee }) =>
  [country, region, addressee].join('/'),
);

test('every region has two letters, and so has no region outside the US', () => {
  const counts = ['DE', 'PL', 'GB', 'AU', 'CA', 'US'].map(country => regionsOf(country).length);
  expect(counts).toEqual([0, 0, 3, 8, 13, 51]);
  expect(new Set(allNames).size).toBe(2 * (75 + 5));
});

test('the addressee is the body that enforces in the region', () => {
  const labels = [null, 'VIC', 'ACT', 'NT'].map(region => addresseesOf('AU', region)[1].label);
  expect(labels).toEqual(['Council', 'Council', 'EPA', 'Police']);
  expect(addresseesOf('US', 'TX').map(({ value }) => value)).toEqual(['HOA', 'municipal']);
});

test.each([
  ['DE//landlord', '§ 536c Abs. 1 BGB'],
  ['DE//authority', '§ 117 Abs. 1 OWiG'],
  ['PL//authority', 'art. 51 § 1 Kodeksu wykroczeń'],
  ['GB/EAW/authority', 'section 79(1)(g) of the Environmental Protection Act 1990'],
  ['GB/NIR/authority', 'section 63(1)(i) of the Clean Neighbourhoods'],
  ['AU/SA/authority', 'section 17 of the Local Nuisance and Litter Control Act 2016'],
  ['CA/BC/landlord', 'section 28 of British Columbia’s Residential Tenancy Act'],
  ['US/TX/HOA', 'Tex. Prop. Code ch. 209'],
  ['US/WA/HOA', 'chapter 64.32, 64.34 or 64.38'],
  ['US/TX/municipal', 'Tex. Penal Code § 42.01(a)(5)'],
])('%s cites %s', (name, citation) => expect(draftOf(name).closing).toContain(citation));

test('exactly the letters with no checked provision cite nothing', () => {
  expect(allNames.filter(name => !CITATION.test(draftOf(name).closing)).sort()).toEqual(
    [
      'AU//authority',
      'AU//landlord',
      ...['', 'MB', 'NS', 'NU', 'PE', 'SK'].map(code => `CA/${code}/landlord`),
      ...allNames.filter(name => /^CA.*authority/.test(name)),
    ].sort(),
  );
});

test.each(['GB//authority', 'GB/NIR/authority', 'GB/NIR/landlord'])(
  '%s does not cite the Act for Great Britain',
  name => expect(draftOf(name).closing).not.toContain('1990'),
);

test.each(['US//HOA', 'US/ZZ/municipal'])('%s asks for a state', name => {
  const { closing, caveat } = draftOf(name);
  expect(closing).not.toMatch(CITATION);
  expect(caveat).toContain('choose where you live');
});

test('an act for both HOAs and condominiums is named once', () => {
  expect(draftOf('US/CA/HOA').closing.match(/Davis-Stirling/g)).toHaveLength(1);
});

test('no letter about traffic cites a law', () => {
  expect(allNames.filter(name => CITATION.test(draftOf(name, ['traffic']).closing))).toEqual([]);
});

test.each([
  ['GB/EAW/authority', ['traffic', 'traffic', 'other'], 'highway or roads authority instead'],
  ['AU/SA/authority', ['music', 'voices', 'other'], 'writing to the police instead'],
  ['AU/SA/landlord', ['music'], 'the police as well'],
  ['PL//landlord', ['construction'], 'urząd gminy'],
  ['AU/ACT/authority', ['dog'], 'animal management'],
  ['DE//authority', ['construction'], 'Umweltamt'],
])('%s gives way for %j and says where to turn', (name, noiseTypes, body) => {
  const { closing, title, caveat } = draftOf(name, noiseTypes);
  expect(closing + title).not.toMatch(CITATION);
  expect(caveat).toContain('general wording');
  expect(caveat).toContain(body);
});

test('a law that covers half of the incidents stays, with a warning', () => {
  const { closing, caveat } = draftOf('AU/SA/authority', ['music', 'other']);
  expect(closing).toMatch(CITATION);
  expect(caveat).toContain('does not cover the music');
});

test.each(['DC', 'VT'])('the night law of %s is not cited for noise at noon', region => {
  const noon = sessionAt('2027-01-06T12:00:00.000-05:00', 60_000);
  const evidence = evidenceOf([noon], [incidentIn(noon, 0, 9000)]);
  const { text, legalBasis } = draftLetter(evidence, {
    country: 'US',
    region,
    addressee: 'municipal',
  });
  expect(text.closing).not.toMatch(CITATION);
  expect(legalBasis.caveat).toContain('only the night');
});

test('daytime noise and excluded noise count together against a night law', () => {
  const evening = sessionAt('2027-01-06T20:00:00.000-05:00', 4 * HOUR_MS);
  const incidents = [
    incidentIn(evening, 0, 9000),
    incidentIn(evening, 2.5 * HOUR_MS, 9000, { noiseType: 'traffic' }),
    incidentIn(evening, 3 * HOUR_MS, 9000),
  ];
  const closingOf = chosen =>
    draftLetter(evidenceOf([evening], chosen), {
      country: 'US',
      region: 'DC',
      addressee: 'municipal',
    }).text.closing;
  expect(closingOf(incidents)).not.toMatch(CITATION);
  expect(closingOf(incidents.slice(1))).toMatch(CITATION);
});

test('a landlord has 14 days to reply, or 10 in Quebec, and an authority no deadline', () => {
  expect(draftOf('CA/ON/landlord').closing).toContain('by January 21, 2027');
  expect(draftOf('CA/QC/landlord').closing).toContain('by January 17, 2027');
  expect(draftOf('CA/QC/authority').closing).not.toContain('2027');
});

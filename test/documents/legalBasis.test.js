import { allLetterChoices } from '../../src/documents';
import { HOUR_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { evidenceOf } from './evidence';
import { letterOf, namesIn } from './letters';
import { BROKEN_TEXT } from './reading';

const CITATION = /§|\bAct\b|\bCode\b|\bart\.|\bsections? \d|ILCS|\bch\.|statutory nuisance/;

const night = sessionAt('2027-01-06T22:00:00.000-05:00', 8 * HOUR_MS);
const diaryOf = (...noiseTypes) =>
  evidenceOf(
    [night],
    noiseTypes.map((noiseType, hour) => incidentIn(night, hour * HOUR_MS, 9000, { noiseType })),
  );
const [BANGING, BARKING, TRAFFIC] = ['banging', 'dog', 'traffic'].map(type => diaryOf(type));
const usualDiaryFor = name => (name.includes('animals') ? BARKING : BANGING);

const allNames = allLetterChoices().map(({ country, region, addressee, stage }) =>
  [country, region, addressee, stage].join('/'),
);

test.each([
  ['DE//landlord', '§ 536c Abs. 1 BGB'],
  ['DE//landlord', 'ab sofort unter dem Vorbehalt der Rückforderung'],
  ['DE//landlord/formal', 'den Mangel bis zum 21.01.2027 zu beseitigen'],
  ['DE//authority', '§ 117 Abs. 1 OWiG'],
  ['PL//authority', 'Jako osoba pokrzywdzona zawiadamiam o możliwości popełnienia wykroczenia'],
  ['PL//authority', 'art. 51 § 1 Kodeksu wykroczeń'],
  ['PL//authority/formal', 'art. 227 Kodeksu postępowania administracyjnego'],
  [
    'GB/ENG/authority',
    'section 79(1)(g) of the Environmental Protection Act 1990. The council has a duty',
  ],
  ['GB/WLS/neighbour/formal', 'section 82(6) of the Environmental Protection Act 1990'],
  ['GB/SCT/neighbour/formal', 'I intend to bring proceedings before the sheriff'],
  ['GB/WLS/landlord/formal', 'Public Services Ombudsman for Wales'],
  ['GB/NIR/authority', 'section 63(1)(i) of the Clean Neighbourhoods'],
  ['AU/SA/authority', 'section 17 of the Local Nuisance and Litter Control Act 2016'],
  ['AU/VIC/landlord', 'owners corporation rules'],
  ['AU/WA/animals', 'section 38 of the Dog Act 1976'],
  ['CA/BC/landlord', 'section 28 of British Columbia’s Residential Tenancy Act'],
  ['CA/QC/landlord', 'article 1861'],
  ['CA/QC/landlord/formal', 'en demeure de faire cesser ce trouble dans les dix jours'],
  ['US/TX/HOA', '(Tex. Prop. Code ch. 209) or the'],
  ['US/TX/HOA/reminder', 'Tex. Prop. Code ch. 209'],
  ['US/NY/HOA', '§ 235-b'],
  ['US/CA/HOA/formal', '§ 5910'],
  ['US/WA/HOA', 'chapter 64.32, 64.34 or 64.38'],
  ['US/TX/municipal', 'Tex. Penal Code § 42.01(a)(5)'],
])('%s says "%s"', (name, words) =>
  expect(letterOf(name, usualDiaryFor(name)).all).toContain(words),
);

test('every region’s letters are whole, and announce no criminal step', () => {
  const faulty = allNames.filter(name => {
    const { all, advice } = letterOf(name, usualDiaryFor(name));
    return BROKEN_TEXT.test(`${all}\n${advice}`) || /prosecut|police|evict|withh/i.test(all);
  });
  expect(faulty).toEqual([]);
});

test('exactly the first letters with no checked provision cite nothing', () => {
  const firsts = allNames.filter(name => /^(?!US.*landlord).*(lord|ity|HOA|pal)\/first/.test(name));
  expect(firsts.filter(name => !CITATION.test(letterOf(name, BANGING).all)).sort()).toEqual(
    [
      'AU//authority/first',
      'AU//landlord/first',
      ...['', 'MB', 'NS', 'NU', 'PE', 'SK'].map(code => `CA/${code}/landlord/first`),
      ...firsts.filter(name => /^CA.*authority/.test(name)),
    ].sort(),
  );
});

test.each(namesIn('GB/', 'GB/NIR'))('%s does not cite the Act for Great Britain', name =>
  expect(letterOf(name, BANGING).all).not.toContain('1990'),
);

test.each(['US//HOA', 'US/ZZ/municipal', 'GB//neighbour/formal'])('%s asks for a region', name => {
  const { all, advice } = letterOf(name, BANGING);
  expect(all).not.toMatch(CITATION);
  expect(advice).toContain('choose where you live');
});

test('a state’s act is put to an HOA only to the extent that it applies', () => {
  const toHoas = allNames.filter(name => name.includes('HOA'));
  expect(toHoas.filter(name => !letterOf(name, BANGING).all.includes('to the extent'))).toEqual([]);
});

test('an act for both HOAs and condominiums is named once', () => {
  expect(letterOf('US/CA/HOA', BANGING).all.match(/Davis-Stirling/g)).toHaveLength(1);
});

test.each([
  ['DE//landlord/formal', /Miet/, /§ 14 Abs. 2 WEG/],
  ['DE//neighbour/formal', /§ 862/, /§ 1004/],
  ['PL//neighbour/formal', /art. 690/, /art. 144 Kodeksu/],
  ['AU/NSW/landlord', /tenancy law/, /Strata Schemes/],
  ['AU/VIC/landlord', /section 67 of the Residential Tenancies Act 1997/, /section 167/],
  ['CA/ON/landlord/formal', /Landlord and Tenant Board/, /Condominium Authority/],
])('%s differs for a tenant and an owner', (name, ...marks) => {
  const [tenant, owner] = ['tenant', 'owner'].map(tenure =>
    letterOf(name, BANGING, { profile: { tenure } }),
  );
  expect(marks.map(mark => mark.test(tenant.all))).toEqual([true, false]);
  expect(marks.map(mark => mark.test(owner.all))).toEqual([false, true]);
});

describe('a resident who has not said whether they rent or own', () => {
  const OF_TENURE =
    /I (rent|own)|my lease|your tenant|Tenanc(y|ies) Act|Strata Schemes|Miet|Eigentum|art\. 690|vos locataires/;

  test('is a tenant only in a letter to a landlord, and is told so', () => {
    const letters = allNames.map(name => ({ name, ...letterOf(name, usualDiaryFor(name)) }));
    for (const { name, advice } of letters.filter(({ all }) => OF_TENURE.test(all))) {
      // Australia's addressee is the landlord or the strata.
      expect(name).toMatch(/^(?!AU).*landlord/);
      expect(advice).toContain('takes you for a tenant');
    }
  });

  test.each(['DE//neighbour/formal', 'PL//neighbour/formal', 'AU/NSW/landlord'])(
    'gets a law that holds for both in %s, and is asked',
    name => {
      const { all, advice } = letterOf(name, BANGING);
      expect(all).toMatch(CITATION);
      expect(advice).toContain('whether you rent or own');
    },
  );
});

test('no letter rests a complaint about traffic on a law', () => {
  const citing = allNames.filter(name => CITATION.test(letterOf(name, TRAFFIC).text.closing));
  // This one cites only the procedure for a complaint of delay.
  expect(citing).toEqual(['PL//authority/formal']);
});

test.each([
  ['GB/ENG/authority', ['traffic', 'traffic', 'other'], 'the road authority'],
  ['GB/ENG/authority', ['traffic', null, null], 'the road authority'],
  ['AU/SA/authority', ['music', 'voices', 'other'], 'writing to the police.'],
  ['AU/ACT/authority', ['dog'], 'animal service'],
  ['US/TX/municipal', ['dog'], 'animal service'],
  ['US/CA/municipal', ['footsteps'], 'landlord or association'],
  ['PL//authority', ['footsteps'], 'landlord or association'],
  ['PL//landlord', ['construction'], 'municipal office'],
])('%s gives way for %j and says where to turn', (name, noiseTypes, body) => {
  const { all, legalBasis, advice } = letterOf(name, diaryOf(...noiseTypes));
  expect(all + legalBasis.title).not.toMatch(CITATION);
  expect(advice).toContain('general wording');
  expect(advice).toContain(body);
});

test.each([
  ['AU/SA/authority', ['music', 'other'], 'not meant for the music'],
  ['US/TX/HOA', [null], 'not known whether this law covers it'],
  ['AU/NSW/authority', ['dog'], 'the council and the police'],
  ['AU/NSW/animals', ['dog', 'music'], 'Choose only the barking'],
  ['DE//authority', ['construction'], 'Umweltamt'],
  ['GB/ENG/authority', ['footsteps'], 'rarely count'],
  ['GB/WLS/authority/formal', ['music'], 'six months'],
  ['GB/SCT/authority', ['dog'], 'Justice of the Peace'],
])('%s keeps its law for %j, with a caution', (name, noiseTypes, caution) => {
  const { all, advice } = letterOf(name, diaryOf(...noiseTypes));
  expect(all).toMatch(CITATION);
  expect(advice).toContain(caution);
});

test.each(['DC', 'VT'])('the night law of %s is not cited for noise at noon', region => {
  const noon = sessionAt('2027-01-06T12:00:00.000-05:00', 60_000);
  const evidence = evidenceOf([noon], [incidentIn(noon, 0, 9000)]);
  const { all, advice } = letterOf(`US/${region}/municipal`, evidence);
  expect(all).not.toMatch(CITATION);
  expect(advice).toContain('only the night');
});

test('daytime noise and excluded noise count together against a night law', () => {
  const evening = sessionAt('2027-01-06T20:00:00.000-05:00', 4 * HOUR_MS);
  const incidents = [
    incidentIn(evening, 0, 9000, { noiseType: 'music' }),
    incidentIn(evening, 2.5 * HOUR_MS, 9000, { noiseType: 'traffic' }),
    incidentIn(evening, 3 * HOUR_MS, 9000, { noiseType: 'music' }),
  ];
  const textFor = chosen => letterOf('US/DC/municipal', evidenceOf([evening], chosen)).all;
  expect(textFor(incidents)).not.toMatch(CITATION);
  expect(textFor(incidents.slice(1))).toMatch(CITATION);
});

test('cautions come in the letter’s language too, unless that is English', () => {
  const diaries = [TRAFFIC, diaryOf('construction', 'traffic', 'dog', 'dog', 'dog', null)];
  const cautions = namesIn('DE/', 'PL/', 'CA/QC').flatMap(name =>
    diaries.flatMap(diary => letterOf(name, diary).cautions),
  );
  for (const { english, translated } of cautions) {
    expect(translated).not.toMatch(BROKEN_TEXT);
    expect(translated).not.toBe(english);
  }
  const inEnglish = letterOf('CA/QC/landlord/formal', BANGING, {
    profile: { prefersEnglish: true },
  });
  expect(inEnglish.all).toMatch(/peaceable enjoyment.*article 1861.*within ten days/s);
  expect(inEnglish.cautions.filter(({ translated }) => translated !== null)).toEqual([]);
});

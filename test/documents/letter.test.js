import { allLetterChoices, draftLetter } from '../../src/documents';
import { COUNTRY_CODES, letterChoiceOf } from '../../src/domain/profile/countries';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { evidenceOf, letterFor, nightsOfNoise } from './evidence';
import { bareProfile, fullProfile, TYPED_FIELDS } from './profiles';
import { BROKEN_TEXT, incidentRowsOf, pagesOf, textOf } from './reading';

const AWKWARD = 'Apt #4 <b> & $& {today} [{unit}] {incidentTable} "Größe" Łódź';

const htmlOf = (evidence, edits) =>
  letterFor(evidence, letterChoiceOf(evidence.profile), edits).job.html;
const openingOf = evidence => draftLetter(evidence, letterChoiceOf(evidence.profile)).text.opening;

describe.each([1, 3, 500])('with %i incidents', count => {
  test.each([
    ['a full', fullProfile],
    ['a bare', bareProfile],
  ])('every template is whole, and signed on page one, with %s profile', (_, profileOf) => {
    const evidence = nightsOfNoise(count);
    for (const choice of allLetterChoices()) {
      const profile = profileOf(choice.country);
      const [letter, enclosure, ...more] = pagesOf(
        letterFor({ ...evidence, profile }, choice).job.html,
      );
      expect(`${letter}\n${enclosure}`).not.toMatch(BROKEN_TEXT);
      expect(letter).toMatch(
        new RegExp(`(faithfully,|Sincerely,|Grüßen|poważaniem)\n${profile.fullName}\n`),
      );
      expect(enclosure).toMatch(/: 0[.,]0 dB\./);
      expect(more).toEqual([]);
    }
  });
});

test.each(COUNTRY_CODES)('%s prints every profile field and edit as typed', country => {
  const parts = ['subject', 'opening', 'closing'];
  const typed = names => Object.fromEntries(names.map(name => [name, `${name} ${AWKWARD}`]));
  const evidence = nightsOfNoise(3, {
    profile: { ...fullProfile(country), ...typed(TYPED_FIELDS) },
  });

  for (const [html, names] of [
    [htmlOf(evidence), TYPED_FIELDS],
    [htmlOf(evidence, typed(parts)), parts],
  ]) {
    names.forEach(name => expect(textOf(html)).toContain(`${name} ${AWKWARD}`));
    expect(html).not.toContain('<b>');
    expect(incidentRowsOf(html)).toHaveLength(3);
  }
});

test('the table, disclaimer and offsets outlive an emptied text', () => {
  const evidence = nightsOfNoise(3);
  evidence.sessions[1].calibrationOffsetDb = -2.5;
  evidence.sessions[5].calibrationOffsetDb = 9;
  const html = htmlOf(evidence, { subject: '', opening: '', closing: '' });
  expect(incidentRowsOf(html)).toHaveLength(3);
  expect(pagesOf(html)[0]).toContain('for reference only');
  expect(textOf(html)).toContain('Calibration offsets used: 0.0 dB and −2.5 dB.');
});

test('past 20 incidents the table holds the 20 longest, in time order, and says so', () => {
  const session = sessionAt('2027-01-06T22:00:00.000+00:00', HOUR_MS);
  const incidents = Array.from({ length: 22 }, (_, index) =>
    incidentIn(session, index * MINUTE_MS, (index + 2) * 1000),
  );
  const html = htmlOf(evidenceOf([session], incidents, { incidentsInRange: 30 }));
  expect(incidentRowsOf(html).map(([number]) => Number(number))).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 3),
  );
  expect(textOf(html)).toContain('the 20 longest of the 22 incidents');
  expect(textOf(html)).toContain('22 of 30 incidents in this period');
  expect(textOf(htmlOf(nightsOfNoise(20)))).not.toContain('longest');
});

test('a full table of bursts and two offsets still take one enclosure page', () => {
  const evidence = nightsOfNoise(30, {
    country: 'US',
    vary: () => ({ bursts: 9, loudMs: 4000, origin: 'threshold' }),
  });
  evidence.sessions[5].calibrationOffsetDb = 5;
  expect(pagesOf(htmlOf(evidence))).toHaveLength(2);
});

describe('the summary', () => {
  const night = sessionAt('2027-01-05T21:50:00.000-06:00', 9 * HOUR_MS);
  const party = incidentIn(night, 0, 250 * MINUTE_MS, { noiseType: 'music', peakDb: 81.2 });
  const barking = incidentIn(night, 5 * HOUR_MS, 10 * MINUTE_MS, {
    noiseType: 'dog',
    bursts: 40,
    loudMs: 2 * MINUTE_MS,
  });
  const profile = fullProfile('US');
  const openingIn = (country, incidents) =>
    openingOf(evidenceOf([night], incidents, { profile: fullProfile(country) }));

  test('gives count, days, time, pauses, quiet hours, kinds and the loudest', () => {
    expect(openingOf(evidenceOf([night], [party, barking], { profile }))).toContain(
      '2 noise incidents that I logged between January 5, 2027 and January 6, 2027. ' +
        'They occurred on 2 separate days and together lasted about 4 hours and 20 minutes. ' +
        'At times the noise came in bursts, and the loud spells alone add up to about 4 hours and 12 minutes. ' +
        'One of the incidents began during what I treat as quiet hours (10:00 p.m. to 6:00 a.m.). ' +
        'What I heard included music and barking. The highest level logged was 81.2 dB, against a ' +
        'background of 33.5 dB, in the incident that began at 9:50 p.m. on January 5, 2027.',
    );
  });

  test('counts the quiet hours that an earlier incident ran into', () => {
    const opening = openingOf(evidenceOf([night], [party]));
    expect(opening).toContain(
      'one noise incident that I logged on 5 January 2027. It began at 21:50 and',
    );
    expect(opening).toContain('ran on for about 4 hours into');
  });

  test.each([
    [0.25, 'less than a second', 'weniger als eine Sekunde', 'niecałą sekundę'],
    [1, 'one second', 'eine Sekunde', 'jedną sekundę'],
    [5, '5 seconds', '5 Sekunden', '5 sekund'],
    [22, '22 seconds', '22 Sekunden', '22 sekundy'],
    [60, 'about one minute', 'etwa eine Minute', 'około jednej minuty'],
    [3194, 'about 53 minutes', 'etwa 53 Minuten', 'około 53 minut'],
    [3590, 'about one hour', 'etwa eine Stunde', 'około jednej godziny'],
    [
      7320,
      'about 2 hours and 2 minutes',
      'etwa 2 Stunden und 2 Minuten',
      'około 2 godzin i 2 minut',
    ],
  ])('puts %d s into words', (seconds, english, german, polish) => {
    const incidents = [incidentIn(night, 0, seconds * 1000)];
    expect(openingIn('GB', incidents)).toContain(`lasted ${english}.`);
    expect(openingIn('DE', incidents)).toContain(`dauerte ${german}.`);
    expect(openingIn('PL', incidents)).toContain(`trwało ${polish}.`);
  });

  test('spells out a count of one', () => {
    expect(openingIn('DE', [party])).toContain('um eine Störung, die');
    expect(openingIn('PL', [party])).toContain('obejmuje jedno zdarzenie z dnia');
  });

  test('mentions short pauses without giving the same time twice', () => {
    const opening = openingIn('GB', [{ ...barking, loudMs: 10 * MINUTE_MS - 4000 }]);
    expect(opening).toContain('lasted about 10 minutes. At times the noise came in bursts. ');
  });

  test('says what was marked by hand, and not how long that noise lasted', () => {
    const marks = [6, 7].map(hour =>
      incidentIn(night, hour * HOUR_MS, 10_000, { origin: 'markedByHand', bursts: 0, loudMs: 0 }),
    );
    expect(openingIn('GB', [party, ...marks])).toContain('I marked 2 of them by hand.');
    for (const country of ['GB', 'DE', 'PL']) {
      for (const opening of [openingIn(country, marks), openingIn(country, [marks[0]])]) {
        expect(opening).toMatch(/by hand|von Hand|ręcznie/);
        expect(opening).not.toMatch(/lasted|dauerte|trwał/i);
        expect(opening).not.toMatch(BROKEN_TEXT);
      }
    }
  });

  test('does not present the one named kind as the main one', () => {
    const incidents = [party, ...[6, 7].map(hour => incidentIn(night, hour * HOUR_MS, 4000))];
    expect(openingIn('DE', incidents)).toContain('unter anderem Musik');
    expect(openingIn('PL', incidents)).toContain('między innymi muzykę');
  });

  test('is silent on what is not known', () => {
    const session = { ...night, backgroundDb: null };
    const evidence = evidenceOf([session], [incidentIn(session, 0, 4000)], {
      quietHours: [],
      profile: bareProfile('GB'),
    });
    expect(openingOf(evidence)).not.toMatch(/quiet|included|background|Source/);
  });
});

test.each(['2 zdarzenia', '5 zdarzeń', '12 zdarzeń', '21 zdarzeń', '22 zdarzenia', '112 zdarzeń'])(
  'Polish counts %s',
  phrase =>
    expect(openingOf(nightsOfNoise(parseInt(phrase, 10), { country: 'PL' }))).toContain(
      `obejmuje ${phrase} z`,
    ),
);

test.each([
  ['DE', 595, '07.01.2027', '23:30 Uhr', '70,0 dB'],
  ['PL', 595, 'Łódź, 7 stycznia 2027 r.', 'godz. 23:30', '70,0 dB'],
  ['GB', 595, '7 January 2027', 'at 23:30, during', 'Madam,\nNoise affecting'],
  ['AU', 595, '7 January 2027', '11:30 pm', 'Unit 3, 8 Sample Parade'],
  ['US', 612, 'January 7, 2027', '11:30 p.m.', 'Apt #4\nDear Members of the Board:'],
  ['CA', 612, 'January 7, 2027', '11:30 p.m.', '250 Sample Avenue, Unit 1204\nToronto'],
])('%s follows its own conventions', (country, widthPt, ...phrases) => {
  const session = sessionAt('2027-01-06T23:30:00.000+10:30', MINUTE_MS);
  const profile = fullProfile(country);
  const { job } = letterFor(
    evidenceOf([session], [incidentIn(session, 0, 4000)], { profile }),
    letterChoiceOf(profile),
  );
  expect(job.widthPt).toBe(widthPt);
  phrases.forEach(phrase => expect(textOf(job.html)).toContain(phrase));
});

test.each([
  ['GB', '4B', 'Flat 4B, 12'],
  ['GB', '2/1', 'Flat 2/1, 12'],
  ['US', '4-B', 'Lane, Unit 4-B, and'],
  ['DE', '4 b', '12, Wohnung 4 b)'],
  ['DE', '2. OG', '12, 2. OG)'],
  ['PL', '4B', '5, lok. 4B)'],
])('in %s the unit %s reads as part of the address', (country, unit, phrase) => {
  const profile = { ...bareProfile(country), unit };
  expect(openingOf(nightsOfNoise(1, { profile }))).toContain(phrase);
});

test('commas at the ends of address lines do not double', () => {
  const profile = { ...bareProfile('GB'), address: '12 Sample Road,\n\nLeeds, \r\nLS1 4AB' };
  expect(openingOf(nightsOfNoise(1, { profile }))).toContain(
    'at 12 Sample Road, Leeds, LS1 4AB, and',
  );
});

test('the file name says what the letter is, and holds no typed text', () => {
  const { fileName } = letterFor(nightsOfNoise(1), {
    country: 'US',
    region: 'TX',
    addressee: 'HOA',
  });
  expect(fileName).toBe('noise-letter-US-hoa-2027-01-01-to-2027-01-07.pdf');
});

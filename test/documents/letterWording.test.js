import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { evidenceOf, nightsOfNoise } from './evidence';
import { letterOf } from './letters';
import { bareProfile } from './profiles';
import { BROKEN_TEXT } from './reading';

const PLACES = ['GB/', 'DE/', 'PL/', 'CA/QC'];

const night = sessionAt('2027-01-05T21:50:00.000-06:00', 9 * HOUR_MS, { audioBytes: 9000 });
const party = incidentIn(night, 0, 250 * MINUTE_MS, { noiseType: 'music', peakDb: 81.2 });
const barking = incidentIn(night, 5 * HOUR_MS, 10 * MINUTE_MS, {
  noiseType: 'dog',
  bursts: 40,
  loudMs: 2 * MINUTE_MS,
});

const openingIn = (place, incidents, profile, session = night) =>
  letterOf(`${place}/landlord`, evidenceOf([session], incidents), { profile }).text.opening;

test('a letter leads with the nights and the effect, and then sums up the diary', () => {
  const earlier = writtenAt('2027-01-02T20:30:00.000-06:00', HOUR_MS, { witness: 'Sam' });
  const incidents = [earlier, { ...party, effects: ['couldNotSleep', 'wokeChild'] }, barking];
  const profile = {
    tenure: 'tenant',
    householdEffect: 'We are worn out',
    noiseSince: '2026-10-09',
  };
  expect(openingIn('US/TX', incidents, profile)).toBe(
    'Between January 2, 2027 and January 6, 2027, noise disturbed me on 2 nights in the home that I rent. ' +
      'The noise has kept me awake and broken a child’s sleep. We are worn out. The problem began in October 2026.\n\n' +
      'I heard music and barking. The source, as far as I can tell: the dog at 16 Elm Lane. ' +
      'I logged 3 disturbances, 2 of them at least partly between 10:00 p.m. and 6:00 a.m. ' +
      'The longest began at 9:50 p.m. on January 5, 2027 and lasted about 4 hours and 10 minutes (diary no. 2). ' +
      'The highest level that my phone measured was 81.2 dB, against a background of 33.5 dB (no. 2, on January 5, 2027). ' +
      'Someone else has heard the noise too. I have audio recordings, and can provide them.',
  );
});

test('a night that crosses midnight is one night, and daytime noise counts in days', () => {
  expect(openingIn('GB/', [party, barking])).toContain('On the night of 5 January 2027,');
  const afternoons = ['04', '05'].map(day => writtenAt(`2027-01-${day}T14:00:00.000-06:00`, 9000));
  expect(openingIn('GB/', afternoons)).toContain(
    'and 5 January 2027, noise disturbed me on 2 days',
  );
});

test('a daytime entry does not lend its date to the one disturbed night', () => {
  const afternoon = writtenAt('2027-01-02T14:00:00.000-06:00', HOUR_MS);
  expect(openingIn('GB/', [afternoon, party])).toContain(
    'On the night of 5 January 2027, noise disturbed me in my home. There was noise by day too.',
  );
});

test('noise is "partly" in the quiet hours only when some of it crossed their edge', () => {
  const bang = incidentIn(night, 7 * HOUR_MS, 4000);
  expect(openingIn('GB/', [barking, bang])).toContain('each of them between 22:00 and 06:00');
  expect(openingIn('GB/', [party, bang])).toContain('each of them at least partly between');
});

test.each([
  [0.25, 'less than a second', 'weniger als eine Sekunde', 'niecałą sekundę'],
  [1, 'one second', 'eine Sekunde', 'jedną sekundę'],
  [5, '5 seconds', '5 Sekunden', '5 sekund'],
  [22, '22 seconds', '22 Sekunden', '22 sekundy'],
  [60, 'about one minute', 'etwa eine Minute', 'około jednej minuty'],
  [3194, 'about 53 minutes', 'etwa 53 Minuten', 'około 53 minut'],
  [3610, 'about one hour', 'etwa eine Stunde', 'około jednej godziny'],
  [7320, 'about 2 hours and 2 minutes', 'etwa 2 Stunden und 2 Minuten', 'około 2 godzin i 2 minut'],
])('puts %d s into words', (seconds, english, german, polish) => {
  const incidents = [incidentIn(night, 0, seconds * 1000)];
  expect(openingIn('GB/', incidents)).toContain(`lasted ${english}.`);
  expect(openingIn('DE/', incidents)).toContain(`dauerte ${german}.`);
  expect(openingIn('PL/', incidents)).toContain(`trwało ${polish}.`);
});

test('noise with pauses never passes as continuous', () => {
  const bangsEvery = (minutes, length) =>
    Array.from({ length }, (_, index) => incidentIn(night, index * minutes * MINUTE_MS, 4000));
  const cases = [
    [[barking], 'went on for about 10 minutes; excluding pauses, it lasted about 2 minutes.'],
    [[{ ...barking, loudMs: 10 * MINUTE_MS - 4000 }], 'went on and off for about 10 minutes.'],
    [bangsEvery(9, 3), 'was heard 3 times in about 18 minutes.'],
    [
      bangsEvery(1, 21),
      'one disturbance (21 incidents in all). It began at 21:50 and went on and off',
    ],
  ];
  cases.forEach(([incidents, words]) => expect(openingIn('GB/', incidents)).toContain(words));
});

test.each(PLACES)('in %s, a tap on Log this now does not say how long the noise lasted', place => {
  const marks = [6, 7].map(hour =>
    incidentIn(night, hour * HOUR_MS, 10_000, { origin: 'markedByHand', bursts: 0, loudMs: 0 }),
  );
  for (const opening of [openingIn(place, marks), openingIn(place, [marks[0]])]) {
    expect(opening).not.toMatch(/10 se|by hand|von Hand|ręcznie/i);
    expect(opening).not.toMatch(BROKEN_TEXT);
  }
});

test('a peak that overloaded the microphone is "at least" its figure', () => {
  expect(PLACES.map(place => openingIn(place, [{ ...party, clipped: true }]))).toEqual(
    ['at least 81.2', 'mindestens 81,2', 'co najmniej 81,2', 'au moins 81,2'].map(words =>
      expect.stringContaining(words),
    ),
  );
});

test('is silent on what is not known', () => {
  const session = { ...night, backgroundDb: null, audioBytes: 0 };
  expect(openingIn('GB/', [incidentIn(session, 0, 4000)], bareProfile('GB'), session)).toBe(
    'On the night of 5 January 2027, noise disturbed me in my home.\n\nI logged one disturbance. ' +
      'It began at 21:50 and lasted 4 seconds. The highest level that my phone measured was 70.0 dB.',
  );
});

test('the named kinds do not pass as all of the noise', () => {
  const incidents = [party, incidentIn(night, 6 * HOUR_MS, 4000)];
  expect(openingIn('GB/', incidents)).toContain('The noise included music.');
  expect(openingIn('DE/', incidents)).toContain('unter anderem Musik');
  expect(openingIn('PL/', incidents)).toContain('między innymi muzykę');
});

test('German calls the noise repeated only when it was', () => {
  expect(openingIn('DE/', [party, barking])).toContain('wiederholt beeinträchtigt wird');
  expect(openingIn('DE/', [party])).not.toContain('wiederholt');
});

test.each(['2 zakłócenia', '5 zakłóceń', '12 zakłóceń', '21 zakłóceń', '22 zakłócenia'])(
  'Polish counts %s',
  phrase => {
    const count = parseInt(phrase, 10);
    const { all } = letterOf('PL//landlord', nightsOfNoise(count, { nights: count }));
    expect(all).toContain(`Odnotowano ${phrase}`);
  },
);

test.each([
  [{ phone: '(512) 555-0100' }, 'noise. My phone number is (512) 555-0100.'],
  [{ email: 'a@example.com' }, 'noise. My email address is a@example.com.'],
  [{ phone: '555', email: 'a@example.com' }, 'is 555, and my email address is a@example.com.'],
])('gives the ways to reach the resident: %j', (profile, words) =>
  expect(letterOf('US/TX/landlord', nightsOfNoise(1), { profile }).text.closing).toContain(words),
);

describe('building work', () => {
  const workAt = (...starts) =>
    starts.map(start =>
      writtenAt(`2027-01-${start}:00.000+11:00`, HOUR_MS, { noiseType: 'construction' }),
    );
  // A Saturday, a Sunday, and Monday to Wednesday.
  const week = workAt('02T07:30', '03T10:00', '04T06:20', '05T05:48', '06T07:30');

  test('says when it began, against the region’s hours', () => {
    const opening = openingIn('AU/NSW', week);
    expect(opening).toMatch(/The usual hours for building work are 7:00 am to 6:00 pm on Monday/);
    expect(opening).toContain(
      'On 3 days the work began before those hours, as early as 5:48 am on 5 January 2027 (diary no. 4). ' +
        'I heard work outside those hours on 4 days in all.',
    );
  });

  test('calls the hours permitted only where they are law', () => {
    expect(openingIn('AU/QLD', week)).toContain('The permitted hours');
  });

  test('admits work that kept to the hours', () => {
    expect(openingIn('AU/NSW', workAt('06T07:30'))).toContain('fell within those hours');
  });

  test('names no hours where each town sets its own', () => {
    const opening = openingIn('US/TX', week);
    expect(opening).toContain('The earliest that I heard the work was 5:48 a.m., on January 5');
    expect(opening).not.toContain('hours for');
  });

  test.each(PLACES)('is whole in %s', place =>
    expect(openingIn(place, week)).not.toMatch(BROKEN_TEXT),
  );
});

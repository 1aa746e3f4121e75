import { buildingHoursOf, windowsOutside } from '../../src/domain/hours/buildingHours';
import { HOUR_MS, lastDays, MINUTE_MS, shiftDay } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { evidenceOf, scatter, TODAY } from './evidence';
import { fullProfile } from './profiles';

const details = {
  phone: '07700 900123',
  email: 'resident@example.org',
  tenure: 'tenant',
  noiseSince: '2026-11-01',
};

/** A resident for each language of the report. */
export const RESIDENTS = {
  en: { ...fullProfile('GB'), ...details, region: 'ENG', phonePlace: 'On the bedside table' },
  de: { ...fullProfile('DE'), ...details },
  pl: { ...fullProfile('PL'), ...details },
  fr: { ...fullProfile('CA'), ...details, region: 'QC' },
};

const at = (daysAgo, time) => `${shiftDay(TODAY, -daysAgo)}T${time}:00.000+01:00`;

const monitored = (daysAgo, time, hours) =>
  sessionAt(at(daysAgo, time), hours * HOUR_MS, {
    audioBytes: 1e6,
    calibrationOffsetDb: 1.5,
    offsetSource: 'referenceMeter',
  });

/** `count` incidents of `seconds` each, one every `everySeconds`. */
export const bout = (session, startMinute, [count, seconds, everySeconds], overrides) =>
  Array.from({ length: count }, (_, index) => {
    const peakDb = 58 + Math.round(90 * scatter(startMinute + index)) / 10;
    return incidentIn(
      session,
      startMinute * MINUTE_MS + index * everySeconds * 1000,
      seconds * 1000,
      {
        peakDb,
        avgDb: peakDb - 2.5,
        namedBy: 'review',
        lat: 53.79648 + index / 1e5,
        lon: -1.54785,
        ...overrides,
      },
    );
  });

function noisyNight(session, seed) {
  const upTo = (most, salt) => Math.ceil(most * scatter(seed + salt));
  const inBed = { room: 'bedroom', witness: seed % 3 === 1 ? 'Sam Ashdown' : '' };
  const music = {
    ...inBed,
    noiseType: 'music',
    effects: ['couldNotSleep'],
    origin: 'foundInReview',
    peakDb: 47.1,
    avgDb: 44.2,
    lat: null,
    lon: null,
  };
  const banging = {
    ...inBed,
    noiseType: 'banging',
    effects: seed % 4 === 1 ? ['wokeMe', 'wokeChild'] : ['wokeMe'],
  };
  return [
    ...bout(session, 30 + upTo(60, 0.1), [1, 60 * upTo(70, 0.2), 0], {
      ...music,
      note: seed % 9 === 1 ? 'Bass through the ceiling, even with earplugs.' : '',
    }),
    ...bout(session, 200 + upTo(90, 0.3), [seed % 2 && 2 + upTo(20, 0.4), 4, 110], banging),
    ...bout(session, 440, [seed % 5 === 1 ? 30 : 0, 35, 62], { noiseType: 'dog' }),
  ];
}

const landlord = {
  role: 'landlord',
  name: 'Harrowgill Lettings',
  address: '',
  reference: 'HL-2291',
};
const neighbour = { role: 'neighbour', name: '', address: '', reference: '' };
const letter = { kind: 'letter', stage: 'first', note: '', replyBy: null };
export const HISTORY = [
  { kind: 'spoke', day: '2026-11-29', contact: neighbour, note: 'Said they would keep it down' },
  { ...letter, day: '2026-12-01', datedOn: '2026-12-01', contact: neighbour, delivery: 'hand' },
  {
    ...letter,
    day: '2026-12-21',
    datedOn: '2026-12-20',
    contact: landlord,
    delivery: 'email',
    replyBy: '2027-01-04',
  },
];

export const recordingOf = ({ startedAt, endedAt, incidents }, diaryNumber) => ({
  diaryNumber,
  startedAt,
  endedAt,
  fileName: `recording-${diaryNumber}-${startedAt.slice(0, 10)}-gain-38dB.wav`,
  lengthMs: 30_000,
  gainDb: 38,
  pausesCut: incidents.length > 1,
  sha256: '9f86d081884c7d65'.repeat(4),
});

function nights(count, profile) {
  const daysAgo = Array.from({ length: count }, (_, index) => count - index);
  const sessions = daysAgo
    .filter(ago => ago % 7 !== 6)
    .map(ago => monitored(ago, `22:${10 + (ago % 5) * 10}`, 8));
  const incidents = [
    ...sessions.flatMap((session, index) =>
      index % 6 === 4 ? [] : noisyNight(session, sessions.length - index),
    ),
    ...daysAgo
      .filter(ago => ago % 14 === 6)
      .map(ago => writtenAt(at(ago, '22:00'), 4.5 * HOUR_MS, { effects: ['couldNotSleep'] })),
  ].sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  return evidenceOf(sessions, incidents, { profile, range: lastDays(TODAY, count + 1) });
}

/** The kinds of report that residents make, each from a profile. */
export const DISPUTES = {
  'one incident'(profile) {
    const session = monitored(1, '23:28', 0.1);
    return evidenceOf([session], [incidentIn(session, 2 * MINUTE_MS, 4000)], { profile });
  },

  'one night': profile => nights(1, profile),

  'six weeks'(profile) {
    const evidence = nights(42, profile);
    const recordings = [3, 4, 27].map(number =>
      recordingOf(evidence.disturbances[number - 1], number),
    );
    return { ...evidence, recordings, recipient: landlord, history: HISTORY };
  },

  'a year': profile => nights(364, profile),

  'a building site'(profile) {
    const sessions = [13, 12, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map(ago =>
      monitored(ago, '05:30', 14),
    );
    const work = { noiseType: 'construction', effects: ['couldNotWork'], room: 'livingRoom' };
    const incidents = sessions.flatMap((session, index) => [
      ...bout(session, 35 + Math.round(140 * scatter(index)), [12, 200, 420], work),
      ...bout(session, 500 + Math.round(200 * scatter(index + 0.5)), [9, 300, 600], work),
    ]);
    const hours = buildingHoursOf(profile);
    return evidenceOf(sessions, incidents, {
      profile,
      range: lastDays(TODAY, 14),
      ...(hours && { quietHours: windowsOutside(hours) }),
    });
  },

  'written entries alone': profile =>
    evidenceOf(
      [],
      [
        writtenAt(at(6, '23:15'), 2.5 * HOUR_MS, {
          effects: ['couldNotSleep'],
          room: 'bedroom',
          witness: 'Sam Ashdown',
        }),
        writtenAt(at(4, '02:30'), 20 * MINUTE_MS, {
          noiseType: 'voices',
          effects: ['wokeMe'],
          note: 'صراخ من الشقة 6 حتى الساعة 03:00!',
          updatedAt: at(2, '09:00'),
        }),
        writtenAt(at(2, '14:00'), 45 * MINUTE_MS, {
          noiseType: 'banging',
          effects: ['couldNotWork'],
        }),
        writtenAt(at(1, '22:40'), HOUR_MS),
      ],
      { profile },
    ),
};

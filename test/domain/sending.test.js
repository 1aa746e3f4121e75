import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { candidatesOf } from '../../src/domain/sending/candidates';
import { recordingsOf, sizeOfPack, suggestedChoice } from '../../src/domain/sending/pack';
import { runAtOnce } from '../../src/domain/work/steps';
import { totalLength } from '../../src/domain/time/spans';
import { incidentIn, sessionAt, writtenAt } from '../records';

const MINUTE = 60_000;
const nightOf = (day, overrides) =>
  sessionAt(`2027-01-${String(day).padStart(2, '0')}T22:00:00.000+01:00`, 480 * MINUTE, overrides);

function contentsOf(sessions, incidents) {
  const evidence = { sessions, incidents, disturbances: disturbancesOf(incidents) };
  const voices = incidents.filter(({ noiseType }) => noiseType === 'voices');
  return { evidence, letter: null, candidates: runAtOnce(candidatesOf(evidence, voices)) };
}

const suggested = (contents, kind, changes) =>
  recordingsOf(contents, { ...suggestedChoice(contents, kind), ...changes });

test('an email takes the weightiest of each part of the period, though one night was worst', () => {
  const sessions = Array.from({ length: 24 }, (_, index) => nightOf(index + 1));
  const incidents = sessions.flatMap((session, night) =>
    Array.from({ length: 15 }, (_, index) =>
      incidentIn(session, index * 20 * MINUTE, MINUTE, {
        avgDb: 60 + (night === 0 ? 25 : 0) + (night % 2 === 0 && index === 7 ? 5 : 0),
      }),
    ),
  );
  const contents = contentsOf(sessions, incidents);
  const recordings = suggested(contents, 'email');

  expect(recordings.map(({ diaryNumber }) => diaryNumber)).toEqual(
    Array.from({ length: 12 }, (_, index) => 30 * index + 8),
  );
  expect(recordings.map(({ parts }) => totalLength(parts))).toEqual(Array(12).fill(30_000));
  expect(sizeOfPack(contents, suggestedChoice(contents, 'email')).bytes).toBeLessThan(18e6);
});

test('voices, written entries and missing audio are left out, and keep their diary numbers', () => {
  const [gone, kept] = [nightOf(1), nightOf(3)];
  const contents = contentsOf(
    [kept],
    [
      incidentIn(gone, MINUTE, 5000),
      writtenAt('2027-01-02T20:00:00.000+01:00', MINUTE),
      incidentIn(kept, MINUTE, 5000, { noiseType: 'voices' }),
      incidentIn(kept, 60 * MINUTE, 5000, { noiseType: 'dog' }),
    ],
  );
  expect(contents.candidates.map(({ diaryNumber }) => diaryNumber)).toEqual([3, 4]);
  expect(suggested(contents, 'email')).toMatchObject([{ diaryNumber: 4 }]);
  expect(suggested(contents, 'everything')).toMatchObject([{ diaryNumber: 4 }]);
});

test.each([
  [
    false,
    [
      [57, 1083],
      [1083, 2109],
    ],
  ],
  [
    true,
    [
      [57, 69],
      [597, 609],
      [1137, 1149],
      [1677, 1689],
      [2097, 2109],
    ],
  ],
])(
  'a disturbance goes uncut only while its audio is whole (clips only: %s)',
  (clipsOnly, seconds) => {
    const session = nightOf(1, { clipsOnly });
    const incidents = [1, 10, 19, 28, 35].map(minute => incidentIn(session, minute * MINUTE, 6000));
    const recordings = suggested(contentsOf([session], incidents), 'everything', {
      uncutIds: [incidents[0].id],
    });

    expect(recordings).toHaveLength(clipsOnly ? 1 : 2);
    expect(
      recordings.flatMap(({ parts }) =>
        parts.map(part => [part.startMs / 1000, part.endMs / 1000]),
      ),
    ).toEqual(seconds);
  },
);

test('a letter is suggested only while it counts the same incidents, unchanged', () => {
  const session = nightOf(1);
  const incidents = [1, 30].map(minute => incidentIn(session, minute * MINUTE, 5000));
  const documentsWith = (cited, createdAt = session.endedAt) =>
    suggestedChoice(
      {
        ...contentsOf([session], incidents),
        letter: { createdAt, incidentIds: cited.map(({ id }) => id) },
      },
      'email',
    ).documents;

  expect(documentsWith(incidents)).toEqual(['letter', 'report', 'csv']);
  expect(documentsWith(incidents.slice(1))).toEqual(['report', 'csv']);
  Object.assign(incidents[0], { noiseType: 'dog', updatedAt: '2027-01-02T09:00:00.000+01:00' });
  expect(documentsWith(incidents)).toEqual(['report', 'csv']);
});

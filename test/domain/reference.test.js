import { compareWithReference, parseLevel } from '../../src/domain/metering/reference';
import { script } from '../fakes/signals';

test.each([
  '62.5',
  '62,5',
  ' 62,50 ',
  '62.5dB',
  '62,5\u00a0dB(A)',
  '62.5 dba',
  '62.5 dB(C)',
  '62.5 dBZ',
  '62.5 dB SPL',
  '\u200b62.5',
  '６２．５',
])('%j is 62.5', typed => {
  expect(parseLevel(typed)).toBe(62.5);
});

test.each([
  '',
  ' ',
  'n/a',
  'NaN',
  'Infinity',
  '−62',
  '(62)',
  '62-',
  '1,234.5',
  'about 62',
  '62 dBFS',
])('%j is no level', typed => {
  expect(parseLevel(typed)).toBeNaN();
});

const readsOf = (sounds, flags) =>
  script(...sounds).map(db => ({ meteringDbFS: db - 100, ...flags }));

test('a sound that wanders a little gives the offset of its mean', () => {
  expect(
    compareWithReference(
      63,
      readsOf([
        [59, 2],
        [60, 1],
        [61, 2],
      ]),
    ),
  ).toEqual({
    rawDb: 60.1,
    offsetDb: 3,
  });
});

test.each([
  [
    'a knock',
    [
      [60, 4.75],
      [85, 0.25],
    ],
    {},
    'not steady',
  ],
  [
    'a sound that stops',
    [
      [60, 4],
      [35, 1],
    ],
    {},
    'not steady',
  ],
  [
    'a sound that swells',
    [
      [60, 3],
      [65, 2],
    ],
    {},
    'not steady',
  ],
  ['a blocked microphone', [[0, 5]], { blocked: true }, 'no sound'],
  ['an overload', [[99, 5]], { clipped: true }, 'too loud'],
])('%s sets no offset', (_, sounds, flags, words) => {
  expect(compareWithReference(15, readsOf(sounds, flags)).refusal).toMatch(words);
});

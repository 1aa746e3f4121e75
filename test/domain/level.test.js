import fc from 'fast-check';
import { displayedLevel, zoneOf } from '../../src/domain/metering/level';
import { createLevelStats } from '../../src/domain/metering/levelStats';
import { createReadCutter } from '../../src/domain/metering/reads';
import { script, sine, toneAt } from '../fakes/signals';

function levelsOf(pcm, { weighting = 'flat', correctionDb = 0 } = {}) {
  const levels = [];
  const hear = createReadCutter(weighting, correctionDb, read =>
    levels.push(displayedLevel(read.meteringDbFS, 0)),
  );
  hear(pcm.toString('base64'));
  return levels;
}

function figuresOf(levels) {
  const stats = createLevelStats();
  levels.forEach((db, read) => stats.addLevel({ startMs: read * 250, db }));
  return stats.figures();
}

test('a full-scale sine reads 97.0', () => {
  expect(levelsOf(sine({ amplitude: 32767 }))).toEqual([97]);
});

test('RMS 2500 reads 90 with a phone’s correction', () => {
  expect(levelsOf(sine({ amplitude: 2500 * Math.SQRT2 }), { correctionDb: 12.35 })).toEqual([90]);
});

test('a tone reads its own level', () => {
  fc.assert(
    fc.property(fc.integer({ min: 350, max: 960 }), tenths => {
      expect(levelsOf(toneAt(tenths / 10))).toEqual([tenths / 10]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe.each(['flat', 'A'])('%s weighting', weighting => {
  test.each([0, 184, -9000])('silence on a DC offset of %d reads 0 from the first read', dc => {
    expect(levelsOf(sine({ amplitude: 0, dc, samples: 8000 }), { weighting })).toEqual([0, 0]);
  });

  test('a DC offset does not change a tone', () => {
    expect(levelsOf(sine({ amplitude: 147, dc: 3000 }), { weighting })).toEqual([50]);
  });
});

test.each([
  [31.5, -39.4],
  [63, -26.2],
  [125, -16.1],
  [500, -3.2],
  [1000, 0],
  [4000, 1],
  [6300, -0.1],
])('dB(A) at %d Hz follows IEC 61672-1', (hertz, gainDb) => {
  const levels = levelsOf(sine({ amplitude: 32767, hertz, samples: 48_000 }), { weighting: 'A' });
  expect(Math.abs(figuresOf(levels.slice(4)).avgDb - 97 - gainDb)).toBeLessThan(0.25);
});

test('the level is clamped to 0–130', () => {
  expect([displayedLevel(-110, 0), displayedLevel(12, 20)]).toEqual([0, 130]);
});

test('zones change 5 dB under the threshold, and at it', () => {
  expect([49.9, 50, 54.9, 55].map(db => zoneOf(db, 55))).toEqual(['calm', 'near', 'near', 'over']);
});

test('the average is an energy mean', () => {
  expect(figuresOf([60, 80])).toMatchObject({ peakDb: 80, avgDb: 77 });
});

test('the background is the level exceeded 90% of the time', () => {
  expect(figuresOf(script([20, 5], [33, 15], [70, 80])).backgroundDb).toBe(33);
});

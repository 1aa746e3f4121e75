import fc from 'fast-check';
import { homeSounds, times } from '../../dev/sample/homeSounds';
import { displayedLevel } from '../../src/domain/metering/level';
import { createReadCutter } from '../../src/domain/metering/reads';
import { summaryOf } from '../../src/domain/review/summary';
import { groupSounds, splitSounds } from '../../src/domain/sounds/grouping';
import { heardIn } from '../../src/domain/sounds/heard';
import { createSoundListener } from '../../src/domain/sounds/listener';
import { createRoomLevel } from '../../src/domain/sounds/roomLevel';
import { mergeSpans } from '../../src/domain/time/spans';

function resultOf(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

const measured = new Map();

function measure(bytes) {
  if (!measured.has(bytes)) {
    createReadCutter('flat', 0, ({ pcm, flatDbFS, clipped }) => {
      const db = displayedLevel(flatDbFS, 0);
      measured.set(bytes, { pcm, db, flatDb: db, clipped });
    })(bytes.toString('base64'));
  }
  return measured.get(bytes);
}

function soundsIn(cues) {
  const notes = [];
  const listener = createSoundListener(note => notes.push(note));
  homeSounds(cues).forEach((bytes, at) => listener.push({ ...measure(bytes), startMs: at * 250 }));
  listener.finish();
  return resultOf(
    heardIn(
      notes.sort((a, b) => a.startMs - b.startMs),
      55,
    ),
  ).sounds;
}

const groupsIn = cues => resultOf(groupSounds(soundsIn(cues)));
const timesIn = groups => groups.map(sounds => mergeSpans(sounds).length);

test('the room’s level is the tenth percentile of its window', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1300), { size: 'large' }), tenths => {
      const levelWith = createRoomLevel(25);
      tenths.forEach((each, at) => {
        const window = tenths.slice(Math.max(0, at - 24), at + 1).sort((a, b) => a - b);
        expect(levelWith(each / 10)).toBe(window[Math.floor(window.length / 10)] / 10);
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a quiet room has no sounds, nor has a bark only 6 dB above it', () => {
  expect(soundsIn([60, { kind: 'bark', db: 39 }, 60])).toEqual([]);
});

test('faint bass is a steady sound, though it was playing from the start', () => {
  const [bass, ...others] = groupsIn([...times(480, 'bass'), 120]);
  expect(others).toEqual([]);
  expect(summaryOf(bass, 240_000)).toMatchObject({ steady: true, startMs: 0, heardMs: 120_000 });
});

test.each(['snore', 'bark', 'bang'])('a night of one %s after another is one group', kind => {
  const varied = [48, 58, 52, 50, 55].flatMap(db => [{ kind, db }, 4]);
  expect(timesIn(groupsIn([10, ...times(40, ...varied)]))).toEqual([200]);
});

test('kinds that take turns all night stay apart', () => {
  const cues = [10, ...times(60, 'snore', 2, 'snore', 2, 'bark', 2, 'bang', 2)];
  expect(timesIn(groupsIn(cues))).toEqual([120, 60, 60]);
});

test('five bangs among 3,000 snores get a group of their own', () => {
  const cues = [10, ...times(5, ...times(600, 'snore', 3), { kind: 'bang', db: 52 }, 3)];
  expect(timesIn(groupsIn(cues))).toEqual([3000, 5]);
});

test('a mixed group plays its loudest and its least typical sound, and splits between them', () => {
  const sounds = soundsIn([10, ...times(20, 'snore', 4), { kind: 'snore', db: 60 }, 4, 'beep', 4]);
  const starts = summaryOf(sounds, 130_000).examples.map(({ startMs }) => startMs);
  expect(starts.slice(1, 3)).toEqual([114_500, 119_750]);
  expect(timesIn(resultOf(splitSounds(sounds)))).toEqual([21, 1]);
});

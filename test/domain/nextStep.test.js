import { lettersOf } from '../../src/documents';
import { letterBeyond, nextStepOf } from '../../src/domain/case/nextStep';
import { routeOf } from '../../src/domain/case/route';
import { shiftDay } from '../../src/domain/time/timestamps';

const day = number => shiftDay('2027-01-01', number);
const letter = (role, stage, on, replyBy = on + 14) => ({
  kind: 'letter',
  contact: { role },
  stage,
  day: day(on),
  replyBy: replyBy === null ? null : day(replyBy),
});
const note = on => letter('neighbour', 'first', on, null);
const reply = (role, on) => ({ kind: 'replied', contact: { role }, day: day(on) });
const [first, reminder, formal] = ['first', 'reminder', 'formal'].map(
  stage => (on, replyBy) => letter('landlord', stage, on, replyBy),
);

const stateOf = (history, today, lastNoise = today) => ({
  history,
  letters: lettersOf({ country: 'GB', region: 'ENG' }),
  route: ['neighbour', 'landlord', 'authority'],
  today: day(today),
  lastNoiseOn: day(lastNoise),
});
const named = kind => (kind ? `${kind.role} ${kind.stage}` : 'last resort');

test.each([
  ['nothing is sent', [], 0, 0, 'begin: neighbour first'],
  ['a note is fresh', [note(0)], 3, 3, 'waiting: landlord first'],
  ['a note did not help', [note(0)], 15, 15, 'goesOn: landlord first'],
  ['a note helped', [note(0)], 15, 0, 'quiet: landlord first'],
  ['it is the last day to answer', [first(0)], 14, 14, 'waiting: landlord reminder'],
  ['that day has passed', [note(0), first(1)], 16, 0, 'overdue: landlord reminder'],
  [
    'they replied, and it goes on',
    [first(0), reply('landlord', 5)],
    15,
    6,
    'goesOn: landlord reminder',
  ],
  [
    'they replied, and it stopped',
    [first(0), reply('landlord', 5)],
    15,
    4,
    'quiet: landlord reminder',
  ],
  ['someone else replied', [first(0), reply('authority', 5)], 15, 15, 'overdue: landlord reminder'],
  [
    'only the letter before had a reply',
    [first(0), reply('landlord', 5), reminder(15)],
    30,
    30,
    'overdue: landlord formal',
  ],
  ['the formal letter is ignored', [first(0), formal(15)], 30, 30, 'overdue: last resort'],
  ['a letter went after its own date', [first(20, 14)], 21, 21, 'waiting: landlord reminder'],
  [
    'one of two is overdue',
    [first(0), letter('authority', 'first', 2, 32)],
    15,
    15,
    'overdue: landlord reminder',
  ],
  [
    'the resident gave up on one',
    [first(0), letter('authority', 'first', 20, 50)],
    21,
    21,
    'waiting: authority reminder',
  ],
  [
    'a note follows a formal letter',
    [letter('neighbour', 'formal', 0), note(20)],
    21,
    21,
    'overdue: last resort',
  ],
])('the next step when %s', (_, history, today, lastNoise, expected) => {
  const step = nextStepOf(stateOf(history, today, lastNoise));
  expect(`${step.kind}: ${named(step.letter)}`).toBe(expected);
});

test('after the landlord comes the authority, and the neighbour’s formal letter last', () => {
  const beyond = (role, ...history) => named(letterBeyond(role, stateOf(history, 0)));
  expect(beyond('landlord')).toBe('authority first');
  expect(beyond('authority')).toBe('neighbour formal');
  expect(beyond('authority', letter('neighbour', 'formal', 0))).toBe('last resort');
});

const EUROPE = ['neighbour', 'landlord', 'authority'];
const US = [...EUROPE, 'association', 'animals'];

test.each([
  [{ roles: EUROPE, noiseType: 'dog' }, 'neighbour landlord authority'],
  [{ roles: EUROPE, tenure: 'owner' }, 'neighbour authority'],
  [{ roles: EUROPE, tenure: 'owner', named: ['landlord'] }, 'neighbour landlord authority'],
  [{ roles: EUROPE, noiseType: 'construction' }, 'authority'],
  [{ roles: US, noiseType: 'dog' }, 'neighbour association animals authority'],
  [{ roles: US, tenure: 'tenant' }, 'neighbour landlord authority'],
])('the route for %j', (situation, expected) => {
  expect(routeOf({ named: [], ...situation }).join(' ')).toBe(expected);
});

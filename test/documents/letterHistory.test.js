import { nightsOfNoise } from './evidence';
import { exchange, letterOf, namesIn, sentLetter } from './letters';
import { BROKEN_TEXT } from './reading';

const sixNights = nightsOfNoise(6);
const HISTORY = [
  exchange('spoke', 'neighbour', '2026-11-29'),
  sentLetter('neighbour', 'first', '2026-12-06'),
  sentLetter('landlord', 'first', '2026-12-22', { datedOn: '2026-12-21', replyBy: '2027-01-04' }),
  exchange('called', 'authority', '2026-12-28'),
];

const after = (history, name, more) => letterOf(name, sixNights, { history, ...more });

test('a reminder cites the date on the letter, the missed reply and what came after', () => {
  expect(after(HISTORY, 'GB/ENG/landlord/reminder').text.opening).toContain(
    'I refer to my letter of 21 December 2026. I asked for a reply by 4 January 2027, and have had ' +
      'none in writing. I called Example Council on 28 December 2026. The noise problem has not ' +
      'been resolved.\n\n',
  );
});

test('a formal letter gives every step, but neither the neighbour’s name nor a note', () => {
  const { all } = after(HISTORY, 'GB/ENG/landlord/formal');
  expect(all).toContain('the handling of my report of 21 December 2026');
  expect(all).toContain(
    'I spoke to my neighbour on 29 November 2026. I wrote to my neighbour on 6 December 2026. ' +
      'I wrote to you about this on 21 December 2026. I called Example Council on 28 December 2026.',
  );
  expect(all).not.toMatch(/Noisy|private note/);
});

test('a missing reply is tied to its letter, whichever step came last', () => {
  expect(after(HISTORY, 'GB/ENG/landlord/formal').all).toContain(
    'no written reply to my letter of 21 December 2026, which asked for one by 4 January 2027.',
  );
});

test.each(['GB/ENG', 'DE/', 'PL/', 'CA/QC'])(
  'in %s, an authority learns who was written to',
  place => {
    const { all } = after(HISTORY, `${place}/authority`);
    expect(all).toContain('Example Homes');
    expect(all).not.toContain('Noisy');
  },
);

test('a neighbour is not told who else has had a complaint', () => {
  const { all } = after(HISTORY, 'GB/ENG/neighbour/formal');
  expect(all).toContain('We spoke on 29 November 2026. I wrote to you about this on 6 December');
  expect(all).not.toMatch(/Example (Homes|Council)/);
});

test.each(['reminder', 'formal'])(
  'a new recipient has had no letter, and sent no reply: %s',
  stage => {
    const history = [...HISTORY, exchange('replied', 'landlord', '2026-12-30')];
    const { all } = after(history, `GB/ENG/landlord/${stage}`, {
      recipient: { name: 'New Owners' },
    });
    expect(all).toContain('I wrote to Example Homes on 21 December 2026.');
    expect(all).toContain('I had a reply from Example Homes on 30 December 2026.');
  },
);

test('a reply is acknowledged only if it came from them, after the last letter', () => {
  const saysUnanswered = (...events) =>
    ['reminder', 'formal'].map(stage =>
      /none in writing|no written reply/.test(
        after([...HISTORY, ...events], `GB/ENG/landlord/${stage}`).all,
      ),
    );
  const reply = exchange('replied', 'landlord', '2026-12-30');
  expect(saysUnanswered(reply)).toEqual([false, false]);
  expect(saysUnanswered(exchange('replied', 'authority', '2026-12-30'))).toEqual([true, true]);
  expect(saysUnanswered(reply, sentLetter('landlord', 'reminder', '2027-01-02'))).toEqual([
    true,
    true,
  ]);
});

test('a reply that is not yet due is not called late', () => {
  const { all } = after([sentLetter('landlord', 'first', '2026-12-24')], 'GB//landlord/reminder');
  expect(all).not.toContain('I asked for a reply');
});

test.each([
  ['2026-12-21', /All of this came after my last letter/],
  ['2027-01-03', /That includes \d nights since my last letter/],
])('tells of the noise since a letter of %s', (day, words) =>
  expect(after([sentLetter('landlord', 'first', day)], 'GB//landlord/reminder').all).toMatch(words),
);

test('with no noise since the last letter, it claims none and warns the resident', () => {
  const { all, advice } = after(
    [sentLetter('landlord', 'first', '2027-01-07')],
    'GB//landlord/reminder',
  );
  expect(all).not.toMatch(/(since|after) my last letter/);
  expect(advice).toContain('no noise from after your last letter');
});

test('many steps of one kind are counted, not listed', () => {
  const calls = [10, 11, 12, 19].map(day => exchange('called', 'authority', `2026-12-${day}`));
  expect(after(calls, 'US/TX/municipal').all).toContain(
    'I called you on 4 days between December 10, 2026 and December 19, 2026.',
  );
});

describe.each(['GB/ENG', 'US/TX', 'AU/NSW', 'CA/ON', 'CA/QC', 'DE/', 'PL/'])('in %s', place => {
  test('a later letter with no history cites nothing, and the resident is told', () => {
    for (const name of namesIn(place).filter(each => !each.endsWith('first'))) {
      const { all, advice } = after([], name);
      expect(all).not.toMatch(
        /2026|my (last )?letter|mein(em)? .*Schreiben|mojego pisma|ma lettre/,
      );
      expect(advice).toContain('No earlier letter');
    }
  });

  test('every kind of step with every party has its words', () => {
    const history = ['neighbour', 'landlord', 'association', 'authority', 'animals'].flatMap(
      role => [
        sentLetter(role, 'first', '2026-12-01'),
        ...['spoke', 'called', 'visited', 'replied'].map(kind =>
          exchange(kind, role, '2026-12-02'),
        ),
      ],
    );
    const { all } = after(history, `${place}/landlord`, { profile: { tenure: 'owner' } });
    expect(all.match(/2026/g)).toHaveLength(25);
    expect(all).not.toMatch(BROKEN_TEXT);
  });
});

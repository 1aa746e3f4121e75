import { roleOf } from '../../src/documents';
import { COUNTRY_CODES } from '../../src/domain/profile/countries';
import { MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { evidenceOf, nightsOfNoise } from './evidence';
import { choiceOf, exchange, letterOf, namesIn, sentLetter } from './letters';
import { bareProfile } from './profiles';
import { BROKEN_TEXT, pagesOf, rowsOf, textOf } from './reading';

const AWKWARD = 'Apt #4 <b> & $& {today} [{unit}] {incidentTable} "Größe" Łódź';
const NAMES = namesIn('GB/NIR', 'DE/', 'PL/', 'US/TX', 'AU/NSW', 'CA/BC', 'CA/QC');
const NOTES = NAMES.filter(name => name.endsWith('neighbour/first'));

const night = sessionAt('2027-01-06T23:30:00.000+10:30', MINUTE_MS);
const oneIncident = evidenceOf([night], [incidentIn(night, 0, 4000)]);
const pagesIn = (letter, edits) => pagesOf(letter.build(edits).job.html);

describe('every kind of letter is whole, and signed on page one', () => {
  const diary = nightsOfNoise(30, {
    vary: () => ({ effects: ['wokeMe', 'couldNotSleep', 'wokeChild'], witness: 'Sam' }),
  });
  diary.sessions.forEach(session => (session.audioBytes = 9000));
  const profile = {
    fullName: 'Robin Example',
    phone: '0113 496 0000',
    email: 'robin.example@example.com',
    tenure: 'tenant',
    noiseSince: '2026-10-01',
    householdEffect: 'My daughter is tired at school',
  };
  const historyWith = role => [
    exchange('spoke', 'neighbour', '2026-11-01'),
    sentLetter('neighbour', 'first', '2026-11-08'),
    sentLetter(role, 'first', '2026-11-30'),
    exchange('called', 'authority', '2026-12-12'),
    sentLetter(role, 'reminder', '2027-01-02', { replyBy: '2027-01-05' }),
  ];

  test.each(NAMES)('%s', name => {
    const history = historyWith(roleOf(choiceOf(name).addressee));
    const letters = [
      letterOf(name, diary, { profile, history, recipient: { reference: 'AB-1234' } }),
      letterOf(name, oneIncident, {
        profile: {
          ...bareProfile(choiceOf(name).country),
          fullName: profile.fullName,
          prefersEnglish: true,
        },
        recipient: { address: '' },
      }),
    ];
    for (const [first, ...rest] of letters.map(letter => pagesIn(letter))) {
      expect(first).not.toMatch(BROKEN_TEXT);
      expect(first).toMatch(/\nRobin Example\n(.*\n)?.*: 0[.,]0 dB\.\n/);
      expect(rest.length > 0).toBe(!NOTES.includes(name));
    }
  });
});

describe('the friendly note', () => {
  test.each(NOTES)('%s needs no incidents, and has no law, level or enclosure', name => {
    for (const evidence of [evidenceOf([night], []), nightsOfNoise(9)]) {
      const note = letterOf(name, evidence);
      expect(note.all).not.toMatch(/dB|§|\bart\.|\bAct\b|diary|protokoll|dziennik|journal/i);
      expect(note.all).not.toMatch(BROKEN_TEXT);
      expect(note.replyBy).toBeNull();
      expect(pagesIn(note)).toEqual([expect.stringMatching(/certif|zertif|certyf/)]);
    }
  });

  test('does not call its only noise an example', () => {
    expect(letterOf('GB//neighbour', oneIncident).all).not.toContain('For example');
    expect(letterOf('GB//neighbour', nightsOfNoise(9)).all).toContain('For example');
  });

  test('gives examples, and the hours only when they are the same each night', () => {
    expect(letterOf('GB//neighbour', oneIncident).all).toMatch(
      /heard it at 23:30 on 6 January 2027.*especially between 22:00 and 06:00\?/s,
    );
    const quietHours = oneIncident.quietHours.slice(0, 5);
    expect(letterOf('GB//neighbour', { ...oneIncident, quietHours }).all).toContain('it down? It');
  });
});

test.each(COUNTRY_CODES)('%s prints every field and edit as typed', country => {
  const typed = (...names) => Object.fromEntries(names.map(name => [name, `${name} ${AWKWARD}`]));
  const profile = typed('fullName', 'address', 'unit', 'sourceDescription', 'householdEffect');
  const recipient = typed('name', 'reference');
  const letter = letterOf(`${country}//landlord`, oneIncident, { profile, recipient });
  const edits = typed(...Object.keys(letter.text));

  for (const [{ job }, fields] of [
    [letter.build(), { ...profile, ...recipient }],
    [letter.build(edits), edits],
  ]) {
    Object.values(fields).forEach(text => expect(textOf(job.html)).toContain(text));
    expect(job.html).not.toContain('<b>');
  }
});

describe('text typed at the ends of a letter', () => {
  const letter = letterOf('GB/ENG/landlord', oneIncident);

  test.each([
    [{ signOff: 'Kind regards,\nAlex Example ' }, 'Kind regards,\nAlex Example\nEnc.'],
    [{ postscript: 'Ring first.' }, 'Alex Example\nP.S. Ring first.\nEnc.'],
    [{ postscript: 'PS: Ring first.' }, 'Alex Example\nPS: Ring first.\nEnc.'],
    [{ postscript: 'Psalms, mostly.' }, 'P.S. Psalms, mostly.'],
    [{ salutation: 'Hello', subject: 'Noise', opening: 'Dear me,\nno.' }, 'Hello\nNoise\nDear me,'],
  ])('%j prints in its place', (edits, printed) =>
    expect(pagesIn(letter, edits)[0]).toContain(printed),
  );
});

test.each(['GB/ENG/landlord', 'PL//authority', 'CA/QC/landlord/formal', 'US/TX/neighbour'])(
  'the parts that a screen gets for %s are the printed page',
  name => {
    const letter = letterOf(name, oneIncident, { recipient: { reference: 'AB-1' } });
    const shown = letter.page.map(part => part.text ?? letter.text[part.kind]).join('\n');
    expect(pagesIn(letter)[0]).toContain(shown.replace(/\n+/g, '\n'));
  },
);

test('the diary, disclaimer and offsets outlive an emptied text', () => {
  const evidence = nightsOfNoise(3);
  evidence.sessions[1].calibrationOffsetDb = -2.5;
  evidence.sessions[5].calibrationOffsetDb = 9;
  const letter = letterOf('GB//landlord', evidence);
  const [first, enclosure] = pagesIn(letter, { subject: '', opening: '', closing: '' });
  expect(first).toMatch(/for reference only.*Calibration offsets used: 0.0 dB and −2.5 dB\./);
  expect(enclosure).toContain('Noise diary');
});

test('the enclosure of a long diary holds every entry that the letter quotes', () => {
  const evidence = nightsOfNoise(400, { nights: 100, vary: () => ({ noiseType: 'construction' }) });
  const letter = letterOf('AU/NSW/authority', evidence);
  const quoted = Array.from(letter.all.matchAll(/no\. (\d+)/g), ([, number]) => number);
  const listed = rowsOf(letter.build().job.html).map(([number]) => number);
  expect(new Set(quoted).size).toBe(3);
  expect(listed.length).toBeLessThan(400);
  expect(listed).toEqual(expect.arrayContaining(quoted));
});

test.each(['GB/ENG', 'DE/', 'PL/', 'CA/QC'])(
  'in %s, written entries alone claim no measurement and no recording',
  place => {
    const entries = ['04', '05'].map(day =>
      writtenAt(`2027-01-${day}T23:00:00.000+00:00`, 600_000),
    );
    const letter = letterOf(
      `${place}/authority`,
      evidenceOf([{ ...night, audioBytes: 9000 }], entries),
    );
    expect(letter.all).not.toMatch(/recording|aufnahme|nagrani|enregistrement/i);
    expect(pagesIn(letter).join('\n')).not.toMatch(/\d dB/);
    expect(pagesIn(letter).join('\n')).not.toMatch(BROKEN_TEXT);
  },
);

test.each([
  ['DE/', 595, 'Ihr Zeichen: AB-1 · 07.01.2027', '23:30 Uhr', '70,0 dB'],
  ['PL/', 595, 'Sampleton, 7 stycznia 2027 r.\nZnak sprawy: AB-1', 'godz. 23:30', '70,0 dB'],
  ['GB/', 595, '7 January 2027\nYour reference: AB-1', 'at 23:30', 'Madam,\nNoise affecting'],
  ['AU/', 595, '7 January 2027', '11:30 pm', 'Unit 3, 8 Sample Parade'],
  ['US/TX', 612, 'January 7, 2027', '11:30 p.m.', 'TX 78701\nDear Example Homes:'],
  ['CA/ON', 612, 'January 7, 2027', '11:30 p.m.', '250 Sample Avenue, Unit 1204\nToronto'],
  ['CA/QC', 612, 'Sampleton, le 7 janvier 2027', '23 h 30', '70,0 dB', 'Madame, Monsieur,'],
])('%s follows its own conventions', (place, widthPt, ...phrases) => {
  const people = { profile: { town: 'Sampleton' }, recipient: { reference: 'AB-1' } };
  const { job } = letterOf(`${place}/landlord`, oneIncident, people).build();
  expect(job.widthPt).toBe(widthPt);
  phrases.forEach(phrase => expect(textOf(job.html)).toContain(phrase));
});

test('a dateline takes no town from the address', () => {
  const profile = { address: 'c/o Nowak\n90-001 ul. Długa 5\nŁódź' };
  const [page] = pagesIn(letterOf('PL//landlord', oneIncident, { profile }));
  expect(page).toMatch(/^7 stycznia 2027 r\.\n/);
});

test('the subject gives the whole address, whatever its first line holds', () => {
  const profile = { address: 'Flat 4,\n\n12 Sample Road, \r\nLeeds', unit: '' };
  expect(letterOf('GB//landlord', oneIncident, { profile }).text.subject).toBe(
    'Noise affecting Flat 4, 12 Sample Road, Leeds',
  );
});

test('a typed article or full stop is not doubled', () => {
  const recipient = { name: 'The Elm Company' };
  const { text } = letterOf('US/TX/landlord', oneIncident, { recipient });
  expect(text.salutation).toBe('Dear Elm Company:');
  const profile = { address: '14 Elm St.', unit: '' };
  expect(letterOf('US/TX/neighbour', oneIncident, { profile }).all).toContain('14 Elm St. You');
});

test('the file name says what the letter is, and holds no typed text', () => {
  const names = ['US/TX/HOA', 'US/TX/animals/reminder'];
  expect(names.map(name => letterOf(name, oneIncident).build().fileName)).toEqual([
    'noise-letter-US-hoa-2027-01-01-to-2027-01-07.pdf',
    'noise-letter-US-animals-reminder-2027-01-01-to-2027-01-07.pdf',
  ]);
});

import { buildReport } from '../../src/documents';
import { COUNTRY_CODES } from '../../src/domain/profile/countries';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { DISPUTES, HISTORY, recordingOf, RESIDENTS } from './disputes';
import { evidenceOf, nightsOfNoise } from './evidence';
import { hum, night, party, partyNight, steps } from './partyNight';
import { BROKEN_TEXT, diaryOf, pagesOf, tableWith, textOf } from './reading';

const htmlOf = evidence => buildReport(evidence).job.html;
const wordsOf = evidence => textOf(htmlOf(evidence));
const expectAll = (text, parts) => parts.forEach(part => expect(text).toContain(part));

describe('page one', () => {
  test('says who and what, the case in sentences, and three figures', () => {
    const recipient = { role: 'landlord', name: 'Harrowgill', address: '', reference: 'HL-2291' };
    const evidence = partyNight({ profile: RESIDENTS.en, recipient, incidentsInRange: 5 });
    expectAll(pagesOf(htmlOf(evidence))[0], [
      '7 January 2027 · for Harrowgill · your reference HL-2291',
      'From\nAlex Example, tenant\nFlat 3B, 12 Sample Road, Leeds, LS1 4AB\n07700 900123 · resident@example.org',
      'Reported source\nFlat 4B, directly above\nSince November 2026',
      'I was disturbed on 1 of 6 nights, mostly by music and footsteps. Most of it came between 22:00 and 01:00. It kept me from sleeping on one night. It was also heard by Sam on one night. For 5 other nights this report has no measurements. Recordings are available on request.',
      'Disturbances\n3\n3 recorded\nfrom 3 of the period’s 5 incidents',
      'Time, pauses included\n4 h 10 min\n4 h 00 min in quiet hours',
      'Highest level\n81.2 dB\n47.7 dB above a background of 33.5 dB',
      'Night by night',
      'Sound level in dB, Tue 5 Jan – Wed 6 Jan 2027',
      'for reference only and are not certified acoustic data. Calibration offset used: 0.0 dB.',
    ]);
  });

  test('names no kind when most of the noise is unnamed, and offers no audio that is gone', () => {
    const evidence = evidenceOf(
      [{ ...night, audioBytes: 0 }],
      [{ ...party, noiseType: null }, steps],
    );
    expect(wordsOf(evidence)).toContain('I was disturbed on 1 of 6 nights. ');
    expect(wordsOf(evidence)).not.toContain('on request');
  });

  test('offers only the clips that reach their noise', () => {
    const cutOff = { ...hum, clipEndMs: hum.startMs };
    const html = htmlOf(evidenceOf([night], [steps, cutOff]));
    expect(diaryOf(html).map(row => row.includes('on request'))).toEqual([true, false]);
    expect(textOf(html)).toContain('A recording is available on request.');
    expect(wordsOf(evidenceOf([night], [cutOff]))).not.toContain('on request');
  });

  test('tells nights that were not monitored from calm ones, unless nothing was measured', () => {
    expect(wordsOf(evidenceOf([night], [steps]))).toContain(
      'For 5 other nights this report has no measurements.',
    );
    expect(wordsOf(DISPUTES['written entries alone'](RESIDENTS.en))).not.toContain('other nights');
  });

  test('does not put the daytime’s kinds of noise into the nights', () =>
    expect(wordsOf(DISPUTES['written entries alone'](RESIDENTS.en))).toContain(
      'on 3 of 6 nights and once in the daytime by music, banging and voices.',
    ));

  test('breaks a long address before its last line', () => {
    const address = '4615, rue des Tisserandes, app. 302\nMontréal (Québec)  H2J 0Z9';
    const profile = { ...RESIDENTS.fr, address, unit: '' };
    expect(wordsOf(partyNight({ profile }))).toContain(address);
  });

  test('makes no comparison without a background', () =>
    expect(wordsOf(evidenceOf([{ ...night, backgroundDb: null }], [party]))).not.toContain(
      'background',
    ));

  test('marks an overloaded peak "at least", as the diary and the log do', () =>
    expectAll(wordsOf(evidenceOf([night], [{ ...steps, peakDb: 112, clipped: true }])), [
      'Highest level\nat least 112.0 dB',
      'Peak of at least 112.0 dB',
      '≥ 112.0\n≥ 62.5',
      'overloaded the microphone',
    ]));
});

describe('a range', () => {
  const session = sessionAt('2027-01-05T21:00:00.000+00:00', 11 * HOUR_MS);
  const allNight = incidentIn(session, MINUTE_MS, 10 * HOUR_MS);

  test.each([
    ['2027-01-05', '2 h 59 min', 'until', '3 h 00 min'],
    ['2027-01-06', '7 h 01 min', 'from', '8 h 00 min'],
  ])('of %s counts only the noise and the monitoring inside it', (day, total, side, monitored) => {
    const { fileName, job } = buildReport(
      evidenceOf([session], [allNight], { range: { from: day, to: day } }),
    );
    expectAll(textOf(job.html), [
      `Time, pauses included\n${total}`,
      `21:01 – 07:01\ncounted ${side} midnight`,
      `Monitored\n${monitored} in one session`,
    ]);
    expect(fileName).toBe(`noise-report-${day}.pdf`);
  });

  test('leaves out sessions with no time in it, and their offsets', () => {
    const unused = { calibrationOffsetDb: 9 };
    const endsAtMidnight = sessionAt('2026-12-31T23:00:00.000-06:00', HOUR_MS, unused);
    const empty = sessionAt('2027-01-03T12:00:00.000-06:00', 0, unused);
    const text = wordsOf(evidenceOf([endsAtMidnight, empty, night], [party]));
    expect(text).toContain('9 h 00 min in one session');
    expect(text).not.toContain('+9.0');
  });
});

test('the history says what was sent and how, and when no reply is noted', () => {
  const rowsFor = history => tableWith('Step', htmlOf(partyNight({ history }))).rows;
  expect(rowsFor(HISTORY)).toEqual([
    '29 Nov 2026|Conversation|Neighbour|“Said they would keep it down”',
    '1 Dec 2026|Friendly note|Neighbour|Delivered by hand',
    '21 Dec 2026|Letter|Harrowgill Lettings\nReference HL-2291|Sent by email; dated 20 Dec 2026; reply asked for by 4 Jan 2027; no reply noted so far',
  ]);
  const reply = { kind: 'replied', day: '2027-01-05', contact: HISTORY[2].contact, note: '' };
  expect(rowsFor([...HISTORY, reply]).join()).not.toContain('no reply');
  expect(rowsFor([{ ...HISTORY[2], replyBy: '2027-01-07' }]).join()).not.toContain('no reply');
});

test('each recording is tied to its entry, with its span, gain, cuts and checksum', () => {
  const evidence = partyNight();
  const recording = { ...recordingOf(evidence.disturbances[1], 2), pausesCut: true };
  const html = htmlOf({ ...evidence, recordings: [recording] });
  expect(tableWith('Gain', html).rows).toEqual([
    `2|${recording.fileName}|6 Jan 2027, 02:50:00 – 02:50:48|30 s|+38.0 dB|cut out||SHA-256 ${recording.sha256}`,
  ]);
  expect(diaryOf(html).map(row => row.split('\n').at(-1))).toEqual([
    'Recorded; on request',
    'Recording 2',
    'Recorded; on request',
  ]);
  expectAll(textOf(html), [
    'One recording accompanies',
    'shows only that a file is unchanged since',
  ]);
});

test('written entries alone claim no measurement, though the phone monitored a calm night', () => {
  const text = wordsOf({ ...DISPUTES['written entries alone'](RESIDENTS.en), sessions: [night] });
  expectAll(text, [
    '4 written down',
    'Longest disturbance\n2 h 30 min',
    'Nothing was measured',
    'for reference only',
  ]);
  expect(text).not.toMatch(
    /dB|Readings|monitored|microphone|threshold|Recorded|Recordings|Incident log/i,
  );
});

test('a session that still records is marked, though its newest incident lies past its stored end', () => {
  const running = { ...night, endedAt: null, durationMs: 130 * MINUTE_MS - 500 };
  const range = { from: '2027-01-06', to: '2027-01-06' };
  const html = htmlOf(evidenceOf([running], [incidentIn(night, 130 * MINUTE_MS, 2000)], { range }));
  expectAll(textOf(html), ['Time, pauses included\n2 s', 'still recording']);
  expect(html).not.toMatch(/NaN|Infinity/);
});

test('an entry marked in a session of no length still draws', () => {
  const empty = sessionAt(night.startedAt, 0);
  const mark = incidentIn(empty, 0, 0, { origin: 'markedByHand', bursts: 0 });
  expect(htmlOf(evidenceOf([empty], [mark]))).not.toMatch(/NaN|Infinity/);
});

test.each(COUNTRY_CODES)('%s is whole with an empty profile', country => {
  const text = wordsOf(nightsOfNoise(60, { nights: 20, profile: emptyProfile(country) }));
  expect(text).not.toMatch(BROKEN_TEXT);
  expectAll(text, ['Example Phone 8', 'Earwitness 1.0.0']);
});

describe.each(Object.keys(RESIDENTS))('in the language %s', language => {
  test.each(Object.keys(DISPUTES))('the report of %s is whole', name => {
    const html = htmlOf(DISPUTES[name](RESIDENTS[language]));
    expect(html).toContain(`<html lang="${language}">`);
    expect(html).not.toMatch(/NaN|Infinity|="-\d/);
    expect(textOf(html)).not.toMatch(BROKEN_TEXT);
  });
});

test('Québec has French dates and times, and English on request', () => {
  expectAll(wordsOf(partyNight({ profile: RESIDENTS.fr })), [
    '1er janvier 2027 – 7 janvier 2027',
    'entre 22 h et 1 h.',
    '81,2 dB',
    '7 janvier 2027, 9 h 30',
  ]);
  expect(wordsOf(partyNight({ profile: { ...RESIDENTS.fr, prefersEnglish: true } }))).toContain(
    'between 10:00 p.m. and 1:00 a.m. It',
  );
});

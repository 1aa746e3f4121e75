import { buildReport } from '../../src/documents';
import { buildingHoursOf, windowsOutside } from '../../src/domain/hours/buildingHours';
import { windowsOf } from '../../src/domain/hours/quietRules';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import { HOUR_MS } from '../../src/domain/time/timestamps';
import { incidentIn, writtenAt } from '../records';
import { evidenceOf, nightsOfNoise } from './evidence';
import { hum, night, party, partyNight, steps } from './partyNight';
import { pagesOf, tableWith, textOf } from './reading';

const htmlOf = evidence => buildReport(evidence).job.html;
const wordsOf = evidence => textOf(htmlOf(evidence));
const expectAll = (text, parts) => parts.forEach(part => expect(text).toContain(part));

describe('the method', () => {
  test('says how incidents were found and named, what was left out, and what a peak is', () => {
    const thud = incidentIn(night, 7 * HOUR_MS, 250, {
      origin: 'foundInReview',
      noiseType: 'banging',
      namedBy: 'review',
    });
    const text = wordsOf(
      evidenceOf([night], [party, steps, hum, thud], { setAsideCount: 7, incidentsInRange: 6 }),
    );
    expectAll(text, [
      'logged at the threshold: 2.',
      'found in review: 1.',
      'entered manually: 1.',
      'directly by the resident: 2.',
      'not one by one: 1.',
      'Not named: 1.',
      'own sounds: 7.',
      'not chosen for this report: 2.',
      'a quarter-second mean',
      'the next 1.5 s',
      'any session with a different weighting',
      'Banging for < 1 s',
    ]);
    expect(text).not.toMatch(/\b0 s/);
  });

  test('keeps written entries out of the time that was recorded', () => {
    const written = writtenAt('2027-01-03T22:00:00.000-06:00', 2 * HOUR_MS);
    expect(wordsOf(evidenceOf([night], [written, steps]))).toContain(
      'recorded incidents last 48 s.',
    );
  });

  test('warns against comparing flat levels with limits in dB(A)', () => {
    const warning = 'cannot be compared with A-weighted limits';
    expect(wordsOf(partyNight())).toContain(warning);
    expect(wordsOf(evidenceOf([{ ...night, weighting: 'A' }], [party]))).not.toContain(warning);
  });

  test('does not count time with a blocked microphone as monitored', () => {
    const blocked = { ...night, silences: [{ startMs: 6.5 * HOUR_MS, endMs: 8.5 * HOUR_MS }] };
    expect(wordsOf(evidenceOf([blocked], [party]))).toContain('Monitored\n7 h 00 min');
  });

  test('gives each run of settings a row, with how its offset was set', () => {
    const evidence = nightsOfNoise(6);
    Object.assign(evidence.sessions[2], {
      thresholdDb: 50,
      calibrationOffsetDb: 5,
      offsetSource: 'hand',
    });
    const html = htmlOf(evidence);
    expect(tableWith('Sessions', html).rows).toEqual([
      '1 Jan 2027 21:30:00 –\n3 Jan 2027 06:30:00|2|55.0 dB|2 s|Flat|+12.35 dB|0.0 dB\nnot calibrated',
      '3 Jan 2027 21:30:00 –\n4 Jan 2027 06:30:00|1|50.0 dB|2 s|Flat|+12.35 dB|+5.0 dB\nset by hand',
      '4 Jan 2027 21:30:00 –\n7 Jan 2027 06:30:00|3|55.0 dB|2 s|Flat|+12.35 dB|0.0 dB\nnot calibrated',
    ]);
    expect(pagesOf(html)[0]).toContain('Calibration offsets used: 0.0 dB and +5.0 dB.');
  });

  test('gives quiet hours as people say them', () => {
    const quietHours = windowsOf([
      { kind: 'nights', weekdays: [1, 2, 3, 4], start: '22:00', end: '06:00' },
      { kind: 'nights', weekdays: [5, 6], start: '00:00', end: '08:00' },
      { kind: 'days', weekdays: [6], start: '13:00', end: '15:00' },
      { kind: 'allDay', weekdays: [0] },
    ]);
    expect(wordsOf(partyNight({ quietHours }))).toContain(
      '22:00 to 06:00 on Mon–Thu nights; midnight to 08:00 on Fri and Sat nights; 13:00 to 15:00 on Sat; all day on Sun.',
    );
    expect(wordsOf(partyNight({ quietHours: [] }))).toContain('statement of the law: none.');
  });

  test('gives Sydney’s building hours as such', () => {
    const profile = { ...emptyProfile('AU'), region: 'NSW' };
    expect(
      wordsOf(partyNight({ profile, quietHours: windowsOutside(buildingHoursOf(profile)) })),
    ).toContain(
      'outside the usual building hours (7:00 am to 6:00 pm on Mon–Fri; 8:00 am to 1:00 pm on Sat).',
    );
  });
});

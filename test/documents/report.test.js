import { buildCsv, buildReport, reportBucketMs } from '../../src/documents';
import { COUNTRY_CODES, letterChoiceOf } from '../../src/domain/profile/countries';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt } from '../records';
import { evidenceOf, letterFor, nightsOfNoise } from './evidence';
import { BROKEN_TEXT, incidentRowsOf, pagesOf, rowsOf, textOf } from './reading';

const htmlOf = evidence => buildReport(evidence).job.html;
const drawingsOf = evidence => htmlOf(evidence).match(/<svg.*?<\/svg>/gs);
const gridOf = evidence => textOf(drawingsOf(evidence)[1]).replaceAll('\n', '|');
const tracePointsOf = graph =>
  [...graph.matchAll(/<path d="M([^"]*)" fill="none"/g)].flatMap(([, path]) =>
    path.split('L').map(point => point.split(' ').map(Number)),
  );

const night = sessionAt('2027-01-05T21:50:00.000-06:00', 9 * HOUR_MS);
const party = incidentIn(night, 0, 250 * MINUTE_MS, { peakDb: 81.2, lat: 30.2672, lon: -97.7431 });
const steps = incidentIn(night, 5 * HOUR_MS + 750, 47_500, {
  noiseType: 'footsteps',
  bursts: 14,
  loudMs: 11_000,
});
const hum = incidentIn(night, 6 * HOUR_MS, 10_000, {
  peakDb: 48,
  avgDb: 46,
  bursts: 0,
  loudMs: 0,
  origin: 'markedByHand',
});
const oneNight = overrides => evidenceOf([night], [party, steps, hum], overrides);

test('page one gives the parties and the headline figures', () => {
  const [page] = pagesOf(htmlOf(oneNight({ incidentsInRange: 5 })));
  [
    'Address\nFlat 3B, 12 Sample Road, Leeds, LS1 4AB\nReported source\nFlat 4B, directly above',
    'Incidents\n3\n3 of 5 incidents in this period\n1 marked by hand',
    'Days affected\n2\nin a period of 7 days',
    'Loudest peak\n81.2 dB\n+47.7 dB over a background of 33.5 dB',
    'Total time\n4 h 10 min',
    'Time in quiet hours\n4 h 00 min\n2 incidents began in quiet hours',
    'Hours monitored\n9 h 00 min',
    'for reference only',
    'Page 1 of 2',
  ].forEach(text => expect(page).toContain(text));
});

test('time with a blocked microphone is not counted as monitored', () => {
  const blocked = { ...night, silences: [{ startMs: 6.5 * HOUR_MS, endMs: 8.5 * HOUR_MS }] };
  expect(textOf(htmlOf(evidenceOf([blocked], [party])))).toContain('Hours monitored\n7 h 00 min');
});

test('the table shows bursts, hand-marked entries and time in quiet hours', () => {
  expect(incidentRowsOf(htmlOf(oneNight())).map(cells => cells.join('|'))).toEqual([
    '1|5 Jan 2027|21:50:00|02:00:00|4 h 10 min|81.2|62.5|4 h 00 min\nbegan earlier|Other|30.26720, -97.74310',
    '2|6 Jan 2027|02:50:00|02:50:48|48 s\n14 bursts, loud for 11 s|70.0|62.5|48 s|Footsteps|–',
    '3|6 Jan 2027|03:50:00|03:50:10|10 s\nmarked by hand|48.0|46.0|10 s|Other|–',
  ]);
});

test('report, letter and CSV agree, though made in another time zone', () => {
  const evidence = oneNight({ madeAt: '2027-01-07T09:00:00.000+11:00' });
  const letterRow = incidentRowsOf(
    letterFor(evidence, letterChoiceOf(evidence.profile)).job.html,
  )[1];
  expect(incidentRowsOf(htmlOf(evidence))[1].slice(0, -1)).toEqual(letterRow);
  expect(letterRow.slice(2, 4)).toEqual(['02:50:00', '02:50:48']);
  expect(buildCsv(evidence).text).toContain(
    '02:50:00-06:00,2027-01-06T02:50:48-06:00,48,70.0,62.5',
  );
});

test('a note stays text', () => {
  const note = '=1+1, "loud"\n<script>alert(1)</script> 😡 $& {note}';
  const html = htmlOf(evidenceOf([night], [{ ...steps, note }]));
  expect(incidentRowsOf(html)[0].at(-1)).toBe(`Note: ${note}`);
  expect(html).not.toContain('<script');
  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
});

test.each(COUNTRY_CODES)('%s is whole with an empty profile', country => {
  const text = textOf(htmlOf(nightsOfNoise(60, { nights: 20, profile: emptyProfile(country) })));
  expect(text).not.toMatch(BROKEN_TEXT);
  expect(text).toContain('Example Phone 8');
  expect(text).toContain('Earwitness 1.0.0');
});

test('each threshold and offset is printed with the sessions that used it', () => {
  const evidence = nightsOfNoise(6);
  evidence.sessions
    .slice(4)
    .forEach(session => Object.assign(session, { thresholdDb: 50, calibrationOffsetDb: 5 }));
  const html = htmlOf(evidence);
  expect(
    rowsOf(html)
      .slice(-2)
      .map(cells => cells.join('|')),
  ).toEqual([
    '1 Jan 2027 21:30:00\n5 Jan 2027 06:30:00|4|55.0 dB|2 s|Flat|+12.35 dB|0.0 dB',
    '5 Jan 2027 21:30:00\n7 Jan 2027 06:30:00|2|50.0 dB|2 s|Flat|+12.35 dB|+5.0 dB',
  ]);
  expect(pagesOf(html)[0]).toContain('Calibration offsets used: 0.0 dB and +5.0 dB.');
});

test('an offset that returns gets a row of its own each time', () => {
  const evidence = nightsOfNoise(6);
  evidence.sessions[2].calibrationOffsetDb = 5;
  const rows = rowsOf(htmlOf(evidence)).slice(-3);
  expect(rows.map(cells => `${cells[1]}: ${cells.at(-1)}`)).toEqual([
    '2: 0.0 dB',
    '1: +5.0 dB',
    '3: 0.0 dB',
  ]);
});

test('quiet hours are printed day by day where they differ', () => {
  const quietHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    start: weekday === 5 ? '23:30' : '22:00',
    end: '06:00',
  }));
  expect(textOf(htmlOf(oneNight({ quietHours })))).toContain(
    '22:00 to 06:00 (Mon–Thu), 23:30 to 06:00 (Fri), none (Sat–Sun).',
  );
  expect(textOf(htmlOf(oneNight({ quietHours: [] })))).toContain('no quiet hours set');
});

describe('hours monitored', () => {
  test.each([
    ['2027-01-05', party, '2 h 10 min'],
    ['2027-01-06', steps, '6 h 50 min'],
  ])('on %s count only the part inside the range', (day, incident, hours) => {
    const { fileName, job } = buildReport(
      evidenceOf([night], [incident], { range: { from: day, to: day } }),
    );
    expect(textOf(job.html)).toContain(`Hours monitored\n${hours}`);
    expect(fileName).toBe(`noise-report-${day}.pdf`);
  });

  test('reach to the latest level of a session that still records', () => {
    expect(textOf(htmlOf(evidenceOf([{ ...night, endedAt: null }], [steps])))).toContain(
      'Hours monitored\n9 h 00 min',
    );
  });

  test('can be less than the total time, and page one says why', () => {
    const range = { from: '2027-01-05', to: '2027-01-05' };
    expect(textOf(htmlOf(evidenceOf([night], [party], { range })))).toContain(
      'Total time\n4 h 10 min\nincludes 2 h 00 min after the period ended',
    );
    expect(textOf(htmlOf(oneNight()))).not.toContain('after the period');
  });

  test('leave out sessions with no time in the range, and their offsets', () => {
    const unused = { calibrationOffsetDb: 9 };
    const endsAtMidnight = sessionAt('2026-12-31T23:00:00.000-06:00', HOUR_MS, unused);
    const empty = sessionAt('2027-01-03T12:00:00.000-06:00', 0, unused);
    const text = textOf(htmlOf(evidenceOf([endsAtMidnight, empty, night], [party])));
    expect(text).toContain('9 h 00 min\nin 1 session\n');
    expect(text).not.toContain('+9.0');
  });
});

test('a session that still records is marked, and its newest incident has a day in the totals', () => {
  const running = { ...night, endedAt: null, durationMs: 130 * MINUTE_MS - 500 };
  const justAfterMidnight = incidentIn(night, 130 * MINUTE_MS, 2000);
  const range = { from: '2026-12-01', to: '2027-01-07' };
  const rows = rowsOf(
    htmlOf({ ...evidenceOf([night], [justAfterMidnight], { range }), sessions: [running] }),
  );
  expect([rows[1][0], rows[1][2]]).toEqual(['Wed 6 Jan 2027', '1']);
  expect(rows.at(-1)[0]).toContain('still recording');
});

test('an entry marked in a session of no length still draws', () => {
  const empty = sessionAt(night.startedAt, 0);
  const mark = incidentIn(empty, 0, 0, { origin: 'markedByHand', bursts: 0 });
  expect(htmlOf(evidenceOf([empty], [mark]))).not.toMatch(/NaN|Infinity/);
});

test('a report of hand-marked entries gives no loud time', () => {
  expect(textOf(htmlOf(evidenceOf([night], [hum])))).not.toContain('loud for');
});

test('a day that may have been measured in the other weighting is never just "not monitored"', () => {
  const range = { from: '2026-12-01', to: '2027-01-07' };
  const text = textOf(htmlOf(oneNight({ range, incidentsInRange: 9 })));
  expect(text).not.toMatch(/not monitored(?! for this report)/i);
  expect(text).toContain('only the sessions measured with the weighting shown');
  expect(text).toContain('Only the incidents chosen for it are counted');
});

describe('the hour grid', () => {
  test('spreads an incident over its hours, and shows unmonitored days', () => {
    expect(gridOf(oneNight())).toContain(
      'Mon 4 Jan|–|Tue 5 Jan|10|60|60|2 h 10 min|Wed 6 Jan|60|60|1|1|6 h 50 min|Thu 7 Jan|–',
    );
  });

  test('folds a long range into weekdays, with daily totals beside it', () => {
    const evidence = oneNight({ range: { from: '2024-02-29', to: '2027-01-07' } });
    expect(gridOf(evidence)).toContain(
      'Mon|–|Tue|10|60|60|2 h 10 min|Wed|60|60|1|1|6 h 50 min|Thu|–',
    );
    expect(rowsOf(htmlOf(evidence))[1].join('|')).toBe(
      'Wed 6 Jan 2027|6 h 50 min|2|58 s|11 s|58 s|70.0 dB',
    );
  });

  test('counts the hour that the clocks repeat twice', () => {
    const session = sessionAt('2026-10-25T00:00:00.000+02:00', 5 * HOUR_MS, {
      clockMarks: [{ audioMs: 3 * HOUR_MS, at: '2026-10-25T02:00:00.000+01:00' }],
    });
    const range = { from: '2026-10-25', to: '2026-10-25' };
    expect(
      gridOf(evidenceOf([session], [incidentIn(session, 0, 5 * HOUR_MS)], { range })),
    ).toContain('Sun 25 Oct|60|60|120|60|5 h 00 min');
  });
});

describe('the level graph', () => {
  test('asks for every second of a short session', () => {
    const session = sessionAt(night.startedAt, 5 * MINUTE_MS);
    expect(reportBucketMs(evidenceOf([session], [incidentIn(session, 0, 4000)]))).toBe(1000);
  });

  test.each([1, 30, 365])('of %i nights keeps the loudest peak within 1,000 points', nights => {
    const evidence = nightsOfNoise(400, {
      nights,
      vary: index => index === 123 && { peakDb: 101 },
    });
    const [graph] = drawingsOf(evidence);
    const points = tracePointsOf(graph);
    const dots = [...graph.matchAll(/cy="([\d.]+)"/g)].map(([, y]) => Number(y));
    expect(reportBucketMs(evidence) % 1000).toBe(0);
    expect(points.length).toBeLessThanOrEqual(1000);
    expect(Math.min(...points.map(([, y]) => y))).toBe(Math.min(...dots));
    expect(textOf(graph)).toContain('100\n110');
    expect(graph).not.toMatch(/NaN|Infinity|="-\d/);
  });
});

test('past 500 incidents it gives daily totals and the longest, and points to the CSV', () => {
  const html = htmlOf(nightsOfNoise(10_000, { nights: 365 }));
  const days = rowsOf(html).filter(([first]) => /^[A-Z]\w\w \d/.test(first));
  expect(incidentRowsOf(html)).toHaveLength(500);
  expect(days.reduce((sum, cells) => sum + Number(cells[2]), 0)).toBe(10_000);
  expect(textOf(html)).toContain('the 500 longest of the 10,000 incidents. The CSV');
  expect(textOf(htmlOf(nightsOfNoise(501)))).toContain('Daily totals');
  expect(textOf(htmlOf(nightsOfNoise(500)))).not.toMatch(/Daily totals|longest/);
});

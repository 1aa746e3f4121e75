import { buildCsv, buildReport, localeOf } from '../../src/documents';
import { enclosureOf } from '../../src/documents/diary/enclosure';
import { printJobOf, sheetOf } from '../../src/documents/paper/sheet';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { bout } from './disputes';
import { evidenceOf, nightsOfNoise } from './evidence';
import { hum, night, partyNight, steps } from './partyNight';
import { diaryOf, tableWith, textOf } from './reading';

const htmlOf = evidence => buildReport(evidence).job.html;
const reportOf = (...incidents) => htmlOf(evidenceOf([night], incidents));
const logOf = html => tableWith('Start', html);

function enclosed(evidence, quoted) {
  const sheet = sheetOf(localeOf(evidence.profile), { top: 50, left: 70, right: 57 });
  return printJobOf(sheet, 'Letter', [enclosureOf(evidence, sheet, quoted)]).html;
}

describe('the diary', () => {
  test('says when, what, its effect, the witness and the evidence', () =>
    expect(diaryOf(htmlOf(partyNight()))).toEqual([
      '1|Tue 5 Jan\n21:50 – 02:00|Music for 4 h 10 min|Bedroom. Could not sleep.|Sam|Up to 81.2 dB\nRecorded; on request',
      '2|Wed 6 Jan\n02:50|Footsteps, in bursts\n14 bursts in 48 s, loud for 11 s|||Up to 70.0 dB\nRecorded; on request',
      '3|Wed 6 Jan\n03:50|Noise\nentered manually; covers 10 s|||Up to 48.0 dB\nRecorded; on request',
    ]));

  test('has three rows for three bouts of barking, and the log the loudest of each', () => {
    const html = reportOf(
      ...[10, 130, 250].flatMap(minute => bout(night, minute, [48, 20, 25], { noiseType: 'dog' })),
    );
    expect(diaryOf(html).map(row => row.split('|').slice(1, 3).join('|'))).toEqual([
      'Tue 5 Jan\n22:00 – 22:19|Barking, on and off\nheard in 19 of 19 minutes',
      'Wed 6 Jan\n00:00 – 00:19|Barking, on and off\nheard in 19 of 19 minutes',
      'Wed 6 Jan\n02:00 – 02:19|Barking, on and off\nheard in 19 of 19 minutes',
    ]);
    expect(logOf(html).rows.map(row => `Up to ${row.split('|')[6]}`)).toEqual(
      textOf(html).match(/Up to [\d.]+/g),
    );
    expect(textOf(html)).toContain(
      'Of the 144 recorded incidents, the table gives the loudest of each diary entry. The numbers follow the CSV',
    );
    expect(textOf(html)).toContain('between them, the recorded incidents last 48 min.');
  });

  test('claims an effect or a witness only for the part that it was said of', () => {
    const [first, ...later] = bout(night, 10, [3, 120, 480], { noiseType: 'banging' });
    expect(
      diaryOf(reportOf({ ...first, effects: ['wokeMe'], witness: 'Sam' }, ...later))[0],
    ).toContain(
      'Banging, 3 times\nheard in 6 of 18 minutes|Woke me (22:00–22:02).|Sam (22:00–22:02)',
    );
  });

  test('shows a written entry as written, with when, and with no level', () => {
    const written = writtenAt('2027-01-03T18:30:00.000-06:00', 45 * MINUTE_MS, {
      updatedAt: '2027-01-06T08:00:00.000-06:00',
    });
    const html = reportOf(written, steps);
    expect(diaryOf(html)[0]).toBe(
      '1|Sun 3 Jan\n18:30 – 19:15|Music for about 45 min|Written down\n3 Jan, 19:15\nchanged 6 Jan',
    );
    expect(logOf(html).rows).toEqual([expect.stringContaining('2|2|6 Jan 2027')]);
  });

  test('marks a change of the clocks, during an entry or before it', () => {
    const session = sessionAt('2026-10-25T02:00:00.000+02:00', 3 * HOUR_MS, {
      clockMarks: [{ audioMs: HOUR_MS, at: '2026-10-25T02:00:00.000+01:00' }],
    });
    const range = { from: '2026-10-25', to: '2026-10-25' };
    const reportFrom = (...minutes) =>
      htmlOf(
        evidenceOf(
          [session],
          minutes.map(minute => incidentIn(session, minute * MINUTE_MS, 2 * MINUTE_MS)),
          { range },
        ),
      );
    expect(diaryOf(reportFrom(59))[0]).toContain(
      '02:59 – 02:01\nclocks went back 1 h|Noise for 2 min',
    );
    expect(logOf(reportFrom(59)).rows[0]).toContain(
      '02:59:00|02:01:00|2 min 00 s\nclocks went back 1 h',
    );
    expect(diaryOf(reportFrom(40, 70))[1]).toContain('02:10 – 02:12\nafter clocks went back 1 h');
  });

  test('of over 1,000 entries keeps those with a note, and counts them all', () => {
    const vary = index => index === 700 && { note: 'Awful' };
    const evidence = nightsOfNoise(1500, { nights: 300, vary });
    const html = htmlOf(evidence);
    expect(diaryOf(html)).toHaveLength(1000);
    expect(textOf(html)).toMatch(/Disturbances\n1,500.*gives 1,000 of the 1,500 entries.*“Awful”/s);
  });
});

describe('notes', () => {
  test('stay text', () => {
    const note = '=1+1, "loud"\n<script>alert(1)</script> 😡 $& {note}';
    const html = reportOf({ ...steps, note, witness: '<b>{name}' });
    expect(diaryOf(html)[0]).toContain(`|“${note}”|<b>{name}|`);
    expect(html).not.toMatch(/<script|<b>\{/);
    expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
  });

  test('that a diary entry has no room for are in the log', () => {
    const html = reportOf(
      ...bout(night, 10, [5, 4, 60]).map((each, index) => ({ ...each, note: `Bang ${index}` })),
    );
    expect(diaryOf(html)[0]).toContain('“Bang 2”\n2 more notes are in the CSV export.');
    expect(
      textOf(html)
        .match(/(?<=Bang )\d/g)
        .join(),
    ).toBe('0,1,2,3,4');
  });
});

describe('the incident log', () => {
  test('shows bursts, manual entries and time in quiet hours, as the CSV has them', () => {
    const evidence = partyNight({ madeAt: '2027-01-07T09:00:00.000+11:00' });
    expect(logOf(htmlOf(evidence)).rows).toEqual([
      '1|1|5 Jan 2027|21:50:00|02:00:00|4 h 10 min|81.2|62.5|4 h 00 min|Music',
      '2|2|6 Jan 2027|02:50:00|02:50:48|48 s\n14 bursts, loud for 11 s|70.0|62.5|48 s|Footsteps',
      '3|3|6 Jan 2027|03:50:00|03:50:10|10 s|48.0|46.0|10 s|–\nentered manually',
    ]);
    expect(buildCsv(evidence).text).toContain(
      '02:50:00-06:00,2027-01-06T02:50:48-06:00,48,70.0,62.5',
    );
  });

  test('has no empty column, nor has the diary', () => {
    const html = reportOf(incidentIn(night, 0, 4000));
    expect(logOf(html).headings).toBe(
      'No.|Diary entry|Date|Start|End|Duration|Peak\ndB|Average\ndB',
    );
    expect(tableWith('Evidence', html).headings).toBe('No.|When|What|Evidence');
  });

  test('prints coordinates once when they agree, and in each row when they do not', () => {
    const home = { lat: 30.2672, lon: -97.7431, accuracyM: 8 };
    const together = reportOf(
      { ...steps, ...home, lat: 30.2675, accuracyM: 40 },
      { ...hum, ...home },
    );
    expect(textOf(together).match(/30\.267\d\d/g)).toEqual(['30.26720']);
    const apart = reportOf({ ...steps, ...home, lat: 30.27 }, { ...hum, ...home });
    expect(logOf(apart).rows.map(row => row.split('|').at(-1))).toEqual([
      '30.27000, -97.74310',
      '30.26720, -97.74310',
    ]);
  });
});

test('construction has each day’s first and last noise, and the minutes outside the hours', () => {
  const [monday, tuesday] = [4, 5].map(day =>
    sessionAt(`2027-01-0${day}T06:00:00.000+11:00`, 13 * HOUR_MS),
  );
  const work = (session, minute, minutes) =>
    incidentIn(session, minute * MINUTE_MS, minutes * MINUTE_MS, { noiseType: 'construction' });
  const evidence = evidenceOf(
    [monday, tuesday],
    [work(monday, 20, 60), work(monday, 710, 15), work(tuesday, 90, 30)],
    {
      profile: { ...emptyProfile('AU'), region: 'NSW' },
    },
  );
  for (const html of [htmlOf(evidence), enclosed(evidence)]) {
    expect(tableWith('Day', html).rows).toEqual([
      'Mon 4 Jan|06:20|18:05|45 min',
      'Tue 5 Jan|07:30|08:00|–',
    ]);
    expect(textOf(html)).toContain('They are guidance and not law');
  }
  expect(textOf(htmlOf(evidence))).toMatch(
    /2 of 7 days by construction work.*On one day there was/,
  );
});

describe('a letter’s enclosure', () => {
  test('is the report’s diary, with the disclaimer and the offset', () => {
    expect(diaryOf(enclosed(partyNight()))).toEqual(diaryOf(htmlOf(partyNight())));
    expect(textOf(enclosed(partyNight()))).toContain(
      'not certified acoustic data. Calibration offset used: 0.0 dB.',
    );
  });

  test('holds the loudest and every quoted entry, however short, when it is cut', () => {
    const session = sessionAt(night.startedAt, 40 * HOUR_MS);
    const incidents = Array.from({ length: 130 }, (_, index) =>
      incidentIn(session, index * 15 * MINUTE_MS, 2000 + index * 1000, {
        peakDb: index === 3 ? 90 : 70,
      }),
    );
    const evidence = evidenceOf([session], incidents);
    const rows = diaryOf(enclosed(evidence, [evidence.disturbances[7]]));
    expect(rows).toHaveLength(100);
    expect(rows.slice(0, 3).map(row => parseInt(row, 10))).toEqual([4, 8, 33]);
  });
});

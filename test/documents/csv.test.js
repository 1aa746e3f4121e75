import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { buildCsv, spreadsheetStyleOf } from '../../src/documents';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { evidenceOf, nightsOfNoise } from './evidence';

function csvOf(overrides, sessionOverrides, style) {
  const session = sessionAt('2027-01-06T23:30:00.000-06:00', 60_000, sessionOverrides);
  return buildCsv(
    evidenceOf([session], [incidentIn(session, 1750, 4500, { id: 'a', ...overrides })]),
    style,
  );
}

const readBack = ({ text }) => parse(text, { bom: true, columns: true });

test('the file has a byte-order mark, 11 columns, CRLF and a quoted note', () => {
  expect(csvOf().text).toBe(
    '\ufeffid,start,end,duration_s,peak_db,avg_db,quiet_hours,lat,lon,noise_type,note\r\n' +
      'a,2027-01-06T23:30:01-06:00,2027-01-06T23:30:06-06:00,5,70.0,62.5,true,,,other,""\r\n',
  );
});

test('negative and zero coordinates stay numbers', () => {
  expect(csvOf({ lat: 0, lon: -97.7431 }).text).toContain(',true,0,-97.7431,other,');
  expect(csvOf({ lat: -33.8688, lon: -1e-7 }).text).toContain(',true,-33.8688,0,other,');
});

test.each([
  'Loud, "very" loud',
  'one\ntwo\r\nthree',
  '😡 Größe Łódź',
  '<script>alert(1)</script>',
  '1+1=2',
])('the note %j is read back as typed', note =>
  expect(readBack(csvOf({ note }))[0].note).toBe(note),
);

test.each(['=1+1', '+49 30', '-2', '@SUM(A1)', '\tx', ' =1', '=A1\nsecond line', '＝1'])(
  'the note %j cannot run as a formula',
  note => expect(readBack(csvOf({ note }))[0].note).toBe(`'${note}`),
);

test('no note changes the shape of the file', () => {
  const unit = fc.constantFrom('"', ',', '\r', '\n', '=', "'", ' ', 'ł', '😡');
  fc.assert(
    fc.property(fc.string({ unit }), note => {
      const rows = readBack(csvOf({ note }));
      expect(rows).toHaveLength(1);
      expect([note, `'${note}`]).toContain(rows[0].note);
    }),
  );
});

test('every chosen incident is exported, in order', () => {
  const evidence = nightsOfNoise(600, { nights: 30 });
  expect(readBack(buildCsv(evidence)).map(row => row.id)).toEqual(
    evidence.incidents.map(({ id }) => id),
  );
});

test('the file name gives the period, and dB(A) where it applies', () => {
  expect(csvOf().fileName).toBe('noise-incidents-2027-01-01-to-2027-01-07.csv');
  expect(csvOf({}, { weighting: 'A' }).fileName).toBe(
    'noise-incidents-dBA-2027-01-01-to-2027-01-07.csv',
  );
});

test('a written entry has no levels', () => {
  const entry = writtenAt('2027-01-06T18:30:00.000+00:00', 2_700_000, { id: 'a' });
  expect(buildCsv(evidenceOf([], [entry])).text).toContain(
    'a,2027-01-06T18:30:00+00:00,2027-01-06T19:15:00+00:00,2700,,,false,,,music,""',
  );
});

describe('the spreadsheet style', () => {
  test('has semicolons and decimal commas in the same 11 columns, and guards only the note', () => {
    const incident = { peakDb: 30.5, lat: 52.52, lon: -13.405, note: '-1.5; "laut", sehr' };
    expect(csvOf(incident, {}, 'decimalComma')).toEqual({
      fileName: 'noise-spreadsheet-2027-01-01-to-2027-01-07.csv',
      text:
        '\ufeffid;start;end;duration_s;peak_db;avg_db;quiet_hours;lat;lon;noise_type;note\r\n' +
        'a;2027-01-06T23:30:01-06:00;2027-01-06T23:30:06-06:00;5;30,5;62,5;true;52,52;-13,405;other;"\'-1.5; ""laut"", sehr"\r\n',
    });
  });

  test.each([
    [{ country: 'DE' }, 'decimalComma'],
    [{ country: 'PL' }, 'decimalComma'],
    [{ country: 'CA', region: 'QC' }, 'decimalComma'],
    [{ country: 'CA', region: 'QC', prefersEnglish: true }, 'standard'],
    [{ country: 'GB' }, 'standard'],
  ])('for %j is %s', (profile, style) => expect(spreadsheetStyleOf(profile)).toBe(style));
});

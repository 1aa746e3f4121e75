import { buildReport } from '../../src/documents';
import { everythingIn } from '../../src/domain/diary/selection';
import { withLevels } from '../../src/services/paperwork/reportLevels';
import { textOf } from '../documents/reading';
import { createPhone, record } from '../fakes/phone';

const WEEK = { from: '2027-01-01', to: '2027-01-07' };
const SELECTION = everythingIn(WEEK, 'flat');

async function withEvidence() {
  const phone = await createPhone();
  const app = await phone.launch();
  const { audioUri } = await record(phone, app, [70, 3], [35, 6], [72, 3]);
  const makeReport = async () =>
    (
      await Promise.all([app.exporting.makeReport(app.evidence.gather(SELECTION)), phone.wait(10)])
    )[0];
  return { phone, app, audioUri, makeReport };
}

test('a second tap starts no second job', async () => {
  const { app, makeReport } = await withEvidence();
  expect(await Promise.all([makeReport(), makeReport()])).toMatchObject([
    { kind: 'pdfReport' },
    null,
  ]);
  expect(app.database.exports.newest(9)).toMatchObject([
    { incidentCount: 2, rangeTo: '2027-01-07' },
  ]);
});

test('a failed print leaves no half file, and the next one works', async () => {
  const { phone, app, audioUri, makeReport } = await withEvidence();
  jest.spyOn(phone.printer, 'print').mockImplementationOnce(async (_, path) => {
    await phone.files.writeText(path, '%PDF');
    throw new Error('Timed out');
  });
  await expect(makeReport()).rejects.toThrow('Timed out');
  expect([phone.files.paths(), app.database.exports.newest(9)]).toEqual([[audioUri], []]);
  expect(await makeReport()).toMatchObject({ kind: 'pdfReport' });
});

test('a kill in mid-print leaves no half file after the next launch', async () => {
  const { phone, audioUri, makeReport } = await withEvidence();
  phone.printer.print = (_, path) => phone.files.writeText(path, '%PDF').then(phone.process.kill);
  await Promise.race([phone.process.died, makeReport()]);
  expect(phone.files.paths()).toHaveLength(2);
  await phone.launch();
  expect(phone.files.paths()).toEqual([audioUri]);
});

test('two exports of the same name are both kept', async () => {
  const { phone, app, audioUri, makeReport } = await withEvidence();
  const [first, second] = [await makeReport(), await makeReport()];
  await app.exporting.remove(first.id);
  expect(phone.files.paths()).toEqual([audioUri, second.fileUri]);
});

test('a slow report lets others run between its parts', async () => {
  const { phone, app } = await withEvidence();
  const turns = [];
  const timer = setInterval(() => turns.push('other'), 1);
  const evidence = await app.evidence.gather(SELECTION);
  let nowMs = Date.now();
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  await Promise.all([
    app.exporting.saveReport(evidence, [], () => turns.push('part')),
    phone.wait(50),
  ]);
  slowClock.mockRestore();
  clearInterval(timer);
  expect(turns.filter(turn => turn === 'part').length).toBeGreaterThan(3);
  expect(turns.join()).not.toContain('part,part');
});

const reportOn = async (app, selection) =>
  textOf(buildReport(withLevels(app, await app.evidence.gather(selection))).job.html);

test('noise that runs into a range counts from its midnight, wherever the phone is now', async () => {
  const phone = await createPhone({ now: '2026-12-31T23:59:50+01:00' });
  const app = await phone.launch();
  await record(phone, app, [70, 12], [35, 6], [80, 3]);
  phone.timeZone = 'Pacific/Honolulu';
  expect(await reportOn(app, SELECTION)).toContain('Time, pauses included\n11 s');
});

test('a session that a change of zone carries into the day before makes a whole report', async () => {
  const phone = await createPhone({ now: '2027-01-07T00:10:00+01:00' });
  const app = await phone.launch();
  setTimeout(() => Object.assign(phone, { timeZone: 'Europe/London' }), 2000);
  await record(phone, app, [35, 20], [70, 4]);
  const text = await reportOn(app, everythingIn({ from: '2027-01-06', to: '2027-01-06' }, 'flat'));
  expect(text).toMatch(/Sound level in dB, Wed 6 Jan 2027.*offset used: 0.0 dB.*23:10:20/s);
});

test('sessions of the other weighting stay out of a report', async () => {
  const { phone, app } = await withEvidence();
  app.preferences.saveSettings({ weighting: 'A', calibrationOffsetDb: 9 });
  await record(phone, app, [85, 4]);
  const text = await reportOn(app, SELECTION);
  expect(text).toMatch(/from 2 of the period’s 3 incidents.*12 s in one session/s);
  expect(text).not.toMatch(/\+9\.0|dB\(A\)/);
});

import { createPhone, record } from '../fakes/phone';

const SELECTION = {
  range: { from: '2027-01-01', to: '2027-01-07' },
  weighting: 'flat',
  excludedIds: [],
};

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

test('a range holds the incidents that start in it, and the sessions that reach into it', async () => {
  const phone = await createPhone({ now: '2026-12-31T23:59:50+01:00' });
  const app = await phone.launch();
  await record(phone, app, [70, 12], [35, 6], [80, 3]);
  phone.timeZone = 'Pacific/Honolulu';
  expect(app.evidence.gather(SELECTION)).toMatchObject({
    incidents: [{ peakDb: 80 }],
    incidentsInRange: 1,
    sessions: [{ durationMs: 21_000 }],
  });
});

import { everythingIn } from '../../src/domain/diary/selection';
import { suggestedChoice } from '../../src/domain/sending/pack';
import { unpack } from '../fakes/archives';
import { createPhone, record } from '../fakes/phone';
import { gainBetween, pcmIn, storedPcm } from '../fakes/wavBytes';
import { sha256 } from '../storedData';

const SELECTION = everythingIn({ from: '2027-01-07', to: '2027-01-07' }, 'flat');
const NAMES = ['no-1-2027-01-07-23-30-07-gain-24dB.wav', 'no-2-2027-01-07-23-31-01-gain-14dB.wav'];

const nameOf = path => path.split('/').pop();

/** Two bangs with a pause between them, then 35 s of music that peaks 76 s into the session. */
async function prepare() {
  const phone = await createPhone();
  const app = await phone.launch();
  const bangs = [
    [35, 10],
    [70, 2],
    [35, 18],
    [65, 2],
    [35, 24],
  ];
  const session = await record(phone, app, ...bangs, [60, 20], [80, 1], [61, 14], [35, 6]);
  const [first, second, music] = app.database.incidents.all({});
  app.incidents.setType([first.id, second.id], 'banging');
  app.incidents.setType([music.id], 'music');
  const contents = await app.sending.prepare(SELECTION);
  async function send(kind, changes) {
    const sent = app.sending.send(contents, { ...suggestedChoice(contents, kind), ...changes });
    sent.catch(() => {});
    while (app.stores.job.getState().kind) {
      await phone.wait(10);
    }
    return sent;
  }
  return { phone, app, session, first, send };
}

test('an email gets separate files, and its report lists each recording’s checksum', async () => {
  const { phone, app, session, send } = await prepare();
  const saveReport = jest.spyOn(app.exporting, 'saveReport');
  await send('email');

  const [[paths]] = phone.sharer.share.mock.calls;
  expect(paths.map(nameOf)).toEqual([
    expect.stringMatching(/\.pdf$/),
    expect.stringMatching(/\.csv$/),
    ...NAMES,
  ]);
  const [report, , bangs, music] = paths.map(phone.files.bytesOf);
  expect(gainBetween(storedPcm(phone, session, [7, 15], [27, 35]), pcmIn(bangs))).toBe(24);
  expect(gainBetween(storedPcm(phone, session, [61, 91]), pcmIn(music))).toBe(14);
  expect(saveReport.mock.lastCall[1]).toEqual([
    {
      diaryNumber: 1,
      fileName: NAMES[0],
      startedAt: '2027-01-07T23:30:07.000+01:00',
      endedAt: '2027-01-07T23:30:35.000+01:00',
      lengthMs: 16_000,
      gainDb: 24,
      pausesCut: true,
      sha256: sha256(bangs),
    },
    expect.objectContaining({ diaryNumber: 2, lengthMs: 30_000, pausesCut: false }),
  ]);
  expect(report.toString().replace(/<[^>]+>|\s/g, '')).toContain(sha256(music));
});

test('everything is one archive, with a checksum for each file and a disturbance uncut', async () => {
  const { phone, session, first, send } = await prepare();
  await send('everything', { uncutIds: [first.id] });

  const [[[path], type]] = phone.sharer.share.mock.calls;
  expect([nameOf(path), type]).toEqual(['noise-evidence-2027-01-07.zip', 'application/zip']);
  const { SHA256SUMS, ...files } = unpack(phone.files.bytesOf(path));
  expect(SHA256SUMS.toString().trim().split('\n').sort()).toEqual(
    Object.entries(files)
      .map(([name, bytes]) => `${sha256(bytes)}  ${name}`)
      .sort(),
  );
  expect(Object.keys(files)).toHaveLength(4);
  const uncut = pcmIn(files[`recordings/${NAMES[0]}`]);
  expect(gainBetween(storedPcm(phone, session, [7, 35]), uncut)).toBe(24);
});

test.each([
  ['the next launch', ({ phone }) => phone.launch()],
  ['their session', ({ app, session }) => app.deletion.removeSession(session.id)],
])('the documents stay in Exports, and the copies of audio go with %s', async (_, goOn) => {
  const prepared = await prepare();
  await prepared.send('everything');
  expect(prepared.app.database.exports.newest(9)).toMatchObject([
    { kind: 'csv' },
    { kind: 'pdfReport' },
  ]);
  await goOn(prepared);
  const folders = prepared.phone.files.paths().map(path => path.split('/')[0]);
  expect(folders.filter(folder => folder !== 'audio')).toEqual(['exports', 'exports']);
});

test.each([0.05, 0.7, 0.85])(
  'cancelling at %d of the work leaves nothing behind',
  async fraction => {
    const { phone, app, session, send } = await prepare();
    app.stores.job.subscribe(
      ({ progress, cancelling }) => progress >= fraction && !cancelling && app.jobs.cancel(),
    );
    await send('everything');

    expect(phone.sharer.share).not.toHaveBeenCalled();
    expect(phone.files.paths()).toEqual([session.audioUri]);
    expect(app.database.exports.newest(9)).toEqual([]);
  },
);

test('without room for the recordings and their archive, nothing is written', async () => {
  const { phone, session, send } = await prepare();
  phone.files.freeBytes = async () => 13e6;
  await expect(send('everything')).rejects.toThrow(/needs 14 MB of free space/);
  expect(phone.files.paths()).toEqual([session.audioUri]);
});

test('files that turn out too large for an email are not shared', async () => {
  const { phone, send } = await prepare();
  phone.printer.print = async (_, path) => phone.files.appendBytes(path, Buffer.alloc(17e6));
  await expect(send('email')).rejects.toThrow(/too large for an email/);
  expect(phone.sharer.share).not.toHaveBeenCalled();
});

test('voices that are no part of the evidence still count for a recording that holds them', async () => {
  const { app, session } = await prepare();
  for (const startMs of [20_000, 70_000]) {
    const id = await app.sessionAudio.logStretch(session.id, { startMs, endMs: startMs + 2000 });
    app.incidents.setType([id], 'voices');
    app.incidents.setAside([id]);
  }
  expect((await app.sending.prepare(SELECTION)).candidates).toMatchObject([
    { disturbance: { noiseType: 'banging' }, mayHoldSpeech: false, uncutAddsSpeech: true },
    { disturbance: { noiseType: 'music' }, mayHoldSpeech: true },
  ]);
});

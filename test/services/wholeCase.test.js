import { times } from '../../dev/sample/homeSounds';
import { buildCsv, lettersOf } from '../../src/documents';
import { justNow } from '../../src/domain/diary/writtenEntry';
import { placeOf } from '../../src/domain/profile/countries';
import { suggestedChoice } from '../../src/domain/sending/pack';
import { wholeCase } from '../../src/services/case/periods';
import { unpack } from '../fakes/archives';
import { recordHome } from '../fakes/home';
import { createPhone } from '../fakes/phone';
import { backUp, createUsedPhone, filesOf, restore, rowsOf } from '../storedData';
import { reviewOf } from './morningAfter';

const NIGHT = [10, ...times(3, 'bark', 2.5), 11, ...times(2, { kind: 'snore', db: 74 }), 10];

/** Runs the timers that long work yields to. */
async function finished(phone, work) {
  let isDone = false;
  work.finally(() => (isDone = true)).catch(() => {});
  while (!isDone) {
    await phone.wait(1);
  }
  return work;
}

/** A format 1 store that has since met every feature. Its last night waits for review. */
async function dispute() {
  const phone = await createUsedPhone();
  const app = await phone.launch();
  const { database, letterWriting } = app;
  const oldest = database.sessions.newest(9).pop();
  await app.sessionAudio.logStretch(oldest.id, { startMs: 0, endMs: 2000 });

  const { answer } = await reviewOf(app, (await recordHome(phone, app, NIGHT)).id);
  await answer(10, 'dog');
  await answer(30, 'ignore');
  await recordHome(phone, app, NIGHT, 2);
  const account = { effects: ['wokeMe'], room: 'bedroom', witness: 'Jo' };
  app.incidents.saveEntry({ period: justNow(phone.clock, 5), noiseType: 'dog', account, note: '' });

  app.preferences.saveProfile({ fullName: 'Ann Lee', address: '1 Mill Lane' });
  const kind = lettersOf(placeOf(app.stores.profile.getState())).find(
    ({ role }) => role === 'landlord',
  );
  app.contacts.save('landlord', { name: 'Acme' });
  const letter = await finished(phone, letterWriting.freshLetter(kind));
  const { text } = letter;
  letterWriting.saveDraft({ ...kind, language: 'en' }, { original: text, edited: text });
  await letterWriting.make(letter, text);
  const [unsent] = database.unsentLetters.all();
  await app.caseTimeline.markSent(unsent, { day: '2027-01-07', delivery: 'post' });
  await letterWriting.make(letter, text);
  return { phone, app };
}

/** The checksums of the recordings in a pack of everything. */
async function recordingsSent(phone, app) {
  const contents = await app.sending.prepare(wholeCase(app));
  const making = app.sending.make(contents, suggestedChoice(contents, 'everything'));
  const [path] = await finished(phone, making);
  const { SHA256SUMS } = unpack(phone.files.bytesOf(path));
  return String(SHA256SUMS).match(/.*\.wav/g);
}

test('a restored case gives the same evidence and recordings, and keeps its letters', async () => {
  const { phone, app } = await dispute();
  const evidence = await app.evidence.gather(wholeCase(app));
  const recordings = await recordingsSent(phone, app);
  const bytes = await backUp(phone, app);
  const newPhone = await createPhone();
  await newPhone.launch();

  const restored = await restore(newPhone, bytes);

  const { caseEvents, contacts, drafts, unsentLetters, knownSounds } = rowsOf(phone);
  const kept = { caseEvents, contacts, drafts, unsentLetters, knownSounds };
  expect(Object.values(kept)).not.toContainEqual([]);
  expect(rowsOf(newPhone)).toMatchObject({ ...kept, reviews: [], soundNotes: [] });
  expect(filesOf(newPhone, 'exports')).toEqual(filesOf(phone, 'exports'));
  expect(buildCsv(await restored.evidence.gather(wholeCase(restored)))).toEqual(buildCsv(evidence));
  expect(recordings.length).toBeGreaterThan(3);
  expect(await recordingsSent(newPhone, restored)).toEqual(recordings);
});

test('Delete all data leaves no row and no copy of it', async () => {
  const { phone, app } = await dispute();
  await recordingsSent(phone, app);
  phone.filePicker.toPick = await backUp(phone, app);
  await phone.launcher.restore.choose();

  await app.deletion.removeEverything();

  expect(Object.values(rowsOf(phone)).flat()).toMatchObject([{ field: 'disclaimerAccepted' }]);
  expect(phone.files.paths()).toEqual([]);
});

test('an answer given during a backup is kept on the phone, and the backup is whole', async () => {
  const { phone, app } = await dispute();
  const { answer, log } = await reviewOf(app, app.database.reviews.waiting()[0]);
  const before = app.database.incidents.ids({});
  let answering;
  app.stores.job.subscribe(({ progress }) => progress > 0 && (answering ??= answer(10, 'dog')));

  const bytes = await backUp(phone, app);

  await answering;
  expect(log()).toContain('10-16.5 dog');
  expect((await restore(phone, bytes)).database.incidents.ids({})).toEqual(before);
});

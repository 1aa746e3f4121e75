import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { everythingIn } from '../../src/domain/diary/selection';
import { suggestedChoice } from '../../src/domain/sending/pack';
import { createPhone, record } from '../fakes/phone';
import { backUp, clipsOf, restore, rowsOf } from '../storedData';

const SELECTION = everythingIn({ from: '2027-01-07', to: '2027-01-07' }, 'flat');

/** One session that waits for review, and one export. */
async function phoneOf(fullName, levelDb) {
  const phone = await createPhone();
  const app = await phone.launch();
  app.preferences.saveProfile({ fullName });
  const session = await record(phone, app, [35, 8], [levelDb, 3], [35, 8], [50, 1], [35, 4]);
  const making = app.exporting.makeCsv(app.evidence.gather(SELECTION));
  await phone.wait(100);
  return { phone, app, session, csv: await making };
}

/** All that the resident would miss, without the ids and times that differ from run to run. */
function evidenceOn(phone, app) {
  const { settings, ...tables } = rowsOf(phone);
  return {
    name: app.stores.profile.getState().fullName,
    isNameInFile: Buffer.from(phone.sql.snapshot()).includes('Old Name'),
    rows: Object.entries(tables).map(([table, rows]) => `${rows.length} ${table}`),
    answers: tables.soundGroups.map(group => group.answer),
    reviews: tables.reviews.map(review => review.finished),
    clips: clipsOf(phone, app).map(({ startedAt, noiseType, setAside, clip }) => [
      startedAt,
      noiseType,
      setAside,
      clip,
    ]),
  };
}

function expectFilesToMatchRows(phone) {
  const { sessions, exports } = rowsOf(phone);
  const sizes = phone.files.paths().map(path => [path, phone.files.bytesOf(path).length]);
  expect(Object.fromEntries(sizes)).toEqual(
    Object.fromEntries([
      ...sessions.map(({ audioUri, audioBytes }) => [audioUri, audioBytes]),
      ...exports.map(({ fileUri, fileBytes }) => [fileUri, fileBytes]),
    ]),
  );
}

let backup;
beforeAll(async () => {
  const { phone, app } = await phoneOf('New Name', 80);
  backup = await backUp(phone, app);
});

/** Each of these follows the ones before it. */
const REVIEW = {
  'opening a review': ({ app, session }) => app.review.open(session.id),
  'an answer': ({ app, session }) => answer(app, session, 'dog'),
  'a changed answer': ({ app, session }) => answer(app, session, 'ignore'),
  'undoing it': ({ app }) => app.review.undo(),
};

const answer = ({ review, database }, { id }, given) =>
  review.answer(id, database.soundGroups.of(id)[0].id, given);

const WORK = {
  'deleting a session': ({ app, session }) => app.deletion.removeSession(session.id),
  'deleting an export': ({ app, csv }) => app.exporting.remove(csv.id),
  'Delete all data': ({ app }) => app.deletion.removeEverything(),
  'erasing a damaged database': ({ phone }) => phone.launcher.restore.replaceWithNothing(),
  'Keep only the clips': ({ app, session }) => app.sessionAudio.keepOnlyClips(session.id),
  'a backup': ({ app }) => app.backup.save(),
  'a restore': ({ phone }) => restore(phone, backup),
  ...REVIEW,
  async 'Send evidence'({ app }) {
    const contents = await app.sending.prepare(SELECTION);
    await app.sending.send(contents, suggestedChoice(contents, 'everything'));
  },
};

/** Does the work until that many calls to the device are spent. */
async function run(work, callsToLive = Infinity) {
  const setting = await phoneOf('Old Name', 70);
  const { phone, app } = setting;
  const { process } = phone;
  const reviewSteps = Object.values(REVIEW);
  for (const step of reviewSteps.slice(0, Math.max(0, reviewSteps.indexOf(work)))) {
    await step(setting);
  }
  const before = evidenceOn(phone, app);
  const callsBefore = process.calls;
  process.callsToLive = callsBefore + callsToLive;
  const working = Promise.resolve(setting).then(work);
  await Promise.all([Promise.race([process.died, working]), phone.wait(1000)]);
  return { phone, before, calls: process.calls - callsBefore };
}

describe('a kill, also of the recovery after it, leaves all as it was or as it was to be', () => {
  test.each(Object.keys(WORK))('at any step of %s', async name => {
    const unharmed = await run(WORK[name]);
    const after = evidenceOn(unharmed.phone, await unharmed.phone.launch());
    expect(isDeepStrictEqual(after, unharmed.before)).toBe(name === 'a backup');
    // Sending saves the report and the CSV one after the other.
    const halfSent = {
      ...after,
      rows: after.rows.map(row => row.replace('3 exports', '2 exports')),
    };
    const recoveryKills = fc.sample(fc.array(fc.noBias(fc.nat(50)), { maxLength: 2 }), {
      seed: 5,
      numRuns: unharmed.calls,
    });

    for (const [callsToLive, laterKills] of recoveryKills.entries()) {
      const { phone, before } = await run(WORK[name], callsToLive);
      expect(phone.process.alive).toBe(false);
      for (const later of laterKills) {
        await phone.launch(later);
      }
      expect([before, halfSent, after]).toContainEqual(evidenceOn(phone, await phone.launch()));
      expectFilesToMatchRows(phone);
    }
  });
});

test('a disk that fills at any step of a restore leaves the old data or the new, whole', async () => {
  const unharmed = await run(WORK['a restore']);
  const after = evidenceOn(unharmed.phone, await unharmed.phone.launch());
  const names = new Set();

  for (let room = 0, isRestored = false; !isRestored; room += 1) {
    const { phone } = await phoneOf('Old Name', 70);
    let writesLeft = room;
    for (const name of ['makeFolder', 'append', 'writeText', 'copy', 'move']) {
      const write = phone.files[name];
      phone.files[name] = (...args) =>
        writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('No space left'));
    }
    isRestored = await restore(phone, backup).catch(() => false);
    writesLeft = Infinity;

    const evidence = evidenceOn(phone, await phone.launch());
    expect([unharmed.before, after]).toContainEqual(evidence);
    expectFilesToMatchRows(phone);
    names.add(evidence.name);
  }
  expect([...names]).toEqual(['Old Name', 'New Name']);
});

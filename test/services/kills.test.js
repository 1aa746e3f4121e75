import fc from 'fast-check';
import { createPhone, noticesOf } from '../fakes/phone';
import { script, toneAt } from '../fakes/signals';
import { msIn } from '../fakes/wavBytes';

const PHASES = ['start', 'listen', 'stop'];

/** Runs a session until `callsToLive` device calls are spent. Tells what had happened by then. */
async function runSession({ sounds, headerBytes, unreportedBytes }, callsToLive = Infinity) {
  const phone = await createPhone({ headerBytes });
  const app = await phone.launch();
  const process = Object.assign(phone.process, { calls: 0, callsToLive });
  const marks = [process.calls];
  const opened = new Map();
  let heardMs = 0;
  app.stores.live.subscribe(live => live.incidents.forEach(span => opened.set(span.startMs, span)));

  await Promise.race([process.died, app.monitoring.start()]);
  marks.push(process.calls);
  for (const db of script(...sounds)) {
    if (process.alive) {
      heardMs += 250;
      phone.microphone.deliver(toneAt(db));
    }
  }
  marks.push(process.calls);
  phone.microphone.write(Buffer.alloc(unreportedBytes));
  await Promise.race([process.died, app.monitoring.stop()]);
  marks.push(process.calls);
  return { phone, marks, heardMs, opened: [...opened.values()] };
}

const fraction = fc.noBias(fc.integer({ min: 0, max: 999 })).map(thousandths => thousandths / 1000);

const nights = fc.record({
  sounds: fc.array(fc.tuple(fc.constantFrom(35, 70), fc.constantFrom(0.5, 2.25, 6)), {
    minLength: 4,
  }),
  headerBytes: fc.constantFrom(44, 4096),
  unreportedBytes: fc.nat(9001),
  killAt: fraction,
  recoveryKills: fc.array(fc.noBias(fc.nat(50)), { maxLength: 2 }),
});

test.each(PHASES)(
  'a kill at any point of the %s, and of recovery, loses no evidence',
  async phase => {
    await fc.assert(
      fc.asyncProperty(nights, async night => {
        const [from, to] = (await runSession(night)).marks.slice(PHASES.indexOf(phase));
        const { phone, heardMs, opened } = await runSession(
          night,
          Math.floor(from + night.killAt * (to - from)),
        );
        expect(phone.process.alive).toBe(false);
        for (const callsToLive of night.recoveryKills) {
          await phone.launch(callsToLive);
        }

        const app = await phone.launch();
        const sessions = app.database.sessions.newest(9);
        expect(phone.files.paths()).toEqual(sessions.map(({ audioUri }) => audioUri));
        expect(phone.notifier.ongoing).toBeNull();
        const incidents = app.database.incidents.all({});
        expect(incidents).toMatchObject(opened);
        const [{ seconds }] = phone.sql.execute('SELECT count(*) AS seconds FROM levelSamples');
        expect(heardMs - seconds * 1000).toBeLessThanOrEqual(1000);

        for (const session of sessions) {
          const audioMs = msIn(phone.files.bytesOf(session.audioUri));
          expect(audioMs).toBeGreaterThanOrEqual(heardMs);
          expect(audioMs - seconds * 1000).toBeLessThanOrEqual(2000);
          expect(session.durationMs).toBe(Math.floor(audioMs));
          expect(phase === 'stop' ? ['interrupted', 'saved'] : ['interrupted']).toContain(
            session.state,
          );
          expect(noticesOf(app)).toEqual(session.state === 'saved' ? [] : ['killed']);
          for (const { clipStartMs, clipEndMs, startMs, endMs } of incidents) {
            const order = [0, clipStartMs, startMs, endMs, clipEndMs, audioMs];
            expect(order).toEqual([...order].sort((a, b) => a - b));
          }
        }
      }),
      { seed: 3, numRuns: 100 },
    );
  },
);

test('audio under a header that was never written is kept', async () => {
  const { phone } = await runSession({ sounds: [[70, 60]], unreportedBytes: 0 }, 60);
  const [path] = phone.files.paths();
  const audioMs = (phone.files.bytesOf(path).length - 44) / 32;
  await phone.files.overwriteStart(path, Buffer.alloc(44).toString('base64'));
  await phone.launch();
  expect(audioMs).toBeGreaterThan(2000);
  expect(msIn(phone.files.bytesOf(path))).toBe(audioMs);
});

import { createPhone } from '../fakes/phone';
import { headerOf, msIn, pcmIn } from '../fakes/wavBytes';
import { incidentIn } from '../records';
import { digest, recordNight } from './recordedNight';

function clipsOf(phone, { database }) {
  const pcm = pcmIn(phone.files.bytesOf(database.sessions.newest(1)[0].audioUri));
  return database.incidents
    .all({})
    .map(({ clipStartMs, clipEndMs }) => digest(pcm.subarray(clipStartMs * 32, clipEndMs * 32)));
}

describe('Keep only the clips', () => {
  test.each([44, 4096])('keeps each clip byte for byte (header of %d bytes)', async headerBytes => {
    const { phone, app, session } = await recordNight({ headerBytes });
    const clips = clipsOf(phone, app);
    const promisedBytes = session.audioBytes - app.sessionAudio.spareBytesOf(session);

    await app.sessionAudio.keepOnlyClips(session.id);

    const { audioUri, audioBytes, durationMs } = app.database.sessions.find(session.id);
    expect(new Set(clips).size).toBe(3);
    expect(clipsOf(phone, app)).toEqual(clips);
    expect(phone.files.paths()).toEqual([audioUri]);
    expect([msIn(phone.files.bytesOf(audioUri)), audioBytes, durationMs]).toEqual([
      60_000,
      promisedBytes,
      101_000,
    ]);

    app.incidents.remove([app.database.incidents.all({})[0].id]);
    await app.sessionAudio.keepOnlyClips(session.id);
    expect(clipsOf(phone, app)).toEqual(clips.slice(1));
  });

  test('a kill at any step leaves the old audio or the new', async () => {
    const outcomes = new Set();
    for (let calls = 0, wasKilled = true; wasKilled; calls += 1) {
      const { phone, app, session } = await recordNight();
      const clips = clipsOf(phone, app);
      const { process } = phone;
      process.callsToLive = process.calls + calls;
      await Promise.race([process.died, app.sessionAudio.keepOnlyClips(session.id)]);
      wasKilled = !process.alive;

      const next = await phone.launch();
      expect(clipsOf(phone, next)).toEqual(clips);
      expect(phone.files.paths()).toHaveLength(1);
      outcomes.add(`${wasKilled} ${next.database.sessions.find(session.id).clipsOnly}`);
    }
    expect([...outcomes]).toEqual(['true false', 'true true', 'false true']);
  });

  test.each([0, 1, 2, 3])(
    'a disk that fills at write %d, even silently, leaves the old audio',
    async writes => {
      for (const whenFull of [() => Promise.reject(new Error('No space left')), async () => {}]) {
        const { phone, app, session } = await recordNight();
        const { append } = phone.files;
        let room = writes;
        phone.files.append = (...args) => (room-- > 0 ? append(...args) : whenFull());
        await expect(app.sessionAudio.keepOnlyClips(session.id)).rejects.toThrow(/space/);
        expect(phone.files.paths()).toEqual([session.audioUri]);
        expect(app.database.sessions.find(session.id)).toEqual(session);
      }
    },
  );

  test('a database that fails during the switch leaves the old audio and clip places', async () => {
    const { phone, app, session } = await recordNight();
    const clips = clipsOf(phone, app);
    jest.spyOn(app.database.sessions, 'update').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    await expect(app.sessionAudio.keepOnlyClips(session.id)).rejects.toThrow(/full/);
    expect(clipsOf(phone, app)).toEqual(clips);
    expect(phone.files.paths()).toEqual([session.audioUri]);
  });

  test('the old audio stays until the rows that replace it are safe from a power cut', async () => {
    const { phone, app, session } = await recordNight();
    const atCheckpoints = [];
    const { execute } = phone.sql;
    phone.sql.execute = (statement, params) => {
      if (statement.includes('wal_checkpoint')) {
        const [{ clipsOnly }] = execute('SELECT clipsOnly FROM sessions');
        atCheckpoints.push({
          clipsOnly,
          hasOldAudio: phone.files.paths().includes(session.audioUri),
        });
      }
      return execute(statement, params);
    };
    await app.sessionAudio.keepOnlyClips(session.id);
    expect(atCheckpoints).toContainEqual({ clipsOnly: 1, hasOldAudio: true });
    expect(phone.files.paths()).not.toContain(session.audioUri);
  });

  test('an incident that is set aside keeps its clip', async () => {
    const { phone, app, session } = await recordNight();
    const clips = clipsOf(phone, app);
    const { id } = app.database.incidents.all({})[2];
    app.database.incidents.update(id, { setAside: true, judgedBy: 'resident' });
    await app.sessionAudio.keepOnlyClips(session.id);
    app.database.incidents.update(id, { setAside: false });
    expect(clipsOf(phone, app)).toEqual(clips);
  });

  test('an incident that is logged during the copy keeps the audio whole', async () => {
    const { phone, app, session } = await recordNight();
    const stop = app.stores.job.subscribe(({ progress }) => {
      if (progress > 0) {
        stop();
        app.database.incidents.insert(incidentIn(session, 5000, 2000));
      }
    });
    await expect(app.sessionAudio.keepOnlyClips(session.id)).rejects.toThrow(/Try again/);
    expect(phone.files.paths()).toEqual([session.audioUri]);
  });

  test('an 8-hour night with forty incidents falls from 922 MB to under 50, a block at a time', async () => {
    const phone = await createPhone({ writesAudio: false });
    const app = await phone.launch();
    const sounds = Array.from({ length: 80 }, (_, index) => (index % 2 ? [70, 30] : [35, 10]));
    await app.monitoring.start();
    await phone.hear(...sounds);
    const { id, audioUri } = app.database.sessions.findRecording();
    const dataBytes = 8 * 3600 * 32_000;
    const night = Buffer.alloc(44 + dataBytes);
    headerOf({ dataBytes }).copy(night);
    await phone.files.remove(audioUri);
    phone.files.appendBytes(audioUri, night);
    await app.monitoring.stop();
    const read = jest.spyOn(phone.files, 'read');
    const progress = [];
    app.stores.job.subscribe(job => progress.push(job.progress));

    await app.sessionAudio.keepOnlyClips(id);

    expect(Math.round(night.length / 1e6)).toBe(922);
    expect(phone.files.paths().map(path => phone.files.bytesOf(path).length)).toEqual([46_080_044]);
    expect(Math.max(...read.mock.calls.map(([, , length]) => length))).toBeLessThan(1e6);
    expect(new Set(progress).size).toBeGreaterThan(40);
  });
});

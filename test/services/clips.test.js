import { createHash } from 'node:crypto';
import { createPhone, record } from '../fakes/phone';
import { headerOf, msIn, pcmIn } from '../fakes/wavBytes';

const digest = bytes => createHash('sha1').update(bytes).digest('hex');

/** Three incidents. The clips of the first two overlap, and the last ends with the audio. */
async function recordNight(options) {
  const phone = await createPhone(options);
  const app = await phone.launch();
  const session = await record(
    phone,
    app,
    [35, 20],
    [70, 3],
    [36, 5],
    [75, 40],
    [37, 30],
    [80, 2],
    [38, 1],
  );
  return { phone, app, session };
}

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
    const promisedBytes = app.sessionAudio.bytesOfClips(session.id);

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

describe('Share clip', () => {
  test('shares a valid WAV of that clip alone, which goes at the next launch', async () => {
    const { phone, app, session } = await recordNight({ headerBytes: 4096 });
    await app.sessionAudio.shareClip(app.database.incidents.all({})[1], session);

    const [[path, type]] = phone.sharer.share.mock.calls;
    expect([path.split('/').pop(), type]).toEqual([
      'noise-clip-2027-01-07-23-30-28.wav',
      'audio/wav',
    ]);
    expect(digest(pcmIn(phone.files.bytesOf(path)))).toBe(clipsOf(phone, app)[1]);
    expect(app.database.exports.newest(9)).toEqual([]);
    await phone.launch();
    expect(phone.files.paths()).toEqual([session.audioUri]);
  });

  test.each([
    [10, 0],
    [200, 50],
    [390, 101],
  ])('a long clip that peaks at %d s shares five minutes from %d s', async (peakAt, from) => {
    const phone = await createPhone();
    const app = await phone.launch();
    const session = await record(phone, app, [60, peakAt], [85, 1], [60, 400 - peakAt]);
    await app.sessionAudio.shareClip(app.database.incidents.all({})[0], session);

    const [whole, shared] = phone.files.paths().map(path => pcmIn(phone.files.bytesOf(path)));
    expect(digest(shared)).toBe(digest(whole.subarray(from * 32_000, (from + 300) * 32_000)));
  });
});

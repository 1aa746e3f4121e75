import { createPhone, record } from '../fakes/phone';
import { gainBetween, pcmIn, peakDbFSOf, storedPcm } from '../fakes/wavBytes';
import { digest, recordNight } from './recordedNight';

describe('Share clip', () => {
  const sharedPcm = phone => pcmIn(phone.files.bytesOf(phone.sharer.share.mock.lastCall[0]));

  test('shares that clip alone, louder by the gain in its name, until the next launch', async () => {
    const { phone, app, session } = await recordNight({ headerBytes: 4096 });
    const stored = digest(phone.files.bytesOf(session.audioUri));
    await app.sessionAudio.shareClip([app.database.incidents.all({})[1]]);

    const [[path, type]] = phone.sharer.share.mock.calls;
    expect([path.split('/').pop(), type]).toEqual([
      'noise-clip-2027-01-07-23-30-28-gain-19dB.wav',
      'audio/wav',
    ]);
    expect(gainBetween(storedPcm(phone, session, [25, 71]), sharedPcm(phone))).toBe(19);
    expect(peakDbFSOf(sharedPcm(phone))).toBeCloseTo(-3, 0);
    expect(digest(phone.files.bytesOf(session.audioUri))).toBe(stored);
    expect(app.database.exports.newest(9)).toEqual([]);
    await phone.launch();
    expect(phone.files.paths()).toEqual([session.audioUri]);
  });

  test('several incidents are one file, without the pauses and with no moment twice', async () => {
    const { phone, app, session } = await recordNight();
    const clips = storedPcm(phone, session, [17, 71], [95, 101]);
    await app.sessionAudio.keepOnlyClips(session.id);
    await app.sessionAudio.shareClip(app.database.incidents.all({}));
    expect(gainBetween(clips, sharedPcm(phone))).toBe(14);
  });

  test.each([
    [10, 47, false],
    [200, 100, false],
    [200, 100, true],
    [390, 151, true],
  ])(
    'a long clip that peaks %d s in shares five minutes from %d s (clips only: %s)',
    async (peakAt, from, clipsOnly) => {
      const phone = await createPhone();
      const app = await phone.launch();
      const before = [
        [35, 10],
        [70, 3],
        [35, 37],
      ];
      const session = await record(
        phone,
        app,
        ...before,
        [60, peakAt],
        [85, 1],
        [61, 400 - peakAt],
      );
      const wanted = storedPcm(phone, session, [from, from + 300]);
      if (clipsOnly) {
        await app.sessionAudio.keepOnlyClips(session.id);
      }
      await app.sessionAudio.shareClip([app.database.incidents.all({})[1]]);
      expect(gainBetween(wanted, sharedPcm(phone))).toBe(9);
    },
  );

  test('missing audio is said, and nothing is shared', async () => {
    const { phone, app } = await recordNight();
    await phone.files.remove('audio');
    await expect(app.sessionAudio.shareClip(app.database.incidents.all({}))).rejects.toThrow(
      /no longer on this phone/,
    );
    expect(phone.sharer.share).not.toHaveBeenCalled();
  });
});

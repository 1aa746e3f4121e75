import { createPhone, record } from '../fakes/phone';
import { sine } from '../fakes/signals';
import { gainBetween, peakDbFSOf, storedPcm } from '../fakes/wavBytes';

async function recorded(...sounds) {
  const phone = await createPhone();
  const app = await phone.launch();
  const session = await record(phone, app, ...sounds);
  const partsOf = (...spans) =>
    spans.map(([from, to]) => ({ sessionId: session.id, startMs: from * 1000, endMs: to * 1000 }));
  async function play(...spans) {
    app.playback.play(partsOf(...spans));
    await phone.wait(0);
  }
  return { phone, app, session, play, state: app.stores.playback.getState };
}

test.each([
  [35, 45, -17],
  [55, 39, -3],
  [80, 14, -3],
  [96, 0, -1],
])('%d dB is played %d dB louder, and peaks at %d dBFS', async (db, gainDb, peakDbFS) => {
  const { phone, session, play, state } = await recorded([db, 4]);
  await play([0, 4]);
  expect(state().loudness.gainDb).toBe(gainDb);
  expect(gainBetween(storedPcm(phone, session, [0, 4]), phone.player.playing.pcm)).toBe(gainDb);
  expect(peakDbFSOf(phone.player.playing.pcm)).toBeCloseTo(peakDbFS, 0);
});

test('long parts play to their end with one gain, set by a bang far into them', async () => {
  const { phone, session, play, state } = await recorded(
    [50, 100],
    [56, 133],
    [82, 0.25],
    [53, 100],
  );
  const spans = [
    [5, 60],
    [90, 330],
  ];
  await play(...spans);
  await phone.wait(200_000);
  expect(state()).toMatchObject({ playing: true, positionMs: 200_000 });
  await phone.wait(95_000);

  expect(state()).toMatchObject({ playing: false, positionMs: 295_000, failed: false });
  const heard = Buffer.concat(phone.player.heard);
  expect(gainBetween(storedPcm(phone, session, ...spans), heard)).toBe(12);
  expect(phone.files.paths()).toEqual([session.audioUri]);
});

test('no more is read before ten minutes start to play than before one does', async () => {
  const { phone, app, play } = await recorded([60, 600]);
  const read = jest.spyOn(phone.files, 'read');
  const secondsRead = [];
  const { play: start } = phone.player;
  phone.player.play = (...args) => {
    secondsRead.push(read.mock.calls.reduce((sum, [, , length]) => sum + length, 0) / 32_000);
    return start(...args);
  };
  for (const seconds of [60, 600]) {
    read.mockClear();
    await play([0, seconds]);
    app.playback.pause();
  }
  expect(secondsRead[1]).toBe(secondsRead[0]);
  expect(secondsRead[1]).toBeLessThan(45);
});

test('when the system stops a piece, the next does not start', async () => {
  const { phone, session, play, state } = await recorded([60, 60]);
  await play([0, 60]);
  await phone.wait(5000);
  phone.player.playing.interrupt();
  await phone.wait(30_000);

  expect(phone.player.heard).toHaveLength(1);
  expect(state()).toMatchObject({ playing: false, positionMs: 5000, failed: false });
  expect(phone.files.paths()).toEqual([session.audioUri]);
});

test('parts whose audio is gone are passed over', async () => {
  const { phone, session, play, state } = await recorded([70, 5]);
  await play([100, 130], [0, 5]);
  await phone.wait(5000);
  const kept = storedPcm(phone, session, [0, 5]);
  expect(phone.player.heard.map(pcm => gainBetween(kept, pcm))).toEqual([24]);
  expect(state()).toMatchObject({ playing: false, failed: false });
});

test('of two that are started together, only the later is heard', async () => {
  const { phone, session, play } = await recorded([60, 5], [70, 5]);
  await Promise.all([play([0, 5]), play([5, 10])]);
  const later = storedPcm(phone, session, [5, 10]);
  expect(phone.player.heard.map(pcm => gainBetween(later, pcm))).toEqual([24]);
});

test('starting to monitor stops the playing, and nothing plays meanwhile', async () => {
  const { phone, app, play } = await recorded([60, 5]);
  await play([0, 5]);
  await app.monitoring.start();
  await play([0, 5]);
  expect([phone.player.playing, phone.player.heard.length]).toEqual([null, 1]);
});

test.each([
  ['missing audio', phone => phone.files.remove('audio')],
  ['a full disk', phone => (phone.files.append = () => Promise.reject(new Error('No space')))],
])('%s shows as a failure', async (_, spoil) => {
  const { phone, play, state } = await recorded([60, 5]);
  await spoil(phone);
  await play([0, 5]);
  expect(state()).toMatchObject({ playing: false, failed: true });
});

test.each([
  [60, true],
  [120, true],
  [500, false],
])('a tone of %d Hz is low for a phone’s speaker: %s', async (hertz, lowPitched) => {
  const phone = await createPhone();
  const app = await phone.launch();
  await app.monitoring.start();
  phone.microphone.deliver(sine({ amplitude: 300, hertz, samples: 16_000, dc: 500 }));
  const { id } = await app.monitoring.stop();
  expect(await app.playback.loudnessOf([{ sessionId: id, startMs: 0, endMs: 1000 }])).toMatchObject(
    { lowPitched },
  );
});

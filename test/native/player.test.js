import { NativeModules } from 'react-native';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));

// The library's own JavaScript runs. Only its native module is replaced.
const native = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({}),
  setCategory() {},
  prepare(path, _key, _options, done) {
    const exists = path === '/documents/earwitness/audio/night.wav';
    setTimeout(() => (exists ? done(null, { duration: 60 }) : done({ code: -1 })));
  },
  setCurrentTime: jest.fn(),
  getCurrentTime: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
};
NativeModules.RNSound = native;
const { player } = require('../../src/native/player');

const onEnd = jest.fn();
const playFrom = fromMs => player.play('audio/night.wav', fromMs, onEnd);
const reachEndOfFile = () => native.play.mock.lastCall[1](true);
const standAt = (seconds, isPlaying) =>
  native.getCurrentTime.mockImplementation((_key, done) => done(seconds, isPlaying));

beforeEach(() => jest.clearAllMocks());

test('plays from the clip to the end of the file', async () => {
  const sound = await playFrom(12_500);
  expect(native.setCurrentTime).toHaveBeenCalledWith(expect.any(Number), 12.5);
  standAt(13.25, true);
  expect(await sound.positionMs()).toBe(13_250);

  reachEndOfFile();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(native.release).toHaveBeenCalledTimes(1);
});

test('a released sound reports no end and still gives its position', async () => {
  const sound = await playFrom(1000);
  sound.release();
  sound.release();
  reachEndOfFile();

  expect(await sound.positionMs()).toBe(1000);
  expect(native.release).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('a sound that the system paused ends, so that it cannot restart', async () => {
  const sound = await playFrom(1000);
  standAt(2, false);
  await sound.positionMs();

  expect(native.release).toHaveBeenCalled();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a missing file or a position past the end rejects', async () => {
  await expect(player.play('audio/gone.wav', 0, onEnd)).rejects.toThrow('Cannot play');
  await expect(playFrom(60_000)).rejects.toThrow('ends before');
  expect(native.play).not.toHaveBeenCalled();
});

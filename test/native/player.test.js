import { NativeModules } from 'react-native';

jest.useFakeTimers({ advanceTimers: true });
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
  getCurrentTime: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
};
NativeModules.RNSound = native;
const { player } = require('../../src/native/player');

const onEnd = jest.fn();
const play = () => player.play('audio/night.wav', onEnd);
const reachEndOfFile = () => native.play.mock.lastCall[1](true);
const standAt = (seconds, isPlaying) =>
  native.getCurrentTime.mockImplementation((_key, done) => done(seconds, isPlaying));

beforeEach(() => jest.clearAllMocks());

test('plays a file to its end', async () => {
  const sound = await play();
  standAt(13.25, true);
  expect(await sound.positionMs()).toBe(13_250);

  reachEndOfFile();
  expect(onEnd.mock.calls).toEqual([[true]]);
  expect(native.release).toHaveBeenCalledTimes(1);
});

test('a released sound reports no end and still gives its position', async () => {
  const sound = await play();
  standAt(1, true);
  await sound.positionMs();
  sound.release();
  sound.release();
  reachEndOfFile();

  expect(await sound.positionMs()).toBe(1000);
  expect(native.release).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('a sound that the system paused ends unfinished, so that nothing plays on', async () => {
  const sound = await play();
  standAt(2, false);
  await sound.positionMs();
  jest.runOnlyPendingTimers();

  expect(native.release).toHaveBeenCalled();
  expect(onEnd.mock.calls).toEqual([[false]]);
});

test('a sound that is seen at rest just before its end is reported has finished', async () => {
  const sound = await play();
  standAt(0, false);
  await sound.positionMs();
  reachEndOfFile();
  jest.runOnlyPendingTimers();

  expect(onEnd.mock.calls).toEqual([[true]]);
});

test('a missing file rejects', async () => {
  await expect(player.play('audio/gone.wav', onEnd)).rejects.toThrow('Cannot play');
  expect(native.play).not.toHaveBeenCalled();
});

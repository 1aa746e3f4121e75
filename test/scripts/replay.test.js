import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pcmOf, script } from '../fakes/signals';
import { headerOf } from '../fakes/wavBytes';

const folder = mkdtempSync(join(tmpdir(), 'earwitness-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const pcm = pcmOf(script([35, 1], [70, 0.5], [35, 1], [70, 0.5], [35, 0.5], [70, 0.5]));
const wavOf = format => Buffer.concat([headerOf({ dataBytes: pcm.length, ...format }), pcm]);

function replay(bytes, ...options) {
  const path = join(folder, 'nächtlicher Lärm.wav');
  writeFileSync(path, bytes);
  return spawnSync('npm', ['run', '-s', 'replay', '--', path, ...options], { encoding: 'utf8' });
}

test('prints a file’s incidents as JSON', () => {
  expect(JSON.parse(replay(wavOf()).stdout)).toEqual([]);
  expect(
    JSON.parse(replay(wavOf({ length: 4096 }), '--bursts', '--weighting', 'A').stdout),
  ).toEqual([{ startMs: 1000, endMs: 4000, peakDb: 70, avgDb: 67, bursts: 3, loudMs: 1500 }]);
});

test.each([
  [/2 channels.*44100 Hz/, wavOf({ rate: 44_100, channels: 2 })],
  [/not a WAV file/, 'ID3 and so on'],
])('names what is wrong with any other file: %s', (message, bytes) => {
  expect(replay(bytes)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});

test('prints its sounds and their groups instead, when asked', () => {
  expect(JSON.parse(replay(wavOf(), '--sounds').stdout)).toEqual(
    [1000, 2500, 3500].map(startMs => ({ startMs, endMs: startMs + 500, group: 0 })),
  );
});

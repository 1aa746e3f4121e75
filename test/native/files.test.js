import { fakeFs, filesInSandbox, sandbox } from './fakeFs';
import { getFreeDiskStorage } from 'react-native-device-info';
import { files } from '../../src/native/files';

jest.mock('react-native-fs', () => require('./fakeFs').fakeFs);
jest.mock('react-native-device-info', () => ({ getFreeDiskStorage: jest.fn() }));

test('a header is replaced without touching the audio after it', async () => {
  await files.makeFolder('audio');
  await files.append('audio/night.wav', btoa('0000'));
  await files.append('audio/night.wav', btoa('samples'));
  await files.overwriteStart('audio/night.wav', btoa('RIFF'));

  expect(await files.size('audio/night.wav')).toBe(11);
  expect(atob(await files.read('audio/night.wav', 2, 5))).toBe('FFsam');
});

test('a missing path is not an error', async () => {
  expect(await files.size('audio/night.wav')).toBeNull();
  await expect(files.remove('audio')).resolves.toBeUndefined();
});

test('a folder is listed to its depth, also after it has been moved', async () => {
  await files.makeFolder('staging/exports/1');
  await files.writeText('staging/a.txt', 'abc');
  await files.copy('staging/a.txt', 'staging/exports/1/b.txt');
  await files.move('staging', 'replacement');

  expect(await files.list('staging')).toEqual([]);
  expect(await files.list('replacement')).toMatchObject([
    { path: 'replacement/a.txt', bytes: 3 },
    { path: 'replacement/exports/1/b.txt', bytes: 3 },
  ]);
  expect(await files.sha256('replacement/exports/1/b.txt')).toMatch(/^ba7816bf8f01cfea/);
});

test('clearing removes shared clips and stray copies, and nothing else', async () => {
  await files.makeFolder('exports/1');
  await files.writeText('exports/1/log.csv', 'kept');
  await files.makeFolder('temporary/session');
  await files.append('temporary/session/clip.wav', btoa('clip'));
  await fakeFs.mkdir(`${sandbox}/tmp/sheet`);
  for (const name of ['PDF_1.pdf', 'sheet/log.csv', 'sheet/state.db']) {
    await fakeFs.writeFile(`${sandbox}/tmp/${name}`, '');
  }
  await fakeFs.mkdir(`${sandbox}/caches/A1B2`);
  await fakeFs.writeFile(`${sandbox}/caches/A1B2/picked.zip`, '');
  expect(filesInSandbox()).toContain('caches/temporary/session/clip.wav');

  await files.clearTemporary();

  expect(filesInSandbox()).toEqual([
    'documents/earwitness/exports/1/log.csv',
    'tmp/sheet/state.db',
  ]);
});

test.each([
  [900, 400, 400],
  [400, 900, 400],
  [0, 900, 0],
  [400, -1, 400],
  [400, 0, 400],
  ['an error', 900, 900],
  ['an error', -1, null],
])('free space of %s and %s counts as %s', async (freeSpace, fromDeviceInfo, expected) => {
  if (freeSpace === 'an error') fakeFs.getFSInfo.mockRejectedValue(new Error('ENOENT'));
  else fakeFs.getFSInfo.mockResolvedValue({ freeSpace });
  getFreeDiskStorage.mockResolvedValue(fromDeviceInfo);

  expect(await files.freeBytes()).toBe(expected);
});

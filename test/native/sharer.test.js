import { readFileSync } from 'node:fs';
import Share from 'react-native-share';
import { DATABASE_FILE, FOLDERS } from '../../src/domain/storage/folders';
import { sharer } from '../../src/native/sharer';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  CachesDirectoryPath: '/cache',
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharePaths = readFileSync('android/app/src/main/res/xml/share_download_paths.xml', 'utf8');
const reachable = [...sharePaths.matchAll(/<(\w+)-path .* path="(.+)"/g)].map(
  ([, root, path]) => `file:///${root}/${path}`,
);

test('a cancelled sheet is not a failure', async () => {
  await sharer.share('exports/1/report.pdf', 'application/pdf');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///files/earwitness/exports/1/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('several files go to one sheet', async () => {
  await sharer.share(['exports/1/report.pdf', 'temporary/a.wav'], '*/*');
  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///files/earwitness/exports/1/report.pdf', 'file:///cache/temporary/a.wav'],
    type: '*/*',
    failOnCancel: false,
  });
});

test.each([
  [FOLDERS.exports, true],
  [FOLDERS.temporary, true],
  // The damaged-database screen shares sessions' own files.
  [FOLDERS.audio, true],
  [FOLDERS.staging, false],
  [DATABASE_FILE, false],
])("Android's file provider reaches %s: %s", async (folder, isReachable) => {
  await sharer.share(`${folder}/1/file`, 'audio/wav');
  const [{ url }] = Share.open.mock.lastCall;
  expect(reachable.some(root => url.startsWith(root))).toBe(isReachable);
});

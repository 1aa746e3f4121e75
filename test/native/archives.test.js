import { cancel, subscribe, unzip, zip } from 'react-native-zip-archive';
import { archives } from '../../src/native/archives';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  zip: jest.fn(),
  unzip: jest.fn(),
  cancel: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
}));

const report = progress => subscribe.mock.lastCall[0]({ progress });

beforeEach(() => jest.clearAllMocks());

test('a folder is zipped as a list, with its progress', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => report(0.5));
  await archives.zip('staging', 'temporary/a.zip', onProgress);

  expect(zip).toHaveBeenCalledWith(['/documents/earwitness/staging'], '/caches/temporary/a.zip', 0);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(subscribe.mock.results[0].value.remove).toHaveBeenCalled();
});

test.each([
  ['stops', () => Promise.reject(new Error('Operation cancelled'))],
  ['finishes anyway', async () => {}],
])('cancelled work rejects with the caller’s reason when the library %s', async (_, end) => {
  unzip.mockImplementation(() => {
    report(0.5);
    return end();
  });
  const unzipping = archives.unzip('temporary/a.zip', 'staging', () => {
    throw new Error('Enough');
  });
  await expect(unzipping).rejects.toThrow('Enough');
  expect(cancel).toHaveBeenCalled();
});

import { fakeFs, filesInSandbox, sandbox } from './fakeFs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { filePicker } from '../../src/native/filePicker';

jest.mock('react-native-fs', () => require('./fakeFs').fakeFs);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://downloads/7', size: 3 }]),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

test('a picked file reaches its path, and the library’s own folder goes', async () => {
  await fakeFs.mkdir(`${sandbox}/caches/temporary`);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    await fakeFs.mkdir(`${sandbox}/caches/own folder`);
    await fakeFs.writeFile(`${sandbox}/caches/own folder/${fileName}`, 'zip');
    return [{ status: 'success', localUri: `file://${sandbox}/caches/own%20folder/${fileName}` }];
  });

  const picked = await filePicker.pick();
  await picked.copyTo('temporary/a.zip');

  expect([picked.bytes, filesInSandbox()]).toEqual([3, ['caches/temporary/a.zip']]);
  expect(await fakeFs.readdir(`${sandbox}/caches`)).toEqual(['temporary']);
});

test('saving leaves the source in place', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);
  expect(await filePicker.save('temporary/a b.zip', 'application/zip')).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [`file://${sandbox}/caches/temporary/a%20b.zip`],
    fileName: 'a b.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('failures that the library resolves with are errors', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
  await expect((await filePicker.pick()).copyTo('temporary/a.zip')).rejects.toThrow('Offline');
  await expect(filePicker.save('temporary/a.zip', 'application/zip')).rejects.toThrow('No data');
});

test('cancelling is no error', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pick()).toBeNull();
  expect(await filePicker.save('temporary/a.zip', 'application/zip')).toBe(false);
});

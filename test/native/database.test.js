import { mkdir } from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';
import { databaseAccess } from '../../src/native/database';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));
jest.mock('react-native-nitro-sqlite', () => {
  let isOpen = false;
  function become(state) {
    if (isOpen === state) throw new Error(state ? 'Already open' : 'Not open');
    isOpen = state;
  }
  return {
    NitroSQLite: { native: { close: () => become(false) } },
    open: jest.fn(() => {
      become(true);
      return { execute: (statement, params) => ({ rows: { _array: [{ statement, params }] } }) };
    }),
  };
});

const { openDatabase } = databaseAccess;

beforeEach(() => jest.clearAllMocks());

test('the database lies in a folder that is kept out of backups', async () => {
  await openDatabase();

  expect(mkdir).toHaveBeenCalledWith('/documents/earwitness', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({ name: 'earwitness.sqlite', location: 'earwitness' });
});

test('it does not open when that folder cannot be made', async () => {
  mkdir.mockRejectedValueOnce(new Error('No space'));
  await expect(openDatabase()).rejects.toThrow('No space');
  expect(open).not.toHaveBeenCalled();
});

test('it opens and answers after a reload left it open', async () => {
  await openDatabase();
  const sql = await openDatabase();
  expect(sql.execute('SELECT ?', [1])).toEqual([{ statement: 'SELECT ?', params: [1] }]);
});

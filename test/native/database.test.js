import { mkdir } from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';
import { databaseAccess } from '../../src/native/database';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));
jest.mock('react-native-nitro-sqlite', () => {
  const openNames = new Set();
  function close(name) {
    if (!openNames.delete(name)) throw new Error('Not open');
  }
  return {
    NitroSQLite: { native: { close } },
    open: jest.fn(({ name }) => {
      if (openNames.has(name)) throw new Error('Already open');
      openNames.add(name);
      return {
        execute: (statement, params) => ({ rows: { _array: [{ statement, params }] } }),
        executeAsync: jest.fn(),
        attach: jest.fn(),
        close: jest.fn(() => close(name)),
        delete: jest.fn(() => close(name)),
      };
    }),
  };
});

const { openDatabase, closeDatabase, copyDatabase, withDatabaseCopy } = databaseAccess;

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

test('a closed connection cannot reach the database that replaced its own', async () => {
  const old = await openDatabase();
  await closeDatabase();
  await closeDatabase();
  await openDatabase();
  expect(() => old.execute('DELETE FROM sessions')).toThrow('closed');
});

test('a copy is made on a connection of its own, which leaves no file', async () => {
  await copyDatabase('staging/records.sqlite');
  const copier = open.mock.results[0].value;
  expect(copier.attach).toHaveBeenCalledWith('earwitness.sqlite', 'source', 'earwitness');
  expect(copier.executeAsync).toHaveBeenCalledWith('VACUUM source INTO ?', [
    '/documents/earwitness/staging/records.sqlite',
  ]);
  expect(copier.delete).toHaveBeenCalled();
});

test('a copy is closed after work that fails', async () => {
  const work = () => Promise.reject(new Error('Damaged'));
  await expect(withDatabaseCopy('staging/records.sqlite', work)).rejects.toThrow('Damaged');
  expect(open).toHaveBeenCalledWith({ name: 'records.sqlite', location: 'earwitness/staging' });
  expect(open.mock.results[0].value.close).toHaveBeenCalled();
});

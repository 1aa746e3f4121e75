import fs from 'node:fs';
import { version } from 'react-native-nitro-modules/package.json';
import initSqlJs from 'sql.js';
import { connectSqlJs } from '../../../dev/standIns/sqlJs';
import { folders } from '../system';

let Database;
beforeAll(async () => ({ Database } = await initSqlJs()));

/** The library knows a connection by its file's name, whatever the folder. */
const connections = new Map();

function connectionTo(name) {
  if (!connections.has(name)) throw new Error(`${name} is not open`);
  return connections.get(name);
}

function pathOf(name, location) {
  fs.mkdirSync(`${folders.documents}/${location}`, { recursive: true });
  return `${folders.documents}/${location}/${name}`;
}

/** A blob arrives as an ArrayBuffer, and the columns in no particular order. */
const asNitroRow = row =>
  Object.fromEntries(
    Object.entries(row)
      .reverse()
      .map(([column, value]) => [column, ArrayBuffer.isView(value) ? value.slice().buffer : value]),
  );

const execute = (name, query, params) => ({
  results: connectionTo(name).sql.execute(query, params).map(asNitroRow),
});

/** sql.js has files of its own, in memory: the copy goes to one of those first. */
function vacuumInto(name, query, [path]) {
  const copy = new Database();
  const result = execute(name, query, [copy.filename]);
  fs.writeFileSync(path, copy.export(), { flag: 'wx' });
  return result;
}

/** Writes through the descriptor, so a file that was replaced while open keeps none of it. */
function close(name) {
  const { file, database } = connectionTo(name);
  fs.ftruncateSync(file);
  fs.writeSync(file, database.export());
  fs.closeSync(file);
  connections.delete(name);
}

const NitroSQLite = {
  close,
  execute,
  executeAsync: async (name, query, params) =>
    (/^VACUUM .*INTO/.test(query) ? vacuumInto : execute)(name, query, params),

  open(name, location) {
    if (connections.has(name)) throw new Error(`${name} is already open`);
    const path = pathOf(name, location);
    const file = fs.openSync(path, 'a');
    const database = new Database(fs.readFileSync(path));
    connections.set(name, { path, file, database, sql: connectSqlJs(database) });
  },

  attach(name, otherName, alias, location) {
    const otherPath = pathOf(otherName, location);
    const { database } = [...connections.values()].find(({ path }) => path === otherPath);
    execute(name, `ATTACH DATABASE '${database.filename}' AS ${alias}`);
  },

  drop(name, location) {
    fs.rmSync(pathOf(name, location));
    close(name);
  },
};

const HYBRID_OBJECTS = { NitroSQLite, NitroSQLiteOnLoad: { init() {} } };

export const NitroModules = {
  install() {
    global.NitroModulesProxy = { version, createHybridObject: name => HYBRID_OBJECTS[name] };
  },
};

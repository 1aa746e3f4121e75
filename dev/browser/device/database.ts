import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Files, SqlValue } from '../../../src/types';
import type { DatabasePatch } from '../../server/protocol';
import { connectSqlJs, type SqlJsConnection } from '../../standIns/sqlJs';
import { createSqlJsAccess } from '../../standIns/sqlJsAccess';
import { usePhone } from '../phoneState';
import { base64Of } from './base64';
import type { Store } from './store';

/** SQLite's page size. */
const BLOCK_BYTES = 4096;
const WORD_BYTES = Int32Array.BYTES_PER_ELEMENT;

export const loadSqlJs = () => initSqlJs({ locateFile: () => wasmUrl });

const wordsOf = (bytes: Uint8Array) =>
  new Int32Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / WORD_BYTES));

function changedPositions(before: Uint8Array, after: Uint8Array) {
  const [oldWords, newWords] = [wordsOf(before), wordsOf(after)];
  const positions: number[] = [];
  for (let position = 0; position < after.length; position += BLOCK_BYTES) {
    const end = (position + BLOCK_BYTES) / WORD_BYTES;
    let word = position / WORD_BYTES;
    while (word < end && oldWords[word] === newWords[word]) {
      word += 1;
    }
    if (word < end) {
      positions.push(position);
    }
  }
  return positions;
}

/** Blocks until the patch is on disk, so that no reload can overtake it. False when unsure. */
function deliver(url: string, patch: DatabasePatch) {
  const body = JSON.stringify([patch]);
  const request = new XMLHttpRequest();
  request.open('POST', url, false);
  try {
    request.send(body);
  } catch {
    // A page that is closing may not block, but it may leave a beacon.
    navigator.sendBeacon(url, body);
  }
  const isSaved = request.status === 200;
  const reason = request.responseText || 'The dev server is not answering.';
  usePhone.setState({ saveFailure: isSaved ? null : reason });
  return isSaved;
}

/** SQLite runs in the page. After each write, the blocks that changed go to the store's file. */
async function openDatabase(store: Store): Promise<SqlJsConnection> {
  const writer = crypto.randomUUID();
  const [{ Database }, file] = await Promise.all([
    loadSqlJs(),
    store.post('claimDatabase', writer).then(response => response.arrayBuffer()),
  ]);
  let previous: Uint8Array = new Uint8Array(file);
  const sql = connectSqlJs(new Database(previous.slice()));
  let unsaved: number[] = [];
  let revision = 0;
  let isSaveQueued = false;

  function save() {
    isSaveQueued = false;
    const bytes = sql.snapshot();
    unsaved = [...new Set([...unsaved, ...changedPositions(previous, bytes)])];
    previous = bytes;
    const blocks = unsaved.map(position => ({
      position,
      base64: base64Of(bytes.subarray(position, position + BLOCK_BYTES)),
    }));
    const patch = { writer, revision: ++revision, fileBytes: bytes.length, blocks };
    if (blocks.length > 0 && deliver(store.urlOf('patchDatabase'), patch)) {
      unsaved = [];
    }
  }

  return {
    snapshot: sql.snapshot,
    execute<Row>(statement: string, params?: SqlValue[]) {
      const rows = sql.execute<Row>(statement, params);
      if (!isSaveQueued && !/^\s*SELECT/.test(statement)) {
        isSaveQueued = true;
        // Transactions are synchronous, so this runs after the commit and before any reload.
        queueMicrotask(save);
      }
      return rows;
    },
  };
}

export const createDatabaseAccess = (store: Store, files: Files) =>
  createSqlJsAccess(loadSqlJs, files, () => openDatabase(store));

import { createHash } from 'node:crypto';
import { isMeasured } from '../src/domain/diary/incidents';
import { createPhone } from './fakes/phone';
import { installFormat1 } from './formats/format1';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** A phone with five varied sessions and three exports, as version 1.0.0 left it. */
export async function createUsedPhone() {
  const phone = await createPhone();
  await installFormat1(phone);
  return phone;
}

export const rowsOf = ({ sql }) =>
  Object.fromEntries(
    sql
      .execute("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => [name, sql.execute(`SELECT * FROM ${name}`)]),
  );

export const filesOf = ({ files }, prefix = '') =>
  Object.fromEntries(
    files
      .paths()
      .filter(path => path.startsWith(prefix))
      .map(path => [path, sha256(files.bytesOf(path))]),
  );

/** Every row and file. */
export const everythingOn = phone => ({ rows: rowsOf(phone), files: filesOf(phone) });

/** Each measured incident, with its clip's bytes in place of where they lie. */
export const clipsOf = ({ files }, { database }) =>
  database.incidents
    .all({ setAside: 'too' })
    .filter(isMeasured)
    .map(({ clipStartMs, clipEndMs, ...incident }) => {
      const wav = files.bytesOf(database.sessions.find(incident.sessionId).audioUri);
      const clip = wav.subarray(44 + clipStartMs * 32, 44 + clipEndMs * 32);
      return { ...incident, clipBytes: clip.length, clip: sha256(clip) };
    });

export async function backUp(phone, app) {
  await app.backup.save();
  return phone.filePicker.saved.at(-1).bytes;
}

/** Gives the runtime that is running afterwards. */
export async function restore({ filePicker, launcher }, bytes) {
  filePicker.toPick = bytes;
  await launcher.restore.replaceWithChosen(await launcher.restore.choose());
  return launcher.launched();
}

export function zeroPageOf({ sql }, table) {
  const [{ rootpage = 1 } = {}] = sql.execute('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    table,
  ]);
  sql.replaceFile(sql.snapshot().fill(0, (rootpage - 1) * 4096, rootpage * 4096));
}

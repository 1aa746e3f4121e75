import { clamp } from '../../domain/metering/level';
import type { Span, Sql } from '../../types';
import type { SoundNote, Spectrum } from '../../types';
import type { Stored } from '../statements';

const SERIAL_OF_SESSION = '(SELECT serial FROM sessions WHERE id = ?)';
const LOWEST_DB = -35;

/** A byte for each value, in half decibels. As JSON, a night's spectra would take 2 MB. */
const pack = (spectrum: Spectrum) =>
  btoa(String.fromCharCode(...spectrum.map(db => clamp(Math.round((db - LOWEST_DB) * 2), 0, 255))));

function unpack(text: string) {
  const bytes = atob(text);
  const spectrum: Spectrum = [];
  for (let at = 0; at < bytes.length; at++) {
    spectrum.push(bytes.charCodeAt(at) / 2 + LOWEST_DB);
  }
  return spectrum;
}

export const createSoundNoteRepository = (sql: Sql) => ({
  insert(sessionId: string, { startMs, kind, levels, flatDb, clipped, spectrum }: SoundNote) {
    sql.execute(`INSERT INTO soundNotes VALUES (${SERIAL_OF_SESSION}, ?, ?, ?, ?, ?, ?)`, [
      sessionId,
      startMs,
      kind,
      JSON.stringify(levels),
      flatDb,
      Number(clipped),
      spectrum && pack(spectrum),
    ]);
  },

  /** Those that start in the span, in order. */
  within: (sessionId: string, { startMs, endMs }: Span): SoundNote[] =>
    sql
      .execute<Stored<SoundNote>>(
        `SELECT startMs, kind, levels, flatDb, clipped, spectrum FROM soundNotes
         WHERE sessionSerial = ${SERIAL_OF_SESSION} AND startMs >= ? AND startMs < ?
         ORDER BY startMs, kind`,
        [sessionId, startMs, endMs],
      )
      .map(row => ({
        ...row,
        levels: JSON.parse(row.levels),
        clipped: !!row.clipped,
        spectrum: row.spectrum === null ? null : unpack(row.spectrum),
      })),

  removeAll(sessionId: string) {
    sql.execute(`DELETE FROM soundNotes WHERE sessionSerial = ${SERIAL_OF_SESSION}`, [sessionId]);
  },
});

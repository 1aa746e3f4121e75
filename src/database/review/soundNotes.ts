import { clamp } from '../../domain/numbers/clamp';
import type { SoundNote, Span, Spectrum, Sql } from '../../types';
import type { Stored } from '../statements';
import { SERIAL_OF_SESSION } from '../statements';

const LOWEST_DB = -35;
const NO_LEVEL = 255;

// Lists are stored as base64 bytes. As JSON, a night's would take some megabytes more.
const pack = (bytes: number[]) => btoa(String.fromCharCode(...bytes));

/** A byte for each value, in half decibels. */
const packSpectrum = (spectrum: Spectrum) =>
  pack(spectrum.map(db => clamp(Math.round((db - LOWEST_DB) * 2), 0, 255)));

function unpackSpectrum(text: string) {
  const bytes = atob(text);
  const spectrum: Spectrum = [];
  for (let at = 0; at < bytes.length; at++) {
    spectrum.push(bytes.charCodeAt(at) / 2 + LOWEST_DB);
  }
  return spectrum;
}

/** Two bytes for each level: its whole decibels, and its tenths. */
const packLevels = (levels: SoundNote['levels']) =>
  pack(
    levels.flatMap(db =>
      db === null ? [NO_LEVEL, 0] : [Math.floor(db), Math.round((db % 1) * 10)],
    ),
  );

function unpackLevels(text: string) {
  const bytes = atob(text);
  const levels: SoundNote['levels'] = [];
  for (let at = 0; at < bytes.length; at += 2) {
    const whole = bytes.charCodeAt(at);
    levels.push(whole === NO_LEVEL ? null : (whole * 10 + bytes.charCodeAt(at + 1)) / 10);
  }
  return levels;
}

export const createSoundNoteRepository = (sql: Sql) => ({
  insert(sessionId: string, { startMs, kind, levels, flatDb, clipped, spectrum }: SoundNote) {
    sql.execute(`INSERT INTO soundNotes VALUES (${SERIAL_OF_SESSION}, ?, ?, ?, ?, ?, ?)`, [
      sessionId,
      startMs,
      kind,
      packLevels(levels),
      flatDb,
      Number(clipped),
      spectrum && packSpectrum(spectrum),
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
        levels: unpackLevels(row.levels),
        clipped: !!row.clipped,
        spectrum: row.spectrum === null ? null : unpackSpectrum(row.spectrum),
      })),

  removeAll(sessionId: string) {
    sql.execute(`DELETE FROM soundNotes WHERE sessionSerial = ${SERIAL_OF_SESSION}`, [sessionId]);
  },
});

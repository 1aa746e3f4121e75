import type { Sound, SoundNote, Spectrum } from '../../types';
import { READ_MS } from '../audio/pcm';
import { evenSample } from '../lists/picking';
import { energyOf } from '../metering/level';
import { forEachInSteps, type Steps } from '../work/steps';
import { NEW_BACKGROUND_DB } from './listener';
import { printOf, STEADY_SHAPE } from './print';
import { createQuietLevel, isClearBackground, standsAboveQuiet } from './quiet';
import { BANDS } from './spectrum';
import { meanOf } from './vectors';

/** One read's spectrum is rough, so a steady sound's print is the mean of its last few. */
const SPECTRA_PER_PRINT = 4;
const ROOM_SPECTRA = 200;
const FAINT_DB = 14;
export const NONE = -1;

/** A session as its review sees it. */
export interface Heard {
  /** In order. */
  sounds: Sound[];
  /** For each read, its level in tenths of a decibel, or NONE where it could not be used. */
  tenthsDb: Int16Array;
  /** For each read, the place in `sounds` of the sound that it belongs to, or NONE. */
  soundAt: Int32Array;
}

const bandsOf = (spectrum: Spectrum) => spectrum.slice(0, BANDS).map(energyOf);

function roomBandsOf(notes: SoundNote[], quietDb: number): number[] {
  const calm = notes.flatMap(({ kind, flatDb, spectrum }) =>
    kind === 'background' && spectrum && flatDb < quietDb + NEW_BACKGROUND_DB ? [spectrum] : [],
  );
  return calm.length > 0
    ? meanOf(evenSample(calm, ROOM_SPECTRA).map(bandsOf))
    : Array(BANDS).fill(0);
}

/** Only now is it known how quiet the session was, and so which backgrounds are steady sounds. */
export function* heardIn(notes: SoundNote[], thresholdDb: number): Steps<Heard> {
  const quiet = createQuietLevel(thresholdDb);
  let reads = 0;
  yield* forEachInSteps(notes, note => {
    quiet.add(note);
    reads = Math.max(reads, note.startMs / READ_MS + note.levels.length);
  });
  const room = roomBandsOf(notes, quiet.quietDb());
  const sounds: Sound[] = [];
  const tenthsDb = new Int16Array(reads).fill(NONE);
  const soundAt = new Int32Array(reads).fill(NONE);
  let background = { flatDb: 0, spectra: [] as Spectrum[] };
  let backgroundBands: number[] | null = null;

  function printOfNote(note: SoundNote) {
    const { kind, spectrum, flatDb } = note;
    if (spectrum && kind === 'short') {
      const [crestDb, lengthDb] = spectrum.slice(BANDS);
      return printOf(bandsOf(spectrum), room, { crestDb, lengthDb, flatDb });
    }
    if (spectrum) {
      const earlier =
        Math.abs(flatDb - background.flatDb) < NEW_BACKGROUND_DB ? background.spectra : [];
      background = { flatDb, spectra: [...earlier, spectrum].slice(-SPECTRA_PER_PRINT) };
      backgroundBands = null;
    }
    const isSteady = standsAboveQuiet(flatDb, quiet.quietDb()) && isClearBackground(note);
    // A write that failed may have lost the first spectrum.
    if (isSteady && background.spectra.length > 0) {
      backgroundBands ??= meanOf(background.spectra.map(bandsOf));
      return printOf(backgroundBands, room, { ...STEADY_SHAPE, flatDb });
    }
    return null;
  }

  yield* forEachInSteps(notes, note => {
    const { startMs, levels, clipped } = note;
    const print = printOfNote(note);
    levels.forEach((db, at) => {
      if (db !== null) {
        tenthsDb[startMs / READ_MS + at] = Math.round(db * 10);
        soundAt[startMs / READ_MS + at] = print ? sounds.length : NONE;
      }
    });
    if (print) {
      const steady = note.kind === 'background';
      const endMs = startMs + levels.length * READ_MS;
      const peakDb = Math.max(...levels.map(db => db ?? 0));
      const faint = levels.length === 1 && note.flatDb < quiet.quietDb() + FAINT_DB;
      const key = startMs + Number(steady);
      sounds.push({ key, startMs, endMs, steady, faint, peakDb, clipped, print });
    }
  });
  return { sounds, tenthsDb, soundAt };
}

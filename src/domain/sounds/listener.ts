import type { SoundNote } from '../../types';
import { READ_MS } from '../audio/pcm';
import { createRoomLevel } from './roomLevel';
import { analyseRead, type ReadAnalysis, spectrumOf, timbreChange } from './spectrum';

/** A short sound stays this far above the room, and reaches the second figure. */
const RUN_DB = 8;
const PEAK_DB = 10;
/** Longer runs, and those that swell again or change their timbre, tend to hold two sources. */
const MAX_RUN_READS = 4;
const SWELL_DB = 3;
const NEW_TIMBRE = 0.35;

const BACKGROUND_READS = 5000 / READ_MS;
/** A spectrum costs five reads' metering, so a background that holds its level seldom gets one. */
export const NEW_BACKGROUND_DB = 2;
const SPECTRUM_LASTS_MS = 15_000;

export interface HeardRead {
  startMs: number;
  /** A byte to a character. */
  pcm: string;
  /** As the meter showed it. Null when the microphone was blocked, or the alert was sounding. */
  db: number | null;
  /** Sounds are found without weighting, since dB(A) hides thuds and bass. */
  flatDb: number;
  clipped: boolean;
}

/** Turns a session's reads into notes of its short sounds and of the background between them. */
export function createSoundListener(onNote: (note: SoundNote) => void) {
  const roomLevelWith = createRoomLevel();
  let run: HeardRead[] = [];
  let analyses: ReadAnalysis[] = [];
  let runStandsOut = false;
  let waiting: HeardRead[] = [];
  const inShortSounds = new Set<HeardRead>();
  let lastSpectrum = { atMs: -Infinity, flatDb: 0 };

  function continuesRun(read: HeardRead, analysis: ReadAnalysis) {
    const last = run.length - 1;
    const swells = last > 0 && read.flatDb >= run[last].flatDb + SWELL_DB;
    return (
      run.length < MAX_RUN_READS && !swells && timbreChange(analyses[last], analysis) < NEW_TIMBRE
    );
  }

  function closeRun() {
    if (runStandsOut) {
      run.forEach(read => inShortSounds.add(read));
      onNote({
        kind: 'short',
        startMs: run[0].startMs,
        levels: run.map(({ db }) => db),
        flatDb: Math.max(...run.map(({ flatDb }) => flatDb)),
        clipped: run.some(({ clipped }) => clipped),
        spectrum: spectrumOf(analyses),
      });
    }
    run = [];
    analyses = [];
    runStandsOut = false;
  }

  function closeBackground() {
    const reads = waiting.slice(0, BACKGROUND_READS);
    waiting = waiting.slice(BACKGROUND_READS);
    const levels = reads.map(read => (inShortSounds.delete(read) ? null : read.db));
    const free = reads.filter((_, at) => levels[at] !== null).sort((a, b) => a.flatDb - b.flatDb);
    if (free.length === 0) {
      return;
    }
    const [{ startMs }] = reads;
    const { flatDb } = free[Math.floor(free.length / 4)];
    const median = free[Math.floor(free.length / 2)];
    const needsSpectrum =
      startMs - lastSpectrum.atMs >= SPECTRUM_LASTS_MS ||
      Math.abs(flatDb - lastSpectrum.flatDb) >= NEW_BACKGROUND_DB;
    if (needsSpectrum) {
      lastSpectrum = { atMs: startMs, flatDb };
    }
    onNote({
      kind: 'background',
      startMs,
      levels,
      flatDb,
      clipped: free.some(({ clipped }) => clipped),
      spectrum: needsSpectrum ? spectrumOf([analyseRead(median.pcm)]) : null,
    });
  }

  return {
    push(read: HeardRead) {
      const aboveDb = read.db === null ? 0 : read.flatDb - roomLevelWith(read.flatDb);
      const analysis = aboveDb >= RUN_DB && analyseRead(read.pcm);
      if (run.length > 0 && !(analysis && continuesRun(read, analysis))) {
        closeRun();
      }
      if (analysis) {
        run.push(read);
        analyses.push(analysis);
        runStandsOut ||= aboveDb >= PEAK_DB;
      }
      // By then, a run that began in these five seconds has been closed.
      if (waiting.push(read) === BACKGROUND_READS + MAX_RUN_READS) {
        closeBackground();
      }
    },

    finish() {
      closeRun();
      while (waiting.length > 0) {
        closeBackground();
      }
    },
  };
}

import * as z from 'zod/mini';
import { OFFSET_LIMITS } from '../settings/defaults';
import { formatDb, formatOffset } from '../text/format';
import { tidyText } from '../text/typedText';
import { displayedLevel, energyMean, energyOf, MAX_DB } from './level';
import type { Read } from './reads';

export const REFERENCE_MS = 5000;
export const GAVE_NO_SOUND =
  'The microphone gave no sound. Check that nothing blocks it, and try again.';
/** How far a steady sound's reads, and their mean, may lie from its median. */
const STEADY_READ_DB = 6;
const STEADY_MEAN_DB = 1;

const LEVEL = /^(\d+(?:[.,]\d*)?)\s*(?:dB\s*(?:[ACZ]|SPL|\((?:[ACZ]|SPL)\))?)?$/i;

/** Reads a level as a meter shows it, with or without its unit. NaN for anything else. */
export function parseLevel(typed: string) {
  const digits = LEVEL.exec(tidyText(typed.normalize('NFKC')));
  return digits ? Number(digits[1].replace(',', '.')) : NaN;
}

export const referenceSchema = z.object({
  reference: z
    .string()
    .check(
      z.refine(
        typed => parseLevel(typed) <= MAX_DB,
        `Type a level from 0 to ${MAX_DB}, such as 62.5.`,
      ),
    ),
});

/** The offset, on the slider's steps, that brings the reads' mean to a trusted meter's level. */
export function compareWithReference(
  referenceDb: number,
  reads: Pick<Read, 'meteringDbFS' | 'blocked' | 'clipped'>[],
): { rawDb: number; offsetDb: number } | { refusal: string } {
  if (reads.some(read => read.blocked)) {
    return { refusal: GAVE_NO_SOUND };
  }
  const levels = reads.map(read => displayedLevel(read.meteringDbFS, 0)).sort((a, b) => a - b);
  const medianDb = levels[Math.floor(levels.length / 2)];
  const energy = levels.reduce((sum, db) => sum + energyOf(db), 0);
  const rawDb = energyMean(energy, levels.length);
  if (
    Math.abs(rawDb - medianDb) > STEADY_MEAN_DB ||
    levels.some(db => Math.abs(db - medianDb) > STEADY_READ_DB)
  ) {
    return { refusal: 'The sound was not steady. Keep it even for five seconds, and try again.' };
  }
  if (reads.some(read => read.clipped)) {
    return { refusal: 'The sound was too loud for this microphone. Try again with a quieter one.' };
  }
  const { min, max, step } = OFFSET_LIMITS;
  const offsetDb = Math.round((referenceDb - rawDb) / step) * step;
  if (offsetDb < min || offsetDb > max) {
    return {
      refusal: `The phone read ${formatDb(rawDb)}, so this needs ${formatOffset(offsetDb)}, and the limit is ±${max} dB. Check the number, and that nothing covers the microphone.`,
    };
  }
  return { rawDb, offsetDb };
}

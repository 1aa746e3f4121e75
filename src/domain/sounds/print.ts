import type { Print } from '../../types';
import { energyOf } from '../metering/level';
import { BANDS, decibelsOf } from './spectrum';
import { sumOf, toWhole } from './vectors';

/** Taking all of the room out would leave only its flicker in the bands that a sound lacks. */
const ROOM_KEPT = 0.25;
/** Bands this far under the whole count as empty, so that loudness does not change the shape. */
const FLOOR = 0.002;
const SHAPE_WEIGHT = 2;
const OUTLINE_LENGTH_WEIGHT = 7;

interface Shape {
  crestDb: number;
  lengthDb: number;
  flatDb: number;
}

/** Far from any short sound, so that the two kinds stay apart. */
export const STEADY_SHAPE = { crestDb: 0, lengthDb: 46 };

/** Takes a sound's and the room's power in each band. */
export function printOf(bands: number[], room: number[], shape: Shape): Print {
  const own = bands.map((power, band) => Math.max(power - room[band], ROOM_KEPT * room[band]));
  const total = sumOf(own);
  return own
    .map(power => decibelsOf(power / total + FLOOR))
    .concat([shape.crestDb, shape.lengthDb, shape.flatDb].map(db => db * SHAPE_WEIGHT))
    .map(toWhole);
}

/**
 * A coarser print that hardly changes with pitch or loudness: the percentage of the sound that lies
 * below each band, and then its length.
 */
export function outlineOf(print: Print) {
  const amplitudes = print.slice(0, BANDS).map(db => Math.sqrt(Math.max(0, energyOf(db) - FLOOR)));
  const total = sumOf(amplitudes);
  const [, length] = print.slice(BANDS);
  let below = 0;
  return [
    ...amplitudes.map(each => (100 * (below += each)) / total),
    OUTLINE_LENGTH_WEIGHT * length,
  ];
}

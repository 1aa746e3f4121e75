import type { Print } from '../../types';
import { BANDS, decibelsOf } from './spectrum';
import { squaredDistance, sumOf, toWhole } from './vectors';

/** Taking all of the room out would leave only its flicker in the bands that a sound lacks. */
const ROOM_KEPT = 0.25;
/** Bands this far under the whole count as empty, so that loudness does not change the shape. */
const FLOOR = 0.002;
const SHAPE_WEIGHT = 2;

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

/** How unlike two prints are in their bands alone, however long or loud the sounds. */
export const timbreDistance = (a: Print, b: Print) => squaredDistance(a.slice(0, BANDS), b);

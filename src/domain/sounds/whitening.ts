import type { Print } from '../../types';
import { evenSample } from '../lists/picking';
import type { Steps } from '../work/steps';
import type { Cluster } from './clusters';
import { addTo, differenceOf, dot, sumOf, toWhole } from './vectors';

const SAMPLE = 600;
const SCALE = 20;

/** Solves `lower · result = vector` for a lower triangular matrix, as far as it has rows. */
function solve(lower: number[][], vector: number[]) {
  const result: number[] = [];
  lower.forEach((row, at) => result.push((vector[at] - dot(result, row)) / row[at]));
  return result;
}

/** Gives a map of prints that shrinks the ways in which sounds of one cluster vary anyway. */
export function* whiteningOf(clusters: Cluster[]): Steps<(print: Print) => Print> {
  const members = clusters.flatMap(({ sounds, centre }) =>
    sounds.map(({ print }) => ({ print, centre })),
  );
  const sample = evenSample(members, SAMPLE);
  const covariance = clusters[0].centre.map((_, row): number[] => Array(row + 1).fill(0));
  for (const { print, centre } of sample) {
    const deviation = differenceOf(print, centre);
    covariance.forEach((row, at) => addTo(row, deviation, deviation[at] / sample.length));
    yield;
  }
  const meanVariance = sumOf(covariance.map((row, at) => row[at])) / covariance.length;

  // Cholesky's factor. The mean variance on the diagonal keeps it sound when there are few prints.
  const factor: number[][] = [];
  covariance.forEach((row, at) => {
    const left = solve(factor, row);
    factor.push([...left, Math.sqrt(row[at] + Math.max(1, meanVariance) - dot(left, left))]);
  });
  return print => solve(factor, print).map(value => toWhole(value * SCALE));
}

import type { Print, Sound } from '../../types';
import { evenSample, highest } from '../lists/picking';
import { forEachInSteps, type Steps } from '../work/steps';
import { differenceOf, dot, squaredDistance, wholeMeanOf } from './vectors';

/** Enough sounds to place a centre or a cut. */
const SAMPLE = 60;

export const centreOf = (sounds: Sound[]) =>
  wholeMeanOf(evenSample(sounds, SAMPLE).map(({ print }) => print));

function* cellOf(sounds: Sound[]) {
  const centre = centreOf(sounds);
  let farthest = { print: centre, distance: 0 };
  let scatter = 0;
  yield* forEachInSteps(sounds, ({ print }) => {
    const distance = squaredDistance(print, centre);
    scatter += distance;
    farthest = distance > farthest.distance ? { print, distance } : farthest;
  });
  return { sounds, centre, farthest: farthest.print, spread: scatter / Math.sqrt(sounds.length) };
}

function nearerTo(a: Print, b: Print) {
  const direction = differenceOf(a, b);
  const middle = (dot(a, a) - dot(b, b)) / 2;
  return (print: Print) => dot(print, direction) > middle;
}

/**
 * Cuts any number of sounds into at most `count` cells of close prints, in time that grows with
 * their number alone. Each cut starts from a cell's oddest sound, so that rare ones come out early.
 */
export function* cellsOf(all: Sound[], count: number): Steps<Sound[][]> {
  const cells = [yield* cellOf(all)];
  while (cells.length < count) {
    const widest = highest(cells, ({ spread }) => spread);
    const { sounds, centre, farthest, spread } = widest;
    if (spread === 0) {
      break;
    }
    const sample = [farthest, ...evenSample(sounds, SAMPLE).map(({ print }) => print)];
    const seemsOdd = nearerTo(farthest, centre);
    const isOdd = nearerTo(
      wholeMeanOf(sample.filter(seemsOdd)),
      wholeMeanOf([centre, ...sample.filter(print => !seemsOdd(print))]),
    );
    const [odd, usual]: Sound[][] = [[], []];
    yield* forEachInSteps(sounds, sound => (isOdd(sound.print) ? odd : usual).push(sound));
    if (odd.length > 0 && usual.length > 0) {
      cells.splice(cells.indexOf(widest), 1, yield* cellOf(odd), yield* cellOf(usual));
    } else {
      widest.spread = 0;
    }
  }
  return cells.map(({ sounds }) => sounds);
}

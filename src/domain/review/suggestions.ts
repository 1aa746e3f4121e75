import type { Answer, KnownSound, Print, Sound } from '../../types';
import { evenSample } from '../lists/picking';
import { squaredDistance } from '../sounds/vectors';
import type { Steps } from '../work/steps';

const PRINTS_REMEMBERED = 30;
const PRINTS_ASKED = 12;
/** A print that is further than this from every known one is a new kind of sound. */
const FAMILIAR = 550;
const AGREEMENT = 0.55;

function tellingPrints(sounds: Sound[], count: number): Print[] {
  const clear = sounds.filter(({ faint }) => !faint);
  return evenSample(clear.length > 0 ? clear : sounds, count).map(({ print }) => print);
}

export const printsToRemember = (sounds: Sound[]) => tellingPrints(sounds, PRINTS_REMEMBERED);

function nearestAnswer(print: Print, known: KnownSound[]) {
  let nearest: Answer | null = null;
  let least = FAMILIAR;
  for (const each of known) {
    const distance = squaredDistance(print, each.print, least);
    if (distance < least) {
      nearest = each.answer;
      least = distance;
    }
  }
  return nearest;
}

/** The answer that most of a group's sounds would get from the known sound nearest to each. */
export function* suggestionFor(sounds: Sound[], known: KnownSound[]): Steps<Answer | null> {
  if (known.length === 0) {
    return null;
  }
  const votes: (Answer | null)[] = [];
  for (const print of tellingPrints(sounds, PRINTS_ASKED)) {
    votes.push(nearestAnswer(print, known));
    yield;
  }
  const isAgreed = (answer: Answer | null) =>
    votes.filter(vote => vote === answer).length >= AGREEMENT * votes.length;
  return votes.find(isAgreed) ?? null;
}

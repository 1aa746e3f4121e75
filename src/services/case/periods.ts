import { disturbancesAfter, sentLetters } from '../../domain/case/history';
import { figuresOf } from '../../domain/diary/figures';
import { everythingIn } from '../../domain/diary/selection';
import { lastDays, shiftDay, todayOn } from '../../domain/time/timestamps';
import { runAtOnce } from '../../domain/work/steps';
import type { Day, LetterKey } from '../../types';
import type { Core } from '../core';
import { evidenceInSteps } from '../paperwork/evidence';

/** Counting further back would hold up the screen, and say little more. */
const MAX_COUNTED_DAYS = 45;

/** Everything from a day until today, in the weighting that most of it has. */
function everythingFrom({ database, device, stores }: Core, from: Day | undefined) {
  const today = todayOn(device.clock);
  const range = { from: from ?? today, to: today };
  const commonest = database.commonest('weighting', range);
  return everythingIn(range, commonest ?? stores.settings.getState().weighting);
}

export const wholeCase = (core: Core) =>
  everythingFrom(core, core.database.incidents.extent()?.from);

/** A reminder is about what has happened since, if anything has. Other letters tell it all. */
export function selectionFor(core: Core, { role, stage }: LetterKey) {
  const { caseEvents, incidents } = core.database;
  const earlier = sentLetters(caseEvents.all(), role).at(-1);
  const since = stage === 'reminder' && earlier && everythingFrom(core, earlier.datedOn);
  return since && incidents.count(since) > 0 ? since : wholeCase(core);
}

/** The nights, or days, that were disturbed after a day. Of a long time, only the end is counted. */
export function disturbedAfter(core: Core, day: Day, today: Day) {
  const [next, earliest] = [shiftDay(day, 1), lastDays(today, MAX_COUNTED_DAYS).from];
  const isAtLeast = next < earliest;
  const selection = everythingFrom(core, isAtLeast ? earliest : next);
  const evidence = runAtOnce(evidenceInSteps(core, selection));
  const disturbances = disturbancesAfter(day, evidence);
  const { unit, datesDisturbed } = figuresOf({ ...evidence, disturbances });
  return { unit, count: datesDisturbed, isAtLeast };
}

import { disturbancesOf } from '../../domain/diary/disturbances';
import type { Steps } from '../../domain/sounds/steps';
import type { Evidence, Incident, Selection } from '../../types';
import type { Core } from '../core';
import { createEvidence } from './evidence';

/** Gathers a day's incidents at a time, so that a year of them never holds up the screen. */
export function* gatherInSteps(core: Core, selection: Selection): Steps<Evidence> {
  const { pickedIds, ...everything } = selection;
  const picked = pickedIds && new Set(pickedIds);
  const incidents: Incident[] = [];
  for (const { day } of core.database.incidents.days(selection).reverse()) {
    const ofDay = core.database.incidents.all({ ...everything, day });
    incidents.push(...ofDay.filter(({ id }) => !picked || picked.has(id)));
    yield;
  }
  const disturbances = disturbancesOf(incidents);
  yield;
  return {
    ...createEvidence(core).gather({ ...selection, pickedIds: [] }),
    incidents,
    disturbances,
  };
}

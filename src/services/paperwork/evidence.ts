import type { Database } from '../../database';
import type { IncidentFilter } from '../../database/incidentFilter';
import { disturbancesInSteps } from '../../domain/diary/disturbances';
import { FOLDERS } from '../../domain/storage/folders';
import { stamp } from '../../domain/time/timestamps';
import type { Steps } from '../../domain/work/steps';
import type { Evidence, Incident, Selection } from '../../types';
import { caseFactsOf } from '../case/caseFacts';
import type { Core } from '../core';
import { runInSlices } from '../work/runInSlices';

/** Oldest first, and a day at a time, so that a year of them never holds up the screen. */
export function* incidentsInSteps(database: Database, filter: IncidentFilter): Steps<Incident[]> {
  const { pickedIds, ...everything } = filter;
  const picked = pickedIds && new Set(pickedIds);
  const incidents: Incident[] = [];
  for (const { day } of database.incidents.days(filter).reverse()) {
    const ofDay = database.incidents.all({ ...everything, day });
    incidents.push(...ofDay.filter(({ id }) => !picked || picked.has(id)));
    yield;
  }
  return incidents;
}

export function* evidenceInSteps(core: Core, selection: Selection): Steps<Evidence> {
  const { device, database, stores } = core;
  const { range, weighting } = selection;
  const incidents = yield* incidentsInSteps(database, selection);
  const disturbances = yield* disturbancesInSteps(incidents);
  return {
    ...caseFactsOf(core),
    range,
    weighting,
    incidents,
    disturbances,
    setAsideCount: database.incidents.count({ range, weighting, setAside: 'only' }),
    incidentsInRange: database.incidents.count({ range }),
    sessions: database.sessions.touching(range).filter(session => session.weighting === weighting),
    quietHours: stores.settings.getState().quietHours,
    profile: stores.profile.getState(),
    madeAt: stamp(device.clock),
  };
}

/** Reads what the documents are made from. */
export async function gatherEvidence(core: Core, selection: Selection): Promise<Evidence> {
  const evidence = await runInSlices(evidenceInSteps(core, selection));
  // A session's row can outlive its file, and a document may offer only the audio that is there.
  const files = await core.device.files.list(FOLDERS.audio);
  const bytesByPath = new Map(files.map(({ path, bytes }) => [path, bytes]));
  const sessions = evidence.sessions.map(session => ({
    ...session,
    audioBytes: bytesByPath.get(session.audioUri) ?? 0,
  }));
  return { ...evidence, sessions };
}

export const createEvidence = (core: Core) => ({
  gather: (selection: Selection) => gatherEvidence(core, selection),
});

import type { Disturbance, Incident, NoiseType, Timestamp } from '../../types';
import { epochSpanOf } from '../time/periods';
import { epochMsOf, MINUTE_MS, offsetMsOf } from '../time/timestamps';
import { mapInSteps } from '../work/steps';
import { isMeasured, loudestOf } from './incidents';

export const DISTURBANCE_GAP_MS = 10 * MINUTE_MS;

/** A list shows a disturbance with fewer incidents than this as the incidents themselves. */
const FOLD_FROM = 5;

/** Whether what starts then is near enough to join a disturbance that ends then. */
export const isWithinGap = (endMs: number, startMs: number) => startMs - endMs < DISTURBANCE_GAP_MS;

interface Run {
  incidents: Incident[];
  endMs: number;
  endedAt: Timestamp;
}

function addNew<Value>(values: Value[], value: Value | null) {
  if (value && !values.includes(value)) {
    values.push(value);
  }
}

/** What the resident has said of any of them, each thing once. */
function saidOf(incidents: Incident[]) {
  const said: Pick<Disturbance, 'effects' | 'rooms' | 'witnesses'> = {
    effects: [],
    rooms: [],
    witnesses: [],
  };
  for (const { effects, room, witness } of incidents) {
    effects.forEach(effect => addNew(said.effects, effect));
    addNew(said.rooms, room);
    addNew(said.witnesses, witness);
  }
  return said;
}

/** A change in a pause is put at the next incident, the first moment known to be after it. */
function clockChangeIn({ incidents, endedAt }: Run) {
  const offsetMs = offsetMsOf(incidents[0].startedAt);
  const changed =
    offsetMsOf(endedAt) !== offsetMs &&
    incidents.find(each => offsetMsOf(each.endedAt) !== offsetMs);
  return changed ? (changed.clockChangedAt ?? changed.startedAt) : null;
}

function disturbanceOf(run: Run): Disturbance {
  const { incidents, endedAt } = run;
  const [{ id, startedAt, noiseType }] = incidents;
  return {
    id,
    startedAt,
    endedAt,
    clockChangedAt: clockChangeIn(run),
    noiseType,
    incidents,
    loudest: loudestOf(incidents),
    clipped: incidents.some(incident => incident.clipped),
    inQuietHours: incidents.some(incident => incident.inQuietHours),
    ...saidOf(incidents),
  };
}

/**
 * Gives them oldest first. A written entry joins nothing, so that it never takes on a
 * level, and no recording seems to last as long as it.
 */
function joinIntoRuns(incidents: Incident[]) {
  const runs: Run[] = [];
  const latestOfType = new Map<NoiseType | null, Run>();
  // After a change of time zone, an earlier day can hold a later moment.
  const inOrder = incidents
    .map(incident => ({ incident, span: epochSpanOf(incident) }))
    .sort((a, b) => a.span.startMs - b.span.startMs);
  for (const { incident, span } of inOrder) {
    const { startMs, endMs } = span;
    const { noiseType, endedAt, weighting } = incident;
    const run = latestOfType.get(noiseType);
    if (run && run.incidents[0].weighting === weighting && isWithinGap(run.endMs, startMs)) {
      run.incidents.push(incident);
      if (endMs > run.endMs) {
        Object.assign(run, { endMs, endedAt });
      }
    } else {
      const begun = { incidents: [incident], endMs, endedAt };
      runs.push(begun);
      if (isMeasured(incident)) {
        latestOfType.set(noiseType, begun);
      }
    }
  }
  return runs;
}

export const disturbancesOf = (incidents: Incident[]) => joinIntoRuns(incidents).map(disturbanceOf);

export const disturbancesInSteps = (incidents: Incident[]) =>
  mapInSteps(joinIntoRuns(incidents), disturbanceOf);

/** A list's rows, newest first. Each is a whole disturbance, or one incident of a small one. */
export const rowsOf = (disturbances: Disturbance[]) =>
  disturbances
    .flatMap(whole =>
      whole.incidents.length >= FOLD_FROM
        ? whole
        : whole.incidents.flatMap(incident => disturbancesOf([incident])),
    )
    .sort((a, b) => epochMsOf(b.startedAt) - epochMsOf(a.startedAt));

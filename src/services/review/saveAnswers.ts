import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { WAV_HEADER_BYTES } from '../../domain/audio/wav';
import { newMeasuredIncident } from '../../domain/diary/incidents';
import { withAnswers } from '../../domain/review/answeredReads';
import { soundsOf } from '../../domain/review/groups';
import { outcomeOf } from '../../domain/review/outcome';
import { printsToRemember } from '../../domain/review/suggestions';
import type { Heard } from '../../domain/sounds/heard';
import { stamp } from '../../domain/time/timestamps';
import type { GroupWithSounds, MeasuredIncident, Session } from '../../types';
import type { Core } from '../core';

const differs = (a: MeasuredIncident, b: MeasuredIncident) =>
  (Object.keys(a) as (keyof MeasuredIncident)[]).some(field => a[field] !== b[field]);

function settleIncidents(
  { database, device, stores }: Core,
  session: Session,
  heard: Heard,
  groups: GroupWithSounds[],
) {
  const sessionId = session.id;
  const { quietHours, endGapSec } = stores.settings.getState();
  const now = stamp(device.clock);
  const before = database.incidents.ofSession(sessionId);
  const { incidents, changedFindings, removedIds } = outcomeOf(
    withAnswers(heard, groups),
    {
      session,
      incidents: before,
      findings: database.findings.of(sessionId),
      deletedSpans: database.reviews.deletedSpans(sessionId),
      gapMs: endGapSec * 1000,
    },
    (detection, id = database.newId()) =>
      newMeasuredIncident(session, detection, 'foundInReview', { id, now, quietHours }),
  );

  const update = ({ weighting: _ofItsSession, ...columns }: MeasuredIncident) =>
    database.incidents.update(columns.id, { ...columns, updatedAt: now });
  const stored = new Map(before.map(incident => [incident.id, incident]));
  for (const incident of incidents) {
    const old = stored.get(incident.id);
    if (!old) {
      database.incidents.insert(incident);
    } else if (differs(old, incident)) {
      update(incident);
    }
  }
  database.incidents.remove(removedIds);
  database.findings.remove(sessionId, removedIds);
  changedFindings.forEach(finding => database.findings.save(sessionId, finding));
  const audioMs = Math.floor(Math.max(0, session.audioBytes - WAV_HEADER_BYTES) / BYTES_PER_MS);
  database.incidents.clampClips(sessionId, Math.min(audioMs, session.durationMs));
}

/** Stores a session's groups with all that follows from their answers, or nothing. */
export function saveAnswers(core: Core, session: Session, heard: Heard, groups: GroupWithSounds[]) {
  const { database } = core;
  const before = database.soundGroups.of(session.id);
  const isIn = (list: typeof before, { id, answer }: (typeof before)[0]) =>
    list.some(group => group.id === id && group.answer === answer);
  const isComplete = (list: typeof before) => list.every(({ answer }) => answer);

  database.transaction(() => {
    database.soundGroups.save(session.id, groups);
    settleIncidents(core, session, heard, groups);
    before.filter(old => !isIn(groups, old)).forEach(({ id }) => database.knownSounds.forget(id));
    for (const group of groups) {
      if (group.answer && !isIn(before, group)) {
        database.knownSounds.remember(
          group.id,
          group.answer,
          printsToRemember(soundsOf(group, heard)),
        );
      }
    }
    if (isComplete(groups) !== isComplete(before)) {
      database.reviews.setFinished(session.id, isComplete(groups));
    }
  });
}

import { clipAround } from '../../domain/audio/clips';
import { newMeasuredIncident } from '../../domain/diary/incidents';
import { isInQuietHours } from '../../domain/hours/quietHours';
import { periodInSession } from '../../domain/sessions/timeline';
import { stamp } from '../../domain/time/timestamps';
import type { Detection, Session } from '../../types';
import type { Core } from '../core';

const LOCATION_TIMEOUT_MS = 10_000;

async function tagLocation({ device, database, stores }: Core, incidentId: string) {
  if (!stores.settings.getState().locationEnabled || !stores.shell.getState().granted.location) {
    return;
  }
  const askedAt = device.clock.now();
  const fix = await device.locator.locate(LOCATION_TIMEOUT_MS);
  // The library's timeout is no hard limit.
  if (fix && device.clock.now() - askedAt <= LOCATION_TIMEOUT_MS) {
    database.incidents.update(incidentId, { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM });
  }
}

/** Inserts an incident when it opens and updates it at every loud read, so a kill loses nothing. */
export function createIncidentLog(core: Core, session: Session) {
  const { device, database, stores } = core;
  let latest: { id: string; detection: Detection } | null = null;
  let unstored: Parameters<typeof store> | null = null;

  function store(detection: Detection, markedByHand: boolean) {
    unstored = [detection, markedByHand];
    const now = stamp(device.clock);
    if (latest?.detection.startMs === detection.startMs) {
      const { id } = latest;
      const { endedAt, clockChangedAt } = periodInSession(session, detection);
      const grown = { ...detection, ...clipAround(detection), endedAt, clockChangedAt };
      database.unannounced(() => database.incidents.update(id, { ...grown, updatedAt: now }));
      latest = { id, detection };
    } else {
      const id = database.newId();
      const { quietHours } = stores.settings.getState();
      const origin = markedByHand ? 'markedByHand' : 'threshold';
      database.incidents.insert(
        newMeasuredIncident(session, detection, origin, { id, now, quietHours }),
      );
      latest = { id, detection };
      tagLocation(core, id).catch(() => {});
    }
    unstored = null;
  }

  return {
    store,
    /** Gives a write that failed one more try. */
    retry: () => unstored && store(...unstored),

    /** Screens do not read an incident again while it grows, but must once it is whole. */
    close: () => latest && database.incidents.update(latest.id, { updatedAt: stamp(device.clock) }),

    /** Dates anew what was logged after that audio time, whose clock marks have changed. */
    redateFrom(audioMs: number) {
      if (!latest || latest.detection.endMs <= audioMs) {
        return;
      }
      const { quietHours } = stores.settings.getState();
      for (const incident of database.incidents.ofSession(session.id)) {
        if (incident.endMs > audioMs) {
          const period = periodInSession(session, incident);
          const inQuietHours = isInQuietHours(period.startedAt, quietHours);
          database.incidents.update(incident.id, { ...period, inQuietHours });
        }
      }
    },
  };
}

import { clipAround } from '../../domain/audio/clips';
import { newMeasuredIncident } from '../../domain/diary/incidents';
import { isInQuietHours } from '../../domain/hours/quietHours';
import { periodOnClock } from '../../domain/time/periods';
import { epochMsOf, stamp } from '../../domain/time/timestamps';
import type { Detection, Session } from '../../types';
import type { Core } from '../core';

const LOCATION_TIMEOUT_MS = 10_000;

async function tagLocation({ device, database, stores }: Core, incidentId: string) {
  if (!stores.settings.getState().locationEnabled || !stores.shell.getState().granted.location) {
    return;
  }
  const askedAt = device.clock.now();
  const fix = await device.locator.locate(LOCATION_TIMEOUT_MS);
  // Timers freeze in the background, so a late fix is told by the clock.
  if (fix && device.clock.now() - askedAt <= LOCATION_TIMEOUT_MS) {
    database.incidents.update(incidentId, { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM });
  }
}

/** Inserts an incident when it opens and updates it at every loud read, so a kill loses nothing. */
export function createIncidentLog(core: Core, session: Session) {
  const { device, database, stores } = core;
  let latest: { id: string; startMs: number } | null = null;
  let unstored: Parameters<typeof store> | null = null;

  function store(detection: Detection, markedByHand: boolean) {
    unstored = [detection, markedByHand];
    const now = stamp(device.clock);
    const originMs = epochMsOf(session.startedAt);
    const period = periodOnClock(device.clock, {
      startMs: originMs + detection.startMs,
      endMs: originMs + detection.endMs,
    });
    if (latest?.startMs === detection.startMs) {
      const { id } = latest;
      const { endedAt, clockChangedAt } = period;
      const grown = {
        ...detection,
        ...clipAround(detection),
        endedAt,
        clockChangedAt,
        updatedAt: now,
      };
      database.unannounced(() => database.incidents.update(id, grown));
    } else {
      const id = database.newId();
      const { quietHours } = stores.settings.getState();
      const origin = markedByHand ? 'markedByHand' : 'threshold';
      database.incidents.insert({
        ...newMeasuredIncident(session, detection, origin, { id, now, quietHours }),
        ...period,
        inQuietHours: isInQuietHours(period.startedAt, quietHours),
      });
      latest = { id, startMs: detection.startMs };
      tagLocation(core, id).catch(() => {});
    }
    unstored = null;
  }

  return {
    store,
    /** Gives a write that failed one more try. */
    retry: () => unstored && store(...unstored),
  };
}

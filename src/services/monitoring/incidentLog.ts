import { clipAround } from '../../domain/audio/clips';
import { isInQuietHours } from '../../domain/hours/quietHours';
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
    stores.revision.bump();
  }
}

/** Inserts an incident when it opens and updates it at every loud read, so a kill loses nothing. */
export function createIncidentLog(core: Core, session: Session) {
  const { device, database, stores } = core;
  const originMs = epochMsOf(session.startedAt);
  let latest: { id: string; startMs: number } | null = null;
  let unstored: Detection | null = null;

  function store(detection: Detection) {
    unstored = detection;
    const measured = {
      ...detection,
      ...clipAround(detection),
      endedAt: stamp(device.clock, originMs + detection.endMs),
      updatedAt: stamp(device.clock),
    };
    if (latest?.startMs === detection.startMs) {
      database.incidents.update(latest.id, measured);
    } else {
      const id = database.newId();
      const startedAt = stamp(device.clock, originMs + detection.startMs);
      database.incidents.insert({
        ...measured,
        id,
        sessionId: session.id,
        startedAt,
        inQuietHours: isInQuietHours(startedAt, stores.settings.getState().quietHours),
        lat: null,
        lon: null,
        accuracyM: null,
        noiseType: 'other',
        note: '',
        createdAt: measured.updatedAt,
      });
      latest = { id, startMs: detection.startMs };
      tagLocation(core, id).catch(() => {});
    }
    unstored = null;
  }

  return {
    store,
    /** Gives a write that failed one more try. */
    retry: () => unstored && store(unstored),
  };
}

import { createDetector } from '../../domain/metering/detector';
import { displayedLevel } from '../../domain/metering/level';
import type { Read } from '../../domain/metering/reads';
import type { Detection, Session } from '../../types';
import type { Core } from '../core';
import { createAlerts } from './alerts';
import { createIncidentLog } from './incidentLog';
import { createLevelLog } from './levelLog';

const STATUS_MS = 10_000;

/** Takes a session's reads to its stored levels and incidents, its alerts and the live meter. */
export function createReadLog(core: Core, session: Session, onStatusChange: () => void) {
  const { live, monitoring, settings } = core.stores;
  const levels = createLevelLog(core, session);
  const incidents = createIncidentLog(core, session);
  const alerts = createAlerts(core, session);
  let unmaskedDb = 0;

  function announce() {
    // Counted anew, since the resident may delete incidents meanwhile.
    monitoring.setState({
      incidentCount: core.database.sessions.countIncidents(session.id),
    });
    onStatusChange();
  }

  function keep(detection: Detection, markedByHand: boolean) {
    incidents.store(detection, markedByHand);
    levels.leaveOutOfBackground(detection);
    live.showIncident(detection);
  }

  const detector = createDetector(
    { ...session, endGapSec: settings.getState().endGapSec },
    {
      opened(detection, markedByHand) {
        keep(detection, markedByHand);
        if (!markedByHand) {
          alerts.raise(detection);
        }
        announce();
      },
      grew: keep,
      closed: () => live.setState({ loggingSinceMs: null }),
    },
  );

  return {
    wasSilenced: levels.wasSilenced,
    markByHand: detector.markByHand,

    add(read: Read) {
      const { startMs, endMs, meteringDbFS, clipped, blocked } = read;
      const masked = alerts.isSounding(startMs);
      const heardDb = displayedLevel(meteringDbFS, session.calibrationOffsetDb);
      unmaskedDb = masked ? unmaskedDb : heardDb;
      // Under the alert sound the graphs may fall, but not rise.
      const db = Math.min(heardDb, unmaskedDb);
      const level = { startMs, db, masked, clipped, blocked };

      live.addRead(read, db);
      levels.add(level);
      detector.add(level);
      if (endMs % 1000 === 0) {
        levels.store();
        if (endMs % STATUS_MS === 0 || endMs === 1000) {
          announce();
        }
      }
    },

    /** Stores the last part of a second, and whatever a failed write left over. */
    finish() {
      incidents.retry();
      levels.store();
    },
  };
}

import { READ_MS } from '../../domain/audio/pcm';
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
  let heardMs = 0;
  let unmaskedDb = 0;

  function announce() {
    // Counted anew, since the resident may delete incidents meanwhile.
    monitoring.setState({
      incidentCount: core.database.sessions.find(session.id)?.incidentCount ?? 0,
    });
    onStatusChange();
  }

  function keep(detection: Detection, markedByHand: boolean) {
    incidents.store(detection, markedByHand);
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
    heardMs: () => heardMs,
    wasSilenced: levels.wasSilenced,
    markByHand: detector.markByHand,

    add({ meteringDbFS, allZeros }: Read) {
      const masked = alerts.isSounding(heardMs);
      const heardDb = displayedLevel(meteringDbFS, session.calibrationOffsetDb);
      unmaskedDb = masked ? unmaskedDb : heardDb;
      // Under the alert sound the graphs may fall, but not rise.
      const db = Math.min(heardDb, unmaskedDb);
      heardMs += READ_MS;

      live.addRead(db, meteringDbFS);
      levels.add(db, { masked, allZeros });
      detector.push(db, masked);
      if (heardMs % 1000 === 0) {
        levels.store();
        if (heardMs % STATUS_MS === 0 || heardMs === 1000) {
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

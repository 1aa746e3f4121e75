import { createDetector } from '../../domain/metering/detector';
import { displayedLevel } from '../../domain/metering/level';
import type { Read } from '../../domain/metering/reads';
import { createClockFollower } from '../../domain/sessions/clockFollower';
import { timeInSession } from '../../domain/sessions/timeline';
import type { ClockMark, Detection, Session } from '../../types';
import type { Core } from '../core';
import { createSoundLog } from '../review/soundLog';
import type { RaiseAlert } from './alerts';
import { createIncidentLog } from './incidentLog';
import { createLevelLog } from './levelLog';

const STATUS_MS = 10_000;

export interface ReadLogListener {
  raiseAlert: RaiseAlert;
  onStatus(): void;
}

/** Takes a session's reads to its stored levels, sounds and incidents, its alerts and the meter. */
export function createReadLog(core: Core, started: Session, listener: ReadLogListener) {
  const { device, database } = core;
  const { live, monitoring, settings } = core.stores;
  // Its clock marks change as the night goes on.
  const session = { ...started };
  const levels = createLevelLog(core, session);
  const sounds = createSoundLog(core, session);
  const incidents = createIncidentLog(core, session);
  let alertSoundsUntilMs = 0;
  let unmaskedDb = 0;

  function announce() {
    // Counted anew, since the resident may delete incidents meanwhile.
    monitoring.setState({ incidentCount: database.incidents.count({ sessionId: session.id }) });
    listener.onStatus();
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
        announce();
      },
      grew: keep,
      qualified(detection, sinceMs) {
        const soundMs = listener.raiseAlert(detection, timeInSession(session, sinceMs));
        alertSoundsUntilMs = Math.max(alertSoundsUntilMs, live.getState().heardMs + soundMs);
      },
      closed() {
        live.setState({ loggingSinceMs: null });
        incidents.close();
      },
    },
  );

  function storeMark(audioMs: number, mark: ClockMark | null) {
    session.clockMarks = session.clockMarks
      .filter(kept => kept.audioMs < audioMs)
      .concat(mark ?? []);
    database.unannounced(() => {
      database.sessions.replaceClockMarks(session.id, audioMs, mark);
      incidents.redateFrom(audioMs);
    });
  }

  const clock = createClockFollower(device.clock, session.startedAt, {
    dated(level) {
      levels.count(level);
      detector.add(level);
    },
    broke: detector.cut,
    marked: storeMark,
  });

  return {
    isSilenced: levels.isSilenced,

    markByHand() {
      clock.flush();
      return detector.markByHand();
    },

    add(read: Read) {
      const { startMs, endMs, pcm, clipped, blocked } = read;
      const masked = startMs < alertSoundsUntilMs;
      const heardDb = displayedLevel(read.meteringDbFS, session.calibrationOffsetDb);
      const flatDb = displayedLevel(read.flatDbFS, session.calibrationOffsetDb);
      unmaskedDb = masked ? unmaskedDb : heardDb;
      // Under the alert sound the graphs may fall, but not rise.
      const db = Math.min(heardDb, unmaskedDb);
      const level = { startMs, db, masked, clipped, blocked };

      live.addRead(read, db);
      sounds.add({ startMs, pcm, db: masked || blocked ? null : db, flatDb, clipped });
      levels.add(level);
      clock.add(level);
      if (endMs % 1000 === 0) {
        levels.store();
        if (endMs % STATUS_MS === 0 || endMs === 1000) {
          announce();
        }
      }
    },

    /** Stores the last part of a second, and whatever a failed write left over. */
    finish() {
      sounds.finish();
      incidents.retry();
      clock.flush();
      levels.store();
      levels.storeFigures();
    },
  };
}

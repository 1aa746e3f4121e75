import { formatClock, formatLevel, formatThreshold } from '../../domain/text/format';
import { epochMsOf, stamp } from '../../domain/time/timestamps';
import type { Detection, Session } from '../../types';
import type { Core } from '../core';

const ALERT_GAP_MS = 60_000;
const ALERT_SOUND_MS = 1500;

/** Raises the threshold alert. Its times are audio times, counted from the session's start. */
export function createAlerts({ device, stores }: Core, session: Session) {
  let raisedAtMs = -Infinity;
  let soundsUntilMs = 0;

  return {
    raise({ startMs, endMs: nowMs, peakDb }: Detection) {
      if (nowMs - raisedAtMs < ALERT_GAP_MS) {
        return;
      }
      raisedAtMs = nowMs;
      const began = formatClock(stamp(device.clock, epochMsOf(session.startedAt) + startMs));
      const alert = {
        title: `Noise at ${formatLevel(peakDb, session.weighting)}`,
        body: `Reached your threshold of ${formatThreshold(session)} at ${began}.`,
      };
      const showInApp = () => stores.shell.setState({ alert });
      if (!stores.shell.getState().granted.notifications) {
        showInApp();
        return;
      }
      const { alertSound } = stores.settings.getState();
      soundsUntilMs = alertSound ? nowMs + ALERT_SOUND_MS : 0;
      device.notifier.showAlert(alert, alertSound).catch(showInApp);
    },

    /** Whether the read that starts then may hold the phone's own alert sound. */
    isSounding: (atMs: number) => atMs < soundsUntilMs,
  };
}

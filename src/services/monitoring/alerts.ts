import { formatClock, formatPeak, formatThreshold } from '../../domain/text/format';
import type { Detection, SessionRules, Timestamp } from '../../types';
import type { Core } from '../core';

const ALERT_GAP_MS = 60_000;
const ALERT_SOUND_MS = 1500;

/** Raises the threshold alert, at most once a minute however many sessions a night takes. */
export function createAlerts({ device, stores }: Core, rules: SessionRules) {
  let raisedAtMs = -Infinity;

  /** Gives the time for which the phone will now hear its own sound. */
  return function raiseAlert({ peakDb, clipped }: Detection, beganAt: Timestamp) {
    const nowMs = device.clock.now();
    // The clock may have been set back.
    if (Math.abs(nowMs - raisedAtMs) < ALERT_GAP_MS) {
      return 0;
    }
    raisedAtMs = nowMs;
    const alert = {
      title: `Noise ${clipped ? 'of' : 'at'} ${formatPeak(peakDb, rules.weighting, clipped)}`,
      body: `Reached your threshold of ${formatThreshold(rules)} at ${formatClock(beganAt)}.`,
    };
    const showInApp = () => stores.shell.setState({ alert });
    if (!stores.shell.getState().granted.notifications) {
      showInApp();
      return 0;
    }
    const { alertSound } = stores.settings.getState();
    device.notifier.showAlert(alert, alertSound).catch(showInApp);
    return alertSound ? ALERT_SOUND_MS : 0;
  };
}

export type RaiseAlert = ReturnType<typeof createAlerts>;

import { isInterruption } from '../../domain/sessions/notices';
import { NOT_MONITORING } from '../../store/monitoring';
import type { EndReason, NoticeKind, Session } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { createAlerts } from './alerts';
import { announceEnd, noteResumption, raiseNotice, tellIfInFront } from './notices';
import { createOngoingNotification } from './ongoingNotification';
import { type Pause, startPause } from './pause';
import { type RunningSession, startSession } from './runningSession';

/** A resumed session that lasts this long has ended its pause. */
const RECOVERED_MS = 10_000;

/**
 * Monitoring from Start to its end: one session, and a new one with the same rules after each
 * interruption. The foreground service lasts throughout, since it cannot start in the background.
 * Its steps, and the calls to it, take their turns in one queue.
 */
export function createNight(
  core: Core,
  microphone: MicrophoneOwner,
  inTurn: (task: () => Promise<unknown>) => void,
) {
  const { database, stores } = core;
  const rules = stores.settings.getState();
  const notification = createOngoingNotification(core);
  const raiseAlert = createAlerts(core, rules);
  let running: RunningSession | null = null;
  let pause: Pause | null = null;
  let lastSaved: Session | undefined;
  let isOver = false;

  async function record() {
    const started: RunningSession | null = await startSession(core, microphone, {
      rules,
      isResumed: pause !== null,
      raiseAlert,
      onFirstRead: ({ startedAt }) => lastSaved && noteResumption(core, lastSaved, startedAt),
      onStatus: notification.update,
      onFault: reason => inTurn(async () => started && running === started && end(started, reason)),
    });
    running = started;
    if (started) {
      stores.monitoring.setState({ status: 'recording', session: started.session, pause: null });
    }
    return started !== null;
  }

  async function finish(cause: NoticeKind | 'stopped') {
    isOver = true;
    pause?.cancel();
    stores.monitoring.setState({ pause: null });
    if (cause !== 'stopped') {
      await announceEnd(core, cause);
    }
    // Last, because the foreground service is what keeps the process alive.
    await notification.clear();
    stores.monitoring.setState(NOT_MONITORING);
  }

  function giveUp({ until }: Pause) {
    raiseNotice(core, 'notResumed', null, until);
    return finish('notResumed');
  }

  function holdOn({ reason, until, wait }: Pause, isRefused: boolean) {
    const shown = { reason, until, isRefused };
    stores.monitoring.setState({ ...NOT_MONITORING, status: 'paused', pause: shown });
    notification.update();
    wait();
  }

  /** Every session ends here. */
  async function end(ended: RunningSession, requested: EndReason) {
    running = null;
    stores.monitoring.setState({ status: 'stopping' });
    const { reason, saved } = await ended.stop(requested);
    lastSaved = saved ?? lastSaved;
    stores.live.clear();
    if (!isInterruption(reason)) {
      return finish(reason);
    }
    if (pause && (saved?.durationMs ?? 0) < RECOVERED_MS) {
      pause.slowDown();
      return holdOn(pause, true);
    }
    pause = startPause(core, reason, saved?.endedAt, () => inTurn(resume));
    if (pause.isOver()) {
      return giveUp(pause);
    }
    holdOn(pause, false);
    tellIfInFront(core, reason);
  }

  async function resume() {
    if (isOver || !pause) {
      return;
    }
    if (pause.isOver()) {
      await giveUp(pause);
    } else if (await record().catch(() => false)) {
      notification.update();
    } else {
      holdOn(pause, true);
    }
  }

  return {
    isOver: () => isOver,
    markByHand: () => running?.markByHand() ?? false,

    async start() {
      // First, while the resident's finger is still on Start and the app is in front.
      await notification.start();
      try {
        if (!(await record())) {
          raiseNotice(core, 'microphoneBusy', null);
        }
      } finally {
        if (!running) {
          await finish('stopped');
        }
      }
    },

    /** Gives the last session, unless the resident has deleted it during a pause. */
    async stop() {
      await (running ? end(running, 'stopped') : finish('stopped'));
      return lastSaved && database.sessions.find(lastSaved.id);
    },
  };
}

export type Night = ReturnType<typeof createNight>;

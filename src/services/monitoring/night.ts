import { isInterruption } from '../../domain/sessions/notices';
import { NOT_MONITORING } from '../../store/monitoring';
import type { EndReason, Interruption, NoticeKind } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { createAlerts } from './alerts';
import { announceEnd, noteResumption, raiseNotice, tellIfInFront } from './notices';
import { createOngoingNotification } from './ongoingNotification';
import { type Pause, startPause } from './pause';
import { type Recording, startRecording } from './recording';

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
  let recording: Recording | null = null;
  let pause: (Pause & { reason: Interruption }) | null = null;
  let lastSessionId = '';
  let isOver = false;

  async function record() {
    const started: Recording | null = await startRecording(core, microphone, {
      rules,
      isResumed: pause !== null,
      raiseAlert,
      onStatus: notification.update,
      onFault: reason =>
        inTurn(async () => recording && recording === started && handleFault(reason)),
    });
    recording = started;
    if (started) {
      stores.monitoring.setState({
        ...NOT_MONITORING,
        status: 'recording',
        session: started.session,
      });
    }
    return started?.session;
  }

  async function closeRecording(requested: EndReason) {
    const ended = recording;
    recording = null;
    stores.monitoring.setState({ status: 'stopping' });
    const reason = ended ? await ended.stop(requested) : requested;
    const saved = ended && database.sessions.find(ended.session.id);
    lastSessionId = saved?.id ?? lastSessionId;
    stores.live.clear();
    return { reason, saved };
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

  function holdOn({ reason, until, wait }: NonNullable<typeof pause>, isRefused: boolean) {
    stores.monitoring.setState({
      ...NOT_MONITORING,
      status: 'paused',
      pause: { reason, until, isRefused },
    });
    notification.update();
    wait();
  }

  async function handleFault(fault: EndReason) {
    const { reason, saved } = await closeRecording(fault);
    if (!isInterruption(reason)) {
      return finish(reason);
    }
    if (pause && (saved?.durationMs ?? 0) < RECOVERED_MS) {
      pause.slowDown();
      holdOn(pause, true);
    } else {
      pause = { reason, ...startPause(core, saved?.endedAt ?? null, () => inTurn(resume)) };
      holdOn(pause, false);
      tellIfInFront(core, reason);
    }
  }

  async function resume() {
    if (isOver || !pause) {
      return;
    }
    if (pause.isOver()) {
      raiseNotice(core, 'notResumed', null, pause.until);
      return finish('notResumed');
    }
    const session = await record().catch(() => null);
    if (session) {
      noteResumption(core, lastSessionId, session.startedAt);
      notification.update();
    } else {
      holdOn(pause, true);
    }
  }

  return {
    isOver: () => isOver,
    markByHand: () => recording?.markByHand() ?? false,

    async start() {
      // First, while the resident's finger is still on Start and the app is in front.
      await notification.start();
      try {
        if (!(await record())) {
          raiseNotice(core, 'microphoneBusy', null);
        }
      } finally {
        if (!recording) {
          await finish('stopped');
        }
      }
    },

    /** Gives the last session, unless the resident has deleted it during a pause. */
    async stop() {
      const { reason } = await closeRecording('stopped');
      await finish(reason);
      return database.sessions.find(lastSessionId);
    },
  };
}

export type Night = ReturnType<typeof createNight>;

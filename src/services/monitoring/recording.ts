import { createReadCutter } from '../../domain/metering/reads';
import { NOTICES } from '../../domain/sessions/notices';
import type { Capture, CaptureFault, EndReason, Session } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { closeSession } from './closeSession';
import { raiseNotice } from './notices';
import { createOngoingNotification } from './ongoingNotification';
import { createReadLog } from './readLog';
import { createWatchdog } from './watchdog';

const REASONS: Record<CaptureFault, EndReason> = {
  interrupted: 'call',
  write_failed: 'audioWriteFailed',
  read_failed: 'microphoneLost',
};

/** One session, from opening the microphone to its saved row. Rejects if the microphone is busy. */
export async function startRecording(
  core: Core,
  microphone: MicrophoneOwner,
  session: Session,
  requestStop: (reason: EndReason) => void,
) {
  let ending = false;
  let logFailed = false;

  function end(reason: EndReason) {
    if (!ending) {
      ending = true;
      requestStop(reason);
    }
  }

  const notification = createOngoingNotification(core, session);
  const log = createReadLog(core, session, notification.update);
  const watchdog = createWatchdog(core, session, end);
  const capture: Capture = {
    wavPath: session.audioUri,
    onFault: fault => end(REASONS[fault]),
    onChunk: createReadCutter(session.weighting, session.micCorrectionDb, read => {
      if (logFailed) {
        return;
      }
      try {
        log.add(read);
        watchdog.onRead(read.endMs, log.wasSilenced());
      } catch {
        logFailed = true;
        end('databaseWriteFailed');
      }
    }),
  };

  try {
    await microphone.open(capture);
  } catch (error) {
    watchdog.stop();
    throw error;
  }
  await notification.show().catch(() => raiseNotice(core, 'backgroundRefused', session.id));

  /** Returns why the session ended in the end. One that cannot be closed is left to recovery. */
  async function save(requested: EndReason): Promise<EndReason> {
    let reason = requested;
    try {
      log.finish();
    } catch {
      reason = 'databaseWriteFailed';
    }
    try {
      await closeSession(core, reason);
      return reason;
    } catch {
      raiseNotice(core, 'databaseWriteFailed', session.id);
      return 'databaseWriteFailed';
    }
  }

  return {
    sessionId: session.id,
    markByHand: log.markByHand,

    async stop(requested: EndReason) {
      ending = true;
      watchdog.stop();
      // The file is closed from its size, whatever the recorder says.
      await microphone.close(capture).catch(() => {});
      const reason = await save(requested);
      if (reason !== 'stopped') {
        await core.device.notifier.showNotice(NOTICES[reason]).catch(() => {});
      }
      // Last, because the foreground service is what keeps the process alive.
      await notification.clear();
    },
  };
}

export type Recording = Awaited<ReturnType<typeof startRecording>>;

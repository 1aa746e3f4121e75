import { createReadCutter } from '../../domain/metering/reads';
import { newSession } from '../../domain/sessions/newSession';
import { FOLDERS } from '../../domain/storage/folders';
import { stamp } from '../../domain/time/timestamps';
import type { Capture, CaptureFault, EndReason, Session, SessionRules } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { closeSession } from './closeSession';
import { raiseNotice } from './notices';
import { createReadLog, type ReadLogListener } from './readLog';
import { createWatchdog } from './watchdog';

const REASONS: Record<CaptureFault, EndReason> = {
  call: 'call',
  interrupted: 'microphoneTaken',
  write_failed: 'audioWriteFailed',
  read_failed: 'microphoneLost',
};

interface SessionOptions extends ReadLogListener {
  rules: SessionRules;
  /** Started by the app after an interruption, and not by the resident. */
  isResumed: boolean;
  onFirstRead(session: Session): void;
  /** Called at most once. The caller still has to stop. */
  onFault(reason: EndReason): void;
}

interface Ending {
  /** A failure to save the session overrules the reason for stopping it. */
  reason: EndReason;
  saved?: Session;
}

async function discard(
  { device, database }: Core,
  session: Session,
  commit = database.transaction,
) {
  await device.files.remove(session.audioUri);
  commit(() => database.sessions.remove(session.id));
}

/** One session, from opening the microphone to its saved row. Null if the microphone is busy. */
export async function startSession(
  core: Core,
  microphone: MicrophoneOwner,
  options: SessionOptions,
) {
  const { device, database, stores } = core;
  await device.files.makeFolder(FOLDERS.audio);
  await microphone.settled();

  // The row comes first, so that no audio is ever without one.
  const session = newSession(
    {
      id: database.newId(),
      startedAt: stamp(device.clock),
      micCorrectionDb: device.microphone.correctionDb,
    },
    options.rules,
  );
  // Most tries at resuming fail, and each would flash a row in the list of sessions.
  const commit = options.isResumed ? database.unannounced : database.transaction;
  commit(() => database.sessions.insert(session));
  stores.live.clear();

  let ending = false;
  let logFailed = false;
  let hasHeard = false;

  function end(reason: EndReason) {
    if (!ending) {
      ending = true;
      options.onFault(reason);
    }
  }

  const log = createReadLog(core, session, options);
  const watchdog = createWatchdog(core, session, end);
  const capture: Capture = {
    wavPath: session.audioUri,
    notDuringCall: options.isResumed,
    onFault: fault => end(REASONS[fault]),
    onChunk: createReadCutter(session.weighting, session.micCorrectionDb, read => {
      if (!hasHeard) {
        hasHeard = true;
        options.onFirstRead(session);
      }
      if (logFailed) {
        return;
      }
      try {
        log.add(read);
        watchdog.onRead(read, log.isSilenced());
      } catch {
        logFailed = true;
        end('databaseWriteFailed');
      }
    }),
  };

  try {
    await microphone.open(capture);
  } catch {
    watchdog.stop();
    await discard(core, session, commit);
    return null;
  }

  /** One that cannot be closed is left to recovery. */
  async function save(requested: EndReason): Promise<Ending> {
    let reason = requested;
    try {
      log.finish();
    } catch {
      reason = 'databaseWriteFailed';
    }
    try {
      await closeSession(core, reason);
      return { reason, saved: database.sessions.find(session.id) };
    } catch {
      raiseNotice(core, 'databaseWriteFailed', session.id);
      return { reason: 'databaseWriteFailed' };
    }
  }

  return {
    session,
    markByHand: log.markByHand,

    async stop(reason: EndReason): Promise<Ending> {
      ending = true;
      watchdog.stop();
      // The file is closed from its size, whatever the recorder says.
      await microphone.close(capture).catch(() => {});
      const isEmptyTry = options.isResumed && !hasHeard && reason !== 'audioWriteFailed';
      return isEmptyTry
        ? discard(core, session).then(
            () => ({ reason }),
            () => save(reason),
          )
        : save(reason);
    },
  };
}

export type RunningSession = NonNullable<Awaited<ReturnType<typeof startSession>>>;

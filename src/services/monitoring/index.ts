import { newSession } from '../../domain/sessions/newSession';
import { FOLDERS } from '../../domain/storage/folders';
import { FULL_BYTES } from '../../domain/storage/limits';
import { stamp } from '../../domain/time/timestamps';
import { NOT_MONITORING } from '../../store/monitoring';
import type { EndReason, NoticeKind } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { createQueue } from '../queue';
import type { PermissionService } from '../settings/permissions';
import { closeSession } from './closeSession';
import { dismissNotice, raiseNotice } from './notices';
import { type Recording, startRecording } from './recording';

/** Notices that a new start makes out of date. */
const START_NOTICES: NoticeKind[] = [
  'microphoneBusy',
  'noRoomToStart',
  'backgroundRefused',
  'storageLow',
];

/** Starts and stops the one session. It needs nothing rendered. */
export function createMonitoring(
  core: Core,
  microphone: MicrophoneOwner,
  permissions: PermissionService,
) {
  const { device, database, stores } = core;
  const inTurn = createQueue();
  let recording: Recording | null = null;

  async function begin() {
    START_NOTICES.forEach(kind => dismissNotice(core, kind));
    await permissions.refresh();
    if (!stores.shell.getState().granted.microphone) {
      return;
    }
    if (((await device.files.freeBytes()) ?? Infinity) < FULL_BYTES) {
      raiseNotice(core, 'noRoomToStart', null);
      return;
    }
    await closeLeftover();
    await device.files.makeFolder(FOLDERS.audio);
    await microphone.settled();

    // The row comes first, so that no audio is ever without one.
    const session = newSession(
      {
        id: database.newId(),
        startedAt: stamp(device.clock),
        micCorrectionDb: device.microphone.correctionDb,
      },
      stores.settings.getState(),
    );
    database.sessions.insert(session);
    stores.live.clear();
    try {
      recording = await startRecording(core, microphone, session, stop);
    } catch {
      raiseNotice(core, 'microphoneBusy', null);
      await device.files.remove(session.audioUri);
      database.sessions.remove(session.id);
      return;
    }
    stores.monitoring.setState({ status: 'recording', session });
  }

  /** Every way of ending comes here. It gives the saved session, or nothing if none was running. */
  async function end(reason: EndReason) {
    const ended = recording;
    if (!ended) {
      await device.notifier.clearOngoing();
      return undefined;
    }
    recording = null;
    stores.monitoring.setState({ status: 'stopping' });
    await ended.stop(reason);
    stores.live.clear();
    stores.monitoring.setState(NOT_MONITORING);
    return database.sessions.find(ended.sessionId);
  }

  const stop = (reason: EndReason = 'stopped') => inTurn(() => end(reason));

  /** A full disk may have left the last session open. */
  async function closeLeftover() {
    if (!recording) {
      await closeSession(core, 'databaseWriteFailed');
    }
  }

  // The resident may have made room, in the app or outside it.
  const tryClosingLeftover = () => inTurn(closeLeftover).catch(() => {});
  stores.revision.subscribe(tryClosingLeftover);
  stores.shell.subscribe((now, before) => now.inFront && !before.inFront && tryClosingLeftover());

  return {
    /** A refusal to start is told in a notice. */
    async start() {
      if (stores.monitoring.getState().status !== 'idle') {
        return;
      }
      stores.monitoring.setState({ status: 'starting' });
      await inTurn(() =>
        begin().finally(() => {
          if (!recording) {
            stores.monitoring.setState(NOT_MONITORING);
          }
        }),
      );
    },
    stop,
    /** The resident's own stop, from the Meter or the notification. */
    async stopAndSave() {
      const session = await stop();
      if (session?.endReason === 'stopped') {
        stores.shell.setState({ savedSessionId: session.id });
      }
    },
    /** Stops, and lets no session start until the task is done. */
    whileStopped: (task: () => Promise<void>) => inTurn(() => end('stopped').then(task)),
    /** False when an incident is being logged already. */
    logThisNow: () => recording?.markByHand() ?? false,
  };
}

export type Monitoring = ReturnType<typeof createMonitoring>;

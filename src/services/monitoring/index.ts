import { FULL_BYTES } from '../../domain/storage/limits';
import { isMonitoring, NOT_MONITORING } from '../../store/monitoring';
import type { NoticeKind } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import type { PermissionService } from '../settings/permissions';
import { createQueue } from '../work/queue';
import { closeSession } from './closeSession';
import { createNight, type Night } from './night';
import { dismissNoticesWithTheirCauses } from './noticeCauses';
import { dismissNotice, raiseNotice } from './notices';

/** Notices that a new start makes out of date. */
const START_NOTICES: NoticeKind[] = [
  'microphoneBusy',
  'microphoneSilent',
  'noRoomToStart',
  'backgroundRefused',
  'storageLow',
  'notResumed',
];

/** Starts and stops monitoring. It needs nothing rendered. */
export function createMonitoring(
  core: Core,
  microphone: MicrophoneOwner,
  permissions: PermissionService,
) {
  const { device, stores } = core;
  const inTurn = createQueue();
  let latest: Night | null = null;
  const running = () => (latest?.isOver() ? null : latest);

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
    latest = createNight(core, microphone, inTurn);
    await latest.start();
  }

  /** Gives the saved session, or nothing if none was running. */
  async function end() {
    const night = running();
    if (!night) {
      await device.notifier.clearOngoing();
    }
    return night?.stop();
  }

  const stop = () => inTurn(end);

  /** A full disk may have left the last session open. */
  async function closeLeftover() {
    if (!running()) {
      await closeSession(core, 'databaseWriteFailed');
    }
  }

  // The resident may have made room, in the app or outside it.
  const tryClosingLeftover = () => inTurn(closeLeftover).catch(() => {});
  stores.revision.subscribe(tryClosingLeftover);
  stores.shell.onForeground(tryClosingLeftover);
  dismissNoticesWithTheirCauses(core);

  return {
    /** A refusal to start is told in a notice. */
    async start() {
      if (isMonitoring(stores.monitoring.getState())) {
        return;
      }
      stores.monitoring.setState({ status: 'starting' });
      await inTurn(() =>
        begin().finally(() => {
          if (!running()) {
            stores.monitoring.setState(NOT_MONITORING);
          }
        }),
      );
    },
    stop,
    /** The resident's own stop, from the Meter or the notification. */
    async stopAndSave() {
      const session = await stop();
      if (session?.endReason && session.endReason !== 'databaseWriteFailed') {
        stores.shell.setState({ savedSessionId: session.id });
      }
    },
    /** Stops, and lets no session start until the task is done. */
    whileStopped: (task: () => Promise<void>) => inTurn(() => end().then(task)),
    /** False when an incident already reaches the present, or nothing is being heard. */
    logThisNow: () => running()?.markByHand() ?? false,
  };
}

export type Monitoring = ReturnType<typeof createMonitoring>;

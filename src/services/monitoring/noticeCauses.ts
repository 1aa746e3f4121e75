import { FULL_BYTES, LOW_SPACE_BYTES } from '../../domain/storage/limits';
import { isMonitoring } from '../../store/monitoring';
import type { Core } from '../core';
import { dismissNotice, hasNotice } from './notices';

const ROOM_CHECK_MS = 2000;
const ROOM_NOTICES = [
  ['noRoomToStart', FULL_BYTES],
  ['storageLow', LOW_SPACE_BYTES],
] as const;

/** Dismisses the notices of low space and a busy microphone once they are no longer true. */
export function dismissNoticesWithTheirCauses(core: Core) {
  const { shell, live, monitoring, revision } = core.stores;
  let roomTimer: ReturnType<typeof setInterval> | undefined;

  async function checkRoom() {
    const free = (await core.device.files.freeBytes()) ?? Infinity;
    ROOM_NOTICES.forEach(([kind, needed]) => free >= needed && dismissNotice(core, kind));
  }

  // Nothing announces free space, and a deleted file gives its room back a moment after its row.
  function watchRoom() {
    const isShown =
      shell.getState().inFront && ROOM_NOTICES.some(([kind]) => hasNotice(core, kind));
    if (!isShown) {
      clearInterval(roomTimer);
      roomTimer = undefined;
    } else if (!roomTimer) {
      roomTimer = setInterval(checkRoom, ROOM_CHECK_MS);
      checkRoom();
    }
  }

  shell.subscribe(watchRoom);
  revision.subscribe(() => roomTimer && checkRoom());

  live.subscribe(({ read, blockedMs }) => {
    if (read && blockedMs === 0 && !isMonitoring(monitoring.getState())) {
      dismissNotice(core, 'microphoneBusy');
    }
  });
}

import type { Read } from '../../domain/metering/reads';
import { FULL_BYTES, LOW_SPACE_BYTES, MAX_SESSION_MS } from '../../domain/storage/limits';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { EndReason, NoticeKind, Session } from '../../types';
import type { Core } from '../core';
import { watchForStall } from '../meter/stallWatch';
import { dismissNotice, raiseNotice, warn } from './notices';

const SPACE_CHECK_MS = 30_000;
/** A microphone with a noise gate opens for each loud sound, so its warning lingers this long. */
const UNBLOCKED_MS = MINUTE_MS;

/** Watches a session for low space, the time limit, and a blocked or stalled microphone. */
export function createWatchdog(core: Core, session: Session, end: (reason: EndReason) => void) {
  const stall = watchForStall(() => end('microphoneLost'));
  const standing = new Map<NoticeKind, boolean>();
  let silencedAtMs = -Infinity;

  function warnWhile(holds: boolean, kind: NoticeKind) {
    if (holds === !!standing.get(kind)) {
      return;
    }
    if (!holds) {
      dismissNotice(core, kind);
    } else if (standing.has(kind)) {
      // Only the first time lights up the lock screen.
      raiseNotice(core, kind, session.id);
    } else {
      warn(core, kind, session.id);
    }
    standing.set(kind, holds);
  }

  async function checkSpace() {
    const free = (await core.device.files.freeBytes()) ?? Infinity;
    if (free < FULL_BYTES) {
      end('storageFull');
    } else {
      warnWhile(free < LOW_SPACE_BYTES, 'storageLow');
    }
  }

  return {
    onRead({ startMs, endMs }: Read, isSilenced: boolean) {
      stall.onRead();
      silencedAtMs = isSilenced ? endMs : silencedAtMs;
      warnWhile(endMs - silencedAtMs < UNBLOCKED_MS, 'microphoneSilent');
      if (startMs % SPACE_CHECK_MS === 0) {
        checkSpace();
      }
      if (endMs >= MAX_SESSION_MS) {
        end('timeLimit');
      }
    },
    stop: stall.stop,
  };
}

import { READ_MS } from '../../domain/audio';
import { FULL_BYTES, LOW_SPACE_BYTES, MAX_SESSION_MS } from '../../domain/storage';
import type { EndReason, NoticeKind, Session } from '../../types';
import type { Core } from '../core';
import { raiseNotice } from '../notices';

const SPACE_CHECK_MS = 30_000;
const SILENCE_MS = 10_000;
const STALL_MS = 5000;
const STALL_LOOK_MS = 1000;

/** Watches a session for low space, the time limit, and a silenced or stalled microphone. */
export function createWatchdog(core: Core, session: Session, end: (reason: EndReason) => void) {
  const { clock, files } = core.device;
  const warned = new Set<NoticeKind>();
  let zerosMs = 0;
  let lastReadAt = clock.now();
  let suspectedAt: number | null = null;

  function warnOnce(kind: NoticeKind) {
    if (!warned.has(kind)) {
      warned.add(kind);
      raiseNotice(core, kind, session.id);
    }
  }

  async function checkSpace() {
    const free = (await files.freeBytes()) ?? Infinity;
    if (free < FULL_BYTES) {
      end('storageFull');
    } else if (free < LOW_SPACE_BYTES) {
      warnOnce('storageLow');
    }
  }

  /** A busy thread queues buffers behind its timers, so only a second look counts as a stall. */
  function checkStall() {
    const now = clock.now();
    if (now - lastReadAt >= STALL_MS) {
      suspectedAt ??= now;
      if (now - suspectedAt >= STALL_LOOK_MS) {
        end('microphoneLost');
      }
    }
  }

  const timer = setInterval(checkStall, STALL_LOOK_MS);
  // The timer can freeze in the background.
  const unsubscribe = core.stores.shell.subscribe(({ inFront }) => inFront && checkStall());

  return {
    onRead(startMs: number, allZeros: boolean) {
      lastReadAt = clock.now();
      suspectedAt = null;
      zerosMs = allZeros ? zerosMs + READ_MS : 0;
      if (zerosMs === SILENCE_MS) {
        warnOnce('microphoneSilent');
      }
      if (startMs % SPACE_CHECK_MS === 0) {
        checkSpace();
      }
      if (startMs + READ_MS >= MAX_SESSION_MS) {
        end('timeLimit');
      }
    },

    stop() {
      clearInterval(timer);
      unsubscribe();
    },
  };
}

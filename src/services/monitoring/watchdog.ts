import { READ_MS } from '../../domain/audio/pcm';
import { NOTICES } from '../../domain/sessions/notices';
import { FULL_BYTES, LOW_SPACE_BYTES, MAX_SESSION_MS } from '../../domain/storage/limits';
import type { EndReason, NoticeKind, Session } from '../../types';
import type { Core } from '../core';
import { raiseNotice } from './notices';
import { watchForStall } from './stallWatch';

const SPACE_CHECK_MS = 30_000;

/** Watches a session for low space, the time limit, and a silenced or stalled microphone. */
export function createWatchdog(core: Core, session: Session, end: (reason: EndReason) => void) {
  const { files, notifier } = core.device;
  const stall = watchForStall(core, () => end('microphoneLost'));
  const warned = new Set<NoticeKind>();

  function warnOnce(kind: NoticeKind) {
    if (!warned.has(kind)) {
      warned.add(kind);
      raiseNotice(core, kind, session.id);
      notifier.showNotice(NOTICES[kind]).catch(() => {});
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

  return {
    onRead(heardMs: number, wasSilenced: boolean) {
      stall.onRead(heardMs);
      if (wasSilenced) {
        warnOnce('microphoneSilent');
      }
      if (heardMs % SPACE_CHECK_MS === READ_MS) {
        checkSpace();
      }
      if (heardMs >= MAX_SESSION_MS) {
        end('timeLimit');
      }
    },
    stop: stall.stop,
  };
}

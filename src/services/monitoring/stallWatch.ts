import type { Core } from '../core';

const STALL_MS = 5000;
const SECOND_LOOK_MS = 1000;
/** Well over any correction that the network makes to the phone's clock. */
const UNSEEN_GAP_MS = 60_000;

/** Tells a microphone that has stopped from a busy thread, which only queues its buffers. */
export function watchForStall({ device: { clock }, stores }: Core, onStall: () => void) {
  let last = { at: clock.now(), heardMs: 0 };
  let suspectedAt: number | null = null;
  let gap: { before: typeof last; look: typeof last } | null = null;

  function checkWaiting() {
    const now = clock.now();
    if (now - last.at >= STALL_MS) {
      suspectedAt ??= now;
      if (now - suspectedAt >= SECOND_LOOK_MS) {
        onStall();
      }
    }
  }

  /**
   * After a gap that no timer saw, queued buffers arrive in a rush. Audio that goes on at its usual
   * pace has lost that time, and would date every later incident too early.
   */
  function checkCatchingUp(read: typeof last) {
    const lagSince = ({ at, heardMs }: typeof last) => read.at - at - (read.heardMs - heardMs);
    if (lagSince(gap?.before ?? last) < UNSEEN_GAP_MS) {
      gap = null;
    } else if (!gap) {
      gap = { before: last, look: read };
    } else if (read.heardMs - gap.look.heardMs >= SECOND_LOOK_MS) {
      if (Math.abs(lagSince(gap.look)) < SECOND_LOOK_MS / 4) {
        onStall();
      }
      gap.look = read;
    }
  }

  const timer = setInterval(checkWaiting, SECOND_LOOK_MS);
  // The timer can freeze in the background.
  const unsubscribe = stores.shell.subscribe(({ inFront }) => inFront && checkWaiting());

  return {
    onRead(heardMs: number) {
      const read = { at: clock.now(), heardMs };
      checkCatchingUp(read);
      last = read;
      suspectedAt = null;
    },

    stop() {
      clearInterval(timer);
      unsubscribe();
    },
  };
}

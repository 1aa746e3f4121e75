import { RESUME_LIMIT_MS } from '../../domain/sessions/notices';
import { epochMsOf, MINUTE_MS, stamp } from '../../domain/time/timestamps';
import type { Interruption, Timestamp } from '../../types';
import type { Core } from '../core';

const FIRST_WAIT_MS = 2000;

/** Paces the tries at a new session after an interruption, and knows when their time is up. */
export function startPause(
  { device: { clock }, stores }: Core,
  reason: Interruption,
  lastHeardAt: Timestamp | null | undefined,
  tryAgain: () => void,
) {
  // A phone that suspended the app tells it of the interruption much later.
  const sinceMs = Math.min(clock.now(), lastHeardAt ? epochMsOf(lastHeardAt) : Infinity);
  let waitMs = FIRST_WAIT_MS;
  let waitedMs = 0;
  let cancel = () => {};

  return {
    reason,
    until: stamp(clock, sinceMs + RESUME_LIMIT_MS),

    // The clock tells of timers that froze, and the timers of a clock that was set back.
    isOver: () => Math.max(waitedMs, clock.now() - sinceMs) >= RESUME_LIMIT_MS,

    /** Asks for one more try: after a wait, or as soon as the resident opens the app. */
    wait() {
      function tryNow() {
        cancel();
        tryAgain();
      }
      const timer = setTimeout(() => {
        waitedMs += waitMs;
        tryNow();
      }, waitMs);
      const unsubscribe = stores.shell.onForeground(tryNow);
      cancel = () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },

    /** A microphone that fails again at once would otherwise leave hundreds of tiny sessions. */
    slowDown() {
      waitMs = Math.min(2 * waitMs, 2 * MINUTE_MS);
    },

    cancel: () => cancel(),
  };
}

export type Pause = ReturnType<typeof startPause>;

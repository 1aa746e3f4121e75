const TICK_MS = 1000;
const STALL_TICKS = 7;

/**
 * Tells of a microphone that has sent nothing for six seconds. It counts timer ticks and never reads
 * the clock: a busy thread delays them along with the audio, and the clock may be set.
 */
export function watchForStall(onStall: () => void) {
  let emptyTicks = 0;
  const timer = setInterval(() => {
    emptyTicks += 1;
    if (emptyTicks === STALL_TICKS) {
      onStall();
    }
  }, TICK_MS);

  return {
    onRead() {
      emptyTicks = 0;
    },
    stop: () => clearInterval(timer),
  };
}

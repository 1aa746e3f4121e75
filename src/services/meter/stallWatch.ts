const LOOK_MS = 1000;
const STALL_LOOKS = 7;

/**
 * Tells of a microphone that has sent nothing for six seconds. It counts its own looks and never
 * the clock: a busy thread delays them along with the audio, and the clock may be set.
 */
export function watchForStall(onStall: () => void) {
  let emptyLooks = 0;
  const timer = setInterval(() => {
    emptyLooks += 1;
    if (emptyLooks === STALL_LOOKS) {
      onStall();
    }
  }, LOOK_MS);

  return {
    onRead() {
      emptyLooks = 0;
    },
    stop: () => clearInterval(timer),
  };
}

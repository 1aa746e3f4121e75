import { BYTES_PER_MS } from '../../src/domain/audio/pcm';
import { systemClock } from '../../src/domain/time/timestamps';
import type { Capture, Device } from '../../src/types';

const nothing = async () => {};

/**
 * What a script's session runs on. The microphone hears the chunks passed to `feed`, and keeps no
 * audio. The clock moves with that audio, however fast it is fed.
 */
export function createHeadlessMonitoring(startMs = Date.now()) {
  let capture: Capture | null = null;
  let nowMs = startMs;

  const parts: Pick<Device, 'microphone' | 'notifier' | 'clock'> = {
    microphone: {
      correctionDb: 0,
      async start(next) {
        capture = next;
      },
      async stop() {
        capture = null;
      },
    },
    notifier: {
      showOngoing: nothing,
      clearOngoing: nothing,
      showAlert: nothing,
      showNotice: nothing,
      clearAll: nothing,
    },
    clock: { ...systemClock, now: () => Math.round(nowMs) },
  };

  function feed(base64: string) {
    nowMs += atob(base64).length / BYTES_PER_MS;
    capture?.onChunk(base64);
  }

  return { parts, feed };
}

import { systemClock } from '../../src/domain/time/timestamps';
import type { Capture, Device } from '../../src/types';

const nothing = async () => {};

/** What a script's session runs on. The microphone hears the chunks passed to `feed`, and keeps no audio. */
export function createHeadlessMonitoring() {
  let capture: Capture | null = null;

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
    },
    clock: systemClock,
  };

  return { parts, feed: (base64: string) => capture?.onChunk(base64) };
}

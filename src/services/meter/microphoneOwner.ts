import type { Capture, Microphone } from '../../types';
import { createQueue } from '../work/queue';

/** The one holder of the microphone, which the meter, calibration and sessions take in turns. */
export function createMicrophoneOwner(microphone: Microphone) {
  const inTurn = createQueue();
  let holder: Capture | null = null;

  async function release() {
    if (holder) {
      holder = null;
      await microphone.stop();
    }
  }

  return {
    open: (capture: Capture) =>
      inTurn(async () => {
        await release();
        await microphone.start(capture);
        holder = capture;
      }),

    /** Does nothing once another capture has taken over. */
    close: (capture: Capture) => inTurn(async () => (holder === capture ? release() : undefined)),

    settled: () => inTurn(async () => {}),
  };
}

export type MicrophoneOwner = ReturnType<typeof createMicrophoneOwner>;

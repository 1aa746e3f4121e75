import { headerOf } from './wavBytes';

/**
 * Behaves as the patched recorder does: it writes each chunk before it reports it, leaves the
 * header's lengths at zero until it stops, rejects when busy, and repeats its faults.
 */
export function createFakeMicrophone(
  files,
  { headerBytes = 44, correctionDb = 0, writesAudio = true },
) {
  let capture = null;
  let dataBytes = 0;
  const header = () => headerOf({ dataBytes, length: headerBytes });

  const microphone = {
    correctionDb,
    busy: false,
    /** Android lets a capture start during a call, unless it asks not to. */
    inCall: false,
    isOpen: () => capture !== null,

    async start(next) {
      if (microphone.busy || capture || (microphone.inCall && next.notDuringCall)) {
        throw new Error('The microphone is busy');
      }
      capture = next;
      dataBytes = 0;
      if (capture.wavPath) {
        files.appendBytes(capture.wavPath, header());
      }
    },

    async stop() {
      const path = capture?.wavPath;
      capture = null;
      if (path) {
        await files.overwriteStart(path, header().toString('base64'));
      }
    },

    /** Audio that reaches the file but never the app. */
    write(pcm) {
      if (capture?.wavPath && writesAudio) {
        files.appendBytes(capture.wavPath, pcm);
        dataBytes += pcm.length;
      }
    },

    deliver(pcm) {
      microphone.write(pcm);
      capture?.onChunk(pcm.toString('base64'));
    },

    /** After a fault the header may never be finished. */
    fail(fault) {
      const failed = capture;
      microphone.die();
      failed.onFault(fault);
      failed.onFault(fault);
    },

    die() {
      capture = null;
    },
  };
  return microphone;
}

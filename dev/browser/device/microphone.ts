import { wavHeader } from '../../../src/domain/audio/wav';
import type { Capture, CaptureFault, Files } from '../../../src/types';
import { usePhone } from '../phoneState';
import { openAudioInput } from './audioInput';
import { base64Of } from './base64';
import { createFilePlayer } from './filePlayer';
import { createMixer } from './mixer';

const DROPOUT = { lengthMs: 3000, everyMs: 30_000 };

const filePlayer = createFilePlayer();

/** Like the phone, it writes each chunk before reporting it, and the lengths only at the end. */
async function beginCapture({ wavPath, onChunk, onFault }: Capture, files: Files) {
  const mixer = createMixer();
  let writes = Promise.resolve();
  let dataBytes = 0;
  let hasFailed = false;

  function fail(fault: CaptureFault) {
    hasFailed = true;
    onFault(fault);
  }

  function write(base64: string, onWritten?: () => void) {
    writes = writes.then(async () => {
      if (!hasFailed) {
        const appended = wavPath ? files.append(wavPath, base64) : Promise.resolve();
        await appended.then(onWritten, () => fail('write_failed')).catch(reportError);
      }
    });
  }

  function take(pcm: Int16Array) {
    const heard = mixer.mix(filePlayer.replace(pcm));
    const { microphoneFault } = usePhone.getState();
    if (microphoneFault === 'dropouts' && Date.now() % DROPOUT.everyMs < DROPOUT.lengthMs) {
      return;
    }
    const base64 = base64Of(microphoneFault === 'blocked' ? heard.fill(0) : heard);
    write(base64, () => {
      dataBytes += pcm.byteLength;
      onChunk(base64);
    });
  }

  const input = await openAudioInput(take, () => fail('read_failed'));
  write(base64Of(wavHeader(0)));

  async function finish() {
    input.close();
    await writes;
    if (wavPath) {
      const header = base64Of(wavHeader(dataBytes));
      await files.overwriteStart(wavPath, header).catch(() => fail('write_failed'));
    }
  }

  return { hasHardware: input.hasHardware, mixer, fail, finish };
}

export function createMicrophone(files: Files) {
  let running: Awaited<ReturnType<typeof beginCapture>> | null = null;
  usePhone.subscribe(({ refused, microphoneFault }) => {
    if (refused.includes('microphone')) {
      running?.fail('read_failed');
    } else if (microphoneFault === 'call') {
      running?.fail('call');
    }
  });

  return {
    correctionDb: 0,

    async start(capture: Capture) {
      const { refused, microphoneFault } = usePhone.getState();
      if (running || refused.includes('microphone') || microphoneFault === 'call') {
        throw new Error('The microphone is busy.');
      }
      running = await beginCapture(capture, files);
      usePhone.setState({ microphone: running.hasHardware ? 'live' : 'testSoundsOnly' });
    },

    async stop() {
      const finishing = running?.finish();
      running = null;
      usePhone.setState({ microphone: 'closed' });
      await finishing;
    },

    mixIn: (pcm: Int16Array) => running?.mixer.add(pcm),
    filePlayer,
  };
}

export type BrowserMicrophone = ReturnType<typeof createMicrophone>;

import { SAMPLE_RATE } from '../../../src/domain/audio/pcm';
import workletUrl from './pcmTap.worklet.js?url';

const UNPROCESSED = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };

/** Null on a computer with no microphone. */
export const openHardware = () =>
  navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED }).catch(error => {
    if (error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  });

export const closeHardware = (stream: MediaStream | null) =>
  stream?.getTracks().forEach(track => track.stop());

/** About 30 dB. Pure silence would be a blocked microphone. */
const hiss = () => Math.round(36 * (Math.random() - 0.5));

/** The computer's microphone as chunks of PCM; a quiet room when it has none. */
export async function openAudioInput(onPcm: (pcm: Int16Array) => void, onLost: () => void) {
  const stream = await openHardware();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(workletUrl);
  const tap = new AudioWorkletNode(context, 'pcm-tap', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  tap.port.onmessage = ({ data }: MessageEvent<Int16Array>) =>
    onPcm(stream ? data : data.map(hiss));
  // The tap puts out silence; the connection only keeps it running.
  tap.connect(context.destination);
  const hardware = stream && context.createMediaStreamSource(stream);
  hardware?.connect(tap);
  stream?.getTracks().forEach(track => track.addEventListener('ended', onLost));

  // A browser may hold audio back until the first gesture. Waiting for that would hang the app.
  const resume = () => context.resume();
  addEventListener('click', resume, { capture: true });

  return {
    hasHardware: stream !== null,

    close() {
      removeEventListener('click', resume, { capture: true });
      tap.port.onmessage = null;
      hardware?.disconnect();
      closeHardware(stream);
      context.close();
    },
  };
}

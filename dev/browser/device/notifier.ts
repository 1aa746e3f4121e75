import type { Message, Notifier } from '../../../src/types';
import { type PostedMessage, usePhone } from '../phoneState';

const CHIME_SECONDS = 0.5;

function chime() {
  const context = new AudioContext();
  const bell = new OscillatorNode(context, { frequency: 880 });
  const volume = new GainNode(context);
  volume.gain.setValueAtTime(0.2, 0).exponentialRampToValueAtTime(0.001, CHIME_SECONDS);
  bell.connect(volume).connect(context.destination);
  bell.onended = () => context.close();
  bell.start();
  bell.stop(CHIME_SECONDS);
}

async function post(kind: PostedMessage['kind'], message: Message, withSound = false) {
  const { refused, messages } = usePhone.getState();
  if (refused.includes('notifications')) {
    return;
  }
  const posted = { ...message, kind, id: crypto.randomUUID(), postedAtMs: Date.now() };
  usePhone.setState({ messages: [posted, ...messages] });
  if (withSound) {
    chime();
  }
}

export const notifier: Notifier = {
  showOngoing: async ongoing => usePhone.setState({ ongoing }),
  clearOngoing: async () => usePhone.setState({ ongoing: null }),
  showAlert: (message, withSound) => post('alert', message, withSound),
  showNotice: message => post('notice', message),
  clearAll: async () => usePhone.setState({ messages: [] }),
};

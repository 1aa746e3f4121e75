import type { EndReason, Message, NoticeKind, SessionState } from '../../types';

const KEPT = 'Everything up to then is kept.';

export const NOTICES: Record<NoticeKind, Message> = {
  killed: {
    title: 'Monitoring was interrupted',
    body: `Earwitness was closed, or the phone switched off. ${KEPT}`,
  },
  call: {
    title: 'A call interrupted monitoring',
    body: `A call, an alarm or another app took over the microphone. ${KEPT}`,
  },
  microphoneLost: {
    title: 'The microphone stopped',
    body: `It sent no more sound, so monitoring was interrupted. ${KEPT}`,
  },
  storageFull: {
    title: 'Storage ran out',
    body: `Monitoring stopped with under 50 MB free. ${KEPT}`,
  },
  audioWriteFailed: {
    title: 'Audio could not be written',
    body: `Monitoring stopped, and the phone may be full. ${KEPT}`,
  },
  databaseWriteFailed: {
    title: 'The log could not be written',
    body: `Monitoring stopped, and the phone may be full. ${KEPT}`,
  },
  timeLimit: {
    title: 'Saved after 18 hours',
    body: 'A session can last no longer. Start a new one to go on monitoring.',
  },
  storageLow: {
    title: 'Storage is running low',
    body: 'Under 200 MB was free, and monitoring stops at 50 MB. To make room, open an older session and choose Keep only the clips.',
  },
  microphoneSilent: {
    title: 'The microphone may be blocked',
    body: 'It gave pure silence for ten seconds. Recording went on, but check that no other app or privacy switch holds the microphone.',
  },
  microphoneBusy: {
    title: 'The microphone is busy',
    body: 'Monitoring did not start. End the call or close the app that is using the microphone, then start again.',
  },
  noRoomToStart: {
    title: 'No room to record',
    body: 'Monitoring needs more than 50 MB free. Open an older session and choose Keep only the clips, or free some space.',
  },
  backgroundRefused: {
    title: 'Keep Earwitness open',
    body: 'The phone did not allow monitoring in the background. Stop and start again before you lock the screen.',
  },
};

const INTERRUPTIONS: EndReason[] = ['killed', 'call', 'microphoneLost'];

export const stateAfter = (reason: EndReason): SessionState =>
  INTERRUPTIONS.includes(reason) ? 'interrupted' : 'saved';

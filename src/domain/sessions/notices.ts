import type {
  EndReason,
  Interruption,
  Message,
  MonitoringPause,
  NoticeKind,
  SessionState,
} from '../../types';
import { formatClock } from '../text/format';
import { MINUTE_MS } from '../time/timestamps';

export const RESUME_LIMIT_MS = 30 * MINUTE_MS;

export const STOP_FIRST = 'Stop and save the session first.';

const KEPT = 'Everything up to then is kept.';

export const NOTICES: Record<NoticeKind, Message> = {
  killed: {
    title: 'Monitoring was interrupted',
    body: `Earwitness was closed, or the phone switched off. ${KEPT}`,
  },
  call: {
    title: 'A call interrupted monitoring',
    body: `The call took over the microphone. ${KEPT}`,
  },
  microphoneTaken: {
    title: 'The microphone was taken over',
    body: `The phone gave it to something else, such as an alarm, a call or another app. ${KEPT}`,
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
    body: 'Under 200 MB was free, and monitoring stops at 50 MB.',
  },
  microphoneSilent: {
    title: 'The microphone may be blocked',
    body: 'It gave no sound at all for ten seconds or more, and that time does not count as monitored. Check that no other app or privacy switch holds the microphone.',
  },
  microphoneBusy: {
    title: 'The microphone is busy',
    body: 'Monitoring did not start. End the call or close the app that is using the microphone, then start again.',
  },
  noRoomToStart: {
    title: 'No room to record',
    body: 'Monitoring needs more than 50 MB free.',
  },
  backgroundRefused: {
    title: 'Keep Earwitness open',
    body: 'The phone has not allowed monitoring in the background. Earwitness asks again each time you open it.',
  },
  notResumed: {
    title: 'Monitoring has stopped',
    body: 'The phone did not give the microphone back within 30 minutes. Start monitoring again to go on.',
  },
};

export const pauseMessage = ({ until, isRefused }: MonitoringPause): Message => ({
  title: 'Monitoring is paused',
  body: isRefused
    ? `The phone refuses the microphone for now. Earwitness keeps trying until ${formatClock(until)}. Some phones allow it only while the app is open.`
    : `Earwitness goes on by itself if the microphone is back by ${formatClock(until)}.`,
});

const INTERRUPTIONS: EndReason[] = ['killed', 'call', 'microphoneTaken', 'microphoneLost'];

export const isInterruption = (reason: EndReason): reason is Interruption =>
  INTERRUPTIONS.includes(reason);

export const stateAfter = (reason: EndReason): SessionState =>
  isInterruption(reason) ? 'interrupted' : 'saved';

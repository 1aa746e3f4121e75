import { describeLength, describeTimes, NOISE_TYPES } from '../../components/incidents';
import type { IconName } from '../../components/ui';
import { periodInSession, periodOf } from '../../domain/sessions/timeline';
import { countOf, formatClock, formatDay, formatPeak, unbroken } from '../../domain/text/format';
import { dayOf, nightOf } from '../../domain/time/timestamps';
import type { Answer, Day, GroupSummary, Session } from '../../types';

export const ANSWERS: Record<Answer, { label: string; icon: IconName }> = {
  ...NOISE_TYPES,
  ignore: { label: 'Ignore', icon: 'house' },
};

export function describeAmount({ steady, times, heardMs }: GroupSummary) {
  if (steady) {
    return `${describeLength(heardMs)}, steady`;
  }
  return times === 1 ? 'Once' : countOf(times, 'time');
}

export function describeWhenAndLevel(summary: GroupSummary, session: Session) {
  const { peakDb, clipped } = summary;
  const level = `${clipped ? '' : 'up to '}${formatPeak(peakDb, session.weighting, clipped)}`;
  return `${describeTimes(periodInSession(session, summary))} · ${unbroken(level)}`;
}

/** Whether a session reached into the hours from 22:00 to 05:00. */
export function isNight(session: Session) {
  const { startedAt, endedAt } = periodOf(session);
  return (
    dayOf(startedAt) !== dayOf(endedAt) ||
    formatClock(startedAt) < '05:00' ||
    formatClock(endedAt) >= '22:00'
  );
}

export const titleOf = (session: Session, today: Day) =>
  isNight(session)
    ? `Night of ${formatDay(nightOf(session.startedAt), today)}`
    : formatDay(dayOf(session.startedAt), today);

export const WHAT_FREEING_DOES =
  'Freeing keeps the graph and each incident’s clip. The rest of the audio is deleted for good, and your answers can no longer be changed.';

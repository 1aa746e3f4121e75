import type { CountedSession } from '../../database/sessions';
import { NOTICES } from '../../domain/sessions/notices';
import { lostMsOf } from '../../domain/sessions/timeline';
import { countOf, formatDuration, formatThreshold } from '../../domain/text/format';
import { totalLength } from '../../domain/time/spans';
import type { Message, Session } from '../../types';

const wasOrWere = (count: number) =>
  `${countOf(count, 'incident')} ${count === 1 ? 'was' : 'were'}`;

/** No read counted, though time passed. */
const wasBlockedThroughout = ({ peakDb, durationMs }: Session) => peakDb === null && durationMs > 0;

export const wasBlocked = (session: Session) =>
  session.silences.length > 0 || wasBlockedThroughout(session);

/** All that kept a session from being a whole record of its time. */
export function troublesOf(session: Session): Message[] {
  const { endReason, silences } = session;
  const lostMs = lostMsOf(session);
  return [
    endReason !== null && endReason !== 'stopped' && NOTICES[endReason],
    wasBlocked(session) && {
      title: 'The microphone was blocked',
      body: wasBlockedThroughout(session)
        ? 'It gave no sound at all, so none of this time counts as monitored.'
        : `It gave no sound for ${formatDuration(totalLength(silences))}. That time does not count as monitored.`,
    },
    lostMs > 0 && {
      title: `${formatDuration(lostMs)} without audio`,
      body: 'The microphone dropped some sound, or the clock was set forward. That time does not count as monitored.',
    },
  ].filter(trouble => trouble !== false);
}

/** Why a session lists no incident. */
export function whyNoIncidents(session: CountedSession, waitsForReview: boolean) {
  const { peakDb, thresholdDb, minDurationSec, deletedCount, setAsideCount } = session;
  const threshold = formatThreshold(session);
  if (deletedCount + setAsideCount > 0) {
    return [
      deletedCount > 0 && `${wasOrWere(deletedCount)} deleted.`,
      setAsideCount > 0 && `${wasOrWere(setAsideCount)} set aside.`,
    ]
      .filter(Boolean)
      .join(' ');
  }
  if (peakDb === null) {
    return 'Nothing was measured.';
  }
  const advice = waitsForReview
    ? 'Other sounds stood out, and the review can log them.'
    : 'If noise did bother you, lower the threshold on the Meter.';
  if (peakDb < thresholdDb) {
    const when = wasBlocked(session) ? ' while the microphone worked' : '';
    return `Nothing reached ${threshold}${when}. ${advice}`;
  }
  // Format 1 did not count deletions, so this cannot say that none lasted long enough.
  const rule = `The level reached ${threshold}, but must stay there for ${minDurationSec}\u00a0s to be logged.`;
  return waitsForReview ? `${rule} The review can log shorter sounds.` : rule;
}

import type { ClockMark, Period, Session, Span } from '../../types';
import { mergeSpans, subtractSpans } from '../time/spans';
import { offsetMsOf, shiftTime } from '../time/timestamps';

type Timeline = Pick<Session, 'startedAt' | 'clockMarks'>;

const marksOf = ({ startedAt, clockMarks }: Timeline) => [
  { audioMs: 0, at: startedAt },
  ...clockMarks,
];

const timeFrom = (mark: ClockMark, audioMs: number) => shiftTime(mark.at, audioMs - mark.audioMs);

const markAt = (session: Timeline, audioMs: number) =>
  marksOf(session).reduce((latest, mark) => (mark.audioMs <= audioMs ? mark : latest));

/** What the phone's clock showed at that point in a session's audio. */
export const timeInSession = (session: Timeline, audioMs: number) =>
  timeFrom(markAt(session, audioMs), audioMs);

/** A span of a session's audio, on the clock. */
export function periodInSession(session: Timeline, { startMs, endMs }: Span): Required<Period> {
  const startedAt = timeInSession(session, startMs);
  const change = session.clockMarks.find(
    ({ audioMs, at }) =>
      audioMs > startMs && audioMs < endMs && offsetMsOf(at) !== offsetMsOf(startedAt),
  );
  return {
    startedAt,
    // Audio that was lost just after the span is no part of it.
    endedAt: timeFrom(markAt(session, Math.max(startMs, endMs - 1)), endMs),
    clockChangedAt: change?.at ?? null,
  };
}

/** A session that is still recording reaches to its latest level. */
export const periodOf = (session: Session) =>
  periodInSession(session, { startMs: 0, endMs: session.durationMs });

/** The parts of a session in which its audio and the clock ran together. */
const unbrokenRunsOf = (session: Session) =>
  marksOf(session).map((mark, index, marks) => ({
    mark,
    startMs: mark.audioMs,
    endMs: Math.min(marks[index + 1]?.audioMs ?? Infinity, session.durationMs),
  }));

const periodFrom = (mark: ClockMark, { startMs, endMs }: Span): Period => ({
  startedAt: timeFrom(mark, startMs),
  endedAt: timeFrom(mark, endMs),
});

/** A session without the time in which audio was lost or the microphone was blocked. */
export const monitoredPeriodsOf = (session: Session): Period[] =>
  unbrokenRunsOf(session).flatMap(run =>
    subtractSpans([run], session.silences).map(span => periodFrom(run.mark, span)),
  );

/** Finds hours of the clock in a session's audio. `pick` counts from the start of its period. */
export const audioSpansOf = (session: Session, pick: (period: Period) => Span[]): Span[] =>
  mergeSpans(
    unbrokenRunsOf(session).flatMap(run =>
      pick(periodFrom(run.mark, run)).map(({ startMs, endMs }) => ({
        startMs: run.startMs + startMs,
        endMs: run.startMs + endMs,
      })),
    ),
  );

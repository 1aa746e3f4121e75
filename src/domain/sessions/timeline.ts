import type { ClockMark, Period, Session, Span } from '../../types';
import { lengthOf, mergeSpans, shiftSpans, subtractSpans } from '../time/spans';
import { epochMsOf, offsetMsOf, shiftTime } from '../time/timestamps';

/** A shorter loss lies inside an incident, as a pause of that length would. */
const LONG_LOSS_MS = 5000;
/** A smaller step back only makes up for a microphone whose own clock runs fast. */
const SET_BACK_MS = 2000;

type Timeline = Pick<Session, 'startedAt' | 'clockMarks'>;

const firstMarkOf = ({ startedAt }: Timeline) => ({ audioMs: 0, at: startedAt });

const timeFrom = (mark: ClockMark, audioMs: number) => shiftTime(mark.at, audioMs - mark.audioMs);

/** How many marks lie up to that point. A night of dropouts has thousands. */
function countMarksUpTo({ clockMarks }: Timeline, audioMs: number) {
  let [low, high] = [0, clockMarks.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = clockMarks[middle].audioMs <= audioMs ? [middle + 1, high] : [low, middle];
  }
  return low;
}

const markAt = (session: Timeline, audioMs: number) =>
  session.clockMarks[countMarksUpTo(session, audioMs) - 1] ?? firstMarkOf(session);

/** What the phone's clock showed at that point in a session's audio. */
export const timeInSession = (session: Timeline, audioMs: number) =>
  timeFrom(markAt(session, audioMs), audioMs);

/** Where the clock was set back so far that less than `leastMs` is left, the end ignores it. */
function periodOnTimeline(session: Timeline, span: Span, leastMs: number): Required<Period> {
  const { startMs, endMs } = span;
  // Audio that was lost just after the span is no part of it.
  const lastMs = Math.max(startMs, endMs - 1);
  const startedAt = timeInSession(session, startMs);
  const endedAt = timeFrom(markAt(session, lastMs), endMs);
  const lastedMs = epochMsOf(endedAt) - epochMsOf(startedAt);
  const change =
    offsetMsOf(endedAt) === offsetMsOf(startedAt)
      ? undefined
      : session.clockMarks.find(
          ({ audioMs, at }) => audioMs > startMs && offsetMsOf(at) === offsetMsOf(endedAt),
        );
  return {
    startedAt,
    endedAt: lastedMs < leastMs ? shiftTime(endedAt, endMs - startMs - lastedMs) : endedAt,
    clockChangedAt: change?.at ?? null,
  };
}

/** A span of a session's audio, on the clock. It never lasts less than its audio. */
export const periodInSession = (session: Timeline, span: Span) =>
  periodOnTimeline(session, span, lengthOf(span));

/** A session that is still recording reaches to its latest level. */
export const periodOf = (session: Session) =>
  periodOnTimeline(session, { startMs: 0, endMs: session.durationMs }, 0);

/** How far the clock moved at each mark while the audio stood still. */
const stepsOf = (session: Timeline) =>
  session.clockMarks.map(({ audioMs, at }, index) => {
    const before = session.clockMarks[index - 1] ?? firstMarkOf(session);
    return { audioMs, stepMs: epochMsOf(at) - epochMsOf(before.at) - (audioMs - before.audioMs) };
  });

/** Whether a step of the clock is too large for an incident to run across. */
export const isBreak = (stepMs: number) => stepMs >= LONG_LOSS_MS || stepMs <= -SET_BACK_MS;

/** The audio times at which much audio was lost, or the clock was set. */
export const breaksOf = (session: Timeline) =>
  stepsOf(session).flatMap(({ audioMs, stepMs }) => (isBreak(stepMs) ? audioMs : []));

/** Time on the clock that has no audio: it was lost, or the clock was set forward. */
export const lostMsOf = (session: Timeline) =>
  stepsOf(session)
    // A step before the first sample is the time that the microphone took to open.
    .filter(({ audioMs, stepMs }) => audioMs > 0 && stepMs > 0)
    .reduce((sum, { stepMs }) => sum + stepMs, 0);

/** The parts of a span of audio in which it ran together with the clock. */
function unbrokenRunsIn(session: Timeline, { startMs, endMs }: Span) {
  const inside = session.clockMarks.slice(
    countMarksUpTo(session, startMs),
    countMarksUpTo(session, endMs - 1),
  );
  return [markAt(session, startMs), ...inside].map((mark, index) => {
    const runStartMs = Math.max(startMs, mark.audioMs);
    const period: Period = {
      startedAt: timeFrom(mark, runStartMs),
      endedAt: timeFrom(mark, inside[index]?.audioMs ?? endMs),
    };
    return { startMs: runStartMs, period };
  });
}

const allAudioOf = ({ durationMs }: Session) => ({ startMs: 0, endMs: durationMs });

/** A session without the time in which audio was lost or the microphone was blocked. */
export const monitoredPeriodsOf = (session: Session): Period[] =>
  subtractSpans([allAudioOf(session)], session.silences)
    .flatMap(span => unbrokenRunsIn(session, span))
    .map(run => run.period);

/** Finds hours of the clock in a session's audio. `pick` counts from the start of its period. */
export const audioSpansOf = (session: Session, pick: (period: Period) => Span[]): Span[] =>
  mergeSpans(
    unbrokenRunsIn(session, allAudioOf(session)).flatMap(run =>
      shiftSpans(pick(run.period), run.startMs),
    ),
  );

import type { Clock, ClockMark, Level, Timestamp } from '../../types';
import { READ_MS } from '../audio/pcm';
import { periodOnClock } from '../time/periods';
import { epochMsOf, MINUTE_MS, offsetMsOf, stamp } from '../time/timestamps';
import { isBreak } from './timeline';

/** How far the audio may stray from the clock before a mark ties them together again. */
const TOLERANCE_MS = 1000;
/** The audio's pace is judged by the two halves of this many reads. */
const PACE_READS = 8;
const PACE_SLACK_MS = 100;
/** For this long, a loss can still turn out to have been a slow backlog. */
const DOUBT_MS = 5 * MINUTE_MS;

/** A marked loss, with the origins on both sides of it and the offset before it. */
interface Loss {
  audioMs: number;
  beforeMs: number;
  afterMs: number;
  utcOffsetMs: number;
}

interface ClockListener {
  /** Each read in order, once its time is known. */
  dated(level: Level): void;
  /** The marks from that audio time on give way to this one, or to none. */
  marked(audioMs: number, mark: ClockMark | null): void;
  /** The next read does not follow on from the last. */
  broke(): void;
}

/**
 * Ties a session's audio to the phone's clock. The arrival of each read implies an origin: the
 * epoch time of audio time zero. Lost audio moves the origin for good. A busy thread moves it only
 * until its backlog has arrived, so late reads wait here until the two can be told apart.
 */
export function createClockFollower(clock: Clock, startedAt: Timestamp, listener: ClockListener) {
  let originMs = epochMsOf(startedAt);
  let utcOffsetMs = offsetMsOf(startedAt);
  let lastArrivalMs = originMs;
  let recentOrigins: number[] = [];
  let late: { level: Level; originMs: number }[] = [];
  let doubtfulLosses: Loss[] = [];

  function mark(audioMs: number, newOriginMs: number) {
    const at = stamp(clock, newOriginMs + audioMs);
    if (isBreak(newOriginMs - originMs)) {
      listener.broke();
    }
    originMs = newOriginMs;
    utcOffsetMs = offsetMsOf(at);
    listener.marked(audioMs, { audioMs, at });
  }

  function markForGood(audioMs: number, newOriginMs: number) {
    doubtfulLosses = [];
    mark(audioMs, newOriginMs);
  }

  const stillDoubtfulAt = (audioMs: number) =>
    doubtfulLosses.filter(loss => audioMs - loss.audioMs < DOUBT_MS);

  function markLoss(audioMs: number, afterMs: number) {
    const loss = { audioMs, beforeMs: originMs, afterMs, utcOffsetMs };
    doubtfulLosses = [...stillDoubtfulAt(audioMs), loss];
    mark(audioMs, afterMs);
  }

  function pass(level: Level) {
    const startMs = originMs + level.startMs;
    const endMs = startMs + READ_MS;
    if (clock.utcOffsetMinutes(endMs) * MINUTE_MS !== utcOffsetMs) {
      // Summer time has its moment. A new time zone has none, and counts from this read.
      const { clockChangedAt, startedAt: readAt } = periodOnClock(clock, { startMs, endMs });
      markForGood(epochMsOf(clockChangedAt ?? readAt) - originMs, originMs);
    }
    listener.dated(level);
  }

  /** Passes on the late reads that a loss of audio up to that origin accounts for. */
  function passLost(provenOriginMs: number) {
    // No read arrives before it was heard, so a later read's origin bounds each earlier one's.
    for (let at = late.length - 2; at >= 0; at--) {
      late[at].originMs = Math.min(late[at].originMs, late[at + 1].originMs);
    }
    const explained = late.filter(read => read.originMs <= provenOriginMs + PACE_SLACK_MS);
    late = late.slice(explained.length);
    for (const read of explained) {
      if (read.originMs > originMs + TOLERANCE_MS) {
        markLoss(read.level.startMs, read.originMs);
      }
      pass(read.level);
    }
  }

  const passBacklog = () => late.splice(0).forEach(read => pass(read.level));

  /** Decides at once, for a tap or a stop that cannot wait. */
  function flush() {
    const [before, last] = late.slice(-2);
    if (last && last.originMs >= before.originMs - PACE_SLACK_MS) {
      passLost(before.originMs);
    }
    passBacklog();
  }

  /** Audio that runs ahead of the clock disproves recent losses, or else the clock fell behind. */
  function moveBack(audioMs: number, trueOriginMs: number) {
    const disproved = stillDoubtfulAt(audioMs).find(
      loss => loss.afterMs > trueOriginMs + TOLERANCE_MS,
    );
    if (!disproved || disproved.beforeMs > trueOriginMs + TOLERANCE_MS) {
      markForGood(audioMs, trueOriginMs);
      return;
    }
    doubtfulLosses = doubtfulLosses.slice(0, doubtfulLosses.indexOf(disproved));
    originMs = disproved.beforeMs;
    utcOffsetMs = disproved.utcOffsetMs;
    listener.marked(disproved.audioMs, null);
    if (trueOriginMs > originMs + TOLERANCE_MS) {
      markLoss(disproved.audioMs, trueOriginMs);
    }
  }

  function judgePace(firstAudioMs: number) {
    const earlier = Math.min(...recentOrigins.slice(0, PACE_READS / 2));
    const later = Math.min(...recentOrigins.slice(PACE_READS / 2));
    if (later < earlier - PACE_SLACK_MS) {
      // The audio is still arriving faster than it was heard.
      return;
    }
    if (late.length >= PACE_READS) {
      passLost(Math.min(earlier, later));
    } else if (later < originMs - TOLERANCE_MS && later <= earlier + PACE_SLACK_MS) {
      moveBack(firstAudioMs, later);
    }
  }

  return {
    flush,

    add(level: Level) {
      const arrivalMs = clock.now();
      const impliedMs = arrivalMs - level.startMs - READ_MS;
      if (arrivalMs < lastArrivalMs) {
        flush();
        recentOrigins = [];
        if (impliedMs < originMs - TOLERANCE_MS) {
          markForGood(level.startMs, impliedMs);
        }
      }
      lastArrivalMs = arrivalMs;
      if (recentOrigins.push(impliedMs) > PACE_READS) {
        recentOrigins.shift();
      }

      late.push({ level, originMs: impliedMs });
      if (impliedMs <= originMs + TOLERANCE_MS) {
        passBacklog();
      }
      if (Math.abs(impliedMs - originMs) > TOLERANCE_MS && recentOrigins.length === PACE_READS) {
        judgePace(level.startMs - (PACE_READS - 1) * READ_MS);
      }
    },
  };
}

import type { Detection, Level, Settings } from '../../types';
import { READ_MS } from '../audio/pcm';
import { energyMean, energyOf } from './level';

const CHAIN_MIN_BURSTS = 3;
const CHAIN_MIN_SPAN_MS = 2000;
const HAND_MARK_MS = 10_000;

type DetectorRules = Pick<
  Settings,
  'thresholdDb' | 'minDurationSec' | 'endGapSec' | 'repeatedBursts'
>;

interface DetectorListener {
  opened(detection: Detection, markedByHand: boolean): void;
  grew(detection: Detection, markedByHand: boolean): void;
  /** Noise has met the rules since then. A tap may have opened its incident before it did. */
  qualified?(detection: Detection, sinceMs: number): void;
  closed(): void;
}

/** The reads since a possible incident began, with the quiet ones after its present end. */
const candidateFrom = (startMs: number) => ({
  startMs,
  endMs: startMs,
  peakDb: -1,
  peakMs: startMs,
  clipped: false,
  energy: 0,
  reads: 0,
  bursts: 0,
  loudMs: 0,
  /** The length of the burst in progress, and where it has reached. */
  burstMs: 0,
  burstEndMs: startMs,
  /** The bursts that count towards the rules. */
  chain: null as { sinceMs: number; bursts: number; qualified: boolean } | null,
  open: false,
  markedByHand: false,
});

type PossibleIncident = ReturnType<typeof candidateFrom>;

/** Turns a session's reads into incidents. It knows no clock, only audio time. */
export function createDetector(rules: DetectorRules, listener: DetectorListener) {
  const minDurationMs = rules.minDurationSec * 1000;
  const recent: Level[] = [];
  let candidate: PossibleIncident | null = null;
  let nowMs = 0;
  let previousEndMs = 0;

  const isLoud = (read: Level) => !read.masked && read.db >= rules.thresholdDb;

  function absorb(into: PossibleIncident, read: Level) {
    if (read.db < rules.thresholdDb) {
      into.burstMs = 0;
    }
    if (read.masked) {
      return;
    }
    into.energy += energyOf(read.db);
    into.reads += 1;
    into.clipped ||= !!read.clipped;
    if (read.db > into.peakDb) {
      into.peakDb = read.db;
      into.peakMs = read.startMs;
    }
    if (isLoud(read)) {
      const endMs = read.startMs + READ_MS;
      // A burst that outlasts the alert sound went on beneath it.
      const addedMs = into.burstMs > 0 ? endMs - into.burstEndMs : READ_MS;
      into.chain ??= { sinceMs: read.startMs, bursts: 0, qualified: false };
      if (into.burstMs === 0) {
        into.bursts += 1;
        into.chain.bursts += 1;
      }
      into.burstMs += addedMs;
      into.loudMs += addedMs;
      into.burstEndMs = endMs;
    }
  }

  const qualifies = (
    burstMs: number,
    { sinceMs, bursts }: NonNullable<PossibleIncident['chain']>,
  ) =>
    burstMs >= minDurationMs ||
    (rules.repeatedBursts &&
      bursts >= CHAIN_MIN_BURSTS &&
      nowMs - sinceMs >= Math.max(minDurationMs, CHAIN_MIN_SPAN_MS));

  function report(current: PossibleIncident) {
    const { startMs, endMs, peakDb, clipped, peakMs, bursts, loudMs, markedByHand } = current;
    const avgDb = energyMean(current.energy, current.reads);
    const detection = { startMs, endMs, peakDb, clipped, peakMs, avgDb, bursts, loudMs };
    const event = current.open ? 'grew' : 'opened';
    current.open = true;
    previousEndMs = endMs;
    listener[event](detection, markedByHand);
    return detection;
  }

  function addLoud(current: PossibleIncident, read: Level) {
    absorb(current, read);
    current.endMs = nowMs;
    const { chain, burstMs } = current;
    if (chain && !chain.qualified && qualifies(burstMs, chain)) {
      chain.qualified = true;
      const detection = report(current);
      listener.qualified?.(detection, chain.sinceMs);
    } else if (current.open) {
      report(current);
    }
  }

  function close() {
    const wasOpen = candidate?.open;
    candidate = null;
    if (wasOpen) {
      listener.closed();
    }
  }

  return {
    add(read: Level) {
      nowMs = read.startMs + READ_MS;
      if (recent.push(read) > HAND_MARK_MS / READ_MS) {
        recent.shift();
      }

      if (isLoud(read)) {
        addLoud((candidate ??= candidateFrom(read.startMs)), read);
      } else if (candidate) {
        absorb(candidate, read);
        const { open, endMs } = candidate;
        if (nowMs - endMs >= rules.endGapSec * 1000 || !(open || rules.repeatedBursts)) {
          close();
        }
      }
    },

    /** No incident reaches from the reads so far into the next. */
    cut() {
      recent.length = 0;
      close();
    },

    /** Makes an incident reach the present. False when one does already, or nothing was heard. */
    markByHand(): boolean {
      const reads = recent.filter(read => read.startMs >= previousEndMs && !read.blocked);
      if (candidate?.open) {
        if (reads.length === 0) {
          return false;
        }
        // Noise that follows would have been an incident of its own, with its own alert.
        candidate.chain = null;
      } else {
        const first = reads.find(read => !read.masked);
        if (!first) {
          return false;
        }
        // Noise that began earlier and has not yet qualified is taken in whole.
        if (!candidate || candidate.startMs >= first.startMs) {
          const fresh = candidateFrom(first.startMs);
          recent.slice(recent.indexOf(first)).forEach(read => absorb(fresh, read));
          candidate = fresh;
        }
        candidate.markedByHand = true;
      }
      candidate.endMs = nowMs;
      report(candidate);
      return true;
    },
  };
}

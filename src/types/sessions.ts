import type { Settings } from './settings';
import type { Span, Timestamp } from './time';

/** The settings that a session freezes when it starts. */
export type SessionRules = Pick<
  Settings,
  | 'thresholdDb'
  | 'minDurationSec'
  | 'calibrationOffsetDb'
  | 'offsetSource'
  | 'weighting'
  | 'repeatedBursts'
>;

/** A read's displayed level, at its place in the audio. */
export interface Level {
  startMs: number;
  db: number;
  /** The phone's own alert may be in it. */
  masked?: boolean;
  clipped?: boolean;
  blocked?: boolean;
}

/** Each level is null until there has been a read. */
export interface LevelFigures {
  peakDb: number | null;
  /** The microphone overloaded, so the true peak and average are at least these. */
  clipped: boolean;
  avgDb: number | null;
  /** The level exceeded 90% of the time outside incidents (L90). Null with too little such time. */
  backgroundDb: number | null;
}

export type SessionState = 'recording' | 'saved' | 'interrupted';

/** `call` only where the system says that it was one. */
export type Interruption = 'killed' | 'call' | 'microphoneTaken' | 'microphoneLost';

export type EndReason =
  | 'stopped'
  | Interruption
  | 'storageFull'
  | 'audioWriteFailed'
  | 'databaseWriteFailed'
  | 'timeLimit';

/** Ties a point in a session's audio to the phone's clock, which runs on from there. */
export interface ClockMark {
  audioMs: number;
  at: Timestamp;
}

export interface Session extends SessionRules, LevelFigures {
  id: string;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  /** Grows every second while recording. */
  durationMs: number;
  /** Relative to the app's folder. */
  audioUri: string;
  audioBytes: number;
  /** True after "Keep only the clips". */
  clipsOnly: boolean;
  state: SessionState;
  endReason: EndReason | null;
  micCorrectionDb: number;
  /** Where the microphone was blocked for ten seconds or more. This time was not monitored. */
  silences: Span[];
  /** In order: one for each loss of audio, each setting of the clock and each change of offset. */
  clockMarks: ClockMark[];
}

/** The loudest read of the second that starts `t` ms into its session. */
export interface LevelSample {
  t: number;
  db: number;
}

/** What the detector measures. Times count from the start of the session. */
export interface Detection extends Span {
  peakDb: number;
  /** The microphone overloaded, so the true peak and average are at least these. */
  clipped: boolean;
  peakMs: number;
  avgDb: number;
  /** Runs of reads at or above the threshold. */
  bursts: number;
  loudMs: number;
}

export type NoticeKind =
  | Exclude<EndReason, 'stopped'>
  | 'storageLow'
  | 'microphoneSilent'
  | 'microphoneBusy'
  | 'noRoomToStart'
  | 'backgroundRefused'
  | 'notResumed';

/** Something that the resident must read. It stays until it is dismissed, or its cause goes. */
export interface Notice {
  kind: NoticeKind;
  sessionId: string | null;
  at: Timestamp;
  /** When a new session followed the interruption by itself. */
  resumedAt: Timestamp | null;
}

/** The time between an interrupted session and the next. */
export interface MonitoringPause {
  reason: Interruption;
  /** When the app stops trying. */
  until: Timestamp;
  /** The phone has refused the microphone since. */
  isRefused: boolean;
}

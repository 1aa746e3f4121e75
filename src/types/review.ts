import type { NoiseType } from './incidents';
import type { Span } from './time';

/** What a stretch of audio sounds like, in decibels: its bands, then the shape of its loudness. */
export type Spectrum = number[];

/** What a session notes: a short sound, or the background of five seconds around such sounds. */
export interface SoundNote {
  kind: 'short' | 'background';
  startMs: number;
  /** Each read as the meter showed it. Null where it is another note's, or could not be used. */
  levels: (number | null)[];
  /** Unweighted: a short sound's loudest read, or a background's lower quartile. */
  flatDb: number;
  clipped: boolean;
  /** Null for a background at the level of the one before it. */
  spectrum: Spectrum | null;
}

/** Sounds that are alike have prints that lie close together. */
export type Print = number[];

/** Something that stood out from the room. It raises no alert and enters no document. */
export interface Sound extends Span {
  /** Tells it from the other sounds of its session. */
  key: number;
  steady: boolean;
  /** One read barely above the room, whose print says little. */
  faint: boolean;
  peakDb: number;
  clipped: boolean;
  print: Print;
}

export type Answer = NoiseType | 'ignore';

/** What the review shows of a group of sounds that are alike. */
export interface GroupSummary extends Span {
  /** How many separate times it was heard. */
  times: number;
  heardMs: number;
  steady: boolean;
  peakDb: number;
  clipped: boolean;
  examples: Span[];
  /** Its highest level in each equal part of the session, or 0. */
  strip: number[];
  canSplit: boolean;
}

export interface SoundGroup {
  id: string;
  summary: GroupSummary;
  answer: Answer | null;
  suggestion: Answer | null;
}

export interface GroupWithSounds extends SoundGroup {
  soundKeys: number[];
}

/** The sounds that a found incident was made of. It is kept, so that a deletion lasts. */
export interface Finding {
  incidentId: string;
  parts: Span[];
}

export interface KnownSound {
  answer: Answer;
  print: Print;
}

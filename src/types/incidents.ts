import type { Detection } from './sessions';
import type { Weighting } from './settings';
import type { DateRange, Period, Timestamp } from './time';

export type NoiseType =
  'music' | 'voices' | 'footsteps' | 'banging' | 'construction' | 'traffic' | 'dog' | 'other';

export type Effect =
  'wokeMe' | 'couldNotSleep' | 'wokeChild' | 'couldNotWork' | 'couldNotRelax' | 'hadToLeave';

export type Room = 'bedroom' | 'livingRoom' | 'kitchen' | 'other';

/** What the resident says of a disturbance. Each of its incidents holds it, so it outlasts a split. */
export interface Account {
  effects: Effect[];
  room: Room | null;
  witness: string;
}

/** Whatever it leaves out stays as it is. */
export interface AccountChange extends Partial<Omit<Account, 'effects'>> {
  addEffect?: Effect;
  dropEffect?: Effect;
}

/** A review never overrules the resident. */
export type Decider = 'resident' | 'review';

interface IncidentFacts extends Required<Period>, Account {
  id: string;
  inQuietHours: boolean;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  /** Null until it is named. */
  noiseType: NoiseType | null;
  namedBy: Decider | null;
  /** Kept, but left out of lists and documents. */
  setAside: boolean;
  /** Who last set it aside or brought it back. */
  judgedBy: Decider | null;
  note: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Measurement extends Detection {
  sessionId: string;
  /** The clip's place in the audio file, which moves with "Keep only the clips". */
  clipStartMs: number;
  clipEndMs: number;
  /** Its session's weighting. */
  weighting: Weighting;
}

export interface MeasuredIncident extends IncidentFacts, Measurement {
  origin: 'threshold' | 'markedByHand' | 'foundInReview';
}

export interface WrittenIncident extends IncidentFacts, Record<keyof Measurement, null> {
  origin: 'written';
}

export type Incident = MeasuredIncident | WrittenIncident;

/** Incidents of one type that lie close together. It is worked out, never stored. */
export interface Disturbance extends Required<Period> {
  /** Its first incident's. */
  id: string;
  noiseType: NoiseType | null;
  /** Oldest first. A written entry is always alone. */
  incidents: Incident[];
  /** Null for a written entry. */
  loudest: MeasuredIncident | null;
  /** One of its incidents overloaded the microphone, so the true peak is at least the loudest's. */
  clipped: boolean;
  /** One of its incidents, at least, began in quiet hours. */
  inQuietHours: boolean;
  /** These three hold what was said of any part of it. `claimsOf` says of which part. */
  effects: Effect[];
  rooms: Room[];
  witnesses: string[];
}

/** The resident's choice of incidents for a document. */
export interface Selection {
  /** It takes in what began on the day before and ran past midnight. */
  range: DateRange;
  /** A written entry fits either. */
  weighting: Weighting;
  /** The incidents picked by hand. Null takes them all, new ones included. */
  pickedIds: string[] | null;
}

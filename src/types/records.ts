/** ISO 8601 with the UTC offset in force at the time: `2027-01-07T23:30:00.250+01:00`. */
export type Timestamp = string;

/** A calendar date, `yyyy-MM-dd`. */
export type Day = string;

/** Both ends are included. */
export interface DateRange {
  from: Day;
  to: Day;
}

/** A stretch of time in milliseconds; the end is excluded. */
export interface Span {
  startMs: number;
  endMs: number;
}

export type Country = 'DE' | 'GB' | 'AU' | 'US' | 'CA' | 'PL';
export type UsAddressee = 'HOA' | 'municipal';
export type Addressee = 'landlord' | 'authority' | UsAddressee;
export type Weighting = 'flat' | 'A';
export type ColorScheme = 'light' | 'dark';

export type NoiseType =
  'music' | 'voices' | 'footsteps' | 'banging' | 'construction' | 'traffic' | 'dog' | 'other';

export interface Profile {
  fullName: string;
  address: string;
  unit: string;
  sourceDescription: string;
  recipientName: string;
  recipientAddress: string;
  country: Country;
  usState: string | null;
  usAddressee: UsAddressee | null;
  /** The nation, state or province outside the US. */
  region: string | null;
  /** The addressee outside the US. */
  addressee: Exclude<Addressee, UsAddressee> | null;
}

/** Picks a letter template. `region` is an ISO 3166-2 code without the country: `TX`, `NIR`. */
export interface LetterChoice {
  country: Country;
  region: string | null;
  addressee: Addressee;
}

export interface QuietWindow {
  /** The day on which the window starts; 0 is Sunday. */
  weekday: number;
  /** `HH:mm`, included. */
  start: string;
  /** `HH:mm`, excluded. The same time as `start` means 24 hours. */
  end: string;
}

export interface Settings {
  thresholdDb: number;
  minDurationSec: number;
  endGapSec: number;
  calibrationOffsetDb: number;
  calibrated: boolean;
  weighting: Weighting;
  repeatedBursts: boolean;
  locationEnabled: boolean;
  alertSound: boolean;
  /** At most one window a weekday; a day without one has no quiet hours. */
  quietHours: QuietWindow[];
  disclaimerAccepted: boolean;
  nightTipsSeen: boolean;
  /** Null follows the system. */
  colorScheme: ColorScheme | null;
}

/** The settings that a session freezes when it starts. */
export type SessionRules = Pick<
  Settings,
  'thresholdDb' | 'minDurationSec' | 'calibrationOffsetDb' | 'weighting' | 'repeatedBursts'
>;

/** Each is null until there has been a read. */
export interface LevelFigures {
  peakDb: number | null;
  avgDb: number | null;
  /** The level exceeded 90% of the time (L90). */
  backgroundDb: number | null;
}

export type SessionState = 'recording' | 'saved' | 'interrupted';

export type EndReason =
  | 'stopped'
  | 'killed'
  | 'call'
  | 'microphoneLost'
  | 'storageFull'
  | 'audioWriteFailed'
  | 'databaseWriteFailed'
  | 'timeLimit';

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
  /** Where the microphone gave exact zeros for ten seconds or more. This time was not monitored. */
  silences: Span[];
}

/** The loudest read of the second that starts `t` ms into its session. */
export interface LevelSample {
  t: number;
  db: number;
}

/** What the detector measures. Times count from the start of the session. */
export interface Detection extends Span {
  peakDb: number;
  peakMs: number;
  avgDb: number;
  /** Runs of reads at or above the threshold. */
  bursts: number;
  loudMs: number;
  /** Opened with "Log this now". */
  markedByHand: boolean;
}

export interface Incident extends Detection {
  id: string;
  sessionId: string;
  startedAt: Timestamp;
  endedAt: Timestamp;
  /** The clip's place in the audio file, which moves with "Keep only the clips". */
  clipStartMs: number;
  clipEndMs: number;
  inQuietHours: boolean;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  noiseType: NoiseType;
  note: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Its session's weighting. */
  weighting: Weighting;
}

export type ExportKind = 'pdfReport' | 'letter' | 'csv';

export interface Export {
  id: string;
  kind: ExportKind;
  /** Relative to the app's folder. */
  fileUri: string;
  fileBytes: number;
  rangeFrom: Day;
  rangeTo: Day;
  incidentIds: string[];
  /** Only a letter has one. */
  recipientName: string | null;
  createdAt: Timestamp;
}

export type NoticeKind =
  | Exclude<EndReason, 'stopped'>
  | 'storageLow'
  | 'microphoneSilent'
  | 'microphoneBusy'
  | 'noRoomToStart'
  | 'backgroundRefused';

/** Something that the resident must read. It stays until it is dismissed. */
export interface Notice {
  kind: NoticeKind;
  sessionId: string | null;
  at: Timestamp;
}

import type { CaseEvent, Contact } from './case';
import type { Disturbance, Incident } from './incidents';
import type { Profile } from './profile';
import type { LevelSample, Session } from './sessions';
import type { QuietWindow, Weighting } from './settings';
import type { DateRange, Day, Period, Timestamp } from './time';

/** What a letter, report or CSV is made from. It holds one weighting. */
export interface Evidence {
  range: DateRange;
  weighting: Weighting;
  /** The chosen incidents, oldest first; at least one. */
  incidents: Incident[];
  /** Made of the chosen incidents, oldest first. The diary numbers them from 1. */
  disturbances: Disturbance[];
  setAsideCount: number;
  /** How many incidents the range holds, chosen or not, without those set aside. */
  incidentsInRange: number;
  /** Every session that touches the range, oldest first. One may reach past it or still record. */
  sessions: Session[];
  quietHours: QuietWindow[];
  profile: Profile;
  recipient: Contact;
  /** What the resident has done so far, oldest first. */
  history: CaseEvent[];
  madeAt: Timestamp;
}

/** An audio file that is sent with a report. */
export interface EnclosedRecording extends Period {
  diaryNumber: number;
  fileName: string;
  lengthMs: number;
  gainDb: number;
  pausesCut: boolean;
  sha256: string;
}

export interface ReportEvidence extends Evidence {
  /** By session id, the maxima that `graphedSessionsOf` asks for. */
  levels: Record<string, LevelSample[]>;
  recordings: EnclosedRecording[];
  deviceModel: string;
  appVersion: string;
}

/** `decimalComma` has semicolons, for a spreadsheet in a language that writes 30,5. */
export type CsvStyle = 'standard' | 'decimalComma';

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

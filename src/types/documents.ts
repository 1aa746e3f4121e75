import type {
  DateRange,
  Incident,
  LevelSample,
  Profile,
  QuietWindow,
  Session,
  Timestamp,
  Weighting,
} from './records';

/** The resident's choice of incidents. It lists those left out, so that all is the default. */
export interface Selection {
  range: DateRange;
  weighting: Weighting;
  excludedIds: string[];
}

/** What a letter, report or CSV is made from. It holds one weighting. */
export interface Evidence {
  range: DateRange;
  weighting: Weighting;
  /** The chosen incidents, oldest first; at least one. */
  incidents: Incident[];
  /** How many incidents the range holds, chosen or not. */
  incidentsInRange: number;
  /** Every session that touches the range, oldest first. One may reach past it or still record. */
  sessions: Session[];
  quietHours: QuietWindow[];
  profile: Profile;
  madeAt: Timestamp;
}

export interface ReportEvidence extends Evidence {
  /** Each session's maxima by its id, in the buckets that the report asks for. */
  levels: Record<string, LevelSample[]>;
  deviceModel: string;
  appVersion: string;
}

/** The HTML lays out its own pages and margins: it is printed edge to edge. */
export interface PrintJob {
  html: string;
  widthPt: number;
  heightPt: number;
}

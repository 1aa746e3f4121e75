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

export interface Period {
  startedAt: Timestamp;
  endedAt: Timestamp;
  /** Where the two ends differ in their UTC offset: the first moment on the later one. */
  clockChangedAt?: Timestamp | null;
}

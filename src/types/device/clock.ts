export interface Clock {
  now(): number;
  /** Minutes ahead of UTC at that moment, in the phone's present time zone. */
  utcOffsetMinutes(epochMs: number): number;
}

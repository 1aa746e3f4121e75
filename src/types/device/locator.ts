export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface Locator {
  /** Null on any failure. The timeout is a request: the answer may come later. */
  locate(timeoutMs: number): Promise<LocationFix | null>;
}

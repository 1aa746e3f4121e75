export interface Message {
  title: string;
  body: string;
}

export interface OngoingMessage extends Message {
  /** For the running timer, which a pause lacks. */
  startedAtMs: number | null;
  /** Whether the foreground service may ask for location. Fixed until it is cleared. */
  withLocation: boolean;
}

export type NotificationAction = 'stop' | 'openIncidents' | 'openMeter';

/** Refused notifications are not an error. */
export interface Notifier {
  /**
   * Starts or updates the foreground service. Its button gives `stop`, and a tap `openMeter`.
   * Rejects where the service would have to start while the app is in the background.
   */
  showOngoing(message: OngoingMessage): Promise<void>;
  /** Also clears one that an earlier process left. */
  clearOngoing(): Promise<void>;
  /** A tap gives `openIncidents`. */
  showAlert(message: Message, withSound: boolean): Promise<void>;
  /** Silent. A tap gives `openMeter`. */
  showNotice(message: Message): Promise<void>;
  /** Removes the alerts and notices that still show. */
  clearAll(): Promise<void>;
}

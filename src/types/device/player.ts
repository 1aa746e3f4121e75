interface PlayingSound {
  positionMs(): Promise<number>;
  /** Stops for good. Safe to call twice. */
  release(): void;
}

export interface Player {
  /**
   * Rejects when the file cannot be played. `onEnd` reports an end that `release` did not cause:
   * the file has finished, or else the system stopped it, as for a call or unplugged headphones.
   */
  play(path: string, onEnd: (finished: boolean) => void): Promise<PlayingSound>;
}

export interface PlayingSound {
  positionMs(): Promise<number>;
  /** Stops for good. Safe to call twice. */
  release(): void;
}

export interface Player {
  /** Rejects when the file cannot be played. `onEnd` reports an end that `release` did not cause. */
  play(path: string, fromMs: number, onEnd: () => void): Promise<PlayingSound>;
}

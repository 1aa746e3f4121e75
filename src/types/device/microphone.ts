/** `call` only where the system says that it is one. */
export type CaptureFault = 'call' | 'interrupted' | 'write_failed' | 'read_failed';

export interface Capture {
  /** Where the WAV is written in place; null meters without a file. Its folder exists. */
  wavPath: string | null;
  /** Makes the start fail during anything like a call, where the system would allow it. */
  notDuringCall?: boolean;
  /** Base64 of 16 kHz mono 16-bit PCM: the file's audio from its first sample, and nothing else. */
  onChunk(base64: string): void;
  /** May repeat. The caller still has to stop. */
  onFault(fault: CaptureFault): void;
}

/** The caller makes one call at a time. */
export interface Microphone {
  /** Added to dBFS so that the level formula gives a nominal sound pressure level. */
  correctionDb: number;
  /** Rejects when the microphone is busy. */
  start(capture: Capture): Promise<void>;
  /** Resolves after the last chunk, with the file closed. Safe when idle. */
  stop(): Promise<void>;
}

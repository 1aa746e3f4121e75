export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE * BYTES_PER_SAMPLE) / 1000;

/** A read is one level, taken from this much audio. */
export const READ_MS = 250;
export const READ_SAMPLES = (SAMPLE_RATE * READ_MS) / 1000;

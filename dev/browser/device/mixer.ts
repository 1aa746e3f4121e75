import { READ_SAMPLES } from '../../../src/domain/audio/pcm';
import { clamp } from '../../../src/domain/numbers/clamp';

export const toSample = (value: number) => clamp(Math.round(value), -32768, 32767);

/** Adds test sounds to the microphone's stream. */
export function createMixer() {
  let sounds: { start: number; pcm: Int16Array }[] = [];
  let position = 0;

  return {
    /** The sound begins with the next read, so that it meters at exactly its level and length. */
    add(pcm: Int16Array) {
      sounds.push({ start: Math.ceil(position / READ_SAMPLES) * READ_SAMPLES, pcm });
    },

    mix(chunk: Int16Array) {
      const mixed = chunk.map((heard, at) => {
        const added = sounds.reduce(
          (sum, { start, pcm }) => sum + (pcm[position + at - start] ?? 0),
          0,
        );
        return toSample(heard + added);
      });
      position += chunk.length;
      sounds = sounds.filter(({ start, pcm }) => start + pcm.length > position);
      return mixed;
    },
  };
}

import { SAMPLE_RATE } from '../../../src/domain/audio/pcm';
import { usePhone } from '../phoneState';
import { toSample } from './mixer';

/** Puts a file's audio in place of the room's. It moves on only while the app listens. */
export function createFilePlayer() {
  let name = '';
  let left: Float32Array = new Float32Array();

  function keep(samples: Float32Array) {
    left = samples;
    const leftMs = (1000 * left.length) / SAMPLE_RATE;
    usePhone.setState({ playingFile: leftMs > 0 ? { name, leftMs } : null });
  }

  return {
    play(fileName: string, samples: Float32Array) {
      name = fileName;
      keep(samples);
    },

    stop: () => keep(new Float32Array()),

    replace(chunk: Int16Array) {
      if (left.length === 0) {
        return chunk;
      }
      const played = chunk.map((heard, at) =>
        at < left.length ? toSample(left[at] * 32768) : heard,
      );
      keep(left.subarray(chunk.length));
      return played;
    },
  };
}

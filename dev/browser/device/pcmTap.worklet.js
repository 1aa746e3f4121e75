/* global AudioWorkletProcessor, registerProcessor */

// Like a phone's buffer, it does not divide a read evenly.
const CHUNK_SAMPLES = 2048;
const SILENCE = new Float32Array(128);

/** Posts its input as chunks of 16-bit PCM. */
class PcmTap extends AudioWorkletProcessor {
  chunk = new Int16Array(CHUNK_SAMPLES);
  filled = 0;

  process([[input = SILENCE]]) {
    for (const value of input) {
      this.chunk[this.filled++] = Math.max(-32768, Math.min(32767, Math.round(value * 32768)));
      if (this.filled === CHUNK_SAMPLES) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('pcm-tap', PcmTap);

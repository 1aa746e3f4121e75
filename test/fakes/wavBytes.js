/** Written apart from the app's own WAV code, so that each checks the other. */
export function headerOf({ dataBytes, length = 44, rate = 16_000, channels = 1 }) {
  const header = Buffer.alloc(length);
  header.write('RIFF');
  header.writeUInt32LE(length - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * channels * 2, 28);
  header.writeUInt16LE(channels * 2, 32);
  header.writeUInt16LE(16, 34);
  if (length > 44) {
    header.write('FLLR', 36);
    header.writeUInt32LE(length - 52, 40);
  }
  header.write('data', length - 8);
  header.writeUInt32LE(dataBytes, length - 4);
  return header;
}

/** The PCM of a file, which must be a valid 16 kHz mono WAV with true lengths. */
export function pcmIn(file) {
  const length = file.indexOf('data') + 8;
  const dataBytes = 2 * Math.floor((file.length - length) / 2);
  expect(file.toString('hex', 0, length)).toBe(headerOf({ dataBytes, length }).toString('hex'));
  return file.subarray(length, length + dataBytes);
}

export const msIn = file => pcmIn(file).length / 32;

const samplesOf = pcm => new Int16Array(Uint8Array.from(pcm).buffer);

export const peakDbFSOf = pcm =>
  20 *
  Math.log10(
    samplesOf(pcm).reduce((peak, x) => (x * x > peak * peak ? Math.abs(x) : peak), 0) / 32768,
  );

/** The one gain, in whole decibels, that turns `original` into `copy`. Null when there is none. */
export function gainBetween(original, copy) {
  const gainDb = Math.round(peakDbFSOf(copy) - peakDbFSOf(original));
  const factor = 10 ** (gainDb / 20);
  const copied = samplesOf(copy);
  const isSame =
    original.length === copy.length &&
    samplesOf(original).every((x, index) => (x * factor - copied[index]) ** 2 <= 1);
  return isSame ? gainDb : null;
}

/** The stored PCM of a whole session's file, between pairs of seconds. */
export const storedPcm = (phone, { audioUri }, ...spans) =>
  Buffer.concat(
    spans.map(([from, to]) =>
      pcmIn(phone.files.bytesOf(audioUri)).subarray(from * 32_000, to * 32_000),
    ),
  );

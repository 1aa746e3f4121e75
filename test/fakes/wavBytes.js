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

const samplesOf = pcm => new Int16Array(new Uint8Array(pcm).buffer);

export function peakDbFSOf(pcm) {
  const samples = samplesOf(pcm);
  let square = 0;
  for (let at = 0; at < samples.length; at++) {
    square = samples[at] * samples[at] > square ? samples[at] * samples[at] : square;
  }
  return 10 * Math.log10(square / 32768 ** 2);
}

/** The one gain, in whole decibels, that turns `original` into `copy`. Null when there is none. */
export function gainBetween(original, copy) {
  const gainDb = Math.round(peakDbFSOf(copy) - peakDbFSOf(original));
  const factor = 10 ** (gainDb / 20);
  const [before, after] = [original, copy].map(samplesOf);
  let isSame = before.length === after.length;
  for (let at = 0; isSame && at < before.length; at++) {
    const error = before[at] * factor - after[at];
    isSame = error * error <= 1;
  }
  return isSame ? gainDb : null;
}

/** The stored PCM of a whole session's file, between pairs of seconds. */
export const storedPcm = (phone, { audioUri }, ...spans) =>
  Buffer.concat(
    spans.map(([from, to]) =>
      pcmIn(phone.files.bytesOf(audioUri)).subarray(from * 32_000, to * 32_000),
    ),
  );

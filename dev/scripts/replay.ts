import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { SAMPLE_RATE } from '../../src/domain/audio/pcm';
import { readWavLayout } from '../../src/domain/audio/wav';
import { soundsOf } from '../../src/domain/review/groups';
import { type Runtime, startRuntime } from '../../src/runtime';
import { createHeadlessDevice } from '../standIns/headlessDevice';

const USAGE = 'Usage: npm run -s replay -- FILE.wav [--weighting A] [--bursts] [--sounds]';
const INCIDENT_FIELDS = ['startMs', 'endMs', 'peakDb', 'avgDb', 'bursts', 'loudMs'];
const CHUNK_BYTES = 32_000;
const PCM = 1;
const EXTENSIBLE = 0xfffe;

function audioOf(file: Buffer) {
  const layout = readWavLayout(file);
  if (!layout?.formatOffset || layout.dataOffset < layout.formatOffset + 24) {
    throw new Error('it is not a WAV file, or it ends before its audio begins');
  }
  const format = file.subarray(layout.formatOffset);
  const tag = format.readUInt16LE(0);
  const code = tag === EXTENSIBLE ? format.readUInt16LE(24) : tag;
  const [channels, rate, bits] = [
    format.readUInt16LE(2),
    format.readUInt32LE(4),
    format.readUInt16LE(14),
  ];
  const faults = [
    code !== PCM && `its samples are not integer PCM (format ${code})`,
    channels !== 1 && `it has ${channels} channels, and must be mono`,
    rate !== SAMPLE_RATE && `its sample rate is ${rate} Hz, and must be ${SAMPLE_RATE} Hz`,
    bits !== 16 && `it is ${bits}-bit, and must be 16-bit`,
  ].filter(Boolean);
  if (faults.length > 0) {
    throw new Error(faults.join('; '));
  }
  // A recorder that was killed declares no length.
  return file.subarray(layout.dataOffset, layout.dataOffset + (layout.dataBytes || file.length));
}

function readAudio(path: string) {
  try {
    return audioOf(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  } catch (error) {
    throw new Error(`Cannot replay ${path}: ${(error as Error).message}.`);
  }
}

async function groupedSounds({ database, review }: Runtime) {
  const [sessionId] = database.reviews.waiting();
  if (!sessionId) {
    return [];
  }
  const heard = await review.open(sessionId);
  return database.soundGroups
    .withSounds(sessionId)
    .flatMap((each, group) => soundsOf(each, heard).map(sound => ({ ...sound, group })))
    .sort((a, b) => a.key - b.key);
}

async function replay() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      weighting: { type: 'string', default: 'flat' },
      bursts: { type: 'boolean', default: false },
      sounds: { type: 'boolean', default: false },
    },
  });
  const weighting = (['flat', 'A'] as const).find(
    known => known.toLowerCase() === values.weighting.toLowerCase(),
  );
  if (!weighting) {
    throw new Error(`The weighting must be A or flat, not "${values.weighting}".`);
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const audio = readAudio(positionals[0]);

  const { device, feed } = createHeadlessDevice();
  const runtime = await startRuntime(device);
  const { preferences, monitoring, database } = runtime;
  preferences.saveSettings({ weighting, repeatedBursts: values.bursts });
  await monitoring.start();
  for (let at = 0; at < audio.length; at += CHUNK_BYTES) {
    feed(audio.toString('base64', at, at + CHUNK_BYTES));
  }
  await monitoring.stop();

  return values.sounds
    ? JSON.stringify(await groupedSounds(runtime), ['startMs', 'endMs', 'group'], 2)
    : JSON.stringify(database.incidents.all({}), INCIDENT_FIELDS, 2);
}

replay().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

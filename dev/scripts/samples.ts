import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildCsv, buildReport, draftLetter } from '../../src/documents';
import { everythingIn } from '../../src/domain/diary/selection';
import { COUNTRY_CODES, placeOf } from '../../src/domain/profile/countries';
import { FOLDERS } from '../../src/domain/storage/folders';
import { lastDays } from '../../src/domain/time/timestamps';
import { type Runtime, startRuntime } from '../../src/runtime';
import { withLevels } from '../../src/services/paperwork/reportLevels';
import type { Country, Files } from '../../src/types';
import { latestMorning, SAMPLE_NIGHTS, seedSample } from '../sample';
import { PROFILES } from '../sample/people';
import { clockIn } from '../sample/places';
import { printPdf } from '../server/chromium';
import { createHeadlessDevice } from '../standIns/headlessDevice';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { evidenceZipOf } from './evidenceZip';
import { saveSampleBackup } from './sampleBackup';
import { sampleLettersOf } from './sampleLetters';

const LETTER_DAYS = 21;
/** More would make the ZIP files, which hold audio, needlessly large. */
const ARCHIVED_NIGHTS = 7;

/** The app of a resident of that country, holding their sample dispute. */
async function appIn(country: Country, { nights = SAMPLE_NIGHTS, withAudio = false } = {}) {
  const files = createMemoryFiles();
  await files.makeFolder(FOLDERS.audio);
  const { device } = createHeadlessDevice(files);
  const clock = clockIn(country, device.clock);
  const sql = await device.openDatabase();
  const writeAudio = withAudio ? files.appendBytes : undefined;
  seedSample(sql, { clock, nights, profile: PROFILES[country], writeAudio });
  // Documents only ask whether the audio is there, so for them none is synthesised.
  const list: Files['list'] = async folder =>
    sql.execute(
      'SELECT audioUri AS path, audioBytes AS bytes, 0 AS modifiedAtMs FROM sessions WHERE audioUri LIKE ?',
      [`${folder}/%`],
    );
  return startRuntime({
    ...device,
    files: withAudio ? files : { ...files, list },
    clock,
    openDatabase: async () => sql,
    printer: { print: async (job, path) => files.appendBytes(path, await printPdf(job)) },
  });
}

const selectionOf = ({ device }: Runtime, days: number) =>
  everythingIn(lastDays(latestMorning(device.clock), days), 'flat');

async function writeArchives(folder: string) {
  const runtime = await appIn('US', { nights: ARCHIVED_NIGHTS, withAudio: true });
  const selection = selectionOf(runtime, ARCHIVED_NIGHTS + 1);
  const evidence = await runtime.evidence.gather(selection);
  const choice = { ...placeOf(evidence.profile), addressee: 'HOA', stage: 'reminder' } as const;
  const { text } = draftLetter(evidence, choice);
  const letter = await runtime.exporting.makeLetter(evidence, choice, text);
  writeFileSync(join(folder, 'evidence.zip'), await evidenceZipOf(runtime, selection, letter?.id));
  await saveSampleBackup(runtime, join(folder, 'backup.zip'));
}

async function writeDocuments(country: Country, folder: string) {
  const runtime = await appIn(country);
  const recent = await runtime.evidence.gather(selectionOf(runtime, LETTER_DAYS));
  for (const { name, html } of sampleLettersOf(recent)) {
    writeFileSync(join(folder, `${name}.html`), html);
  }
  const evidence = await runtime.evidence.gather(selectionOf(runtime, SAMPLE_NIGHTS + 1));
  const { job } = buildReport(withLevels(runtime, evidence));
  writeFileSync(join(folder, `report-${country}.html`), job.html);
  if (country === 'US') {
    writeFileSync(join(folder, 'incidents.csv'), buildCsv(evidence).text);
  }
}

async function writeSamples([target, ...extra]: string[]) {
  if (!target || extra.length > 0) {
    throw new Error('Usage: npm run -s samples -- DIR');
  }
  const folder = resolve(process.env.INIT_CWD ?? '', target);
  mkdirSync(folder, { recursive: true });
  for (const country of COUNTRY_CODES) {
    await writeDocuments(country, folder);
  }
  await writeArchives(folder);
  console.log(`Wrote the samples to ${folder}`);
}

writeSamples(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import {
  allLetterChoices,
  buildCsv,
  buildLetter,
  buildReport,
  draftLetter,
} from '../../src/documents';
import { everythingIn } from '../../src/domain/diary/selection';
import { COUNTRY_CODES } from '../../src/domain/profile/countries';
import { lastDays } from '../../src/domain/time/timestamps';
import { startRuntime } from '../../src/runtime';
import type { Country } from '../../src/types';
import { latestMorning, SAMPLE_NIGHTS, seedSample } from '../sample';
import { profileFor, PROFILES } from '../sample/people';
import { createHeadlessDevice } from '../standIns/headlessDevice';

/** The sample nights as a resident of that country would have them, under its quiet hours. */
async function evidenceIn(country: Country) {
  const { device } = createHeadlessDevice();
  const sql = await device.openDatabase();
  seedSample(sql, { clock: device.clock, profile: PROFILES[country] });
  const { evidence } = await startRuntime({ ...device, openDatabase: async () => sql });
  const range = lastDays(latestMorning(device.clock), SAMPLE_NIGHTS + 1);
  return evidence.withLevels(evidence.gather(everythingIn(range, 'flat')));
}

async function* documentsOf(country: Country) {
  const evidence = await evidenceIn(country);
  for (const choice of allLetterChoices().filter(each => each.country === country)) {
    const addressed = { ...evidence, profile: profileFor(choice) };
    const { job } = buildLetter(addressed, choice, draftLetter(addressed, choice).text);
    const parts = ['letter', country, choice.region, choice.addressee.toLowerCase()];
    yield { name: `${parts.filter(Boolean).join('-')}.html`, text: job.html };
  }
  yield { name: `report-${country}.html`, text: buildReport(evidence).job.html };
  if (country === 'US') {
    yield { name: 'incidents.csv', text: buildCsv(evidence).text };
  }
}

async function writeSamples([target, ...extra]: string[]) {
  if (!target || extra.length > 0) {
    throw new Error('Usage: npm run -s samples -- DIR');
  }
  const folder = resolve(process.env.INIT_CWD ?? '', target);
  mkdirSync(folder, { recursive: true });
  let count = 0;
  for (const country of COUNTRY_CODES) {
    for await (const { name, text } of documentsOf(country)) {
      writeFileSync(join(folder, name), text);
      count += 1;
    }
  }
  console.log(`Wrote ${count} files to ${folder}`);
}

writeSamples(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

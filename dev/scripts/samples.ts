import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildCsv, buildReport } from '../../src/documents';
import { everythingIn } from '../../src/domain/diary/selection';
import { COUNTRY_CODES } from '../../src/domain/profile/countries';
import { lastDays } from '../../src/domain/time/timestamps';
import { startRuntime } from '../../src/runtime';
import { withLevels } from '../../src/services/paperwork/reportLevels';
import type { Country } from '../../src/types';
import { latestMorning, SAMPLE_NIGHTS, seedSample } from '../sample';
import { PROFILES } from '../sample/people';
import { createHeadlessDevice } from '../standIns/headlessDevice';
import { sampleLettersOf } from './sampleLetters';

/** The app of a resident of that country, and all of their sample nights. */
async function sampleIn(country: Country) {
  const { device } = createHeadlessDevice();
  const sql = await device.openDatabase();
  seedSample(sql, { clock: device.clock, profile: PROFILES[country] });
  const runtime = await startRuntime({ ...device, openDatabase: async () => sql });
  const range = lastDays(latestMorning(device.clock), SAMPLE_NIGHTS + 1);
  return { runtime, evidence: runtime.evidence.gather(everythingIn(range, 'flat')) };
}

async function* documentsOf(country: Country) {
  const { runtime, evidence } = await sampleIn(country);
  yield* sampleLettersOf(evidence);
  const { job } = buildReport(withLevels(runtime, evidence));
  yield { name: `report-${country}.html`, text: job.html };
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

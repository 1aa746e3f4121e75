import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { DATABASE_ON_DISK } from '../../dev/server/protocol';
import { connectSqlJs } from '../../dev/standIns/sqlJs';
import { createDatabase } from '../../src/database';
import { DAY_MS, stamp, systemClock } from '../../src/domain/time/timestamps';
import { pcmOf, script } from '../fakes/signals';
import { headerOf } from '../fakes/wavBytes';
import { incidentIn, sessionAt, storeRecords } from '../records';
import { storeNamed } from './fixtures';

const PROFILE = {
  country: 'GB',
  fullName: 'Priya Shah',
  address: '12 Albion Road\nLondon',
  recipientName: 'Northgate Homes',
  recipientAddress: '1 High Street\nLondon',
};

/** Each session's audio. Its incident runs from 10 s to 45 s, and no two seconds before it match. */
export const SESSION_PCM = pcmOf(
  script(...Array.from({ length: 10 }, (_, second) => [40 + second, 1]), [70, 35], [35, 5]),
);

/** Loads the app on a store whose sessions are spread over the last five days. */
export async function openWithSessions(page, count) {
  const store = storeNamed(randomUUID());
  const wav = Buffer.concat([headerOf({ dataBytes: SESSION_PCM.length }), SESSION_PCM]);
  const sessions = Array.from({ length: count }, (_, index) =>
    sessionAt(
      stamp(systemClock, Math.round(Date.now() - (5 * DAY_MS * (count - index)) / count)),
      50_000,
      {
        audioUri: `audio/${index}.wav`,
        audioBytes: wav.length,
      },
    ),
  );
  const incidents = sessions.map(session =>
    incidentIn(session, 10_000, 35_000, { noiseType: 'music', namedBy: 'resident' }),
  );

  const sqlite = new (await initSqlJs()).Database();
  const database = createDatabase(connectSqlJs(sqlite));
  database.settings.save({ disclaimerAccepted: true });
  database.profile.save(PROFILE);
  storeRecords({ database }, sessions, incidents);
  mkdirSync(store.pathOf('audio'), { recursive: true });
  writeFileSync(store.pathOf(DATABASE_ON_DISK), sqlite.export());
  sessions.forEach(({ audioUri }) => writeFileSync(store.pathOf(audioUri), wav));

  await page.goto(`/?store=${store.name}`);
  return store;
}

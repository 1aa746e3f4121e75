import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { CONTACTS, PROFILES } from '../../dev/sample/people';
import { DATABASE_ON_DISK } from '../../dev/server/protocol';
import { connectSqlJs } from '../../dev/standIns/sqlJs';
import { createDatabase } from '../../src/database';
import { HOUR_MS, MINUTE_MS, shiftDay } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, storeRecords } from '../records';
import { setClock } from './clock';
import { expect, storeNamed } from './fixtures';
import { textOfPdf } from './sharedFiles';
import { stepsIn } from './steps';

/** Every third day from 1 May 2027. The later ones come into the documents as the clock is moved. */
const NOISY_DAYS = Array.from({ length: 35 }, (_, index) => shiftDay('2027-05-01', 3 * index));

async function seed(store, { country, profile, noiseType = 'music', at = '23:30:00.000+00:00' }) {
  const sql = connectSqlJs(new (await initSqlJs()).Database());
  const database = createDatabase(sql);
  const sessions = NOISY_DAYS.map(day =>
    sessionAt(`${day}T${at}`, HOUR_MS, { calibrationOffsetDb: 1.5 }),
  );
  const incidents = sessions.map(session => incidentIn(session, 0, 20 * MINUTE_MS, { noiseType }));
  storeRecords({ database }, sessions, incidents);
  database.settings.save({ disclaimerAccepted: true, nightTipsSeen: true });
  database.profile.save({ ...PROFILES[country], ...profile });
  CONTACTS[country].forEach(contact => database.contacts.save({ ...contact, reference: '' }));
  mkdirSync(store.pathOf(''));
  writeFileSync(store.pathOf(DATABASE_ON_DISK), sql.snapshot());
}

/** Opens the app on 10 May 2027, for a resident who has a diary and contacts but has written nothing. */
export async function openDispute(page, dispute) {
  const { tap, choose } = stepsIn(page);
  const store = storeNamed(randomUUID());
  await seed(store, dispute);
  await setClock(page, '2027-05-10T12:00Z');
  await page.goto(`/?store=${store.name}&refuse=microphone`);

  /** Taps a button that shares a PDF, and gives the PDF's text. */
  async function share(button) {
    const before = store.list('exports');
    await tap(button);
    await page
      .getByRole('dialog', { name: 'Share', exact: true })
      .getByRole('button', { name: 'Cancel' })
      .click();
    return textOfPdf(store.read(store.list('exports').find(path => !before.includes(path))));
  }

  return {
    share,
    moveClockTo: day => setClock(page, `${day}T12:00Z`),

    /** Exports the open letter, checks that it goes to that contact alone and says all this, and sends it. */
    async send(role, ...parts) {
      const text = await share('Export letter');
      const streetOf = ({ address }) => address.split('\n')[0];
      const to = CONTACTS[dispute.country].find(contact => contact.role === role);
      expect(text).toContain(`${to.name} ${to.address}`.replace(/\s+/g, ' '));
      CONTACTS[dispute.country]
        .filter(other => other.role !== 'neighbour' && streetOf(other) !== streetOf(to))
        .forEach(other => expect(text).not.toContain(streetOf(other)));
      parts.forEach(part => expect.soft(text).toMatch(part));
      await choose('Post');
      await tap('It was sent');
      await tap('Back');
    },
  };
}

import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { newWrittenIncident } from '../../src/domain/diary/incidents';
import { MINUTE_MS, shiftDay, shiftTime } from '../../src/domain/time/timestamps';
import type { Account, Day, Disturbance, Effect } from '../../src/types';
import type { Source } from './levels';
import { NOTES } from './notes';
import { CONTACTS } from './people';
import { PLACES } from './places';
import { periodAt, type Seeding } from './sessions';

const NIGHT_EFFECTS: Effect[][] = [
  ['wokeMe'],
  ['couldNotSleep'],
  ['wokeMe', 'couldNotSleep'],
  ['wokeMe', 'wokeChild'],
];

const WRITTEN = [
  { daysAgo: 33, hour: 19.25, minutes: 90, noiseType: 'music' },
  { daysAgo: 20, hour: 10.5, minutes: 30, noiseType: 'dog' },
  { daysAgo: 2, hour: 18.5, minutes: 45, noiseType: 'banging' },
] as const;

function accountOf(
  { startedAt }: Pick<Disturbance, 'startedAt'>,
  { country, random }: Seeding,
): Account {
  const hour = Number(startedAt.slice(11, 13));
  return hour >= 8 && hour < 22
    ? { effects: [hour < 18 ? 'couldNotWork' : 'couldNotRelax'], room: 'livingRoom', witness: '' }
    : {
        effects: random.pick(NIGHT_EFFECTS),
        room: 'bedroom',
        witness: random.chance(0.4) ? PLACES[country].witness : '',
      };
}

/** What the resident has said of each disturbance so far. */
export function addAccounts(seeding: Seeding) {
  const { database, country, random } = seeding;
  for (const disturbance of disturbancesOf(database.incidents.all({}))) {
    const account = accountOf(disturbance, seeding);
    disturbance.incidents.forEach(({ id }) => database.incidents.update(id, account));
    if (random.chance(0.25)) {
      const note = random.pick(NOTES[country][disturbance.noiseType as Source]);
      database.incidents.update(disturbance.id, { note });
    }
  }
}

export function addWrittenEntries(seeding: Seeding, endDay: Day, nights: number) {
  const {
    database,
    clock,
    settings: { quietHours },
  } = seeding;
  for (const { daysAgo, hour, minutes, noiseType } of WRITTEN.filter(
    entry => entry.daysAgo <= nights,
  )) {
    const period = periodAt(clock, shiftDay(endDay, -daysAgo), hour, minutes * MINUTE_MS);
    const now = shiftTime(period.endedAt, 5 * MINUTE_MS);
    database.incidents.insert({
      ...newWrittenIncident(period, { id: database.newId(), now, quietHours }),
      ...accountOf(period, seeding),
      noiseType,
      namedBy: 'resident',
    });
  }
}

/** From a word with the neighbour to a letter whose answer is overdue. */
export function addCase({ database, country }: Seeding, endDay: Day) {
  const [neighbour, landlord] = CONTACTS[country];
  const authority = CONTACTS[country].find(({ role }) => role === 'authority')!;
  const on = (daysAgo: number) => ({
    id: database.newId(),
    day: shiftDay(endDay, -daysAgo),
    note: '',
  });
  const letterOn = (daysAgo: number) =>
    ({
      ...on(daysAgo),
      kind: 'letter',
      stage: 'first',
      datedOn: shiftDay(endDay, -daysAgo),
    }) as const;
  const { insert } = database.caseEvents;

  CONTACTS[country].forEach(contact => database.contacts.save(contact));
  insert({ ...on(39), kind: 'spoke', contact: neighbour, note: NOTES[country].spoke });
  insert({ ...letterOn(32), contact: neighbour, delivery: 'hand', replyBy: null });
  insert({ ...on(19), kind: 'called', contact: authority, note: NOTES[country].called });
  insert({ ...letterOn(17), contact: landlord, delivery: 'email', replyBy: shiftDay(endDay, -3) });
}

import { migrate } from '../../src/database/migrations';
import { FORMAT_1 } from '../../src/database/migrations/format1';
import { contactOf } from '../../src/services/case/contacts';
import { createPhone } from '../fakes/phone';
import { storeRecords, writtenAt } from '../records';

test.each([
  [{}, 'landlord'],
  [{ country: 'DE', addressee: 'authority', usAddressee: 'HOA' }, 'authority'],
  [{ country: 'US', addressee: 'landlord' }, 'association'],
  [{ country: 'US', usAddressee: 'municipal' }, 'authority'],
])('the recipient of a format 1 profile with %j becomes the %s', async (fields, role) => {
  const phone = await createPhone();
  migrate(phone.sql, [FORMAT_1]);
  Object.entries({ ...fields, recipientName: 'Acme', recipientAddress: '1 High St' }).forEach(
    ([field, value]) =>
      phone.sql.execute('INSERT INTO profile VALUES (?, ?)', [field, JSON.stringify(value)]),
  );

  (await phone.launch()).contacts.turnTo('neighbour');

  const { database, stores } = await phone.launch();
  const profile = stores.profile.getState();
  expect(profile.recipientName).toBe('');
  expect(contactOf(database, profile, role)).toEqual({
    role,
    name: 'Acme',
    address: '1 High St',
    reference: '',
  });
});

test('reading a day at a time finds just what the selection holds', async () => {
  const app = await (await createPhone()).launch();
  const entries = ['02T20:00', '02T23:50', '03T22:00', '05T01:00', '07T09:00'].map(at =>
    writtenAt(`2027-01-${at}:00.000+01:00`, 1_800_000),
  );
  storeRecords(app, [], entries);

  for (const pickedIds of [null, [entries[1].id, entries[3].id]]) {
    const selection = {
      range: { from: '2027-01-03', to: '2027-01-06' },
      weighting: 'flat',
      pickedIds,
    };
    const evidence = await app.evidence.gather(selection);
    expect(evidence.incidents).toHaveLength(pickedIds ? 2 : 3);
    expect(evidence.incidents).toEqual(app.database.incidents.all(selection));
  }
});

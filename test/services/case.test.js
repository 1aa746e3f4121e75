import { migrate } from '../../src/database/migrations';
import { FORMAT_1 } from '../../src/database/migrations/format1';
import { contactOf } from '../../src/services/case/contacts';
import { createPhone } from '../fakes/phone';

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

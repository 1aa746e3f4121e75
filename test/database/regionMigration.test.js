import { createUsedPhone } from '../storedData';

test.each([
  ['EAW', null],
  ['SCT', 'SCT'],
])('the format 1 region %s opens as %s', async (stored, region) => {
  const phone = await createUsedPhone();
  phone.sql.execute(
    `INSERT OR REPLACE INTO profile VALUES ('country', '"GB"'), ('region', '"${stored}"')`,
  );
  const { stores } = await phone.launch();
  expect(stores.profile.getState()).toMatchObject({ country: 'GB', region });
});

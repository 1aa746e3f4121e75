import { createPhone } from '../fakes/phone';
import { writtenAt } from '../records';

test('each commit that changes records is announced once, and no other', async () => {
  const { database } = await (await createPhone()).launch();
  const write = day =>
    database.incidents.insert(writtenAt(`2027-01-0${day}T10:00:00.000+01:00`, 1000));
  const announcements = work => {
    const before = database.revision.getState();
    work();
    return database.revision.getState() - before;
  };
  const repeatAnId = () =>
    expect(() => database.transaction(() => [5, 5].forEach(write))).toThrow();

  expect(announcements(() => write(1))).toBe(1);
  expect(announcements(() => database.transaction(() => [2, 3].forEach(write)))).toBe(1);
  expect(announcements(() => database.unannounced(() => write(4)))).toBe(0);
  expect(announcements(() => database.transaction(() => database.incidents.all({})))).toBe(0);
  expect(announcements(repeatAnId)).toBe(0);
  expect(database.incidents.all({})).toHaveLength(4);
});

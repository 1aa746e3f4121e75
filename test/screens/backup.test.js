import { act, screen } from '@testing-library/react-native';
import { unpack } from '../fakes/archives';
import { createPhone } from '../fakes/phone';
import { backUp, createUsedPhone, filesOf, zeroPageOf } from '../storedData';
import { button, ONE_INCIDENT, openApp, openTab, show, tap } from './resident';

async function backupOfAnotherPhone() {
  const phone = await createUsedPhone();
  return backUp(phone, await phone.launch());
}

test('Settings makes a backup, and shows when', async () => {
  const { phone } = await openApp({ recorded: ONE_INCIDENT });
  await openTab('Settings');
  expect(screen.getByText('None yet')).toBeVisible();
  await tap('Back up');
  expect(screen.getByText(/^One ZIP file of about 4\d\d kB$/)).toBeVisible();
  expect(screen.getByText('It is not encrypted')).toBeVisible();
  await tap('Save backup');
  expect(phone.filePicker.saved).toHaveLength(1);
  expect(screen.getByText('7 Jan 2027, 23:30')).toBeVisible();
});

test('Reports offers a backup once evidence has gone two weeks without one', async () => {
  await openApp({ recorded: ONE_INCIDENT });
  const offer = () => screen.queryByText('Back up your evidence');
  async function openReportsOn(day) {
    await openTab('Settings');
    jest.setSystemTime(new Date(`${day}T12:00+01:00`));
    await openTab('Reports');
  }
  await openReportsOn('2027-01-20');
  expect(offer()).toBeNull();
  await openReportsOn('2027-01-21');
  await tap(/^Back up your evidence/);
  await tap('Save backup');
  expect(offer()).toBeNull();
  await openReportsOn('2027-03-01');
  expect(offer()).toBeNull();
});

test('a backup that lacks room names it, and leads to what can be freed', async () => {
  const { phone, app } = await openApp({ recorded: ONE_INCIDENT });
  await act(() => app.sessionAudio.shareClip(app.database.incidents.all({})));
  phone.files.freeBytes = async () => 4e6;
  await openTab('Settings');
  await tap('Back up');
  await tap('Save backup');
  expect(screen.getByText(/^This needs 11 MB of free space/)).toBeVisible();
  await tap('See what can be freed');
  expect(screen.getByText(/^Free [67]\.\d MB more$/)).toBeVisible();
  expect(phone.files.paths()).toHaveLength(2);
  await tap('Remove');
  expect(phone.files.paths()).toEqual([expect.stringMatching(/^audio/)]);
  await tap(/448 kB of 769 kB can be freed/);
  expect(button('Keep only the clips')).toBeVisible();
});

test('Settings refuses a wrong file, and asks before a backup replaces anything', async () => {
  const backup = await backupOfAnotherPhone();
  const { phone } = await openApp({ recorded: ONE_INCIDENT });
  const before = filesOf(phone);
  await openTab('Settings');
  await tap('Restore');
  phone.filePicker.toPick = Buffer.from('A photo');
  await tap('Choose the file');
  expect(screen.getByText(/^This file is not an Earwitness backup/)).toBeVisible();

  phone.filePicker.toPick = backup;
  await tap('Choose the file');
  expect(screen.getByLabelText('Incidents 7')).toBeVisible();
  expect(
    screen.getByText(/^The 1 session, 1 incident and 0 exports here are deleted/),
  ).toBeVisible();
  await tap('Close');
  expect(filesOf(phone)).toEqual(before);

  await tap('Restore');
  await tap('Choose the file');
  await tap('Replace and restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  await openTab('Settings');
  expect(screen.getByText(/^Zoë Größe/)).toBeVisible();
});

test('a new phone restores from the welcome screen, and is still asked for permissions', async () => {
  const backup = await backupOfAnotherPhone();
  const phone = await createPhone();
  await show(phone.launch());
  phone.filePicker.toPick = backup;
  await tap('Restore a backup');
  await tap('Choose the file');
  await tap('Restore');
  await tap('Continue');
  expect(phone.permissions.request).toHaveBeenCalledWith('microphone');
});

describe('a damaged database', () => {
  const isShown = () => screen.queryByText('Your records are damaged') !== null;

  async function openDamaged(table) {
    const phone = await createUsedPhone();
    await phone.launch();
    zeroPageOf(phone, table);
    await show(phone.launch());
    return phone;
  }

  // React reports each error that a screen throws.
  let report;
  beforeEach(() => {
    report = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => report.mockRestore());

  test.each(['sqlite_schema', 'settings', 'sessions', 'looseFiles'])(
    'in %s is met at launch',
    async table => {
      await openDamaged(table);
      expect(isShown()).toBe(true);
    },
  );

  test('that is met later leaves the session running, and the rest of the app usable', async () => {
    const phone = await openDamaged('exports');
    await tap('Start monitoring');
    await openTab('Reports');
    expect(isShown()).toBe(true);
    await act(() => phone.hear([70, 3]));
    await tap('Stop & save');
    await tap('Try again');

    expect(button('Start monitoring')).toBeVisible();
    const { database } = await phone.launcher.launched();
    expect(database.sessions.newest(1)).toMatchObject([{ state: 'saved', incidentCount: 1 }]);
  });

  test('lets its files be shared, and erases them only once that is confirmed', async () => {
    const phone = await openDamaged('settings');
    const lastShared = () => phone.sharer.share.mock.lastCall[0];
    await tap(/^Share the files/);
    await tap(/^The database/);
    expect(
      unpack(phone.files.bytesOf(lastShared()))['earwitness.sqlite'].includes('Woke us both'),
    ).toBe(true);
    await tap(/^A session’s audio/);
    expect(lastShared()).toMatch(/^audio\/.+\.wav$/);
    await tap('Close');

    await tap(/^Erase everything/);
    expect(phone.files.paths()).toContain(lastShared());
    await tap('Erase');
    expect([phone.files.paths(), Buffer.from(phone.sql.snapshot()).includes('Woke')]).toEqual([
      [],
      false,
    ]);
    expect(button('Restore a backup')).toBeVisible();
  });

  test('gives way to a backup', async () => {
    const backup = await backupOfAnotherPhone();
    const phone = await openDamaged('sqlite_schema');
    phone.filePicker.toPick = backup;
    await tap(/^Restore a backup/);
    await tap('Choose the file');
    await tap('Replace and restore');
    await openTab('Settings');
    expect(screen.getByText(/^Zoë Größe/)).toBeVisible();
  });
});

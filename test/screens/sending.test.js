import { act, screen } from '@testing-library/react-native';
import { writtenAt } from '../records';
import { MINUTE, openDiary } from './diaries';
import { openReports } from './openings';
import { button, choose, openTab, tap, tick, type, wait } from './resident';

const row = name => screen.getByRole('checkbox', { name });

/** Three incidents: two of a dog, with one of voices between them. */
async function openSendEvidence() {
  const { app, phone } = await openReports();
  const [first, voices, last] = app.database.incidents.all({}).map(({ id }) => id);
  await act(async () => {
    app.incidents.setType([first, last], 'dog');
    app.incidents.setType([voices], 'voices');
  });
  await tap('Send evidence');
  const sharedNames = () => phone.sharer.share.mock.lastCall[0].map(path => path.split('/').pop());
  return { app, phone, sharedNames };
}

test('voices are left out until they are ticked, after the caution about speech', async () => {
  const { sharedNames } = await openSendEvidence();
  expect(row(/Voices: Left out: may hold private speech/)).not.toBeChecked();
  await tick(/Voices/);
  expect(screen.getByText(/can be an offence. Listen first/)).toBeVisible();
  await tap('Include it');
  await tick(/Dog/);
  await tick(/^Spreadsheet/);
  await tap('Share 2 files');
  await wait(100);

  expect(sharedNames()).toEqual([
    expect.stringMatching(/^noise-report/),
    'no-2-2027-01-07-23-31-00-gain-22dB.wav',
  ]);
});

test('a recording is heard as it will be sent', async () => {
  const { phone } = await openSendEvidence();
  await choose('Everything');
  await tap(/^Play No.\s1/);
  expect(phone.player.playing.pcm).toHaveLength(15 * 32_000);
  expect(screen.getByText(/made 31\sdB louder/)).toBeVisible();

  await tick(/^Uncut, 2 min 12 s/);
  expect(screen.getByText(/can be an offence. Listen first/)).toBeVisible();
  await tap('Include it');
  expect(phone.player.playing).toBeNull();
  expect(row(/Dog.*4.2\sMB/)).toBeChecked();
});

test('a report without its sender says so, and takes the name that is then added', async () => {
  const { phone } = await openReports({ profile: {} });
  expect(screen.getByText('The report does not give your name or address yet.')).toBeVisible();
  await tap('Send evidence');
  await tap('Add them');
  await type('Full name', 'Ana Ruiz');
  await tap('Save');
  expect(screen.getByText('The report does not give your address yet.')).toBeVisible();
  await tap('Add it');
  await type('Address', '12 Mill Lane');
  await tap('Save');
  expect(screen.queryByText(/does not give your/)).toBeNull();
  await tap(/^Share \d files/);
  await wait(100);
  const [report] = phone.sharer.share.mock.lastCall[0];
  expect(phone.files.bytesOf(report).toString()).toContain('Ana Ruiz');
});

test('with nothing ticked there is nothing to share', async () => {
  await openSendEvidence();
  for (const name of [/^Report/, /^Spreadsheet/, /Dog/]) {
    await tick(name);
  }
  expect(button('Share 0 files')).toBeDisabled();
  expect(screen.getByText('Tick a document or a recording.')).toBeVisible();
});

test('going back while the files are made cancels them', async () => {
  const { app, phone } = await openSendEvidence();
  const { print } = phone.printer;
  phone.printer.print = (...args) =>
    new Promise(resolve => setTimeout(() => resolve(print(...args)), 5000));
  await tap('Share 3 files');
  await tap('Back');
  await wait(6000);
  expect(phone.sharer.share).not.toHaveBeenCalled();
  expect(app.database.exports.newest(9)).toEqual([]);
});

test('a diary without audio is sent with no choice about recordings', async () => {
  await openDiary([writtenAt('2027-01-06T18:30:00.000+01:00', 45 * MINUTE)]);
  await openTab('Reports');
  await tap('Send evidence');
  expect(button('Share 2 files')).toBeEnabled();
  expect(screen.queryByText(/Everything|recording/)).toBeNull();
});

import { act, screen } from '@testing-library/react-native';
import { writtenAt } from '../records';
import { MINUTE, openDiary } from './diaries';
import { openReports } from './openings';
import { button, choose, openApp, openTab, tap, turnWheel, type } from './resident';

const opening = () => screen.getByLabelText('What has happened').props.value;

async function sendFirstLetter() {
  const opened = await openReports();
  await tap('Make letter');
  await tap('Export letter');
  await choose('Email');
  await tap('It was sent');
  await tap('Back');
  return opened;
}

test('a later letter cites an exported one only once it is said to be sent', async () => {
  await openReports();
  await tap('Make letter');
  await tap('Export letter');
  await tap('Not yet');
  await tap(/^Letter: /);
  await choose('Reminder');
  expect(opening()).not.toMatch(/letter of 7\sJanuary/);
  await tap('Back');

  await tap(/^Your case: Did you send/);
  await tap('Yes, I sent it');
  await choose('Post');
  await turnWheel(/^Day sent/, '2027-01-06T12:00');
  expect(button('It was sent')).toBeDisabled();
  await turnWheel(/^Day sent/, '2027-01-07T12:00');
  await tap('It was sent');
  expect(screen.getByRole('heading', { name: 'Waiting for Northgate Homes' })).toBeOnTheScreen();
  await tap('Write another letter');
  expect(opening()).toMatch(/letter of 7\sJanuary/);
});

test('a sent letter outlasts its export, its incidents and a change of contact', async () => {
  const { app, phone, sharedText, sharedPath } = await sendFirstLetter();
  const sent = sharedText();
  await act(async () => {
    await app.exporting.remove(app.database.exports.newest(1)[0].id);
    app.database.incidents.remove(app.database.incidents.all({}).map(({ id }) => id));
    app.contacts.save('landlord', { name: 'Another Firm' });
  });
  await tap(/^Your case/);
  await tap(/First letter to Northgate Homes/);
  await tap('Share the letter');
  expect(phone.sharer.share).toHaveBeenCalledTimes(2);
  expect(sharedText()).toBe(sent);

  await tap('Delete from the case');
  await tap('Delete');
  expect(await phone.files.size(sharedPath())).toBeNull();
  expect(screen.getByRole('heading', { name: 'Start with a friendly note' })).toBeOnTheScreen();
});

test.each([
  ['is dismissed', ['Not now']],
  ['has come', ['Open your case', 'They replied', 'Save', 'Back']],
  ['no longer matters', ['Open your case', 'Mark as resolved', 'Back']],
])('the Meter shows an overdue reply until it %s', async (_, taps) => {
  const notice = () => screen.queryByText('Northgate Homes has not replied');
  await sendFirstLetter();
  for (const [day, isShown] of [
    ['21', false],
    ['22', true],
  ]) {
    await openTab('Settings');
    jest.setSystemTime(new Date(`2027-01-${day}T12:00+01:00`));
    await openTab('Meter');
    expect(!!notice()).toBe(isShown);
  }
  for (const name of taps) {
    await tap(name);
  }
  expect(notice()).toBeNull();
});

test('an event is added and changed, asks before losing its note, and passes its reference on', async () => {
  await openReports();
  await tap(/^Your case/);
  await tap('Add an event');
  await choose('I called');
  await choose('Landlord');
  await type('What was said?', 'They will look');
  await type('Their reference number', ' NH-12\u200b ');
  await tap('Back');
  await tap('Cancel');
  await tap('Save');

  await tap(/Called Northgate Homes/);
  await type('What was said?', 'They will look into it');
  await tap('Save');
  expect(screen.getByText('They will look into it · ref. NH-12')).toBeOnTheScreen();
  await tap('Write another letter');
  expect(screen.getByText(/Your reference: NH-12$/)).toBeOnTheScreen();
});

test('an empty case leads through the profile to a friendly note, and to no other letter', async () => {
  const { phone } = await openApp();
  await openTab('Reports');
  await tap(/^Your case/);
  await tap('Write the note');
  await type('Full name', 'Priya Shah');
  await type('Address', '12 Albion Road');
  await type('Recipient name', 'Flat 6');
  await tap('Save and continue');
  await tap('Export letter');
  expect(phone.sharer.share).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Friendly note to the neighbour')).toBeOnTheScreen();
  await tap('Not yet');

  await tap(/^To: /);
  await choose('Landlord');
  expect(screen.getByText('This letter needs incidents')).toBeOnTheScreen();
  expect(button('Export letter')).toBeDisabled();
});

test('building work goes to the council first, with its own hours on offer', async () => {
  const entry = writtenAt('2027-01-06T06:10:00.000+01:00', 45 * MINUTE);
  await openDiary([{ ...entry, noiseType: 'construction' }], {
    profile: { country: 'AU', region: 'NSW' },
  });
  await openTab('Reports');
  expect(button('Your case: Write to the council')).toBeVisible();
  await tap('Make letter');
  expect(screen.getByRole('radio', { name: 'Council' })).toBeChecked();
  await tap('Make all other hours quiet');
  expect(screen.queryByText(/here are usually/)).toBeNull();
});

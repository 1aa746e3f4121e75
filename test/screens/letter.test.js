import { act, screen } from '@testing-library/react-native';
import { openReports, PROFILE } from './openings';
import { button, choose, pick, tap, type } from './resident';

const OPENING = 'What has happened';
const field = label => screen.getByLabelText(label);
const valueOf = label => field(label).props.value;

async function addressTo(role) {
  await tap(/^To: /);
  await choose(role);
}

const deleteLoudest = ({ database }) =>
  act(async () => database.incidents.remove([database.incidents.all({})[1].id]));

test('edits to a letter are exported, and dropped only after a question', async () => {
  const { sharedText } = await openReports();
  await tap('Make letter');
  const original = valueOf(OPENING);
  await type(OPENING, 'Dear <b>all</b> & {today} $&');
  await tap('Export letter');
  expect(sharedText()).toContain('Dear &lt;b&gt;all&lt;/b&gt; &amp; {today} $&amp;');
  await tap('Not yet');

  await pick('Country', 'Germany');
  expect(valueOf('Greeting')).toMatch(/^Sehr geehrte/);
  await pick('Country', 'United Kingdom');
  await tap('Reset text');
  await tap('Cancel');
  expect(valueOf(OPENING)).toMatch(/^Dear <b>/);
  await tap('Reset text');
  await tap('Discard');
  expect(valueOf(OPENING)).toBe(original);
});

test('a US letter waits for its state, which is then not asked again', async () => {
  await openReports({ profile: { ...PROFILE, country: 'US' } });
  await tap('Make letter');
  expect(button('Export letter')).toBeDisabled();
  expect(screen.getByText('Choose your state first.')).toBeOnTheScreen();
  await pick('State', 'Texas');
  expect(button('Export letter')).toBeEnabled();
  await tap('Back');
  await tap('Make letter');
  expect(screen.queryByText('Where do you live?')).toBeNull();
});

test('each addressee keeps its own name, and choosing one changes no profile field', async () => {
  const { app, sharedText } = await openReports({
    profile: { ...PROFILE, country: 'US', usState: 'TX' },
  });
  const profile = app.stores.profile.getState();
  await tap('Make letter');
  await addressTo('Municipal');
  expect(button('Export letter')).toBeDisabled();
  await tap('Add their name and address');
  await type('Their name', 'City of Austin');
  await tap('Save');
  await addressTo('HOA');
  expect(app.stores.profile.getState()).toEqual(profile);
  await tap('Export letter');
  expect(sharedText()).toMatch(/Northgate Homes.*Dear Members of the Board/s);
  expect(sharedText()).not.toContain('City of Austin');
  await tap('Not yet');

  await addressTo('Municipal');
  await tap('Export letter');
  await tap('Not yet');
  await tap('Edit profile');
  expect(valueOf('Recipient name')).toBe('City of Austin');
  await type('Recipient name', 'Austin Code');
  await tap('All contacts');
  expect(button('HOA: Northgate Homes')).toBeOnTheScreen();
  await tap('Municipal: Austin Code');
  await type('Their name', 'Code Compliance');
  await tap('Save');
  await tap('Back');
  expect(valueOf('Recipient name')).toBe('Code Compliance');
});

test('a draft with stale figures is exported only once they have been seen and merged', async () => {
  const { app, phone, sharedText } = await openReports();
  await tap('Make letter');
  await type(OPENING, `I work shifts. ${valueOf(OPENING)}`);
  expect(valueOf(OPENING)).toMatch(/72(\.0)?\sdB/);
  await deleteLoudest(app);

  await tap('Export letter');
  expect(screen.getByText('The facts have changed')).toBeOnTheScreen();
  await tap('Export letter');
  expect(screen.getByText(/^Was: .*72(\.0)?\sdB/)).toBeOnTheScreen();
  expect(phone.sharer.share).not.toHaveBeenCalled();
  await tap('Bring up to date');
  await tap('Export letter');
  expect(sharedText()).toMatch(/I work shifts\..*63(\.0)?\sdB/s);
  expect(sharedText()).not.toMatch(/72(\.0)?\sdB/);
});

test('an unedited letter follows the facts, and shows them before it is exported', async () => {
  const { app, phone } = await openReports();
  await tap('Make letter');
  await deleteLoudest(app);
  await tap('Export letter');
  expect(phone.sharer.share).not.toHaveBeenCalled();
  expect(valueOf(OPENING)).toMatch(/63(\.0)?\sdB/);
});

test('typing reads no incident, and makes no screen read again', async () => {
  const { app } = await openReports();
  await tap('Make letter');
  const revision = app.stores.revision.getState();
  const read = jest.spyOn(app.database.incidents, 'all');
  await type(OPENING, 'I');
  await type(OPENING, 'It');
  expect(read).not.toHaveBeenCalled();
  expect(app.stores.revision.getState()).toBe(revision);
});

test('the marked fields of an empty US profile are all that a whole letter needs', async () => {
  const { sharedText } = await openReports({ profile: { country: 'US' } });
  await tap('Make letter');
  expect(screen.getByText('The letter needs your state.')).toBeOnTheScreen();
  await pick('State', 'Texas');
  for (const label of ['Full name', 'Address', 'Recipient name', 'Recipient address']) {
    expect(field(label).props['aria-invalid']).toBe(true);
    await type(label, `My ${label}`);
  }
  await choose('Municipal');
  await tap('Save and continue');
  await tap('Export letter');
  expect(sharedText()).toMatch(/My Recipient name.*My Recipient address.*To Whom It May Concern/s);
});

test('the profile keeps edits on leaving, and only offers a country’s quiet hours', async () => {
  const { app } = await openReports({ profile: {} });
  const firstWindow = () => app.stores.settings.getState().quietHours[0];
  await tap('Make letter');
  await type('Full name', ' \u200b ');
  await type('Address', ' Gro\u0308ße 4 \n Łódź ');
  await tap('Save and continue');
  expect(screen.getAllByText(/^The letter needs/)).toHaveLength(2);

  await pick('Country', 'Canada');
  expect(firstWindow()).toMatchObject({ start: '22:00', end: '06:00' });
  await tap('Use 23:00–07:00');
  expect(firstWindow()).toMatchObject({ start: '23:00', end: '07:00' });
  await tap('Back');
  expect(app.database.profile.load({})).toMatchObject({
    fullName: '',
    address: 'Größe 4\nŁódź',
    country: 'CA',
  });
});

test('the optional details reach the letter', async () => {
  const { sharedText } = await openReports();
  await tap('Make letter');
  await tap('Edit profile');
  await tap('Add details');
  await type('Phone', ' 07700 900418 ');
  await type('How does it affect your household?', 'My son is tired at school.');
  await pick('Since when has it gone on\\?', 'October 2026');
  await tap('Save');
  await tap('Export letter');
  ['07700 900418', 'My son is tired at school.', /October\s2026/].forEach(part =>
    expect(sharedText()).toMatch(part),
  );
});

test('a name or a “P.S.” that is typed shows once, as it prints', async () => {
  await openReports();
  await tap('Make letter');
  const fixed = () =>
    screen.queryAllByText(/^(P\.S\.|Priya Shah)$/, { includeHiddenElements: true });
  await type('P.S.', 'Please call.');
  expect(fixed()).toHaveLength(2);
  await type('P.S.', 'PS: Please call.');
  await type('Sign-off', 'Yours, Priya Shah');
  expect(fixed()).toEqual([]);
});

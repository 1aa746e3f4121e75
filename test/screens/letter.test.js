import { screen } from '@testing-library/react-native';
import { openReports, PROFILE } from './openings';
import { button, choose, pick, tap, type } from './resident';

const OPENING = 'Letter text before the table';

test('edits to a letter are exported, and dropped only after a question', async () => {
  const { app, sharedText } = await openReports();
  await tap('Make letter');
  await type(OPENING, 'Dear <b>all</b> & {today} $&');
  await tap('Export letter');
  expect(sharedText()).toContain('Dear &lt;b&gt;all&lt;/b&gt; &amp; {today} $&amp;');

  await type(OPENING, 'Dear <b>all</b>, once more');
  for (const leave of [
    () => tap('Back'),
    () => choose('Council'),
    () => tap('Edit profile'),
    () => tap('Reset text'),
  ]) {
    await leave();
    await tap('Cancel');
    expect(screen.getByLabelText(OPENING)).toHaveDisplayValue(/^Dear <b>/);
  }
  await pick('Country', 'Germany');
  await tap('Discard');
  expect(screen.getByLabelText(OPENING)).toHaveDisplayValue(/^Sehr geehrte/);
  await choose('Ordnungsamt');
  expect(app.database.profile.load({})).toMatchObject({ country: 'DE', addressee: 'authority' });
});

test('a US letter waits for its state', async () => {
  await openReports({ profile: { ...PROFILE, country: 'US' } });
  await tap('Make letter');
  expect(button('Export letter')).toBeDisabled();
  await pick('State', 'Texas');
  expect(button('Export letter')).toBeEnabled();
});

test('the profile keeps edits on leaving, and only offers a country’s quiet hours', async () => {
  const { app } = await openReports({ profile: {} });
  const firstWindow = () => app.stores.settings.getState().quietHours[0];
  await tap('Make letter');
  await type('Full name', '   ');
  await type('Address', ' Größe 4 \n Łódź ');
  await tap('Save and continue');
  expect(screen.getAllByText(/^The letter needs/)).toHaveLength(2);

  await pick('Country', 'Canada');
  expect(firstWindow()).toMatchObject({ start: '22:00', end: '06:00' });
  await tap('Use 23:00–07:00');
  expect(firstWindow()).toMatchObject({ start: '23:00', end: '07:00' });
  await tap('Back');
  expect(app.database.profile.load({})).toMatchObject({ address: 'Größe 4\nŁódź', country: 'CA' });
});

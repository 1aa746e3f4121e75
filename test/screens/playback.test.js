import { screen } from '@testing-library/react-native';
import { openIncident } from './openings';
import { button, slide, tap, wait } from './resident';

test('Acceptance check 5, clip playback', async () => {
  const { phone } = await openIncident();
  await tap('Play');
  expect(phone.player.playing).toMatchObject({ fromMs: 7000 });
  await wait(9500);
  expect(button('Pause')).toBeVisible();
  await wait(700);
  expect(phone.player.playing).toBeNull();
});

test('the player pauses, seeks, and stops when the screen is left', async () => {
  const { phone } = await openIncident();
  await tap('Play');
  await wait(2000);
  await tap('Pause');
  expect(phone.player.playing).toBeNull();
  await tap('Play');
  expect(phone.player.playing).toMatchObject({ fromMs: 9000 });
  await slide('Position in the clip', 100);
  expect(phone.player.playing).toMatchObject({ fromMs: 12_000 });
  await tap('Back');
  expect(phone.player.playing).toBeNull();
});

test.each([
  [/audio for this incident is missing/, ({ phone }) => phone.files.remove('audio')],
  [/do not play while monitoring/, () => tap('Start monitoring')],
])('a message takes the place of the player: %s', async (message, before) => {
  await openIncident({ before });
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

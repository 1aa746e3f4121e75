import { screen } from '@testing-library/react-native';
import { gainBetween, storedPcm } from '../fakes/wavBytes';
import { openIncident } from './openings';
import { button, slide, tap, wait } from './resident';

/** The incident runs from 10 s to 14 s. Null unless those seconds are what is sounding. */
const gainOfPlaying = ({ phone, app }, seconds) =>
  gainBetween(
    storedPcm(phone, app.database.sessions.newest(1)[0], seconds),
    phone.player.playing.pcm,
  );

test('Acceptance check 5, clip playback', async () => {
  const opened = await openIncident();
  await tap('Play');
  expect(gainOfPlaying(opened, [7, 17])).toBe(24);
  expect(screen.getByText(/0:10 · made 24\sdB louder/)).toBeVisible();
  await wait(9500);
  expect(button('Pause')).toBeVisible();
  await wait(700);
  expect(opened.phone.player.playing).toBeNull();
  expect(button('Play')).toBeVisible();
});

test('the player pauses, seeks, and stops when the screen is left', async () => {
  const opened = await openIncident();
  await tap('Play');
  await wait(2000);
  await tap('Pause');
  expect(opened.phone.player.playing).toBeNull();
  await tap('Play');
  expect(gainOfPlaying(opened, [9, 17])).toBe(24);
  await slide('Position in the clip', 160);
  expect(gainOfPlaying(opened, [15, 17])).toBe(24);
  await tap('Back');
  expect(opened.phone.player.playing).toBeNull();
});

test.each([
  [/audio for this incident is missing/, ({ phone }) => phone.files.remove('audio')],
  [/does not play while monitoring/, () => tap('Start monitoring')],
])('a message takes the place of the player: %s', async (message, before) => {
  await openIncident({ before });
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

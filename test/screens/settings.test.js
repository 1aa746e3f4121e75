import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { choose, flip, ONE_INCIDENT, openApp, openTab, tap, turnWheel } from './resident';

const settingsOf = app => app.database.settings.load(DEFAULT_SETTINGS);

test('each setting is saved at once, and a failed save is shown', async () => {
  const { phone, app } = await openApp({ refused: ['location'] });
  await openTab('Settings');
  await tap('Raise threshold');
  await tap('Lower minimum duration');
  await choose('dB(A)');
  await flip('Alert sound', true);
  await flip('Location tagging', true);
  expect(screen.getByText(/Location access is off/)).toBeVisible();
  expect(settingsOf(app)).toMatchObject({
    thresholdDb: 56,
    minDurationSec: 1,
    weighting: 'A',
    alertSound: true,
    locationEnabled: true,
  });

  phone.sql.execute('PRAGMA query_only = ON');
  await tap('Raise threshold');
  expect(screen.getByText('Could not save the setting')).toBeOnTheScreen();
  expect(screen.getByText('56 dB(A)')).toBeVisible();
});

test('quiet hours are set for all days or one, and mark stored incidents anew', async () => {
  const { app } = await openApp({ now: '2027-01-07T21:30+01:00', recorded: ONE_INCIDENT });
  const isMarked = () => app.database.incidents.all({})[0].inQuietHours;
  await openTab('Settings');
  await tap(/^Quiet hours/);
  await turnWheel(/^Quiet from/, '2027-01-07T21:15');
  expect(isMarked()).toBe(true);
  await flip('Same for every day', false);
  await flip('Thursday', false);
  expect(isMarked()).toBe(false);
  await flip('Same for every day', true);
  await tap('Replace');
  await tap('Back');
  expect(screen.getByText('21:15–06:00 every day')).toBeVisible();
});
